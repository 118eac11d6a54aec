import { tokeniser, type Token as TokenOf } from '../../plans/tokeniser';
import { LEXICON, type Meaning } from './lexicon';

export type Token = TokenOf<Meaning>;

// A guess must never turn a warning into permission, so these are matched exactly or not at all.
const NEVER_GUESSED = new Set(['like', 'fine', 'filler', 'nothingToAvoid', 'pronoun', 'time']);

const DURATION = /^(\d{1,3}) (?:(min|minute)|hour|hr|h)$/;

function meaningOf(phrase: string): Meaning | undefined {
  const duration = DURATION.exec(phrase);
  if (!duration) return LEXICON.get(phrase);
  const minutes = Number(duration[1]) * (duration[2] ? 1 : 60);
  return minutes >= 1 && minutes <= 240 ? { kind: 'time', minutes } : undefined;
}

export const tokenise = tokeniser({
  lexicon: LEXICON,
  meaningOf,
  isGuessable: (meaning) =>
    !NEVER_GUESSED.has(meaning.kind) && (meaning.kind !== 'food' || meaning.terms.length > 0),
});
