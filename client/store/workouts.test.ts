import fc from 'fast-check';
import { expect, it } from 'vitest';

import { fakeDevice } from '@/testing/fakeDevice';

import { loadSheets, writeSheet } from './sheets';
import { closeWorkout, markSet, startWorkout } from './workouts';

async function deviceWithSheet() {
  const device = await fakeDevice().launch();
  const items = ['push-up', 'plank', 'push-up'].map((exerciseId) => {
    return { exerciseId, sets: 2, reps: 10, loadKg: 0, restSec: 60 };
  });
  await device.run(writeSheet({ name: 'A', source: 'manual', dayLabel: null, items }));
  const [sheet] = await device.run(loadSheets());
  return { device, sheet };
}

it('holds in memory the open workout that a restart reads, after any changes', async () => {
  const steps = fc.array(fc.tuple(fc.nat(4), fc.nat(5)), { maxLength: 15 });
  const property = fc.asyncProperty(steps, async (taken) => {
    const { device, sheet } = await deviceWithSheet();
    for (const [kind, index] of taken) {
      const id = device.state().records.openWorkouts[0]?.sets[index].id ?? '';
      const thunks = [
        startWorkout(sheet),
        markSet(id, { reps: 8, loadKg: 12.5 }),
        markSet(id, null),
        closeWorkout('finished'),
        closeWorkout('abandoned'),
      ];
      await device.run(thunks[kind]);
    }
    const before = device.state().records.openWorkouts;
    expect((await device.launch()).state().records.openWorkouts).toEqual(before);
  });
  await fc.assert(property, { seed: 7, numRuns: 60 });
});

it('offers the earlier of two open workouts once the later is closed', async () => {
  const { device, sheet } = await deviceWithSheet();
  await device.run(startWorkout(sheet));
  const [earlier] = device.state().records.openWorkouts;
  // As a second device would, which knows nothing of the first workout.
  device.sql.native.exec(`UPDATE records SET type = 'away' WHERE type = 'session'`);
  device.now += 1000;
  await (await device.launch()).run(startWorkout(sheet));
  device.sql.native.exec(`UPDATE records SET type = 'session' WHERE type = 'away'`);

  await (await device.launch()).run(closeWorkout('abandoned'));
  expect(device.state().records.openWorkouts).toEqual([earlier]);
});

it('shows no workout when its write fails', async () => {
  const { device, sheet } = await deviceWithSheet();
  device.sql.native.exec(
    `CREATE TRIGGER fault BEFORE INSERT ON records BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );
  await expect(device.run(startWorkout(sheet))).rejects.toThrow('disk full');
  expect(device.state().records.openWorkouts).toEqual([]);
});
