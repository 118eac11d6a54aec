import { block, line, type Solid, tube } from '../../drawing/solids';
import { carry, type Limb, type Pose, reach } from '../../figure/pose';
import { type Half, type Skeleton, skeletonOf } from '../../figure/skeleton';
import type { Prop } from '../../movement';
import { add, along, ROOM, type Vector, within } from '../../vector';
import { betweenAnkles, pointsFrom } from '../places';
import { pad, plate, post, SEAT_HEIGHT, SIGNS, spot } from './parts';

export const MACHINE_SEAT = [
  pad([-18, SEAT_HEIGHT], [20, SEAT_HEIGHT], 34),
  ...post([0, SEAT_HEIGHT - 8]),
];

export function backPad({ hips, pelvis }: Skeleton): Solid {
  return block(add(hips, within(pelvis, [-15, 36, 0])), [7, 84, 34], 'padding', pelvis);
}

/** A seat, backrest and handles that fit the figure. */
export function seatFor(figure: Skeleton, front: number): Solid[] {
  const top = figure.hips[1] - 9;
  const support = add(figure.hips, within(figure.pelvis, [-20, 30, 0]));
  const handles = SIGNS.flatMap((side) =>
    line(
      [
        [-6, top - 8, 0],
        [-6, top - 8, 27 * side],
        [-4, top + 5, 27 * side],
        [14, top + 9, 27 * side],
      ],
      1.6,
      'iron',
    ),
  );
  return [
    pad([-14, top], [front, top], 36),
    backPad(figure),
    ...post([front - 12, top - 8]),
    ...post([support[0], support[1]]),
    ...handles,
  ];
}

/** Holds the handles beside the seat of a machine, for hips at this height. */
export function handsBySeat(hipHeight: number): Limb {
  return reach([4, hipHeight - 2, 27], [-1, 0, 0.5]);
}

/** A cushion on each shoulder, and a handle in front of it. */
export function shoulderPads(figure: Skeleton): Solid[] {
  const at = pointsFrom(figure.shoulders, figure.chest);
  return SIGNS.flatMap((side) => [
    block(at(0, 9.5, 17 * side), [26, 7, 11], 'padding', figure.chest),
    ...line([at(12, 10, 17 * side), at(22, 10, 21 * side), at(22, -6, 21 * side)], 1.6, 'iron'),
  ]);
}

export const HANDS_BY_SHOULDER_PADS = carry([22, 0, 21], [0, -1, 0.3]);

/** A bar across the room with a plate on each end. */
export function loadedHorn(centre: Vector, out: number, radius = 15): Solid[] {
  const end = (side: number): Vector => along(centre, ROOM.right, side * (out + 10));
  const plates = SIGNS.map((side) => plate(centre, ROOM.right, side * out, radius));
  return [tube(end(-1), end(1), 2, 'steel'), ...plates];
}

/** A plate under both soles, on a leg. */
export function footPlate(pose: Pose): Solid[] {
  const figure = skeletonOf(pose);
  const { right } = figure;
  const centre = add(betweenAnkles(figure), within(right.foot, [6, -9.5, 0]));
  const behind = along(centre, right.foot.up, -3);
  return [block(centre, [32, 3, 44], 'steel', right.foot), ...post(spot(behind))];
}

export function eachArm(parts: (half: Half) => Solid[]): (figure: Skeleton) => Solid[] {
  return ({ left, right }) => [left, right].flatMap(parts);
}

/** Arms that run outside the elbows from their pivots, and turn in to the hands. */
export function handLevers([x, y, out]: Vector): Prop['moving'] {
  return eachArm(({ side, arm: { end } }) => {
    const corner: Vector = [end[0], end[1], out * side];
    return line([[x, y, out * side], corner, along(end, ROOM.right, -8 * side)], 2, 'iron');
  });
}
