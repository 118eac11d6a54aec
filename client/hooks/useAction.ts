import { useRef, useState } from 'react';

export interface Action {
  busy: boolean;
  /** Why the last run failed, or null. */
  failure: Error | null;
  /** Runs the job unless one is under way, so that a double tap saves once. */
  run(job: () => Promise<unknown>): Promise<void>;
}

/** Most saves end sooner than this, and a spinner that flashes is worse than none. */
const SPINNER_AFTER_MS = 150;

export function useAction(): Action {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Error | null>(null);

  async function run(job: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setFailure(null);
    const spinner = setTimeout(() => setBusy(true), SPINNER_AFTER_MS);
    try {
      await job();
    } catch (error) {
      setFailure(error instanceof Error ? error : new Error(String(error)));
    } finally {
      clearTimeout(spinner);
      running.current = false;
      setBusy(false);
    }
  }

  return { busy, failure, run };
}
