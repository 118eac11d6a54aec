import type { Http } from './api/http';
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
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  remove(): Promise<void>;
}

/** A file on its way out of the app, written a piece at a time. */
export interface OutgoingFile {
  append(bytes: Uint8Array): void;
  /** Hands it to the share sheet, or to a browser's downloads. */
  share(): Promise<void>;
  discard(): void;
}

/** Working copies: exports, what the pickers leave behind, and decoded images. */
export interface Scratch {
  create(name: string, mimeType: string): OutgoingFile;
  clear(): Promise<void>;
}

export interface Alerts {
  /** Replaces any earlier alert. It does nothing if notifications are not allowed. */
  scheduleRestEnd(time: number): Promise<void>;
  clear(): Promise<void>;
}

/** Everything outside the store that it acts on. Tests supply their own hardware and clock. */
export interface Services {
  database: Database;
  photos: PhotoFolder;
  keyValues: KeyValueStore;
  tokens: TokenStore;
  scratch: Scratch;
  alerts: Alerts;
  http: Http;
  newId(): string;
  now(): number;
}
