import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { entries, signUp, tombstone } from '../testing/api';
import { captureConsole, refusalOf, serverForTest, storageForTest } from '../testing/fixture';
import { expectWhole, fullAccount } from '../testing/remains';
import { command } from '../testing/serverProcess';
import { run, SHARED_STORES } from '../testing/storage';

const sqliteStorage = () => storageForTest({ shared: false });

/** A server whose `url` a test can point at its successor, and a place for backups. */
async function setUp(storage) {
  const printed = captureConsole();
  const server = { ...(await serverForTest({ storage })) };
  const shelf = await sqliteStorage();
  const [folder, log] = ['monday', 'server.log'].map((name) => join(shelf.dataDir, name));
  return { server, shelf, folder, savedLog: () => (writeFileSync(log, printed()), log) };
}

/** The way that docs/deploying.md gives for each kind of database. */
const WAYS = {
  'backup and restore': {
    source: sqliteStorage,
    save: ({ settings }, folder) => command(settings, 'backup', folder),
    load: ({ settings }, folder, log) => command(settings, 'restore', folder, '--log', log),
  },
  ...(SHARED_STORES && {
    'pg_dump and pg_restore': {
      source: storageForTest,
      save: ({ settings }, file) =>
        run('pg_dump', [
          ...['pending_mails', 'sign_in_codes', 'quota_counters'].map(
            (table) => `--exclude-table-data=${table}`,
          ),
          ...['--format=custom', `--file=${file}`, settings.DATABASE_URL],
        ]),
      async load({ settings }, file, log) {
        await run('pg_restore', [
          '--no-owner',
          '--single-transaction',
          `--dbname=${settings.DATABASE_URL}`,
          file,
        ]);
        return command(settings, 'finish-restore', '--log', log);
      },
    },
  }),
};

test.each(Object.keys(WAYS))(
  '%s bring back the data, but not what was deleted since',
  async (way) => {
    const { source, save, load } = WAYS[way];
    const storage = await source();
    const { server, folder, savedLog } = await setUp(storage);
    const [ada, gone, emptied] = await Promise.all(
      ['ada', 'bob', 'cy'].map((name) => fullAccount(server, name)),
    );
    const refilled = await signUp(server);
    await refilled.push(entries(3));
    await refilled.call('delete', '/backup').expect(204);
    await refilled.push(entries(3));
    const refill = await refilled.pullAll();
    await save(storage, folder);

    await gone.deleteAccount().expect(204);
    await emptied.call('delete', '/backup').expect(204);
    await ada.push(entries(5));
    const cursorSinceBackup = (await ada.pull()).body.cursor;

    const target = await storageForTest();
    expect(await load(target, folder, savedLog())).toContain('Accounts deleted again: 1.');
    const restored = await serverForTest({ storage: target });
    server.url = restored.url;
    await expectWhole(ada);
    expect(await refilled.pullAll()).toEqual(refill);
    expect(refusalOf(await gone.pull())).toEqual([401, 'account_deleted']);
    expect(await emptied.pullAll()).toEqual(
      emptied.records.map((record) => tombstone(record, expect.any(String))),
    );
    expect(await restored.remainsOf([...gone.traces, ...emptied.content])).toEqual([]);
    expect(restored.deletionMails).toEqual([]);

    const fromAnotherPhone = entries(10);
    await ada.push(fromAnotherPhone);
    expect(await ada.pullAll(cursorSinceBackup)).toEqual(fromAnotherPhone);
  },
);

test('a backup amid pushes, uploads and deletions is whole and private', async () => {
  const storage = await sqliteStorage();
  const { server, shelf, folder } = await setUp(storage);
  const ada = await fullAccount(server, 'ada');
  const earlier = await fullAccount(server, 'bob');
  await earlier.deleteAccount();
  const busy = await signUp(server);
  let copying = true;
  async function keepBusy() {
    for (let last = []; copying;) {
      const records = entries(7, { photoRemoteKey: await busy.upload() });
      await busy.push([...records, ...last.map((record) => tombstone(record))]).expect(200);
      last = records;
    }
  }
  await Promise.all([
    keepBusy(),
    keepBusy(),
    command(storage.settings, 'backup', folder).finally(() => (copying = false)),
  ]);
  expect(readdirSync(folder)).toEqual(['photos', 'tracker.sqlite']);
  for (const name of ['.', ...readdirSync(folder, { recursive: true })]) {
    expect(statSync(join(folder, name)).mode & 0o077, name).toBe(0);
  }
  expect(await shelf.remainsOf(earlier.traces)).toEqual([]);

  const target = await storageForTest();
  expect(await command(target.settings, 'restore', folder)).not.toContain('lacks');
  server.url = (await serverForTest({ storage: target })).url;
  await expectWhole(ada);
  expect((await busy.pullAll()).length % 7).toBe(0);
});

test('a backup or a restore that would lose something is refused', async () => {
  const storage = await sqliteStorage();
  const { server, shelf, folder } = await setUp(storage);
  const ada = await fullAccount(server, 'ada');
  const empty = await sqliteStorage();
  await command(storage.settings, 'backup', folder);
  await Promise.all([
    expect(command(storage.settings, 'backup', folder)).rejects.toThrow('exists already'),
    expect(command(empty.settings, 'backup', `${folder}-2`)).rejects.toThrow('no database'),
    expect(command(storage.settings, 'restore', folder)).rejects.toThrow('has accounts'),
    expect(command(empty.settings, 'restore', folder, '--log', `${folder}.log`)).rejects.toThrow(
      'ENOENT',
    ),
  ]);
  expect(readdirSync(shelf.dataDir)).toEqual(['monday']);
  expect(readdirSync(empty.dataDir)).toEqual([]);
  await expectWhole(ada);
});

test.skipIf(SHARED_STORES).each([['bakup'], ['backup'], ['serve', 'now'], ['--log', 'file']])(
  'the arguments %s are answered with the usage',
  async (...args) => {
    const { settings } = await sqliteStorage();
    await expect(command(settings, ...args)).rejects.toThrow(/Not understood.*Usage/s);
  },
);
