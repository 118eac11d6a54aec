import { exercises, type Equipment, type Exercise, type MuscleGroup } from './index';

export interface ExerciseQuery {
  text?: string;
  muscleGroup?: MuscleGroup | null;
  /** `none` finds the exercises that need no equipment. */
  equipment?: Equipment | 'none' | null;
}

const SHORT_FORMS = new Map([
  ['db', 'dumbbell'],
  ['bb', 'barbell'],
  ['kb', 'kettlebell'],
]);

function wordsOf(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’\u0300-\u036f]/g, '')
    .split(/[\s\-‐‑–—_/,.()]+/)
    .filter(Boolean);
}

/** A name run together from each of its words on, so that "pushup" finds "Knee Push-Up". */
function tailsOf(name: string): string[] {
  return wordsOf(name).map((_word, index, words) => words.slice(index).join(''));
}

const INDEX = [...exercises]
  .sort((a, b) => (a.name < b.name ? -1 : 1))
  .map((exercise) => ({ exercise, names: [exercise.name, ...exercise.otherNames].map(tailsOf) }));

const singular = (word: string): string => word.replace(/(ch|ss)es$/, '$1').replace(/(..)s$/, '$1');

const matches = (tails: readonly string[], words: readonly string[]): boolean =>
  words.every((word) => tails.some((tail) => tail.startsWith(word)));

function passesFilters(exercise: Exercise, { muscleGroup, equipment }: ExerciseQuery): boolean {
  if (muscleGroup && exercise.muscleGroup !== muscleGroup) return false;
  if (equipment === 'none') return exercise.equipment.length === 0;
  return !equipment || exercise.equipment.includes(equipment);
}

/** Alphabetical without text. With text: an exact name first, then staples, then the rest. */
export function searchExercises(query: ExerciseQuery): Exercise[] {
  const typed = wordsOf(query.text ?? '').map((word) => SHORT_FORMS.get(word) ?? word);
  const words = typed.map(singular);
  const together = [words.join('')];
  const found = INDEX.filter(
    ({ exercise, names }) =>
      passesFilters(exercise, query) &&
      names.some(
        (tails) => matches(tails, words) || (words.length > 1 && matches(tails, together)),
      ),
  );
  const spellings = [typed.join(''), words.join('')];
  const rankOf = ({ exercise, names }: (typeof INDEX)[number]): number => {
    if (names.some(([whole = '']) => spellings.includes(whole))) return 0;
    return exercise.staple ? 1 : 2;
  };
  const ranked = found.map((one) => ({ ...one, rank: words.length > 0 ? rankOf(one) : 0 }));
  return ranked.sort((a, b) => a.rank - b.rank).map(({ exercise }) => exercise);
}
