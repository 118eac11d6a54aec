import { setTimeout as sleep } from 'node:timers/promises';

import type { Db } from '../../database/tables';
import { type CodeAttempt, redeemCode } from '../accounts/codes';
import { ownerOfToken } from '../accounts/tokens';
import { findUserId, lockUser } from '../accounts/users';
import { MINUTE } from '../durations';
import { logFailure } from '../log';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { requestScrub } from './cleanup';
import { ERASERS } from './erasers';

const MAIL_RETRY_MS = [1000, MINUTE, 10 * MINUTE];

/** Returns the address, or undefined if the account had already gone. */
async function erase(services: Services, db: Db, userId: string): Promise<string | undefined> {
  const user = await lockUser(db, userId);
  if (!user) return undefined;
  for (const eraser of Object.values(ERASERS)) {
    if (typeof eraser === 'function') await eraser(db, user, services);
  }
  await requestScrub(db);
  return user.email;
}

/** Retried from memory alone, because the address may no longer be stored. */
async function confirmByMail(services: Services, address: string, retries = 0): Promise<void> {
  try {
    await services.mailer.confirmDeletion(address);
  } catch (error) {
    logFailure('Mailing a confirmation', error);
    const delay = MAIL_RETRY_MS[retries];
    if (delay === undefined) return;
    await sleep(delay, undefined, { ref: false });
    await confirmByMail(services, address, retries + 1);
  }
}

/** Past the commit the account is gone, so nothing here can fail the request. */
async function finish(services: Services, erasedAddress?: string): Promise<void> {
  await services.cleanUp();
  if (erasedAddress) void confirmByMail(services, erasedAddress);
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
  const address = await services.db.transaction().execute((db) => erase(services, db, userId));
  await finish(services, address);
}

/** Returns whether the address had an account. */
export async function deleteAccountByCode(
  services: Services,
  attempt: CodeAttempt,
): Promise<boolean> {
  const address = await redeemCode(services, attempt, async (transaction) => {
    const userId = await findUserId(transaction, attempt.email);
    return userId && erase(services, transaction, userId);
  });
  await finish(services, address);
  return address !== undefined;
}
