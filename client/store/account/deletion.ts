import { hasStatus } from '@/lib/api/apiError';

import type { Thunk } from '../store';
import { syncIdle } from '../sync/syncIdle';
import { accountChanged } from './accountSlice';
import { eraseDevice } from './erase';
import { endSession, SessionEnded, updateOwner } from './owner';
import { revokeToken } from './session';

/** Acts on a 401. The data stays, unless it was this device that asked for the deletion. */
export const sessionRefused =
  (token: string, code: string): Thunk =>
  async (dispatch, getState) => {
    const { owner, token: current } = getState().account;
    if (current !== token) return;
    if (code !== 'account_deleted') await dispatch(endSession(token, 'expired'));
    else if (owner?.deletion) await dispatch(eraseDevice('account'));
    else await dispatch(endSession(token, 'deleted'));
  };

/** Runs a deletion on the server with sync held back, so that nothing is uploaded behind it. */
const withSyncHeld =
  (job: (token: string) => Promise<void>): Thunk =>
  async (dispatch, getState) => {
    const { token } = getState().account;
    if (!token) throw new SessionEnded();
    dispatch(accountChanged({ deleting: true }));
    try {
      await job(token);
    } catch (error) {
      if (hasStatus(error, 401)) await dispatch(sessionRefused(token, error.code));
      throw error;
    } finally {
      dispatch(accountChanged({ deleting: false }));
    }
  };

/** Deletes the account, and erases this device only once the server has confirmed. */
export const deleteAccount =
  (): Thunk =>
  (dispatch, _getState, { http }) =>
    dispatch(
      withSyncHeld(async (token) => {
        await dispatch(updateOwner(token, { deletion: 'asked' }));
        try {
          await http('DELETE', '/account', { token });
        } catch (error) {
          // The user is about to be told that it failed, so it must not be repeated unasked.
          await dispatch(updateOwner(token, { deletion: 'unanswered' }));
          throw error;
        }
        await dispatch(eraseDevice('account'));
      }),
    );

/** Carries on with a deletion that the app was killed in the middle of. */
export const resumeDeletion =
  (token: string): Thunk =>
  async (dispatch, _getState, { http }) => {
    await http('DELETE', '/account', { token });
    await dispatch(eraseDevice('account'));
  };

/** Erases this device and empties the backup. The account stays. */
export const deleteDeviceAndBackup =
  (): Thunk =>
  (dispatch, _getState, { http }) =>
    dispatch(
      withSyncHeld(async (token) => {
        await dispatch(syncIdle());
        await http('DELETE', '/backup', { token });
        await dispatch(eraseDevice('backup'));
        void dispatch(revokeToken(token));
      }),
    );

/** Erases this device, which signs it out. A backup stays. */
export const deleteDeviceData = (): Thunk => async (dispatch, getState) => {
  const { token } = getState().account;
  await dispatch(eraseDevice('device'));
  if (token) void dispatch(revokeToken(token));
};
