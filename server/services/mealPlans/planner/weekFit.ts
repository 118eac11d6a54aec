import type { MealSlot, MenuDay } from '@shared/meals/mealPlan';
import { INGREDIENT_BY_NAME } from '../food/ingredients';
import type { Candidate } from './candidates';

const isMainMeal = (slot: MealSlot): boolean => slot === 'lunch' || slot === 'dinner';

function tally(keys: readonly string[]): (key: string) => number {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (key) => counts.get(key) ?? 0;
}

/**
 * Scores a dish against the rest of the week; lower is better. It favours dishes not yet eaten
 * that use food already on the shopping list, and favourites until there have been enough.
 */
export function weekFit(
  day: number,
  otherDays: readonly MenuDay[],
  preferredDinnerIds: readonly string[],
): (candidate: Candidate, slot: MealSlot) => number {
  const meals = otherDays.flatMap((other) => other.meals);
  const neighbours = otherDays
    .filter((other) => Math.abs(other.day - day) === 1)
    .flatMap((other) => other.meals);
  const timesServed = tally(meals.map((meal) => meal.dishId));
  const timesNextDoor = tally(neighbours.map((meal) => meal.dishId));
  const timesAtDinner = tally(
    meals.filter((meal) => meal.slot === 'dinner').map((meal) => meal.dishId),
  );
  const timesUsed = tally(meals.flatMap((meal) => meal.items.map((item) => item.food)));
  const timesInMains = tally(
    meals
      .filter((meal) => isMainMeal(meal.slot))
      .flatMap((meal) => meal.items.map((item) => INGREDIENT_BY_NAME.get(item.food)?.family ?? '')),
  );

  const lacksVariety = new Set(meals.map((meal) => meal.dishId)).size < 2.8 * otherDays.length;
  // The first days are free to open the shopping list; the later ones should use it up.
  const newFoodCost = Math.min(0.7, 0.1 + 0.2 * otherDays.length);

  return ({ serving, proteins, isLiked }, slot) => {
    const { id } = serving.recipe.dish;
    const served = timesServed(id);
    const newFoods = serving.portions.filter(
      ({ ingredient }) => ingredient.aisle !== 'Spices' && timesUsed(ingredient.name) === 0,
    );
    let score = newFoodCost * newFoods.length + 1.5 * timesNextDoor(id);
    if (isMainMeal(slot)) {
      const monotony = Math.max(0, ...proteins.map(timesInMains));
      score += (served >= 2 ? 60 : (slot === 'dinner' ? 3.2 : 1.8) * served) + 0.15 * monotony ** 2;
    } else score += 0.35 * served ** 2;
    if (lacksVariety && served > 0) score += 3;
    if (isLiked && served === 0) score -= isMainMeal(slot) ? 2.2 : 1.2;
    if (preferredDinnerIds.includes(id) && timesAtDinner(id) === 0)
      score += slot === 'dinner' ? -9 : 4;
    return score;
  };
}
