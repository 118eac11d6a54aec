import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';

import { expect, it } from 'vitest';

// Erasing empties every table, every settings key, the photo folder, the token and the scratch
// folders. Anything stored another way would outlive it, so each use of a storage API is listed
// here. Before adding to this list, make sure that `erase.ts` removes what the new code stores.
const STORAGE_APIS =
  /from '(expo-(sqlite|secure-store|file-system|notifications|print|document-picker|image-picker|image-manipulator)|@react-native-async-storage)|\b(localStorage|sessionStorage|indexedDB|caches\.|document\.cookie|getDirectory\()/;

const COVERED = {
  'lib/database/open.ts': ["openDatabaseAsync('tracker.db')"],
  'lib/deviceServices.ts': [],
  'lib/device/alerts.ts': [],
  'lib/device/discardFile.ts': ['Paths.cache'],
  'lib/device/photoFolder.ts': ["Paths.document, 'photos'"],
  'lib/device/photoFolder.web.ts': ["getDirectoryHandle('photos'"],
  'lib/device/pickPhoto.ts': [],
  'lib/device/scratch.ts': ['Paths.cache, name', 'Paths.cache, EXPORTS'],
  'lib/device/sharePdf.ts': [],
  'lib/device/tokenStore.ts': ['setItemAsync(KEY'],
  'lib/device/tokenStore.web.ts': ['localStorage.setItem(KEY'],
};

const PLACES =
  /openDatabaseAsync\([^)]*\)|Paths\.\w+(, ['\w]+)?|getDirectoryHandle\(['\w]+|(setItemAsync|localStorage\.setItem)\(['\w-]+/g;

const client = join(import.meta.dirname, '../..');
const sources = readdirSync(client, { recursive: true })
  .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|^testing/.test(path))
  .map((path) => [path.replaceAll(sep, '/'), readFileSync(join(client, path), 'utf8')]);

it('stores nothing in a place that erasing does not cover', () => {
  const found = sources
    .filter(([, text]) => STORAGE_APIS.test(text))
    .map(([path, text]) => [path, text.match(PLACES) ?? []]);
  expect(Object.fromEntries(found)).toEqual(COVERED);
});
