import { sendDueConfirmations } from './deletion/confirmationMail';
import { HOUR, MINUTE } from './durations';
import { measureOldPhotos } from './photos/photos';
import { disownAbandonedPhotos, queueStrayFiles } from './photos/removal';
import type { Services } from './services';

const EXPIRING_TABLES = ['sign_in_codes', 'tokens', 'dead_tokens', 'quota_counters'] as const;

async function dropExpired({ db, now }: Services): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expires_at', '<=', now()).execute();
  }
}

/** Takes up what a crash or a fault left of any deletion. */
export async function finishDeletions(services: Services): Promise<void> {
  const mailing = services.background.run('Confirming', () => sendDueConfirmations(services));
  await Promise.all([services.cleanUp(), mailing]);
}

/** Drops what has expired or belongs to nobody. Any number of processes may do so at once. */
export async function sweep(services: Services): Promise<void> {
  for (const step of [dropExpired, disownAbandonedPhotos, queueStrayFiles, measureOldPhotos]) {
    await services.background.run('Sweeping', () => step(services));
  }
  await services.cleanUp();
}

/** Runs each job now, and then again and again until the background is stopped. */
export function startHousekeeping(services: Services): void {
  const { background } = services;
  function repeat(pauseMs: number, job: (services: Services) => Promise<void>): void {
    const turn = (): Promise<void> =>
      job(services).finally(() => background.later('Housekeeping', pauseMs, turn));
    void background.run('Housekeeping', turn);
  }
  repeat(MINUTE, finishDeletions);
  repeat(HOUR, sweep);
}
