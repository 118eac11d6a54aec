import { crc32 } from 'node:zlib';

/**
 * What records are indexed by, in place of their ids. Ids are random, so in an index of them each
 * record of a push rewrites a page of its own. This is 6 bytes where they are 72, and starts with
 * the user, so a push rewrites a few pages. It is stored, so it can never change, and it is not
 * unique, so a query must still compare the ids.
 */
export function lookupOf(userId: string, recordId: string): number {
  return (crc32(userId) >>> 9) * 2 ** 24 + (crc32(recordId) >>> 8);
}
