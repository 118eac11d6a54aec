import { copyFileSync, createReadStream, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { sql } from 'kysely';

import { openSqlite } from '../database/sqlite';
import type { Db } from '../database/tables';
import { type Deletion, deletionIn } from '../services/deletion/journal';
import { repeatDeletions } from '../services/deletion/repeatDeletions';
import { folderStore } from '../services/photos/photoStore';
import type { Services } from '../services/services';
import type { Settings } from '../settings';
import { PHOTO_FOLDER, SQLITE_FILE } from '../stores';
import { checkDatabaseExists, databaseIn, withServices } from './access';
import { copyPhotos } from './copyPhotos';

/** Owners come before what they own. The other tables hold only work for the old files. */
const RESTORED_TABLES = ['users', 'tokens', 'dead_tokens', 'records', 'photos'] as const;
const ROWS_AT_ONCE = 500;

async function deletionsIn(logs: string[]): Promise<Deletion[]> {
  const deletions: Deletion[] = [];
  for (const log of logs) {
    for await (const line of createInterface(createReadStream(log))) {
      const deletion = deletionIn(line);
      if (deletion) deletions.push(deletion);
    }
  }
  return deletions;
}

async function copyRows(from: Db, to: Db): Promise<void> {
  for (const table of RESTORED_TABLES) {
    const rows = [];
    for await (const row of from.selectFrom(table).selectAll().stream()) {
      if (rows.push(row) === ROWS_AT_ONCE)
        await to.insertInto(table).values(rows.splice(0)).execute();
    }
    if (rows.length > 0) await to.insertInto(table).values(rows).execute();
  }
  // Reports take new ids, which leaves PostgreSQL's own counter right.
  const reports = await from.selectFrom('plan_reports').selectAll().orderBy('id').execute();
  for (const { id: _id, ...report } of reports)
    await to.insertInto('plan_reports').values(report).execute();
}

async function load({ db, photoStore, settings }: Services, folder: string): Promise<void> {
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new Error('The database has accounts. Restore into a new DATA_DIR or an empty database.');
  }
  // Opening a database migrates it, and the backup must stay as it is.
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const scratch = mkdtempSync(join(settings.DATA_DIR, 'restoring-'));
  try {
    copyFileSync(databaseIn(folder), join(scratch, SQLITE_FILE));
    const { db: saved } = await openSqlite(join(scratch, SQLITE_FILE));
    try {
      const missing = await copyPhotos(saved, folderStore(join(folder, PHOTO_FOLDER)), photoStore);
      if (missing.length > 0) console.log(`Photos that the backup lacks: ${missing.length}`);
      // The rows come last and together, so that a restore that fails can simply be run again.
      await db.transaction().execute((transaction) => copyRows(saved, transaction));
    } finally {
      await saved.destroy();
    }
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

async function makeFitToServe(services: Services, deletions: Deletion[]): Promise<void> {
  // Phones hold cursors that were issued after the backup, and would miss any record that was given
  // one of those positions again. Nobody has pushed a record for every millisecond since 1970.
  await services.db
    .updateTable('users')
    .set({ cursor: sql`cursor + ${services.now()}`, rewound_at: services.now() })
    .execute();
  const accounts = await repeatDeletions(services, deletions);
  console.log(
    `Restored. Deletions in the logs: ${deletions.length}. Accounts deleted again: ${accounts}.`,
  );
}

export async function restore(settings: Settings, folder: string, logs: string[]): Promise<void> {
  databaseIn(folder);
  const deletions = await deletionsIn(logs);
  await withServices(settings, async (services) => {
    await load(services, folder);
    await makeFitToServe(services, deletions);
  });
}

export async function finishRestore(settings: Settings, logs: string[]): Promise<void> {
  checkDatabaseExists(settings);
  const deletions = await deletionsIn(logs);
  await withServices(settings, (services) => makeFitToServe(services, deletions));
}
