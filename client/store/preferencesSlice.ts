import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Equipment } from '@shared/exercises/exercise';
import type { Activity } from '@shared/meals/calories';
import type { Budget, PresetRestriction } from '@shared/meals/request';
import type { SplitRequest } from '@shared/splits/request';

export interface MealAnswers {
  /** Null while the form follows the suggestion. */
  typedCalories: string | null;
  activity: Activity;
  presets: PresetRestriction[];
  freeText: string;
  budget: Budget;
}

export interface SplitAnswers extends Omit<SplitRequest, 'minutesPerSession' | 'seed'> {
  equipment: Equipment[];
  minutes: string;
  /** The weight goal that was active when these were given. */
  weightGoalId: string | null;
}

/** Small settings that belong to this device and are never synced. */
export interface Preferences {
  celebratedGoalIds: string[];
  mealAnswers: MealAnswers;
  splitAnswers: SplitAnswers;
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
  splitAnswers: {
    goal: 'general_fitness',
    location: 'gym',
    equipment: [],
    daysPerWeek: 3,
    minutes: '45',
    experience: 'beginner',
    injuries: '',
    weightGoalId: null,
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
