import { statSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';

import {
  askForCode,
  entries,
  entry,
  getPhoto,
  jpeg,
  putPhoto,
  signUp,
  tombstone,
  verify,
} from '../../testing/api';
import { captureConsole, refusalOf, serverForTest } from '../../testing/fixture';
import { filesIn, fullAccount, remainsOf } from '../../testing/remains';
import { DAY } from '../durations';
import { sweep } from '../housekeeping';
import { ERASERS } from './erasers';

async function twoAccounts() {
  const server = await serverForTest();
  const ada = await fullAccount(server, 'ada');
  return { server, ada, bob: await fullAccount(server, 'bob') };
}

async function expectWhole(user) {
  expect(await user.pullAll()).toEqual(user.records);
  await getPhoto(await user.photoUrl(user.attached)).expect(200);
}

async function rowsByTable({ services: { db } }) {
  const rows = {};
  for (const { name } of await db.introspection.getTables()) {
    rows[name] = await db.selectFrom(name).selectAll().execute();
  }
  return rows;
}

const filled = (rows) => Object.keys(rows).filter((table) => rows[table].length > 0);

describe('deleting an account', () => {
  test('leaves no byte of it, and leaves other users alone', async () => {
    const { server, ada, bob } = await twoAccounts();
    expect(remainsOf(ada.traces, server.dataDir)).toEqual(ada.traces);
    await ada.deleteAccount().expect(204);
    expect(remainsOf(ada.traces, server.dataDir)).toEqual([]);
    await expectWhole(bob);
  });

  test('leaves no byte when edits have shuffled its rows among those of others', async () => {
    const server = await serverForTest();
    const users = await Promise.all(Array.from({ length: 6 }, () => signUp(server)));
    for (let round = 0; round < 25; round++) {
      await Promise.all(
        users.map(async ({ push, email }) => {
          const records = entries(20, { note: `${email} `.repeat(1 + (round % 9)) });
          await push(records);
          await push(records.slice(round % 20).map((record) => tombstone(record)));
        }),
      );
    }
    for (const { deleteAccount, email, userId } of users) {
      await deleteAccount().expect(204);
      expect(remainsOf([email, userId], server.dataDir)).toEqual([]);
    }
  });

  test('covers every table and every file', async () => {
    const server = await serverForTest();
    const ada = await fullAccount(server, 'ada');
    await askForCode(server, ada.email);
    const before = await rowsByTable(server);
    expect(Object.keys(before).sort()).toEqual(Object.keys(ERASERS).sort());
    const personal = Object.keys(ERASERS).filter((table) => typeof ERASERS[table] === 'function');
    expect(filled(before).sort(), 'fullAccount must fill each table').toEqual(personal.sort());

    await ada.deleteAccount().expect(204);
    const after = await rowsByTable(server);
    expect(filled(after)).toEqual(['dead_tokens', 'quota_counters']);
    expect(Object.keys(after.dead_tokens[0])).toEqual(['hash', 'expires_at']);
    for (const { quota } of after.quota_counters) expect(quota).toMatch(/by IP$/);
    expect(filesIn(server.dataDir)).toEqual([
      'signing.key',
      'tracker.sqlite',
      'tracker.sqlite-shm',
      'tracker.sqlite-wal',
    ]);

    server.skip(30 * DAY);
    await sweep(server.services);
    expect(filled(await rowsByTable(server))).toEqual([]);
  });

  test('stops tokens, codes and signed URLs at once', async () => {
    const { server, ada } = await twoAccounts();
    const otherPhone = await signUp(server, ada.email);
    const [download, upload] = [await ada.photoUrl(ada.attached), await ada.reserve()];
    await askForCode(server, ada.email);
    await ada.deleteAccount().expect(204);
    await getPhoto(download).expect(404);
    await putPhoto(upload.url).expect(403);
    expect(refusalOf(await verify(server, ada.email))).toEqual([400, 'invalid_code']);
    expect(refusalOf(await otherPhone.push([entry()]))).toEqual([401, 'account_deleted']);
    server.skip(30 * DAY);
    expect(refusalOf(await otherPhone.pull())).toEqual([401, 'unauthorized']);
  });

  test('can be repeated, mails once, and never touches a new account at that address', async () => {
    const { server, ada } = await twoAccounts();
    await Promise.all([ada.deleteAccount().expect(204), ada.deleteAccount().expect(204)]);
    await askForCode(server, ada.email);
    expect(refusalOf(await verify(server, ada.email, 'sign_in'))).toEqual([404, 'unknown_user']);
    const again = await signUp(server, ada.email);
    await ada.deleteAccount().expect(204);
    expect(again.userId).not.toBe(ada.userId);
    expect(await again.pullAll()).toEqual([]);
    expect(server.deletionMails).toEqual([ada.email]);
  });

  test('a push that passed the token check before it stores nothing', async () => {
    const { server, ada, bob } = await twoAccounts();
    const body = JSON.stringify({ records: entries(5, { note: ada.content[0] }) });
    const slowPush = ada.call('post', '/sync/push').type('json');
    slowPush.write(body.slice(0, 10));
    await expectWhole(bob);
    await ada.deleteAccount().expect(204);
    slowPush.write(body.slice(10));
    expect(refusalOf(await slowPush)).toEqual([401, 'account_deleted']);
    expect(remainsOf(ada.traces, server.dataDir)).toEqual([]);
  });

  test('an upload that lands after it is removed', async () => {
    const { server, ada } = await twoAccounts();
    const { photoStore } = server.services;
    const { put } = photoStore;
    photoStore.put = async (key, bytes) => {
      await ada.deleteAccount().expect(204);
      await put(key, bytes);
    };
    const { key, url } = await ada.reserve();
    await putPhoto(url, jpeg('late pixels')).expect(403);
    expect(remainsOf([key, 'late pixels'], server.dataDir)).toEqual([]);
  });

  test('amid a crowd of requests leaves nothing, and fails nobody else', async () => {
    const { server, ada, bob } = await twoAccounts();
    const crowd = Array.from({ length: 10 }, (_, index) => [
      ada.push(entries(5, { note: ada.content[0] })),
      ada.upload(jpeg(ada.content[1])).catch(() => {}),
      bob.push(entries(1)).expect(200),
      index === 5 && ada.deleteAccount().expect(204),
    ]);
    await Promise.all(crowd.flat());
    expect(remainsOf(ada.traces, server.dataDir)).toEqual([]);
    expect(await bob.pullAll()).toHaveLength(bob.records.length + 10);
  });
});

describe('a fault during deletion', () => {
  const failOn = ({ services }, step) =>
    sql
      .raw(`create trigger fault before ${step} begin select raise(abort, 'fault'); end`)
      .execute(services.db);
  const mend = ({ services }) => sql`drop trigger fault`.execute(services.db);

  test.each([
    ...Object.keys(ERASERS)
      .filter((table) => typeof ERASERS[table] === 'function')
      .map((table) => `delete on ${table}`),
    'insert on dead_tokens',
    'insert on photo_removals',
    'insert on pending_scrubs',
  ])('at "%s" leaves a whole account, and a retry succeeds', async (step) => {
    captureConsole();
    const { server, ada } = await twoAccounts();
    await askForCode(server, ada.email);
    await failOn(server, step);
    expect(refusalOf(await ada.deleteAccount())).toEqual([500, 'internal']);
    await expectWhole(ada);
    expect(server.deletionMails).toEqual([]);
    await mend(server);
    await ada.deleteAccount().expect(204);
    expect(remainsOf(ada.traces, server.dataDir)).toEqual([]);
  });

  const LATER_FAULTS = {
    'striking off the photos': async (server) => {
      await failOn(server, 'delete on photo_removals');
      return () => mend(server);
    },
    'the photo store': async ({ services }) => {
      const spy = vi.spyOn(services.photoStore, 'remove').mockRejectedValue(new Error('ada'));
      return () => spy.mockRestore();
    },
    'the scrub': async ({ dataDir }) => {
      const reader = new Sqlite(join(dataDir, 'tracker.sqlite'));
      reader.exec('begin; select * from users');
      return () => reader.close();
    },
  };

  test.each(Object.keys(LATER_FAULTS))('in %s is made good later', async (step) => {
    const printed = captureConsole();
    const { server, ada, bob } = await twoAccounts();
    const download = await ada.photoUrl(ada.attached);
    const endFault = await LATER_FAULTS[step](server);
    await ada.deleteAccount().expect(204);
    await getPhoto(download).expect(404);
    await endFault();
    await server.services.cleanUp();
    expect(remainsOf(ada.traces, server.dataDir)).toEqual([]);
    expect(printed()).not.toMatch(/\bada\b/);
    await expectWhole(bob);
  });

  test('in the mail server fails nothing, and the mail is tried again', async () => {
    captureConsole();
    const { server, ada } = await twoAccounts();
    vi.spyOn(server.services.mailer, 'confirmDeletion').mockRejectedValueOnce(new Error());
    await ada.deleteAccount().expect(204);
    await expect.poll(() => server.deletionMails, { timeout: 20_000 }).toEqual([ada.email]);
  });
});

describe('deleting the backup', () => {
  test('keeps the account, and tells every device with later tombstones', async () => {
    const { server, ada, bob } = await twoAccounts();
    const ahead = entry({}, { updatedAt: '2300-01-01T00:00:00.000Z' });
    await ada.push([tombstone(entry()), ahead]);
    const { cursor } = (await ada.pull()).body;
    await ada.call('delete', '/backup').expect(204);

    const live = [...ada.records, ahead];
    const changes = await ada.pullAll(cursor);
    expect(changes).toEqual(live.map((record) => tombstone(record, expect.any(String))));
    expect(changes.at(-1).updatedAt).toBe('2300-01-01T00:00:00.001Z');
    expect(remainsOf(ada.content, server.dataDir)).toEqual([]);
    await expectWhole(bob);

    const end = (await ada.pull()).body.cursor;
    await ada.call('delete', '/backup').expect(204);
    const fresh = entry();
    await ada.push([...live, fresh]).expect(200, { rejected: [], missingPhotos: [] });
    expect(await ada.pullAll(end)).toEqual([fresh]);
  });
});

test('the data folder is private, and holds no token or IP', async () => {
  const { server, ada } = await twoAccounts();
  for (const name of ['photos', ...filesIn(server.dataDir)]) {
    expect(statSync(join(server.dataDir, name)).mode & 0o077, name).toBe(0);
  }
  await askForCode(server, 'stranger@example.com');
  expect(remainsOf([ada.token, '127.0.0.1', 'stranger@'], server.dataDir)).toEqual([]);
});
