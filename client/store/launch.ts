import { readAll } from '@/lib/database/records';
import { StorageError } from '@/lib/database/storageError';
import { readHistory } from '@/lib/database/weightEntries';

import { sweepPhotos } from './photos';
import { loadPreferences } from './preferences';
import { recordsChanged, recordsFailed } from './recordsSlice';
import type { Thunk } from './store';

const loadRecords =
  (): Thunk =>
  (dispatch, _getState, { database }) =>
    database.use(async (sql) => {
      const [profiles, goals, history] = await Promise.all([
        readAll(sql, 'profile'),
        readAll(sql, 'goal'),
        readHistory(sql),
      ]);
      dispatch(recordsChanged({ profile: profiles.at(-1) ?? null, goals, history }));
    });

export const launch = (): Thunk => async (dispatch) => {
  try {
    await dispatch(loadPreferences());
    await dispatch(loadRecords());
  } catch (error) {
    dispatch(recordsFailed(error instanceof StorageError ? error.problem : 'unreadable'));
    return;
  }
  await dispatch(sweepPhotos());
};
