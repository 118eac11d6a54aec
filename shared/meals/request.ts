import * as z from 'zod';

export const MIN_CALORIES = 1200;
export const MAX_CALORIES = 4500;
export const MAX_FREE_TEXT_LENGTH = 500;
const MAX_RESTRICTIONS = 24;

export const BUDGETS = ['low', 'medium', 'high'] as const;
export type Budget = (typeof BUDGETS)[number];

/** The form's tick boxes. Any other string among the restrictions is the user's free text. */
export const PRESET_RESTRICTIONS = ['vegetarian', 'vegan', 'lactose-free', 'gluten-free'] as const;
export type PresetRestriction = (typeof PRESET_RESTRICTIONS)[number];

export function isPresetRestriction(restriction: string): restriction is PresetRestriction {
  return PRESET_RESTRICTIONS.some((preset) => preset === restriction);
}

export function freeTextOf(restrictions: readonly string[]): string[] {
  return restrictions.filter((restriction) => !isPresetRestriction(restriction));
}

const CALORIES_MESSAGE = 'Daily calories must be a whole number from 1,200 to 4,500.';

export const seedSchema = z.int();

export const mealPlanRequestSchema = z.object({
  calories: z
    .int(CALORIES_MESSAGE)
    .min(MIN_CALORIES, CALORIES_MESSAGE)
    .max(MAX_CALORIES, CALORIES_MESSAGE),
  restrictions: z
    .array(z.string())
    .max(MAX_RESTRICTIONS, `Give at most ${MAX_RESTRICTIONS} restrictions.`)
    .refine(
      (restrictions) => freeTextOf(restrictions).join('').length <= MAX_FREE_TEXT_LENGTH,
      `Other restrictions can be at most ${MAX_FREE_TEXT_LENGTH} characters.`,
    ),
  budget: z.enum(BUDGETS, 'Budget must be low, medium or high.'),
  seed: seedSchema.optional(),
});

export type MealPlanRequest = z.infer<typeof mealPlanRequestSchema>;
