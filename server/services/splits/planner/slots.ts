import type { MuscleGroup, Pattern } from '@shared/exercises';

type Job = `${MuscleGroup}:${Pattern}`;

/** A place in a workout. */
export interface Slot {
  /** Best first; the later ones stand in when injuries or equipment rule out the earlier. */
  jobs: readonly Job[];
  /** Used only when none of the jobs can be done at all. */
  otherwise?: Job;
  /** Ids that a coach would lean towards here. */
  leaning?: RegExp;
  /** A week needs it, so even a poor match is better than none. */
  essential?: boolean;
}

const slot = (...jobs: Job[]): Slot => ({ jobs });
const essential = ({ jobs }: Slot, otherwise?: Job): Slot => ({ jobs, otherwise, essential: true });

const squat = essential(slot('quads:squat', 'quads:lunge'), 'quads:leg_extension');
const lunge = slot('quads:lunge', 'quads:squat');
const hinge = essential(
  slot('hamstrings:hinge', 'glutes:hinge', 'hamstrings:bridge', 'glutes:bridge'),
  'hamstrings:leg_curl',
);
const bridge = slot('glutes:bridge', 'glutes:hip_extension');
const legCurl = slot('hamstrings:leg_curl', 'hamstrings:bridge');
const legExtension = slot('quads:leg_extension');
const outerHip = slot('glutes:hip_abduction', 'glutes:hip_extension');
const innerThigh = slot('inner_thighs:hip_adduction', 'inner_thighs:lunge');
const calves = slot('calves:calf_raise');

const press = {
  ...essential(slot('chest:horizontal_push', 'chest:chest_fly', 'shoulders:vertical_push')),
  leaning: /^(barbell|dumbbell)-bench-press|^machine-chest|^push-up/,
};
const angledPress = {
  ...slot('chest:horizontal_push', 'chest:chest_fly'),
  leaning: /incline-.*press|decline-push|dip/,
};
const fly = slot('chest:chest_fly', 'chest:horizontal_push');
const overheadPress = slot('shoulders:vertical_push', 'shoulders:shoulder_raise');
const raise = slot('shoulders:shoulder_raise');
const triceps = slot('triceps:arm_extension');

const row = essential(
  slot('back:horizontal_pull', 'back:vertical_pull', 'back:rear_fly', 'back:pullover'),
);
const pulldown = essential(
  slot('back:vertical_pull', 'back:horizontal_pull', 'back:rear_fly', 'back:pullover'),
);
const secondRow = slot('back:horizontal_pull', 'back:pullover');
const pullover = slot('back:pullover', 'back:horizontal_pull');
const upperBack = slot('back:rear_fly');
const shrug = slot('back:shrug', 'forearms:grip');
const biceps = slot('biceps:arm_curl');

const brace = essential(slot('core:brace', 'core:side_core', 'core:trunk_flexion'));
const abs = essential(slot('core:trunk_flexion', 'core:side_core', 'core:brace'));
const obliques = slot('core:side_core', 'core:brace');
const lowerBack = slot('lower_back:back_extension');

export type DayKind = 'full' | 'upper' | 'lower' | 'push' | 'pull' | 'conditioning';

/**
 * Each kind of day in its weekly variants, most important slot first: a short session takes only
 * the head of the list. Upper, lower, push and pull days share no muscle with their neighbours.
 */
export const DAY_SLOTS: Record<DayKind, readonly (readonly Slot[])[]> = {
  full: [
    [
      squat,
      row,
      press,
      hinge,
      brace,
      overheadPress,
      pulldown,
      fly,
      lunge,
      legCurl,
      biceps,
      triceps,
      calves,
      outerHip,
    ],
    [
      hinge,
      pulldown,
      abs,
      angledPress,
      lunge,
      bridge,
      raise,
      secondRow,
      fly,
      legExtension,
      legCurl,
      triceps,
      biceps,
      calves,
    ],
    [
      squat,
      row,
      press,
      hinge,
      obliques,
      overheadPress,
      upperBack,
      bridge,
      biceps,
      triceps,
      fly,
      legCurl,
      calves,
      lowerBack,
    ],
  ],
  upper: [
    [row, press, pulldown, overheadPress, fly, biceps, triceps, raise, upperBack, angledPress],
    [pulldown, angledPress, row, raise, fly, triceps, biceps, overheadPress, upperBack, press],
  ],
  lower: [
    [squat, hinge, brace, lunge, legCurl, calves, bridge, outerHip, obliques, legExtension],
    [hinge, lunge, abs, bridge, legCurl, legExtension, calves, innerThigh, obliques, lowerBack],
  ],
  push: [
    [press, overheadPress, triceps, angledPress, raise, fly, triceps],
    [angledPress, raise, triceps, fly, overheadPress, press, triceps],
  ],
  pull: [
    [pulldown, row, biceps, upperBack, biceps, pullover],
    [row, pulldown, biceps, upperBack, biceps, shrug],
  ],
  conditioning: [[]],
};
