import type { MenuDay, RedoDayRequest, SwapMealRequest } from '@shared/meals/mealPlan';
import { AI_DISCLAIMER } from '@shared/plans/disclaimer';
import { bestDraft } from './bestDraft';
import { readRequest } from './generateMealPlan';
import { cautionsFor, understoodNotes } from './notes';
import { openingsFor, type Opening } from './planner/candidates';
import { planDay } from './planner/planDay';
import { seededRandom } from '../plans/random';
import { openingsForRedo, openingsForSwap } from './planner/revisions';
import { noPlan, type MealPlanResult } from './result';
import { validateMenu } from './validator/validateMenu';

type Narrowing = (openings: readonly Opening[], present: MenuDay) => Opening[];

const dishesOf = ({ meals }: MenuDay): string => meals.map(({ dishId }) => dishId).join();

/** Replans one day, trying each narrowing in turn. The result is never worse than the plan sent. */
function revise(
  { plan, day, seed }: RedoDayRequest & { seed: number },
  narrowings: readonly Narrowing[],
  refusal: string,
): MealPlanResult {
  // The saved preferences hold what a language model added; the text is read again on top of them.
  const explainedPhrases = readRequest(plan).notUnderstood.filter(
    (phrase) => plan.madeWith === 'model' && !plan.notUnderstood.includes(phrase),
  );
  const brief = {
    ...readRequest(plan, { preferences: plan.preferences, explainedPhrases }),
    notUnderstood: plan.notUnderstood,
  };
  const before = validateMenu(plan, brief.preferences);
  const present = plan.days[day - 1];
  if (!present || before.violations.length > 0) {
    return noPlan(
      'invalid_plan',
      'This plan no longer matches our recipes and rules. Generate a new one.',
    );
  }

  const openings = openingsFor(brief);
  const order = {
    day,
    calories: plan.calories,
    otherDays: plan.days.filter((other) => other !== present),
    random: seededRandom(seed),
  };
  const drafts = narrowings.map((narrow) => (): MenuDay[] | null => {
    const revised = planDay({ ...order, openings: narrow(openings, present) });
    if (!revised || dishesOf(revised) === dishesOf(present)) return null;
    return plan.days.map((other) => (other === present ? revised : other));
  });
  const draft = bestDraft(brief, drafts, before.shortfalls.length);
  if (!draft || draft.shortfalls.length > before.shortfalls.length)
    return noPlan('no_alternative', refusal);

  const { days, shortfalls } = draft;
  return {
    ok: true,
    plan: {
      ...plan,
      days,
      preferences: brief.preferences,
      understood: understoodNotes(brief),
      cautions: cautionsFor({ calories: plan.calories, days }, brief, shortfalls),
      disclaimer: AI_DISCLAIMER,
    },
  };
}

/** Replaces one meal. The day's other meals are resized only if no dish fits without that. */
export function swapMeal(request: SwapMealRequest & { seed: number }): MealPlanResult {
  const narrowings = [false, true, true].map(
    (mayResizeOthers): Narrowing =>
      (openings, present) =>
        openingsForSwap(openings, present, request.mealIndex, mayResizeOthers),
  );
  return revise(
    request,
    narrowings,
    'No other dish fits this meal and your restrictions. Try redoing the day.',
  );
}

/** Replaces a day's meals, leaving the other days as they are. */
export function redoDay(request: RedoDayRequest & { seed: number }): MealPlanResult {
  const narrowings = [openingsForRedo, openingsForRedo, openingsForRedo];
  return revise(request, narrowings, 'Your restrictions leave no other way to plan this day.');
}
