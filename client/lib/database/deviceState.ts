import type { Sql } from './sql';

/** The account whose data this device holds. It is remembered after signing out. */
export interface Owner {
  userId: string;
  email: string;
  /** `expired` and `deleted` are sign-outs that the server decided. */
  session: 'signedIn' | 'signedOut' | 'expired' | 'deleted';
  cursor: string;
  /** True while part of a download is stored and the rest is not. */
  catchingUp: boolean;
  /** False until the backup has been downloaded whole for the first time. */
  restored: boolean;
  lastSyncAt: string | null;
  /** The latest restore of the server that this device has made up for. */
  rewoundAt?: number;
  /**
   * `asked`: deletion was confirmed here and the user has been told nothing since, so it must go on.
   * `unanswered`: the user was told that it failed, though the server may have carried it out.
   */
  deletion: 'asked' | 'unanswered' | null;
}

export type EraseReason = 'account' | 'backup' | 'device';

/** Kept beside the records, so that it can change in the same transaction. */
export interface DeviceState {
  account?: Owner;
  /** Present from the start of an erase until its last step. */
  erasing?: EraseReason;
}

export async function readDeviceState(sql: Sql): Promise<DeviceState> {
  const rows = await sql.getAllAsync<{ name: string; value: string }>(
    'SELECT * FROM device_state',
    [],
  );
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
}

export async function writeDeviceState<Name extends keyof DeviceState>(
  sql: Sql,
  name: Name,
  value: NonNullable<DeviceState[Name]>,
): Promise<void> {
  await sql.runAsync('REPLACE INTO device_state VALUES (?, ?)', [name, JSON.stringify(value)]);
}
