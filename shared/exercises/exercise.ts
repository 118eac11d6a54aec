/** Cardio and mobility are not muscles, but people look for them in the same list. */
export const MUSCLE_GROUPS = [
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'core',
  'lower_back',
  'glutes',
  'quads',
  'hamstrings',
  'inner_thighs',
  'calves',
  'cardio',
  'mobility',
] as const;
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

/** A barbell comes with plates and a rack, and a bench is an adjustable weight bench. */
export const EQUIPMENT = [
  'dumbbells',
  'barbell',
  'kettlebell',
  'resistance_band',
  'bench',
  'pull_up_bar',
  'dip_bars',
  'cable',
  'machine',
  'cardio_machine',
  'suspension_trainer',
  'stability_ball',
  'medicine_ball',
  'jump_rope',
  'ab_wheel',
  'foam_roller',
  'box',
  'landmine',
  'sled',
  'battle_ropes',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const LOCATIONS = ['gym', 'home', 'outdoors'] as const;
export type Location = (typeof LOCATIONS)[number];

/** What a person may have in each place. A gym has everything. */
export const EQUIPMENT_AT: Record<Location, readonly Equipment[]> = {
  gym: EQUIPMENT,
  home: [
    'dumbbells',
    'resistance_band',
    'kettlebell',
    'bench',
    'barbell',
    'pull_up_bar',
    'dip_bars',
    'suspension_trainer',
    'stability_ball',
    'medicine_ball',
    'jump_rope',
    'ab_wheel',
    'foam_roller',
  ],
  outdoors: [
    'pull_up_bar',
    'dip_bars',
    'resistance_band',
    'kettlebell',
    'dumbbells',
    'suspension_trainer',
    'medicine_ball',
    'jump_rope',
  ],
};

/** Easiest first. */
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

/** Lifts that move several joints. They come first in a workout. */
const COMPOUND_PATTERNS = [
  'squat',
  'lunge',
  'hinge',
  'bridge',
  'horizontal_push',
  'vertical_push',
  'horizontal_pull',
  'vertical_pull',
  'power',
] as const;

export const PATTERNS = [
  ...COMPOUND_PATTERNS,
  'chest_fly',
  'rear_fly',
  'pullover',
  'shrug',
  'shoulder_raise',
  'shoulder_rotation',
  'arm_curl',
  'arm_extension',
  'grip',
  'leg_curl',
  'leg_extension',
  'hip_extension',
  'hip_abduction',
  'hip_adduction',
  'calf_raise',
  'back_extension',
  'brace',
  'trunk_flexion',
  'side_core',
  'carry',
  'steady_cardio',
  'interval_cardio',
  'stretch',
  'flow',
] as const;
export type Pattern = (typeof PATTERNS)[number];

export const JOINTS = [
  'neck',
  'shoulder',
  'elbow',
  'wrist',
  'lower_back',
  'hip',
  'knee',
  'ankle',
] as const;
export type Joint = (typeof JOINTS)[number];

/** Positions and lifts that people ask to leave out. `floor` is getting down on the floor. */
export const MOVEMENTS = [
  'jumping',
  'running',
  'overhead',
  'kneeling',
  'bending',
  'twisting',
  'floor',
  'hanging',
  'squat',
  'lunge',
  'deadlift',
  'bench_press',
  'leg_press',
  'push_up',
  'pull_up',
  'dip',
  'row',
  'plank',
  'sit_up',
  'burpee',
] as const;
export type Movement = (typeof MOVEMENTS)[number];

export type Stress = Joint | Movement;

/** What the `reps` field of a sheet item counts. */
export type Measure = 'reps' | 'seconds' | 'minutes';

export interface Exercise {
  /** Saved sheets and logs refer to it, so it never changes. */
  id: string;
  name: string;
  otherNames: readonly string[];
  muscleGroup: MuscleGroup;
  secondaryMuscles: readonly MuscleGroup[];
  /** All of it is needed. Empty where floor, wall, a chair or a park bench is enough. */
  equipment: readonly Equipment[];
  locations: readonly Location[];
  /** The least experience that it takes. */
  level: Level;
  pattern: Pattern;
  /** The joints that it loads and the movements that it uses. */
  stresses: readonly Stress[];
  measure: Measure;
  /** Its reps or seconds are done on each side. */
  perSide: boolean;
  /** A coach would pick it before the others of its pattern. */
  staple: boolean;
  /** Gentle work suits someone waiting to see a doctor; demanding work allows only a few reps. */
  effort: 'gentle' | 'moderate' | 'demanding';
  animationAsset: string;
  steps: readonly string[];
}

export function isCompound({ pattern }: Exercise): boolean {
  return COMPOUND_PATTERNS.some((compound) => compound === pattern);
}

export function isStrengthWork({ muscleGroup }: Exercise): boolean {
  return muscleGroup !== 'cardio' && muscleGroup !== 'mobility';
}

const WEIGHTS: readonly Equipment[] = [
  'dumbbells',
  'barbell',
  'kettlebell',
  'cable',
  'machine',
  'medicine_ball',
  'landmine',
  'sled',
];

/** These use a barbell only as something to hold on to. */
const BARBELL_AS_ANCHOR = ['inverted-row', 'nordic-hamstring-curl'];

/** Whether it is done with a load that the user chooses. */
export function takesLoad({ id, equipment }: Exercise): boolean {
  return !BARBELL_AS_ANCHOR.includes(id) && equipment.some((piece) => WEIGHTS.includes(piece));
}
