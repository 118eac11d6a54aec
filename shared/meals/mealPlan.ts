import * as z from 'zod';
import { notesSchema } from '../plans/notes';
import { mealPlanRequestSchema, seedSchema } from './request';

export const DAYS_IN_PLAN = 7;
const MAX_MEALS_A_DAY = 7;

export const MEAL_SLOTS = ['breakfast', 'second_breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

/** In the order of a walk through a shop. */
export const AISLES = [
  'Fruit and vegetables',
  'Bakery',
  'Meat and fish',
  'Chilled',
  'Cans and jars',
  'Grains and pulses',
  'Nuts, seeds and dried fruit',
  'Oils, sauces and baking',
  'Spices',
  'Frozen',
] as const;
export type Aisle = (typeof AISLES)[number];

const nameSchema = z.string().min(1).max(100);
const kcalSchema = z.int().min(0).max(5000);
const nutrientSchema = z.number().min(0).max(20_000);

/** How a shop counts a food that is not bought by weight, and what one of them yields. */
const soldAsSchema = z.object({
  unit: z.enum(['piece', 'slice', 'clove', 'can', 'ml']),
  grams: z.number().min(0.5).max(2000),
});

const mealItemSchema = z.object({
  food: nameSchema,
  portion: nameSchema,
  kcal: kcalSchema,
  grams: z.number().positive().max(2000),
  /** The USDA SR28 record that the figures come from. */
  ndbNo: z.string().regex(/^\d{5}$/),
  aisle: z.enum(AISLES),
  soldAs: soldAsSchema.optional(),
});

const macrosSchema = z.object({
  proteinG: nutrientSchema,
  carbsG: nutrientSchema,
  fatG: nutrientSchema,
  saturatedFatG: nutrientSchema,
  fibreG: nutrientSchema,
  sodiumMg: nutrientSchema,
});

const mealSchema = z.object({
  name: nameSchema,
  slot: z.enum(MEAL_SLOTS),
  dishId: nameSchema,
  minutes: z.int().min(1).max(240),
  method: z.array(z.string().min(1).max(300)).min(1).max(10),
  kcal: kcalSchema,
  macros: macrosSchema,
  items: z.array(mealItemSchema).min(1).max(20),
});

const dayNumberSchema = z.int().min(1).max(DAYS_IN_PLAN);

const menuDaySchema = z.object({
  day: dayNumberSchema,
  kcal: kcalSchema,
  macros: macrosSchema,
  meals: z.array(mealSchema).min(3).max(MAX_MEALS_A_DAY),
});

// Plain strings, so that an older app still opens a plan after the server's vocabulary has grown.
const termsSchema = z.array(z.string().min(1).max(40)).max(250);

const savedPreferencesSchema = z.object({
  diets: termsSchema,
  exclusions: termsSchema,
  likes: termsSchema,
  cuisines: termsSchema,
  avoidedCuisines: termsSchema,
  healthFlags: termsSchema,
  maxMinutes: z.int().min(1).max(240).nullable(),
});

export const mealPlanSchema = z.object({
  ...mealPlanRequestSchema.omit({ seed: true }).shape,
  createdAt: z.iso.datetime({ offset: true }).max(40),
  days: z
    .array(menuDaySchema)
    .length(DAYS_IN_PLAN)
    .refine((days) => days.every(({ day }, index) => day === index + 1), 'Days must run 1 to 7.'),
  /** What was read from the restrictions, kept so that a later swap obeys all of it. */
  preferences: savedPreferencesSchema,
  ...notesSchema.shape,
});

const savedMealSchema = mealSchema
  .partial({ slot: true, dishId: true, minutes: true, method: true, macros: true })
  .extend({
    items: z.array(mealItemSchema.partial({ grams: true, ndbNo: true, aisle: true })).max(20),
  });

/** A plan as a record. One made elsewhere may hold no more than dishes, portions and calories. */
export const savedMealPlanSchema = mealPlanSchema
  .partial()
  .required({ calories: true, restrictions: true, budget: true, createdAt: true })
  .extend({
    days: z
      .array(
        menuDaySchema
          .partial({ kcal: true, macros: true })
          .extend({ meals: z.array(savedMealSchema).max(MAX_MEALS_A_DAY) }),
      )
      .length(DAYS_IN_PLAN),
  });

export const redoDayRequestSchema = z.object({
  plan: mealPlanSchema,
  day: dayNumberSchema,
  seed: seedSchema.optional(),
});

export const swapMealRequestSchema = redoDayRequestSchema
  .extend({ mealIndex: z.int().min(0) })
  .refine(({ plan, day, mealIndex }) => plan.days[day - 1]?.meals[mealIndex] !== undefined, {
    path: ['mealIndex'],
    message: 'That day has no such meal.',
  });

export type SoldAs = z.infer<typeof soldAsSchema>;
export type MealItem = z.infer<typeof mealItemSchema>;
export type Macros = z.infer<typeof macrosSchema>;
export type Meal = z.infer<typeof mealSchema>;
export type MenuDay = z.infer<typeof menuDaySchema>;
export type SavedPreferences = z.infer<typeof savedPreferencesSchema>;
export type MealPlan = z.infer<typeof mealPlanSchema>;
export type SavedMealPlan = z.infer<typeof savedMealPlanSchema>;
export type RedoDayRequest = z.infer<typeof redoDayRequestSchema>;
export type SwapMealRequest = z.infer<typeof swapMealRequestSchema>;
