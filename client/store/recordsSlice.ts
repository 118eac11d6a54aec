import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { StorageProblem } from '@/lib/database/storageError';
import type { Workout } from '@/lib/database/workouts';
import type { Goal, Profile, Saved } from '@shared/records/types';
import type { History } from '@shared/weight/history';

/** The records that stay in memory. They mirror the database and change only after it has. */
export interface Records {
  profile: Saved<Profile> | null;
  goals: readonly Saved<Goal>[];
  history: History;
  /** The workouts in progress, the latest first. Two devices can each have begun one. */
  openWorkouts: readonly Workout[];
}

interface RecordsState extends Records {
  status: 'loading' | 'ready' | StorageProblem;
}

export const NO_RECORDS: Records = { profile: null, goals: [], history: [], openWorkouts: [] };
const initialState: RecordsState = { ...NO_RECORDS, status: 'loading' };

export const recordsChanged = createAction<Records>('records/changed');
export const recordsFailed = createAction<StorageProblem>('records/failed');

// Not `createSlice`: Immer would walk and freeze the history, and frozen arrays are slow to copy.
export const recordsSlice = {
  reducerPath: 'records' as const,
  reducer(state: RecordsState = initialState, action: UnknownAction): RecordsState {
    if (recordsChanged.match(action)) return { ...action.payload, status: 'ready' };
    return recordsFailed.match(action) ? { ...state, status: action.payload } : state;
  },
};
