import { ball, block, line, type Solid, tube } from '../drawing/solids';
import type { Skeleton } from '../figure/skeleton';
import type { Prop } from '../movement';
import { add, along, between, ROOM, type Vector, within } from '../vector';
import { backedBench, frame, pad, post, roller, SEAT_HEIGHT } from './furniture';
import { weightStack } from './lines';
import { betweenHands, BOTH, plate } from './weights';

const SIGNS = [-1, 1];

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

export const BAR_PAD: Prop = {
  moving: (figure) => [roller(betweenHands(figure), 40, 4.5)],
};

export const ANKLE_STRAP: Prop = {
  moving: ({ rightAnkle, right }) => [
    tube(rightAnkle, along(rightAnkle, right.leg.lower.up, 6), 4.8, 'rubber'),
  ],
};

/** A loop around both legs, `height` up the shins. */
export function loopBand(height: number): Prop {
  return {
    is: 'resistance_band',
    moving: ({ left, right }) => {
      const onShin = ({ leg }: typeof left, up: number, forward = 0): Vector =>
        add(leg.end, within(leg.lower, [forward, height + up, 0]));
      return [
        ...[left, right].map((half) => tube(onShin(half, -2), onShin(half, 2), 5.4, 'rubber')),
        ...[-4, 4].map((x) => tube(onShin(left, 0, x), onShin(right, 0, x), 1.4, 'rubber')),
      ];
    },
  };
}

export const AB_WHEEL_RADIUS = 10;

export const AB_WHEEL: Prop = {
  is: 'ab_wheel',
  moving: (figure) => {
    const hub = betweenHands(figure);
    const disc = (radius: number, half: number, paint: Solid['paint']): Solid =>
      tube(along(hub, ROOM.right, -half), along(hub, ROOM.right, half), radius, paint);
    return [disc(AB_WHEEL_RADIUS, 3, 'iron'), disc(6, 3.5, 'rubber'), disc(1.6, 18, 'iron')];
  },
};

/** The back pad ends at -42. A belt over the hips lifts a loaded arm that pivots beyond the feet. */
export const HIP_THRUST_MACHINE: Prop = {
  is: 'machine',
  fixed: [
    pad([-74, SEAT_HEIGHT], [-42, SEAT_HEIGHT], 50),
    ...post([-58, SEAT_HEIGHT - 8]),
    ...[-32, 32].flatMap((z) =>
      frame([-58, 2.4, z * 0.6], [-40, 2.4, z], [78, 2.4, z], [78, 12, z]),
    ),
    block([52, 0.6, 0], [44, 1.2, 60], 'iron'),
    tube([78, 12, -36], [78, 12, 36], 3.2, 'iron'),
  ],
  moving: ({ hips, pelvis }) => {
    const belt = (out: number): Vector => add(hips, within(pelvis, [11, 0, out]));
    const end = (side: number): Vector => add(hips, [0, -13, 32 * side]);
    const load = between(end(-1), [78, 12, -32], 0.15);
    return [
      ...line([end(-1), belt(-14), belt(14), end(1)], 2.6, 'rubber'),
      ...SIGNS.flatMap((side) => line([[78, 12, 32 * side], end(side)], 2.2, 'iron')),
      tube(load, along(load, ROOM.right, -22), 2, 'steel'),
      plate(add(load, [0, 2, 0]), ROOM.right, -12, 14),
    ];
  },
};

export const ABDUCTION_MACHINE: Prop = {
  is: 'machine',
  fixed: [
    ...(backedBench(12).fixed ?? []),
    ...weightStack(-52, -30, 130),
    ...SIGNS.flatMap((side) => frame([-4, 38, 0], [-4, 38, 27 * side], [6, 52, 27 * side])),
  ],
  moving: (figure) =>
    BOTH.flatMap((name) => {
      const { side, leg } = figure[name];
      const outside = (by: number): Vector => add(leg.middle, within(leg.upper, [0, 6, by * side]));
      const elbow = add(outside(12), [0, -19, 0]);
      const rest = add(figure[`${name}Heel`], [0, -5, 0]);
      return [
        block(outside(8.5), [17, 22, 5], 'padding', leg.upper),
        ...line([[8, 33, 6 * side], elbow, outside(12)], 2, 'iron'),
        ...line([elbow, [elbow[0], rest[1], elbow[2]], rest], 1.6, 'iron'),
      ];
    }),
};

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
const chestPad = ({ ribs, chest }: Skeleton): Vector => add(ribs, within(chest, [17, 14, 0]));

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
    const centre = chestPad(figure);
    const corner = along(centre, ROOM.right, CRUNCH_PIVOT[2]);
    return [roller(centre, 40, 5.5), ...line([CRUNCH_PIVOT, corner, centre], 2.2, 'iron')];
  },
};

/** For hips at [0, 66] and a lean of -110, with rollers under the knees and over the ankles. */
export const DECLINE_BENCH: Prop = {
  is: 'bench',
  fixed: [
    pad([-82, 24.5], [24, 63]),
    ...post([-62, 23]),
    ...post([16, 52]),
    ...frame([16, 52, 0], [35, 74, 0], [63, 57, 0]),
    roller([35, 74, 0]),
    roller([63, 57, 0], 44, 5),
  ],
};

/** Its face is `out` to the figure's left. */
export function sideWall(out: number): Prop {
  return { fixed: [block([15, 90, -out - 3], [100, 180, 6], 'furniture')] };
}
