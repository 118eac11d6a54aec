import { randomUUID } from 'node:crypto';

import type { Intent, Session } from '@shared/accounts/signIn';

import { Refusal } from '../refusal';
import type { Services } from '../services';
import { type CodeAttempt, redeemCode } from './codes';
import { issueToken } from './tokens';
import { findUserId, lockUser } from './users';

/** Signing up with an address that has an account simply signs in. */
export function signIn(services: Services, attempt: CodeAttempt, intent: Intent): Promise<Session> {
  const { email } = attempt;
  return redeemCode(services, attempt, async (transaction) => {
    let userId = await findUserId(transaction, email);
    if (!userId || !(await lockUser(transaction, userId))) {
      if (intent === 'sign_in') throw new Refusal('unknown_user', 'No account has this address.');
      userId = randomUUID();
      await transaction
        .insertInto('users')
        .values({ id: userId, email, cursor: 0, record_bytes: 0 })
        .execute();
    }
    return { userId, token: await issueToken(transaction, userId, services.now()) };
  });
}
