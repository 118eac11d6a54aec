import {
  createEngine,
  openModel,
  whenSettled,
  type Engine,
  type Question,
} from '../server/services/languageModel';
import type { ReaderScore } from '../server/services/plans/scorePhrases';
import { readSettings } from '../server/settings';

/** Long enough that the scores measure the model, and not the machine. */
const DEADLINE_MS = 600_000;

/** Prints a score and its misses, and returns them. */
export async function printScore(title: string, scoring: Promise<ReaderScore>): Promise<string[]> {
  const score = await scoring;
  console.log(`${title}: ${score.safe} safe and ${score.exact} exact of ${score.phrases}`);
  for (const text of score.inexactPhrases) {
    console.log(`  ${score.unsafePhrases.includes(text) ? 'unsafe ' : 'inexact'}  ${text}`);
  }
  return score.inexactPhrases;
}

/** Runs the job with the model that AI_MODEL or AI_BASE_URL names, or with null if there is none. */
export async function withEngine(
  questions: readonly Question<unknown>[],
  job: (engine: Engine | null) => Promise<void>,
): Promise<void> {
  const engine = createEngine(openModel(readSettings(process.env), questions), DEADLINE_MS);
  await job((await whenSettled(engine)) === 'ready' ? engine : null);
  await engine.close();
}
