import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';

import type { Db, Tables } from '../../database/tables';
import { lockUser } from '../accounts/users';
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

function leftOverFrom(time: number): (photos: Photos) => Condition {
  return (photos) => photos.and([photos('created_at', '<=', time), usedByNoEntry(photos)]);
}

/** The user's photos that no entry uses, among those asked for by `time`. */
export function disownLeftovers(transaction: Db, userId: string, time: number): Promise<number> {
  return disown(transaction, (photos) =>
    photos.and([photos('user_id', '=', userId), leftOverFrom(time)(photos)]),
  );
}

/** Keys that were asked for long ago and never reached an entry. */
export async function disownAbandonedPhotos({ db, commit, now }: Services): Promise<void> {
  const time = now() - UNATTACHED_LIFE_MS;
  const owners = await db
    .selectFrom('photos')
    .select('user_id')
    .distinct()
    .where(leftOverFrom(time))
    .execute();
  for (const { user_id } of owners) {
    await commit(async (transaction) => {
      await lockUser(transaction, user_id);
      await disownLeftovers(transaction, user_id, time);
    });
  }
}

/** Files without an owner, as when the server dies during an upload that raced a deletion. */
export async function queueStrayFiles({ db, photoStore }: Services): Promise<void> {
  for await (const keys of photoStore.keyPages()) {
    if (keys.length === 0) continue;
    const photos = await db.selectFrom('photos').select('key').where('key', 'in', keys).execute();
    const owned = new Set(photos.map(({ key }) => key));
    const strays = keys.filter((key) => !owned.has(key));
    await queueRemovals(db, strays);
  }
}
