import type { Db } from '../database/tables';
import { chunksOf } from '../services/chunks';
import type { PhotoStore } from '../services/photos/photoStore';

const AT_ONCE = 16;

/** Copies every photo that `db` has as uploaded, and returns the keys that `from` lacks. */
export async function copyPhotos(db: Db, from: PhotoStore, to: PhotoStore): Promise<string[]> {
  const photos = await db
    .selectFrom('photos')
    .select('key')
    .where('uploaded_at', 'is not', null)
    .execute();
  const missing: string[] = [];
  for (const chunk of chunksOf(photos, AT_ONCE)) {
    await Promise.all(
      chunk.map(async ({ key }) => {
        const bytes = await from.get(key);
        if (bytes) await to.put(key, bytes);
        else missing.push(key);
      }),
    );
  }
  return missing;
}
