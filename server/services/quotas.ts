import type { Db } from '../database/tables';
import { Refusal } from './refusal';
import type { Services } from './services';

export interface Quota {
  /** Unique among quotas. */
  name: string;
  limit: number;
  /** The window opens at the first use. */
  windowMs: number;
}

export function quotaSubjectHash({ keyedHash }: Services, subject: string): string {
  return keyedHash('quota', subject);
}

/**
 * Counts one use by a subject (an IP, an address or a user id), or refuses with `rate_limited`.
 * For a user id, pass a transaction that holds `lockUser`, so no counter outlives the account.
 */
export async function spendQuota(
  services: Services,
  { name, limit, windowMs }: Quota,
  subject: string,
  db: Db = services.db,
): Promise<void> {
  const now = services.now();
  const counter = { subject_hash: quotaSubjectHash(services, subject), quota: name };
  await db
    .deleteFrom('quota_counters')
    .where((where) => where.and(counter))
    .where('expires_at', '<=', now)
    .execute();
  const { used, expires_at } = await db
    .insertInto('quota_counters')
    .values({ ...counter, used: 1, expires_at: now + windowMs })
    .onConflict((conflict) =>
      conflict
        .columns(['subject_hash', 'quota'])
        .doUpdateSet((value) => ({ used: value('quota_counters.used', '+', 1) })),
    )
    .returning(['used', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (used <= Math.ceil(limit * services.settings.RATE_LIMIT_SCALE)) return;
  const seconds = Math.ceil((expires_at - now) / 1000);
  const wait = `${Math.ceil(seconds / 60)} min`;
  throw new Refusal('rate_limited', `Too many requests. Try again in ${wait}.`, seconds);
}
