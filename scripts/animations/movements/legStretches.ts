import { aim, cycle, type Limb, type Pose, reach, swing } from '../figure/pose';
import { skeletonOf } from '../figure/skeleton';
import { chair, chairToHold, handOnChair } from '../kit/equipment/furniture';
import { planted, shinDown } from '../kit/feet';
import { KNEES_UP } from '../kit/floorStances';
import { HANDS_ON_HIPS } from '../kit/hands';
import { circlingFoot } from '../kit/jointCircles';
import { onTheLeft } from '../kit/relocating';
import { andBack, stretch } from '../kit/sequences';
import { SEATED, STANDING } from '../kit/stances';
import type { Movements } from '../movement';
import { add } from '../vector';

const HOLDING_CHAIR: Pose = { ...STANDING, leftArm: handOnChair(38) };
const HEEL_IN: Pose = {
  ...HOLDING_CHAIR,
  at: [1, 92.6, -3],
  lean: -2,
  rightLeg: { ...aim([-8, -2], [-153, 2]), point: 55 },
  rightArm: reach([-26, 89, 12]),
  seconds: 0.55,
};

const HOLDING_THIGH: Pose = {
  ...KNEES_UP,
  rightArm: reach([0, 37, 16], [0, -0.3, 1]),
  leftArm: reach([0, 37, -3], [0, -0.3, 1]),
};

const ONE_LEG_LONG: Pose = { ...SEATED, rightLeg: planted(75, 12, { heel: -50 }) };

const DANGLING = aim([0, 4], [22, -8]);
const SOFT_KNEES: Pose = { ...STANDING, at: [-1, 91.5], arms: aim([0, 7], [6, 5]) };

const CHAIR_BESIDE = onTheLeft(chairToHold(44));
const BESIDE_CHAIR: Pose = { ...STANDING, leftArm: handOnChair(8, 44) };

function legSwung(pitch: number): Pose {
  return {
    ...BESIDE_CHAIR,
    at: [0, 92.8, -3],
    lean: pitch > 0 ? -4 : 9,
    rightLeg: aim([pitch, 4], [pitch - 12, 4]),
    rightArm: HANDS_ON_HIPS,
    seconds: 0.6,
  };
}

const RIGHT_HEEL_BACK: Pose = {
  at: [-19, 84],
  leftLeg: planted(12),
  rightLeg: planted(-54, 11, { turn: 0 }),
  arms: HANDS_ON_HIPS,
  lean: 4,
};

/** The left knee stays down while its thigh leans, and the hands rest on the right knee. */
function ankleRock(thigh: number, lean: number): Pose {
  const pose: Pose = {
    pin: 'leftKnee',
    at: [0, 5.5],
    lean,
    leftLeg: shinDown(thigh),
    rightLeg: planted(38, 11, { turn: 2 }),
  };
  const hips = skeletonOf(pose).hips;
  const { rightKnee } = skeletonOf({ ...pose, pin: 'hips', at: hips });
  const [x, y, z] = add(rightKnee, [-7, 10, 0]);
  const hand = (out: number): Limb => reach([x, y, out], [-0.5, -0.5, 1]);
  return { ...pose, rightArm: hand(z + 3), leftArm: hand(3 - z) };
}

export const LEG_STRETCHES: Movements = {
  'standing-quad-stretch': {
    poses: stretch(
      HOLDING_CHAIR,
      {
        ...HEEL_IN,
        rightLeg: { ...aim(6, -75), point: 25 },
        rightArm: swing([-14, 10]),
        seconds: 0.5,
        passing: true,
      },
      HEEL_IN,
    ),
    props: [chairToHold(38)],
    view: [14, 8],
    still: 2,
    side: 'right',
  },
  'supine-hamstring-stretch': {
    poses: stretch(
      { ...HOLDING_THIGH, rightLeg: aim(196, 95) },
      { ...HOLDING_THIGH, rightLeg: aim(196, 188) },
    ),
    view: [32, 18],
    side: 'right',
  },
  'seated-hamstring-stretch': {
    poses: stretch(
      { ...ONE_LEG_LONG, rightArm: reach([20, 54, 13]), leftArm: reach([22, 63, 13]) },
      {
        ...ONE_LEG_LONG,
        lean: 38,
        nod: -12,
        rightArm: reach([32, 45, 14]),
        leftArm: reach([34, 61, 14]),
      },
    ),
    props: [chair(-15)],
    view: [-8, 6],
    side: 'right',
  },
  'standing-forward-fold': {
    poses: [
      { ...SOFT_KNEES, seconds: 0.7, hold: 0.3 },
      {
        ...STANDING,
        at: [-12, 89],
        lean: 97,
        curl: 46,
        nod: 18,
        arms: DANGLING,
        seconds: 1.2,
        hold: 1.5,
      },
      {
        ...STANDING,
        at: [-7, 89],
        lean: 28,
        curl: 58,
        nod: 25,
        arms: DANGLING,
        seconds: 0.8,
        passing: true,
      },
    ],
    view: [-10, 8],
  },
  'leg-swing': {
    poses: [35, -22, 70, -38].map(legSwung),
    props: [CHAIR_BESIDE],
    view: [24, 8],
    still: 2,
    side: 'right',
  },
  'standing-calf-stretch': {
    poses: stretch(RIGHT_HEEL_BACK, { ...RIGHT_HEEL_BACK, at: [-5, 77.2], lean: 24, nod: -12 }),
    view: [-18, 8],
    side: 'right',
  },
  'ankle-circle': {
    poses: andBack(
      cycle(1.5, (degrees) => ({
        ...SEATED,
        rightLeg: { ...aim([100, 3], [58, 2]), foot: circlingFoot(degrees, -30) },
      })),
    ),
    props: [chair()],
    view: [30, 10],
    still: 12,
    working: ['calves', 'shins'],
    side: 'right',
    closeUp: { joints: ['rightKnee', 'rightToe', 'leftToe'], margin: 13 },
  },
  'half-kneeling-ankle-rock': {
    poses: [ankleRock(6, 6), ankleRock(-24, 14)],
    view: [-10, 8],
    side: 'right',
  },
  'single-leg-balance': {
    poses: stretch(
      { ...STANDING, arms: aim([0, 8], [8, 8]) },
      {
        ...STANDING,
        at: [0, 92.8, 7],
        leftLeg: planted(10, 4, { on: 26, heel: 25 }),
        arms: aim([4, 24], [24, 30]),
        seconds: 0.9,
      },
    ),
    props: [CHAIR_BESIDE],
    view: [28, 8],
    working: ['calves', 'shins'],
    side: 'right',
  },
};
