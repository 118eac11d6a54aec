import { randomUUID } from 'node:crypto';

import { storableText } from '../../database/storableText';
import type { Db, Tables } from '../../database/tables';
import { lockUser } from '../accounts/users';
import { requestScrub } from '../deletion/cleanup';
import { DAY } from '../durations';
import { logFailure } from '../log';
import { type Quota, spendQuota } from '../quotas';
import { accountDeleted, Refusal } from '../refusal';
import type { Services } from '../services';
import { storageFull, storageLimit } from '../storageLimits';
import { queueRemovals } from './removal';
import { invalidUrl } from './signedUrls';

export const PHOTO_MAX_BYTES = 5 * 1024 * 1024;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
// Enough for the first backup of ten years of daily photos.
const UPLOADS: Quota = { name: 'uploads by user', limit: 5000, windowMs: DAY };

const noSuchPhoto = (): Refusal => new Refusal('not_found', 'No such photo.');
const holdsAnother = (): Refusal =>
  new Refusal('already_uploaded', 'key: Already holds another photo');

function findPhoto(db: Db, key: string): Promise<Tables['photos'] | undefined> {
  return db.selectFrom('photos').selectAll().where('key', '=', key).executeTakeFirst();
}

async function checkRoom(
  { settings }: Services,
  db: Db,
  userId: string,
  bytes: number,
): Promise<void> {
  const { used } = await db
    .selectFrom('photos')
    .select(({ fn }) => fn.sum<number | null>('bytes').as('used'))
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  if ((used ?? 0) + bytes <= storageLimit(settings, 'photos')) return;
  throw new Refusal('storage_full', storageFull(settings, 'photos'));
}

/** Counts the bytes before they are stored, so that uploads at once can't pass the limit together. */
function claimRoom(
  services: Services,
  { key, user_id }: Tables['photos'],
  bytes: number,
): Promise<void> {
  return services.commit(async (transaction) => {
    await lockUser(transaction, user_id);
    const photo = await findPhoto(transaction, key);
    if (!photo) throw invalidUrl();
    if (photo.bytes === bytes) return;
    if (photo.bytes !== null) throw holdsAnother();
    await checkRoom(services, transaction, user_id, bytes);
    await transaction.updateTable('photos').set({ bytes }).where('key', '=', key).execute();
  });
}

/** Photos in a database of the first version have no size on record. */
export async function measureOldPhotos({ db, photoStore }: Services): Promise<void> {
  const unmeasured = await db
    .selectFrom('photos')
    .select('key')
    .where('uploaded_at', 'is not', null)
    .where('bytes', 'is', null)
    .execute();
  for (const { key } of unmeasured) {
    const bytes = (await photoStore.get(key))?.length ?? 0;
    await db.updateTable('photos').set({ bytes }).where('key', '=', key).execute();
  }
}

/** Gives a new key its owner before any file exists. The key says nothing about that owner. */
export function reservePhotoKey(services: Services, userId: string): Promise<string> {
  return services.commit(async (transaction) => {
    if (!(await lockUser(transaction, userId))) throw accountDeleted();
    await checkRoom(services, transaction, userId, 1);
    await spendQuota(services, UPLOADS, userId, transaction);
    const photo = { key: randomUUID(), user_id: userId, created_at: services.now() };
    await transaction.insertInto('photos').values(photo).execute();
    return photo.key;
  });
}

/** Those of the keys that name uploaded photos of this user's. */
export async function uploadedAmong(db: Db, userId: string, keys: string[]): Promise<Set<string>> {
  if (keys.length === 0) return new Set();
  const photos = await db
    .selectFrom('photos')
    .select('key')
    .where('user_id', '=', userId)
    .where('key', 'in', keys)
    .where('uploaded_at', 'is not', null)
    .execute();
  return new Set(photos.map(({ key }) => key));
}

export async function checkOwnPhoto({ db }: Services, userId: string, key: string): Promise<void> {
  if (!(await uploadedAmong(db, userId, [storableText(key)])).has(key)) throw noSuchPhoto();
}

/** A photo never changes once uploaded, though the same upload may be repeated. */
export async function savePhoto(services: Services, key: string, bytes: Buffer): Promise<void> {
  const { db, photoStore } = services;
  const photo = await findPhoto(db, key);
  if (!photo) throw invalidUrl();
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    throw new Refusal('unsupported_type', 'body: Must be a JPEG');
  }
  if (photo.uploaded_at !== null) {
    if ((await photoStore.get(key))?.equals(bytes)) return;
    throw holdsAnother();
  }
  await claimRoom(services, photo, bytes.length);
  try {
    await photoStore.put(key, bytes);
    await db
      .updateTable('photos')
      .set({ uploaded_at: services.now() })
      .where('key', '=', key)
      .execute();
  } finally {
    // A deletion may have passed over this key while its file was being written, whole or in part.
    if (!(await findPhoto(db, key))) {
      // Not left to the queue alone, where another process may be about to strike this key off.
      await photoStore.remove([key]).catch((error) => logFailure('Removing a late photo', error));
      await queueRemovals(db, [key]);
      await requestScrub(db);
      await services.cleanUp();
      throw invalidUrl();
    }
  }
}

export async function readPhoto({ db, photoStore }: Services, key: string): Promise<Buffer> {
  const bytes = (await findPhoto(db, key))?.uploaded_at ? await photoStore.get(key) : null;
  if (!bytes) throw noSuchPhoto();
  return bytes;
}
