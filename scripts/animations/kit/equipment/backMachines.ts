import { block, line, tube } from '../../drawing/solids';
import { type Pose, SIDES } from '../../figure/pose';
import type { Prop } from '../../movement';
import { between, ROOM, type Vector } from '../../vector';
import { chestPad } from './benches';
import { footPlate, handLevers, MACHINE_SEAT } from './machineParts';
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
  weightStack,
} from './parts';

const THIGH_PADS = [roller([32, 65, 0], 50), ...frame([32, 65, 0], [36, 2.4, 0])];

/** An arm on each side, from an axle across the room to a handle in that hand. */
function leversOnAxle(axle: Vector, out: number): Prop {
  return {
    is: 'machine',
    fixed: [tube(outAt(axle, -out - 3), outAt(axle, out + 3), 3.2, 'steel')],
    moving: handLevers(outAt(axle, out)),
  };
}

export function lowRowBench(pose: Pose): Prop {
  const bench = pad([-22, SEAT_HEIGHT], [26, SEAT_HEIGHT]);
  return {
    fixed: [bench, ...post([0, SEAT_HEIGHT - 8]), ...floorRail(0, 115), ...footPlate(pose)],
  };
}

export function rowMachine(pose: Pose): Prop[] {
  const column = frame([26, 88, 0], [36, 70, 0], [40, 2.4, 0]);
  const fixed = [...MACHINE_SEAT, chestPad(pose, 22, 48), ...column, ...floorRail(0, 92)];
  return [{ fixed: [...fixed, ...weightStack(92, 0, 130)] }, leversOnAxle([42, 9, 0], 35)];
}

export const PULLDOWN_SEAT: Prop = { fixed: [...MACHINE_SEAT, ...THIGH_PADS, ...floorRail(0, 75)] };

export function highRowMachine(): Prop[] {
  const axle: Vector = [-32, 170, 0];
  const gantry = frame([75, 2.4, 0], [75, 150, 0], [45, 182, 0], [-20, 182, 0], axle);
  const plates: Prop = {
    moving: (figure) =>
      SIDES.flatMap((side) => {
        const z = 40 * figure[side].side;
        // Beyond the axle, so that the pull lifts it.
        const tail = between(outAt(axle, z), outAt(figure[`${side}Hand`], z), -0.32);
        const weight = plate(tail, ROOM.right, 5 * figure[side].side, 12, 5);
        return [...line([outAt(axle, z), tail], 2.2, 'iron'), weight];
      }),
  };
  return [PULLDOWN_SEAT, { fixed: [...gantry, ...post([75, 20])] }, leversOnAxle(axle, 40), plates];
}

/** The knee pad rides up and down the tower. `handle` is the place of the right hand. */
export function assistedPullUpMachine(handle: Vector): Prop {
  const [tower, [x, y, z]] = [58, handle];
  const sides = SIGNS.flatMap((side) => [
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
