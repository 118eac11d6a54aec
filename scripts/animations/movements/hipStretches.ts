import { aim, type Pose, reach } from '../figure/pose';
import { planted, shinDown } from '../kit/feet';
import { ALL_FOURS, KNEES_UP } from '../kit/floorStances';
import { bentThrough, HANDS_AT_CHEST, HANDS_ON_HIPS, palm } from '../kit/hands';
import { hipCircle } from '../kit/jointCircles';
import { alternating, andBack, stretch } from '../kit/sequences';
import type { Movements } from '../movement';
import type { Vector } from '../vector';

const RIGHT_KNEE_DOWN: Pose = {
  pin: 'rightKnee',
  at: [0, 5.5],
  lean: 4,
  rightLeg: shinDown(0),
  leftLeg: planted(54),
  arms: HANDS_ON_HIPS,
};

const solesTogether = (knee: Vector, lean: number): Pose => ({
  at: [0, 11],
  lean,
  legs: { ...reach([30, 8, 5], knee), foot: [0, 0] },
  arms: reach([34, 15, 7], [-0.3, 0, 1]),
});

const SITTING_BACK: Pose = {
  at: [0, 11.5],
  lean: -14,
  nod: 10,
  arms: { ...palm(-28, 27), fingers: [-1, 0, 0.6] },
};
const WIDE_FOOT: Vector = [52, 9, 30];
const KNEES_RAISED: Pose = { ...SITTING_BACK, legs: reach(WIDE_FOOT, [0, 1, 0.1]), passing: true };
const KNEES_RIGHT: Pose = {
  ...SITTING_BACK,
  turn: -28,
  twist: 12,
  rightLeg: reach(WIDE_FOOT, [-0.3, 0, 1]),
  leftLeg: reach(WIDE_FOOT, [0.3, 0, -1]),
  hold: 0.3,
};

const SQUAT_FEET = planted(0, 22, { turn: 28 });

const LONG_LUNGE: Pose = {
  at: [0, 42],
  lean: 70,
  nod: -10,
  rightLeg: planted(44, 33, { turn: 12 }),
  leftLeg: planted(-93, 10, { heel: 65 }),
  leftArm: palm(48, 14),
  rightArm: palm(48, 14),
};

export const HIP_STRETCHES: Movements = {
  'half-kneeling-hip-flexor-stretch': {
    poses: stretch(RIGHT_KNEE_DOWN, {
      ...RIGHT_KNEE_DOWN,
      lean: -8,
      curl: 8,
      rightLeg: shinDown(-27),
    }),
    view: [26, 8],
    working: ['hip_flexors', 'quads'],
    side: 'right',
  },
  'figure-four-stretch': {
    poses: stretch(
      {
        ...KNEES_UP,
        rightLeg: reach([14, 49, -13], [0, 0.3, 1]),
        arms: reach([-4, 22, 16], [0, 0, 1]),
      },
      {
        ...KNEES_UP,
        leftLeg: aim(203, 100),
        rightLeg: reach([-23, 42, -14], [0.1, 0.4, 1]),
        leftArm: reach([-3, 36, 16], [0, -0.3, 1]),
        rightArm: reach([-3, 34, -3], [0, -0.5, 1]),
      },
    ),
    view: [-18, 34],
    side: 'right',
  },
  'pigeon-pose': {
    poses: stretch(
      ALL_FOURS,
      {
        ...ALL_FOURS,
        at: [0, 44],
        lean: 70,
        leftLeg: shinDown(-26),
        rightLeg: { ...bentThrough([22, 7, 23], [-4, 8, -6]), point: 60 },
        seconds: 0.55,
      },
      {
        ...ALL_FOURS,
        at: [0, 20],
        lean: 46,
        curl: -16,
        nod: -10,
        leftLeg: shinDown(-70),
        rightLeg: { ...bentThrough([35, 7, 30], [21, 7, -10]), point: 50 },
        seconds: 0.65,
      },
    ),
    view: [48, 24],
    still: 2,
    side: 'right',
  },
  'butterfly-stretch': {
    poses: stretch(solesTogether([0, 1, 0.75], 14), solesTogether([0, 0.25, 1], 8)),
    view: [72, 20],
  },
  '90-90-hip-switch': {
    poses: alternating(KNEES_RAISED, KNEES_RIGHT, 0.55),
    view: [70, 26],
  },
  'deep-squat-hold': {
    poses: stretch(
      { at: [0, 91.5], legs: SQUAT_FEET, arms: { ...HANDS_AT_CHEST, fingers: [0.3, 1, 0] } },
      {
        at: [-17, 28],
        lean: 27,
        nod: -20,
        legs: SQUAT_FEET,
        arms: { ...bentThrough([22, 46, 28], [36, 60, 3]), fingers: [0.3, 1, 0] },
        seconds: 1,
      },
    ),
    view: [38, 10],
  },
  'standing-hip-circle': {
    poses: andBack(hipCircle(1.4, 18)),
    view: [58, 10],
    still: 6,
    working: ['glutes', 'hip_flexors'],
  },
  'worlds-greatest-stretch': {
    poses: andBack([
      { ...LONG_LUNGE, hold: 0.3 },
      {
        ...LONG_LUNGE,
        lean: 66,
        twist: -18,
        rightArm: reach([94, 48, 18], [0, -1, 0.3]),
        seconds: 0.45,
        passing: true,
      },
      {
        ...LONG_LUNGE,
        lean: 61,
        roll: -6,
        twist: -45,
        headTurn: -18,
        rightArm: reach([84, 112, 24], [0.5, -1, 0.3]),
        seconds: 0.35,
        passing: true,
      },
      {
        ...LONG_LUNGE,
        lean: 58,
        roll: -12,
        twist: -68,
        headTurn: -35,
        rightArm: { ...reach([40, 144, 10], [1, 0, 0]), fingers: [0, 1, 0] },
        seconds: 0.45,
        hold: 0.8,
      },
    ]),
    view: [28, 10],
    still: 3,
  },
};
