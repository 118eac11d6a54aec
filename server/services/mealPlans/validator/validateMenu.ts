import type { Macros, Meal, MealItem, MealPlan, MenuDay } from '@shared/meals/mealPlan';
import { DISH_BY_ID } from '../food/dishes';
import type { Preferences } from '../preferences';
import { checkBalance } from './balance';
import type { Finding, HardRule, SoftRule, Verdict } from './findings';
import { checkItem, recompute } from './items';
import { brokenRestrictions } from './restrictions';

const CALORIE_TOLERANCE = 0.02;
const MAX_MEAL_KCAL = 1250;
const MAX_MEAL_GRAMS = 1100;
const MIN_DIFFERENT_DISHES = 16;

const itemsOf = ({ meals }: MenuDay): MealItem[] => meals.flatMap(({ items }) => items);

function checkTotals(
  label: string,
  printed: { kcal: number; macros: Macros },
  items: readonly MealItem[],
): Finding<HardRule>[] {
  const nutrients = Object.keys(printed.macros) as (keyof Macros)[];
  const wrong: string[] = nutrients.filter(
    (nutrient) => Math.abs(recompute(items, nutrient) - printed.macros[nutrient]) > 0.501,
  );
  if (items.reduce((sum, { kcal }) => sum + kcal, 0) !== printed.kcal) wrong.push('kcal');
  return wrong.map((figure) => ({
    rule: 'figures',
    detail: `${label}: ${figure} does not add up`,
  }));
}

function checkMeal(meal: Meal, preferences: Preferences): Finding<HardRule>[] {
  const findings = [...meal.items.flatMap(checkItem), ...checkTotals(meal.name, meal, meal.items)];
  if (!DISH_BY_ID.has(meal.dishId))
    findings.push({ rule: 'food', detail: `${meal.name} is not a known dish` });
  for (const restriction of brokenRestrictions(meal, preferences)) {
    findings.push({ rule: 'restriction', detail: `${meal.name} breaks "${restriction}"` });
  }
  const grams = meal.items.reduce((sum, item) => sum + item.grams, 0);
  if (recompute(meal.items, 'kcal') > MAX_MEAL_KCAL || grams > MAX_MEAL_GRAMS) {
    findings.push({ rule: 'portion', detail: `${meal.name} is too big for one plate` });
  }
  return findings;
}

function checkDay(day: MenuDay, calories: number, preferences: Preferences): Finding<HardRule>[] {
  const findings = [
    ...day.meals.flatMap((meal) => checkMeal(meal, preferences)),
    ...checkTotals('The day', day, itemsOf(day)),
  ];
  const kcal = recompute(itemsOf(day), 'kcal');
  if (Math.abs(kcal - calories) > calories * CALORIE_TOLERANCE) {
    findings.push({
      rule: 'calories',
      detail: `${Math.round(kcal)} kcal is not within 2% of ${calories}`,
    });
  }
  if (new Set(day.meals.map(({ dishId }) => dishId)).size < day.meals.length) {
    findings.push({ rule: 'repeat', detail: 'A dish is served twice' });
  }
  if (
    !['breakfast', 'lunch', 'dinner'].every((slot) => day.meals.some((meal) => meal.slot === slot))
  ) {
    findings.push({ rule: 'shape', detail: 'A main meal is missing' });
  }
  return findings;
}

function checkVariety(days: readonly MenuDay[]): Finding<SoftRule>[] {
  const meals = days.flatMap((day) => day.meals);
  const mains = meals.filter(({ slot }) => slot === 'lunch' || slot === 'dinner');
  const findings: Finding<SoftRule>[] = [];
  if (mains.some((meal) => mains.filter(({ dishId }) => dishId === meal.dishId).length > 2)) {
    findings.push({ rule: 'variety', detail: 'some lunches or dinners come more than twice' });
  }
  if (new Set(meals.map(({ dishId }) => dishId)).size < MIN_DIFFERENT_DISHES) {
    findings.push({
      rule: 'variety',
      detail: `the week has fewer than ${MIN_DIFFERENT_DISHES} different dishes`,
    });
  }
  return findings;
}

/** Checks a menu from what is printed on it. It shares the food tables with the planner, and no logic. */
export function validateMenu(
  { calories, days }: Pick<MealPlan, 'calories' | 'days'>,
  preferences: Preferences,
): Verdict {
  const onEachDay = <Rule>(check: (day: MenuDay) => Finding<Rule>[]): Finding<Rule>[] =>
    days.flatMap((day) => check(day).map((finding) => ({ ...finding, day: day.day })));

  const violations = onEachDay((day) => checkDay(day, calories, preferences));
  if (days.map(({ day }) => day).join('') !== '1234567')
    violations.push({ rule: 'shape', detail: 'Days must run 1 to 7' });
  return {
    violations,
    shortfalls: [...onEachDay((day) => checkBalance(itemsOf(day))), ...checkVariety(days)],
  };
}
