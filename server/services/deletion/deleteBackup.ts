import { sql } from 'kysely';

import type { Db } from '../../database/tables';
import { lockUser, type User } from '../accounts/users';
import { HOUR } from '../durations';
import { disownAllPhotos, disownLeftovers } from '../photos/removal';
import { type Quota, spendQuota } from '../quotas';
import { accountDeleted } from '../refusal';
import type { Services } from '../services';
import { requestScrub } from './cleanup';
import { type BackupEnd, logBackupDeletion } from './journal';

// Each one rewrites the database file, which every other user waits for.
const BACKUP_DELETIONS: Quota = { name: 'backup deletions by user', limit: 10, windowMs: HOUR };

async function buryRecords(transaction: Db, user: User, { at, cursor }: BackupEnd): Promise<void> {
  const live = sql<boolean>`user_id = ${user.id} and position <= ${cursor} and json is not null`;
  const { first, freed } = await transaction
    .selectFrom('records')
    .select(({ fn }) => [
      fn.min<number | null>('position').as('first'),
      fn.sum<number>('bytes').as('freed'),
    ])
    .where(live)
    .executeTakeFirstOrThrow();
  if (first === null) return;
  // One shift moves them all past every cursor issued so far, and keeps their positions distinct.
  const shift = user.cursor - first + 1;
  await transaction
    .updateTable('records')
    .set({
      json: null,
      photo_key: null,
      bytes: 0,
      position: sql`position + ${shift}`,
      updated_at: sql`case when updated_at < ${at} then ${at} else updated_at + 1 end`,
    })
    .where(live)
    .execute();
  await transaction
    .updateTable('users')
    .set({ cursor: user.cursor + shift, record_bytes: user.record_bytes - freed })
    .where('id', '=', user.id)
    .execute();
}

/** Erases what the backup held at `end`. The transaction must hold `lockUser`. */
export async function eraseBackup(transaction: Db, user: User, end: BackupEnd): Promise<void> {
  await buryRecords(transaction, user, end);
  await disownLeftovers(transaction, user.id, end.at);
  await requestScrub(transaction);
}

/** Keeps the account. Its records become tombstones, so that other devices delete them too. */
export async function deleteBackup(services: Services, userId: string): Promise<void> {
  const end = await services.commit(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user) throw accountDeleted();
    await spendQuota(services, BACKUP_DELETIONS, userId, transaction);
    const end = { at: services.now(), cursor: user.cursor };
    await eraseBackup(transaction, user, end);
    // Also any photo that was stamped by a machine whose clock is ahead.
    await disownAllPhotos(transaction, userId);
    return end;
  });
  logBackupDeletion(userId, end);
  await services.cleanUp();
}
