import { randomUUID } from 'node:crypto';

import type { Database, Db, Effort } from '../../database/tables';
import { type Background, waitAtMost } from '../background';
import { chunksOf } from '../chunks';
import type { PhotoStore } from '../photos/photoStore';
import type { Services } from '../services';

/** Half of the app's timeout, so that a stalled photo store can't make a deletion seem to fail. */
const PATIENCE_MS = 15_000;
/** Lets the reply leave first. */
const SCRUB_DELAY_MS = 1000;
/** Requests wait while SQLite is rewritten, so that may take only one part in twenty of the time. */
const REST_PER_SCRUB = 19;

/** Call it in the transaction that deletes, so that a crash can't lose the request. */
export async function requestScrub(transaction: Db): Promise<void> {
  await transaction.insertInto('pending_scrubs').values({ id: randomUUID() }).execute();
}

async function removeQueuedPhotos(db: Db, photoStore: PhotoStore): Promise<void> {
  const queued = await db.selectFrom('photo_removals').select('key').execute();
  for (const keys of chunksOf(queued.map(({ key }) => key))) {
    await photoStore.remove(keys);
    await db.deleteFrom('photo_removals').where('key', 'in', keys).execute();
  }
}

/** False if the database wants a more thorough pass. */
async function scrubIfRequested({ db, scrub }: Database, effort: Effort): Promise<boolean> {
  const requests = await db.selectFrom('pending_scrubs').select('id').execute();
  if (requests.length === 0) return true;
  const queued = await db.selectFrom('photo_removals').select('key').limit(1).executeTakeFirst();
  if (!(await scrub(effort))) return false;
  // Keys still queued would linger in the files once struck off, so the request must stand.
  if (queued) return true;
  for (const ids of chunksOf(requests.map(({ id }) => id))) {
    await db.deleteFrom('pending_scrubs').where('id', 'in', ids).execute();
  }
  return true;
}

/** Returns the way to ask for a thorough scrub, which follows the reply unless one is resting. */
function pacedScrubs(database: Database, background: Background): () => void {
  let [planned, wanted] = [false, false];
  let restEnds = 0;
  async function scrub(): Promise<void> {
    wanted = false;
    const start = performance.now();
    await background.run('Scrubbing the database', () => scrubIfRequested(database, 'thorough'));
    restEnds = performance.now() + (performance.now() - start) * REST_PER_SCRUB;
    planned = false;
    if (wanted) ask();
  }
  function ask(): void {
    wanted = true;
    if (planned) return;
    planned = true;
    background.later('Scrubbing', Math.max(SCRUB_DELAY_MS, restEnds - performance.now()), scrub);
  }
  return ask;
}

/** The half of a deletion that follows its commit. Every step can be repeated after a crash. */
export function createCleanup(
  database: Database,
  photoStore: PhotoStore,
  background: Background,
): Services['cleanUp'] {
  const scrubSoon = pacedScrubs(database, background);
  async function cleanUp(): Promise<void> {
    await background.run('Removing photos', () => removeQueuedPhotos(database.db, photoStore));
    if (!(await scrubIfRequested(database, 'quick'))) scrubSoon();
  }
  let latest = Promise.resolve();
  return () => {
    // Runs take turns, or one could strike off a key that was queued again behind its back.
    const previous = latest;
    latest = background.run('Scrubbing the database', () => previous.then(cleanUp));
    return waitAtMost(PATIENCE_MS, latest);
  };
}
