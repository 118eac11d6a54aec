import type { Commit, Db } from './tables';

interface Job {
  /** Returns the way to hand over its result, which must wait for the commit. */
  run(transaction: Db): Promise<() => void>;
  fail(error: unknown): void;
}

async function commitTogether(db: Db, jobs: Job[]): Promise<void> {
  try {
    const handOvers = await db.transaction().execute(async (transaction) => {
      const done = [];
      for (const job of jobs) done.push(await job.run(transaction));
      return done;
    });
    for (const handOver of handOvers) handOver();
  } catch (error) {
    if (jobs.length === 1) return jobs[0]?.fail(error);
    for (const job of jobs) await commitTogether(db, [job]);
  }
}

/**
 * Lets work that arrives together share one transaction, and so one wait for the disk. When a
 * group fails, each job is run again alone.
 */
export function groupCommits(db: Db): Commit {
  const waiting: Job[] = [];
  return (work) =>
    new Promise((resolve, fail) => {
      if (waiting.length === 0) setImmediate(() => commitTogether(db, waiting.splice(0)));
      waiting.push({
        fail,
        async run(transaction) {
          const result = await work(transaction);
          return () => resolve(result);
        },
      });
    });
}
