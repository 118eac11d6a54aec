import { aim, type Pose, reach, swing } from '../figure/pose';
import { planted, trailing } from './feet';

export const STANDING: Pose = { at: [0, 92.8], legs: planted(0) };

/** The left foot is in front. */
export const STAGGERED: Pose = {
  at: [0, 89],
  leftLeg: planted(20),
  rightLeg: planted(-22),
};

/** The left foot is forward. The shoulders are at [9, 137]. */
export const SPLIT_STANCE: Pose = {
  at: [0, 88],
  lean: 10,
  leftLeg: planted(22, 13),
  rightLeg: planted(-42, 13, { heel: 25 }),
};

/** The right foot is under the middle of the body, and the left leg is free. */
export const ON_RIGHT_LEG: Pose = { at: [0, 92.4], rightLeg: planted(0, 4) };

export const SQUAT_TOP: Pose = { at: [0, 92], lean: 4, legs: planted(0, 19, { turn: 20 }) };

export const SQUAT_BOTTOM: Pose = { ...SQUAT_TOP, at: [-21, 44], lean: 40, nod: -20 };

/** A load in front of the body lets it sit deeper and more upright. */
export const UPRIGHT_SQUAT: Pose = { ...SQUAT_TOP, at: [-17, 39], lean: 24, nod: -12 };

/** Both knees at right angles, with the right ankle at `front`. */
export function lungeBottom(front: number): Pose {
  return {
    at: [front - 40, 52],
    lean: 6,
    rightLeg: planted(front),
    leftLeg: trailing(front - 98, 64),
  };
}

/** Hanging by the hands, at the height of `pullUpBar`. */
export const HANGING: Pose = { at: [0, 110], shrug: 4, arms: reach([0, 224, 28], [0.4, -0.4, 1]) };

/** On a seat 45 high, centred under the hips. */
export const SEATED: Pose = { at: [0, 54], legs: planted(44, 14), arms: swing([8, 6], [60, -8]) };

/** Sits against a `backedBench` of the same recline. */
export function reclined(recline: number): Pose {
  return { ...SEATED, lean: -recline, legs: planted(46, 22) };
}

/** Face up on `BENCH`. The shoulders are at [-50, 56]. */
export const ON_BENCH: Pose = { at: [0, 56], lean: -90, legs: planted(44, 24) };

/** Face up on `DECLINE_BENCH`. */
export const DECLINED: Pose = { at: [0, 72], lean: -108, legs: aim([112, 3], [15, 0]) };
