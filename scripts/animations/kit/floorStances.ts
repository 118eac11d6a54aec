import { aim, type Pose, swing } from '../figure/pose';
import { planted, shinDown } from './feet';
import { HANDS_ON_HIPS, palm } from './hands';

/** Both knees down, with the trunk upright over them. */
export const KNEELING: Pose = { at: [0, 48.5], legs: shinDown(0) };

/** The knees are at 0, and the hands at 48. */
export const ALL_FOURS: Pose = { ...KNEELING, lean: 71, arms: palm(48, 19) };

/** Face up, with the head towards the back of the room. The shoulders are at -50. */
export const SUPINE: Pose = { at: [0, 11], lean: -90, legs: aim([88, 2]), arms: aim([84, 12]) };

/** Face up, with the knees bent and the feet flat. */
export const KNEES_UP: Pose = { ...SUPINE, legs: planted(48, 12) };

/** Face up, with the knees over the hips and the shins level. */
export const TABLETOP: Pose = { ...SUPINE, legs: aim([178, 1], [90, 1]) };

/** Face down, with the head towards the front of the room. The shoulders are at 50. */
export const PRONE: Pose = {
  at: [0, 11],
  lean: 90,
  nod: -10,
  legs: { ...aim([-87, 2]), point: 75 },
  arms: aim([-84, 12]),
};

/** Face down, with the chest just off the floor and the gaze still on it. */
export const CHEST_LIFTED: Pose = { ...PRONE, curl: -16, nod: 6 };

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

export const SIDE_LYING_KNEES_BENT: Pose = {
  ...SIDE_LYING,
  rightLeg: swing([30, -9], [-45, -9]),
  leftLeg: swing([30, 1], [-45, 1]),
};
