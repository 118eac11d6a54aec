import { type Pose, reach } from '../figure/pose';
import { planted, tiptoe } from './feet';
import { palm } from './hands';

/** The poses here lead into each other: the feet start at 0, and the hands stay at this place. */
const HANDS_FORWARD = 40;
const HANDS = palm(HANDS_FORWARD, 26);

export const FEET_BACK = -103;

/** Halfway between standing and `CROUCH`. */
export const SQUATTING_DOWN: Pose = {
  at: [-17, 62],
  lean: 46,
  curl: 8,
  nod: -15,
  legs: planted(0),
  arms: reach([30, 64, 25], [-1, 0.3, 0.6]),
  passing: true,
};

export const CROUCH: Pose = {
  at: [-18, 44],
  lean: 62,
  curl: 20,
  nod: -25,
  legs: planted(0, 11, { heel: 15 }),
  arms: HANDS,
};

export const HIGH_PLANK: Pose = {
  at: [-8.5, 46.5],
  lean: 71,
  legs: tiptoe(FEET_BACK),
  arms: HANDS,
};

export const LOW_PLANK: Pose = { ...HIGH_PLANK, at: [-3, 21.5], lean: 87, nod: -10 };

/** The left foot is still between the hands. */
const RIGHT_FOOT_BACK: Pose = {
  ...HIGH_PLANK,
  at: [-12, 49],
  lean: 78,
  leftLeg: CROUCH.legs,
};

const STEPPING: Pose = { ...HIGH_PLANK, at: [-12, 58], lean: 89, passing: true };

/** The way between `CROUCH` and `HIGH_PLANK`, one foot at a time. */
export const STEPS_BACK: Pose[] = [
  { ...STEPPING, leftLeg: CROUCH.legs, rightLeg: tiptoe(-56, 9) },
  RIGHT_FOOT_BACK,
  { ...STEPPING, at: [-12, 55], lean: 85, leftLeg: tiptoe(-56, 9) },
];
