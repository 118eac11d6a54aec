import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';

import { folderStore } from '../services/photos/photoStore';
import { listReports } from '../services/planReports';
import { ROW_BYTES } from '../services/storageLimits';
import { deviceWith, getPhoto, jpeg, STAMP, tombstone } from '../testing/api';
import { refusalOf, serverForTest, storageForTest } from '../testing/fixture';
import released from '../testing/released/database-v1.json';
import { openSqlite } from './sqlite';

const PHOTO = jpeg('released pixels');
const now = () => Date.parse(STAMP);

/** Copies of one of Ada's records, more than a migration moves at once. */
const MANY_RECORDS = `
  with recursive numbers(n) as (select 5 union all select n + 1 from numbers where n < 1204)
  insert into records
  select user_id, printf('00000000-0000-0000-0000-%012d', n), type, n, updated_at, null, bytes, json
  from records, numbers where position = 3;
  update users set cursor = 1204 where cursor > 0`;

async function releasedData(more = '') {
  const storage = await storageForTest({ shared: false });
  const file = join(storage.dataDir, 'tracker.sqlite');
  const dump = readFileSync(join(__dirname, '../testing/released/database-v1.sql'), 'utf8');
  new Sqlite(file).exec(`pragma foreign_keys = off; ${dump}; ${more}`).close();
  await folderStore(join(storage.dataDir, 'photos')).put(released.photoKey, PHOTO);
  return { storage, file };
}

test('the first release’s data opens whole, and counts against the limits', async () => {
  const server = await serverForTest({ storage: (await releasedData()).storage, now });
  const ada = deviceWith(server, released.token);
  await ada.pull().expect(200, released.pull);
  await getPhoto(await ada.photoUrl(released.photoKey)).expect(200, PHOTO);
  expect(await deviceWith(server, released.emptyToken).pullAll()).toEqual([]);
  const deleted = await deviceWith(server, released.deletedToken).pull();
  expect(refusalOf(deleted)).toEqual([401, 'account_deleted']);

  const { db } = server.services;
  expect(await listReports(db)).toMatchObject([{ id: 1, comment: 'Has nuts' }]);
  expect(await db.selectFrom('photos').select('bytes').execute()).toEqual([
    { bytes: PHOTO.length },
  ]);
  const sizes = released.pull.records.map(
    ({ data }) => ROW_BYTES + (data ? Buffer.byteLength(JSON.stringify(data)) : 0),
  );
  expect(await db.selectFrom('users').select('record_bytes').orderBy('email').execute()).toEqual([
    { record_bytes: sizes.reduce((sum, size) => sum + size) },
    { record_bytes: 0 },
  ]);
  await ada.deleteAccount().expect(204);
  expect(await server.remainsOf(['ada@example.com', 'crème', 'released pixels'])).toEqual([]);
});

test('each of its records is found again by a push', async () => {
  const server = await serverForTest({ storage: (await releasedData(MANY_RECORDS)).storage, now });
  const ada = deviceWith(server, released.token);
  const live = (await ada.pullAll()).filter(({ deleted }) => !deleted);
  expect(live).toHaveLength(1202);
  for (const part of [live.slice(0, 1000), live.slice(1000)])
    await ada.push(part.map((record) => tombstone(record)));
  expect((await ada.pullAll()).map(({ deleted }) => deleted)).toEqual(Array(1203).fill(true));
});

test('a migration that fails half way changes nothing, and can be run again', async () => {
  const { storage, file } = await releasedData('create table records_by_lookup (obstacle)');
  await expect(openSqlite(file)).rejects.toThrow(/records_by_lookup/);
  new Sqlite(file).exec('drop table records_by_lookup').close();
  await deviceWith(await serverForTest({ storage, now }), released.token)
    .pull()
    .expect(200, released.pull);
});

test('a database from a later release is refused', async () => {
  const { file } = await releasedData(`insert into kysely_migration values ('999 later', '2999')`);
  await expect(openSqlite(file)).rejects.toThrow(/999 later/);
});
