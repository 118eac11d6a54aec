import { constants, mkdirSync } from 'node:fs';
import { type FileHandle, open, readdir, readFile, unlink } from 'node:fs/promises';
import { join } from 'node:path';

import { chunksOf } from '../chunks';

/** Holds bytes by key, and knows nothing of owners. */
export interface PhotoStore {
  /** Resolves once the bytes would survive a crash. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  /** Keys that it doesn't hold are no error. */
  remove(keys: string[]): Promise<void>;
  /** Every key, at most 1,000 at a time. */
  keyPages(): AsyncIterable<string[]>;
}

export const fileNameOf = (key: string): string => `${key}.jpg`;

export function keysAmong(fileNames: string[]): string[] {
  return fileNames.flatMap((name) => /^(.+)\.jpg$/.exec(name)?.[1] ?? []);
}

function nullIfAbsent(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

async function flushAfter(
  opening: Promise<FileHandle>,
  change?: (file: FileHandle) => Promise<void>,
): Promise<void> {
  const file = await opening;
  try {
    await change?.(file);
    await file.sync();
  } finally {
    await file.close();
  }
}

export function folderStore(folder: string): PhotoStore {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const pathOf = (key: string): string => join(folder, fileNameOf(key));
  const flushFolder = async (): Promise<void> => {
    if (process.platform !== 'win32') await flushAfter(open(folder));
  };
  return {
    async put(key, bytes) {
      // Not emptied on opening, so that a retry overlapping the first upload can't shorten it.
      const opening = open(pathOf(key), constants.O_WRONLY | constants.O_CREAT, 0o600);
      await flushAfter(opening, async (file) => {
        await file.writeFile(bytes);
        await file.truncate(bytes.length);
      });
      await flushFolder();
    },
    get: (key) => readFile(pathOf(key)).catch(nullIfAbsent),
    async remove(keys) {
      await Promise.all(keys.map((key) => unlink(pathOf(key)).catch(nullIfAbsent)));
      await flushFolder();
    },
    async *keyPages() {
      yield* chunksOf(keysAmong(await readdir(folder)));
    },
  };
}
