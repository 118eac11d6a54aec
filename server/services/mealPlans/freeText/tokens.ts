import { LEXICON, stem, WORD_PATTERN, type Meaning } from './lexicon';
import { correctSpelling } from './spelling';

export type Token = Meaning & {
  /** As the user typed it. */
  text: string;
  start: number;
  /** The meaning rests on a spelling correction. */
  guessed: boolean;
};

const LONGEST_PHRASE = Math.max(...[...LEXICON.keys()].map((phrase) => phrase.split(' ').length));
const DURATION = /^(\d{1,3}) (?:(min|minute)|hour|hr|h)$/;

function meaningOf(phrase: string): Meaning | undefined {
  const duration = DURATION.exec(phrase);
  if (!duration) return LEXICON.get(phrase);
  const minutes = Number(duration[1]) * (duration[2] ? 1 : 60);
  return minutes >= 1 && minutes <= 240 ? { kind: 'time', minutes } : undefined;
}

/** Cuts a sentence into the longest phrases that the word list knows, and unknown words. */
export function tokenise(sentence: string): Token[] {
  const words = [...sentence.matchAll(WORD_PATTERN)].map((match) => {
    const typed = stem(match[0]);
    return {
      typed,
      stem: correctSpelling(typed),
      start: match.index,
      end: match.index + match[0].length,
    };
  });
  const tokens: Token[] = [];
  while (words.length > 0) {
    let length = Math.min(LONGEST_PHRASE, words.length);
    const lookUp = (): Meaning | undefined =>
      meaningOf(
        words
          .slice(0, length)
          .map((word) => word.stem)
          .join(' '),
      );
    while (length > 1 && !lookUp()) length -= 1;
    const meaning = lookUp() ?? { kind: 'unknown' };
    const taken = words.splice(0, length);
    const start = taken[0]?.start ?? 0;
    const guessed = taken.some((word) => word.stem !== word.typed);
    tokens.push({ ...meaning, text: sentence.slice(start, taken.at(-1)?.end), start, guessed });
  }
  return tokens;
}
