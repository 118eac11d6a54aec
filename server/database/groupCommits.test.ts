import { expect, test } from 'vitest';

import { serverForTest } from '../testing/fixture';
import { groupCommits } from './groupCommits';

test('a job that fails is undone, and the rest of its group is saved', async () => {
  const { db } = (await serverForTest()).services;
  const commit = groupCommits(db);
  const add = (key) =>
    commit(async (transaction) => {
      await transaction.insertInto('photo_removals').values({ key }).execute();
      if (key === 'bad') throw new Error(key);
      return key;
    });
  const outcomes = await Promise.allSettled(['first', 'bad', 'last'].map(add));
  expect(outcomes.map(({ value }) => value)).toEqual(['first', undefined, 'last']);
  const rows = await db.selectFrom('photo_removals').select('key').orderBy('key').execute();
  expect(rows).toEqual([{ key: 'first' }, { key: 'last' }]);
});
