import { aim, mirrored, type Pose } from '../figure/pose';
import { handsUnderBall, MEDICINE_BALL } from '../kit/equipment/balls';
import { box, wall } from '../kit/equipment/furniture';
import { lifted, planted } from '../kit/feet';
import { lungeBottom, SQUAT_TOP, UPRIGHT_SQUAT } from '../kit/stances';
import type { Movements } from '../movement';

const RELAXED = aim([2, 8], [10, 6]);
const SWUNG_BACK = aim([-50, 10], [-40, 8]);
const SWUNG_UP = aim([135, 12], [155, 6]);
const BALANCING = aim([50, 10], [85, 4]);

function standing(forward: number, on = 0): Pose {
  return {
    at: [forward, on + 92.8],
    legs: planted(forward, 13, { on }),
    arms: RELAXED,
    seconds: 0.5,
  };
}

function halfSquat(forward: number, on = 0): Pose {
  return { ...standing(forward, on), at: [forward - 20, on + 64], lean: 42, nod: -22 };
}

function landed(forward: number, on = 0): Pose {
  return { ...halfSquat(forward, on), arms: BALANCING, seconds: 0.25 };
}

const DIP: Pose = { ...halfSquat(0), arms: SWUNG_BACK };
const ON_TOES: Pose = { at: [6, 99], lean: 5, legs: planted(0, 13, { heel: 38 }), passing: true };
const TAKE_OFF: Pose = { ...ON_TOES, arms: aim([75, 10], [110, 6]), seconds: 0.22 };
const TOUCH_DOWN: Pose = { ...ON_TOES, at: [2, 96], lean: 10, arms: BALANCING, seconds: 0.28 };
const IN_FLIGHT = { airborne: true, seconds: 0.28 };

/** Walks backwards: the left foot passes the right one to land at `to`, and then they swap. */
function stepBack(leftFrom: number, right: number, to: number): Pose[] {
  const walking = { rightLeg: planted(right, 13), arms: RELAXED, seconds: 0.2, passing: true };
  return [
    {
      ...walking,
      at: [(leftFrom + 2 * right + to) / 4, 91],
      leftLeg: lifted((leftFrom + to) / 2, 17),
    },
    { ...walking, at: [(right + to) / 2, 88], leftLeg: planted(to, 13) },
  ];
}

const BOX_HEIGHT = 45;
const ON_BOX = planted(62, 13, { on: BOX_HEIGHT });
const STEPPING_DOWN = { arms: RELAXED, passing: true, seconds: 0.3 };

const LUNGING: Pose = {
  ...lungeBottom(42),
  rightArm: aim([-40, 8], [30, 4]),
  leftArm: aim([35, 6], [125, 0]),
  seconds: 0.26,
};
/** The feet keep their places until the legs are nearly straight. */
const PUSHING_OFF: Pose = { ...LUNGING, at: [2, 79], passing: true };
const LUNGE_JUMP: Pose[] = [
  LUNGING,
  PUSHING_OFF,
  {
    at: [0, 112],
    lean: 4,
    legs: lifted(-4, 33, 40),
    arms: aim([0, 10], [80, 4]),
    airborne: true,
    passing: true,
    seconds: 0.22,
  },
  { ...mirrored(PUSHING_OFF), seconds: 0.22 },
];

const THROWING: Pose = {
  ...SQUAT_TOP,
  lean: 0,
  nod: -22,
  ...handsUnderBall([34, 203, 0]),
  passing: true,
};

export const SQUAT_JUMPS: Movements = {
  'jump-squat': {
    poses: [
      { ...standing(0), hold: 0.2 },
      DIP,
      TAKE_OFF,
      { ...IN_FLIGHT, at: [5, 134], legs: lifted(5, 49.5, 50, 12), arms: SWUNG_UP },
      TOUCH_DOWN,
      landed(0),
    ],
    still: 3,
  },
  'tuck-jump': {
    poses: [
      { ...standing(0), hold: 0.2 },
      { ...DIP, at: [-16, 73], lean: 32, seconds: 0.35 },
      TAKE_OFF,
      {
        ...IN_FLIGHT,
        at: [-4, 128],
        lean: 12,
        curl: 10,
        legs: lifted(22, 104, 35),
        arms: aim([55, 20], [95, 0]),
      },
      TOUCH_DOWN,
      landed(0),
    ],
    still: 3,
  },
  'box-jump': {
    poses: [
      { ...standing(0), seconds: 0.3, hold: 0.2 },
      DIP,
      { ...TAKE_OFF, at: [16, 98], lean: 14 },
      {
        ...IN_FLIGHT,
        at: [32, 128],
        lean: 26,
        legs: lifted(42, 76, 15, 13),
        arms: aim([85, 10], [120, 4]),
        passing: true,
      },
      landed(62, BOX_HEIGHT),
      { ...standing(62, BOX_HEIGHT), hold: 0.2 },
      { ...STEPPING_DOWN, at: [48, 126], lean: 16, rightLeg: ON_BOX, leftLeg: lifted(24, 60, 5) },
      {
        ...STEPPING_DOWN,
        at: [18, 90],
        lean: 16,
        rightLeg: ON_BOX,
        leftLeg: planted(0, 13),
        seconds: 0.45,
      },
      {
        ...STEPPING_DOWN,
        at: [5, 92],
        lean: 6,
        rightLeg: lifted(24, 58, 5),
        leftLeg: planted(0, 13),
      },
    ],
    props: [box(50, 96, BOX_HEIGHT)],
    view: [22, 10],
    still: 3,
  },
  'broad-jump': {
    poses: [
      { ...standing(0), seconds: 0.25, hold: 0.2 },
      { ...DIP, lean: 55 },
      {
        ...TAKE_OFF,
        at: [42, 90],
        lean: 34,
        arms: SWUNG_UP,
        legs: planted(0, 13, { heel: 45 }),
        seconds: 0.28,
      },
      {
        ...IN_FLIGHT,
        at: [78, 108],
        lean: 24,
        legs: lifted(76, 50, 30, 13),
        arms: aim([100, 10], [115, 4]),
        passing: true,
        seconds: 0.2,
      },
      {
        at: [102, 76],
        lean: 28,
        legs: planted(135, 13),
        arms: BALANCING,
        passing: true,
        seconds: 0.2,
      },
      { ...landed(135), at: [114, 56] },
      standing(135),
      ...stepBack(135, 135, 90),
      ...stepBack(135, 90, 45).map(mirrored),
      ...stepBack(90, 45, 0),
      ...stepBack(45, 0, 0).slice(0, 1).map(mirrored),
    ],
    view: [22, 10],
    still: 2,
  },
  'jumping-lunge': {
    poses: [...LUNGE_JUMP, ...LUNGE_JUMP.map(mirrored)],
    view: [24, 10],
    still: 0,
  },
  'wall-ball': {
    poses: [
      { ...UPRIGHT_SQUAT, ...handsUnderBall([32, 88, 0]), seconds: 0.7 },
      { ...SQUAT_TOP, ...handsUnderBall([29, 146, 0]), passing: true, seconds: 0.5 },
      { ...THROWING, seconds: 0.2 },
      { ...THROWING, loose: [67, 242, 0], passing: false, seconds: 0.35 },
      { ...THROWING, seconds: 0.35 },
      { ...SQUAT_TOP, ...handsUnderBall([29, 146, 0]), passing: true, seconds: 0.25 },
    ],
    props: [wall(80, 260), MEDICINE_BALL],
    view: [-14, 8],
    still: 3,
  },
};
