import type { SavedPreferences } from '@shared/meals/mealPlan';
import type { MealPlanRequest } from '@shared/meals/request';
import type { Cuisine } from './food/dishes';
import { readRequest } from './generateMealPlan';
import { openingsFor } from './planner/candidates';
import { seededRandom } from '../plans/random';

const SHORTLIST_LENGTH = 16;

export interface ShortlistedDinner {
  id: string;
  name: string;
  cuisine: Cuisine | null;
  minutes: number;
}

/** Safe dinners that suit the calories, budget and likes, for a language model to pick from. */
export function dinnerShortlist(
  request: MealPlanRequest & { seed: number },
  addedPreferences?: Partial<SavedPreferences>,
): ShortlistedDinner[] {
  const random = seededRandom(request.seed);
  const dinner = openingsFor(readRequest(request, { preferences: addedPreferences })).find(
    ({ slot }) => slot === 'dinner',
  );
  return (dinner?.candidates ?? [])
    .map(({ serving, mismatch, isLiked }) => ({
      recipe: serving.recipe,
      score: mismatch - (isLiked ? 2 : 0) + 1.5 * random(),
    }))
    .sort((a, b) => a.score - b.score)
    .slice(0, SHORTLIST_LENGTH)
    .map(({ recipe: { name, dish } }) => ({
      id: dish.id,
      name,
      cuisine: dish.cuisine,
      minutes: dish.minutes,
    }));
}
