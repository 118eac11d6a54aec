import { randomInt } from 'node:crypto';

import { CODE_LENGTH, CODE_MINUTES } from '@shared/accounts/signIn';

import type { Db } from '../../database/tables';
import { DAY, HOUR, MINUTE } from '../durations';
import { sameHash } from '../hashing';
import { logFailure } from '../log';
import { type Quota, spendQuota } from '../quotas';
import { Refusal } from '../refusal';
import type { Services } from '../services';

const MAX_TRIES = 5;
const CODES_BY_IP: Quota = { name: 'codes by IP', limit: 30, windowMs: HOUR };
const TRIES_BY_IP: Quota = { name: 'tries by IP', limit: 100, windowMs: HOUR };
const CODES_BY_ADDRESS: Quota[] = [
  { name: 'codes by address', limit: 5, windowMs: 15 * MINUTE },
  { name: 'daily codes by address', limit: 20, windowMs: DAY },
];

export interface CodeAttempt {
  email: string;
  code: string;
  ip: string;
}

export function addressHash({ keyedHash }: Services, email: string): string {
  return keyedHash('address', email);
}

/** Mails a code, which replaces any earlier one. It never looks at whether an account exists. */
export async function sendCode(services: Services, email: string, ip: string): Promise<void> {
  await spendQuota(services, CODES_BY_IP, ip);
  for (const quota of CODES_BY_ADDRESS) await spendQuota(services, quota, email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = {
    code_hash: services.keyedHash('code', email, code),
    wrong_tries: 0,
    expires_at: services.now() + CODE_MINUTES * MINUTE,
  };
  await services.db
    .insertInto('sign_in_codes')
    .values({ address_hash: addressHash(services, email), ...fresh })
    .onConflict((conflict) => conflict.column('address_hash').doUpdateSet(fresh))
    .execute();
  try {
    await services.mailer.sendCode(email, code);
  } catch (error) {
    logFailure('Mailing a code', error);
    throw new Refusal('mail_unavailable', 'The code could not be sent. Try again shortly.');
  }
}

/** Spends a right code and does `work` in one transaction. If that throws, the code stays usable. */
export async function redeemCode<Result>(
  services: Services,
  { email, code, ip }: CodeAttempt,
  work: (transaction: Db) => Promise<Result>,
): Promise<Result> {
  await spendQuota(services, TRIES_BY_IP, ip);
  const address = addressHash(services, email);
  const outcome = await services.commit(async (transaction) => {
    // Counting before comparing stops parallel guesses from sharing one try.
    const held = await transaction
      .updateTable('sign_in_codes')
      .set((value) => ({ wrong_tries: value('wrong_tries', '+', 1) }))
      .where('address_hash', '=', address)
      .where('wrong_tries', '<', MAX_TRIES)
      .where('expires_at', '>', services.now())
      .returning('code_hash')
      .executeTakeFirst();
    if (!held || !sameHash(held.code_hash, services.keyedHash('code', email, code))) return null;
    await transaction.deleteFrom('sign_in_codes').where('address_hash', '=', address).execute();
    return { result: await work(transaction) };
  });
  if (!outcome) throw new Refusal('invalid_code', 'That code is wrong or has expired.');
  return outcome.result;
}
