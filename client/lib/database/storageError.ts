export type StorageProblem = 'newerVersion' | 'otherTab' | 'unreadable' | 'unerased';

/** A reason for not opening the database that the user can act on. */
export class StorageError extends Error {
  constructor(readonly problem: StorageProblem) {
    super(`The database can't be opened: ${problem}`);
  }
}
