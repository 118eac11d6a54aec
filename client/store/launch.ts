import { readDeviceState, type DeviceState } from '@/lib/database/deviceState';
import { StorageError } from '@/lib/database/storageError';

import { accountChanged } from './account/accountSlice';
import { eraseDevice } from './account/erase';
import { readRecords } from './mirror';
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
      dispatch(recordsChanged(await readRecords(sql)));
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
