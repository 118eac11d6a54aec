import type { SyncRecord } from '@shared/records/sync';
import type { RecordType } from '@shared/records/types';

import type { Sql } from './sql';
import { PHOTO_ENTRIES } from './weightEntries';

export const TOMBSTONES = 'records INDEXED BY tombstones WHERE deleted = 1';

export type Counts = Partial<Record<RecordType | 'photo', number>>;

/**
 * How many records of each type there are, and how many photos, here or in the cloud. It counts
 * entries of indexes, since reading the records themselves would take seconds in a long history.
 */
export async function readCounts(sql: Sql, types: readonly RecordType[]): Promise<Counts> {
  const rows = await sql.getAllAsync<{ kind: keyof Counts; total: number }>(
    `SELECT wanted.value AS kind,
            (SELECT count(*) FROM records WHERE type = wanted.value) -
            (SELECT count(*) FROM ${TOMBSTONES} AND type = wanted.value) AS total
     FROM json_each(?) AS wanted
     UNION ALL SELECT 'photo', count(*) FROM ${PHOTO_ENTRIES}`,
    [JSON.stringify(types)],
  );
  return Object.fromEntries(rows.map(({ kind, total }) => [kind, total]));
}

export interface StoredRow {
  rowid: number;
  type: RecordType;
  id: string;
  updatedAt: string;
  data: string | null;
  photoFile: string | null;
}

export const STORED_ROW = 'rowid, type, id, updatedAt, data, photoFile';

export function syncRecordOf({ type, id, updatedAt, data }: StoredRow): SyncRecord {
  return { type, id, updatedAt, deleted: data === null, data: JSON.parse(data ?? 'null') };
}

/** The next records that are not deleted, in the order in which they were stored. */
export function readLiveRows(sql: Sql, afterRowid: number): Promise<StoredRow[]> {
  return sql.getAllAsync(
    `SELECT ${STORED_ROW} FROM records WHERE deleted = 0 AND rowid > ? ORDER BY rowid LIMIT 1000`,
    [afterRowid],
  );
}
