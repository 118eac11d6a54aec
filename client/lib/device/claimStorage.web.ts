import { StorageError } from '../database/storageError';

/** Long enough for the page before a reload to let go. */
const WAIT_MS = 3000;

/** Holds the database for this tab until it closes: SQLite's files open in one tab at a time. */
export function claimStorage(): Promise<void> {
  return new Promise((resolve, reject) => {
    // Asks the browser not to evict the records when space runs low. It may decline.
    void navigator.storage.persist();
    navigator.locks
      .request('tracker-database', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new StorageError('otherTab')));
  });
}
