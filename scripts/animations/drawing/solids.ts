import {
  add,
  type Axes,
  axesAlong,
  between,
  cross,
  distance,
  dot,
  minus,
  ROOM,
  times,
  type Vector,
} from '../vector';

export const PAINT = {
  backdrop: [238, 238, 240],
  floor: [224, 224, 228],
  shadow: [203, 204, 210],
  body: [166, 175, 190],
  hair: [84, 90, 104],
  clothes: [104, 122, 156],
  working: [236, 128, 8],
  helping: [244, 188, 84],
  iron: [52, 56, 64],
  steel: [128, 134, 144],
  padding: [74, 82, 98],
  furniture: [205, 198, 188],
  rubber: [38, 132, 138],
} as const satisfies Record<string, Vector>;
export type Paint = keyof typeof PAINT;

/** A ball, block or tube that spans -1 to 1 along each of three spokes. A tube runs along the second. */
export interface Solid {
  shape: 'ball' | 'block' | 'tube';
  centre: Vector;
  spokes: readonly [Vector, Vector, Vector];
  /** A tube's width at its far end, as a share of its width at the near end. */
  taper: number;
  paint: Paint;
}

function solid(
  shape: Solid['shape'],
  centre: Vector,
  half: Vector,
  paint: Paint,
  axes: Axes,
): Solid {
  const { forward, up, right } = axes;
  const spokes = [times(forward, half[0]), times(up, half[1]), times(right, half[2])] as const;
  return { shape, centre, spokes, taper: 1, paint };
}

export function ball(centre: Vector, radius: number | Vector, paint: Paint, axes = ROOM): Solid {
  const radii: Vector = typeof radius === 'number' ? [radius, radius, radius] : radius;
  return solid('ball', centre, radii, paint, axes);
}

export function block(centre: Vector, size: Vector, paint: Paint, axes = ROOM): Solid {
  return solid('block', centre, times(size, 0.5), paint, axes);
}

/** With flat ends. A short, wide one is a disc. */
export function tube(from: Vector, to: Vector, radius: number, paint: Paint): Solid {
  const half: Vector = [radius, distance(from, to) / 2, radius];
  return solid('tube', between(from, to), half, paint, axesAlong(minus(to, from)));
}

/** A round line through the points, with no gaps at its corners. */
export function line(points: readonly Vector[], radius: number, paint: Paint): Solid[] {
  return points.flatMap((point, index) => {
    const next = points[index + 1];
    return [ball(point, radius, paint), ...(next ? [tube(point, next, radius, paint)] : [])];
  });
}

/** Vectors whose dot products with an offset from the centre give it in spokes. */
export function gauges([a, b, c]: Solid['spokes']): Solid['spokes'] {
  const share = 1 / dot(a, cross(b, c));
  return [times(cross(b, c), share), times(cross(c, a), share), times(cross(a, b), share)];
}

/** How far a solid extends from its centre in a direction. */
export function extent({ shape, spokes }: Solid, direction: Vector): number {
  const [a = 0, b = 0, c = 0] = spokes.map((spoke) => Math.abs(dot(spoke, direction)));
  if (shape === 'ball') return Math.hypot(a, b, c);
  return shape === 'tube' ? Math.hypot(a, c) + b : a + b + c;
}

/** The distance from a point to the box around a solid. It is zero inside. */
export function gap({ centre, spokes }: Solid, point: Vector): number {
  const nearest = spokes.reduce((sum, spoke) => {
    const share = dot(minus(point, centre), spoke) / dot(spoke, spoke);
    return add(sum, times(spoke, Math.max(-1, Math.min(1, share))));
  }, centre);
  return distance(nearest, point);
}
