import { setImmediate as nextTurn } from 'node:timers/promises';
import type { MealPlan } from '@shared/meals/mealPlan';
import type { MealPlanRequest } from '@shared/meals/request';
import type { Engine } from '../../languageModel';
import { dinnerShortlist } from '../dinnerShortlist';
import { generateMealPlan, readRequest } from '../generateMealPlan';
import type { MealPlanResult } from '../result';
import { pickDinners } from './pickDinners';
import { readWithModel } from './readWithModel';

/** Dinners picked for taste share fewer ingredients than the planner's own. */
const MAX_SHOPPING_GROWTH = 1.1;

function foodsToBuy({ days }: MealPlan): number {
  const items = days.flatMap(({ meals }) => meals.flatMap((meal) => meal.items));
  return new Set(items.map(({ food }) => food)).size;
}

/** Every miss on balance, variety, likes or time is a caution, so a new one means a worse week. */
function isNoWorse(plan: MealPlan, other: MealPlan): boolean {
  return (
    plan.cautions.every((caution) => other.cautions.includes(caution)) &&
    foodsToBuy(plan) <= MAX_SHOPPING_GROWTH * foodsToBuy(other)
  );
}

/** The planner's own menu, improved by each of the model's proposals that does no harm. */
export async function planMeals(
  request: MealPlanRequest & { seed: number },
  engine: Engine,
  signal: AbortSignal,
): Promise<MealPlanResult> {
  const alone = generateMealPlan(request);
  // A model can only add restrictions, so it cannot rescue a refusal.
  if (!alone.ok || engine.state() !== 'ready') return alone;

  return engine.consult(signal, async (ask) => {
    const proposed = await readWithModel(request.restrictions, ask);
    const attempt = generateMealPlan(request, proposed);
    // A reading that leaves no menu is dropped, and its phrases stay not understood.
    const [reading, read] = attempt.ok ? [proposed, attempt] : [{}, alone];

    const shortlist = dinnerShortlist(request, reading.preferences);
    const dinnerIds = await pickDinners(shortlist, readRequest(request, reading).preferences, ask);
    for (let count = dinnerIds.length; count > 0; count -= 1) {
      const picked = generateMealPlan(request, {
        ...reading,
        dinnerIds: dinnerIds.slice(0, count),
      });
      if (picked.ok && isNoWorse(picked.plan, read.plan)) return picked;
      // Planning is synchronous, and other requests are waiting.
      await nextTurn();
    }
    return read;
  });
}
