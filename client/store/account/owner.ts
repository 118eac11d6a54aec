import { writeDeviceState, type Owner } from '@/lib/database/deviceState';
import { inTransaction, type Sql } from '@/lib/database/sql';

import type { Thunk } from '../store';
import { accountChanged } from './accountSlice';

export class SessionEnded extends Error {}

/**
 * Runs a database job for a session. If the user has signed out or erased the device since, the
 * job never starts, so a reply that arrives late can't write anything back.
 */
export const whileSignedIn =
  <Result>(token: string, job: (sql: Sql, owner: Owner) => Promise<Result>): Thunk<Result> =>
  (_dispatch, getState, { database }) =>
    database.use((sql) => {
      const { owner, token: current } = getState().account;
      if (!owner || current !== token) throw new SessionEnded();
      return job(sql, owner);
    });

/** Stores the owner, in one transaction with `alongside`. The caller holds the database. */
export const storeOwner =
  (sql: Sql, owner: Owner, alongside?: () => Promise<void>): Thunk =>
  async (dispatch) => {
    await inTransaction(sql, async () => {
      await alongside?.();
      await writeDeviceState(sql, 'account', owner);
    });
    dispatch(accountChanged({ owner }));
  };

export const updateOwner =
  (token: string, fields: Partial<Owner>): Thunk =>
  (dispatch) =>
    dispatch(
      whileSignedIn(token, (sql, owner) => dispatch(storeOwner(sql, { ...owner, ...fields }))),
    );

/** Signs this device out, keeping its data and the memory of whose it is. */
export const endSession =
  (token: string, session: Exclude<Owner['session'], 'signedIn'>): Thunk =>
  (dispatch, _getState, { tokens }) =>
    dispatch(
      whileSignedIn(token, async (sql, owner) => {
        await dispatch(storeOwner(sql, { ...owner, session, deletion: null, catchingUp: false }));
        dispatch(accountChanged({ token: null }));
        await tokens.remove();
      }),
    );
