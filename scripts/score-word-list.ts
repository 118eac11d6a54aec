// Scores the word list on the model-labelled phrases. Usage: npx tsx scripts/score-word-list.ts
import { readRestrictions } from '../server/services/mealPlans';
import { HELD_OUT_PHRASES } from '../server/services/mealPlans/freeText/phrases/heldOut';
import { scoreReader } from '../server/services/mealPlans/freeText/phrases/scoreReader';
import { TUNING_PHRASES } from '../server/services/mealPlans/freeText/phrases/tuning';
import { printScores } from './printScores';

void printScores({ Tuning: TUNING_PHRASES, 'Held out': HELD_OUT_PHRASES }, (phrases) =>
  scoreReader(async (text) => readRestrictions([text]), phrases),
);
