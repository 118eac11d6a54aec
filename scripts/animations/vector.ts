/** Centimetres: forward, up from the floor, and to the right of a figure that has not turned. */
export type Vector = readonly [number, number, number];

export interface Axes {
  forward: Vector;
  up: Vector;
  right: Vector;
}

export const ROOM: Axes = { forward: [1, 0, 0], up: [0, 1, 0], right: [0, 0, 1] };

export const sin = (degrees: number): number => Math.sin((degrees * Math.PI) / 180);
export const cos = (degrees: number): number => Math.cos((degrees * Math.PI) / 180);
export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

export const add = (a: Vector, b: Vector): Vector => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const minus = (a: Vector, b: Vector): Vector => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const times = (a: Vector, by: number): Vector => [a[0] * by, a[1] * by, a[2] * by];
export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const length = (a: Vector): number => Math.hypot(...a);
export const distance = (a: Vector, b: Vector): number => length(minus(a, b));
export const unit = (a: Vector): Vector => times(a, 1 / (length(a) || 1));

export function cross(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function between(from: Vector, to: Vector, share = 0.5): Vector {
  return add(from, times(minus(to, from), share));
}

export function along(from: Vector, direction: Vector, by: number): Vector {
  return add(from, times(direction, by));
}

/** The part of `a` that is square to the unit vector `direction`. */
export function across(a: Vector, direction: Vector): Vector {
  return along(a, direction, -dot(a, direction));
}

/** Turns a vector given along `axes` into the room's terms. */
export function within({ forward, up, right }: Axes, [x, y, z]: Vector): Vector {
  return along(along(times(forward, x), up, y), right, z);
}

export function rotate(axes: Axes, about: keyof Axes, degrees: number): Axes {
  const axis = axes[about];
  const spin = (a: Vector): Vector =>
    a === axis ? a : add(times(a, cos(degrees)), times(cross(axis, a), sin(degrees)));
  return { forward: spin(axes.forward), up: spin(axes.up), right: spin(axes.right) };
}

/** Axes with this `up`, whose `right` is as near to the given one as it can be. */
export function axesAlong(up: Vector, nearRight: Vector = ROOM.right): Axes {
  const upward = unit(up);
  const square = across(nearRight, upward);
  const right = unit(length(square) > 1e-4 ? square : across([1, 0.01, 0], upward));
  return { forward: cross(upward, right), up: upward, right };
}
