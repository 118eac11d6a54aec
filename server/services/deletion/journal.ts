// The log outlives the database, so it can tell a restore what has been deleted since the backup.
import { createHash } from 'node:crypto';

import { log } from '../log';

/** When a user's backup was deleted, and the last position that it had reached. */
export interface BackupEnd {
  at: number;
  cursor: number;
}

/** Of the whole account, unless it has `backup`. */
export interface Deletion {
  fingerprint: string;
  backup?: BackupEnd;
}

/** It means nothing without a copy of the database that still has the random user id. */
export function fingerprintOf(userId: string): string {
  return createHash('sha256').update(userId).digest('hex').slice(0, 32);
}

export function logAccountDeletion(userId: string): void {
  log.info({ deletion: `account:${fingerprintOf(userId)}` }, 'Account deleted');
}

export function logBackupDeletion(userId: string, { at, cursor }: BackupEnd): void {
  log.info({ deletion: `backup:${fingerprintOf(userId)}:${at}:${cursor}` }, 'Backup deleted');
}

/** Finds the entry in a line of the log, whatever a collector has wrapped it in. */
export function deletionIn(line: string): Deletion | undefined {
  const account = /"account:([0-9a-f]{32})\\*"/.exec(line)?.[1];
  if (account) return { fingerprint: account };
  const [, fingerprint, at, cursor] = /"backup:([0-9a-f]{32}):(\d+):(\d+)\\*"/.exec(line) ?? [];
  return fingerprint
    ? { fingerprint, backup: { at: Number(at), cursor: Number(cursor) } }
    : undefined;
}
