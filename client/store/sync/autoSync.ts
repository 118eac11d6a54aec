import type { AppStore } from '../store';
import { syncNow } from './sync';

/** Lets the screen that follows a save appear first, and gathers saves made in a burst. */
const SETTLE_MS = 150;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

/** Doubles with each failure. The spread keeps phones from returning to a server all at once. */
export function retryDelay(failures: number): number {
  const full = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1));
  return full * (0.5 + Math.random() / 2);
}

/** Syncs whenever the store wants it, and again after a failure. */
export function startAutoSync(store: AppStore): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let { sync: last } = store.getState();
  let served = last.wanted;

  function syncIn(delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      served = store.getState().sync.wanted;
      void store.dispatch(syncNow());
    }, delay);
  }

  store.subscribe(() => {
    const { sync, account } = store.getState();
    const justEnded = last.running && !sync.running;
    const newlyWanted = sync.wanted !== last.wanted;
    last = sync;
    if (sync.running || !account.token) return;
    if (newlyWanted || (justEnded && sync.wanted !== served)) syncIn(SETTLE_MS);
    else if (justEnded && sync.failures > 0) syncIn(retryDelay(sync.failures));
  });
}
