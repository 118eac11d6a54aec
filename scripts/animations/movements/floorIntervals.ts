import { aim, type Pose } from '../figure/pose';
import {
  CROUCH,
  FEET_BACK,
  HIGH_PLANK,
  LOW_PLANK,
  SQUATTING_DOWN,
  STEPS_BACK,
} from '../kit/crouchToPlank';
import { planted, tiptoe } from '../kit/feet';
import { palm } from '../kit/hands';
import { alternating, andBack, paced, twice } from '../kit/sequences';
import { STANDING } from '../kit/stances';
import type { Movements } from '../movement';

const KNEE_IN: Pose = { ...HIGH_PLANK, at: [-8, 48], lean: 73, rightLeg: tiptoe(-32, 3) };
const CHANGING_LEGS: Pose = {
  ...HIGH_PLANK,
  at: [-9, 55],
  lean: 84,
  legs: tiptoe(-76, 8),
  passing: true,
};

const FEET_IN_FLIGHT: Pose = {
  ...HIGH_PLANK,
  at: [-12, 70],
  lean: 101,
  legs: tiptoe(-54, 14),
  seconds: 0.22,
  passing: true,
};

/** The right hand and left foot are at `first`, and the other pair at `second`. */
function crawl(first: number, second: number, firstLift = 0, secondLift = 0): Pose {
  return {
    at: [(first + second) / 2, 55],
    lean: 82,
    nod: -12,
    rightArm: palm(first + 50, 20, firstLift),
    leftLeg: tiptoe(first - 54, firstLift),
    leftArm: palm(second + 50, 20, secondLift),
    rightLeg: tiptoe(second - 54, secondLift),
    passing: firstLift + secondLift > 0,
  };
}

export const FLOOR_INTERVALS: Movements = {
  'mountain-climber': {
    poses: twice(alternating(CHANGING_LEGS, KNEE_IN, 0.2)),
    view: [18, 10],
  },
  burpee: {
    poses: paced(0.22, [
      { ...STANDING, seconds: 0.35, hold: 0.1 },
      { ...SQUATTING_DOWN, seconds: 0.35 },
      CROUCH,
      FEET_IN_FLIGHT,
      HIGH_PLANK,
      { ...LOW_PLANK, seconds: 0.4 },
      { ...HIGH_PLANK, seconds: 0.4 },
      FEET_IN_FLIGHT,
      CROUCH,
      { ...SQUATTING_DOWN, arms: aim([65, 8], [85, 4]) },
      {
        at: [0, 116],
        legs: planted(0, 10, { heel: 45, on: 15 }),
        arms: aim([165, 12], [175, 8]),
        seconds: 0.3,
        airborne: true,
      },
      {
        ...SQUATTING_DOWN,
        at: [-8, 82],
        lean: 16,
        arms: aim([20, 8], [45, 4]),
        seconds: 0.33,
        passing: false,
      },
    ]),
    view: [22, 8],
    still: 10,
  },
  'step-back-burpee': {
    poses: andBack(
      paced(0.24, [
        { ...STANDING, hold: 0.2 },
        { ...SQUATTING_DOWN, seconds: 0.45 },
        CROUCH,
        ...STEPS_BACK,
        { ...HIGH_PLANK, hold: 0.25 },
      ]),
    ),
    view: [22, 8],
    still: 4,
  },
  'plank-jack': {
    poses: twice(
      andBack(
        paced(0.2, [
          { ...HIGH_PLANK, legs: tiptoe(FEET_BACK, 0, 7) },
          { ...HIGH_PLANK, at: [-8, 49], lean: 77, legs: tiptoe(FEET_BACK, 7, 22), passing: true },
          { ...HIGH_PLANK, at: [-7.5, 44], lean: 71, legs: tiptoe(FEET_BACK + 5, 0, 40) },
        ]),
      ),
    ),
    view: [-42, 32],
    still: 2,
  },
  'bear-crawl': {
    poses: andBack(
      paced(0.3, [
        crawl(-10, 10),
        crawl(10, 10, 7),
        crawl(30, 10),
        crawl(30, 30, 0, 7),
        crawl(30, 50),
      ]),
    ),
    view: [20, 12],
    still: 2,
  },
};
