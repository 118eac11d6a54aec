import { readdirSync, statSync } from 'node:fs';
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
import { expectWhole, fullAccount } from '../../testing/remains';
import { filesIn, SHARED_STORES } from '../../testing/storage';
import { DAY, MINUTE } from '../durations';
import { finishDeletions, sweep } from '../housekeeping';
import { ADDRESS_LIFE_MS, MAIL_RETRY_MS } from './confirmationMail';
import { ERASERS } from './erasers';

async function twoAccounts() {
  const server = await serverForTest();
  const ada = await fullAccount(server, 'ada');
  return { server, ada, bob: await fullAccount(server, 'bob') };
}

async function rowsByTable({ services: { db } }) {
  const rows = {};
  for (const { name } of await db.introspection.getTables()) {
    if (name !== 'installation') rows[name] = await db.selectFrom(name).selectAll().execute();
  }
  return rows;
}

const filled = (rows) => Object.keys(rows).filter((table) => rows[table].length > 0);

describe('deleting an account', () => {
  test('leaves no byte of it, and leaves other users alone', async () => {
    const { server, ada, bob } = await twoAccounts();
    expect(await server.remainsOf(ada.traces)).toEqual(ada.traces);
    await ada.deleteAccount().expect(204);
    expect(await server.storage.remainsOf([...ada.content, ada.userId]), 'at the reply').toEqual(
      [],
    );
    expect(await server.remainsOf(ada.traces)).toEqual([]);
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
      expect(await server.remainsOf([email, userId])).toEqual([]);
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
    const scrubs = async () => (await rowsByTable(server)).pending_scrubs;
    await server.settled();
    await expect.poll(scrubs, { timeout: 60_000 }).toEqual([]);
    const after = await rowsByTable(server);
    expect(filled(after).sort()).toEqual(['dead_tokens', 'quota_counters']);
    expect(Object.keys(after.dead_tokens[0])).toEqual(['hash', 'expires_at']);
    for (const { quota } of after.quota_counters) expect(quota).toMatch(/by IP$/);
    const files = ['signing.key', 'tracker.sqlite', 'tracker.sqlite-shm', 'tracker.sqlite-wal'];
    expect(filesIn(server.dataDir)).toEqual(SHARED_STORES ? [] : files);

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
    await server.settled();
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
    expect(await server.remainsOf(ada.traces)).toEqual([]);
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
    expect(await server.remainsOf([key, 'late pixels'])).toEqual([]);
  });

  test('amid sign-ins leaves no token that works', async () => {
    const server = await serverForTest();
    for (let round = 0; round < 10; round++) {
      const user = await signUp(server);
      await askForCode(server, user.email);
      const [signIn] = await Promise.all([
        verify(server, user.email, 'sign_in'),
        user.deleteAccount().expect(204),
      ]);
      expect([200, 400, 404]).toContain(signIn.status);
      await user
        .pull()
        .auth(signIn.body.token ?? user.token, { type: 'bearer' })
        .expect(401);
    }
  });

  test.skipIf(SHARED_STORES)(
    'among much other data, has the file rewritten just after',
    async () => {
      const { server, ada, bob } = await twoAccounts();
      const { db } = server.services;
      await sql`create table ballast as select randomblob(70000000)`.execute(db);
      const scrubs = () => db.selectFrom('pending_scrubs').select('id').execute();
      const freePages = async () =>
        (await sql`pragma freelist_count`.execute(db)).rows[0].freelist_count;
      await ada.deleteAccount().expect(204);
      await expect.poll(scrubs, { timeout: 120_000 }).toEqual([]);
      expect(await freePages()).toBe(0);
      expect(await server.remainsOf(ada.traces)).toEqual([]);
      await expectWhole(bob);
    },
  );

  test('amid a crowd of requests leaves nothing, and fails nobody else', async () => {
    const { server, ada, bob } = await twoAccounts();
    const crowd = Array.from({ length: 10 }, (_, index) => [
      ada.push(entries(5, { note: ada.content[0] })),
      ada.upload(jpeg(ada.content[1])).catch(() => {}),
      bob.push(entries(1)).expect(200),
      index === 5 && ada.deleteAccount().expect(204),
    ]);
    await Promise.all(crowd.flat());
    expect(await server.remainsOf(ada.traces)).toEqual([]);
    expect(await bob.pullAll()).toHaveLength(bob.records.length + 10);
  });
});

describe('a fault during deletion', () => {
  const [ADD_FAULT, DROP_FAULT] = SHARED_STORES
    ? [
        `create function fault() returns trigger language plpgsql as 'begin raise ''fault''; end';
         create trigger fault before STEP execute function fault()`,
        'drop function fault cascade',
      ]
    : [
        `create trigger fault before STEP begin select raise(abort, 'fault'); end`,
        'drop trigger fault',
      ];
  const failOn = ({ services }, step) =>
    sql.raw(ADD_FAULT.replace('STEP', step)).execute(services.db);
  const mend = ({ services }) => sql.raw(DROP_FAULT).execute(services.db);

  test.each([
    ...Object.keys(ERASERS)
      .filter((table) => typeof ERASERS[table] === 'function')
      .map((table) => `delete on ${table}`),
    'insert on dead_tokens',
    'insert on photo_removals',
    'insert on pending_scrubs',
    'insert on pending_mails',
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
    expect(await server.remainsOf(ada.traces)).toEqual([]);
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
    ...(!SHARED_STORES && {
      'the scrub': async ({ dataDir }) => {
        const reader = new Sqlite(join(dataDir, 'tracker.sqlite'));
        reader.exec('begin; select * from users');
        return () => reader.close();
      },
    }),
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
    expect(await server.remainsOf(ada.traces)).toEqual([]);
    expect(printed()).not.toMatch(/\bada\b/);
    await expectWhole(bob);
  });

  test('in the mail server fails nothing, and the mail is sent once after a restart', async () => {
    captureConsole();
    const { server, ada } = await twoAccounts();
    vi.spyOn(server.services.mailer, 'confirmDeletion').mockRejectedValueOnce(new Error());
    await ada.deleteAccount().expect(204);
    expect(await server.remainsOf(ada.traces)).toEqual([ada.email]);
    server.skip(MAIL_RETRY_MS);
    await server.restart();
    expect(server.deletionMails).toEqual([ada.email]);
    expect(await server.remainsOf(ada.traces)).toEqual([]);
  });

  test('in the mail server that lasts can keep the address for an hour at most', async () => {
    captureConsole();
    const server = await serverForTest({ now: () => 1e12 });
    const ada = await fullAccount(server, 'ada');
    const mailing = vi
      .spyOn(server.services.mailer, 'confirmDeletion')
      .mockRejectedValue(new Error());
    await ada.deleteAccount().expect(204);
    await server.settled();
    for (let ms = MINUTE; ms < ADDRESS_LIFE_MS; ms += MINUTE) {
      server.skip(MINUTE);
      await finishDeletions(server.services);
    }
    expect(mailing).toHaveBeenCalledTimes(ADDRESS_LIFE_MS / MAIL_RETRY_MS);
    expect(await server.remainsOf(ada.traces)).toEqual([]);
  });

  test('in a slow mail server holds up no reply, and the address goes with the mail', async () => {
    const { server, ada } = await twoAccounts();
    let accept;
    const accepted = new Promise((resolve) => (accept = resolve));
    vi.spyOn(server.services.mailer, 'confirmDeletion').mockReturnValue(accepted);
    await ada.deleteAccount().expect(204);
    accept();
    expect(await server.remainsOf(ada.traces)).toEqual([]);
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
    expect(await server.remainsOf(ada.content)).toEqual([]);
    await expectWhole(bob);

    const end = (await ada.pull()).body.cursor;
    await ada.call('delete', '/backup').expect(204);
    const fresh = entry();
    await ada.push([...live, fresh]).expect(200, { rejected: [], missingPhotos: [] });
    expect(await ada.pullAll(end)).toEqual([fresh]);
  });
});

test('the data is private, and holds no token or IP', async () => {
  const { server, ada } = await twoAccounts();
  for (const name of readdirSync(server.dataDir, { recursive: true })) {
    expect(statSync(join(server.dataDir, name)).mode & 0o077, name).toBe(0);
  }
  await askForCode(server, 'stranger@example.com');
  expect(await server.remainsOf([ada.token, '127.0.0.1', 'stranger@'])).toEqual([]);
});
