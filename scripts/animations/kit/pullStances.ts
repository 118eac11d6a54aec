import type { View } from '../drawing/camera';
import { cycle, type Limb, type Pose, reach, type Side, swing } from '../figure/pose';
import { skeletonOf } from '../figure/skeleton';
import { add, cos, type Vector, within } from '../vector';
import { planted, PRONE, STANDING } from './stances';

export const FROM_BEHIND: View = [-35, 14];
export const OVER_THE_BACK: View = [-28, 36];

/** The left foot is in front. */
export const STAGGERED: Pose = {
  at: [0, 89],
  leftLeg: planted(20),
  rightLeg: planted(-22),
};

/** Face down, with the chest just off the floor and the gaze still on it. */
export const CHEST_LIFTED: Pose = { ...PRONE, curl: -16, nod: 6 };

/** One pose for each position of the arms. */
export function withArms(body: Pose, ...positions: Limb[]): Pose[] {
  return positions.map((arms) => ({ ...body, arms }));
}

export const standingWith = (...positions: Limb[]): Pose[] => withArms(STANDING, ...positions);

/** A straight body on its heels, which stay at `forward`. */
export function onHeels(recline: number, arms: Limb, forward = 0): Pose {
  const legs: Limb = { ...swing([0, 1]), foot: [-Math.max(0, recline - 22), 6] };
  return { pin: 'rightHeel', at: [forward, 4], lean: -recline, legs, arms };
}

/** The pose of a `traced` repetition that is farthest from its start. */
export const TRACED_PEAK = 12;

/** A repetition worked out all along its way, from 0 to 1 and back, so that a hand keeps its hold. */
export function traced(poseAt: (share: number) => Pose): Pose[] {
  return cycle(2.4, (degrees) => poseAt((1 - cos(degrees)) / 2));
}

/** Puts one hand at a point that is given in the room's own terms. */
export function handAt(side: Side, [x, y, z]: Vector, elbow: Vector): Limb {
  return reach([x, y, side === 'right' ? z : -z], elbow);
}

/** A point under a thigh near its knee, moved some way to the right. */
export function underThigh(pose: Pose, side: Side, right = 0): Vector {
  const { root, upper } = skeletonOf(pose)[side].leg;
  return add(root, within(upper, [-7, -34, right]));
}
