import { aim, type Limb, type Pose, swing } from '../figure/pose';

/**
 * A straight body on its toes, which stay at 0 and `on` high. On the floor, a lean of 70.5 is the
 * top of a push-up, with the shoulders at 133, and 85 is the bottom.
 */
export function plank(lean: number, arms: Limb, on = 0): Pose {
  return { pin: 'rightToe', at: [0, on + 3], lean, legs: swing(0), arms };
}

/** A straight body that leans from flat feet, whose ankles stay at 0. */
export function leaning(lean: number, arms: Limb): Pose {
  return { pin: 'rightAnkle', at: [0, 8], lean, legs: { ...swing(0), foot: [0, 6] }, arms };
}

/** Straight legs that lean by `slope` from toes that stay at 0 and `on` high. */
export function onToes(slope: number, heel: number, on = 0): Pose {
  return { pin: 'rightToe', at: [0, on + 3], legs: { ...aim([-slope, 2]), foot: [heel, 0] } };
}

/** A straight body on its heels, which stay at `forward`. */
export function onHeels(recline: number, arms: Limb, forward = 0): Pose {
  const legs: Limb = { ...swing([0, 1]), foot: [-Math.max(0, recline - 22), 6] };
  return { pin: 'rightHeel', at: [forward, 4], lean: -recline, legs, arms };
}
