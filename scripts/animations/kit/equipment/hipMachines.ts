import { block, line, tube } from '../../drawing/solids';
import { aim, type Pose, SIDES } from '../../figure/pose';
import { skeletonOf } from '../../figure/skeleton';
import type { Prop } from '../../movement';
import { add, along, between, ROOM, type Vector, within } from '../../vector';
import { pointsFrom } from '../places';
import { handsBySeat, seatFor } from './machineParts';
import { frame, pad, plate, post, SEAT_HEIGHT, SIGNS, weightStack } from './parts';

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

/** Seated in the `thighMachine`. */
export function kneesApart(degrees: number): Pose {
  const legs = { ...aim([90, degrees], 0), foot: [0, degrees] as const };
  return { at: [0, 62], lean: -14, arms: handsBySeat(62), legs };
}

/** Each arm swings from under the seat, with a rest under the foot and a pad beside the knee. */
export function thighMachine(pads: 'inside' | 'outside'): Prop {
  const figure = skeletonOf(kneesApart(0));
  return {
    is: 'machine',
    fixed: [...seatFor(figure, 14), ...weightStack(-58, 0, 135)],
    moving: (moment) =>
      SIDES.flatMap((name) => {
        const { side, leg } = moment[name];
        const at = pointsFrom(leg.middle, leg.lower);
        const beside = (pads === 'inside' ? -8 : 8) * side;
        return [
          block(at(-3, -5, beside), [16, 22, 5], 'padding', leg.lower),
          block(at(5, -51, 0), [24, 2, 13], 'iron', leg.lower),
          ...line(
            [[8, figure.hips[1] - 20, 0], at(-8, -20, beside), at(-8, -51, beside)],
            2,
            'iron',
          ),
          ...line([at(-8, -20, beside), at(-6, -10, beside)], 2, 'iron'),
        ];
      }),
  };
}
