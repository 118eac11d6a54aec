// Scores the word list on the model-labelled phrases. Usage: npx tsx scripts/score-word-list.ts
import { readRestrictions } from '../server/services/mealPlans';
import { HELD_OUT_PHRASES } from '../server/services/mealPlans/freeText/phrases/heldOut';
import { scoreReader } from '../server/services/mealPlans/freeText/phrases/scoreReader';
import { TUNING_PHRASES } from '../server/services/mealPlans/freeText/phrases/tuning';

async function printScores(): Promise<void> {
  for (const [name, phrases] of Object.entries({
    Tuning: TUNING_PHRASES,
    'Held out': HELD_OUT_PHRASES,
  })) {
    const score = await scoreReader(async (text) => readRestrictions([text]), phrases);
    console.log(`${name}: ${score.safe} safe and ${score.exact} exact of ${score.phrases}`);
    for (const text of score.inexactPhrases) {
      console.log(`  ${score.unsafePhrases.includes(text) ? 'unsafe ' : 'inexact'}  ${text}`);
    }
  }
}

void printScores();
