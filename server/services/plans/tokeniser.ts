import { correctSpelling } from './spelling';
import { stem, WORD_PATTERN } from './words';

export type Token<Meaning> = (Meaning | { kind: 'unknown' }) & {
  /** As the user typed it. */
  text: string;
  start: number;
  /** The meaning rests on a spelling correction. */
  guessed: boolean;
};

interface WordList<Meaning> {
  /** Meanings by stemmed phrase. */
  lexicon: ReadonlyMap<string, Meaning>;
  /** Whether a misspelt word may be taken for one with this meaning. */
  isGuessable: (meaning: Meaning) => boolean;
  /** For phrases that a list cannot hold, such as those with a number. */
  meaningOf: (phrase: string) => Meaning | undefined;
}

export const NOTHING_TO_SAY = /^\s*(none|nothing|nope|no|n\/?a)[\s.!]*$/i;

/** Makes a function that cuts a sentence into the longest known phrases, and unknown words. */
export function tokeniser<Meaning extends { kind: string }>({
  lexicon,
  isGuessable,
  meaningOf,
}: WordList<Meaning>): (sentence: string) => Token<Meaning>[] {
  const phrases = [...lexicon.keys()].map((phrase) => phrase.split(' '));
  const knownWords = new Set(phrases.flat());
  const longestPhrase = Math.max(...phrases.map(({ length }) => length));
  const guessable = [...lexicon]
    .filter(([phrase, meaning]) => !phrase.includes(' ') && isGuessable(meaning))
    .map(([word]) => word);

  return (sentence) => {
    const words = [...sentence.matchAll(WORD_PATTERN)].map((match) => {
      const typed = stem(match[0]);
      return {
        typed,
        stem: knownWords.has(typed) ? typed : correctSpelling(typed, guessable),
        start: match.index,
        end: match.index + match[0].length,
      };
    });
    const tokens: Token<Meaning>[] = [];
    while (words.length > 0) {
      let length = Math.min(longestPhrase, words.length);
      const lookUp = (): Meaning | undefined =>
        meaningOf(
          words
            .slice(0, length)
            .map((word) => word.stem)
            .join(' '),
        );
      while (length > 1 && !lookUp()) length -= 1;
      const meaning = lookUp() ?? { kind: 'unknown' as const };
      const taken = words.splice(0, length);
      const start = taken[0]?.start ?? 0;
      const guessed = taken.some((word) => word.stem !== word.typed);
      tokens.push({ ...meaning, text: sentence.slice(start, taken.at(-1)?.end), start, guessed });
    }
    return tokens;
  };
}

/** Unknown words in a clause that was otherwise read, with neighbours kept together. */
export function unknownRuns(tokens: readonly Token<{ kind: string }>[]): string[] {
  const runs: string[][] = [];
  tokens.forEach(({ kind, text }, index) => {
    if (kind !== 'unknown') return;
    if (tokens[index - 1]?.kind === 'unknown') runs.at(-1)?.push(text);
    else runs.push([text]);
  });
  return runs.map((run) => run.join(' '));
}
