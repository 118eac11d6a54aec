import * as z from 'zod';
import type { SavedPreferences } from '@shared/meals/mealPlan';
import { PRESET_RESTRICTIONS } from '@shared/meals/request';
import { union } from '../plans/vocabulary';
import { CUISINES } from './food/dishes';
import { FOOD_TERMS } from './food/foodTerms';

export const DIETS = [...PRESET_RESTRICTIONS, 'pescatarian', 'halal', 'kosher'] as const;
export type Diet = (typeof DIETS)[number];

export const HEALTH_FLAGS = [
  'allergy',
  'pregnancy',
  'diabetes',
  'kidney disease',
  'eating disorder',
  'other condition',
] as const;
export type HealthFlag = (typeof HEALTH_FLAGS)[number];

/** The closed vocabulary that free text is read into, by the word list or by a language model. */
export const preferencesSchema = z.object({
  diets: z.array(z.enum(DIETS)),
  exclusions: z.array(z.enum(FOOD_TERMS)),
  likes: z.array(z.enum(FOOD_TERMS)),
  cuisines: z.array(z.enum(CUISINES)),
  avoidedCuisines: z.array(z.enum(CUISINES)),
  healthFlags: z.array(z.enum(HEALTH_FLAGS)),
  maxMinutes: z.int().min(1).max(240).nullable(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export function noPreferences(): Preferences {
  return {
    diets: [],
    exclusions: [],
    likes: [],
    cuisines: [],
    avoidedCuisines: [],
    healthFlags: [],
    maxMinutes: null,
  };
}

/**
 * Adds to `base` and never lifts a restriction: a like that is also excluded is dropped, the
 * shorter cooking time wins, and anything outside the vocabulary is ignored.
 */
export function mergePreferences(base: Preferences, added: Partial<SavedPreferences>): Preferences {
  const exclusions = union(FOOD_TERMS, base.exclusions, added.exclusions);
  const avoidedCuisines = union(CUISINES, base.avoidedCuisines, added.avoidedCuisines);
  const times = [base.maxMinutes, added.maxMinutes].filter(
    (minutes): minutes is number =>
      preferencesSchema.shape.maxMinutes.unwrap().safeParse(minutes).success,
  );
  return {
    diets: union(DIETS, base.diets, added.diets),
    exclusions,
    likes: union(FOOD_TERMS, base.likes, added.likes).filter((term) => !exclusions.includes(term)),
    cuisines: union(CUISINES, base.cuisines, added.cuisines).filter(
      (cuisine) => !avoidedCuisines.includes(cuisine),
    ),
    avoidedCuisines,
    healthFlags: union(HEALTH_FLAGS, base.healthFlags, added.healthFlags),
    maxMinutes: times.length > 0 ? Math.min(...times) : null,
  };
}
