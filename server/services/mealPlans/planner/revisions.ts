import type { Meal, MenuDay } from '@shared/meals/mealPlan';
import type { Candidate, Opening } from './candidates';
import { servingOf } from './serving';

const dishIdOf = ({ serving }: Candidate): string => serving.recipe.dish.id;

/** The meal as it stands. If `mayResize`, its portions can move within the dish's usual bounds. */
function keep(meal: Meal, opening: Opening, mayResize: boolean): Opening {
  const candidates = opening.candidates
    .filter((candidate) => dishIdOf(candidate) === meal.dishId)
    .map((candidate) => {
      const portions = candidate.serving.portions.map((portion) => {
        const grams =
          meal.items.find(({ food }) => food === portion.ingredient.name)?.grams ?? portion.grams;
        return {
          ...portion,
          grams,
          idealGrams: grams,
          ...(!mayResize && { minGrams: grams, maxGrams: grams }),
        };
      });
      return { ...candidate, serving: servingOf(candidate.serving.recipe, portions) };
    });
  return { ...opening, candidates };
}

/** Openings in which only one meal of the day can change, and must. */
export function openingsForSwap(
  openings: readonly Opening[],
  { meals }: MenuDay,
  mealIndex: number,
  mayResizeOthers: boolean,
): Opening[] {
  return openings.map((opening, index) => {
    const meal = meals[index];
    if (!meal) return { ...opening, candidates: [] };
    if (index !== mealIndex) return keep(meal, opening, mayResizeOthers);
    return {
      ...opening,
      candidates: opening.candidates.filter((candidate) => dishIdOf(candidate) !== meal.dishId),
    };
  });
}

/** Openings in which the day's present dishes come back only if nothing else will do. */
export function openingsForRedo(openings: readonly Opening[], { meals }: MenuDay): Opening[] {
  const present = new Set(meals.map(({ dishId }) => dishId));
  return openings.map((opening) => ({
    ...opening,
    candidates: opening.candidates.map((candidate) =>
      present.has(dishIdOf(candidate))
        ? { ...candidate, mismatch: candidate.mismatch + 20 }
        : candidate,
    ),
  }));
}
