import { StorageError } from './storageError';
import { inTransaction, type Sql } from './sql';

/** Step N takes the database from version N − 1 to N. Add steps; never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE records (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    syncState TEXT NOT NULL CHECK (syncState IN ('local', 'pending', 'synced')),
    data TEXT CHECK ((data IS NULL) = deleted),
    photoFile TEXT,
    rejection TEXT,
    PRIMARY KEY (type, id)
  );
  CREATE INDEX weigh_ins ON records (
    data ->> 'takenAt', id, data ->> 'utcOffsetMin', data ->> 'weightKg'
  ) WHERE type = 'weightEntry' AND deleted = 0;
  CREATE INDEX photo_files ON records (photoFile) WHERE photoFile IS NOT NULL;
  CREATE INDEX unsynced ON records (syncState) WHERE syncState <> 'synced';
  CREATE INDEX sessions_by_status ON records (data ->> 'status', data ->> 'startedAt')
    WHERE type = 'session' AND deleted = 0;
  CREATE INDEX sets_by_session ON records (data ->> 'sessionId')
    WHERE type = 'setLog' AND deleted = 0;
  CREATE INDEX sets_by_exercise ON records (data ->> 'exerciseId', data ->> 'doneAt')
    WHERE type = 'setLog' AND deleted = 0;
  CREATE TABLE device_state (name TEXT PRIMARY KEY, value TEXT NOT NULL);
  `,
  `
  DROP INDEX sets_by_exercise;
  CREATE INDEX done_sets ON records (data ->> 'exerciseId', data ->> 'doneAt')
    WHERE type = 'setLog' AND deleted = 0 AND data ->> 'done';
  CREATE INDEX photo_entries ON records (data ->> 'takenAt', id)
    WHERE type = 'weightEntry' AND deleted = 0
      AND coalesce(photoFile, data ->> 'photoRemoteKey') IS NOT NULL;
  CREATE INDEX meal_plans ON records (data ->> 'createdAt', id, updatedAt, json_remove(data, '$.days'))
    WHERE type = 'mealPlan' AND deleted = 0;
  CREATE INDEX tombstones ON records (type, syncState) WHERE deleted = 1;
  `,
];

export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new StorageError('newerVersion');
  // A browser's file system charges by the call, not by the byte, so large pages are far quicker.
  if (version === 0) await sql.execAsync('PRAGMA page_size = 32768');
  for (const [offset, step] of MIGRATIONS.slice(version).entries()) {
    await inTransaction(sql, () =>
      sql.execAsync(`${step}; PRAGMA user_version = ${version + offset + 1}`),
    );
  }
}
