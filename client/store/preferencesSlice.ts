import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Equipment } from '@shared/exercises/exercise';
import type { Activity } from '@shared/meals/calories';
import type { Budget, PresetRestriction } from '@shared/meals/request';
import type { SplitRequest } from '@shared/splits/request';
import type { Unit } from '@shared/weight/units';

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

export interface Rest {
  startedAt: number;
  endsAt: number;
}

export interface TypedSet {
  load: string;
  reps: string;
}

/** Small settings that belong to this device and are never synced. */
export interface Preferences {
  celebratedGoalIds: string[];
  mealAnswers: MealAnswers;
  splitAnswers: SplitAnswers;
  /** The draft of the workout in progress: its rest, and what is typed in each set not yet ticked. */
  rest: Rest | null;
  typedSets: Record<string, Partial<TypedSet> & { unit: Unit }>;
  /** What is ticked on the shopping list last used. */
  basket: { planId: string; foods: string[] };
}

const initialState: Preferences = {
  celebratedGoalIds: [],
  rest: null,
  typedSets: {},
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
