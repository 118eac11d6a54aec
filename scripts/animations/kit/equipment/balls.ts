import type { Equipment } from '@shared/exercises';

import { ball } from '../../drawing/solids';
import { type Limb, type Pose, reach } from '../../figure/pose';
import { skeletonOf } from '../../figure/skeleton';
import type { Prop } from '../../movement';
import { add, along, type Vector } from '../../vector';
import { betweenHands } from '../places';

/** A ball at each pose's `loose` point. */
function looseBall(is: Equipment, radius: number): Prop {
  return { is, moving: ({ loose }) => [ball(loose, radius, 'rubber')] };
}

export const STABILITY_BALL_RADIUS = 30;

/** Lies still. One that rolls is `ROLLING_BALL`. */
export function stabilityBall(forward: number): Prop {
  const centre: Vector = [forward, STABILITY_BALL_RADIUS, 0];
  return { is: 'stability_ball', fixed: [ball(centre, STABILITY_BALL_RADIUS, 'rubber')] };
}

export const ROLLING_BALL = looseBall('stability_ball', STABILITY_BALL_RADIUS);

export const MEDICINE_BALL_RADIUS = 13;

export const MEDICINE_BALL = looseBall('medicine_ball', MEDICINE_BALL_RADIUS);

export function withBallInHands(pose: Pose): Pose {
  return { ...pose, loose: add(betweenHands(skeletonOf(pose)), [6, 0, 0]) };
}

/** The ball is at this point, with a hand under each side of it. */
export function handsUnderBall(centre: Vector): { loose: Vector; arms: Limb } {
  const hand = add(centre, [-7, -9, 11]);
  return { loose: centre, arms: { ...reach(hand, [0.3, -1, 0.3]), fingers: [0.5, 1, 0.2] } };
}

/** The ball is at `loose`, with a hand on each side of it. */
export function handsAroundBall(pose: Pose, loose: Vector): Pose {
  const { right } = skeletonOf(pose).chest;
  const hand = (side: number): Vector => {
    const [x, y, z] = along(loose, right, (MEDICINE_BALL_RADIUS + 2) * side);
    return [x, y, z * side];
  };
  return { ...pose, loose, leftArm: reach(hand(-1)), rightArm: reach(hand(1)) };
}
