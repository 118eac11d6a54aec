import { CUPBOARD } from './cupboard';
import { PRODUCE } from './produce';
import { PROTEINS } from './proteins';
import type { Ingredient } from './shelf';

export type { Ingredient, PriceTier, Role } from './shelf';

export const INGREDIENTS = { ...PRODUCE, ...PROTEINS, ...CUPBOARD };

export type IngredientId = keyof typeof INGREDIENTS;

/** A printed plan names its foods, and every name is unique. */
export const INGREDIENT_BY_NAME: ReadonlyMap<string, Ingredient> = new Map(
  Object.values(INGREDIENTS).map((ingredient) => [ingredient.name, ingredient]),
);

/**
 * What a cook uses when an ingredient is ruled out, best first. Each is cooked the same way and
 * goes by the same word in a method. `null` means that the dish works without it.
 */
export const STAND_INS: Partial<Record<IngredientId, readonly (IngredientId | null)[]>> = {
  oats: ['glutenFreeOats'],
  pasta: ['glutenFreePasta'],
  wholePasta: ['glutenFreePasta'],
  eggNoodles: ['riceNoodles'],
  bread: ['ryeBread', 'glutenFreeBread'],
  wrap: ['cornTortilla'],
  soySauce: ['tamari'],
  milk: ['soyMilk', 'almondMilk'],
  whey: ['soyProtein'],
  oil: ['oliveOil'],
  oliveOil: ['oil'],
  salt: [null],
  blackPepper: [null],
};
