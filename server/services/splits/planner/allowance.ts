import type { Level } from '@shared/exercises';
import type { Brief } from './brief';

/** How much lifting is enough for one user. */
export interface Allowance {
  /** Of each workout, warm-up included. The rest is kept for cardio. */
  seconds: number;
  usualSets: number;
  mostSets: number;
  exercisesADay: number;
  setsADay: number;
  muscleSetsADay: number;
  muscleSetsAWeek: number;
}

type Volume = Omit<Allowance, 'seconds'>;

const GENTLE: Volume = {
  usualSets: 2,
  mostSets: 2,
  exercisesADay: 6,
  setsADay: 12,
  muscleSetsADay: 2,
  muscleSetsAWeek: 6,
};

const FOR_MUSCLE: Record<Level, Volume> = {
  beginner: {
    usualSets: 3,
    mostSets: 3,
    exercisesADay: 8,
    setsADay: 24,
    muscleSetsADay: 6,
    muscleSetsAWeek: 12,
  },
  intermediate: {
    usualSets: 3,
    mostSets: 4,
    exercisesADay: 10,
    setsADay: 30,
    muscleSetsADay: 10,
    muscleSetsAWeek: 18,
  },
  advanced: {
    usualSets: 4,
    mostSets: 4,
    exercisesADay: 10,
    setsADay: 34,
    muscleSetsADay: 12,
    muscleSetsAWeek: 22,
  },
};

const FOR_FITNESS: Record<Level, Volume> = {
  beginner: {
    usualSets: 3,
    mostSets: 3,
    exercisesADay: 7,
    setsADay: 18,
    muscleSetsADay: 6,
    muscleSetsAWeek: 12,
  },
  intermediate: {
    usualSets: 3,
    mostSets: 3,
    exercisesADay: 8,
    setsADay: 24,
    muscleSetsADay: 8,
    muscleSetsAWeek: 15,
  },
  advanced: {
    usualSets: 3,
    mostSets: 4,
    exercisesADay: 9,
    setsADay: 28,
    muscleSetsADay: 10,
    muscleSetsAWeek: 18,
  },
};

const CARDIO_SHARE = { lose_fat: 0.25, general_fitness: 0.15, gain_muscle: 0 };
/** A shorter session has no minutes to spare from lifting. */
const CARDIO_FROM_MINUTES = 40;

export function allowanceFor({ request, preferences, isGentle, seconds }: Brief): Allowance {
  const { goal, experience, minutesPerSession } = request;
  const wished = preferences.focus.some((focus) => focus === 'cardio' || focus === 'mobility');
  const usualShare = minutesPerSession >= CARDIO_FROM_MINUTES ? CARDIO_SHARE[goal] : 0;
  const share = wished && minutesPerSession >= 30 ? usualShare + 0.15 : usualShare;
  const volume = (goal === 'gain_muscle' ? FOR_MUSCLE : FOR_FITNESS)[experience];
  return { ...(isGentle ? GENTLE : volume), seconds: seconds * (1 - share) };
}
