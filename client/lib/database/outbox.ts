import type { RecordType } from '@shared/records/types';

import { STORED_ROW, TOMBSTONES, type StoredRow } from './inventory';
import type { Sql } from './sql';

// The first term lets SQLite use its index of unsynced records.
const UNSYNCED = `syncState <> 'synced'`;
const PENDING = `${UNSYNCED} AND syncState = 'pending'`;
const QUEUED = `${PENDING} AND rejection IS NULL`;
const AWAITS_UPLOAD = `photoFile IS NOT NULL AND data ->> 'photoRemoteKey' IS NULL`;

const BATCH_RECORDS = 500;
const BATCH_CHARACTERS = 1_000_000;

/** The next records to push. An entry waits until its photo has been uploaded. */
export async function readBatch(sql: Sql, afterRowid: number): Promise<StoredRow[]> {
  return sql.getAllAsync(
    `SELECT ${STORED_ROW} FROM (
       SELECT *, total(length(data)) OVER (ORDER BY rowid) - ifnull(length(data), 0) AS ahead FROM (
         SELECT ${STORED_ROW} FROM records WHERE ${QUEUED} AND NOT (${AWAITS_UPLOAD}) AND rowid > ?
         ORDER BY rowid LIMIT ${BATCH_RECORDS}
       )
     ) WHERE ahead < ${BATCH_CHARACTERS}`,
    [afterRowid],
  );
}

export function readAwaitingUpload(sql: Sql): Promise<(StoredRow & { photoFile: string })[]> {
  return sql.getAllAsync(
    `SELECT ${STORED_ROW} FROM records WHERE ${QUEUED} AND ${AWAITS_UPLOAD}`,
    [],
  );
}

export interface Outcome extends Pick<StoredRow, 'type' | 'id' | 'updatedAt'> {
  rejection: string | null;
}

/** Records what the server said of each version. A record edited since it was sent stays queued. */
export async function markOutcomes(sql: Sql, outcomes: readonly Outcome[]): Promise<void> {
  const list = outcomes.map(({ type, id, updatedAt, rejection }) => [
    type,
    id,
    updatedAt,
    rejection,
  ]);
  await sql.runAsync(
    `UPDATE records
     SET rejection = sent.value ->> 3, syncState = iif(sent.value ->> 3 IS NULL, 'synced', 'pending')
     FROM json_each(?) AS sent
     WHERE records.type = sent.value ->> 0 AND records.id = sent.value ->> 1
       AND records.updatedAt = sent.value ->> 2`,
    [JSON.stringify(list)],
  );
}

/** Does nothing if the photo was replaced or removed during its upload. */
export async function markUploaded(sql: Sql, photoFile: string, key: string): Promise<void> {
  await sql.runAsync(
    `UPDATE records SET data = json_set(data, '$.photoRemoteKey', ?) WHERE photoFile = ?`,
    [key, photoFile],
  );
}

export interface Backlog {
  pending: number;
  /** Records that the user kept off the backup. The profile alone is not worth mentioning. */
  local: number;
  rejected: { type: RecordType; id: string; rejection: string }[];
}

export async function readBacklog(sql: Sql): Promise<Backlog> {
  const [counts] = await sql.getAllAsync<Omit<Backlog, 'rejected'>>(
    `SELECT (SELECT count(*) FROM records WHERE ${QUEUED}) AS pending,
            (SELECT count(*) FROM records WHERE ${UNSYNCED} AND syncState = 'local') -
            (SELECT count(*) FROM ${TOMBSTONES} AND syncState = 'local') -
            (SELECT count(*) FROM records WHERE type = 'profile' AND deleted = 0 AND syncState = 'local')
              AS local`,
    [],
  );
  const rejected = await sql.getAllAsync<Backlog['rejected'][number]>(
    `SELECT type, id, rejection FROM records WHERE ${PENDING} AND rejection IS NOT NULL`,
    [],
  );
  return { pending: 0, local: 0, ...counts, rejected };
}

/** For a new owner: every record is either queued for its backup, or kept off it. */
export async function markAll(sql: Sql, syncState: 'pending' | 'local'): Promise<void> {
  await sql.runAsync('UPDATE records SET syncState = ?, rejection = NULL', [syncState]);
}

/** For a backup that may have lost what it was sent. */
export async function requeueSynced(sql: Sql): Promise<void> {
  await sql.execAsync(`UPDATE records SET syncState = 'pending' WHERE syncState = 'synced'`);
}

export async function requeue(sql: Sql, which: 'local' | 'rejected'): Promise<void> {
  const chosen = which === 'local' ? `syncState = 'local'` : 'rejection IS NOT NULL';
  await sql.execAsync(
    `UPDATE records SET syncState = 'pending', rejection = NULL WHERE ${UNSYNCED} AND ${chosen}`,
  );
}
