import { aim, BUILD, type Limb, reach } from '../figure/pose';
import { add, minus, ROOM, rotate, type Vector, within } from '../vector';

interface Footing {
  /** Degrees by which the heel lifts. A negative number lifts the toes instead. */
  heel?: number;
  /** Degrees by which the toes turn out. */
  turn?: number;
  /** The height of what it stands on. */
  on?: number;
  /** The way that the knee points, if not over the toes. */
  knee?: Vector;
}

/** A foot that stays put. `forward` and `out` place its ankle as it would be with the foot flat. */
export function planted(forward: number, out = 11, footing: Footing = {}): Limb {
  const { heel = 0, turn = 6, on = 0, knee } = footing;
  const flat = rotate(ROOM, 'up', -turn);
  const pivot = heel > 0 ? BUILD.toe : BUILD.heel;
  const shift = minus(within(flat, pivot), within(rotate(flat, 'right', -heel), pivot));
  const overToes = add(flat.forward, [0, heel > 45 ? -0.6 : 0.5, 0]);
  return { ...reach(add([forward, on + 8, out], shift), knee ?? overToes), foot: [heel, turn] };
}

/** A foot in the air, with its ankle at this point and its toes down by `pitch`. */
export function lifted(forward: number, up: number, pitch = 20, out = 11): Limb {
  return { ...reach([forward, up, out], [1, 0, 0.1]), foot: [pitch, 6] };
}

/** Only the toes are supported, so that a negative `heel` sinks below the step. */
export function onStepEdge(forward: number, height: number, heel: number): Limb {
  const toe: Vector = [forward + 3, height + 3, 11];
  const ankle = minus(toe, within(rotate(ROOM, 'right', -heel), BUILD.toe));
  return { ...reach(ankle, [1, 0.3, 0]), foot: [heel, 0] };
}

/** The back foot of a stride, on its toes. */
export function trailing(forward: number, heel: number): Limb {
  return planted(forward, 10, { heel, turn: 0, knee: [1, -0.6, 0] });
}

export function tiptoe(forward: number, lift = 0, out = 10): Limb {
  return planted(forward, out, { heel: 72, on: lift, turn: 0 });
}

/** A shin that lies along the floor, under a thigh at this pitch. */
export function shinDown(thigh: number): Limb {
  return { ...aim(thigh, -90), point: 75 };
}

export function straightLeg(pitch: number): Limb {
  return { ...aim([pitch, -1]), point: 35 };
}
