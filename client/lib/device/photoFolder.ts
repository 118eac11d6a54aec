import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFolder } from '../services';

const folder = (): Directory => new Directory(Paths.document, 'photos');

export const photoFolder: PhotoFolder = {
  readPicked: (uri) => new File(uri).bytes(),
  async write(name, bytes) {
    folder().create({ idempotent: true });
    new File(folder(), name).write(bytes);
  },
  read: (name) => new File(folder(), name).bytes(),
  uriOf: async (name) => new File(folder(), name).uri,
  list: async () => (folder().exists ? folder().list() : []).map((file) => file.name),
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
};
