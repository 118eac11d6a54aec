import { createHash, randomBytes } from 'node:crypto';

import type { Db } from '../../database/tables';
import { accountDeleted, Refusal } from '../refusal';
import type { Services } from '../services';

const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

export async function issueToken(db: Db, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const row = { hash: hashOf(token), user_id: userId, created_at: now };
  await db.insertInto('tokens').values(row).execute();
  return token;
}

export async function revokeToken({ db }: Services, token: string): Promise<void> {
  await db.deleteFrom('tokens').where('hash', '=', hashOf(token)).execute();
}

/** The token's user id. Refuses with `account_deleted` or `unauthorized`. */
export async function ownerOfToken({ db, now }: Services, token: string): Promise<string> {
  const hash = hashOf(token);
  const live = await db
    .selectFrom('tokens')
    .select('user_id')
    .where('hash', '=', hash)
    .executeTakeFirst();
  if (live) return live.user_id;
  const dead = await db
    .selectFrom('dead_tokens')
    .select('hash')
    .where('hash', '=', hash)
    .where('expires_at', '>', now())
    .executeTakeFirst();
  throw dead ? accountDeleted() : new Refusal('unauthorized', 'Sign in first.');
}
