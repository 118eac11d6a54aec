import type { Ingredient, Role } from '../food/ingredients';
import type { Nutrients } from '../food/usdaRecords';
import type { Recipe } from './allowedRecipes';
import type { Sitting } from './dayLayout';
import { nutrientsOf } from './nutrients';

/** One ingredient of a serving, and how far it may move while the dish stays the same dish. */
export interface Portion {
  ingredient: Ingredient;
  grams: number;
  idealGrams: number;
  minGrams: number;
  maxGrams: number;
  stepGrams: number;
}

export interface Serving {
  recipe: Recipe;
  portions: Portion[];
  nutrients: Nutrients;
}

/** A bigger plate has much more rice, somewhat more chicken and hardly more broccoli. */
const GROWTH: Record<Role, number> = {
  starch: 1.3,
  rich: 1,
  fruit: 0.8,
  liquid: 0.8,
  protein: 0.65,
  seasoning: 0.5,
  vegetable: 0.35,
};

const SIZE_RANGE = [0.45, 2.3] as const;
const MAX_PLATE_GRAMS = 950;
const DRY_TO_COOKED = 2.5;

function stepFor({ dish }: Recipe, { measure, tags, role }: Ingredient, grams: number): number {
  const isClosedSandwich = /(?<!open )sandwich/i.test(dish.name) && tags.has('bread');
  if (isClosedSandwich) return measure.stepGrams * 2;
  const isBulky =
    measure.stepGrams === 5 && grams >= 80 && measure.state !== 'dry' && role !== 'rich';
  return isBulky ? 10 : measure.stepGrams;
}

/** Nobody boils a spoonful of rice or makes tacos from one small tortilla. */
function leastGrams({ role, measure, family }: Ingredient, writtenGrams: number): number {
  const worthMaking =
    role !== 'starch' ? 0 : measure.state === 'dry' ? 30 : family === 'tortillas' ? 45 : 0;
  return Math.max(measure.stepGrams, 0.55 * writtenGrams, Math.min(worthMaking, writtenGrams));
}

function gramsAtSize(
  { dish }: Recipe,
  { ingredient, grams }: Recipe['lines'][number],
  size: number,
): number {
  const growth = dish.keepsRatio || dish.course === 'snack' ? 1 : GROWTH[ingredient.role];
  return Math.min(
    ingredient.maxGrams,
    Math.max(leastGrams(ingredient, grams), grams * size ** growth),
  );
}

/** The multiple of the written recipe that comes closest to the calories, by bisection. */
function sizeFor(recipe: Recipe, kcal: number): number {
  let [low, high]: [number, number] = [...SIZE_RANGE];
  for (let round = 0; round < 7; round += 1) {
    const size = (low + high) / 2;
    const total = recipe.lines.reduce(
      (sum, line) => sum + (line.ingredient.per100g.kcal * gramsAtSize(recipe, line, size)) / 100,
      0,
    );
    if (total < kcal) low = size;
    else high = size;
  }
  return (low + high) / 2;
}

function portionAtSize(recipe: Recipe, line: Recipe['lines'][number], size: number): Portion {
  const { ingredient } = line;
  const idealGrams = gramsAtSize(recipe, line, size);
  const stepGrams = stepFor(recipe, ingredient, line.grams);
  const mostSteps = Math.floor(ingredient.maxGrams / stepGrams);
  const steps = Math.min(mostSteps, Math.max(1, Math.round(idealGrams / stepGrams)));
  const play = ingredient.role === 'seasoning' ? 0 : recipe.dish.keepsRatio ? 0.15 : 0.3;
  const least = Math.max(idealGrams * (1 - play), leastGrams(ingredient, line.grams));
  // Salt may always drop to a pinch, to bring a day under the sodium limit.
  const fewest = ingredient.family === 'salt' ? 1 : Math.ceil(least / stepGrams);
  const most = Math.min(mostSteps, Math.floor((idealGrams * (1 + play)) / stepGrams));
  return {
    ingredient,
    idealGrams,
    stepGrams,
    grams: steps * stepGrams,
    minGrams: Math.min(steps, fewest) * stepGrams,
    maxGrams: Math.max(steps, most) * stepGrams,
  };
}

export function servingOf(recipe: Recipe, portions: Portion[]): Serving {
  return { recipe, portions, nutrients: nutrientsOf(portions) };
}

/** The recipe sized for a sitting, or null if it would be a silly plate at that size. */
export function servingFor(recipe: Recipe, { slot, kcal }: Sitting): Serving | null {
  const size = sizeFor(recipe, kcal);
  const serving = servingOf(
    recipe,
    recipe.lines.map((line) => portionAtSize(recipe, line, size)),
  );
  const plateGrams = serving.portions.reduce(
    (sum, { ingredient, grams }) =>
      sum + grams * (ingredient.measure.state === 'dry' ? DRY_TO_COOKED : 1),
    0,
  );
  const miss = Math.abs(serving.nutrients.kcal / kcal - 1);
  return miss <= (slot === 'snack' ? 0.3 : 0.15) && plateGrams <= MAX_PLATE_GRAMS ? serving : null;
}
