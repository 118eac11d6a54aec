export { readRestrictions } from './freeText/readRestrictions';
export { generateMealPlan } from './generateMealPlan';
export { MEAL_QUESTIONS } from './model/questions';
export { planMeals } from './model/planMeals';
export type { MealPlanResult } from './result';
export { redoDay, swapMeal } from './reviseMealPlan';
export { validateMenu } from './validator/validateMenu';
