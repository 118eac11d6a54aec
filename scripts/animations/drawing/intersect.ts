import type { Vector } from '../vector';
import type { Solid } from './solids';

/**
 * Finds where the line `start + depth × sight` last leaves a solid, which is its nearest surface.
 * Both are in spokes. It returns the depth, or NaN for a miss, and writes the surface's normal.
 */
type Intersect = (
  start: Float64Array,
  sight: Vector,
  taper: number,
  normal: Float64Array,
) => number;

const ball: Intersect = (start, [u, v, w], _taper, normal) => {
  const [x, y, z] = [start[0] ?? 0, start[1] ?? 0, start[2] ?? 0];
  const a = u * u + v * v + w * w;
  const b = x * u + y * v + z * w;
  const depth = (Math.sqrt(b * b - a * (x * x + y * y + z * z - 1)) - b) / a;
  normal[0] = x + depth * u;
  normal[1] = y + depth * v;
  normal[2] = z + depth * w;
  return depth;
};

const block: Intersect = (start, sight, _taper, normal) => {
  let entry = -Infinity;
  let exit = Infinity;
  for (let axis = 0; axis < 3; axis++) {
    const step = sight[axis] || 1e-9;
    const face = Math.sign(step);
    const leaves = (face - (start[axis] ?? 0)) / step;
    entry = Math.max(entry, (-face - (start[axis] ?? 0)) / step);
    if (leaves < exit) {
      exit = leaves;
      normal.fill(0)[axis] = face;
    }
  }
  return entry <= exit ? exit : NaN;
};

const tube: Intersect = (start, [u, v, w], taper, normal) => {
  const [x, y, z] = [start[0] ?? 0, start[1] ?? 0, start[2] ?? 0];
  const slope = (taper - 1) / 2;
  const end = Math.sign(v);
  const endDepth = (end - y) / v;
  if ((x + endDepth * u) ** 2 + (z + endDepth * w) ** 2 <= (end > 0 ? taper * taper : 1)) {
    normal.fill(0)[1] = end;
    return endDepth;
  }
  const radius = 1 + slope * (y + 1);
  const a = u * u + w * w - (slope * v) ** 2;
  const b = x * u + z * w - radius * slope * v;
  const depth = (Math.sqrt(b * b - a * (x * x + z * z - radius * radius)) - b) / a;
  normal[0] = x + depth * u;
  normal[1] = -slope * (radius + slope * depth * v);
  normal[2] = z + depth * w;
  return Math.abs(y + depth * v) <= 1 ? depth : NaN;
};

export const INTERSECT: Record<Solid['shape'], Intersect> = { ball, block, tube };
