import { ball, block, line, type Paint, type Solid, tube } from '../../drawing/solids';
import { type Limb, reach, SIDES } from '../../figure/pose';
import type { Skeleton } from '../../figure/skeleton';
import type { Prop } from '../../movement';
import { add, cos, minus, ROOM, rotate, sin, type Vector, within } from '../../vector';
import { type Ground, heightOf } from '../gaits';
import { betweenHands } from '../places';
import { backedSeat } from './benches';
import { bothSides, frame, pad, post, type Spot } from './parts';

const machine = (fixed: Solid[], moving?: Prop['moving']): Prop => ({
  is: 'cardio_machine',
  fixed,
  moving,
});

function wheel([x, y]: Spot, radius: number, width: number, paint: Paint = 'padding'): Solid[] {
  return [
    tube([x, y, -width / 2], [x, y, width / 2], radius, paint),
    tube([x, y, -width / 2 - 1], [x, y, width / 2 + 1], radius / 4, 'steel'),
  ];
}

function display([x, y]: Spot, width = 26): Solid {
  return block([x, y, 0], [4, 20, width], 'iron', rotate(ROOM, 'right', -25));
}

const beam = (...spots: Spot[]): Solid[] =>
  line(
    spots.map((spot): Vector => [...spot, 0]),
    3.4,
    'steel',
  );

export function treadmill(deck: Ground): Prop {
  const at = (forward: number, above = 0): Spot => [forward, heightOf(deck, forward) + above];
  return machine([
    pad(at(-85), at(70), 56),
    pad(at(58, 6), at(78, 6), 62),
    ...post(at(-76, -7)),
    ...post(at(64, -7)),
    ...bothSides(33, (z) => [
      ...frame([...at(-85, -3), z], [...at(74, -3), z], [...at(62, 104), z]),
      ...line(
        [
          [...at(62, 100), z],
          [...at(22, 102), z],
        ],
        2.4,
        'iron',
      ),
    ]),
    display(at(65, 112), 66),
  ]);
}

/** A point on a crank, which is at the top at 0 degrees and goes over forwards. */
export function onCrank([x, y]: Spot, radius: number, degrees: number, out: number): Vector {
  return [x + radius * sin(degrees), y + radius * cos(degrees), out];
}

const ANKLE_TO_PEDAL: Vector = [10, -9, 0];

export function pedalling(crank: Spot, degrees: number, toesDown: number): Limb {
  const pitch = toesDown - 8 * sin(degrees);
  const toPedal = within(rotate(ROOM, 'right', -pitch), ANKLE_TO_PEDAL);
  return { ...reach(minus(onCrank(crank, 16, degrees, 13), toPedal)), foot: [pitch, 0] };
}

function pedals(crank: Spot, figure: Skeleton): Solid[] {
  return SIDES.flatMap((name) => {
    const { foot, leg, side } = figure[name];
    const pedal = add(leg.end, within(foot, ANKLE_TO_PEDAL));
    const arm: Vector[] = [[...crank, 7 * side], [pedal[0], pedal[1], 7 * side], pedal];
    return [...line(arm, 1.5, 'iron'), block(pedal, [11, 2.5, 10], 'iron', foot)];
  });
}

/** A handle that swings about a pivot, from each hand. */
function swingingHandles([x, y]: Spot, figure: Skeleton): Solid[] {
  return [figure.leftHand, figure.rightHand].flatMap((hand) =>
    line([[x, y, 0], [x, y, hand[2]], hand, add(hand, [0, 10, 0])], 1.9, 'iron'),
  );
}

export const BIKE_CRANK: Spot = [22, 28];
export const BIKE_GRIP: Vector = [66, 116, 21];

const BIKE_FRAME = [
  pad([-14, 91], [10, 91], 15),
  ...beam([-3, 84], BIKE_CRANK, [-22, 4], [80, 4]),
  ...post([-22, 4]),
  ...post([80, 4]),
  ...wheel(BIKE_CRANK, 11, 9),
];

export function uprightBike(): Prop {
  const [x, y, out] = BIKE_GRIP;
  return machine(
    [
      ...BIKE_FRAME,
      ...beam(BIKE_CRANK, [62, 70]),
      ...beam([80, 4], [62, 70], [x, y - 2]),
      ...wheel([68, 30], 22, 9),
      ...line(
        [
          [x + 12, y + 6, -out],
          [x, y, -out],
          [x, y, out],
          [x + 12, y + 6, out],
        ],
        1.9,
        'iron',
      ),
      display([x + 10, y + 12], 20),
    ],
    (figure) => pedals(BIKE_CRANK, figure),
  );
}

export const AIR_BIKE_PIVOT: Spot = [56, 58];

export function airBike(): Prop {
  const fan: Spot = [76, 37];
  const blades = Array.from({ length: 8 }, (_, blade) =>
    tube([...fan, 8], onCrank(fan, 31, blade * 45, 8), 1.2, 'steel'),
  );
  return machine(
    [
      ...BIKE_FRAME,
      ...beam(BIKE_CRANK, AIR_BIKE_PIVOT, [74, 104]),
      ...wheel(fan, 33, 15),
      ...blades,
      display([76, 112], 18),
    ],
    (figure) => [...pedals(BIKE_CRANK, figure), ...swingingHandles(AIR_BIKE_PIVOT, figure)],
  );
}

export const RECUMBENT_CRANK: Spot = [76, 37];

export function recumbentBike(recline: number): Prop {
  return machine(
    [
      ...backedSeat(recline),
      ...bothSides(26, (z) => frame([0, 38, 0], [0, 40, z], [14, 52, z])),
      ...beam([-36, 4], [104, 4], [98, 92]),
      ...post([104, 4]),
      ...wheel(RECUMBENT_CRANK, 13, 9),
      ...wheel([92, 28], 22, 8),
      display([97, 100]),
    ],
    (figure) => pedals(RECUMBENT_CRANK, figure),
  );
}

export function elliptical(): Prop {
  const [pivot, flywheel]: [Spot, Spot] = [
    [50, 104],
    [-62, 28],
  ];
  const pedalArms = (figure: Skeleton): Solid[] =>
    SIDES.flatMap((name) => {
      const { leg, side } = figure[name];
      const pedal = add(leg.end, [6, -9.5, 0]);
      const crank: Vector = [flywheel[0] + leg.end[0] * 0.7, pedal[1] + 3, pedal[2]];
      const hinge: Vector = [pedal[0] + 38, pedal[1] + 4, 26 * side];
      return [
        block(pedal, [34, 3, 15], 'iron'),
        ...line([crank, add(pedal, [0, -3, 0]), hinge, [...pivot, 26 * side]], 1.9, 'iron'),
      ];
    });
  return {
    ...machine(
      [
        ...beam([-62, 4], [76, 4], pivot, [58, 138]),
        ...post([-62, 4]),
        ...post([76, 4]),
        ...wheel(flywheel, 25, 14),
        display([60, 146]),
      ],
      (figure) => swingingHandles(pivot, figure),
    ),
    bearing: pedalArms,
  };
}

export const STAIR = { run: 28, rise: 17, height: 42, landing: 0.625 };
export const STAIR_RAIL: Vector = [30, 138, 31];

/** Two steps sink past in each loop. A foot lands `STAIR.landing` steps above the middle. */
export function stairMill(): Prop {
  const { run, rise, height, landing } = STAIR;
  const [back, front] = [-44, 58];
  const [railX, railY, railOut] = STAIR_RAIL;
  return machine(
    [
      block([front + 8, 46, 0], [16, 92, 60], 'steel'),
      block([7, 3, 0], [106, 6, 62], 'steel'),
      ...bothSides(railOut, (z) =>
        frame([-40, 4, z], [-26, 104, z], [railX, railY - 5, z], [66, 152, z], [66, 4, z]),
      ),
      display([66, 160], 60),
    ],
    (_, time) =>
      [-2, -1, 0, 1, 2].flatMap((step) => {
        const level = step + landing - ((2 * time) % 1);
        const from = Math.max(back, level * run - 8);
        const to = Math.min(front, level * run + run - 8);
        const top = height + level * rise;
        if (to - from < 0.5) return [];
        return [block([(from + to) / 2, top / 2, 0], [to - from, top, 52], 'padding')];
      }),
  );
}

export const ROWER_FEET: Limb = { ...reach([62, 26, 11], [0, 1, 0.1]), foot: [-45, 0] };

export function rower(): Prop {
  return machine(
    [
      block([26, 24, 0], [160, 6, 8], 'steel'),
      ...post([-50, 22]),
      ...post([116, 22]),
      ...bothSides(12, (z) => [pad([62, 15], [83, 36], 13, z)]),
      ...wheel([124, 48], 25, 18),
      ...frame([116, 70, 0], [108, 92, 0]),
      display([108, 98], 18),
    ],
    (figure) => {
      const handle = betweenHands(figure);
      return [
        block([figure.hips[0] - 1, 31.5, 0], [26, 8, 28], 'padding'),
        tube(add(handle, [0, 0, -25]), add(handle, [0, 0, 25]), 1.7, 'iron'),
        tube(handle, [110, 64, 0], 0.8, 'iron'),
      ];
    },
  );
}

export function skiErgometer(): Prop {
  const pulley = (right: number): Vector => [66, 208, right];
  return machine(
    [
      block([80, 95, 0], [8, 190, 12], 'steel'),
      ...post([80, 4]),
      tube([68, 34, 0], [92, 34, 0], 25, 'padding'),
      ...bothSides(22, (z) => [...frame([80, 184, 0], pulley(z)), ball(pulley(z), 4.5, 'iron')]),
      display([73, 140], 18),
    ],
    (figure) =>
      [figure.leftHand, figure.rightHand].flatMap((hand) => [
        tube(pulley(22 * Math.sign(hand[2])), hand, 0.8, 'iron'),
        tube(add(hand, [0, -7, 0]), add(hand, [0, 7, 0]), 1.9, 'iron'),
      ]),
  );
}

export const ARM_CRANK: Spot = [42, 95];

export function armErgometer(recline: number): Prop {
  return machine(
    [
      ...backedSeat(recline),
      ...beam([-24, 4], [76, 4], [72, 88], ARM_CRANK),
      ...post([76, 4]),
      ...wheel(ARM_CRANK, 10, 10),
      ...wheel([74, 70], 18, 12),
      display([72, 110], 20),
      ...beam([72, 88], [72, 104]),
    ],
    (figure) =>
      [figure.leftHand, figure.rightHand].flatMap((hand) => {
        const inner = 8 * Math.sign(hand[2]);
        return line([[...ARM_CRANK, inner], [hand[0], hand[1], inner], hand], 1.8, 'iron');
      }),
  );
}
