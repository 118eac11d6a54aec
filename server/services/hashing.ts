import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';

/** Signs URLs, and hides values that are too few or too guessable for a plain hash. */
export type KeyedHash = (purpose: string, ...values: (string | number)[]) => string;

/** Makes the key on first use. */
export function keyInFile(file: string): Buffer {
  if (!statSync(file, { throwIfNoEntry: false })?.size) {
    writeFileSync(file, randomBytes(32), { mode: 0o600, flush: true });
  }
  return readFileSync(file);
}

export function keyedHashWith(key: Buffer): KeyedHash {
  return (...parts) => createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');
}

export function sameHash(one: string, other: string): boolean {
  const [first, second] = [Buffer.from(one), Buffer.from(other)];
  return first.length === second.length && timingSafeEqual(first, second);
}
