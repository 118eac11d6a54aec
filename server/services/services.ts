import type { Database } from '../database/tables';
import type { Settings } from '../settings';
import type { Background } from './background';
import type { KeyedHash } from './hashing';
import type { Engine } from './languageModel';
import type { Mailer } from './mailer';
import type { PhotoStore } from './photos/photoStore';

/** Everything that a service needs from outside. */
export interface Services extends Database {
  settings: Settings;
  now(): number;
  mailer: Mailer;
  photoStore: PhotoStore;
  keyedHash: KeyedHash;
  engine: Engine;
  background: Background;
  /** Carries out the queued photo removals and scrubs. What fails stays queued; it never throws. */
  cleanUp(): Promise<void>;
}
