import { logFailure } from './log';

/** Work that no request waits for, but a shutdown does. */
export interface Background {
  /** A failure is logged under `what`, so the result never rejects. */
  run(what: string, job: () => Promise<unknown>): Promise<void>;
  /** Like `run`, after a delay. A shutdown cancels it. */
  later(what: string, delayMs: number, job: () => Promise<unknown>): void;
  /** Resolves when nothing is running. */
  idle(): Promise<void>;
  stop(): Promise<void>;
}

export function createBackground(): Background {
  const running = new Set<Promise<void>>();
  let stopped = false;
  const run: Background['run'] = (what, job) => {
    const task: Promise<void> = job()
      .catch((error: unknown) => logFailure(what, error))
      .then(() => void running.delete(task));
    running.add(task);
    return task;
  };
  async function idle(): Promise<void> {
    while (running.size > 0) await Promise.all(running);
  }
  return {
    run,
    idle,
    later: (what, delayMs, job) =>
      void setTimeout(() => stopped || run(what, job), delayMs).unref(),
    stop() {
      stopped = true;
      return idle();
    },
  };
}

/** Waits for work that never rejects, but no longer than `ms`. The work goes on regardless. */
export function waitAtMost(ms: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    void work.then(() => resolve(clearTimeout(timer)));
  });
}
