import { downloadPhoto } from '@/lib/api/photos';
import { markDownloaded } from '@/lib/database/inbox';
import { readEntry, readPhotoFiles } from '@/lib/database/weightEntries';

import { whileSignedIn } from './account/owner';
import type { Thunk } from './store';

/**
 * Removes photo files that no entry refers to. A file is only written while its writer holds the
 * database, so a new one can't be caught without its entry. What a fault leaves goes next time.
 */
export const sweepPhotos =
  (): Thunk =>
  (_dispatch, _getState, { database, photos }) =>
    database
      .use(async (sql) => {
        const inUse = new Set(await readPhotoFiles(sql));
        for (const name of await photos.list()) if (!inUse.has(name)) await photos.remove(name);
      })
      .catch(() => undefined);

/** An address for an entry's photo, which is downloaded first if only the backup has it. */
export const photoUri =
  (entryId: string): Thunk<string> =>
  async (dispatch, getState, { database, photos, http, newId }) => {
    const entry = await database.use((sql) => readEntry(sql, entryId));
    if (entry?.photoFile) return photos.uriOf(entry.photoFile);
    const key = entry?.data.photoRemoteKey;
    const { token } = getState().account;
    if (!key || !token) throw new Error('The photo is not on this device');

    const bytes = await downloadPhoto(http, token, key);
    const photoFile = await dispatch(
      whileSignedIn(token, async (sql) => {
        const current = await readEntry(sql, entryId);
        if (current?.photoFile) return current.photoFile;
        if (current?.data.photoRemoteKey !== key) throw new Error('The photo has been removed');
        const name = `${newId()}.jpg`;
        await photos.write(name, bytes);
        await markDownloaded(sql, entryId, name);
        return name;
      }),
    );
    return photos.uriOf(photoFile);
  };
