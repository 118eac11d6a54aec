import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';

import type { Db, Tables } from '../../database/tables';
import { chunksOf } from '../chunks';
import { DAY } from '../durations';
import type { Services } from '../services';

type Photos = ExpressionBuilder<Tables, 'photos'>;
type Condition = Expression<SqlBool>;

const UNATTACHED_LIFE_MS = 30 * DAY;

export async function queueRemovals(db: Db, keys: string[]): Promise<void> {
  for (const chunk of chunksOf(keys)) {
    await db
      .insertInto('photo_removals')
      .values(chunk.map((key) => ({ key })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Makes the photos unreachable, and queues their files for `cleanUp`. Returns how many. */
async function disown(transaction: Db, which: (photos: Photos) => Condition): Promise<number> {
  const photos = await transaction.deleteFrom('photos').where(which).returning('key').execute();
  const keys = photos.map(({ key }) => key);
  await queueRemovals(transaction, keys);
  return keys.length;
}

function usedByNoEntry({ not, exists, selectFrom }: Photos): Condition {
  const entries = selectFrom('records')
    .select('records.photo_key')
    .whereRef('records.photo_key', '=', 'photos.key')
    .whereRef('records.user_id', '=', 'photos.user_id');
  return not(exists(entries));
}

export function disownAllPhotos(transaction: Db, userId: string): Promise<number> {
  return disown(transaction, (photos) => photos('user_id', '=', userId));
}

export async function disownIfUnused(db: Db, userId: string, keys: string[]): Promise<number> {
  if (keys.length === 0) return 0;
  return disown(db, (photos) =>
    photos.and([photos('user_id', '=', userId), photos('key', 'in', keys), usedByNoEntry(photos)]),
  );
}

/** Keys that were asked for long ago and never reached an entry. */
export function disownAbandonedPhotos({ db, now }: Services): Promise<number> {
  const abandoned = (photos: Photos): Condition =>
    photos.and([photos('created_at', '<', now() - UNATTACHED_LIFE_MS), usedByNoEntry(photos)]);
  return db.transaction().execute((transaction) => disown(transaction, abandoned));
}

/** Files without an owner, as when the server dies during an upload that raced a deletion. */
export async function queueStrayFiles({ db, photoStore }: Services): Promise<void> {
  for (const keys of chunksOf(await photoStore.keys())) {
    const photos = await db.selectFrom('photos').select('key').where('key', 'in', keys).execute();
    const owned = new Set(photos.map(({ key }) => key));
    const strays = keys.filter((key) => !owned.has(key));
    await queueRemovals(db, strays);
  }
}
