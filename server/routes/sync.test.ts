import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { lookupOf } from '../database/lookup';
import { entries, entry, later, signUp, STAMP, tombstone } from '../testing/api';
import { serverForTest } from '../testing/fixture';

const newUser = async () => signUp(await serverForTest());
const recordOf = (type, data) => entry({}, { type, data });

function mealPlan() {
  const item = { food: 'f'.repeat(100), portion: 'p'.repeat(100), kcal: 50 };
  const meals = Array(3).fill({ name: 'Stew', kcal: 500, items: Array(10).fill(item) });
  const days = Array.from({ length: 7 }, (_, index) => ({ day: index + 1, meals }));
  const request = { calories: 2000, restrictions: [], budget: 'low' };
  return recordOf('mealPlan', { ...request, createdAt: STAMP, days });
}

test('all eight types come back, a child before its parent too', async () => {
  const user = await newUser();
  const [sheetId, sessionId] = [randomUUID(), randomUUID()];
  const exercise = { exerciseId: 'squat', reps: 8, loadKg: 40 };
  const span = { startKg: 80, targetKg: 76, startDate: '2026-06-15', targetDate: '2026-09-01' };
  const records = [
    recordOf('setLog', { ...exercise, sessionId, setIndex: 0, done: true }),
    recordOf('session', { sheetId, startedAt: STAMP, status: 'finished' }),
    recordOf('sheetItem', { ...exercise, sheetId, order: 0, sets: 3, restSec: 60 }),
    recordOf('sheet', { name: 'Legs', source: 'manual' }),
    recordOf('goal', { ...span, active: true }),
    recordOf('profile', { unit: 'lb', disclaimerAcceptedAt: STAMP }),
    entry({ weightKg: 150 / 2.20462, note: 'nul \0, half \ud83d, whole 😀' }),
    mealPlan(),
  ];
  await user.push(records).expect(200, { rejected: [], missingPhotos: [] });
  expect(await user.pullAll()).toMatchObject(records);
});

test('a bad record is named and blocks nothing', async () => {
  const user = await newUser();
  const [good, heavy, undated] = [entry(), entry({ weightKg: 500 }), entry({}, { updatedAt: 'x' })];
  const { body } = await user.push([heavy, null, good, undated]).expect(200);
  expect(body.rejected).toEqual([
    { id: heavy.id, reason: expect.stringMatching(/^data\.weightKg: /) },
    { id: '', reason: expect.stringMatching(/^record: /) },
    { id: undated.id, reason: expect.stringMatching(/^updatedAt: /) },
  ]);
  expect(await user.pullAll()).toEqual([good]);
});

test('a repeat or an older version changes nothing, and a late upload is not missed', async () => {
  const user = await newUser();
  const record = entry();
  await user.push([record]);
  const { cursor } = (await user.pull()).body;
  await user.push([record, tombstone(record, later(-1))]);
  await user.pull(cursor).expect({ records: [], cursor, more: false, remaining: 0 });
  const late = entry({}, { updatedAt: '2001-01-01T00:00:00.000Z' });
  await user.push([late]);
  expect(await user.pullAll(cursor)).toEqual([late]);
});

test('versions end the same in any order and any grouping', async () => {
  const user = await newUser();
  const version = fc.record({ ms: fc.nat(2), kg: fc.option(fc.integer({ min: 70, max: 72 })) });
  const property = fc.asyncProperty(fc.array(version, { minLength: 1 }), async (versions) => {
    const { cursor } = (await user.pull()).body;
    const versionsOf = (id) =>
      versions.map(({ ms, kg }) => {
        const record = entry({ weightKg: kg }, { id, updatedAt: later(ms) });
        return kg === null ? tombstone(record, record.updatedAt) : record;
      });
    await user.push(versionsOf(randomUUID()));
    await Promise.all(
      versionsOf(randomUUID())
        .reverse()
        .map((record) => user.push([record])),
    );
    const [together, apart] = await user.pullAll(cursor);
    expect({ ...apart, id: together.id }).toEqual(together);
    expect(together.updatedAt).toBe(later(Math.max(...versions.map(({ ms }) => ms))));
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});

test('pages hold at most 1,000 records, and say how many follow', async () => {
  const user = await newUser();
  const records = entries(2001);
  for (const start of [0, 1000, 2000]) await user.push(records.slice(start, start + 1000));
  expect((await user.pull()).body).toMatchObject({ more: true, remaining: 1001 });
  expect(await user.pullAll()).toEqual(records);
});

test('pages are bounded in bytes', async () => {
  const user = await newUser();
  await user.push(Array.from({ length: 60 }, mealPlan)).expect(200);
  const { text, body } = await user.pull();
  expect(body.more).toBe(true);
  expect(text.length).toBeLessThan(2_200_000);
  expect(await user.pullAll()).toHaveLength(60);
});

test('a cursor from the future starts again', async () => {
  const user = await newUser();
  await user.push(entries(2));
  expect(await user.pullAll('999')).toHaveLength(2);
});

test('records that share a lookup, or an id, stay apart', async () => {
  const user = await newUser();
  const seen = new Map();
  let id;
  while (!seen.has(lookupOf(user.userId, (id = randomUUID()))))
    seen.set(lookupOf(user.userId, id), id);
  const first = entry({}, { id });
  const second = entry({}, { id: seen.get(lookupOf(user.userId, id)) });
  const sheet = { ...recordOf('sheet', { name: 'Legs', source: 'manual', dayLabel: null }), id };
  for (const record of [first, second, sheet, tombstone(first)]) await user.push([record]);
  expect(await user.pullAll()).toEqual([second, sheet, tombstone(first)]);
});

test('users who share a record id neither see nor change each other', async () => {
  const server = await serverForTest();
  const [ada, bob] = [await signUp(server), await signUp(server)];
  const record = entry();
  await ada.push([record]);
  expect(await bob.pullAll()).toEqual([]);
  await bob.push([tombstone(record)]);
  expect(await ada.pullAll()).toEqual([record]);
});
