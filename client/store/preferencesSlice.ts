import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Activity } from '@shared/meals/calories';
import type { Budget, PresetRestriction } from '@shared/meals/request';

export interface MealAnswers {
  /** Null while the form follows the suggestion. */
  typedCalories: string | null;
  activity: Activity;
  presets: PresetRestriction[];
  freeText: string;
  budget: Budget;
}

/** Small settings that belong to this device and are never synced. */
export interface Preferences {
  celebratedGoalIds: string[];
  mealAnswers: MealAnswers;
  /** What is ticked on the shopping list last used. */
  basket: { planId: string; foods: string[] };
}

const initialState: Preferences = {
  celebratedGoalIds: [],
  mealAnswers: {
    typedCalories: null,
    activity: 'light',
    presets: [],
    freeText: '',
    budget: 'medium',
  },
  basket: { planId: '', foods: [] },
};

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
