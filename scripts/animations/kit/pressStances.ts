import { aim, type Limb, type Pose, reach, swing } from '../figure/pose';
import type { Vector } from '../vector';
import { flatBench } from './furniture';
import { planted, SEATED, SIDE_LYING } from './stances';

/** Face up on `BENCH`. The shoulders are at [-50, 56]. */
export const ON_BENCH: Pose = { at: [0, 56], lean: -90, legs: planted(44, 24) };
export const BENCH = flatBench(-92, 18);

/** Sits against a `backedBench` of the same recline. */
export function reclined(recline: number): Pose {
  return { ...SEATED, lean: -recline, legs: planted(46, 22) };
}

/** The left foot is forward. The shoulders are at [9, 137]. */
export const SPLIT_STANCE: Pose = {
  at: [0, 88],
  lean: 10,
  leftLeg: planted(22, 13),
  rightLeg: planted(-42, 13, { heel: 25 }),
};

export const SIDE_LYING_KNEES_BENT: Pose = {
  ...SIDE_LYING,
  rightLeg: swing([30, -9], [-45, -9]),
  leftLeg: swing([30, 1], [-45, 1]),
};

/** A straight body that leans from flat feet, whose ankles stay at 0. */
export function leaning(lean: number, arms: Limb): Pose {
  return { pin: 'rightAnkle', at: [0, 8], lean, legs: { ...swing(0), foot: [0, 6] }, arms };
}

/** Straight legs that lean by `slope` from toes that stay at 0 and `on` high. */
export function onToes(slope: number, heel: number, on = 0): Pose {
  return { pin: 'rightToe', at: [0, on + 3], legs: { ...aim([-slope, 2]), foot: [heel, 0] } };
}

/** An open hand on a wall whose face is at `forward`, with the fingers up. */
export function palmOnWall(forward: number, up: number, out: number, elbow: Vector): Limb {
  return { ...reach([forward - 3, up, out], elbow), fingers: [0, 1, 0] };
}

/** The same stance with the arms in each position in turn. */
export function withArms(stance: Pose, ...positions: Limb[]): Pose[] {
  return positions.map((arms) => ({ ...stance, arms }));
}

/** The same stance with the right arm in each position in turn. */
export function withRightArm(stance: Pose, ...positions: Limb[]): Pose[] {
  return positions.map((rightArm) => ({ ...stance, rightArm }));
}
