import { generateMealPlan } from '../generateMealPlan';

export function planOf(result) {
  if (!result.ok) throw new Error(result.message);
  return result.plan;
}

export function makePlan(request = {}, proposal = undefined) {
  const defaults = { calories: 2000, restrictions: [], budget: 'medium', seed: 1 };
  return planOf(generateMealPlan({ ...defaults, ...request }, proposal, new Date(0)));
}

export const mealsOf = (plan) => plan.days.flatMap((day) => day.meals);
export const itemsOf = (plan) => mealsOf(plan).flatMap((meal) => meal.items);
export const foodsOf = (plan) =>
  itemsOf(plan)
    .map((item) => item.food)
    .join('\n');
