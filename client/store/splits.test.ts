import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { fakeDevice } from '@/testing/fakeDevice';
import { exercises } from '@shared/exercises';
import { loadText, parseLoad } from '@shared/weight/load';

import { commit } from './commit';
import { loadSheets, writeSheet } from './sheets';
import { saveSplit } from './splits';

const [press, fly] = exercises.map(({ id }) => id);
const item = (exerciseId, order = 0) => ({
  exerciseId,
  order,
  sets: 3,
  reps: 10,
  loadKg: 200,
  restSec: 60,
});
const split = {
  cautions: [],
  sheets: [{ name: 'A', dayLabel: 'Monday', items: [item(press), item(fly, 1)] }],
};

it('fills in the last load really lifted, and otherwise none', async () => {
  const device = await fakeDevice().launch();
  const set = (loadKg, day, done) => ({
    type: 'setLog',
    id: randomUUID(),
    updatedAt: '2026-06-10T00:00:00.000Z',
    data: {
      sessionId: randomUUID(),
      exerciseId: press,
      setIndex: 0,
      reps: 8,
      loadKg,
      done,
      doneAt: done ? `2026-06-0${day}T10:00:00Z` : null,
    },
  });
  await device.run(
    commit(() => [set(45, 1, true), set(42.5, 3, true), set(40, 2, true), set(90, 4, false)]),
  );
  await device.run(saveSplit(split, false));
  const [{ items }] = await device.run(loadSheets());
  expect(items.map(({ data }) => data.loadKg)).toEqual([42.5, 0]);
});

it('replaces generated sheets and their items, but not the user’s own', async () => {
  const device = await fakeDevice().launch();
  await device.run(
    writeSheet({ name: 'Mine', source: 'manual', dayLabel: null, items: [item(fly)] }),
  );
  await device.run(saveSplit(split, false));
  await device.run(saveSplit(split, true));
  expect((await device.run(loadSheets())).map(({ data }) => data.name).sort()).toEqual([
    'A',
    'Mine',
  ]);
  expect(device.rows('sheetItem').filter(({ deleted }) => !deleted)).toHaveLength(3);
});

it('stamps only the items that an edit changed', async () => {
  const device = await fakeDevice().launch();
  await device.run(saveSplit(split, false));
  const [before] = await device.run(loadSheets());
  const items = before.items.map(({ id, data }, index) => ({ ...data, id, sets: 3 + index }));
  await device.run(writeSheet({ ...before.data, items }, before.id));
  const [after] = await device.run(loadSheets());
  expect(
    after.items.map(({ updatedAt }, index) => updatedAt > before.items[index].updatedAt),
  ).toEqual([false, true]);
});

it('brings every quarter-pound load back as it was typed', () => {
  for (let pounds = 0; pounds <= 1102; pounds += 0.25) {
    expect(loadText(parseLoad(String(pounds), 'lb', 0).value, 'lb')).toBe(String(pounds));
  }
  expect(parseLoad('88.18', 'lb', 40).value).toBe(40);
});
