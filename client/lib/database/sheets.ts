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

/** The load of the last set done of each exercise, by exercise id. */
export async function readLastLoads(sql: Sql): Promise<Record<string, number>> {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await sql.getAllAsync<{ exerciseId: string; loadKg: number }>(
    `SELECT data ->> 'exerciseId' AS exerciseId, data ->> 'loadKg' AS loadKg,
            max(coalesce(data ->> 'doneAt', updatedAt))
     FROM records WHERE type = 'setLog' AND deleted = 0 AND data ->> 'done' GROUP BY exerciseId`,
    [],
  );
  return Object.fromEntries(rows.map(({ exerciseId, loadKg }) => [exerciseId, loadKg]));
}
