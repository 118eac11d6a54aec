import { randomUUID } from 'node:crypto';

import type { Db, Tables } from '../../database/tables';
import { lockUser } from '../accounts/users';
import { requestScrub } from '../deletion/cleanup';
import { DAY } from '../durations';
import { type Quota, spendQuota } from '../quotas';
import { accountDeleted, Refusal } from '../refusal';
import type { Services } from '../services';
import { queueRemovals } from './removal';
import { invalidUrl } from './signedUrls';

export const PHOTO_MAX_BYTES = 5 * 1024 * 1024;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
// Enough for the first backup of ten years of daily photos.
const UPLOADS: Quota = { name: 'uploads by user', limit: 5000, windowMs: DAY };

const noSuchPhoto = (): Refusal => new Refusal('not_found', 'No such photo.');

function findPhoto(db: Db, key: string): Promise<Tables['photos'] | undefined> {
  return db.selectFrom('photos').selectAll().where('key', '=', key).executeTakeFirst();
}

/** Gives a new key its owner before any file exists. The key says nothing about that owner. */
export function reservePhotoKey(services: Services, userId: string): Promise<string> {
  return services.db.transaction().execute(async (transaction) => {
    if (!(await lockUser(transaction, userId))) throw accountDeleted();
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
  if (!(await uploadedAmong(db, userId, [key])).has(key)) throw noSuchPhoto();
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
    throw new Refusal('already_uploaded', 'key: Already holds another photo');
  }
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
