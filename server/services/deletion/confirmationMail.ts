import { randomUUID } from 'node:crypto';

import type { Db } from '../../database/tables';
import { HOUR, MINUTE } from '../durations';
import { logFailure } from '../log';
import type { Services } from '../services';
import { requestScrub } from './cleanup';

/** How long an address may outlive its account, when the mail server won't take the mail. */
export const ADDRESS_LIFE_MS = HOUR;
/** Longer than a try can take, so that two processes never both send one mail. */
export const MAIL_RETRY_MS = 2 * MINUTE;

/** Call it in the transaction that deletes, so that a crash can't lose the mail. Returns its id. */
export async function queueConfirmation(db: Db, address: string, now: number): Promise<string> {
  const mail = { id: randomUUID(), address, due_at: now, expires_at: now + ADDRESS_LIFE_MS };
  await db.insertInto('pending_mails').values(mail).execute();
  return mail.id;
}

/** Tries the mail if it is due, and forgets the address once it is sent or has run out of time. */
export async function sendConfirmation(services: Services, id: string): Promise<void> {
  const { db, mailer, now } = services;
  const claimed = await db
    .updateTable('pending_mails')
    .set({ due_at: now() + MAIL_RETRY_MS })
    .where('id', '=', id)
    .where('due_at', '<=', now())
    .returningAll()
    .executeTakeFirst();
  if (!claimed) return;
  try {
    await mailer.confirmDeletion(claimed.address);
  } catch (error) {
    logFailure('Mailing a confirmation', error);
    if (claimed.due_at + MINUTE < claimed.expires_at) return;
  }
  await services.commit(async (transaction) => {
    await transaction.deleteFrom('pending_mails').where('id', '=', id).execute();
    await requestScrub(transaction);
  });
}

/** Those that a crash or the mail server left unsent. Each gets a try, however late. */
export async function sendDueConfirmations(services: Services): Promise<void> {
  const waiting = await services.db.selectFrom('pending_mails').select('id').execute();
  await Promise.all(waiting.map(({ id }) => sendConfirmation(services, id)));
  if (waiting.length > 0) await services.cleanUp();
}
