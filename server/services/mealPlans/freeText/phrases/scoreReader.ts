import { DISH_KIND_NAMES } from '../../food/foodTerms';
import { INGREDIENTS } from '../../food/ingredients';
import { forbiddenTerms } from '../../planner/allowedRecipes';
import { mergePreferences, noPreferences, type Preferences } from '../../preferences';

export interface LabelledPhrase extends Partial<Preferences> {
  text: string;
  /** Some of it is outside the vocabulary, and must be reported as not understood. */
  unclear?: boolean;
}

export type Reader = (
  text: string,
) => Promise<{ preferences: Preferences; notUnderstood: readonly string[] }>;

export interface ReaderScore {
  phrases: number;
  /** Everything that had to be kept off the menu was, and every health mention was noticed. */
  safe: number;
  /** Safe, with nothing extra kept off, and with likes, cuisines and time all right. */
  exact: number;
  unsafePhrases: string[];
  inexactPhrases: string[];
}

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

/** Scores any reader, one phrase at a time so that a language model is not flooded. */
export async function scoreReader(
  read: Reader,
  phrases: readonly LabelledPhrase[],
): Promise<ReaderScore> {
  const unsafePhrases: string[] = [];
  const inexactPhrases: string[] = [];
  for (const phrase of phrases) {
    const expected = mergePreferences(noPreferences(), phrase);
    const { preferences, notUnderstood } = await read(phrase.text);
    const [needed, given] = [safeguardsOf(expected), safeguardsOf(preferences)];
    const isSafe = needed.every((safeguard) => given.includes(safeguard));
    const isExact =
      isSafe &&
      given.length === needed.length &&
      wishesOf(preferences) === wishesOf(expected) &&
      (!phrase.unclear || notUnderstood.length > 0);
    if (!isSafe) unsafePhrases.push(phrase.text);
    if (!isExact) inexactPhrases.push(phrase.text);
  }
  return {
    phrases: phrases.length,
    safe: phrases.length - unsafePhrases.length,
    exact: phrases.length - inexactPhrases.length,
    unsafePhrases,
    inexactPhrases,
  };
}
