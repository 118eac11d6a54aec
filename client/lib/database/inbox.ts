import { supersedes } from '@shared/records/merge';
import type { SyncRecord } from '@shared/records/sync';

import type { Sql } from './sql';

interface Held {
  key: string;
  updatedAt: string;
  json: string | null;
  syncState: string;
}

/** Stores the downloaded records that are news to this device, and returns them. */
export async function mergeDownloaded(
  sql: Sql,
  records: readonly SyncRecord[],
): Promise<SyncRecord[]> {
  const rows = await sql.getAllAsync<Held>(
    `SELECT records.type || records.id AS key, updatedAt, data AS json, syncState
     FROM json_each(?) AS wanted CROSS JOIN records
     ON records.type = wanted.value ->> 0 AND records.id = wanted.value ->> 1`,
    [JSON.stringify(records.map(({ type, id }) => [type, id]))],
  );
  const heldByKey = new Map(rows.map((row) => [row.key, row]));
  const news = records.filter(({ type, id, updatedAt, data }) => {
    const held = heldByKey.get(type + id);
    if (!held) return true;
    const incoming = { updatedAt, json: data && JSON.stringify(data) };
    // The same version, still unsynced here, is one whose push got no reply.
    return held.syncState === 'synced' ? supersedes(incoming, held) : !supersedes(held, incoming);
  });
  if (news.length === 0) return news;

  await sql.runAsync(
    `INSERT INTO records (type, id, updatedAt, deleted, syncState, data)
     SELECT value ->> 'type', value ->> 'id', value ->> 'updatedAt', value ->> 'deleted', 'synced',
            value ->> 'data'
     FROM json_each(?) WHERE true
     ON CONFLICT (type, id) DO UPDATE SET
       updatedAt = excluded.updatedAt, deleted = excluded.deleted, data = excluded.data,
       syncState = 'synced', rejection = NULL,
       photoFile = iif(data ->> 'photoRemoteKey' = excluded.data ->> 'photoRemoteKey', photoFile, NULL)`,
    [JSON.stringify(news)],
  );
  return news;
}

/** What a new phone's onboarding wrote gives way to the profile in the backup. */
export async function dropUnsyncedProfiles(sql: Sql): Promise<void> {
  await sql.execAsync(`DELETE FROM records WHERE type = 'profile' AND syncState <> 'synced'`);
}

export async function markDownloaded(sql: Sql, entryId: string, photoFile: string): Promise<void> {
  await sql.runAsync(`UPDATE records SET photoFile = ? WHERE type = 'weightEntry' AND id = ?`, [
    photoFile,
    entryId,
  ]);
}
