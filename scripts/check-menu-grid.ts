// Plans a week for every calorie level, set of tick boxes and budget, and checks each one.
// Usage: npx tsx scripts/check-menu-grid.ts [calorie step, default 100] [first seed, default 1]
import { mealPlanSchema, type MealItem, type MealPlan } from '@shared/meals/mealPlan';
import {
  BUDGETS,
  MAX_CALORIES,
  MIN_CALORIES,
  PRESET_RESTRICTIONS,
  type MealPlanRequest,
} from '@shared/meals/request';
import {
  generateMealPlan,
  redoDay,
  swapMeal,
  validateMenu,
  readRestrictions,
  type MealPlanResult,
} from '../server/services/mealPlans';
import { INGREDIENT_BY_NAME } from '../server/services/mealPlans/food/ingredients';
import { recompute } from '../server/services/mealPlans/validator/items';
import { gridArguments, mean, percent, printGrid, quantile } from './grid';

const { step: calorieStep, firstSeed } = gridArguments('calorie', 100);
let seed = firstSeed;

const RESTRICTION_SETS = Array.from({ length: 2 ** PRESET_RESTRICTIONS.length }, (_, bits) =>
  PRESET_RESTRICTIONS.filter((_preset, index) => bits & (1 << index)),
);

const itemsOf = (days: MealPlan['days']): MealItem[] =>
  days.flatMap(({ meals }) => meals.flatMap(({ items }) => items));
const spread = (values: readonly number[]): string =>
  `least ${quantile(values, 0)}, median ${quantile(values, 0.5)}, most ${quantile(values, 1)}`;

function priceOf({ days }: MealPlan): number {
  return itemsOf(days).reduce(
    (sum, { food, grams }) => sum + ((INGREDIENT_BY_NAME.get(food)?.usdPerKg ?? 0) * grams) / 1000,
    0,
  );
}

const failures: string[] = [];
const plans: MealPlan[] = [];
const milliseconds: number[] = [];
const priceSteps: number[] = [];

function checked(label: string, request: MealPlanRequest, result: MealPlanResult): MealPlan | null {
  const where = `${label} ${JSON.stringify(request)}`;
  if (!result.ok) {
    failures.push(`${where}: ${result.message}`);
    return null;
  }
  const plan = mealPlanSchema.parse(result.plan);
  const { violations, shortfalls } = validateMenu(
    plan,
    readRestrictions(request.restrictions).preferences,
  );
  failures.push(...[...violations, ...shortfalls].map(({ detail }) => `${where}: ${detail}`));
  return plan;
}

function checkCell(request: MealPlanRequest & { seed: number }): number {
  const started = performance.now();
  const result = generateMealPlan(request);
  milliseconds.push(performance.now() - started);
  const plan = checked('week', request, result);
  if (!plan) return NaN;
  plans.push(plan);
  const revision = { plan, seed: request.seed, day: 1 + (plans.length % 7) };
  const mealIndex = Math.floor(plans.length / 7) % (plan.days[0]?.meals.length ?? 1);
  checked('swap', request, swapMeal({ ...revision, mealIndex }));
  checked('redo', request, redoDay(revision));
  return priceOf(plan);
}

for (let calories = MIN_CALORIES; calories <= MAX_CALORIES; calories += calorieStep) {
  for (const restrictions of RESTRICTION_SETS) {
    const [low = NaN, medium = NaN, high = NaN] = BUDGETS.map((budget) =>
      checkCell({ calories, restrictions, budget, seed: seed++ }),
    );
    priceSteps.push(medium / low, high / medium);
    if (!(low < medium && medium < high))
      failures.push(`${calories} [${restrictions}]: budgets are out of order`);
  }
}

const calorieErrors = plans.flatMap(({ days, calories }) =>
  days.map((day) => Math.abs(recompute(itemsOf([day]), 'kcal') / calories - 1)),
);
const pricePerDay = (budget: string): string =>
  `${budget} $${mean(plans.filter((plan) => plan.budget === budget).map((plan) => (priceOf(plan) / 7) * (2000 / plan.calories))).toFixed(2)}`;

const results = {
  'Weeks planned, each with a swap and a redo': `${plans.length} of ${milliseconds.length}`,
  'Refusals, broken rules and budgets out of order': failures.length,
  'Daily calorie error': `mean ${percent(mean(calorieErrors))}, worst ${percent(quantile(calorieErrors, 1))}`,
  'Different dishes a week': spread(
    plans.map(
      ({ days }) => new Set(days.flatMap(({ meals }) => meals.map(({ dishId }) => dishId))).size,
    ),
  ),
  'Foods to buy, less spices': spread(
    plans.map(
      ({ days }) =>
        new Set(
          itemsOf(days)
            .filter(({ aisle }) => aisle !== 'Spices')
            .map(({ food }) => food),
        ).size,
    ),
  ),
  'Largest meal': `${quantile(
    plans.flatMap(({ days }) => days.flatMap(({ meals }) => meals.map(({ kcal }) => kcal))),
    1,
  )} kcal`,
  'Price of 2,000 kcal': BUDGETS.map(pricePerDay).join(', '),
  'Price rise to the next budget': `median ${percent(quantile(priceSteps, 0.5) - 1)}, least ${percent(quantile(priceSteps, 0) - 1)}`,
  'Time to plan a week': `median ${quantile(milliseconds, 0.5).toFixed(0)} ms, p95 ${quantile(milliseconds, 0.95).toFixed(0)} ms`,
};
printGrid(results, failures);
