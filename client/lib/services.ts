import type { Database } from './database/connection';

export type Bytes = Uint8Array<ArrayBuffer>;

/** A private folder of JPEG files. Records hold names, since an app's path changes on update. */
export interface PhotoFolder {
  /** The bytes of a photo that the picker prepared. */
  readPicked(uri: string): Promise<Bytes>;
  write(name: string, bytes: Bytes): Promise<void>;
  read(name: string): Promise<Bytes>;
  /** An address that an image view can show. */
  uriOf(name: string): Promise<string>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Everything outside the store that it acts on. Tests supply their own hardware and clock. */
export interface Services {
  database: Database;
  photos: PhotoFolder;
  keyValues: KeyValueStore;
  newId(): string;
  now(): number;
}
