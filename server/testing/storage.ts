import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { Client } from 'pg';

import { readSettings } from '../settings';
import { openStores } from '../stores';

/** True under `scripts/with-shared-stores.sh`, where tests use PostgreSQL and S3. */
export const SHARED_STORES = Boolean(process.env.TEST_DATABASE_URL);

export const run = promisify(execFile);

export function filesIn(folder) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => statSync(join(folder, name)).isFile())
    .sort();
}

export async function keysIn(photoStore) {
  const keys = [];
  for await (const page of photoStore.keyPages()) keys.push(...page);
  return keys;
}

export async function administer(statement, values = []) {
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

async function newDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const s3 = Object.entries(process.env).filter(([setting]) => setting.startsWith('TEST_S3_'));
  const settings = {
    DATABASE_URL: new URL(name, process.env.TEST_DATABASE_URL).href,
    ...Object.fromEntries(s3.map(([setting, value]) => [setting.replace('TEST_', ''), value])),
  };
  return { name, settings };
}

/** Every live row and every object. PostgreSQL's own files keep more: see docs/privacy.md. */
async function sharedContents(settings) {
  const { stdout } = await run('pg_dump', ['--data-only', settings.DATABASE_URL], {
    maxBuffer: 1e9,
  });
  const { db, photoStore } = await openStores(readSettings(settings));
  await db.destroy();
  const keys = await keysIn(photoStore);
  return [stdout, ...keys, ...(await Promise.all(keys.map(photoStore.get)))];
}

/** An empty place for a server's data, with the settings that lead to it. */
export async function newStorage({ shared = SHARED_STORES } = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'tracker-'));
  const database = shared ? await newDatabase() : undefined;
  const settings = { DATA_DIR: dataDir, ...database?.settings };
  return {
    dataDir,
    settings,
    databaseName: database?.name,
    /** Those of the texts that a byte search finds in what is stored, or in a file's name. */
    async remainsOf(texts) {
      const files = filesIn(dataDir).flatMap((name) => [name, readFileSync(join(dataDir, name))]);
      const contents = [...files, ...(database ? await sharedContents(settings) : [])];
      return texts.filter((text) => contents.some((content) => content?.includes(text)));
    },
    async remove() {
      rmSync(dataDir, { recursive: true, force: true });
      if (database) await administer(`drop database ${database.name} with (force)`);
    },
  };
}
