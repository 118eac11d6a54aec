import type { Meal } from '@shared/meals/mealPlan';
import { DISH_BY_ID } from '../food/dishes';
import { DISH_KIND_NAMES, DISH_KINDS, type FoodTerm } from '../food/foodTerms';
import { INGREDIENT_BY_NAME } from '../food/ingredients';
import type { Diet, Preferences } from '../preferences';

type Has = (term: FoodTerm) => boolean;

const hasSlaughterProduct = (has: Has): boolean =>
  has('red meat') || has('poultry') || has('animal rennet');
const hasAnimalFlesh = (has: Has): boolean =>
  hasSlaughterProduct(has) || has('fish') || has('crustaceans') || has('molluscs');

// Stated apart from the planner's table on purpose: a slip in one is caught by the other.
const BREAKS_DIET: Record<Diet, (has: Has) => boolean> = {
  pescatarian: hasSlaughterProduct,
  vegetarian: hasAnimalFlesh,
  vegan: (has) => hasAnimalFlesh(has) || has('milk') || has('eggs') || has('honey'),
  'lactose-free': (has) => has('milk'),
  'gluten-free': (has) => has('gluten') || has('wheat') || has('barley') || has('rye'),
  halal: (has) => has('pork') || has('alcohol') || has('animal rennet'),
  kosher: (has) =>
    has('pork') ||
    has('crustaceans') ||
    has('molluscs') ||
    has('animal rennet') ||
    (has('meat') && (has('milk') || has('fish'))),
};

/** The diets and exclusions that a printed meal breaks. */
export function brokenRestrictions(meal: Meal, preferences: Preferences): string[] {
  const has: Has = (term) =>
    meal.items.some(({ food }) => INGREDIENT_BY_NAME.get(food)?.tags.has(term)) ||
    DISH_KIND_NAMES.some((kind) => kind === term && DISH_KINDS[kind].test(meal.name));
  const cuisine = DISH_BY_ID.get(meal.dishId)?.cuisine;
  return [
    ...preferences.diets.filter((diet) => BREAKS_DIET[diet](has)),
    ...preferences.exclusions.filter(has).map((term) => `no ${term}`),
    ...preferences.avoidedCuisines
      .filter((avoided) => avoided === cuisine)
      .map((avoided) => `no ${avoided} food`),
  ];
}
