import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { openPostgres } from './database/postgres';
import { openSqlite } from './database/sqlite';
import type { Database } from './database/tables';
import { keyInFile } from './services/hashing';
import { logFailure } from './services/log';
import { folderStore, type PhotoStore } from './services/photos/photoStore';
import { openS3Store } from './services/photos/s3Store';
import type { Settings } from './settings';

export const SQLITE_FILE = 'tracker.sqlite';
export const PHOTO_FOLDER = 'photos';

/** Everything that outlives the process. */
export interface Stores extends Database {
  photoStore: PhotoStore;
  signingKey: Buffer;
}

async function openInFolder(folder: string): Promise<Stores> {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return {
    ...(await openSqlite(join(folder, SQLITE_FILE))),
    photoStore: folderStore(join(folder, PHOTO_FOLDER)),
    signingKey: keyInFile(join(folder, 'signing.key')),
  };
}

function blaming(setting: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
    throw new Error(`${setting}: Could not be opened. ${message || code}`);
  };
}

async function openShared(url: string, settings: Settings): Promise<Stores> {
  const { installation, ...database } = await openPostgres(url, (error) =>
    logFailure('A database connection', error),
  ).catch(blaming('DATABASE_URL'));
  // The sweep deletes photos that the database doesn't know. With a place of its own, a server
  // that is pointed at a wrong or empty database can't delete those of the right one.
  const place = `${PHOTO_FOLDER}-${installation.id}`;
  const photoStore = settings.S3_BUCKET
    ? await openS3Store(settings, place).catch(blaming('S3_BUCKET'))
    : folderStore(join(settings.DATA_DIR, place));
  return { ...database, photoStore, signingKey: installation.signing_key };
}

export function openStores(settings: Settings): Promise<Stores> {
  const { DATABASE_URL, DATA_DIR } = settings;
  return DATABASE_URL ? openShared(DATABASE_URL, settings) : openInFolder(DATA_DIR);
}
