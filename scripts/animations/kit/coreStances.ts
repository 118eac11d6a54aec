import { aim, carry, type Limb, mirrored, type Pose } from '../figure/pose';
import type { Vector } from '../vector';
import { SUPINE } from './stances';

/** Unlike hands behind the head, these stay clear of the floor under someone lying on it. */
export const HANDS_BY_EARS = carry([-3, 19, 12], [0.5, 0, 1]);

/** Face up, with the knees over the hips and the shins level. */
export const TABLETOP: Pose = { ...SUPINE, legs: aim([178, 1], [90, 1]) };

/** The way that a kettlebell hangs from a right hand held overhead. */
export const BELL_ON_FOREARM: Vector = [-0.55, -0.7, 0.45];

export function straightLeg(pitch: number): Limb {
  return { ...aim([pitch, -1]), point: 35 };
}

export function held(pose: Pose): Pose {
  return { ...pose, hold: 1.5 };
}

export function via(pose: Pose): Pose {
  return { ...pose, passing: true };
}

/** Runs through the poses and retraces them, taking `seconds` from each to the next. */
export function thereAndBack(seconds: number, ...poses: Pose[]): Pose[] {
  return [...poses, ...poses.slice(1, -1).reverse()].map((pose) => ({ ...pose, seconds }));
}

/** Goes from the rest to each side in turn. */
export function alternating(rest: Pose, side: Pose, seconds: number): Pose[] {
  return [rest, side, rest, mirrored(side)].map((pose) => ({ ...pose, seconds }));
}
