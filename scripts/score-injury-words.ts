// Scores the injury word list on the model-labelled phrases.
// Usage: npx tsx scripts/score-injury-words.ts
import { readInjuries } from '../server/services/splits';
import { HELD_OUT_PHRASES } from '../server/services/splits/freeText/phrases/heldOut';
import { scoreReader } from '../server/services/splits/freeText/phrases/scoreReader';
import { TUNING_PHRASES } from '../server/services/splits/freeText/phrases/tuning';
import { printScores } from './printScores';

void printScores({ Tuning: TUNING_PHRASES, 'Held out': HELD_OUT_PHRASES }, (phrases) =>
  scoreReader(async (text) => readInjuries(text), phrases),
);
