import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SyncOutcome = 'synced' | 'waiting' | 'failed' | 'outdated';

interface SyncState {
  /** Rises each time there is a reason to sync. */
  wanted: number;
  running: boolean;
  /** How the last attempt ended, or null before the first. */
  outcome: SyncOutcome | null;
  /** Failed attempts in a row. */
  failures: number;
  /** Set during a download of more than one page. */
  progress: { done: number; total: number } | null;
}

const initialState: SyncState = {
  wanted: 0,
  running: false,
  outcome: null,
  failures: 0,
  progress: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncWanted(state) {
      state.wanted += 1;
    },
    syncBegan(state) {
      state.running = true;
    },
    syncProgressed(state, { payload }: PayloadAction<SyncState['progress']>) {
      state.progress = payload;
    },
    syncEnded(state, { payload: outcome }: PayloadAction<SyncOutcome | null>) {
      const failures = outcome === null || outcome === 'synced' ? 0 : state.failures + 1;
      return { ...state, running: false, progress: null, outcome, failures };
    },
  },
});

export const { syncWanted, syncBegan, syncProgressed, syncEnded } = syncSlice.actions;
