// Scores the word list on the model-labelled phrases, alone and with the model that AI_MODEL or
// AI_BASE_URL names. Usage: npx tsx scripts/score-free-text.ts [name of one set]
import type { Engine } from '../server/services/languageModel';
import { MEAL_QUESTIONS, readRestrictions } from '../server/services/mealPlans';
import {
  RARE_HELD_OUT_PHRASES,
  RARE_TUNING_PHRASES,
} from '../server/services/mealPlans/freeText/phrases/beyondWordList';
import { HELD_OUT_PHRASES } from '../server/services/mealPlans/freeText/phrases/heldOut';
import {
  scoreReader,
  type LabelledPhrase,
  type Reader,
} from '../server/services/mealPlans/freeText/phrases/scoreReader';
import { TUNING_PHRASES } from '../server/services/mealPlans/freeText/phrases/tuning';
import { readRequest } from '../server/services/mealPlans/generateMealPlan';
import { saysNothing } from '../server/services/mealPlans/model/agreement';
import { readWithModel } from '../server/services/mealPlans/model/readWithModel';
import { mergePreferences, noPreferences } from '../server/services/mealPlans/preferences';
import { printScore, withEngine } from './scoring';

const SETS: Record<string, readonly LabelledPhrase[]> = {
  tuning: TUNING_PHRASES,
  'held-out': HELD_OUT_PHRASES,
  'rare-tuning': RARE_TUNING_PHRASES,
  'rare-held-out': RARE_HELD_OUT_PHRASES,
};

async function scoreWithModel(
  name: string,
  phrases: readonly LabelledPhrase[],
  engine: Engine,
): Promise<void> {
  const additions = new Map<string, string>();
  const read: Reader = async (text) => {
    const restrictions = [text];
    const proposal = await engine.consult(new AbortController().signal, (ask) =>
      readWithModel(restrictions, ask),
    );
    const added = mergePreferences(noPreferences(), proposal.preferences ?? {});
    const facts = Object.entries(added).filter(([, value]) => String(value ?? ''));
    if (!saysNothing(added)) additions.set(text, facts.map((fact) => fact.join(': ')).join('; '));
    return readRequest({ calories: 2000, budget: 'medium', restrictions }, proposal);
  };
  const inexact = await printScore(`${name}, with the model`, scoreReader(read, phrases));
  for (const [text, facts] of additions) {
    console.log(`  added ${inexact.includes(text) ? 'wrongly' : 'rightly'}  ${text} → ${facts}`);
  }
}

void withEngine(MEAL_QUESTIONS, async (engine) => {
  const only = process.argv[2];
  for (const [name, phrases] of Object.entries(SETS)) {
    if (only && only !== name) continue;
    await printScore(
      `${name}, word list`,
      scoreReader(async (text) => readRestrictions([text]), phrases),
    );
    if (engine) await scoreWithModel(name, phrases, engine);
  }
});
