import { lockUser } from '../accounts/users';
import type { Services } from '../services';
import { eraseBackup } from './deleteBackup';
import { eraseUser } from './erasers';
import { type Deletion, fingerprintOf } from './journal';

/**
 * Makes deletions again in a database restored from before them, without a second mail. One that it
 * already has changes nothing. Returns how many accounts went.
 */
export async function repeatDeletions(services: Services, deletions: Deletion[]): Promise<number> {
  const users = await services.db.selectFrom('users').select('id').execute();
  const userIds = new Map(users.map(({ id }) => [fingerprintOf(id), id]));
  let accounts = 0;
  for (const { fingerprint, backup } of deletions) {
    const userId = userIds.get(fingerprint);
    if (!userId) continue;
    await services.commit(async (transaction) => {
      const user = await lockUser(transaction, userId);
      if (!user) return;
      await (backup
        ? eraseBackup(transaction, user, backup)
        : eraseUser(services, transaction, user));
    });
    if (backup) continue;
    userIds.delete(fingerprint);
    accounts += 1;
  }
  await services.cleanUp();
  return accounts;
}
