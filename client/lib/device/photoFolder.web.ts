import type { PhotoFolder } from '../services';

const objectUrls = new Map<string, string>();

async function folder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('photos', { create: true });
}

async function fileNamed(name: string): Promise<File> {
  return (await (await folder()).getFileHandle(name)).getFile();
}

export const photoFolder: PhotoFolder = {
  readPicked: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  async write(name, bytes) {
    const file = await (await folder()).getFileHandle(name, { create: true });
    const stream = await file.createWritable();
    await stream.write(bytes);
    await stream.close();
  },
  read: async (name) => new Uint8Array(await (await fileNamed(name)).arrayBuffer()),
  async uriOf(name) {
    const url = objectUrls.get(name) ?? URL.createObjectURL(await fileNamed(name));
    objectUrls.set(name, url);
    return url;
  },
  async list() {
    const names: string[] = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },
  async remove(name) {
    URL.revokeObjectURL(objectUrls.get(name) ?? '');
    objectUrls.delete(name);
    await (await folder()).removeEntry(name).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  },
};
