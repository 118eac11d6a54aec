import { shallowEqual } from 'react-redux';

import type { Change } from '@/lib/database/records';
import { readSheets, type WholeSheet } from '@/lib/database/sheets';
import type { Services } from '@/lib/services';
import { stampAfter } from '@shared/records/stamp';
import type { Sheet, SheetItem } from '@shared/records/types';

import { commit } from './commit';
import type { Thunk } from './store';

export interface SheetDraft extends Sheet {
  /** In order. An item that is already saved keeps its id. */
  items: (Omit<SheetItem, 'sheetId' | 'order'> & { id?: string })[];
}

/** The changes that turn `previous` into the draft, or with no draft delete it. */
export function sheetChanges(
  draft: SheetDraft | null,
  previous: WholeSheet | undefined,
  { newId, now }: Pick<Services, 'newId' | 'now'>,
): Change[] {
  const sheetId = previous?.id ?? newId();
  const { items = [], ...sheet } = draft ?? {};
  const updatedAt = stampAfter(previous?.updatedAt, now());
  const changes: Change[] = [
    { type: 'sheet', id: sheetId, updatedAt, data: draft && (sheet as Sheet) },
  ];
  const left = new Map(previous?.items.map((item) => [item.id, item]));
  items.forEach(({ id = '', ...item }, order) => {
    const saved = left.get(id);
    const data = { ...item, sheetId, order };
    left.delete(id);
    // An item left as it was must not overwrite an edit to it from another device.
    if (saved && shallowEqual(saved.data, data)) return;
    changes.push({
      type: 'sheetItem',
      id: saved?.id ?? newId(),
      updatedAt: stampAfter(saved?.updatedAt, now()),
      data,
    });
  });
  for (const item of left.values()) {
    changes.push({
      type: 'sheetItem',
      id: item.id,
      updatedAt: stampAfter(item.updatedAt, now()),
      data: null,
    });
  }
  return changes;
}

/** Saves a sheet with its exercises, or with no draft deletes it. */
export const writeSheet =
  (draft: SheetDraft | null, id?: string): Thunk =>
  (dispatch, _getState, services) =>
    dispatch(
      commit(async (_records, sql) => {
        const previous = (await readSheets(sql)).find((sheet) => sheet.id === id);
        return draft || previous ? sheetChanges(draft, previous, services) : [];
      }),
    );

export const loadSheets =
  (): Thunk<WholeSheet[]> =>
  (_dispatch, _getState, { database }) =>
    database.use(readSheets);
