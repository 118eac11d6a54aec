import { expect, it } from 'vitest';

import { nodeSql } from '@/testing/nodeSql';

import { migrate, MIGRATIONS } from './migrations';
import { writeChanges } from './records';
import { readPhotoEntries } from './weightEntries';
import { readLastTime } from './workouts';

const at = '2026-06-15T10:00:00.000Z';
const record = (type, id, data, photoFile) => ({ type, id, updatedAt: at, data, photoFile });
const set = (done) => ({ sessionId: 'w', exerciseId: 'plank', done, doneAt: done ? at : null });

it('opens a database of version 1 whole, and finds its photos and done sets', async () => {
  const sql = nodeSql();
  await sql.execAsync(`${MIGRATIONS[0]}; PRAGMA user_version = 1`);
  await writeChanges(sql, [
    record('weightEntry', 'here', { takenAt: at }, 'a.jpg'),
    record('weightEntry', 'in the backup', { takenAt: at, photoRemoteKey: 'key' }),
    record('weightEntry', 'plain', { takenAt: at, photoRemoteKey: null }),
    record('session', 'w', { status: 'finished' }),
    record('setLog', 'done', set(true)),
    record('setLog', 'skipped', set(false)),
    record('setLog', 'deleted', null),
  ]);
  const rows = () => sql.getAllAsync('SELECT * FROM records', []);
  const before = await rows();

  await migrate(sql);
  expect(await rows()).toEqual(before);
  expect((await readPhotoEntries(sql)).map(({ id }) => id)).toEqual(['here', 'in the backup']);
  expect(await readLastTime(sql, ['plank'])).toEqual([set(true)]);
});
