import { type Axes, dot, ROOM, rotate, type Vector } from '../vector';
import { extent, type Solid } from './solids';

/** Degrees around the figure (0 is its right side, 90 its front, -90 its back), and above it. */
export type View = readonly [around: number, above: number];

/** Sees without perspective. Its `forward` runs to the picture's right, and `right` to the eye. */
export interface Camera {
  axes: Axes;
  centre: readonly [number, number];
  /** The centimetres that the square picture spans. */
  span: number;
}

const MARGIN = 1.12;

export function range(solids: readonly Solid[], direction: Vector): [number, number] {
  let [low, high] = [Infinity, -Infinity];
  for (const solid of solids) {
    const [middle, half] = [dot(solid.centre, direction), extent(solid, direction)];
    [low, high] = [Math.min(low, middle - half), Math.max(high, middle + half)];
  }
  return [low, high];
}

export function cameraOn(solids: readonly Solid[], [around, above]: View): Camera {
  const axes = rotate(rotate(ROOM, 'up', around), 'forward', -above);
  const [left, right] = range(solids, axes.forward);
  const [bottom, top] = range(solids, axes.up);
  return {
    axes,
    centre: [(left + right) / 2, (bottom + top) / 2],
    span: Math.max(right - left, top - bottom) * MARGIN,
  };
}
