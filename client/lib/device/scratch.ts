import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { Scratch } from '../services';

const EXPORTS = 'exports';

/** Our folder in the cache, and those that the libraries make there for the user's files. */
const SCRATCH_FOLDERS = [EXPORTS, 'ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];

function removeFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

export const scratch: Scratch = {
  create(name, mimeType) {
    // The last export could not go at once: Android's receivers read it after the sheet closes.
    removeFolder(EXPORTS);
    const file = new File(Paths.cache, EXPORTS, name);
    file.create({ intermediates: true });
    return {
      append: (bytes) => file.write(bytes, { append: true }),
      share: () => shareAsync(file.uri, { mimeType }),
      discard: () => removeFolder(EXPORTS),
    };
  },
  async clear() {
    SCRATCH_FOLDERS.forEach(removeFolder);
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
