import type { Macros, Meal, MealItem, MealSlot, MenuDay } from '@shared/meals/mealPlan';
import type { Sitting } from './dayLayout';
import { nutrientsOf } from './nutrients';
import { portionText } from './portionText';
import type { Portion, Serving } from './serving';

const sumKcal = (parts: readonly { kcal: number }[]): number =>
  parts.reduce((sum, { kcal }) => sum + kcal, 0);

const toTenths = (value: number): number => Math.round(value * 10) / 10;

function printMacros(portions: readonly Portion[]): Macros {
  const total = nutrientsOf(portions);
  return {
    proteinG: toTenths(total.proteinG),
    carbsG: toTenths(total.carbsG),
    fatG: toTenths(total.fatG),
    saturatedFatG: toTenths(total.saturatedFatG),
    fibreG: toTenths(total.fibreG),
    sodiumMg: Math.round(total.sodiumMg),
  };
}

function printItem({ ingredient, grams }: Portion): MealItem {
  const { name, measure, per100g, ndbNo, aisle } = ingredient;
  return {
    food: name,
    portion: portionText(measure, grams),
    kcal: Math.round((per100g.kcal * grams) / 100),
    grams,
    ndbNo,
    aisle,
    ...(measure.soldAs && { soldAs: { ...measure.soldAs } }),
  };
}

function printMeal(slot: MealSlot, { recipe, portions }: Serving): Meal {
  const items = portions.map(printItem);
  return {
    name: recipe.name,
    slot,
    dishId: recipe.dish.id,
    minutes: recipe.dish.minutes,
    method: [...recipe.method],
    kcal: sumKcal(items),
    macros: printMacros(portions),
    items,
  };
}

/** Printed calories are sums of the printed items, so the figures on the page add up. */
export function printDay(
  day: number,
  sittings: readonly Sitting[],
  servings: readonly Serving[],
): MenuDay {
  const meals = sittings.flatMap(({ slot }, index) =>
    servings[index] ? printMeal(slot, servings[index]) : [],
  );
  return {
    day,
    kcal: sumKcal(meals),
    macros: printMacros(servings.flatMap(({ portions }) => portions)),
    meals,
  };
}
