import { afterEach, expect, it, vi } from 'vitest';

import { breakCalls, cloudForTests, faults, log, weights } from '@/testing/cloud';
import { jpegOf } from '@/testing/fakeDevice';

import { adoptSession, revokeToken, signOut } from '../account/session';
import { saveGoal } from '../goals';
import { photoUri } from '../photos';
import { saveProfile } from '../profile';
import { deleteWeightEntry } from '../weightEntries';
import { retryDelay, startAutoSync } from './autoSync';
import { loadBacklog, sendAgain, syncNow } from './sync';

const cloud = cloudForTests();
const sync = (device) => device.run(syncNow());
const states = (device) => device.rows('weightEntry').map((row) => row.syncState);
const firstId = (device) => device.state().records.history[0].id;

async function twoPhones() {
  const email = cloud.newEmail();
  return [
    await cloud.signIn(await cloud.phone(), email),
    await cloud.signIn(await cloud.phone(), email),
  ];
}

afterEach(() => vi.restoreAllMocks());

it('asks before a first upload, and keeps declined records off the backup, edits included', async () => {
  const [phone, email] = [await cloud.phone(), cloud.newEmail()];
  await log(phone, 80);
  const grant = await cloud.verify(phone, email);
  expect(grant.question).toEqual({ records: 1, previousEmail: null });
  await phone.run(adoptSession(grant, false));
  await log(phone, 81, { id: firstId(phone) });
  await log(phone, 82);
  await sync(phone);
  const other = await cloud.signIn(await cloud.phone(), email);
  expect(weights(other)).toEqual([82]);

  await phone.run(sendAgain('local'));
  await sync(phone);
  await sync(other);
  expect(weights(other)).toEqual([81, 82]);
});

it('asks when another account signs in, and moves photos to it if told to', async () => {
  const [first, second] = [cloud.newEmail(), cloud.newEmail()];
  const phone = await cloud.signIn(await cloud.phone(), first);
  await log(phone, 80, { photo: 'beach' });
  await sync(phone);
  await phone.run(signOut());
  expect((await cloud.verify(phone, first)).question).toBeNull();
  expect((await cloud.verify(phone, second)).question.previousEmail).toBe(first);

  await cloud.signIn(phone, second);
  const other = await cloud.signIn(await cloud.phone(), second);
  expect(other.files.get(await other.run(photoUri(firstId(other))))).toEqual(jpegOf('beach'));
});

it('keeps the profile in the backup over a new phone’s later onboarding', async () => {
  const email = cloud.newEmail();
  const [old, fresh] = [await cloud.phone(), await cloud.phone({ now: Date.parse('2027-01-01') })];
  await old.run(saveProfile({ heightCm: 181, unit: 'lb' }));
  await cloud.signIn(old, email);
  await fresh.run(saveProfile({}));
  await cloud.signIn(fresh, email);
  await sync(old);
  for (const phone of [old, fresh]) {
    expect(phone.state().records.profile.data).toMatchObject({ heightCm: 181, unit: 'lb' });
  }
});

it('leaves a record pending that was edited while it was being sent', async () => {
  const [phone, other] = await twoPhones();
  await log(phone, 80);
  breakCalls(phone, /push/, (proceed) => log(phone, 81, { id: firstId(phone) }).then(proceed));
  await sync(phone);
  expect(states(phone)).toEqual(['pending']);
  await sync(phone);
  await sync(other);
  expect(weights(other)).toEqual([81]);
});

it('sets a refused record aside with its reason, and sends the rest', async () => {
  const [phone, other] = await twoPhones();
  await log(phone, 80);
  phone.sql.native.exec(`UPDATE records SET data = json_set(data, '$.weightKg', 900)`);
  await log(phone, 81);
  expect(await sync(phone)).toBe('synced');
  const backlog = await phone.run(loadBacklog());
  expect(backlog).toMatchObject({
    pending: 0,
    rejected: [{ rejection: expect.stringContaining('weightKg') }],
  });
  await sync(other);
  expect(weights(other)).toEqual([81]);
});

it('keeps an entry pending while its photo fails, and asks once more for an expired URL', async () => {
  const [phone, other] = await twoPhones();
  await log(phone, 80, { photo: 'first' });
  await log(phone, 81);
  breakCalls(phone, /^PUT/, faults.status(403));
  expect(await sync(phone)).toBe('failed');
  expect(states(phone).sort()).toEqual(['pending', 'synced']);

  const mend = breakCalls(phone, /^PUT/, () => (mend(), faults.status(403)()));
  expect(await sync(phone)).toBe('synced');
  await sync(other);
  await other.run(photoUri(firstId(other)));
  expect([...other.files.values()]).toEqual([jpegOf('first')]);

  await log(phone, 80, { photo: 'second', id: firstId(phone) });
  await sync(phone);
  await sync(other);
  expect(other.files.size).toBe(0);
  await other.run(photoUri(firstId(other)));
  await phone.run(deleteWeightEntry(firstId(phone)));
  await sync(phone);
  await sync(other);
  expect([phone.files.size, other.files.size]).toEqual([0, 0]);
});

it('signs out on a 401, keeps the data, and uploads the backlog on return', async () => {
  const email = cloud.newEmail();
  const phone = await cloud.signIn(await cloud.phone(), email);
  await phone.run(revokeToken(phone.state().account.token));
  await log(phone, 80);
  await sync(phone);
  expect(phone.state().account).toMatchObject({ token: null, owner: { session: 'expired' } });
  expect([weights(phone), phone.keychain.size]).toEqual([[80], 0]);
  await cloud.signIn(phone, email);
  expect(states(phone)).toEqual(['synced']);
});

it('does not reopen a goal whose crossing entry is on a page still to come', async () => {
  const email = cloud.newEmail();
  const phone = await cloud.signIn(await cloud.phone(), email);
  await phone.run(saveGoal({ startKg: 80, targetKg: 79, targetDate: '2026-12-01', active: true }));
  for (let count = 0; count < 1100; count++) await log(phone, count < 1099 ? 80 : 79);
  await sync(phone);

  const fresh = await cloud.phone();
  let pages = 0;
  const mend = breakCalls(fresh, /pull/, (proceed) => (pages++ ? faults.offline() : proceed()));
  await cloud.signIn(fresh, email);
  await fresh.launch();
  await log(fresh, 80);
  mend();
  await sync(fresh);
  expect(weights(fresh)).toHaveLength(1102);
  expect(fresh.rows('goal')).toEqual(phone.rows('goal'));
});

it('syncs by itself after a save, and retries with growing delays until it gets through', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0);
  expect([1, 2, 3, 30].map(retryDelay)).toEqual([1000, 2000, 4000, 150_000]);
  const [phone] = await twoPhones();
  startAutoSync(phone.store);
  const mend = breakCalls(phone, / \/sync/, faults.offline);
  await log(phone, 80);
  await expect.poll(() => phone.state().sync.outcome, { timeout: 20_000 }).toBe('waiting');
  mend();
  await expect.poll(() => states(phone), { timeout: 20_000 }).toEqual(['synced']);
});
