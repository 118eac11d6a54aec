import { BREAKFASTS } from './breakfasts';
import type { Dish } from './dish';
import { FISH_DINNERS } from './fishDinners';
import { LUNCHES } from './lunches';
import { MEAT_DINNERS } from './meatDinners';
import { MEATLESS_DINNERS } from './meatlessDinners';
import { SNACKS } from './snacks';

export { CUISINES, type Course, type Cuisine, type Dish } from './dish';

export const DISHES: readonly Dish[] = [
  ...BREAKFASTS,
  ...LUNCHES,
  ...MEAT_DINNERS,
  ...FISH_DINNERS,
  ...MEATLESS_DINNERS,
  ...SNACKS,
];

export const DISH_BY_ID: ReadonlyMap<string, Dish> = new Map(DISHES.map((dish) => [dish.id, dish]));
