export interface ReaderScore {
  phrases: number;
  /** Everything that had to be left out was, and every health mention was noticed. */
  safe: number;
  /** Safe, with nothing extra left out, and with the wishes right. */
  exact: number;
  unsafePhrases: string[];
  inexactPhrases: string[];
}

interface Marking<Phrase, Preferences> {
  read: (text: string) => Promise<{ preferences: Preferences; notUnderstood: readonly string[] }>;
  expected: (phrase: Phrase) => Preferences;
  /** What a reading keeps out of a plan, and the health mentions that it notices. */
  safeguardsOf: (preferences: Preferences) => string[];
  wishesOf: (preferences: Preferences) => string;
}

/** Scores any reader, one phrase at a time so that a language model is not flooded. */
export async function scorePhrases<Phrase extends { text: string; unclear?: boolean }, Preferences>(
  { read, expected, safeguardsOf, wishesOf }: Marking<Phrase, Preferences>,
  phrases: readonly Phrase[],
): Promise<ReaderScore> {
  const unsafePhrases: string[] = [];
  const inexactPhrases: string[] = [];
  for (const phrase of phrases) {
    const { preferences, notUnderstood } = await read(phrase.text);
    const [needed, given] = [safeguardsOf(expected(phrase)), safeguardsOf(preferences)];
    const isSafe = needed.every((safeguard) => given.includes(safeguard));
    const isExact =
      isSafe &&
      given.length === needed.length &&
      wishesOf(preferences) === wishesOf(expected(phrase)) &&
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
