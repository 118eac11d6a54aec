import { isCompound, LEVELS, takesLoad, type Exercise, type Level } from '../exercises';
import type { Dose } from './length';
import type { SplitRequest, TrainingGoal } from './request';

type Effort = Pick<Dose, 'reps' | 'restSec'>;

/** Up to this many minutes, rests are cut so that the whole body still fits. */
export const SHORT_SESSION_MINUTES = 30;

const MAIN_LIFT: Record<TrainingGoal, Record<Level, Effort>> = {
  gain_muscle: {
    beginner: { reps: 10, restSec: 90 },
    intermediate: { reps: 8, restSec: 120 },
    advanced: { reps: 8, restSec: 150 },
  },
  lose_fat: {
    beginner: { reps: 12, restSec: 60 },
    intermediate: { reps: 12, restSec: 60 },
    advanced: { reps: 10, restSec: 75 },
  },
  general_fitness: {
    beginner: { reps: 10, restSec: 75 },
    intermediate: { reps: 10, restSec: 90 },
    advanced: { reps: 8, restSec: 90 },
  },
};

const ACCESSORY: Record<TrainingGoal, Effort> = {
  gain_muscle: { reps: 12, restSec: 60 },
  lose_fat: { reps: 15, restSec: 45 },
  general_fitness: { reps: 12, restSec: 60 },
};

// Without a load to add, an exercise below the user's level is made harder by doing more of it.
const REPS_BY_LEVELS_OUTGROWN = [10, 15, 20];
const SECONDS_BY_LEVELS_OUTGROWN = [25, 40, 60];
const DEMANDING_REPS: Record<Level, number> = { beginner: 5, intermediate: 6, advanced: 8 };
const MOST_REPS_A_SIDE = 12;

export function levelsOutgrown({ level }: Exercise, experience: Level): number {
  return LEVELS.indexOf(experience) - LEVELS.indexOf(level);
}

function strengthEffort(exercise: Exercise, { goal, experience }: SplitRequest): Effort {
  const outgrown = levelsOutgrown(exercise, experience);
  const { reps, restSec } = isCompound(exercise) ? MAIN_LIFT[goal][experience] : ACCESSORY[goal];
  if (exercise.measure === 'seconds')
    return { reps: SECONDS_BY_LEVELS_OUTGROWN[outgrown] ?? 25, restSec: 45 };
  if (exercise.effort === 'demanding') {
    const isHeavy = takesLoad(exercise) || outgrown === 0;
    return {
      reps: isHeavy ? Math.min(6, DEMANDING_REPS[experience]) : DEMANDING_REPS[experience],
      restSec: Math.max(restSec, 90),
    };
  }
  if (takesLoad(exercise)) return { reps, restSec };
  const unloadedReps = Math.max(reps, REPS_BY_LEVELS_OUTGROWN[outgrown] ?? reps);
  return { reps: unloadedReps, restSec: Math.min(restSec, 75) };
}

/** The reps and rest that suit an exercise, by the ACSM's ranges for the goal and experience. */
export function effortFor(exercise: Exercise, request: SplitRequest, isGentle: boolean): Effort {
  if (exercise.measure === 'minutes') return { reps: 5, restSec: 0 };
  if (exercise.pattern === 'stretch') return { reps: 30, restSec: 10 };
  if (exercise.pattern === 'interval_cardio') {
    const isHard = request.experience === 'beginner' || exercise.level === 'advanced';
    return isHard ? { reps: 20, restSec: 40 } : { reps: 30, restSec: 30 };
  }
  if (isGentle) return { reps: exercise.measure === 'seconds' ? 15 : 8, restSec: 45 };
  const { reps, restSec } = strengthEffort(exercise, request);
  const shortRest =
    isCompound(exercise) && (takesLoad(exercise) || exercise.effort === 'demanding') ? 60 : 45;
  return {
    reps: exercise.perSide && exercise.measure === 'reps' ? Math.min(reps, MOST_REPS_A_SIDE) : reps,
    restSec:
      request.minutesPerSession <= SHORT_SESSION_MINUTES ? Math.min(restSec, shortRest) : restSec,
  };
}
