import type { Owner } from '@/lib/database/deviceState';
import { readCounts } from '@/lib/database/inventory';
import { markAll } from '@/lib/database/outbox';
import type { Intent, Session } from '@shared/accounts/signIn';
import { RECORD_TYPES } from '@shared/records/sync';

import type { Thunk } from '../store';
import { syncWanted } from '../sync/syncSlice';
import { accountChanged } from './accountSlice';
import { endSession, storeOwner } from './owner';

/** A session that the server has granted and this device has not adopted yet. */
export interface Grant extends Session {
  email: string;
  /** Set when there is data here that the account must not be given without asking. */
  question: { records: number; previousEmail: string | null } | null;
}

export const requestCode =
  (email: string): Thunk =>
  (_dispatch, _getState, { http }) =>
    http('POST', '/auth/code', { data: { email } });

export const verifyCode =
  (email: string, code: string, intent: Intent): Thunk<Grant> =>
  async (_dispatch, getState, { http, database }) => {
    const {
      photo: _photos,
      profile = 0,
      ...counts
    } = await database.use((sql) => readCounts(sql, RECORD_TYPES));
    const session = await http<Session>('POST', '/auth/verify', { data: { email, code, intent } });
    const { owner } = getState().account;
    // A profile that was never anyone else's is just this user's answers to onboarding.
    const records = Object.values(counts).reduce((sum, count) => sum + count, owner ? profile : 0);
    const ask = records > 0 && owner?.userId !== session.userId;
    const previousEmail = owner && owner.email !== email ? owner.email : null;
    return { ...session, email, question: ask ? { records, previousEmail } : null };
  };

/** Signs in. For a new owner, `upload` says whether the records already here join its backup. */
export const adoptSession =
  ({ token, userId, email }: Grant, upload: boolean): Thunk =>
  (dispatch, getState, { database, tokens }) =>
    database.use(async (sql) => {
      const previous = getState().account.owner;
      const isReturning = previous?.userId === userId;
      const fresh = { cursor: '', catchingUp: false, restored: false, lastSyncAt: null };
      const owner: Owner = {
        ...(isReturning ? previous : fresh),
        userId,
        email,
        session: 'signedIn',
        deletion: null,
      };
      await tokens.write(token);
      await dispatch(
        storeOwner(sql, owner, async () => {
          if (!isReturning) await markAll(sql, upload ? 'pending' : 'local');
        }),
      );
      dispatch(accountChanged({ token }));
      dispatch(syncWanted());
    });

/** Offline this can't be done, but the device forgets the token all the same. */
export const revokeToken =
  (token: string): Thunk =>
  (_dispatch, _getState, { http }) =>
    http<void>('POST', '/auth/signout', { token }).catch(() => undefined);

export const signOut = (): Thunk => async (dispatch, getState) => {
  const { token } = getState().account;
  if (!token) return;
  await dispatch(endSession(token, 'signedOut'));
  void dispatch(revokeToken(token));
};

/** Puts away the notice of a sign-out that the server decided. */
export const acknowledgeSignOut =
  (): Thunk =>
  (dispatch, getState, { database }) =>
    database.use(async (sql) => {
      const { owner, token } = getState().account;
      if (owner && !token) await dispatch(storeOwner(sql, { ...owner, session: 'signedOut' }));
    });
