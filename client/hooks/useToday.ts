import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { localDayAt, type Day } from '@shared/days';

const CHECK_EVERY_MS = 30_000;

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** Today's local day. It moves on at midnight, and after a night in the background. */
export function useToday(): Day {
  return useSyncExternalStore(subscribe, () => localDayAt(Date.now()));
}
