import type { Saved, Sheet, SheetItem } from '@shared/records/types';

import { readAll } from './records';
import type { Sql } from './sql';

export interface WholeSheet extends Saved<Sheet> {
  items: Saved<SheetItem>[];
}

/** Every sheet with its exercises in order. An item whose sheet has not arrived yet is left out. */
export async function readSheets(sql: Sql): Promise<WholeSheet[]> {
  const sheets = (await readAll(sql, 'sheet')).map((sheet): WholeSheet => ({
    ...sheet,
    items: [],
  }));
  const byId = new Map(sheets.map((sheet) => [sheet.id, sheet]));
  const items = (await readAll(sql, 'sheetItem')).sort((a, b) => a.data.order - b.data.order);
  for (const item of items) byId.get(item.data.sheetId)?.items.push(item);
  return sheets;
}
