import { hasStatus, isUnreachable } from '@/lib/api/apiError';
import { readBacklog, requeue, type Backlog } from '@/lib/database/outbox';

import { resumeDeletion, sessionRefused } from '../account/deletion';
import { SessionEnded, updateOwner } from '../account/owner';
import type { Thunk } from '../store';
import { OutdatedApp, pull } from './pull';
import { push } from './push';
import { syncIdle } from './syncIdle';
import { syncBegan, syncEnded, syncWanted, type SyncOutcome } from './syncSlice';

/** Downloading first lets the backup's profile replace a new phone's before anything is sent. */
const exchange =
  (token: string): Thunk =>
  async (dispatch, getState, { now }) => {
    const { owner } = getState().account;
    if (owner?.deletion === 'asked') return dispatch(resumeDeletion(token));
    await dispatch(pull(token));
    await dispatch(push(token));
    // The account answered, so a deletion that got no reply before this sync did not happen.
    const settled = owner?.deletion && getState().account.owner?.deletion === 'unanswered';
    const lastSyncAt = new Date(now()).toISOString();
    await dispatch(updateOwner(token, { lastSyncAt, ...(settled && { deletion: null }) }));
  };

const outcomeOf =
  (token: string, error: unknown): Thunk<SyncOutcome | null> =>
  async (dispatch, getState) => {
    if (error instanceof SessionEnded) return null;
    if (error instanceof OutdatedApp) return 'outdated';
    if (!hasStatus(error, 401)) return isUnreachable(error) ? 'waiting' : 'failed';
    // A deletion under way acts on the server's answer itself.
    if (!getState().account.deleting) await dispatch(sessionRefused(token, error.code));
    return null;
  };

/** One sync at a time, after any that is running. It never throws; null means not signed in. */
export const syncNow = (): Thunk<SyncOutcome | null> => async (dispatch, getState) => {
  while (getState().sync.running) await dispatch(syncIdle());
  const { token, deleting } = getState().account;
  if (!token || deleting) return null;
  dispatch(syncBegan());
  const outcome = await dispatch(exchange(token))
    .then(
      () => 'synced' as const,
      (error: unknown) => dispatch(outcomeOf(token, error)),
    )
    .catch(() => 'failed' as const);
  dispatch(syncEnded(getState().account.token === token ? outcome : null));
  return outcome;
};

export const loadBacklog =
  (): Thunk<Backlog> =>
  (_dispatch, _getState, { database }) =>
    database.use(readBacklog);

/** Queues the records that were kept off the backup, or those that the server refused. */
export const sendAgain =
  (which: 'local' | 'rejected'): Thunk =>
  async (dispatch, _getState, { database }) => {
    await database.use((sql) => requeue(sql, which));
    dispatch(syncWanted());
  };
