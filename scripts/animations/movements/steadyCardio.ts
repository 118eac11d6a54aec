import { carry, mirrored, type Pose, reach, swing } from '../figure/pose';
import { treadmill } from '../kit/equipment/cardioMachines';
import { passingLane } from '../kit/equipment/conditioningGear';
import { chair } from '../kit/equipment/furniture';
import { planted } from '../kit/feet';
import { type Gait, type Ground, onTheSpot, RUN, stride, WALK } from '../kit/gaits';
import { alternating, paced, twice } from '../kit/sequences';
import { SEATED } from '../kit/stances';
import type { Movements } from '../movement';

const FLAT_BELT: Ground = { height: 16, incline: 0 };
const RAISED_BELT: Ground = { height: 24, incline: 8 };

// prettier-ignore
const MARCH: Gait = {
  seconds: 1.25,
  feet: [[0, 0, 0], [0, 0, 0], [0, 0, 0], [0, 0, 0], [0, 0, 0], [10, 20, 22], [26, 34, 12], [12, 20, 18]],
  hips: [92, 92.6, 92.8, 92.6],
  lean: 0,
  arms: [38, 70],
};

const SWAYING = swing([-8, 14], [70, 0]);
const FEET_APART: Pose = {
  at: [-3, 86],
  lean: 5,
  legs: planted(0, 29),
  arms: swing([0, 25], [65, 30]),
};
const TOUCH: Pose = {
  at: [0, 91, 25],
  rightLeg: planted(0, 29),
  leftLeg: planted(0, -13, { heel: 35 }),
  arms: swing([12, 6], [100, -25]),
  seconds: 0.2,
};
const CLOSING: Pose = {
  ...TOUCH,
  at: [-1, 90, 16],
  leftLeg: planted(0, 8, { on: 6, heel: 20 }),
  arms: SWAYING,
  passing: true,
};
const STEP_TOUCH = [CLOSING, { ...TOUCH, hold: 0.1 }, CLOSING];
const BETWEEN_TOUCHES: Pose = { ...FEET_APART, seconds: 0.2, passing: true };

const GUARD = carry([22, 8, 10], [0.2, -1, 0.2]);
const PUNCH_ELBOW = [0, -1, 0.6] as const;
const BOXING: Pose = {
  at: [0, 86],
  turn: -28,
  lean: 6,
  headTurn: 28,
  nod: 6,
  leftLeg: planted(22, 13, { turn: -12 }),
  rightLeg: planted(-24, 17, { turn: 35, heel: 12 }),
  arms: GUARD,
};
const STEPPED_IN: Pose = { ...BOXING, at: [6, 85], leftLeg: planted(34, 13, { turn: -12 }) };
const BOXING_STEP: Pose = {
  ...BOXING,
  at: [2, 87],
  leftLeg: planted(28, 13, { turn: -12, on: 5 }),
  seconds: 0.15,
  passing: true,
};

const SEATED_GUARD: Pose = { ...SEATED, arms: GUARD };
const SEATED_PUNCH: Pose = {
  ...SEATED_GUARD,
  twist: 22,
  headTurn: -22,
  rightArm: reach([65, 106, 8], PUNCH_ELBOW),
};

const SEATED_TALL: Pose = { ...SEATED, arms: reach([2, 49, 23], [-1, 0, 0.4]) };
const SEATED_KNEE_UP: Pose = { ...SEATED_TALL, rightLeg: planted(44, 13, { on: 24, heel: 10 }) };

export const STEADY_CARDIO: Movements = {
  'brisk-walk': {
    poses: stride({ ...WALK, seconds: 1, arms: [30, 70] }),
    props: [passingLane(128)],
    view: [22, 10],
    still: 0,
  },
  'march-in-place': { poses: stride(MARCH), still: 6 },
  'step-touch': {
    poses: paced(0.2, [
      BETWEEN_TOUCHES,
      ...STEP_TOUCH,
      BETWEEN_TOUCHES,
      ...STEP_TOUCH.map(mirrored),
    ]),
    view: [72, 10],
    still: 0,
  },
  'easy-run': { poses: twice(stride(RUN)), props: [passingLane(400)], view: [22, 10], still: 3 },
  'run-walk': {
    poses: [...twice(stride({ ...RUN, arms: [24, 84], lean: 5 })), ...stride(WALK)],
    view: [22, 10],
    still: 3,
  },
  'jog-in-place': { poses: twice(stride(onTheSpot([-4, 18, 45], [-2, 10, 40], 22))), still: 6 },
  'treadmill-incline-walk': {
    poses: stride({ ...WALK, hips: [86, 88.5, 91.5, 89], lean: 7, arms: [22, 45] }, RAISED_BELT),
    props: [treadmill(RAISED_BELT)],
    view: [-14, 10],
    still: 0,
  },
  'treadmill-run': {
    poses: twice(stride(RUN, FLAT_BELT)),
    props: [treadmill(FLAT_BELT)],
    view: [-14, 10],
    still: 3,
  },
  'shadow-boxing': {
    poses: paced(0.28, [
      { ...BOXING, seconds: 0.15, hold: 0.2 },
      BOXING_STEP,
      {
        ...STEPPED_IN,
        twist: -18,
        headTurn: 46,
        leftArm: reach([82, 140, 3], PUNCH_ELBOW),
        seconds: 0.18,
      },
      STEPPED_IN,
      {
        ...STEPPED_IN,
        at: [10, 85],
        turn: 2,
        twist: 28,
        headTurn: -30,
        rightLeg: planted(-24, 17, { turn: 15, heel: 40 }),
        rightArm: reach([83, 139, 3], PUNCH_ELBOW),
      },
      STEPPED_IN,
      BOXING_STEP,
    ]),
    view: [20, 10],
    still: 4,
  },
  'seated-boxing': {
    poses: alternating(SEATED_GUARD, SEATED_PUNCH, 0.36),
    props: [chair(-10)],
    view: [22, 12],
  },
  'seated-march': {
    poses: alternating(SEATED_TALL, SEATED_KNEE_UP, 0.42),
    props: [chair(-6)],
    working: ['quads', 'hip_flexors'],
  },
};
