import { exercises, type Equipment, type Exercise, type Movement } from '@shared/exercises';
import { searchExercises } from '@shared/exercises/search';
import { tokeniser, type Token as TokenOf } from '../../plans/tokeniser';
import { stemPhrase } from '../../plans/words';
import {
  AREA_WORDS,
  CONDITION_WORDS,
  EQUIPMENT_WORDS,
  EXERCISE_FAMILY_WORDS,
  KIND_OF_WORK_WORDS,
  MOVEMENT_WORDS,
  SURGERY_WORDS,
  type Subject,
} from './bodyWords';
import { CUE_WORDS, type Cue } from './cueWords';

export const SUBJECT_KINDS = ['area', 'condition', 'surgery', 'activity', 'equipment'] as const;

type Meaning = ({ kind: (typeof SUBJECT_KINDS)[number] } & Subject) | { kind: Cue | 'comma' };

export type Token = TokenOf<Meaning>;

const LIFTS: readonly Movement[] = [
  'squat',
  'lunge',
  'deadlift',
  'bench_press',
  'push_up',
  'pull_up',
  'dip',
  'row',
  'overhead',
];

/** If one bench press hurts, the others probably do too. */
function namedExercises(found: readonly Exercise[]): Meaning {
  const ids = found.map(({ id }) => id);
  const movements = LIFTS.filter((lift) => found.every(({ stresses }) => stresses.includes(lift)));
  return {
    kind: 'activity',
    avoided: { exerciseIds: ids },
    hurt: { movements },
    wished: { likedExerciseIds: ids },
  };
}

/** Where two tables hold a phrase, the later wins. */
function buildLexicon(): Map<string, Meaning> {
  const lexicon = new Map<string, Meaning>();
  const define = (phrases: string, meaning: Meaning): void => {
    for (const phrase of phrases.split(', ')) lexicon.set(stemPhrase(phrase), meaning);
  };
  for (const exercise of exercises)
    define([exercise.name, ...exercise.otherNames].join(', '), namedExercises([exercise]));
  for (const text of EXERCISE_FAMILY_WORDS) define(text, namedExercises(searchExercises({ text })));
  for (const [cue, words] of Object.entries(CUE_WORDS)) define(words, { kind: cue as Cue });
  define(',', { kind: 'comma' });
  for (const [words, pieces] of Object.entries<readonly Equipment[]>(EQUIPMENT_WORDS))
    define(words, { kind: 'equipment', avoided: { equipment: [...pieces] } });
  for (const [movement, words] of Object.entries(MOVEMENT_WORDS)) {
    const movements = [movement as Movement];
    define(words, {
      kind: 'activity',
      avoided: { movements },
      wished: { likedMovements: movements },
    });
  }
  for (const [words, subject] of Object.entries(KIND_OF_WORK_WORDS))
    define(words, { kind: 'activity', ...subject });
  for (const [words, subject] of Object.entries(AREA_WORDS))
    define(words, { kind: 'area', ...subject });
  for (const [words, avoided] of Object.entries(CONDITION_WORDS))
    define(words, { kind: 'condition', avoided });
  define(SURGERY_WORDS, { kind: 'surgery', avoided: { healthFlags: ['recent surgery'] } });
  return lexicon;
}

const lexicon = buildLexicon();

// A guess must never turn a warning into permission, so only these can be guessed.
const GUESSABLE = new Set<string>([...SUBJECT_KINDS, 'hurt', 'avoid']);

export const tokenise = tokeniser<Meaning>({
  lexicon,
  isGuessable: ({ kind }) => GUESSABLE.has(kind),
  meaningOf: (phrase) =>
    lexicon.get(phrase) ?? (/^\d+$/.test(phrase) ? { kind: 'filler' } : undefined),
});
