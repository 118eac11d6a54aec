import type { MealSlot } from '@shared/meals/mealPlan';
import type { Budget } from '@shared/meals/request';
import type { Course } from '../food/dishes';
import { DISH_KIND_NAMES, type FoodTerm } from '../food/foodTerms';
import type { Ingredient } from '../food/ingredients';
import type { Preferences } from '../preferences';
import { allowedRecipes, forbiddenTerms, type Recipe } from './allowedRecipes';
import { sittingsFor, type Sitting } from './dayLayout';
import { servingFor, type Serving } from './serving';

export interface Brief {
  calories: number;
  budget: Budget;
  preferences: Preferences;
}

export interface Candidate {
  serving: Serving;
  /** How poorly it suits the brief, whatever else is on the menu. Lower is better. */
  mismatch: number;
  isLiked: boolean;
  proteins: FoodTerm[];
  /** What else makes the dish what it is: its kind, its fruit and its bulk. */
  traits: FoodTerm[];
}

/** A sitting with every dish that could fill it. */
export interface Opening extends Sitting {
  candidates: Candidate[];
}

/** What it costs to serve a dish of each course at a sitting; the dearer ones are last resorts. */
const COURSE_MISMATCH: Record<MealSlot, Partial<Record<Course, number>>> = {
  breakfast: { breakfast: 0, lunch: 7 },
  second_breakfast: { breakfast: 0, snack: 1, lunch: 7 },
  lunch: { lunch: 0, dinner: 1.2, breakfast: 7 },
  dinner: { dinner: 0, lunch: 2.5 },
  snack: { snack: 0, breakfast: 5 },
};

/** `priceRank` is where among the sitting's dishes a budget aims, from cheapest (0) to dearest (1). */
const BUDGET_AIMS: Record<Budget, { topTier: number; priceRank: number }> = {
  low: { topTier: 1, priceRank: 0 },
  medium: { topTier: 2, priceRank: 0.6 },
  high: { topTier: 3, priceRank: 1 },
};

function pricePerKcal({ portions, nutrients }: Serving): number {
  return (
    portions.reduce((sum, { ingredient, grams }) => sum + ingredient.usdPerKg * grams, 0) /
    nutrients.kcal
  );
}

function timeMismatch({ dish }: Recipe, slot: MealSlot, maxMinutes: number | null): number {
  if (maxMinutes !== null && dish.minutes > maxMinutes) return 12 + (dish.minutes - maxMinutes) / 5;
  // Nobody wants to stand at the hob for a snack or a second breakfast.
  const patience = { snack: 8, second_breakfast: 8, breakfast: 20, lunch: 30, dinner: 60 }[slot];
  return Math.min(1, Math.max(0, dish.minutes - patience) / 15);
}

const MEAT_SUBSTITUTES: readonly FoodTerm[] = ['tofu', 'tempeh', 'soy mince', 'seitan'];

/** Someone who eats meat expects it at most dinners, and tofu only now and then. */
function habitMismatch({ tags }: Recipe, slot: MealSlot, preferences: Preferences): number {
  if (forbiddenTerms(preferences).has('meat')) return 0;
  if (MEAT_SUBSTITUTES.some((term) => tags.has(term))) return 1.6;
  if (tags.has('meat') || tags.has('seafood')) return 0;
  return slot === 'dinner' ? 1.2 : slot === 'lunch' ? 0.4 : 0;
}

function traitsOf({ recipe, portions, nutrients }: Serving): FoodTerm[] {
  const prominent = portions.filter(
    ({ ingredient: { role, per100g }, grams }) =>
      role === 'fruit' ||
      (role !== 'protein' && (per100g.kcal * grams) / 100 > 0.2 * nutrients.kcal),
  );
  return [
    ...DISH_KIND_NAMES.filter((kind) => recipe.tags.has(kind)),
    ...prominent.map(({ ingredient }) => ingredient.family),
  ];
}

function toCandidate(
  serving: Serving,
  priceRank: number,
  slot: MealSlot,
  { budget, preferences }: Brief,
): Candidate {
  const { recipe, portions } = serving;
  const aim = BUDGET_AIMS[budget];
  const isWanted = ({ tags }: Pick<Ingredient, 'tags'>): boolean =>
    preferences.likes.some((term) => tags.has(term));
  const treats = portions.filter(({ ingredient }) => ingredient.priceTier > aim.topTier);
  const isLiked =
    isWanted(recipe) || preferences.cuisines.some((cuisine) => cuisine === recipe.dish.cuisine);
  // A favourite may break the budget's tier, along with whatever the dish needs beside it.
  const treatCost = treats.some(({ ingredient }) => isWanted(ingredient)) ? 0.2 : 2.5;
  return {
    serving,
    isLiked,
    mismatch:
      (COURSE_MISMATCH[slot][recipe.dish.course] ?? 0) +
      timeMismatch(recipe, slot, preferences.maxMinutes) +
      (isLiked ? 0 : habitMismatch(recipe, slot, preferences)) +
      treatCost * treats.length +
      (portions.some(({ ingredient }) => ingredient.priceTier >= aim.topTier) ? 0 : 0.8) +
      (budget === 'low' ? 1.2 : 2.2) * Math.abs(priceRank - aim.priceRank),
    proteins: portions
      .filter(({ ingredient }) => ingredient.role === 'protein')
      .map(({ ingredient }) => ingredient.family),
    traits: traitsOf(serving),
  };
}

function candidatesFor(sitting: Sitting, recipes: readonly Recipe[], brief: Brief): Candidate[] {
  return recipes
    .filter(({ dish }) => dish.course in COURSE_MISMATCH[sitting.slot])
    .flatMap((recipe) => servingFor(recipe, sitting) ?? [])
    .map((serving) => ({ serving, price: pricePerKcal(serving) }))
    .sort((a, b) => a.price - b.price)
    .map(({ serving }, rank, all) => toCandidate(serving, rank / all.length, sitting.slot, brief));
}

/** The sittings of a day under this brief. They are the same on every day of the week. */
export function openingsFor(brief: Brief): Opening[] {
  const recipes = allowedRecipes(brief.preferences);
  const bySlot = new Map<MealSlot, Candidate[]>();
  return sittingsFor(brief.calories).map((sitting) => {
    const candidates = bySlot.get(sitting.slot) ?? candidatesFor(sitting, recipes, brief);
    bySlot.set(sitting.slot, candidates);
    return { ...sitting, candidates };
  });
}
