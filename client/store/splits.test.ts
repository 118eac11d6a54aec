import { expect, it } from 'vitest';

import { fakeDevice } from '@/testing/fakeDevice';
import { exercises } from '@shared/exercises';
import { loadText, parseLoad } from '@shared/weight/load';

import { loadSheets, writeSheet } from './sheets';
import { saveSplit } from './splits';
import { closeWorkout, loadPastWorkouts, markSet, startWorkout } from './workouts';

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
  await device.run(saveSplit(split, false));
  for (const [loadKg, ending] of [
    [45, 'finished'],
    [42.5, 'finished'],
    [90, 'abandoned'],
  ]) {
    device.now += 1000;
    await device.run(startWorkout((await device.run(loadSheets()))[0]));
    const [{ sets }] = device.state().records.openWorkouts;
    await device.run(markSet(sets[0].id, { reps: 8, loadKg }));
    await device.run(closeWorkout(ending));
  }
  await device.run(saveSplit(split, true));
  const [{ items }] = await device.run(loadSheets());
  expect(items.map(({ data }) => data.loadKg)).toEqual([42.5, 0]);
  expect(await device.run(loadPastWorkouts(0))).toHaveLength(2);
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
