export { dinnerShortlist, type ShortlistedDinner } from './dinnerShortlist';
export { CUISINES, type Cuisine } from './food/dishes';
export { FOOD_TERMS, type FoodTerm } from './food/foodTerms';
export { readRestrictions, type Reading } from './freeText/readRestrictions';
export { generateMealPlan, type ModelProposal } from './generateMealPlan';
export { MEAL_QUESTIONS } from './model/questions';
export { planMeals } from './model/planMeals';
export {
  DIETS,
  HEALTH_FLAGS,
  mergePreferences,
  preferencesSchema,
  type Preferences,
} from './preferences';
export type { MealPlanResult, NoPlan, NoPlanCause } from './result';
export { redoDay, swapMeal } from './reviseMealPlan';
export { validateMenu } from './validator/validateMenu';
