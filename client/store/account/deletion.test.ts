import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { strFromU8, unzipSync } from 'fflate';
import { expect, it, onTestFinished } from 'vitest';

import { breakCalls, cloudForTests, faults, log, weights } from '@/testing/cloud';
import { jpegOf } from '@/testing/fakeDevice';

import { exportData } from '../exportData';
import { markCelebrated } from '../goals';
import { saveProfile } from '../profile';
import { restFor } from '../rest';
import { syncNow } from '../sync/sync';
import { deleteAccount, deleteDeviceAndBackup, deleteDeviceData } from './deletion';

const cloud = cloudForTests();
const download = (phone) => phone.run(exportData(new AbortController().signal));

/** A signed-in phone with something in every store that it has. */
async function livedIn(options) {
  const email = cloud.newEmail();
  const phone = await cloud.signIn(await cloud.phone(options), email);
  await phone.run(saveProfile({ heightCm: 175 }));
  await log(phone, 80, { note: '=a private note', photo: 'mirror' });
  await phone.run(markCelebrated('some goal'));
  await phone.run(restFor(60));
  await download(phone);
  return { phone, email };
}

function remains({ sql, files, settings, keychain, shared, alertAt }) {
  const tables = sql.native
    .prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`)
    .pluck()
    .all();
  const rows = tables.flatMap((table) => sql.native.prepare(`SELECT * FROM ${table}`).all());
  return [
    ...rows,
    ...files.keys(),
    ...settings.keys(),
    ...keychain.keys(),
    ...shared.keys(),
    ...(alertAt ? [alertAt] : []),
  ];
}

const accountExists = async (email) =>
  cloud.verify(await cloud.phone(), email, 'sign_in').then(
    () => true,
    (error) => (error.code === 'unknown_user' ? false : Promise.reject(error)),
  );

it('leaves nothing readable on the phone, tables added later included', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'phone-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const { phone, email } = await livedIn({ file: join(folder, 'tracker.db') });
  phone.sql.native.exec(`CREATE TABLE later (text); INSERT INTO later VALUES ('a private note')`);
  const { owner, token } = phone.state().account;
  const secrets = [email, owner.userId, token, 'a private note'];
  const disk = () =>
    readdirSync(folder)
      .map((name) => readFileSync(join(folder, name), 'latin1'))
      .join();
  expect(disk()).toContain('a private note');

  await phone.run(deleteAccount());
  expect(remains(phone)).toEqual([]);
  expect(
    secrets.filter((secret) => (disk() + JSON.stringify(phone.state())).includes(secret)),
  ).toEqual([]);
  expect(phone.state()).toMatchObject({
    records: { status: 'ready', history: [] },
    account: { erased: 'account' },
  });
  expect(await accountExists(email)).toBe(false);
});

it.each([
  ['no connection', faults.offline],
  ['a server error', faults.status(500)],
])('clears nothing after %s, and does not try again unasked', async (_name, fault) => {
  const { phone, email } = await livedIn();
  const mend = breakCalls(phone, /^DELETE/, fault);
  await expect(phone.run(deleteAccount())).rejects.toThrow();
  mend();
  await phone.launch();
  await phone.run(syncNow());
  expect([weights(phone), phone.files.size, await accountExists(email)]).toEqual([[80], 1, true]);
  expect(phone.state().account.owner.deletion).toBeNull();
});

it.each([
  ['try', (phone) => phone.run(deleteAccount())],
  ['launch', async (phone) => (await phone.launch()).run(syncNow())],
])('finishes at the next %s when the reply was lost', async (_name, next) => {
  const { phone } = await livedIn();
  const mend = breakCalls(phone, /^DELETE/, faults.lostReply);
  await expect(phone.run(deleteAccount())).rejects.toThrow();
  expect(weights(phone)).toEqual([80]);
  mend();
  await next(phone);
  expect(remains(phone)).toEqual([]);
});

it.each(['is killed', 'hits a fault'])(
  'ends whole or wholly erased if the app %s at any step',
  async (mishap) => {
    const outcomes = new Set();
    for (let step = 0, reached = true; reached; step++) {
      const { phone, email } = await livedIn();
      let calls = 0;
      reached = await new Promise((resolve) => {
        const mend = breakCalls(phone, /./, (proceed) => {
          if (calls++ !== step) return proceed();
          mend();
          if (mishap === 'hits a fault') throw new Error('fault');
          resolve(true);
          return new Promise(() => {});
        });
        const end = () => (mend(), resolve(calls > step));
        phone.run(deleteAccount()).then(end, end);
      });
      await (await phone.launch()).run(syncNow());
      const exists = await accountExists(email);
      if (exists) expect([weights(phone), phone.files.size], `step ${step}`).toEqual([[80], 1]);
      else expect(remains(phone), `step ${step}`).toEqual([]);
      outcomes.add(exists);
    }
    expect(outcomes).toEqual(new Set([true, false]));
  },
);

it('lets a sync in flight write nothing back', async () => {
  const { phone, email } = await livedIn();
  const other = await cloud.signIn(await cloud.phone(), email);
  await log(other, 81);
  await other.run(syncNow());
  breakCalls(phone, /pull/, async (proceed) => {
    const page = await proceed();
    await phone.run(deleteAccount());
    return page;
  });
  await phone.run(syncNow());
  expect([remains(phone), weights(phone)]).toEqual([[], []]);
});

it('signs another phone out with its data and the reason, and it re-creates nothing', async () => {
  const { phone, email } = await livedIn();
  const other = await cloud.signIn(await cloud.phone(), email);
  await phone.run(deleteAccount());
  await log(other, 81);
  await other.run(syncNow());
  await (await other.launch()).run(syncNow());
  expect(other.state().account).toMatchObject({ token: null, owner: { session: 'deleted' } });
  expect([weights(other), await accountExists(email)]).toEqual([[80, 81], false]);
});

it.each([
  ['this device only', deleteDeviceData, [80]],
  ['this device and the backup', deleteDeviceAndBackup, []],
])('erases %s, and keeps the account', async (_name, erase, restored) => {
  const { phone, email } = await livedIn();
  const other = await cloud.signIn(await cloud.phone(), email);
  await phone.run(erase());
  expect([remains(phone), await accountExists(email)]).toEqual([[], true]);
  await other.run(syncNow());
  expect([weights(await cloud.signIn(phone, email)), weights(other)]).toEqual([restored, restored]);
});

it('downloads every record, the weights as CSV and photos that only the backup has', async () => {
  const { email } = await livedIn();
  const other = await cloud.signIn(await cloud.phone(), email);
  expect(await download(other)).toEqual({ missingPhotos: 0, unsynced: false });
  const zip = unzipSync([...other.shared.values()][0]);
  const photoPath = `photos/2026-06-15_${other.state().records.history[0].id}.jpg`;
  expect(zip[photoPath]).toEqual(jpegOf('mirror'));
  const { records } = JSON.parse(strFromU8(zip['records.json']));
  expect(records.map(({ type }) => type).sort()).toEqual(['profile', 'weightEntry']);
  expect(strFromU8(zip['weights.csv'])).toContain(
    `2026-06-15,10:00,0,80,176.4,"'=a private note",${photoPath}`,
  );

  other.shared.clear();
  breakCalls(other, /photos/, faults.offline);
  await expect(download(other)).rejects.toThrow();
  expect(other.shared.size).toBe(0);
});
