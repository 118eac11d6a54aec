import { ball, line } from '../../drawing/solids';
import type { Pose } from '../../figure/pose';
import { skeletonOf } from '../../figure/skeleton';
import type { Prop } from '../../movement';
import { add, ROOM, type Vector, within } from '../../vector';
import { backedSeat } from './benches';
import { handLevers, MACHINE_SEAT } from './machineParts';
import { floorRail, frame, outAt, pad, plate, post, SIGNS, spot, weightStack } from './parts';

/** A seat, and a pad under the upper arms of the pose. */
export function preacherBench(pose: Pose): Prop {
  const { root, upper } = skeletonOf(pose).right.arm;
  const under = (depth: number, down: number): Vector =>
    outAt(add(root, within(upper, [-depth, -down, 0])), 0);
  const column = frame(under(12, 25), [38, 2.4, 0]);
  const armPad = pad(spot(under(4.5, 13)), spot(under(4.5, 35)), 56);
  return { is: 'bench', fixed: [...MACHINE_SEAT, armPad, ...column, ...floorRail(0, 38)] };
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

/** Its arm rest slopes down to the elbows, and its pivots are in line with them. */
export function tricepsMachine([x, y]: Vector): Prop {
  const out = 31;
  const sides = SIGNS.flatMap((side) => [
    ...frame([x, y, out * side], [x - 4, y - 12, out * side], [x - 4, y - 12, 0]),
    ball([x, y, out * side], 3.5, 'iron'),
  ]);
  return {
    is: 'machine',
    fixed: [
      ...backedSeat(0),
      pad([x - 14, y + 1], [x + 1, y - 7], 52),
      ...post([x - 4, y - 12]),
      ...sides,
      ...frame([x - 4, y - 12, -out], [x + 30, y - 12, -48]),
      ...weightStack(x + 30, -65, 130),
    ],
    moving: handLevers([x, y, out]),
  };
}
