import { ball, block, line, type Solid, tube } from '../drawing/solids';
import { carry, type Limb, type Pose, reach } from '../figure/pose';
import { type Skeleton, skeletonOf } from '../figure/skeleton';
import type { Prop } from '../movement';
import { add, along, type Axes, between, ROOM, type Vector, within } from '../vector';
import { frame, pad, post, roller } from './furniture';
import { betweenAnkles, onChest } from './legProps';
import { weightStack } from './lines';
import { BOTH, plate } from './weights';

const SIDES = [-1, 1];

const toFloor = ([x, , z]: Vector): Vector => [x, 2.4, z];

/** Gives points along some axes, from an origin. */
function pointsFrom(origin: Vector, axes: Axes): (...offset: Vector) => Vector {
  return (...offset) => add(origin, within(axes, offset));
}

/** A bar across the room with a plate on each end. */
function loadedHorn(centre: Vector, out: number, radius = 15): Solid[] {
  const end = (side: number): Vector => along(centre, ROOM.right, side * (out + 10));
  const plates = SIDES.map((side) => plate(centre, ROOM.right, side * out, radius));
  return [tube(end(-1), end(1), 2, 'steel'), ...plates];
}

function backPad({ hips, pelvis }: Skeleton): Solid {
  return block(add(hips, within(pelvis, [-15, 36, 0])), [7, 84, 34], 'padding', pelvis);
}

/** A cushion on each shoulder, and a handle in front of it. */
function shoulderPads(figure: Skeleton): Solid[] {
  const at = pointsFrom(figure.shoulders, figure.chest);
  return SIDES.flatMap((side) => [
    block(at(0, 9.5, 17 * side), [26, 7, 11], 'padding', figure.chest),
    ...line([at(12, 10, 17 * side), at(22, 10, 21 * side), at(22, -6, 21 * side)], 1.6, 'iron'),
  ]);
}

export const HANDS_BY_SHOULDER_PADS = carry([22, 0, 21], [0, -1, 0.3]);

/** Holds the handles beside the seat of a machine, for hips at this height. */
export function handsBySeat(hipHeight: number): Limb {
  return reach([4, hipHeight - 2, 27], [-1, 0, 0.5]);
}

/** A seat, backrest and handles that fit the figure. */
function seatFor(figure: Skeleton, front: number): Solid[] {
  const top = figure.hips[1] - 9;
  const support = add(figure.hips, within(figure.pelvis, [-20, 30, 0]));
  const handles = SIDES.flatMap((side) =>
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

/** Its rails stand at `forward`. The bar itself is a `barbell`. */
export function smithMachine(forward: number): Prop {
  const top = 200;
  const sides = [-54, 54].flatMap((z) => [
    tube([forward, 2, z], [forward, top, z], 1.6, 'steel'),
    tube([forward, 78, z], [forward, 85, z], 4, 'rubber'),
    ...frame([forward + 35, 2.4, z], [forward - 22, 2.4, z], [forward - 22, top, z]),
    ...frame([forward - 22, top, z], [forward, top, z]),
  ]);
  return {
    is: 'machine',
    fixed: [...sides, ...frame([forward, top, -54], [forward, top, 54])],
    moving: ({ leftHand, rightHand }) => {
      const [x, y] = between(leftHand, rightHand);
      return [-54, 54].map((z) => tube([x, y - 7, z], [x, y + 7, z], 3.5, 'iron'));
    },
  };
}

/** The sled runs square to the soles of the feet. */
export function legPress(seated: Pose): Prop {
  const figure = skeletonOf(seated);
  const { foot } = figure.right;
  const track = pointsFrom(figure.hips, foot);
  const rails = [-22, 22].flatMap((z) => {
    const [low, high] = [track(-24, -14, z), track(-24, -135, z)];
    return frame(toFloor(low), low, high, toFloor(high), toFloor(low));
  });
  return {
    is: 'machine',
    fixed: [...seatFor(figure, 14), ...rails],
    moving: (moment) => {
      const at = pointsFrom(betweenAnkles(moment), foot);
      return [
        block(at(4, -10, 0), [50, 4, 60], 'steel', foot),
        block(at(-27, -26, 0), [6, 36, 50], 'iron', foot),
        ...frame(at(16, -13, 0), at(-4, -32, 0), at(-26, -32, 0)),
        ...loadedHorn(at(-4, -32, 0), 36),
      ];
    },
  };
}

/** The carriage runs along the line of the back. */
export function hackSquat(standing: Pose): Prop {
  const figure = skeletonOf(standing);
  const { foot } = figure.right;
  const track = pointsFrom(figure.hips, figure.pelvis);
  const sole = pointsFrom(betweenAnkles(figure), { ...foot, right: ROOM.right });
  const rails = [-16, 16].flatMap((z) => {
    const [low, high] = [track(-23, -62, z), track(-23, 84, z)];
    const toes = sole(24, -13, z);
    return frame(toes, toFloor(toes), toFloor(high), high, low, toFloor(low));
  });
  return {
    is: 'machine',
    fixed: [block(sole(5, -10, 0), [46, 4, 62], 'steel', foot), ...rails],
    moving: (moment) => [
      backPad(moment),
      ...shoulderPads(moment),
      ...loadedHorn(onChest([-31, -6, 0])(moment), 36),
    ],
  };
}

/** An arm that turns about the knees, with a roller in front of the shins (1) or behind (-1). */
function kneeLever(start: Skeleton, face: number): Required<Pick<Prop, 'fixed' | 'moving'>> {
  const pivot: Vector = [start.rightKnee[0], start.rightKnee[1], -27];
  return {
    fixed: [plate(pivot, ROOM.right, -2, 9, 4), ...post([pivot[0], pivot[1]], -33)],
    moving: (figure) => {
      const [x, y] = pointsFrom(figure.rightAnkle, figure.right.leg.lower)(9 * face, 7, 0);
      return [roller([x, y, 0], 42, 5.5), ...line([pivot, [x, y, -27], [x, y, 0]], 2.2, 'iron')];
    },
  };
}

export function legExtensionMachine(seated: Pose): Prop {
  const figure = skeletonOf(seated);
  const { fixed, moving } = kneeLever(figure, 1);
  return {
    is: 'machine',
    fixed: [...seatFor(figure, 34), ...weightStack(0, -58, 130), ...fixed],
    moving,
  };
}

export function seatedCurlMachine(seated: Pose): Prop {
  const figure = skeletonOf(seated);
  const { fixed, moving } = kneeLever(figure, -1);
  const [x, y] = add(figure.rightKnee, [-9, 12, 0]);
  const clamp = [roller([x, y, 0]), ...frame([x, y, 0], [x, y, -33], [x + 9, y - 12, -33])];
  return {
    is: 'machine',
    fixed: [...seatFor(figure, 16), ...weightStack(0, -58, 130), ...clamp, ...fixed],
    moving,
  };
}

/** Its bench is highest under the hips. */
export function lyingCurlMachine(lying: Pose): Prop {
  const figure = skeletonOf(lying);
  const { fixed, moving } = kneeLever(figure, -1);
  const top = figure.hips[1] - 10;
  const [x, y, z] = figure.rightHand;
  const bench = [
    pad([-36, top - 2], [0, top], 36),
    pad([0, top], [56, top - 9], 36),
    ...post([-22, top - 10]),
    ...post([42, top - 15]),
    ...frame([42, y, 0], [x, y, 0]),
    tube([x, y, -z - 7], [x, y, z + 7], 1.6, 'iron'),
  ];
  return { is: 'machine', fixed: [...bench, ...weightStack(20, -58, 115), ...fixed], moving };
}

/** The ankles are held at this point, and the thighs roll over the cushion. */
export function gluteHamBench([x, y]: readonly [number, number]): Prop {
  return {
    is: 'machine',
    fixed: [
      roller([x + 61, y - 23, 0], 46, 17),
      roller([x + 5, y + 8, 0], 42, 5),
      roller([x + 3, y - 10, 0], 42, 5),
      block([x - 10, y - 5, 0], [4, 36, 44], 'steel'),
      ...post([x + 61, y - 38]),
      ...post([x - 10, y - 20]),
      ...frame([x - 10, y - 44, 0], [x + 61, y - 44, 0]),
    ],
  };
}

/** Each arm swings from under the seat, with a pad inside the knee and a rest under the foot. */
export function adductionMachine(seated: Pose): Prop {
  const figure = skeletonOf(seated);
  return {
    is: 'machine',
    fixed: [...seatFor(figure, 14), ...weightStack(-58, 0, 135)],
    moving: (moment) =>
      BOTH.flatMap((name) => {
        const { side, leg } = moment[name];
        const at = pointsFrom(leg.middle, leg.lower);
        const inside = -8 * side;
        return [
          block(at(-3, -5, inside), [16, 22, 5], 'padding', leg.lower),
          block(at(5, -51, 0), [24, 2, 13], 'iron', leg.lower),
          ...line(
            [[8, figure.hips[1] - 20, 0], at(-8, -20, inside), at(-8, -51, inside)],
            2,
            'iron',
          ),
          ...line([at(-8, -20, inside), at(-6, -10, inside)], 2, 'iron'),
        ];
      }),
  };
}

/** A step for the toes, whose near edge is at `forward`. */
function toeStep(forward: number, height: number): Solid {
  return block([forward + 7, height / 2, 0], [16, height, 50], 'steel');
}

export function standingCalfMachine(edge: number, height: number): Prop {
  const column = edge + 62;
  return {
    is: 'machine',
    fixed: [
      toeStep(edge, height),
      ...weightStack(column, 0, 185),
      ...frame([edge + 14, 2.4, 0], [column, 2.4, 0]),
    ],
    moving: (figure) => [
      ...shoulderPads(figure),
      ...[-17, 17].flatMap((z) =>
        line([onChest([12, 10, z])(figure), [column, 168, z]], 2.2, 'iron'),
      ),
    ],
  };
}

export function seatedCalfMachine(edge: number, height: number): Prop {
  const pivot: Vector = [10, 30, 0];
  return {
    is: 'machine',
    fixed: [
      pad([-16, 45], [18, 45], 36),
      ...post([0, 37]),
      ...frame([0, 2.4, 0], [edge, 2.4, 0]),
      ...frame([0, 30, 0], pivot),
      ball(pivot, 4.5, 'iron'),
      toeStep(edge, height),
    ],
    moving: ({ rightKnee, right }) => {
      const [x, y] = pointsFrom(rightKnee, right.leg.upper)(10, 7, 0);
      const joint: Vector = [x + 8, y - 28, 0];
      const tip = between(pivot, joint, 2.1);
      return [
        block([x, y, 0], [8, 16, 44], 'padding', right.leg.upper),
        ...line([pivot, tip], 2.2, 'iron'),
        ...line([joint, [x, y, 0]], 2.2, 'iron'),
        ...loadedHorn(tip, 10, 13),
      ];
    },
  };
}
