import { createHash, randomBytes } from 'node:crypto';

import { plainSql } from '../../database/plainSql';
import type { Db, Tables } from '../../database/tables';
import { DAY } from '../durations';
import { accountDeleted, Refusal } from '../refusal';
import type { Services } from '../services';

/** A token ends when it has gone unused for this long. */
export const TOKEN_LIFE_MS = 365 * DAY;

const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

export async function issueToken(db: Db, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const row = {
    hash: hashOf(token),
    user_id: userId,
    created_at: now,
    expires_at: now + TOKEN_LIFE_MS,
  };
  await db.insertInto('tokens').values(row).execute();
  return token;
}

export async function revokeToken({ db }: Services, token: string): Promise<void> {
  await db.deleteFrom('tokens').where('hash', '=', hashOf(token)).execute();
}

/** The token's user id. Refuses with `account_deleted` or `unauthorized`. */
export async function ownerOfToken({ db, now }: Services, token: string): Promise<string> {
  const hash = hashOf(token);
  const [live] = await plainSql<Pick<Tables['tokens'], 'user_id' | 'expires_at'>>(
    db,
    'select user_id, expires_at from tokens where hash = ? and expires_at > ?',
    [hash, now()],
  );
  if (live) {
    const expires_at = now() + TOKEN_LIFE_MS;
    // Renewing once a day spares every other request a write.
    if (expires_at - live.expires_at >= DAY) {
      await db.updateTable('tokens').set({ expires_at }).where('hash', '=', hash).execute();
    }
    return live.user_id;
  }
  const dead = await db
    .selectFrom('dead_tokens')
    .select('hash')
    .where('hash', '=', hash)
    .where('expires_at', '>', now())
    .executeTakeFirst();
  throw dead ? accountDeleted() : new Refusal('unauthorized', 'Sign in first.');
}
