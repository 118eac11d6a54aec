import type { Db, Tables } from '../../database/tables';
import { addressHash } from '../accounts/codes';
import type { User } from '../accounts/users';
import { DAY } from '../durations';
import { disownAllPhotos } from '../photos/removal';
import { quotaSubjectHash } from '../quotas';
import type { Services } from '../services';
import { requestScrub } from './cleanup';

const DEAD_TOKEN_LIFE_MS = 30 * DAY;

type Eraser = (transaction: Db, user: User, services: Services) => Promise<unknown>;

/** Keeps only the hashes, so that a retry succeeds and another phone can be told why it is out. */
const retireTokens: Eraser = async (transaction, user, { now }) => {
  const tokens = await transaction
    .deleteFrom('tokens')
    .where('user_id', '=', user.id)
    .returning('hash')
    .execute();
  const expires_at = now() + DEAD_TOKEN_LIFE_MS;
  for (const { hash } of tokens) {
    await transaction.insertInto('dead_tokens').values({ hash, expires_at }).execute();
  }
};

/**
 * How each table gives up a user, in the order that they run. A new table doesn't compile until
 * it is listed here.
 */
export const ERASERS: Record<keyof Tables, Eraser | 'linked to nobody' | 'mailed, then erased'> = {
  records: (db, user) => db.deleteFrom('records').where('user_id', '=', user.id).execute(),
  photos: (db, user) => disownAllPhotos(db, user.id),
  tokens: retireTokens,
  sign_in_codes: (db, user, services) =>
    db
      .deleteFrom('sign_in_codes')
      .where('address_hash', '=', addressHash(services, user.email))
      .execute(),
  quota_counters: (db, user, services) => {
    const subjects = [user.id, user.email].map((subject) => quotaSubjectHash(services, subject));
    return db.deleteFrom('quota_counters').where('subject_hash', 'in', subjects).execute();
  },
  users: (db, user) => db.deleteFrom('users').where('id', '=', user.id).execute(),
  dead_tokens: 'linked to nobody',
  photo_removals: 'linked to nobody',
  pending_scrubs: 'linked to nobody',
  pending_mails: 'mailed, then erased',
  plan_reports: 'linked to nobody',
};

/** The transaction must hold `lockUser`. */
export async function eraseUser(services: Services, transaction: Db, user: User): Promise<void> {
  for (const eraser of Object.values(ERASERS)) {
    if (typeof eraser === 'function') await eraser(transaction, user, services);
  }
  await requestScrub(transaction);
}
