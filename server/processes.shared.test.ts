// What must hold when separate processes share PostgreSQL and S3.
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { sweep } from './services/housekeeping';
import {
  askForCode,
  deviceWith,
  entries,
  entry,
  getPhoto,
  jpeg,
  later,
  putPhoto,
  signUp,
  verify,
} from './testing/api';
import { serverForTest, storageForTest } from './testing/fixture';
import { expectWhole, fullAccount } from './testing/remains';
import { command, serverProcess } from './testing/serverProcess';
import { administer, filesIn, keysIn } from './testing/storage';

/** Both start at once on an empty database, so they also race to migrate it. */
async function twoProcesses(settings = {}) {
  const storage = await storageForTest();
  const startOne = () => serverProcess({ ...storage.settings, ...settings });
  return { storage, servers: await Promise.all([startOne(), startOne()]) };
}

const on = (server, url) => url.replace(new URL(url).origin, server.url);

test('a cursor misses no record, and none is held twice, while both take pushes', async () => {
  const { servers } = await twoProcesses();
  const { token } = await signUp(servers[0]);
  const devices = servers.map((server) => deviceWith(server, token));
  const contested = Array.from({ length: 40 }, () => randomUUID());
  async function keepPushing(_, writer) {
    for (const id of contested) {
      const version = entry({ weightKg: 70 + writer }, { id, updatedAt: later(writer) });
      await devices[writer % 2].push([...entries(4), version]).expect(200);
    }
  }
  let pushing = true;
  const seen = new Map();
  async function keepPulling() {
    for (let turn = 0, cursor = '', done = false; !done; turn++) {
      const wasOver = !pushing;
      const { body } = await devices[turn % 2].pull(cursor).expect(200);
      for (const record of body.records) seen.set(record.id, record);
      [cursor, done] = [body.cursor, wasOver && !body.more];
    }
  }
  await Promise.all([
    keepPulling(),
    Promise.all(Array.from({ length: 8 }, keepPushing)).finally(() => (pushing = false)),
  ]);
  const stored = await devices[0].pullAll();
  expect(stored).toHaveLength(40 * (8 * 4 + 1));
  expect(seen).toEqual(new Map(stored.map((record) => [record.id, record])));
  for (const id of contested) expect(seen.get(id).data.weightKg).toBe(77);
});

test('codes, quotas, limits and signed URLs are shared, and nothing is kept on disk', async () => {
  const { storage, servers } = await twoProcesses({ USER_PHOTOS_MB: '0.0035' });
  const [one, other] = servers;
  const inTurn = (count, call) =>
    Promise.all(Array.from({ length: count }, (_, index) => call(servers[index % 2])));
  const successes = (replies) => replies.filter(({ ok }) => ok).length;
  expect(successes(await inTurn(12, (server) => askForCode(server, 'bob@example.com')))).toBe(5);

  await askForCode(one, 'ada@example.com');
  const [, code] = await one.printed(/ada@example.com: (\d{6})/);
  const { token } = (await verify(other, 'ada@example.com', 'sign_up', code).expect(200)).body;
  const ada = deviceWith(one, token);
  const key = await ada.upload();
  await getPhoto(on(other, await ada.photoUrl(key))).expect(200, jpeg());
  const upload = async (server) =>
    putPhoto(on(server, (await ada.reserve()).url), jpeg('x'.repeat(996)));
  expect(successes(await inTurn(8, upload))).toBe(3);
  expect(filesIn(storage.dataDir)).toEqual([]);
});

test('an upload that lands after another process deleted its account is swept', async () => {
  const storage = await storageForTest();
  const [doomed, other] = await Promise.all([
    serverProcess(
      { ...storage.settings, CRASH_AT: 'in a late upload' },
      'server/testing/crashingServer.ts',
    ),
    serverForTest({ storage }),
  ]);
  const [ada, bob] = [await fullAccount(other, 'ada'), await fullAccount(other, 'bob')];
  const { key, url } = await ada.reserve();
  const upload = Promise.allSettled([putPhoto(on(doomed, url), jpeg('late pixels'))]);
  await doomed.printed(/Holding the upload/);
  await ada.deleteAccount().expect(204);
  doomed.kill('SIGUSR2');
  await Promise.all([upload, doomed.exited]);
  expect(await other.remainsOf([key, 'late pixels'])).toEqual([key, 'late pixels']);
  await sweep(other.services);
  expect(await other.remainsOf([...ada.traces, key, 'late pixels'])).toEqual([]);
  await expectWhole(bob);
});

test('the sweep reads past one page of a bucket, and spares another database’s photos', async () => {
  const [server, neighbour] = await Promise.all([serverForTest(), serverForTest()]);
  const ada = await fullAccount(neighbour, 'ada');
  const { photoStore } = server.services;
  const putMany = async () => {
    for (let count = 0; count < 101; count++) await photoStore.put(randomUUID(), jpeg());
  };
  await Promise.all(Array.from({ length: 10 }, putMany));
  expect(await keysIn(photoStore)).toHaveLength(1010);
  await sweep(server.services);
  await server.settled();
  expect(await keysIn(photoStore)).toEqual([]);
  await expectWhole(ada);
});

test('the bucket itself gives a photo to nobody', async () => {
  const server = await serverForTest();
  const key = await (await signUp(server)).upload();
  const { id } = await server.services.db
    .selectFrom('installation')
    .select('id')
    .executeTakeFirst();
  const { S3_ENDPOINT, S3_BUCKET } = server.storage.settings;
  await getPhoto(`${S3_ENDPOINT}/${S3_BUCKET}/photos-${id}/${key}.jpg`).expect(403);
});

test('a deletion is vacuumed, and the planner has kept no sample of it', async () => {
  const server = await serverForTest();
  const [ada] = [await fullAccount(server, 'ada'), await fullAccount(server, 'bob')];
  const query = async (statement) => (await statement.execute(server.services.db)).rows;
  await query(sql`analyze`);
  await ada.deleteAccount().expect(204);
  const vacuums = () =>
    query(sql`select 1 from pg_stat_user_tables where relname = 'records' and vacuum_count > 0`);
  await expect.poll(vacuums, { timeout: 60_000 }).toHaveLength(1);
  const samples = JSON.stringify(
    await query(sql`select pg_stats::text from pg_stats where schemaname = 'public'`),
  );
  expect(samples).toContain('weightEntry');
  expect([ada.email, ada.content[0]].filter((text) => samples.includes(text))).toEqual([]);
});

test('a server outlives the loss of its database connections', async () => {
  const storage = await storageForTest();
  const server = await serverProcess(storage.settings);
  const ada = await fullAccount(server, 'ada');
  await administer('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
    storage.databaseName,
  ]);
  await server.printed(/A database connection failed/);
  await expect.poll(async () => (await ada.pull()).status, { timeout: 30_000 }).toBe(200);
  await expectWhole(ada);
});

test('a store that refuses stops the start, and is named without its secret', async () => {
  const { settings } = await storageForTest();
  const failure = (wrong) => command({ ...settings, ...wrong }).catch(({ stderr }) => stderr);
  const messages = await Promise.all([
    failure({ DATABASE_URL: settings.DATABASE_URL.replace('@', 'hunter2@') }),
    failure({ S3_SECRET_ACCESS_KEY: 'hunter2' }),
    failure({ S3_BUCKET: 'absent' }),
  ]);
  expect(messages).toEqual([
    expect.stringMatching(/^DATABASE_URL: .*password authentication failed/),
    expect.stringMatching(/^S3_BUCKET: .*SignatureDoesNotMatch/),
    expect.stringMatching(/^S3_BUCKET: .*NoSuchBucket/),
  ]);
  expect(messages.join()).not.toContain('hunter2');
});

test('without S3, photos go in DATA_DIR, beside and apart from those of SQLite', async () => {
  const local = await storageForTest({ shared: false });
  const ada = await fullAccount(await serverForTest({ storage: local }), 'ada');
  const { DATABASE_URL } = (await storageForTest()).settings;
  await expectWhole(
    await fullAccount(await serverForTest({ storage: local, settings: { DATABASE_URL } }), 'bob'),
  );
  await expectWhole(ada);
});
