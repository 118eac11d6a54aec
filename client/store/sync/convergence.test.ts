import fc from 'fast-check';
import { expect, it } from 'vitest';

import { breakCalls, cloudForTests, faults, log } from '@/testing/cloud';

import { activateGoal, deleteGoal, saveGoal } from '../goals';
import { deleteWeightEntry } from '../weightEntries';
import { syncNow } from './sync';

const cloud = cloudForTests();
const DAY = 86_400_000;

const entryOf = (phone, pick) => {
  const { history } = phone.state().records;
  return history[pick % history.length]?.id;
};
const goalOf = (phone, pick) => {
  const { goals } = phone.state().records;
  return goals[pick % goals.length]?.id;
};
const syncWith = (pattern, fault) => async (phone) => {
  const mend = breakCalls(phone, pattern, fault);
  await phone.run(syncNow());
  mend();
};

const ACTIONS = {
  add: (phone, pick) => log(phone, 70 + pick),
  addWithPhoto: (phone, pick) => log(phone, 70 + pick, { photo: `photo ${pick}` }),
  edit: (phone, pick) => log(phone, 70 + pick, { id: entryOf(phone, pick), note: `note ${pick}` }),
  remove: (phone, pick) => phone.run(deleteWeightEntry(entryOf(phone, pick) ?? '')),
  setGoal: (phone, pick) =>
    phone.run(
      saveGoal({ startKg: 90, targetKg: 70 + pick, targetDate: '2027-01-01', active: true }),
    ),
  activate: (phone, pick) => phone.run(activateGoal(goalOf(phone, pick))),
  removeGoal: (phone, pick) => phone.run(deleteGoal(goalOf(phone, pick))),
  sync: (phone) => phone.run(syncNow()),
  syncAgain: (phone) => phone.run(syncNow()),
  offline: syncWith(/ \/sync/, faults.offline),
  lostPush: syncWith(/push/, faults.lostReply),
  lostUpload: syncWith(/^PUT/, faults.lostReply),
  restart: (phone) => phone.launch(),
};

const step = fc.tuple(
  fc.nat(2),
  fc.constantFrom(...Object.keys(ACTIONS)),
  fc.nat(15),
  fc.boolean(),
);
const contents = (phone, type) =>
  phone.rows(type).map(({ id, updatedAt, deleted, data, syncState }) => ({
    id,
    updatedAt,
    deleted,
    data,
    syncState,
  }));

it('brings three phones with wrong clocks to the latest version of everything', async () => {
  const skew = fc.constantFrom(-400 * DAY, -60_000, 0, 0, 400 * DAY);
  const property = fc.asyncProperty(
    fc.tuple(skew, skew, skew),
    fc.array(step, { minLength: 25, maxLength: 50 }),
    async (skews, steps) => {
      const email = cloud.newEmail();
      const phones = [];
      for (const offset of skews) {
        phones.push(
          await cloud.signIn(await cloud.phone({ now: Date.parse('2026-06-15') + offset }), email),
        );
      }

      // Every version of an entry that any phone ever held, as the reference for the outcome.
      const versions = new Map();
      for (const [index, action, pick, timePasses] of steps) {
        if (timePasses) for (const phone of phones) phone.now += 1000;
        await ACTIONS[action](phones[index], pick);
        for (const row of phones[index].rows('weightEntry')) {
          versions.set(row.id, [...(versions.get(row.id) ?? []), row]);
        }
      }
      for (let round = 0; round < 3; round++) {
        for (const phone of phones) expect(await phone.run(syncNow())).toBe('synced');
      }

      const [first] = phones;
      for (const phone of phones) {
        for (const type of ['weightEntry', 'goal']) {
          expect(contents(phone, type)).toEqual(contents(first, type));
          expect(phone.rows(type).filter((row) => row.syncState !== 'synced')).toEqual([]);
        }
        expect(phone.state().records.history).toEqual(first.state().records.history);
        expect(phone.state().records.goals.filter(({ data }) => data.active).length).toBeLessThan(
          2,
        );
      }
      const rows = first.rows('weightEntry');
      expect(rows.map(({ id }) => id)).toEqual([...versions.keys()].sort());
      for (const row of rows) {
        const all = versions.get(row.id);
        const latest = all.filter((one) => all.every((other) => other.updatedAt <= one.updatedAt));
        const weightOf = ({ data }) => JSON.parse(data)?.weightKg;
        expect(row.deleted).toBe(Number(latest.some(({ deleted }) => deleted)));
        expect(latest.map(weightOf)).toContain(weightOf(row));
      }
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 25, endOnFailure: true });
});
