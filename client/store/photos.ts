import { readPhotoFiles } from '@/lib/database/weightEntries';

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

export const photoUri =
  (photoFile: string): Thunk<string> =>
  (_dispatch, _getState, { photos }) =>
    photos.uriOf(photoFile);
