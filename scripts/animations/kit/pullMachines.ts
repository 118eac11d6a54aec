import { ball, block, line, type Solid, tube } from '../drawing/solids';
import type { Pose } from '../figure/pose';
import { skeletonOf } from '../figure/skeleton';
import type { Prop } from '../movement';
import { add, along, between, ROOM, type Vector, within } from '../vector';
import { frame, pad, post, roller, SEAT_HEIGHT, type Spot } from './furniture';
import { weightStack } from './lines';
import { BOTH, plate } from './weights';

const spot = ([x, y]: Vector): Spot => [x, y];
const outAt = ([x, y]: Vector, z: number): Vector => [x, y, z];

const SEAT = [pad([-18, SEAT_HEIGHT], [20, SEAT_HEIGHT], 34), ...post([0, SEAT_HEIGHT - 8])];
const floorRail = (from: number, to: number): Solid[] => frame([from, 2.4, 0], [to, 2.4, 0]);
const THIGH_PADS = [roller([32, 65, 0], 50), ...frame([32, 65, 0], [36, 2.4, 0])];

/** A plate under both soles, on a leg. */
function footPlate(pose: Pose): Solid[] {
  const { leftAnkle, rightAnkle, right } = skeletonOf(pose);
  const centre = add(between(leftAnkle, rightAnkle), within(right.foot, [6, -9.5, 0]));
  const behind = along(centre, right.foot.up, -3);
  return [block(centre, [32, 3, 44], 'steel', right.foot), ...post(spot(behind))];
}

/** A pad against the front of the trunk, between two distances from the hips. */
function chestPad(pose: Pose, from: number, to: number): Solid {
  const { hips, pelvis } = skeletonOf(pose);
  const at = (up: number): Spot => spot(add(hips, within(pelvis, [11, up, 0])));
  return pad(at(from), at(to), 26);
}

/** An arm on each side, from an axle across the room to a handle in that hand. */
function handLevers(axle: Vector, out: number): Prop {
  return {
    is: 'machine',
    fixed: [tube(outAt(axle, -out - 3), outAt(axle, out + 3), 3.2, 'steel')],
    moving: (figure) =>
      BOTH.flatMap((side) => {
        const [hand, z] = [figure[`${side}Hand`], out * figure[side].side];
        return line([outAt(axle, z), outAt(hand, z), hand], 2.2, 'iron');
      }),
  };
}

export function inclineBenchUnder(pose: Pose): Prop {
  const { hips, pelvis } = skeletonOf(pose);
  const legs = [2, 38].flatMap((up) => post(spot(add(hips, within(pelvis, [19, up, 0])))));
  return { is: 'bench', fixed: [chestPad(pose, -10, 50), ...legs] };
}

export function lowRowBench(pose: Pose): Prop {
  const bench = pad([-22, SEAT_HEIGHT], [26, SEAT_HEIGHT]);
  return {
    fixed: [bench, ...post([0, SEAT_HEIGHT - 8]), ...floorRail(0, 115), ...footPlate(pose)],
  };
}

export function rowMachine(pose: Pose): Prop[] {
  const column = frame([26, 88, 0], [36, 70, 0], [40, 2.4, 0]);
  const fixed = [...SEAT, chestPad(pose, 22, 48), ...column, ...floorRail(0, 92)];
  return [{ fixed: [...fixed, ...weightStack(92, 0, 130)] }, handLevers([42, 9, 0], 35)];
}

export const PULLDOWN_SEAT: Prop = { fixed: [...SEAT, ...THIGH_PADS, ...floorRail(0, 75)] };

export function highRowMachine(): Prop[] {
  const axle: Vector = [-32, 170, 0];
  const gantry = frame([75, 2.4, 0], [75, 150, 0], [45, 182, 0], [-20, 182, 0], axle);
  const plates: Prop = {
    moving: (figure) =>
      BOTH.flatMap((side) => {
        const z = 40 * figure[side].side;
        // Beyond the axle, so that the pull lifts it.
        const tail = between(outAt(axle, z), outAt(figure[`${side}Hand`], z), -0.32);
        const weight = plate(tail, ROOM.right, 5 * figure[side].side, 12, 5);
        return [...line([outAt(axle, z), tail], 2.2, 'iron'), weight];
      }),
  };
  return [PULLDOWN_SEAT, { fixed: [...gantry, ...post([75, 20])] }, handLevers(axle, 40), plates];
}

/** The knee pad rides up and down the tower. `handle` is the place of the right hand. */
export function assistedPullUpMachine(handle: Vector): Prop {
  const [tower, [x, y, z]] = [58, handle];
  const sides = [-1, 1].flatMap((side) => [
    ...frame([tower, y, 17 * side], [x + 16, y, 17 * side]),
    ...line(
      [
        [x + 16, y, 17 * side],
        [x, y, (z - 8) * side],
        [x, y, (z + 10) * side],
      ],
      1.9,
      'iron',
    ),
    ...frame([tower, 2.4, 17 * side], [tower, 2.4, 36 * side], [-25, 2.4, 36 * side]),
    ...frame([20, 2.4, 36 * side], [20, 30, 36 * side]),
    block([20, 32, 36 * side], [26, 3, 16], 'iron'),
  ]);
  return {
    is: 'machine',
    fixed: [...weightStack(tower, 0, y), tube([tower, 50, 0], [tower, y, 0], 2, 'steel'), ...sides],
    moving: ({ rightKnee }) => {
      const top = rightKnee[1] - 5;
      return [
        pad([-30, top], [14, top], 40),
        ...frame([-10, top - 9, 0], [tower, top - 9, 0]),
        block([tower, top - 9, 0], [9, 14, 36], 'iron'),
      ];
    },
  };
}

/** A seat, and a pad under the upper arms of the pose. */
export function preacherBench(pose: Pose): Prop {
  const { root, upper } = skeletonOf(pose).right.arm;
  const under = (depth: number, down: number): Vector =>
    outAt(add(root, within(upper, [-depth, -down, 0])), 0);
  const column = frame(under(12, 25), [38, 2.4, 0]);
  const armPad = pad(spot(under(4.5, 13)), spot(under(4.5, 35)), 56);
  return { is: 'bench', fixed: [...SEAT, armPad, ...column, ...floorRail(0, 38)] };
}

/** Its arms turn about the elbows of the pose. */
export function curlMachine(pose: Pose): Prop[] {
  const { rightElbow } = skeletonOf(pose);
  const [x, y] = rightElbow;
  const cams = [-32, 32].flatMap((z) => [
    plate([x, y, z], ROOM.right, 0, 6, 4),
    ...frame([x, y, z], [x, 2.4, z], [x, 2.4, 0]),
  ]);
  const arms: Prop = {
    is: 'machine',
    fixed: [...cams, ...weightStack(x, -62, 135), ...frame([x, y, -32], [x, y, -45])],
    moving: ({ rightHand }) =>
      line([[x, y, -32], outAt(rightHand, -32), outAt(rightHand, 32), [x, y, 32]], 1.8, 'iron'),
  };
  return [preacherBench(pose), arms];
}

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
  const sides = [-1, 1].flatMap((side) => {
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
