import type { Solid } from './solids';

/** Plain numbers, reused for every pixel: this is the renderer's inner loop. All are in spokes. */
export interface Ray {
  /** A point on the line of sight. */
  x: number;
  y: number;
  z: number;
  /** One centimetre towards the eye. */
  u: number;
  v: number;
  w: number;
  /** Written on a hit: the surface's normal. */
  p: number;
  q: number;
  r: number;
}

/** Gives the depth at which a ray last leaves a solid, which is its nearest surface, or NaN. */
type Intersect = (ray: Ray, taper: number) => number;

const ball: Intersect = (ray) => {
  const { x, y, z, u, v, w } = ray;
  const a = u * u + v * v + w * w;
  const b = x * u + y * v + z * w;
  const depth = (Math.sqrt(b * b - a * (x * x + y * y + z * z - 1)) - b) / a;
  ray.p = x + depth * u;
  ray.q = y + depth * v;
  ray.r = z + depth * w;
  return depth;
};

const leaves = (start: number, step: number): number =>
  ((step < 0 ? -1 : 1) - start) / (step || 1e-9);

const block: Intersect = (ray) => {
  const { x, y, z, u, v, w } = ray;
  const depth = Math.min(leaves(x, u), leaves(y, v), leaves(z, w));
  const onFace = (at: number): number => (Math.abs(at) > 1 - 1e-6 ? at : 0);
  ray.p = onFace(x + depth * u);
  ray.q = onFace(y + depth * v);
  ray.r = onFace(z + depth * w);
  return Math.max(Math.abs(ray.p), Math.abs(ray.q), Math.abs(ray.r)) < 1 + 1e-6 ? depth : NaN;
};

const tube: Intersect = (ray, taper) => {
  const { x, y, z, u, v, w } = ray;
  const endDepth = leaves(y, v);
  if ((x + endDepth * u) ** 2 + (z + endDepth * w) ** 2 <= (v < 0 ? 1 : taper * taper)) {
    ray.p = ray.r = 0;
    ray.q = v;
    return endDepth;
  }
  const slope = (taper - 1) / 2;
  const radius = 1 + slope * (y + 1);
  const a = u * u + w * w - (slope * v) ** 2;
  const b = x * u + z * w - radius * slope * v;
  const depth = (Math.sqrt(b * b - a * (x * x + z * z - radius * radius)) - b) / a;
  ray.p = x + depth * u;
  ray.q = -slope * (radius + slope * depth * v);
  ray.r = z + depth * w;
  return Math.abs(y + depth * v) <= 1 ? depth : NaN;
};

export const INTERSECT: Record<Solid['shape'], Intersect> = { ball, block, tube };
