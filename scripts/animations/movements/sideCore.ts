import { aim, carry, type Limb, mirrored, type Pose, reach, swing } from '../figure/pose';
import { BELL_ON_FOREARM, kettlebell } from '../kit/equipment/handWeights';
import { planted, straightLeg } from '../kit/feet';
import { SUPINE } from '../kit/floorStances';
import { HANDS_BY_EARS, HANDS_ON_HIPS, palm } from '../kit/hands';
import { alternating, andBack, held, paced, passing } from '../kit/sequences';
import type { Movements } from '../movement';

const SIDE_PLANK: Pose = {
  pin: 'rightShoulder',
  at: [0, 34, 0],
  tilt: 73,
  rightArm: reach([32, 4, 0], [-0.3, -1, 0]),
  leftArm: HANDS_ON_HIPS,
  rightLeg: reach([0, 5, -132], [1, 0, 0]),
  leftLeg: reach([0, 14, 134.5], [1, 0, 0]),
};
const HIP_DOWN: Pose = { ...SIDE_PLANK, at: [0, 33.5, 5], tilt: 80, sideBend: -38 };
const ARM_UP = aim(180);

const BICYCLE: Pose = {
  ...SUPINE,
  curl: 42,
  twist: 38,
  arms: HANDS_BY_EARS,
  leftLeg: { ...aim([202, -4], [95, 0]), point: 25 },
  rightLeg: straightLeg(108),
};
const TWISTED: Pose = {
  at: [0, 11],
  lean: -38,
  twist: -52,
  nod: 15,
  legs: planted(64, 10, { heel: -20 }),
  arms: carry([36, -14, 3], [0, -1, 0.7]),
  seconds: 0.9,
};
const HEEL_REACH: Pose = {
  ...SUPINE,
  curl: 22,
  sideBend: 36,
  legs: planted(30, 17),
  leftArm: aim([86, 26]),
  rightArm: aim([82, -8]),
  seconds: 0.8,
};
const WIPER: Pose = { ...SUPINE, at: [0, 12], arms: aim([0, 84]), legs: swing([88, -2]) };

const shin = (forward: number, up: number, out: number): Limb => ({
  ...reach([forward, up, out], [0.6, -1, 0.1]),
  point: 70,
});
const GET_UP: Pose = {
  ...SUPINE,
  rightArm: ARM_UP,
  leftArm: palm(-18, 56, 0, [-1, 0, 0]),
  rightLeg: planted(45, 18),
  leftLeg: reach([82.5, 7.5, 28], [0, 1, 0]),
};
const UPRIGHT: Pose = { ...GET_UP, lean: 0, leftArm: aim([0, 22]) };

export const SIDE_CORE: Movements = {
  'side-plank': {
    poses: [HIP_DOWN, held(SIDE_PLANK)],
    view: [72, 4],
    working: ['obliques'],
    side: 'right',
  },
  'side-plank-hip-lift': {
    poses: [
      { ...HIP_DOWN, at: [0, 34, 4], tilt: 76, sideBend: -24, leftArm: ARM_UP },
      { ...SIDE_PLANK, at: [0, 34, -7], tilt: 71, sideBend: 17, leftArm: ARM_UP },
    ],
    view: [72, 4],
    working: ['obliques'],
    side: 'right',
  },
  'bicycle-crunch': { poses: [BICYCLE, mirrored(BICYCLE)], view: [20, 28], still: 0 },
  'russian-twist': { poses: [TWISTED, mirrored(TWISTED)], view: [48, 24], still: 0 },
  'lying-heel-reach': { poses: [HEEL_REACH, mirrored(HEEL_REACH)], view: [14, 50], still: 0 },
  'windshield-wiper': {
    poses: alternating(
      passing(WIPER),
      { ...WIPER, at: [0, 16], lean: -95, roll: 62, twist: -62 },
      0.9,
    ),
    view: [-62, 34],
  },
  'turkish-get-up': {
    poses: andBack(
      paced(0.62, [
        { ...GET_UP, hold: 0.3 },
        { ...GET_UP, at: [0, 13], lean: -58, tilt: -12, roll: 15, twist: 20 },
        { ...GET_UP, at: [0, 12], lean: -22, tilt: -10, twist: 25, nod: -20 },
        { ...GET_UP, at: [6, 43, -4], lean: -58, tilt: -20, roll: 25, twist: 25 },
        passing({
          ...GET_UP,
          at: [0, 55, -9],
          lean: -42,
          tilt: -60,
          roll: 20,
          twist: 10,
          leftLeg: reach([-8, 20, 4], [1, -0.2, 0.6]),
        }),
        {
          ...GET_UP,
          at: [0, 56, -8],
          lean: -22,
          tilt: -66,
          headTurn: -50,
          leftLeg: shin(-40, 7, 6),
        },
        passing({
          ...UPRIGHT,
          at: [1, 54, -5],
          lean: -10,
          tilt: -38,
          leftArm: aim([-22, 4], [8, 4]),
          leftLeg: shin(-40, 7, 7),
        }),
        { ...UPRIGHT, at: [2, 48.5], leftLeg: shin(-40, 7, 9) },
        passing({
          ...UPRIGHT,
          at: [28, 80],
          lean: 10,
          leftLeg: planted(-8, 11, { heel: 50, on: 11 }),
        }),
        { ...UPRIGHT, at: [45, 92], leftLeg: planted(45, 14), hold: 0.3 },
      ]),
    ),
    props: [kettlebell('rightHand', BELL_ON_FOREARM)],
    view: [132, 18],
    still: 3,
  },
};
