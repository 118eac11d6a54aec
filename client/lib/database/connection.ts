import { migrate } from './migrations';
import type { Sql } from './sql';

export interface Database {
  /**
   * Runs a job with the connection to itself. SQLite's transactions belong to the connection, so
   * overlapping jobs would commit or roll back each other's writes.
   */
  use<Result>(job: (sql: Sql) => Promise<Result>): Promise<Result>;
}

/** Opens and migrates at once. If that fails, every job fails with the cause. */
export function connect(open: () => Promise<Sql>): Database {
  const ready = open().then(async (sql) => {
    // Deleted content is overwritten, and the rollback journal keeps no copy after a commit.
    await sql.execAsync(`
      PRAGMA secure_delete = ON;
      PRAGMA journal_mode = TRUNCATE;
      PRAGMA synchronous = FULL;
      PRAGMA cache_size = -16000;
      PRAGMA temp_store = MEMORY;
    `);
    await migrate(sql);
    return sql;
  });
  let queue: Promise<unknown> = ready.catch(() => undefined);
  return {
    use(job) {
      const result = queue.then(() => ready).then(job);
      queue = result.catch(() => undefined);
      return result;
    },
  };
}
