import { ball, block, line, type Solid, tube } from '../drawing/solids';
import type { Half, Skeleton } from '../figure/skeleton';
import type { Prop } from '../movement';
import { along, between, cross, minus, ROOM, unit, type Vector } from '../vector';
import { backedBench, frame, pad, post, roller, SEAT_HEIGHT, type Spot } from './furniture';
import { weightStack } from './lines';
import { betweenHands, plate } from './weights';

const SIDES = [-1, 1];

function eachArm(parts: (half: Half) => Solid[]): (figure: Skeleton) => Solid[] {
  return ({ left, right }) => [left, right].flatMap(parts);
}

const seat = (recline: number): readonly Solid[] => backedBench(recline).fixed ?? [];

/** A weight stack that carries a pivot on each side of the room. */
function tower(forward: number, [x, y, out]: Vector): Solid[] {
  const pivots = SIDES.flatMap((side) => [
    ...frame([forward, y, 0], [forward, y, out * side], [x, y, out * side]),
    ball([x, y, out * side], 4.5, 'iron'),
  ]);
  return [...weightStack(forward, 0, Math.max(y, 130)), ...pivots];
}

/** Arms that run outside the elbows from their pivots, and turn in to the hands. */
function handledLevers([x, y, out]: Vector): Prop['moving'] {
  return eachArm(({ side, arm: { end } }) => {
    const corner: Vector = [end[0], end[1], out * side];
    return line([[x, y, out * side], corner, along(end, ROOM.right, -8 * side)], 2, 'iron');
  });
}

/** The pivot belongs as far from the hands at the start of the press as at its end. */
export function pressMachine(recline: number, pivot: Vector, stack: number): Prop {
  return {
    is: 'machine',
    fixed: [...seat(recline), ...tower(stack, pivot)],
    moving: handledLevers(pivot),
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
  fixed: [...seat(0), ...tower(-42, OVERHEAD_PIVOT)],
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
  fixed: [...seat(0), ...tower(-46, BEHIND_SHOULDER)],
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

/** Its arm rest slopes down to the elbows, and its pivots are in line with them. */
export function tricepsMachine([x, y]: Vector): Prop {
  const out = 31;
  const sides = SIDES.flatMap((side) => [
    ...frame([x, y, out * side], [x - 4, y - 12, out * side], [x - 4, y - 12, 0]),
    ball([x, y, out * side], 3.5, 'iron'),
  ]);
  return {
    is: 'machine',
    fixed: [
      ...seat(0),
      pad([x - 14, y + 1], [x + 1, y - 7], 52),
      ...post([x - 4, y - 12]),
      ...sides,
      ...frame([x - 4, y - 12, -out], [x + 30, y - 12, -48]),
      ...weightStack(x + 30, -65, 130),
    ],
    moving: handledLevers([x, y, out]),
  };
}

/** Rails that keep a barbell at `forward`, with stops at the height of `stops`. */
export function smithRails(forward: number, stops: number): Prop {
  const [out, height] = [54, 165];
  const sides = SIDES.flatMap((side) => [
    ...frame([forward, height, 0], [forward, height, out * side], [forward, 2.4, out * side]),
    ...frame([forward - 32, 2.4, out * side], [forward + 32, 2.4, out * side]),
    block([forward, stops, out * side], [12, 4, 8], 'iron'),
  ]);
  const sleeves = (figure: Skeleton): Solid[] =>
    SIDES.map((side) => block([forward, betweenHands(figure)[1], out * side], [8, 14, 8], 'iron'));
  return { is: 'machine', fixed: sides, moving: sleeves };
}

/** For hips at [0, 72] and a lean of -108, with rollers behind the knees and over the ankles. */
export const DECLINE_BENCH: Prop = {
  is: 'bench',
  fixed: [
    pad([-80, 34], [15, 65]),
    ...post([-62, 32]),
    ...post([8, 55]),
    ...frame([8, 55, 0], [33, 75, 0], [59, 57, 0]),
    roller([33, 75, 0]),
    roller([59, 57, 0]),
  ],
};

/** An incline bench to lie on face down, whose cushion rises from one spot to another. */
export function chestSupport(from: Spot, to: Spot): Prop {
  const legs = [0.15, 0.75].flatMap((share) => {
    const [x, y] = between([...from, 0], [...to, 0], share);
    return post([x + 4, y - 6]);
  });
  return { is: 'bench', fixed: [pad(from, to, 26), ...legs] };
}

/** A loaded bar from a hinge on the floor to the right hand. */
export function landmineInRightHand(hinge: Vector): Prop {
  return {
    is: 'landmine',
    fixed: [block([hinge[0], 1.5, hinge[2]], [26, 3, 26], 'iron'), ball(hinge, 4, 'iron')],
    moving: ({ rightHand }) => {
      const down = unit(minus(hinge, rightHand));
      return [tube(along(rightHand, down, -5), hinge, 2, 'steel'), plate(rightHand, down, 30, 16)];
    },
  };
}

/** Its face is `right` out from the room's middle line. */
export function wallOnRight(right: number): Prop {
  return { fixed: [block([10, 95, right + 3], [100, 190, 6], 'furniture')] };
}
