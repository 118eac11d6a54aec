// Scores the injury word list on the model-labelled phrases, alone and with the model.
// Usage: npx tsx scripts/score-injury-words.ts
import { readInjuries, SPLIT_QUESTIONS } from '../server/services/splits';
import { HELD_OUT_PHRASES } from '../server/services/splits/freeText/phrases/heldOut';
import { scoreReader, type Reader } from '../server/services/splits/freeText/phrases/scoreReader';
import { TUNING_PHRASES } from '../server/services/splits/freeText/phrases/tuning';
import { readWithModel } from '../server/services/splits/model/readWithModel';
import { readRequest } from '../server/services/splits/readRequest';
import { printScore, withEngine } from './scoring';

const ANSWERS = {
  goal: 'general_fitness',
  location: 'gym',
  experience: 'advanced',
  daysPerWeek: 3,
  minutesPerSession: 60,
} as const;

void withEngine(SPLIT_QUESTIONS, async (engine) => {
  for (const [name, phrases] of Object.entries({
    tuning: TUNING_PHRASES,
    'held-out': HELD_OUT_PHRASES,
  })) {
    await printScore(
      `${name}, word list`,
      scoreReader(async (text) => readInjuries(text), phrases),
    );
    if (!engine) continue;
    const read: Reader = async (injuries) => {
      const proposal = await engine.consult(new AbortController().signal, (ask) =>
        readWithModel(injuries, ask),
      );
      return readRequest({ ...ANSWERS, injuries }, proposal).reading;
    };
    await printScore(`${name}, with the model`, scoreReader(read, phrases));
  }
});
