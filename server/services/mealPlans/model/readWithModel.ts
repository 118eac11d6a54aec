import type { Ask } from '../../languageModel';
import { agreedReadings } from '../../plans/agreedReading';
import { withGroups } from '../food/foodTerms';
import { readRestrictions } from '../freeText/readRestrictions';
import { tokenise } from '../freeText/tokens';
import type { ModelProposal } from '../generateMealPlan';
import { mergePreferences, noPreferences, type Preferences } from '../preferences';
import { agreement, beyond, saysNothing } from './agreement';
import { rewriteQuestion, subjectQuestion } from './questions';

function spoilsALike(base: Preferences, added: Preferences): boolean {
  const liked = withGroups(base.likes);
  return added.exclusions.some((term) => liked.has(term));
}

/**
 * Asks only about what the word list could not read. Each answer takes its phrase's place and the
 * whole text is read again, so "love chicken and ribeye" keeps its "love".
 */
export async function readWithModel(
  restrictions: readonly string[],
  ask: Ask,
): Promise<ModelProposal> {
  const base = readRestrictions(restrictions);
  function addedBy(phrase: string, replacement: string): Preferences {
    const reworded = restrictions.map((text) => text.replaceAll(phrase, () => replacement));
    return beyond(base.preferences, readRestrictions(reworded).preferences);
  }
  const interpreter = {
    tokenise,
    subjectQuestion,
    rewriteQuestion,
    addedBy,
    agreement,
    saysNothing,
  };
  const readings = (await agreedReadings(base.notUnderstood, interpreter, ask)).filter(
    ({ reading }) => !spoilsALike(base.preferences, reading),
  );
  const preferences = readings.reduce(
    (all, { reading }) => mergePreferences(all, reading),
    noPreferences(),
  );
  const explainedPhrases = readings.map(({ phrase }) => phrase);
  // With an allergy the model's exclusions are followed, but its word is not enough to drop a warning.
  const mentionsAllergy = [base.preferences, preferences].some(({ healthFlags }) =>
    healthFlags.includes('allergy'),
  );
  return { preferences, explainedPhrases: mentionsAllergy ? [] : explainedPhrases };
}
