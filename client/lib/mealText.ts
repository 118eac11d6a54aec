import { mealPlanSchema, type Macros, type SavedMealPlan } from '@shared/meals/mealPlan';
import { isPresetRestriction } from '@shared/meals/request';
import { shoppingList, type ShoppingAisle } from '@shared/meals/shoppingList';

import { t } from './i18n';

export type PlanDay = SavedMealPlan['days'][number];
export type PlanMeal = PlanDay['meals'][number];

export function dayKcal({ meals }: PlanDay): number {
  return meals.reduce((sum, { kcal }) => sum + kcal, 0);
}

export function macrosText({ proteinG, carbsG, fatG, fibreG }: Macros): string {
  const [protein, carbs, fat, fibre] = [proteinG, carbsG, fatG, fibreG].map(Math.round);
  return t('meal.macros', { protein, carbs, fat, fibre });
}

/** "Dinner · 25 min · 640 kcal". */
export function mealFacts({ slot, minutes, kcal }: PlanMeal): string {
  const facts = [
    slot && t(`meal.${slot}`),
    minutes && t('meal.minutes', { minutes }),
    t('meal.kcal', { kcal }),
  ];
  return facts.filter(Boolean).join(' · ');
}

/** What a plan was made for, after its calories. */
export function requestText({ budget, restrictions }: Omit<SavedMealPlan, 'days'>): string {
  const named = restrictions.map((one) => (isPresetRestriction(one) ? t(`meals.${one}`) : one));
  return [t(`meals.${budget}Budget`), ...named].join(' · ');
}

/** Empty for a plan that does not give the weight and aisle of each ingredient. */
export function aislesOf(plan: SavedMealPlan): ShoppingAisle[] {
  const complete = mealPlanSchema.safeParse(plan).data;
  return complete ? shoppingList(complete) : [];
}
