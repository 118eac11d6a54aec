import type { ReaderScore } from '../server/services/plans/scorePhrases';

/** Prints a reader's score on each named set of phrases, and the phrases that it got wrong. */
export async function printScores<Phrases>(
  sets: Record<string, Phrases>,
  scoreOn: (phrases: Phrases) => Promise<ReaderScore>,
): Promise<void> {
  for (const [name, phrases] of Object.entries(sets)) {
    const score = await scoreOn(phrases);
    console.log(`${name}: ${score.safe} safe and ${score.exact} exact of ${score.phrases}`);
    for (const text of score.inexactPhrases) {
      console.log(`  ${score.unsafePhrases.includes(text) ? 'unsafe ' : 'inexact'}  ${text}`);
    }
  }
}
