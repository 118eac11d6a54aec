import { scorePhrases, type ReaderScore } from '../../../plans/scorePhrases';
import { DISH_KIND_NAMES } from '../../food/foodTerms';
import { INGREDIENTS } from '../../food/ingredients';
import { forbiddenTerms } from '../../planner/allowedRecipes';
import { mergePreferences, noPreferences, type Preferences } from '../../preferences';

export type { ReaderScore };

export interface LabelledPhrase extends Partial<Preferences> {
  text: string;
  /** Some of it is outside the vocabulary, and must be reported as not understood. */
  unclear?: boolean;
}

export type Reader = (
  text: string,
) => Promise<{ preferences: Preferences; notUnderstood: readonly string[] }>;

/** Readings are compared by what they do, so "no gluten" equals the gluten-free diet. */
function safeguardsOf(preferences: Preferences): string[] {
  const forbidden = forbiddenTerms(preferences);
  return [
    ...Object.values(INGREDIENTS)
      .filter(({ tags }) => [...tags].some((tag) => forbidden.has(tag)))
      .map(({ name }) => name),
    ...DISH_KIND_NAMES.filter((kind) => forbidden.has(kind)),
    ...preferences.diets.filter((diet) => diet === 'halal' || diet === 'kosher'),
    ...preferences.healthFlags.filter((flag) => flag !== 'allergy'),
  ];
}

function wishesOf({ likes, cuisines, avoidedCuisines, maxMinutes }: Preferences): string {
  return JSON.stringify([
    ...[likes, cuisines, avoidedCuisines].map((list) => [...list].sort()),
    maxMinutes,
  ]);
}

export function scoreReader(
  read: Reader,
  phrases: readonly LabelledPhrase[],
): Promise<ReaderScore> {
  const expected = (phrase: LabelledPhrase): Preferences =>
    mergePreferences(noPreferences(), phrase);
  return scorePhrases({ read, expected, safeguardsOf, wishesOf }, phrases);
}
