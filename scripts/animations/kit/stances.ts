import { aim, BUILD, carry, type Limb, type Pose, reach, swing } from '../figure/pose';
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

/** A hand flat on the floor, or on something `on` high, with the fingers forward. */
export function palm(forward: number, out = 24, on = 0, elbow: Vector = [-1, 0.3, 0.6]): Limb {
  return { ...reach([forward, on + 3, out], elbow), fingers: [1, 0, 0] };
}

export const HANDS_ON_HIPS = carry([2, -38, 18], [-0.4, 0, 1]);
export const HANDS_BEHIND_HEAD = carry([-9, 20, 6], [0.3, 0, 1]);
export const HANDS_AT_CHEST = carry([24, -8, 4], [0, -1, 0.4]);
export const ARMS_CROSSED = carry([12, -2, -11], [0.35, -1, 0.5]);
/** Holds a barbell across the upper back. */
export const BAR_ON_BACK = carry([-9, 4, 38], [-0.4, -1, 0.2]);

export const STANDING: Pose = { at: [0, 92.8], legs: planted(0) };

/** On a seat 45 high, centred under the hips. */
export const SEATED: Pose = { at: [0, 54], legs: planted(44, 14), arms: swing([8, 6], [60, -8]) };

/** Both knees down, with the trunk upright over them. */
export const KNEELING: Pose = { at: [0, 48.5], legs: { ...aim(0, -90), point: 75 } };

/** The left knee is down and the right foot is in front. */
export const HALF_KNEELING: Pose = { ...KNEELING, rightLeg: planted(44) };

/** The knees are at 0, and the hands at 48. */
export const ALL_FOURS: Pose = { ...KNEELING, lean: 71, arms: palm(48, 19) };

/** Face up, with the head towards the back of the room. The shoulders are at -50. */
export const SUPINE: Pose = { at: [0, 11], lean: -90, legs: aim([88, 2]), arms: aim([84, 12]) };

/** Face up, with the knees bent and the feet flat. */
export const KNEES_UP: Pose = { ...SUPINE, legs: planted(48, 12) };

/** Face down, with the head towards the front of the room. The shoulders are at 50. */
export const PRONE: Pose = {
  at: [0, 11],
  lean: 90,
  nod: -10,
  legs: { ...aim([-87, 2]), point: 75 },
  arms: aim([-84, 12]),
};

/** On the right side, facing the front of the room, with the head towards its right. */
export const SIDE_LYING: Pose = {
  at: [0, 17],
  tilt: 80,
  headTilt: 12,
  rightLeg: swing([0, -9]),
  leftLeg: swing([0, 1]),
  rightArm: swing([180, 12]),
  leftArm: HANDS_ON_HIPS,
};

/**
 * A straight body on its toes, which stay at 0 and `on` high. On the floor, a lean of 70.5 is the
 * top of a push-up, with the shoulders at 133, and 85 is the bottom.
 */
export function plank(lean: number, arms: Limb, on = 0): Pose {
  return { pin: 'rightToe', at: [0, on + 3], lean, legs: swing(0), arms };
}

/** Hanging by the hands, at the height of `pullUpBar`. */
export const HANGING: Pose = { at: [0, 110], shrug: 4, arms: reach([0, 224, 28], [0.4, -0.4, 1]) };
