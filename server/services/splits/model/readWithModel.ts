import type { Ask } from '../../languageModel';
import { agreedReadings } from '../../plans/agreedReading';
import { readInjuries } from '../freeText/readInjuries';
import { tokenise } from '../freeText/tokens';
import { mergePreferences, noPreferences, type Preferences } from '../preferences';
import type { SplitProposal } from '../readRequest';
import { rewriteQuestion, subjectQuestion } from './questions';

/** The terms of `reading` that `other` holds too, or with `shared` false those that it lacks. */
function compared(reading: Preferences, other: Preferences, shared: boolean): Preferences {
  const lists = Object.entries<readonly string[]>(reading).map(([name, terms]) => {
    const others: readonly string[] = other[name as keyof Preferences];
    return [name, terms.filter((term) => others.includes(term) === shared)];
  });
  return mergePreferences(noPreferences(), Object.fromEntries(lists));
}

/** Asks only about what the word list could not read. */
export async function readWithModel(injuries: string, ask: Ask): Promise<SplitProposal> {
  const base = readInjuries(injuries);
  const readings = await agreedReadings<Preferences>(
    base.notUnderstood,
    {
      tokenise,
      subjectQuestion,
      rewriteQuestion,
      addedBy: (phrase, replacement) =>
        compared(
          readInjuries(injuries.replaceAll(phrase, () => replacement)).preferences,
          base.preferences,
          false,
        ),
      agreement: (one, other) => compared(one, other, true),
      saysNothing: (reading) => Object.values(reading).flat().length === 0,
    },
    ask,
  );
  return {
    preferences: readings.map(({ reading }) => reading).reduce(mergePreferences, noPreferences()),
    explainedPhrases: readings.map(({ phrase }) => phrase),
  };
}
