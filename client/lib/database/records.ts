import type { DataOf, RecordType, Saved } from '@shared/records/types';

import type { Sql } from './sql';

/** A new version of a record. Null data deletes it, leaving a tombstone. */
export type Change = {
  [Type in RecordType]: {
    type: Type;
    id: string;
    updatedAt: string;
    data: DataOf<Type> | null;
    /** The name of a weight entry's photo on this device. */
    photoFile?: string | null;
  };
}[RecordType];

export interface RecordRow {
  id: string;
  updatedAt: string;
  data: string;
}

export function savedOf<Data>({ id, updatedAt, data }: RecordRow): Saved<Data> {
  return { id, updatedAt, data: JSON.parse(data) as Data };
}

/**
 * One statement, so the changes land together or not at all. New records are queued for the account
 * that this device belongs to, if any; those that the user kept off the backup stay off it.
 */
export async function writeChanges(sql: Sql, changes: readonly Change[]): Promise<void> {
  await sql.runAsync(
    `INSERT INTO records (type, id, updatedAt, deleted, syncState, data, photoFile)
     SELECT value ->> 'type', value ->> 'id', value ->> 'updatedAt', value ->> 'data' IS NULL,
            iif(EXISTS (SELECT 1 FROM device_state WHERE name = 'account'), 'pending', 'local'),
            value ->> 'data', value ->> 'photoFile'
     FROM json_each(?) WHERE true
     ON CONFLICT (type, id) DO UPDATE SET
       updatedAt = excluded.updatedAt, deleted = excluded.deleted, data = excluded.data,
       photoFile = excluded.photoFile, rejection = NULL,
       syncState = iif(syncState = 'local', 'local', 'pending')`,
    [JSON.stringify(changes)],
  );
}

/** Every record of a type, the one changed last at the end. */
export async function readAll<Type extends RecordType>(
  sql: Sql,
  type: Type,
): Promise<Saved<DataOf<Type>>[]> {
  const rows = await sql.getAllAsync<RecordRow>(
    'SELECT id, updatedAt, data FROM records WHERE type = ? AND deleted = 0 ORDER BY updatedAt, id',
    [type],
  );
  return rows.map((row) => savedOf(row));
}

export async function readOne<Type extends RecordType>(
  sql: Sql,
  type: Type,
  id: string,
): Promise<Saved<DataOf<Type>> | null> {
  const [row] = await sql.getAllAsync<RecordRow>(
    'SELECT id, updatedAt, data FROM records WHERE type = ? AND id = ? AND deleted = 0',
    [type, id],
  );
  return row ? savedOf(row) : null;
}
