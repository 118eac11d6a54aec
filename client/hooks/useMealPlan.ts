import type { UseQueryResult } from '@tanstack/react-query';

import { loadMealPlan } from '@/store/mealPlans';
import type { SavedMealPlan } from '@shared/meals/mealPlan';
import type { Saved } from '@shared/records/types';

import { useLiveRead } from './useLiveRead';

export function useMealPlan(id: string): UseQueryResult<Saved<SavedMealPlan> | null> {
  return useLiveRead(`mealPlan ${id}`, ['mealPlan'], () => loadMealPlan(id));
}
