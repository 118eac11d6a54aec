import { readDeviceState, type DeviceState } from '@/lib/database/deviceState';
import { readAll } from '@/lib/database/records';
import { StorageError } from '@/lib/database/storageError';
import { readHistory } from '@/lib/database/weightEntries';

import { accountChanged } from './account/accountSlice';
import { eraseDevice } from './account/erase';
import { sweepPhotos } from './photos';
import { loadPreferences } from './preferences';
import { recordsChanged, recordsFailed } from './recordsSlice';
import type { Thunk } from './store';
import { syncWanted } from './sync/syncSlice';

const restoreSession =
  ({ account }: DeviceState): Thunk =>
  async (dispatch, _getState, { tokens }) => {
    if (account?.session !== 'signedIn') {
      dispatch(accountChanged({ owner: account ?? null }));
      // The iOS keychain outlives the app, and can hold a token from before a reinstall.
      void tokens.remove().catch(() => undefined);
      return;
    }
    // A phone restored from its own backup has the records but not the token.
    const token = await tokens.read().catch(() => null);
    dispatch(
      accountChanged({ token, owner: token ? account : { ...account, session: 'expired' } }),
    );
  };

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

export const launch =
  (): Thunk =>
  async (dispatch, _getState, { database }) => {
    try {
      const state = await database.use(readDeviceState);
      if (state.erasing) return await dispatch(eraseDevice(state.erasing));
      await Promise.all([dispatch(loadPreferences()), dispatch(restoreSession(state))]);
      await dispatch(loadRecords());
    } catch (error) {
      dispatch(recordsFailed(error instanceof StorageError ? error.problem : 'unreadable'));
      return;
    }
    dispatch(syncWanted());
    await dispatch(sweepPhotos());
  };
