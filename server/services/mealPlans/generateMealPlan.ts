import { isDeepStrictEqual } from 'node:util';
import type { MenuDay, SavedPreferences } from '@shared/meals/mealPlan';
import { isPresetRestriction, type MealPlanRequest } from '@shared/meals/request';
import { AI_DISCLAIMER } from '@shared/plans/disclaimer';
import { bounded } from '../plans/noteText';
import { bestDraft } from './bestDraft';
import { readRestrictions } from './freeText/readRestrictions';
import { cautionsFor, restrictionLabels, understoodNotes, type FullReading } from './notes';
import { openingsFor, type Brief } from './planner/candidates';
import { planWeek } from './planner/planWeek';
import { seededRandom } from '../plans/random';
import { mergePreferences, type Preferences } from './preferences';
import { noPlan, type MealPlanResult } from './result';

/** What a language model proposes. None of it is trusted. */
export interface ModelProposal {
  /** Added to what the word list read. */
  preferences?: Partial<SavedPreferences>;
  /** Served once each, where the rules allow. */
  dinnerIds?: readonly string[];
  /** Entries of the word list's `notUnderstood` that the model did read. */
  explainedPhrases?: readonly string[];
}

/** The word list always reads the text, so that a proposal can only add to it. */
export function readRequest(
  { calories, budget, restrictions }: MealPlanRequest,
  proposal: ModelProposal = {},
): Brief & FullReading {
  const { preferences, remarks, notUnderstood } = readRestrictions(restrictions);
  const explained = notUnderstood.filter((phrase) => proposal.explainedPhrases?.includes(phrase));
  return {
    calories,
    budget,
    remarks,
    preferences: mergePreferences(preferences, proposal.preferences ?? {}),
    notUnderstood: notUnderstood.filter((phrase) => !explained.includes(phrase)),
    readByModel: explained,
  };
}

/** The tick boxes alone always leave room for every rule, so only more than that excuses a miss. */
function goesBeyondPresets({
  diets,
  exclusions,
  avoidedCuisines,
  maxMinutes,
}: Preferences): boolean {
  return (
    !diets.every(isPresetRestriction) ||
    exclusions.length + avoidedCuisines.length > 0 ||
    maxMinutes !== null
  );
}

/** Plans a week. The same request, seed and proposal give the same menu. */
export function generateMealPlan(
  request: MealPlanRequest & { seed: number },
  proposal?: ModelProposal,
  now: Date = new Date(),
): MealPlanResult {
  const brief = readRequest(request, proposal);
  const { calories, budget, preferences } = brief;
  const openings = openingsFor(brief);
  const advice = `with these restrictions: ${restrictionLabels(preferences).join(', ').toLowerCase()}. Try removing one.`;

  const unfilled = openings.find(({ candidates }) => candidates.length === 0);
  if (unfilled)
    return noPlan(
      'no_safe_dishes',
      `No ${unfilled.slot.replace('_', ' ')} of the right size is safe ${advice}`,
    );

  const order = { calories, openings, random: seededRandom(request.seed) };
  let weekWithoutPicks: MenuDay[] | null = null;
  const draft = bestDraft(brief, [
    () => planWeek({ ...order, preferredDinnerIds: proposal?.dinnerIds }),
    () => planWeek({ ...order, preferredDinnerIds: proposal?.dinnerIds }),
    () => (weekWithoutPicks = planWeek(order)),
  ]);
  if (!draft || (draft.shortfalls.length > 0 && !goesBeyondPresets(preferences))) {
    return noPlan(
      'rules_unmet',
      `Too few dishes are left to make days of ${calories} kcal ${advice}`,
    );
  }

  const { days, shortfalls } = draft;
  const servesPickedDinner =
    days !== weekWithoutPicks &&
    days.some(({ meals }) =>
      meals.some(({ slot, dishId }) => slot === 'dinner' && proposal?.dinnerIds?.includes(dishId)),
    );
  const followsModelReading = !isDeepStrictEqual(preferences, readRequest(request).preferences);
  return {
    ok: true,
    plan: {
      calories,
      restrictions: [...request.restrictions],
      budget,
      createdAt: now.toISOString(),
      days,
      preferences,
      madeWith: servesPickedDinner || followsModelReading ? 'model' : 'planner',
      understood: understoodNotes(brief),
      notUnderstood: bounded(brief.notUnderstood),
      cautions: cautionsFor({ calories, days }, brief, shortfalls),
      disclaimer: AI_DISCLAIMER,
    },
  };
}
