import type { SyncRecord } from '@shared/records/sync';
import type { RecordType } from '@shared/records/types';

import type { Sql } from './sql';

export type Counts = Partial<Record<RecordType | 'photo', number>>;

/** How many records of each type there are, and how many photos, here or in the cloud. */
export async function readCounts(sql: Sql): Promise<Counts> {
  const rows = await sql.getAllAsync<{ type: RecordType; total: number; photos: number }>(
    `SELECT type, count(*) AS total, count(coalesce(photoFile, data ->> 'photoRemoteKey')) AS photos
     FROM records WHERE deleted = 0 GROUP BY type`,
    [],
  );
  const photo = rows.reduce((sum, { photos }) => sum + photos, 0);
  return { ...Object.fromEntries(rows.map(({ type, total }) => [type, total])), photo };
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
