import { ball, line, type Solid, tube } from '../../drawing/solids';
import type { Prop } from '../../movement';
import { along, between, cross, ROOM, type Vector } from '../../vector';
import { backedSeat } from './benches';
import { eachArm, handLevers } from './machineParts';
import { frame, pad, post, SEAT_HEIGHT, SIGNS, weightStack } from './parts';

/** A weight stack that carries a pivot on each side of the room. */
function tower(forward: number, [x, y, out]: Vector): Solid[] {
  const pivots = SIGNS.flatMap((side) => [
    ...frame([forward, y, 0], [forward, y, out * side], [x, y, out * side]),
    ball([x, y, out * side], 4.5, 'iron'),
  ]);
  return [...weightStack(forward, 0, Math.max(y, 130)), ...pivots];
}

/** The pivot belongs as far from the hands at the start of the press as at its end. */
export function pressMachine(recline: number, pivot: Vector, stack: number): Prop {
  return {
    is: 'machine',
    fixed: [...backedSeat(recline), ...tower(stack, pivot)],
    moving: handLevers(pivot),
  };
}

const OVERHEAD_PIVOT: Vector = [0, 158, 19];

/** An upright grip or cushion that hangs from the pivot over its shoulder. */
function hangingLever(side: number, end: Vector): Solid[] {
  const [x, y, out] = OVERHEAD_PIVOT;
  return line([[x, y, out * side], [end[0], y, end[2]], end], 2, 'iron');
}

export const PEC_DECK: Prop = {
  is: 'machine',
  fixed: [...backedSeat(0), ...tower(-42, OVERHEAD_PIVOT)],
  moving: eachArm(({ side, arm }) => {
    const inward = cross(arm.upper.up, ROOM.up);
    const [low, high] = [along(arm.middle, inward, 7 * side), along(arm.end, inward, 7 * side)];
    return [tube(low, between(low, high, 0.85), 4.5, 'padding'), ...hangingLever(side, low)];
  }),
};

export const REVERSE_PEC_DECK: Prop = {
  is: 'machine',
  fixed: [
    pad([-16, SEAT_HEIGHT], [18, SEAT_HEIGHT]),
    pad([13, 68], [13, 104], 24),
    ...post([0, SEAT_HEIGHT - 8]),
    ...frame([20, 86, 0], [78, 86, 0], [78, 86, 17], [78, 86, -17]),
    ...tower(78, OVERHEAD_PIVOT),
  ],
  moving: eachArm(({ side, arm }) => hangingLever(side, along(arm.end, ROOM.up, -9))),
};

const BEHIND_SHOULDER: Vector = [-24, 104, 19];

export const LATERAL_RAISE_MACHINE: Prop = {
  is: 'machine',
  fixed: [...backedSeat(0), ...tower(-46, BEHIND_SHOULDER)],
  moving: eachArm(({ side, arm }) => {
    const [x, y, out] = BEHIND_SHOULDER;
    const outward = cross(ROOM.forward, arm.upper.up);
    const cushion = along(between(arm.root, arm.middle, 0.8), outward, 9 * side);
    return [
      tube(along(cushion, ROOM.forward, -9), along(cushion, ROOM.forward, 11), 5, 'padding'),
      ...line([[x, y, out * side], [x, cushion[1], cushion[2]], cushion], 2, 'iron'),
    ];
  }),
};
