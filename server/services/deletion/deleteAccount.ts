import type { Db } from '../../database/tables';
import { type CodeAttempt, redeemCode } from '../accounts/codes';
import { ownerOfToken } from '../accounts/tokens';
import { findUserId, lockUser } from '../accounts/users';
import { waitAtMost } from '../background';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { queueConfirmation, sendConfirmation } from './confirmationMail';
import { eraseUser } from './erasers';
import { logAccountDeletion } from './journal';

/** A mail that leaves within this lets one scrub, before the reply, take the address as well. */
const MAIL_WAIT_MS = 500;

interface Erased {
  userId: string;
  mailId: string;
}

/** Undefined if the account had already gone. */
async function erase(services: Services, db: Db, userId: string): Promise<Erased | undefined> {
  const user = await lockUser(db, userId);
  if (!user) return undefined;
  await eraseUser(services, db, user);
  return { userId, mailId: await queueConfirmation(db, user.email, services.now()) };
}

/** Past the commit the account is gone, so nothing here can fail the request. */
async function finish(services: Services, erased?: Erased): Promise<void> {
  const { background, cleanUp } = services;
  if (!erased) return cleanUp();
  logAccountDeletion(erased.userId);
  const mailing = background.run('Confirming', () => sendConfirmation(services, erased.mailId));
  await waitAtMost(MAIL_WAIT_MS, mailing);
  await cleanUp();
  void background.run('Confirming', () => mailing.then(cleanUp));
}

/** Succeeds again for a token of an account that has been deleted. */
export async function deleteAccountByToken(services: Services, token: string): Promise<void> {
  let userId: string;
  try {
    userId = await ownerOfToken(services, token);
  } catch (error) {
    if (error instanceof Refusal && error.code === 'account_deleted') return finish(services);
    throw error;
  }
  await finish(services, await services.commit((db) => erase(services, db, userId)));
}

/** Returns whether the address had an account. */
export async function deleteAccountByCode(
  services: Services,
  attempt: CodeAttempt,
): Promise<boolean> {
  const erased = await redeemCode(services, attempt, async (transaction) => {
    const userId = await findUserId(transaction, attempt.email);
    return userId ? erase(services, transaction, userId) : undefined;
  });
  await finish(services, erased);
  return erased !== undefined;
}
