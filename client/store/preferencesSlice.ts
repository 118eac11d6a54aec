import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Small settings that belong to this device and are never synced. */
export interface Preferences {
  celebratedGoalIds: string[];
}

const initialState: Preferences = { celebratedGoalIds: [] };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
