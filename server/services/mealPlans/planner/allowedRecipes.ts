import { DISHES, type Dish } from '../food/dishes';
import { DISH_KIND_NAMES, DISH_KINDS, type FoodTerm } from '../food/foodTerms';
import { INGREDIENTS, STAND_INS, type Ingredient, type IngredientId } from '../food/ingredients';
import type { Diet, Preferences } from '../preferences';

/** A dish as this user would cook it, with any stand-ins in place. */
export interface Recipe {
  dish: Dish;
  name: string;
  method: string[];
  lines: { ingredient: Ingredient; grams: number }[];
  tags: ReadonlySet<FoodTerm>;
}

const FORBIDDEN_BY_DIET: Record<Diet, readonly FoodTerm[]> = {
  vegetarian: ['meat', 'seafood', 'animal rennet'],
  vegan: ['meat', 'seafood', 'milk', 'eggs', 'honey'],
  pescatarian: ['meat', 'animal rennet'],
  'lactose-free': ['milk'],
  'gluten-free': ['gluten'],
  halal: ['pork', 'alcohol', 'animal rennet'],
  kosher: ['pork', 'shellfish', 'animal rennet'],
};

/** Stand-ins that a method must call by their own name. */
const RENAMED_IN_METHOD: Partial<Record<IngredientId, [string, string]>> = {
  soyMilk: ['milk', 'soy milk'],
  almondMilk: ['milk', 'almond milk'],
  tamari: ['soy sauce', 'tamari'],
};

export function forbiddenTerms({ diets, exclusions }: Preferences): Set<FoodTerm> {
  return new Set([...exclusions, ...diets.flatMap((diet) => FORBIDDEN_BY_DIET[diet])]);
}

function adapt(dish: Dish, isAllowed: (id: IngredientId) => boolean): Recipe | null {
  const lines: Recipe['lines'] = [];
  let replacesStarch = false;
  let method = [...dish.method];
  for (const [written, grams] of dish.recipe) {
    const used = [written, ...(STAND_INS[written] ?? [])].find(
      (id) => id === null || isAllowed(id),
    );
    if (used === undefined) return null;
    if (used === null) continue;
    lines.push({ ingredient: INGREDIENTS[used], grams });
    if (used === written) continue;
    const renamed = RENAMED_IN_METHOD[used];
    if (renamed) method = method.map((step) => step.replaceAll(...renamed));
    replacesStarch ||= INGREDIENTS[written].role === 'starch';
  }
  const kinds = DISH_KIND_NAMES.filter((kind) => DISH_KINDS[kind].test(dish.name));
  const tags = new Set([...kinds, ...lines.flatMap(({ ingredient }) => [...ingredient.tags])]);
  const name = replacesStarch && !tags.has('gluten') ? `${dish.name} (gluten-free)` : dish.name;
  return { dish, name, method, lines, tags };
}

/** Every dish that is safe for these preferences. */
export function allowedRecipes(preferences: Preferences): Recipe[] {
  const forbidden = [...forbiddenTerms(preferences)];
  const isClear = (tags: ReadonlySet<FoodTerm>): boolean =>
    !forbidden.some((term) => tags.has(term));
  const breaksKosher = ({ tags }: Recipe): boolean =>
    preferences.diets.includes('kosher') &&
    tags.has('meat') &&
    (tags.has('milk') || tags.has('fish'));

  return DISHES.filter(({ cuisine }) => !cuisine || !preferences.avoidedCuisines.includes(cuisine))
    .flatMap((dish) => adapt(dish, (id) => isClear(INGREDIENTS[id].tags)) ?? [])
    .filter((recipe) => isClear(recipe.tags) && !breaksKosher(recipe));
}
