import { ball, block, line, type Solid, tube } from '../drawing/solids';
import type { Prop } from '../movement';
import { along, axesAlong, between, cos, distance, minus, sin, type Vector } from '../vector';

/** Forward and up, on the room's middle line. */
export type Spot = readonly [forward: number, up: number];

export const SEAT_HEIGHT = 45;

/** A cushion whose top face runs from one spot to another. It lies to the right of that way. */
export function pad(from: Spot, to: Spot, width = 30, right = 0): Solid {
  const [start, end]: [Vector, Vector] = [
    [...from, right],
    [...to, right],
  ];
  const axes = axesAlong(minus(end, start));
  const centre = along(between(start, end), axes.forward, 3.5);
  return block(centre, [7, distance(start, end), width], 'padding', axes);
}

/** Steel tubing through the points. */
export function frame(...points: Vector[]): Solid[] {
  return line(points, 2.4, 'steel');
}

/** A leg with a foot across the floor. */
export function post([forward, up]: Spot, right = 0): Solid[] {
  return [
    ...frame([forward, up, right], [forward, 2.4, right]),
    ...frame([forward, 2.4, right - 20], [forward, 2.4, right + 20]),
  ];
}

/** A round cushion that lies across the room. */
export function roller([x, y, z]: Vector, width = 44, radius = 6): Solid {
  return tube([x, y, z - width / 2], [x, y, z + width / 2], radius, 'padding');
}

/** Runs along the room, from `back` to `front`. */
export function flatBench(back: number, front: number, right = 0): Prop {
  const legs = [back + 14, front - 14].flatMap((x) => post([x, SEAT_HEIGHT - 8], right));
  return {
    is: 'bench',
    fixed: [pad([back, SEAT_HEIGHT], [front, SEAT_HEIGHT], 30, right), ...legs],
  };
}

/** Stands across the room. */
export function crossBench(forward: number): Prop {
  const top = pad([forward - 15, SEAT_HEIGHT], [forward + 15, SEAT_HEIGHT], 110);
  const legs = [-42, 42].flatMap((z) => [
    ...frame([forward, SEAT_HEIGHT - 8, z], [forward, 2.4, z]),
    ...frame([forward - 18, 2.4, z], [forward + 18, 2.4, z]),
  ]);
  return { is: 'bench', fixed: [top, ...legs] };
}

/** A seat and backrest for hips at [0, 54], with a lean of minus `recline`. */
export function backedBench(recline: number): Prop {
  const backAt = (height: number): Spot => [
    -11.5 * cos(recline) - height * sin(recline),
    54 - 11.5 * sin(recline) + height * cos(recline),
  ];
  const [supportX, supportY] = backAt(40);
  return {
    is: 'bench',
    fixed: [
      pad([-10, SEAT_HEIGHT], [24, SEAT_HEIGHT]),
      pad(backAt(84), backAt(-3)),
      ...post([10, SEAT_HEIGHT - 8]),
      ...post([supportX - 7 * cos(recline), supportY - 7 * sin(recline)]),
    ],
  };
}

/** Its seat is 42 deep around `forward`. A `facing` of -1 turns it to the back of the room. */
export function chair(forward = 0, facing = 1): Prop {
  const back = forward - 19 * facing;
  const legs = [-19, 19].flatMap((z) => [
    tube([back, 0, z], [back, 88, z], 2, 'furniture'),
    tube([2 * forward - back, 0, z], [2 * forward - back, 42, z], 2, 'furniture'),
  ]);
  return {
    fixed: [
      block([forward, SEAT_HEIGHT - 2, 0], [42, 4, 42], 'furniture'),
      block([back, 80, 0], [3, 16, 40], 'furniture'),
      ...legs,
    ],
  };
}

export function box(back: number, front: number, height: number, width = 56): Prop {
  const centre: Vector = [(back + front) / 2, height / 2, 0];
  return { is: 'box', fixed: [block(centre, [front - back, height, width], 'furniture')] };
}

/** Its face is at `forward`, and turned to the middle of the room. */
export function wall(forward: number, height = 190): Prop {
  const centre: Vector = [forward + 3 * Math.sign(forward), height / 2, 0];
  return { fixed: [block(centre, [6, height, 100], 'furniture')] };
}

/** A bar across the room, on two uprights. */
export function pullUpBar(height = 224, forward = 0): Prop {
  const uprights = [-62, 62].flatMap((z) => [
    ...frame([forward, height, z], [forward, 2.4, z]),
    ...frame([forward - 26, 2.4, z], [forward + 26, 2.4, z]),
  ]);
  const bar = tube([forward, height, -62], [forward, height, 62], 1.8, 'iron');
  return { is: 'pull_up_bar', fixed: [bar, ...uprights] };
}

/** Two rails along the room, 27 out to each side. */
export function dipBars(height = 120): Prop {
  const rails = [-27, 27].flatMap((z) =>
    frame([-45, 2.4, z], [-45, height, z], [45, height, z], [45, 2.4, z]),
  );
  return { is: 'dip_bars', fixed: rails };
}

export const STABILITY_BALL_RADIUS = 30;

/** Lies still. One that rolls is `looseBall`. */
export function stabilityBall(forward: number): Prop {
  const centre: Vector = [forward, STABILITY_BALL_RADIUS, 0];
  return { is: 'stability_ball', fixed: [ball(centre, STABILITY_BALL_RADIUS, 'rubber')] };
}
