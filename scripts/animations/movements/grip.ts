import { aim, type Limb, mirrored, type Pose, reach } from '../figure/pose';
import { PINCHED_PLATES } from '../kit/equipment/barbells';
import { stool } from '../kit/equipment/furniture';
import { dumbbells, kettlebell, wristDumbbells } from '../kit/equipment/handWeights';
import { pullUpBar } from '../kit/equipment/racks';
import { planted } from '../kit/feet';
import { ALL_FOURS } from '../kit/floorStances';
import { ARCHED_FINGERS, palm } from '../kit/hands';
import { allWith } from '../kit/sequences';
import { SEATED, STANDING } from '../kit/stances';
import type { CloseUp, Movements } from '../movement';
import { cos, ROOM, sin } from '../vector';

/** The forearms lie on the thighs, and the hands are some degrees above level. */
function wristsAt(degrees: number): Pose {
  const arms: Limb = { ...aim([-22, -6], [88, 10]), fingers: [cos(degrees), sin(degrees), 0] };
  return { ...SEATED, lean: 38, nod: -8, legs: planted(42, 24, { turn: 16 }), arms, seconds: 0.9 };
}

const FOREARMS: CloseUp = {
  joints: ['head', 'rightElbow', 'leftFingers', 'rightFingers'],
  margin: 14,
};

const AT_SIDES = aim([0, 10]);
const TALL: Pose = { ...STANDING, arms: AT_SIDES };

/** Bent at the hips and knees, with a flat back. */
function crouched(height: number, lean: number): Pose {
  return { ...TALL, at: [-28, height], lean, nod: -18, seconds: 0.9, hold: 0.2 };
}

const STRIDE: Pose = {
  ...TALL,
  at: [0, 91],
  rightLeg: planted(19, 10, { heel: -12 }),
  leftLeg: planted(-22, 10, { heel: 22 }),
  seconds: 0.28,
  passing: true,
};
const LEFT_SWINGS: Pose = {
  ...STRIDE,
  at: [0, 92.5],
  rightLeg: planted(0, 10),
  leftLeg: planted(-4, 10, { heel: 18, on: 5 }),
};

/** Picks the load up, walks on the spot and puts it down. */
function loadedWalk(pickUp: Pose): Pose[] {
  const rightStep = [mirrored(LEFT_SWINGS), STRIDE];
  const leftStep = [LEFT_SWINGS, mirrored(STRIDE)];
  return [
    pickUp,
    { ...TALL, seconds: 0.9 },
    ...[rightStep, leftStep, rightStep].flat(),
    LEFT_SWINGS,
    { ...TALL, seconds: 0.28 },
  ];
}

const LOW_BAR = 206;
const GRIPPING: Pose = { ...STANDING, shrug: 2, arms: reach([0, LOW_BAR, 20], [0.6, 0, 1]) };

const ON_FINGERTIPS: Pose = {
  at: [76.5, 52],
  lean: 67,
  legs: planted(-15, 9, { heel: 68 }),
  arms: reach([122, 11, 20], [-1, 0, 0.4]),
};

export const GRIP: Movements = {
  'dumbbell-wrist-curl': {
    poses: [wristsAt(-55), wristsAt(60)],
    props: [stool(), wristDumbbells(1)],
    view: [24, 16],
    closeUp: FOREARMS,
  },
  'dumbbell-wrist-extension': {
    poses: [wristsAt(-50), wristsAt(45)],
    props: [stool(), wristDumbbells(-1)],
    view: [24, 16],
    still: 0,
    closeUp: FOREARMS,
  },
  'plate-pinch': {
    poses: [crouched(68, 50), { ...TALL, hold: 1.8 }],
    props: [PINCHED_PLATES],
    view: [42, 10],
  },
  'dead-hang': {
    poses: [
      { ...GRIPPING, seconds: 0.7, hold: 0.3 },
      {
        ...GRIPPING,
        at: [0, 89],
        shrug: 5,
        legs: { ...aim(12, -70), point: 30 },
        seconds: 0.7,
        hold: 1.8,
      },
    ],
    props: [pullUpBar(LOW_BAR)],
    view: [38, 8],
  },
  'kneeling-palm-raise': {
    poses: [
      { ...ALL_FOURS, hold: 0.2 },
      { ...ALL_FOURS, lean: 63, arms: { ...palm(51, 19, 7.5), fingers: [8, -7.5, 0] }, hold: 0.3 },
    ],
    view: [22, 10],
    closeUp: { joints: ['head', 'waist', 'rightFingers'], margin: 18 },
  },
  'fingertip-plank': {
    poses: [
      { ...ON_FINGERTIPS, at: [62, 41], lean: 56, hold: 0.3 },
      { ...ON_FINGERTIPS, hold: 1.8 },
    ],
    props: [ARCHED_FINGERS],
    view: [30, 12],
  },
  'farmers-carry': {
    poses: loadedWalk(crouched(42, 59)),
    props: [dumbbells(ROOM.forward)],
    still: 3,
  },
  'suitcase-carry': {
    poses: allWith({ rightArm: aim([0, 12]) }, loadedWalk(crouched(58, 53))),
    props: [kettlebell('rightHand')],
    view: [48, 10],
    still: 3,
  },
};
