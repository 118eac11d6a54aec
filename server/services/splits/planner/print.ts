import {
  isCompound,
  isStrengthWork,
  takesLoad,
  type Exercise,
  type MuscleGroup,
  type Pattern,
} from '@shared/exercises';
import type { SplitSheet } from '@shared/splits/split';
import type { Draft, DraftDay } from './draft';

const ENDING: readonly Pattern[] = ['interval_cardio', 'steady_cardio', 'flow', 'stretch'];
const TRUNK: readonly MuscleGroup[] = ['core', 'lower_back'];
const SMALL_MUSCLES: readonly MuscleGroup[] = ['biceps', 'triceps', 'forearms', 'calves'];

/** Big lifts while fresh, the trunk once it has braced them, then cardio and stretches. */
function placeOf(exercise: Exercise): number {
  if (!isStrengthWork(exercise)) return 5 + ENDING.indexOf(exercise.pattern);
  if (isCompound(exercise)) return exercise.pattern === 'bridge' && !takesLoad(exercise) ? 1 : 0;
  if (TRUNK.includes(exercise.muscleGroup)) return 4;
  return SMALL_MUSCLES.includes(exercise.muscleGroup) ? 3 : 2;
}

/** Injuries can leave a day without what its kind promises, so the name follows the content. */
function titleOf({ kind, entries }: DraftDay, isGentle: boolean): string {
  const trains = (...muscles: MuscleGroup[]): boolean =>
    entries.some(({ exercise }) => muscles.includes(exercise.muscleGroup));
  if (isGentle) return 'Gentle movement';
  if (!entries.some(({ exercise }) => isStrengthWork(exercise))) {
    if (!trains('cardio')) return 'Mobility';
    return trains('mobility') ? 'Cardio and mobility' : 'Cardio';
  }
  if (kind === 'push') return 'Push';
  if (kind === 'pull') return 'Pull';
  const [upper, lower] = [
    trains('chest', 'back', 'shoulders'),
    trains('quads', 'hamstrings', 'glutes'),
  ];
  if (upper && lower) return 'Full body';
  if (upper) return 'Upper body';
  return lower && !trains('biceps', 'triceps') ? 'Lower body' : 'Strength';
}

export function printSheets({ days, brief }: Draft): SplitSheet[] {
  const titles = days.map((day) => titleOf(day, brief.isGentle));
  return days.map(({ weekday, entries }, index) => {
    const title = titles[index] ?? '';
    const namesakes = titles.flatMap((other, at) => (other === title ? [at] : []));
    return {
      name: namesakes.length > 1 ? `${title} ${'ABCDEF'.charAt(namesakes.indexOf(index))}` : title,
      dayLabel: weekday,
      items: [...entries]
        .sort((a, b) => placeOf(a.exercise) - placeOf(b.exercise))
        .map(({ exerciseId, sets, reps, restSec }, order) => ({
          exerciseId,
          order,
          sets,
          reps,
          loadKg: 0,
          restSec,
        })),
    };
  });
}
