import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StorageProblem } from '@/lib/database/storageError';
import type { Goal, Profile, Saved } from '@shared/records/types';
import type { History } from '@shared/weight/history';

/** The records that stay in memory. They mirror the database and change only after it has. */
export interface Records {
  profile: Saved<Profile> | null;
  goals: readonly Saved<Goal>[];
  history: History;
}

interface RecordsState extends Records {
  status: 'loading' | 'ready' | StorageProblem;
}

const initialState: RecordsState = { status: 'loading', profile: null, goals: [], history: [] };

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsChanged(_state, { payload }: PayloadAction<Records>): RecordsState {
      // Immer walks every item of an array that is not frozen yet.
      return { ...payload, history: Object.freeze(payload.history), status: 'ready' };
    },
    recordsFailed(state, { payload }: PayloadAction<StorageProblem>) {
      state.status = payload;
    },
  },
});

export const { recordsChanged, recordsFailed } = recordsSlice.actions;
