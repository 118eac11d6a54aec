import * as z from 'zod';
import type { Ask, Question } from '../languageModel';

// A small model is asked two unlike questions about a phrase, and only what both answers say is
// kept. The answers are free text, because a model that is held to a list picks from it even for
// "zorblax". The word list then reads them, and no user ever sees them.

/** Each costs up to two questions. The rest stay not understood. */
const MAX_PHRASES = 3;
/** A longer phrase says more than a one-word answer could cover. */
const MAX_PHRASE_LENGTH = 60;

const wordsSchema = z.string().max(40);

interface Token {
  kind: string;
  text: string;
  start: number;
  guessed?: boolean;
}

export type SubjectQuestion = (phrase: string) => Question<{ subject: string }>;
export type RewriteQuestion = (phrase: string) => Question<{ plain: string }>;

export function subjectQuestionOf(
  instructions: string,
  examples: Record<string, string>,
): SubjectQuestion {
  return (input) => ({
    instructions,
    examples: Object.entries(examples).map(([text, subject]) => ({
      input: text,
      answer: { subject },
    })),
    input,
    answer: z.object({ subject: wordsSchema }),
    maxTokens: 16,
  });
}

export function rewriteQuestionOf(
  instructions: string,
  examples: Record<string, string>,
): RewriteQuestion {
  return (input) => ({
    instructions,
    examples: Object.entries(examples).map(([text, plain]) => ({ input: text, answer: { plain } })),
    input,
    answer: z.object({ plain: wordsSchema }),
    maxTokens: 20,
  });
}

export interface Interpreter<Reading> {
  tokenise(text: string): readonly Token[];
  subjectQuestion: SubjectQuestion;
  rewriteQuestion: RewriteQuestion;
  /** What the word list gains from the whole text once the phrase is replaced. */
  addedBy(phrase: string, replacement: string): Reading;
  agreement(one: Reading, other: Reading): Reading;
  saysNothing(reading: Reading): boolean;
}

/** "no gouda please" and "cheese" give "no cheese please". */
function withUnknownWordsAs(phrase: string, tokens: readonly Token[], replacement: string): string {
  const unknown = tokens.filter(({ kind }) => kind === 'unknown');
  const [first, last] = [unknown[0], unknown.at(-1)];
  if (!first || !last) return phrase;
  return phrase.slice(0, first.start) + replacement + phrase.slice(last.start + last.text.length);
}

/** The phrases that the word list could not read and both of the model's answers agree on. */
export async function agreedReadings<Reading>(
  notUnderstood: readonly string[],
  interpreter: Interpreter<Reading>,
  ask: Ask,
): Promise<{ phrase: string; reading: Reading }[]> {
  const { tokenise, addedBy, agreement, saysNothing } = interpreter;

  function isWorthAsking(phrase: string): boolean {
    const kinds = tokenise(phrase).map(({ kind }) => kind);
    // An exception to a ban is refused on purpose, and not for want of a word.
    return phrase.length <= MAX_PHRASE_LENGTH && kinds.includes('unknown') && kinds[0] !== 'except';
  }

  /** A model's words count only if the word list knows each as it is spelt, and none is a number. */
  function isPlain(words: string): boolean {
    return (
      !/\d/.test(words) &&
      tokenise(words).every(({ kind, guessed }) => kind !== 'unknown' && !guessed)
    );
  }

  const readings = [];
  for (const phrase of notUnderstood.filter(isWorthAsking).slice(0, MAX_PHRASES)) {
    const subject = (await ask(interpreter.subjectQuestion(phrase)))?.subject;
    if (!subject || !isPlain(subject)) continue;
    const bySubject = addedBy(phrase, withUnknownWordsAs(phrase, tokenise(phrase), subject));
    if (saysNothing(bySubject)) continue;

    const plain = (await ask(interpreter.rewriteQuestion(phrase)))?.plain;
    if (!plain || !isPlain(plain)) continue;
    const reading = agreement(bySubject, addedBy(phrase, plain));
    if (!saysNothing(reading)) readings.push({ phrase, reading });
  }
  return readings;
}
