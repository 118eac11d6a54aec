import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

import { copySqlite, openSqlite } from '../database/sqlite';
import { chunksOf } from '../services/chunks';
import { folderStore } from '../services/photos/photoStore';
import type { Settings } from '../settings';
import { PHOTO_FOLDER, SQLITE_FILE } from '../stores';
import { databaseIn } from './access';
import { copyPhotos } from './copyPhotos';

/** These must not last as long as a backup does, and a restored server has no use for them. */
const FLEETING_TABLES = ['pending_mails', 'sign_in_codes', 'quota_counters'] as const;

/** Returns how many photos had gone by the time that their turn came. */
async function copyDataDir(dataDir: string, folder: string): Promise<number> {
  copySqlite(databaseIn(dataDir), join(folder, SQLITE_FILE));
  const { db, scrub } = await openSqlite(join(folder, SQLITE_FILE));
  try {
    const photosIn = (parent: string) => folderStore(join(parent, PHOTO_FOLDER));
    const missing = await copyPhotos(db, photosIn(dataDir), photosIn(folder));
    for (const keys of chunksOf(missing)) {
      await db.deleteFrom('photos').where('key', 'in', keys).execute();
    }
    for (const table of FLEETING_TABLES) await db.deleteFrom(table).execute();
    await scrub('thorough');
    return missing.length;
  } finally {
    await db.destroy();
  }
}

/** Safe while the server runs. The folder gets its name only when it is complete. */
export async function backup({ DATABASE_URL, DATA_DIR }: Settings, name: string): Promise<void> {
  if (DATABASE_URL) throw new Error('DATABASE_URL is set. Back PostgreSQL up with pg_dump.');
  const folder = resolve(name);
  if (existsSync(folder)) throw new Error(`${folder} exists already. Name a new folder.`);
  mkdirSync(dirname(folder), { recursive: true });
  const unfinished = mkdtempSync(`${folder}.unfinished-`);
  try {
    const missing = await copyDataDir(DATA_DIR, unfinished);
    renameSync(unfinished, folder);
    console.log(`Backed up to ${folder}`);
    if (missing > 0) console.log(`Photos left out, as they were no longer there: ${missing}`);
  } finally {
    rmSync(unfinished, { recursive: true, force: true });
  }
}
