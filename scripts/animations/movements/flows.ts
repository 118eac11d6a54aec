import { aim, carry, cycle, type Limb, mirrored, type Pose, reach, swing } from '../figure/pose';
import { CROUCH, FEET_BACK, HIGH_PLANK, LOW_PLANK, STEPS_BACK } from '../kit/crouchToPlank';
import { chair } from '../kit/equipment/furniture';
import { planted, tiptoe } from '../kit/feet';
import { KNEES_UP } from '../kit/floorStances';
import { ARMS_CROSSED, HANDS_ON_HIPS, palm } from '../kit/hands';
import { circlingFoot, hipCircle, shoulderRoll } from '../kit/jointCircles';
import { andBack, enteredIn, paced } from '../kit/sequences';
import { SEATED, STANDING } from '../kit/stances';
import { UPPER_BODY } from '../kit/views';
import type { Movements } from '../movement';
import { cos, sin } from '../vector';

/** Long legs under hips that sink as the hands walk out. */
const walkedOut = (
  at: Pose['at'],
  lean: number,
  heel: number,
  right: number,
  left: number,
): Pose => ({
  at,
  lean,
  legs: planted(0, 10, { heel, turn: 2 }),
  rightArm: palm(right, 21),
  leftArm: palm(left, 21),
});

/** Halfway through a step of the hand that is about to lead. */
const handLifted = (pose: Pose, hand: 'leftArm' | 'rightArm', forward: number): Pose => ({
  ...pose,
  [hand]: palm(forward, 21, 8),
  passing: true,
});

const INCHWORM: Pose[] = [
  { ...STANDING, hold: 0.2 },
  {
    ...STANDING,
    at: [-10, 90],
    lean: 80,
    curl: 20,
    arms: aim([5, 4], [40, 0]),
    seconds: 0.6,
    passing: true,
  },
  { ...walkedOut([-3, 91], 128, 0, 45, 45), seconds: 0.4 },
  handLifted(walkedOut([8, 92], 130, 4, 0, 45), 'rightArm', 62),
  walkedOut([18, 92], 130, 8, 80, 45),
  handLifted(walkedOut([34, 90], 125, 20, 80, 0), 'leftArm', 78),
  walkedOut([48, 87], 122, 30, 80, 112),
  handLifted(walkedOut([65, 79], 111, 44, 0, 112), 'rightArm', 112),
  walkedOut([77, 70], 101, 54, 143, 112),
  handLifted(walkedOut([88, 58], 86, 64, 143, 0), 'leftArm', 128),
  { ...walkedOut([94.5, 46.5], 71, 72, 143, 143), hold: 0.4 },
];

const REACHING_UP: Pose = { ...STANDING, curl: -10, nod: -15, arms: aim([172, 8], [178, 2]) };
const DIVING: Pose = { ...STANDING, at: [-11, 91], lean: 62, arms: aim([85, 10]), passing: true };
const FOLDED: Pose = { ...STANDING, at: [-10, 86], lean: 106, curl: 36, arms: CROUCH.arms };

const SUN_SALUTATION = paced(0.3, [
  { ...REACHING_UP, seconds: 0.5, hold: 0.3 },
  { ...DIVING, seconds: 0.5 },
  { ...FOLDED, seconds: 0.5, hold: 0.2 },
  ...STEPS_BACK,
  HIGH_PLANK,
  { ...LOW_PLANK, seconds: 0.6 },
  {
    ...HIGH_PLANK,
    at: [-3, 19],
    lean: 62,
    curl: -44,
    nod: -10,
    legs: tiptoe(FEET_BACK),
    seconds: 0.7,
    hold: 0.4,
  },
  {
    ...HIGH_PLANK,
    at: [-42, 76],
    lean: 132,
    legs: planted(FEET_BACK, 10, { heel: 25, turn: 0 }),
    seconds: 0.9,
    hold: 0.6,
  },
  ...enteredIn(0.5, [...STEPS_BACK].reverse()),
  FOLDED,
  { ...DIVING, seconds: 0.5 },
]);

const wristCircle = (degrees: number): Pose => ({
  ...STANDING,
  arms: { ...swing([12, 10], [95, 8]), fingers: [0.6, cos(degrees), sin(degrees)] },
});
const kneeCircle = (degrees: number): Pose => ({
  at: [-14, 80 - 4 * cos(degrees), 3 * sin(degrees)],
  lean: 30,
  nod: -15,
  rightLeg: planted(0, 11, { knee: [1, 0, 0.55 * sin(degrees)] }),
  leftLeg: planted(0, 11, { knee: [1, 0, -0.55 * sin(degrees)] }),
  arms: reach([12, 67, 13]),
});
const ankleCircle = (degrees: number): Pose => ({
  ...STANDING,
  at: [0, 92.6, -6],
  arms: HANDS_ON_HIPS,
  rightLeg: { ...aim([48, 4], [10, 4]), foot: circlingFoot(degrees, 5) },
});

const LYING: Pose = { ...KNEES_UP, arms: aim([84, 40]) };
const kneeDrawingCircle = (degrees: number): Pose => {
  const [pitch, out] = [182 - 24 * cos(degrees), 12 + 22 * sin(degrees)];
  return { ...LYING, rightLeg: aim([pitch, out], [pitch - 100, 0]) };
};
const KNEE_CIRCLE = enteredIn(0.45, cycle(1, kneeDrawingCircle));
const fallen = (out: number): Limb => planted(48, 12, { knee: [0, 1, out] });
const KNEES_SWAYED: Pose = {
  ...LYING,
  at: [0, 13],
  lean: -92,
  roll: -22,
  twist: 22,
  rightLeg: fallen(1.3),
  leftLeg: fallen(-1.3),
};
const LEG_UP: Pose = { ...LYING, rightLeg: aim(176, 172), hold: 0.2 };

const handOnBelly = (forward: number): Limb => ({
  ...carry([forward, -31, 5], [-0.3, -0.3, 1]),
  fingers: [0, 0, -1],
});

export const FLOWS: Movements = {
  inchworm: {
    poses: andBack(paced(0.18, INCHWORM)),
    view: [18, 8],
    still: 6,
  },
  'sun-salutation': { poses: SUN_SALUTATION, view: [18, 8], still: 8 },
  'standing-joint-circles': {
    poses: [
      shoulderRoll(1.1, STANDING),
      cycle(0.9, wristCircle),
      hipCircle(1.2, 11),
      cycle(1, kneeCircle),
      cycle(1, ankleCircle),
    ].flatMap((circle) => enteredIn(0.45, circle)),
    view: [48, 8],
    still: 108,
  },
  'floor-hip-mobility-flow': {
    poses: paced(0.7, [
      ...KNEE_CIRCLE,
      ...KNEE_CIRCLE.map(mirrored),
      KNEES_SWAYED,
      { ...mirrored(KNEES_SWAYED), seconds: 0.9 },
      LEG_UP,
      mirrored(LEG_UP),
      { ...LYING, seconds: 0.6 },
    ]),
    view: [28, 26],
    still: 50,
    working: ['glutes', 'hip_flexors', 'hamstrings'],
  },
  'seated-upper-body-flow': {
    poses: paced(0.7, [
      ...enteredIn(0.5, shoulderRoll(1.3, SEATED)),
      { ...SEATED, curl: -8, arms: carry([-4, -2, 80], [-1, -0.5, 0]), hold: 0.3 },
      { ...SEATED, arms: carry([48, -4, 32], [0, -0.6, 1]), seconds: 0.4, passing: true },
      { ...SEATED, curl: 12, hunch: 4, arms: ARMS_CROSSED, seconds: 0.4, hold: 0.4 },
      { ...SEATED, headTurn: 65, hold: 0.2 },
      { ...SEATED, headTurn: -65, seconds: 1, hold: 0.2 },
    ]),
    props: [chair(-6)],
    view: [62, 10],
    still: 24,
    working: ['shoulders', 'chest', 'neck'],
  },
  'diaphragmatic-breathing': {
    poses: [
      { ...SEATED, rightArm: handOnBelly(14), seconds: 3, hold: 0.2 },
      { ...SEATED, rightArm: handOnBelly(21), breath: 7, curl: -3, seconds: 1.5, hold: 0.2 },
    ],
    props: [chair()],
    view: [24, 8],
    closeUp: UPPER_BODY,
  },
};
