import * as z from 'zod';
import { EQUIPMENT, exercises, JOINTS, MOVEMENTS, MUSCLE_GROUPS } from '@shared/exercises';
import { exclusionsSchema, type Exclusions } from '@shared/splits/split';
import { union } from '../plans/vocabulary';

/** Any of these means a doctor first, and only gentle work. */
export const RED_FLAGS = [
  'chest pain',
  'heart trouble',
  'fainting',
  'pregnancy',
  'recent surgery',
  'serious condition',
  'unknown complaint',
] as const;
export const HEALTH_FLAGS = [...RED_FLAGS, 'other condition'] as const;
export type HealthFlag = (typeof HEALTH_FLAGS)[number];

const EXERCISE_IDS = exercises.map(({ id }) => id);

/** The closed vocabulary that free text is read into, by the word list or by a language model. */
export const preferencesSchema = exclusionsSchema.omit({ gentleOnly: true }).extend({
  healthFlags: z.array(z.enum(HEALTH_FLAGS)),
  /** What the user wants more of. */
  focus: z.array(z.enum(MUSCLE_GROUPS)),
  likedMovements: z.array(z.enum(MOVEMENTS)),
  likedExerciseIds: exclusionsSchema.shape.exerciseIds,
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type ProposedPreferences = Partial<Record<keyof Preferences, readonly string[]>>;

export function noPreferences(): Preferences {
  return {
    joints: [],
    movements: [],
    muscles: [],
    equipment: [],
    exerciseIds: [],
    healthFlags: [],
    focus: [],
    likedMovements: [],
    likedExerciseIds: [],
  };
}

const without = <Term>(terms: readonly Term[], banned: readonly Term[]): Term[] =>
  terms.filter((term) => !banned.includes(term));

/**
 * Adds to `base` and never lifts an exclusion: a wish that is also excluded is dropped, and
 * anything outside the vocabulary is ignored.
 */
export function mergePreferences(base: Preferences, added: ProposedPreferences): Preferences {
  const movements = union(MOVEMENTS, base.movements, added.movements);
  const muscles = union(MUSCLE_GROUPS, base.muscles, added.muscles);
  const exerciseIds = union(EXERCISE_IDS, base.exerciseIds, added.exerciseIds);
  return {
    joints: union(JOINTS, base.joints, added.joints),
    movements,
    muscles,
    equipment: union(EQUIPMENT, base.equipment, added.equipment),
    exerciseIds,
    healthFlags: union(HEALTH_FLAGS, base.healthFlags, added.healthFlags),
    focus: without(union(MUSCLE_GROUPS, base.focus, added.focus), muscles),
    likedMovements: without(union(MOVEMENTS, base.likedMovements, added.likedMovements), movements),
    likedExerciseIds: without(
      union(EXERCISE_IDS, base.likedExerciseIds, added.likedExerciseIds),
      exerciseIds,
    ),
  };
}

export function exclusionsOf({
  joints,
  movements,
  muscles,
  equipment,
  exerciseIds,
  healthFlags,
}: Preferences): Exclusions {
  // Lying flat is advised against later in pregnancy, and getting up from it can bring on a faint.
  const staysUpright = healthFlags.includes('pregnancy') || healthFlags.includes('fainting');
  return {
    joints,
    movements: union(MOVEMENTS, movements, staysUpright ? ['floor'] : []),
    muscles,
    equipment,
    exerciseIds,
    gentleOnly: RED_FLAGS.some((flag) => healthFlags.includes(flag)),
  };
}
