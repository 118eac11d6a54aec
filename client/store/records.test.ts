import fc from 'fast-check';
import { expect, it } from 'vitest';

import { entryDraft, fakeDevice } from '@/testing/fakeDevice';

import { activateGoal, deleteGoal, saveGoal } from './goals';
import { deleteWeightEntry, loadEntryPage, saveWeightEntry } from './weightEntries';

const goalDraft = (targetKg) => ({ startKg: 80, targetKg, targetDate: '2026-12-01', active: true });

it('holds in memory exactly what a restart reads, after any changes', async () => {
  const step = fc.tuple(
    fc.nat(5),
    fc.integer({ min: 70, max: 90 }),
    fc.integer({ min: -3, max: 3 }),
  );
  const property = fc.asyncProperty(fc.array(step, { maxLength: 25 }), async (steps) => {
    const device = await fakeDevice().launch();
    for (const [kind, kg, hours] of steps) {
      const { history, goals } = device.state().records;
      const draft = entryDraft(kg, device.now + hours * 3_600_000);
      const entryId = history[kg % history.length]?.id;
      const goalId = goals[kg % goals.length]?.id;
      const thunks = [
        saveWeightEntry(draft, 'keep'),
        saveWeightEntry(draft, 'keep', entryId),
        deleteWeightEntry(entryId ?? ''),
        saveGoal(goalDraft(kg)),
        activateGoal(goalId),
        deleteGoal(goalId),
      ];
      await device.run(thunks[kind]);
    }
    const before = device.state().records;
    const after = (await device.launch()).state().records;
    expect(after.history).toEqual(before.history);
    expect(new Set(after.goals)).toEqual(new Set(before.goals));
    expect(after.goals.filter(({ data }) => data.active).length).toBeLessThanOrEqual(1);
  });
  await fc.assert(property, { seed: 5, numRuns: 60 });
});

it('changes nothing, on disk or on screen, when part of a write fails', async () => {
  const device = await fakeDevice().launch();
  await device.run(saveGoal(goalDraft(76)));
  const [rows, state] = [device.rows('goal'), device.state()];
  device.sql.native.exec(
    `CREATE TRIGGER fault BEFORE UPDATE ON records BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );
  await expect(device.run(saveGoal(goalDraft(74)))).rejects.toThrow('disk full');
  expect(device.rows('goal')).toEqual(rows);
  expect(device.state()).toBe(state);
});

it('reports a database that it cannot read, instead of an empty one', async () => {
  const device = await fakeDevice().launch();
  device.sql.native.exec('DROP INDEX weigh_ins');
  expect((await device.launch()).state().records.status).toBe('unreadable');
  device.sql.native.exec('PRAGMA user_version = 999');
  expect((await device.launch()).state().records.status).toBe('newerVersion');
});

it('leaves a tombstone with no content, stamped later even if the clock went back', async () => {
  const device = await fakeDevice().launch();
  await device.run(saveWeightEntry(entryDraft(80, device.now, 'private'), { uri: 'first' }));
  const [saved] = device.rows('weightEntry');
  await device.run(saveWeightEntry(entryDraft(80, device.now), { uri: 'second' }, saved.id));
  expect([...device.files.keys()]).toEqual([device.rows('weightEntry')[0].photoFile]);

  device.now -= 86_400_000;
  await device.run(deleteWeightEntry(saved.id));
  const [tombstone] = device.rows('weightEntry');
  expect(tombstone).toMatchObject({ deleted: 1, data: null, photoFile: null, syncState: 'local' });
  expect(tombstone.updatedAt > saved.updatedAt).toBe(true);
  expect(device.files.size).toBe(0);
});

it('pages through every entry once, newest first', async () => {
  const device = await fakeDevice().launch();
  for (let index = 0; index < 95; index++) {
    await device.run(saveWeightEntry(entryDraft(80, device.now - (index % 7)), 'keep'));
  }
  const ids = [];
  let page = [];
  while ((page = await device.run(loadEntryPage(page.at(-1) ?? null))).length > 0) {
    ids.push(...page.map(({ id }) => id));
  }
  expect(ids.reverse()).toEqual(device.state().records.history.map(({ id }) => id));
});
