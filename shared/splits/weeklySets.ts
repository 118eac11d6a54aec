import { exerciseById, isStrengthWork, MUSCLE_GROUPS, type MuscleGroup } from '../exercises';
import type { SplitItem } from './split';

export interface MuscleSets {
  muscleGroup: MuscleGroup;
  sets: number;
}

type Sheets = readonly { items: readonly Pick<SplitItem, 'exerciseId' | 'sets'>[] }[];

/** Strength sets by main muscle, in the order of `MUSCLE_GROUPS`. Untrained muscles are left out. */
export function weeklySets(sheets: Sheets): MuscleSets[] {
  const totals = new Map<MuscleGroup, number>();
  for (const { exerciseId, sets } of sheets.flatMap(({ items }) => items)) {
    const exercise = exerciseById(exerciseId);
    if (!exercise || !isStrengthWork(exercise)) continue;
    totals.set(exercise.muscleGroup, (totals.get(exercise.muscleGroup) ?? 0) + sets);
  }
  return MUSCLE_GROUPS.map((muscleGroup) => ({
    muscleGroup,
    sets: totals.get(muscleGroup) ?? 0,
  })).filter(({ sets }) => sets > 0);
}
