import { line } from '../drawing/solids';
import { aim, carry, type Limb, reach, type Side, SIDES } from '../figure/pose';
import type { Prop } from '../movement';
import { cos, minus, sin, type Vector } from '../vector';

/** A hand flat on the floor, or on something `on` high, with the fingers forward. */
export function palm(forward: number, out = 24, on = 0, elbow: Vector = [-1, 0.3, 0.6]): Limb {
  return { ...reach([forward, on + 3, out], elbow), fingers: [1, 0, 0] };
}

/** An open hand on a wall whose face is at `forward`, with the fingers up. */
export function palmOnWall(forward: number, up: number, out: number, elbow: Vector): Limb {
  return { ...reach([forward - 3, up, out], elbow), fingers: [0, 1, 0] };
}

/** Puts one hand at a point that is given in the room's own terms. */
export function handAt(side: Side, [x, y, z]: Vector, elbow: Vector): Limb {
  return reach([x, y, side === 'right' ? z : -z], elbow);
}

export const HANDS_ON_HIPS = carry([2, -38, 18], [-0.4, 0, 1]);

export const HANDS_BEHIND_HEAD = carry([-9, 20, 6], [0.3, 0, 1]);

/** Unlike hands behind the head, these stay clear of the floor under someone lying on it. */
export const HANDS_BY_EARS = carry([-3, 19, 12], [0.5, 0, 1]);

export const HANDS_AT_CHEST = carry([24, -8, 4], [0, -1, 0.4]);

/** The hands are in front of the shoulders, over the elbows. */
export const HANDS_AT_SHOULDERS = carry([15, 2, 26], [0.3, -1, 0.1]);

export const ARMS_DOWN = aim([0, 11]);

export const ARMS_FORWARD = aim([86, 2]);

export const ARMS_CROSSED = carry([12, -2, -11], [0.35, -1, 0.5]);

/** Holds a barbell across the upper back. */
export const BAR_ON_BACK = carry([-9, 4, 38], [-0.4, -1, 0.2]);

/** Puts the hand or ankle at `end`, with the elbow or knee as near to `middle` as it can be. */
export function bentThrough(middle: Vector, end: Vector): Limb {
  return reach(end, minus(middle, end));
}

/** Arches from each hand to the floor, since the figure has no fingers of its own. */
export const ARCHED_FINGERS: Prop = {
  moving: (figure) =>
    SIDES.flatMap((side) =>
      [-150, -55, -10, 35, 80].flatMap((degrees) => {
        const [x, y, z] = figure[`${side}Hand`];
        const out = (by: number, height: number): Vector => [
          x + by * cos(degrees),
          height,
          z + by * sin(degrees) * figure[side].side,
        ];
        return line([out(0, y), out(6.5, y - 4), out(8.5, 1.2)], 1.2, 'body');
      }),
    ),
};
