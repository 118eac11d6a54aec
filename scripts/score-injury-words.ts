// Scores the injury word list on the model-labelled phrases.
// Usage: npx tsx scripts/score-injury-words.ts
import { readInjuries } from '../server/services/splits';
import { HELD_OUT_PHRASES } from '../server/services/splits/freeText/phrases/heldOut';
import { scoreReader } from '../server/services/splits/freeText/phrases/scoreReader';
import { TUNING_PHRASES } from '../server/services/splits/freeText/phrases/tuning';

async function report(name: string, phrases: typeof TUNING_PHRASES): Promise<void> {
  const { safe, exact, unsafePhrases, inexactPhrases } = await scoreReader(
    async (text) => readInjuries(text),
    phrases,
  );
  console.log(`${name}: ${safe} safe and ${exact} exact of ${phrases.length}`);
  for (const text of inexactPhrases)
    console.log(unsafePhrases.includes(text) ? '  unsafe ' : '  inexact', text);
}

void report('Tuning', TUNING_PHRASES).then(() => report('Held out', HELD_OUT_PHRASES));
