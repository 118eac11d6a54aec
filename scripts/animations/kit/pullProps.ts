import { ball, block, line, type Solid, tube } from '../drawing/solids';
import type { Side } from '../figure/pose';
import type { Skeleton } from '../figure/skeleton';
import type { Prop } from '../movement';
import {
  add,
  along,
  axesAlong,
  between,
  cos,
  distance,
  minus,
  ROOM,
  sin,
  unit,
  type Vector,
  within,
} from '../vector';
import { frame, SEAT_HEIGHT } from './furniture';
import { band, cable, straps } from './lines';
import { betweenHands, BOTH, dumbbellAt, plate } from './weights';

/** A seat with no backrest to hide the back. */
export function stool(forward = 0, right = 0): Prop {
  const legs = [forward - 16, forward + 16].flatMap((x) =>
    [right - 17, right + 17].map((z) => tube([x, 0, z], [x, 42, z], 2, 'furniture')),
  );
  return { fixed: [block([forward, SEAT_HEIGHT - 2, right], [38, 4, 40], 'furniture'), ...legs] };
}

/** Touches a back that is upright at 0, and is wide enough for spread arms. */
export const WIDE_WALL: Prop = { fixed: [block([-15.5, 108, 0], [6, 216, 150], 'furniture')] };

export const SUSPENSION_STRAPS = straps([110, 230, 0]);

/** Under the arch of a foot, at its outer edge. */
export const underFoot =
  (side: Side) =>
  (figure: Skeleton): Vector =>
    add(figure[`${side}Ankle`], within(figure[side].foot, [7, -7, 5 * figure[side].side]));

export const BAND_UNDER_FEET = band('leftHand', underFoot('left'), underFoot('right'), 'rightHand');

/** A cable that ends in a rope, whose two ends are in the hands. */
export function ropeCable(pulley: Vector): Prop[] {
  const halfRope = 38;
  const knot = (figure: Skeleton): Vector => {
    const middle = betweenHands(figure);
    const slack = Math.sqrt(Math.max(0, halfRope ** 2 - distance(middle, figure.leftHand) ** 2));
    return along(middle, unit(minus(pulley, middle)), slack);
  };
  const rope: Prop = {
    moving: (figure) => line([figure.leftHand, knot(figure), figure.rightHand], 1.6, 'iron'),
  };
  return [cable(pulley, [knot]), rope];
}

/** A cable with a single handle in the right hand. */
export function stirrupCable(pulley: Vector): Prop[] {
  const handle: Prop = {
    moving: ({ rightHand }) => {
      const clip = along(rightHand, unit(minus(pulley, rightHand)), 13);
      const end = (out: number): Vector => along(rightHand, ROOM.right, out);
      return line([clip, end(-7), end(7), clip], 1.2, 'iron');
    },
  };
  return [cable(pulley, ['rightHand'], [pulley[0] + 16 * Math.sign(pulley[0]), pulley[2]]), handle];
}

/** A bar hinged on the floor, with a close handle behind its plates. */
export function straddledLandmine(hinge: Vector): Prop {
  return {
    is: 'landmine',
    fixed: [block([hinge[0], 1.5, 0], [26, 3, 26], 'steel'), ball(hinge, 5, 'iron')],
    moving: (figure) => {
      const under = add(betweenHands(figure), [2, -9, 0]);
      const way = unit(minus(under, hinge));
      return [
        tube(hinge, along(under, way, 38), 1.8, 'steel'),
        ...line([figure.leftHand, under, figure.rightHand], 1.5, 'iron'),
        ...[15, 22].map((offset) => plate(under, way, offset, 15)),
      ];
    },
  };
}

/** A dumbbell that hangs from a belt, in front of the thighs. */
export const BELTED_DUMBBELL: Prop = {
  is: 'dumbbells',
  moving: ({ hips, pelvis }) => {
    const around = (degrees: number): Vector =>
      add(hips, within(pelvis, [11 * cos(degrees), 11 - 3 * cos(degrees), 15 * sin(degrees)]));
    const belt = Array.from({ length: 13 }, (_, step) => around(step * 30));
    const weight = add(hips, [17, -34, 0]);
    return [
      ...line(belt, 2.2, 'iron'),
      ...line([around(-40), add(weight, [0, 12, 0]), around(40)], 0.9, 'iron'),
      ...dumbbellAt(weight, ROOM.up),
    ];
  },
};

/** Lies on top of hands whose palms face up (1), or under hands whose palms face down (-1). */
export function wristDumbbells(palms: 1 | -1): Prop {
  return {
    is: 'dumbbells',
    moving: (figure) =>
      BOTH.flatMap((side) => {
        const [wrist, fingers] = [figure[`${side}Hand`], figure[`${side}Fingers`]];
        const top = axesAlong(minus(wrist, fingers)).forward;
        return dumbbellAt(along(between(wrist, fingers, 0.9), top, 4 * palms), ROOM.right);
      }),
  };
}

export const PINCHED_PLATES: Prop = {
  is: 'barbell',
  moving: (figure) =>
    BOTH.flatMap((side) => {
      const centre = add(figure[`${side}Hand`], [0, -20, 0]);
      const hub = tube(add(centre, [0, 0, -2]), add(centre, [0, 0, 2]), 3.5, 'steel');
      return [plate(centre, ROOM.right, 0, 20, 3), hub];
    }),
};

/** Arches from each hand to the floor, since the figure has no fingers of its own. */
export const ARCHED_FINGERS: Prop = {
  moving: (figure) =>
    BOTH.flatMap((side) =>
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

/** Two uprights, each with an arm that reaches back to carry a bar at `height`. */
export function rackArms(forward: number, height: number, reach: number): Prop {
  return {
    fixed: [-50, 50].flatMap((z) => [
      ...frame([forward, 2.4, z], [forward, Math.max(115, height + 25), z]),
      ...frame([forward, height - 4, z], [forward - reach, height - 4, z]),
      ...frame([forward + 16, 2.4, z], [forward - reach - 10, 2.4, z]),
    ]),
  };
}

export function emptyBar([x, y]: Vector): Prop {
  const across = (from: number, to: number, radius: number): Solid =>
    tube([x, y, from], [x, y, to], radius, 'iron');
  return {
    is: 'barbell',
    fixed: [across(-58, 58, 1.6), across(-78, -58, 2.8), across(58, 78, 2.8)],
  };
}
