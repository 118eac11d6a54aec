import { randomUUID } from 'node:crypto';

import type { Database, Db, Effort } from '../../database/tables';
import { chunksOf } from '../chunks';
import { logFailure } from '../log';
import type { PhotoStore } from '../photos/photoStore';
import type { Services } from '../services';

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

async function scrubIfRequested({ db, scrub }: Database, effort: Effort): Promise<void> {
  const requests = await db.selectFrom('pending_scrubs').select('id').execute();
  if (requests.length === 0 || !(await scrub(effort))) return;
  // Keys still queued would linger in the files once struck off, so the request must stand.
  if (await db.selectFrom('photo_removals').select('key').limit(1).executeTakeFirst()) return;
  for (const ids of chunksOf(requests.map(({ id }) => id))) {
    await db.deleteFrom('pending_scrubs').where('id', 'in', ids).execute();
  }
}

/** The half of a deletion that follows its commit. Every step can be repeated after a crash. */
export function createCleanup(database: Database, photoStore: PhotoStore): Services['cleanUp'] {
  let latest = Promise.resolve();
  // Runs take turns, or one could strike off a key that was queued again behind its back.
  return (effort = 'quick') =>
    (latest = latest
      .then(() => removeQueuedPhotos(database.db, photoStore))
      .catch((error) => logFailure('Removing photos', error))
      .then(() => scrubIfRequested(database, effort))
      .catch((error) => logFailure('Scrubbing the database', error)));
}
