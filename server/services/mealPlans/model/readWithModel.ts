import type { Ask } from '../../languageModel';
import { withGroups } from '../food/foodTerms';
import { readRestrictions, type Reading } from '../freeText/readRestrictions';
import { tokenise } from '../freeText/tokens';
import type { ModelProposal } from '../generateMealPlan';
import { mergePreferences, noPreferences, type Preferences } from '../preferences';
import { agreement, beyond, saysNothing } from './agreement';
import { rewriteQuestion, subjectQuestion } from './questions';

/** Each costs up to two questions. The rest stay not understood. */
const MAX_PHRASES = 3;
/** A longer phrase says more than a one-word answer could cover. */
const MAX_PHRASE_LENGTH = 60;

/** "no gouda please" and "cheese" give "no cheese please". */
function withUnknownWordsAs(phrase: string, replacement: string): string {
  const unknown = tokenise(phrase).filter(({ kind }) => kind === 'unknown');
  const [first, last] = [unknown[0], unknown.at(-1)];
  if (!first || !last) return phrase;
  return phrase.slice(0, first.start) + replacement + phrase.slice(last.start + last.text.length);
}

function isWorthAsking(phrase: string): boolean {
  const kinds = tokenise(phrase).map(({ kind }) => kind);
  // An exception to a ban is refused on purpose, and not for want of a word.
  return phrase.length <= MAX_PHRASE_LENGTH && kinds.includes('unknown') && kinds[0] !== 'except';
}

/** A model's words count only if the word list knows each one as it is spelt, and none is a number. */
function isPlain(words: string): boolean {
  const tokens = tokenise(words);
  return !/\d/.test(words) && tokens.every(({ kind, guessed }) => kind !== 'unknown' && !guessed);
}

function spoilsALike(base: Preferences, added: Preferences): boolean {
  const liked = withGroups(base.likes);
  return added.exclusions.some((term) => liked.has(term));
}

/**
 * Puts two separate answers in the phrase's place, one at a time, and lets the word list read the
 * whole text again. So "love chicken and ribeye" keeps its "love", and only what both say is kept.
 */
async function readPhrase(
  phrase: string,
  restrictions: readonly string[],
  base: Reading,
  ask: Ask,
): Promise<Preferences> {
  function addedBy(replacement: string): Preferences {
    const reworded = restrictions.map((text) => text.replaceAll(phrase, () => replacement));
    return beyond(base.preferences, readRestrictions(reworded).preferences);
  }

  const subject = (await ask(subjectQuestion(phrase)))?.subject;
  if (!subject || !isPlain(subject)) return noPreferences();
  const bySubject = addedBy(withUnknownWordsAs(phrase, subject));
  if (saysNothing(bySubject)) return noPreferences();

  const plain = (await ask(rewriteQuestion(phrase)))?.plain;
  if (!plain || !isPlain(plain)) return noPreferences();
  const agreed = agreement(bySubject, addedBy(plain));
  return spoilsALike(base.preferences, agreed) ? noPreferences() : agreed;
}

/** Asks only about what the word list could not read. */
export async function readWithModel(
  restrictions: readonly string[],
  ask: Ask,
): Promise<ModelProposal> {
  const base = readRestrictions(restrictions);
  let preferences = noPreferences();
  const explainedPhrases: string[] = [];
  for (const phrase of base.notUnderstood.filter(isWorthAsking).slice(0, MAX_PHRASES)) {
    const added = await readPhrase(phrase, restrictions, base, ask);
    if (saysNothing(added)) continue;
    preferences = mergePreferences(preferences, added);
    explainedPhrases.push(phrase);
  }
  // With an allergy the model's exclusions are followed, but its word is not enough to drop a warning.
  const mentionsAllergy = [base.preferences, preferences].some(({ healthFlags }) =>
    healthFlags.includes('allergy'),
  );
  return { preferences, explainedPhrases: mentionsAllergy ? [] : explainedPhrases };
}
