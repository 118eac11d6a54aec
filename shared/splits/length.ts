import { exerciseById, type Measure } from '../exercises';
import type { SplitItem } from './split';

export type Dose = Pick<SplitItem, 'exerciseId' | 'sets' | 'reps' | 'restSec'>;

const WARM_UP_SECONDS = 300;
const SET_UP_SECONDS = 60;
const SECONDS_PER: Record<Measure, number> = { reps: 3, seconds: 1, minutes: 60 };

/** A minute to set up, then each set's work and rest. An unknown exercise is counted in reps. */
export function itemSeconds({ exerciseId, sets, reps, restSec }: Dose): number {
  const exercise = exerciseById(exerciseId);
  const work = reps * SECONDS_PER[exercise?.measure ?? 'reps'] * (exercise?.perSide ? 2 : 1);
  return SET_UP_SECONDS + sets * (work + restSec);
}

export function workoutSeconds(items: readonly Dose[]): number {
  return items.reduce((seconds, item) => seconds + itemSeconds(item), WARM_UP_SECONDS);
}

/** Rounded up to a whole minute, warm-up included. */
export function workoutMinutes(items: readonly Dose[]): number {
  return Math.ceil(workoutSeconds(items) / 60);
}
