import { block, line, type Solid, tube } from '../../drawing/solids';
import { along, axesAlong, between, distance, minus, type Vector } from '../../vector';

/** Forward and up, on the room's middle line. */
export type Spot = readonly [forward: number, up: number];

export const spot = ([x, y]: Vector): Spot => [x, y];

export const outAt = ([x, y]: Vector, z: number): Vector => [x, y, z];

export const SIGNS = [-1, 1];

export const bothSides = (out: number, part: (right: number) => Solid[]): Solid[] =>
  [-out, out].flatMap(part);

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

export const floorRail = (from: number, to: number): Solid[] => frame([from, 2.4, 0], [to, 2.4, 0]);

/** A weight plate, `offset` along a bar from `centre`. */
export function plate(
  centre: Vector,
  bar: Vector,
  offset: number,
  radius: number,
  thick = 6,
): Solid {
  const face = (side: number): Vector => along(centre, bar, offset + (side * thick) / 2);
  return tube(face(-1), face(1), radius, 'iron');
}

/** A stack of plates between two rails, standing across the room. */
export function weightStack(forward: number, right = 0, height = 170): Solid[] {
  const plates = Array.from({ length: 7 }, (_, level) =>
    block([forward, 9 + level * 7, right], [13, 5.5, 26], 'iron'),
  );
  const [near, far] = [right + 17, right - 17];
  return [
    ...frame(
      [forward, 2.4, near],
      [forward, height, near],
      [forward, height, far],
      [forward, 2.4, far],
    ),
    block([forward, 2, right], [30, 4, 44], 'steel'),
    ...plates,
  ];
}
