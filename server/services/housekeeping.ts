import { HOUR, MINUTE } from './durations';
import { logFailure } from './log';
import { disownAbandonedPhotos, queueStrayFiles } from './photos/removal';
import type { Services } from './services';

const EXPIRING_TABLES = ['sign_in_codes', 'dead_tokens', 'quota_counters'] as const;

/** Drops what has expired or belongs to nobody, and completes every unfinished deletion. */
export async function sweep(services: Services): Promise<void> {
  try {
    for (const table of EXPIRING_TABLES) {
      await services.db.deleteFrom(table).where('expires_at', '<=', services.now()).execute();
    }
    await disownAbandonedPhotos(services);
    await queueStrayFiles(services);
  } catch (error) {
    logFailure('Sweeping', error);
  }
  await services.cleanUp('thorough');
}

/** Sweeps now and hourly, and retries failed clean-ups each minute. Returns the way to stop. */
export async function startHousekeeping(services: Services): Promise<() => Promise<void>> {
  let running = sweep(services);
  await running;
  const every = (ms: number, job: () => Promise<void>): NodeJS.Timeout =>
    setInterval(() => (running = running.then(job)), ms).unref();
  const timers = [every(HOUR, () => sweep(services)), every(MINUTE, () => services.cleanUp())];
  return () => {
    timers.forEach(clearInterval);
    return running;
  };
}
