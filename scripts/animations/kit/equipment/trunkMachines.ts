import { ball, block, line, tube } from '../../drawing/solids';
import type { Pose } from '../../figure/pose';
import { type Skeleton, skeletonOf } from '../../figure/skeleton';
import type { Prop } from '../../movement';
import { add, along, between, ROOM, type Vector, within } from '../../vector';
import { footPlate } from './machineParts';
import {
  floorRail,
  frame,
  outAt,
  pad,
  plate,
  post,
  roller,
  SEAT_HEIGHT,
  SIGNS,
  spot,
  weightStack,
} from './parts';

/** For hips at [0, 112], with the forearms 25 out to each side. */
export const CAPTAINS_CHAIR: Prop = {
  is: 'machine',
  fixed: [
    pad([-12, 165], [-12, 105], 32),
    ...frame([-22, 128, -25], [-22, 128, 25]),
    ...SIGNS.flatMap((side) => {
      const z = 25 * side;
      return [
        pad([-8, 128], [24, 128], 11, z),
        ...frame([-22, 128, z], [-22, 2.4, z], [36, 2.4, z]),
        ...frame([-22, 119, z], [32, 119, z]),
        tube([32, 119, z], [32, 142, z], 1.8, 'iron'),
        block([-13, 24, z], [18, 3, 10], 'iron'),
      ];
    }),
  ],
};

const CRUNCH_PIVOT: Vector = [-2, 70, -30];

const crunchPad = ({ ribs, chest }: Skeleton): Vector => add(ribs, within(chest, [17, 14, 0]));

export const CRUNCH_MACHINE: Prop = {
  is: 'machine',
  fixed: [
    pad([-12, SEAT_HEIGHT], [28, SEAT_HEIGHT], 36),
    pad([-12, 82], [-12, 54], 32),
    ...post([8, SEAT_HEIGHT - 8]),
    ...frame([8, 30, 0], [-21, 30, 0], [-21, 70, 0]),
    ...weightStack(-2, -52, 135),
    ball(CRUNCH_PIVOT, 5, 'iron'),
    ...frame([8, 2.4, 0], [54, 2.4, 0], [54, 20, 0]),
    roller([54, 20, 0], 44, 4.5),
  ],
  moving: (figure) => {
    const centre = crunchPad(figure);
    const corner = along(centre, ROOM.right, CRUNCH_PIVOT[2]);
    return [roller(centre, 40, 5.5), ...line([CRUNCH_PIVOT, corner, centre], 2.2, 'iron')];
  },
};

/** Pads in front of the thighs and behind the ankles of the pose. */
export function backExtensionBench(pose: Pose): Prop {
  const { hips, right } = skeletonOf(pose);
  const byLegs = (front: number, down: number): Vector =>
    add(hips, within(right.leg.upper, [front, -down, 0]));
  const [top, foot] = [byLegs(18, 18), byLegs(18, 94)];
  return {
    is: 'machine',
    fixed: [
      pad(spot(byLegs(8, 32)), spot(byLegs(8, 7)), 42),
      roller(byLegs(-9, 76), 40, 5),
      ...frame(byLegs(-9, 76), byLegs(18, 76)),
      ...frame(top, foot),
      ...post(spot(top)),
      ...floorRail(foot[0], top[0]),
      ...footPlate(pose),
    ],
  };
}

/** A high table whose edge is at 8, with a weighted pendulum that the ankles lift. */
export function reverseHyperMachine(height: number, handle: Vector): Prop {
  const axle: Vector = [14, height - 12, 0];
  const sides = SIGNS.flatMap((side) => {
    const z = handle[2] * side;
    return [
      ...frame([20, 2.4, z], [20, height - 9, z], [58, height - 9, z], [58, 2.4, z]),
      ...frame([-15, 2.4, z], [75, 2.4, z]),
      ...line(
        [
          [58, height - 9, z],
          [handle[0], height - 9, z],
          [handle[0], handle[1] + 7, z],
        ],
        1.8,
        'iron',
      ),
    ];
  });
  return {
    is: 'machine',
    fixed: [pad([8, height], [60, height], 50), ball(axle, 4.5, 'iron'), ...sides],
    moving: ({ right }) => {
      const byAnkles = (front: number): Vector =>
        outAt(add(right.leg.end, within(right.leg.lower, [front, 8, 0])), 0);
      return [
        ...line([axle, byAnkles(16), byAnkles(-8)], 1.8, 'steel'),
        roller(byAnkles(-8), 36, 4.5),
        plate(between(axle, byAnkles(16), 0.7), ROOM.right, 0, 9, 12),
      ];
    },
  };
}
