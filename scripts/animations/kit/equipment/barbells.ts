import { ball, block, line, type Solid, tube } from '../../drawing/solids';
import { SIDES } from '../../figure/pose';
import type { Prop } from '../../movement';
import { add, along, minus, ROOM, unit, type Vector } from '../../vector';
import { betweenHands, locate, type Place } from '../places';
import { plate, roller, SIGNS } from './parts';

/** Full plates have a radius of 22, and matter when the bar rests on the floor. They hide more. */
export function barbell(plateRadius = 15, place: Place = betweenHands, halfLength = 80): Prop {
  return {
    is: 'barbell',
    moving: (figure) => {
      const centre = locate(place, figure);
      const end = (side: number): Vector => along(centre, ROOM.right, side * halfLength);
      const plates = SIGNS.map((side) =>
        plate(centre, ROOM.right, side * (halfLength - 14), plateRadius),
      );
      return [tube(end(-1), end(1), 1.6, 'steel'), ...plates];
    },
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

/** A loaded bar on the floor, with a chock on either side of each plate. */
export function chockedBarbell(forward: number): Prop {
  const chocks = [-66, 66].flatMap((z) =>
    [-20, 20].map((x) => block([forward + x, 3.5, z], [10, 7, 14], 'furniture')),
  );
  return { ...barbell(22, [forward, 22, 0]), fixed: chocks };
}

export const BAR_PAD: Prop = {
  moving: (figure) => [roller(betweenHands(figure), 40, 4.5)],
};

/** A frame around the lifter, for hands 29 out to each side. */
export const TRAP_BAR: Prop = {
  is: 'barbell',
  moving: (figure) => {
    const centre = betweenHands(figure);
    return SIGNS.flatMap((side) => {
      const at = (forward: number, out: number): Vector => add(centre, [forward, 0, out * side]);
      return [
        ...line([at(36, 0), at(36, 14), at(0, 46), at(-36, 14), at(-36, 0)], 1.7, 'steel'),
        tube(at(-19, 29), at(19, 29), 1.6, 'steel'),
        tube(at(0, 46), at(0, 74), 1.8, 'steel'),
        plate(centre, ROOM.right, 60 * side, 22),
      ];
    });
  },
};

export const PINCHED_PLATES: Prop = {
  is: 'barbell',
  moving: (figure) =>
    SIDES.flatMap((side) => {
      const centre = add(figure[`${side}Hand`], [0, -20, 0]);
      const hub = tube(add(centre, [0, 0, -2]), add(centre, [0, 0, 2]), 3.5, 'steel');
      return [plate(centre, ROOM.right, 0, 20, 3), hub];
    }),
};

function landmine(hinge: Vector, bar: Prop['moving']): Prop {
  const base = block([hinge[0], 1.5, hinge[2]], [26, 3, 26], 'steel');
  return { is: 'landmine', fixed: [base, ball(hinge, 5, 'iron')], moving: bar };
}

/** A loaded bar from a hinge on the floor to the right hand. */
export function landmineInRightHand(hinge: Vector): Prop {
  return landmine(hinge, ({ rightHand }) => {
    const down = unit(minus(hinge, rightHand));
    return [tube(along(rightHand, down, -5), hinge, 2, 'steel'), plate(rightHand, down, 30, 16)];
  });
}

/** A bar hinged on the floor, with a close handle behind its plates. */
export function straddledLandmine(hinge: Vector): Prop {
  return landmine(hinge, (figure) => {
    const under = add(betweenHands(figure), [2, -9, 0]);
    const way = unit(minus(under, hinge));
    return [
      tube(hinge, along(under, way, 38), 1.8, 'steel'),
      ...line([figure.leftHand, under, figure.rightHand], 1.5, 'iron'),
      ...[15, 22].map((offset) => plate(under, way, offset, 15)),
    ];
  });
}
