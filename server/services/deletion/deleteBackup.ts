import { sql } from 'kysely';

import type { Db } from '../../database/tables';
import { lockUser, setCursor, type User } from '../accounts/users';
import { HOUR } from '../durations';
import { disownAllPhotos } from '../photos/removal';
import { type Quota, spendQuota } from '../quotas';
import { accountDeleted } from '../refusal';
import type { Services } from '../services';
import { requestScrub } from './cleanup';

// Each one rewrites the database file, which every other user waits for.
const BACKUP_DELETIONS: Quota = { name: 'backup deletions by user', limit: 10, windowMs: HOUR };

async function buryRecords(transaction: Db, user: User, now: number): Promise<void> {
  const live = sql<boolean>`user_id = ${user.id} and json is not null`;
  const { first } = await transaction
    .selectFrom('records')
    .select(({ fn }) => fn.min<number | null>('position').as('first'))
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
      updated_at: sql`case when updated_at < ${now} then ${now} else updated_at + 1 end`,
    })
    .where(live)
    .execute();
  await setCursor(transaction, user.id, user.cursor + shift);
}

/** Keeps the account. Its records become tombstones, so that other devices delete them too. */
export async function deleteBackup(services: Services, userId: string): Promise<void> {
  await services.db.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user) throw accountDeleted();
    await spendQuota(services, BACKUP_DELETIONS, userId, transaction);
    await buryRecords(transaction, user, services.now());
    await disownAllPhotos(transaction, userId);
    await requestScrub(transaction);
  });
  await services.cleanUp();
}
