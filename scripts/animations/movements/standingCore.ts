import { aim, carry, type Pose, reach, swing } from '../figure/pose';
import { handsAroundBall, MEDICINE_BALL, MEDICINE_BALL_RADIUS } from '../kit/equipment/balls';
import { anchorPost, band } from '../kit/equipment/bands';
import { cable } from '../kit/equipment/cables';
import { sideWall } from '../kit/equipment/furniture';
import { BELL_ON_FOREARM, dumbbells, kettlebell } from '../kit/equipment/handWeights';
import { planted } from '../kit/feet';
import { HANDS_BY_EARS } from '../kit/hands';
import { betweenHands } from '../kit/places';
import { alternating, passing } from '../kit/sequences';
import { STANDING } from '../kit/stances';
import type { Movements } from '../movement';
import type { Vector } from '../vector';

const BRACED: Pose = { at: [-3, 89], lean: 4, legs: planted(0, 22, { turn: 10 }) };
const WOUND_UP: Pose = { ...BRACED, at: [-8, 84, 7], lean: 14, turn: -20, twist: -40 };
const PIVOTED = planted(0, 22, { heel: 35, turn: -35 });

const ANCHOR: Vector = [28, 126, -85];
const PALLOF: Pose[] = [
  { ...BRACED, arms: carry([17, -13, 3], [-0.3, -1, 0.6]) },
  { ...BRACED, arms: carry([58, -8, 3], [0, -1, 0.6]), hold: 0.8 },
];

const TALL: Pose = { ...STANDING, arms: HANDS_BY_EARS };
const SIDE_BEND: Pose = { ...STANDING, leftArm: HANDS_BY_EARS, rightArm: aim([0, 7]) };

const WINDMILL: Pose = {
  at: [0, 90.5],
  turn: 15,
  seconds: 1.5,
  nod: -20,
  rightArm: aim(180),
  leftArm: aim([3, 6]),
  rightLeg: planted(-3, 22, { turn: -35 }),
  leftLeg: planted(3, 24, { turn: 45 }),
};

const LANDED: Vector = [40, MEDICINE_BALL_RADIUS, 0];
const UNWOUND: Pose = { ...BRACED, at: [0, 88, -6], turn: 42, twist: 30, rightLeg: PIVOTED };
const RELEASE = handsAroundBall(UNWOUND, [22, 126, -58]);

export const STANDING_CORE: Movements = {
  'standing-knee-to-elbow': {
    poses: alternating(
      TALL,
      {
        ...TALL,
        lean: 6,
        curl: 44,
        twist: -42,
        leftArm: carry([0, 19, 12], [1, -0.6, 0.2]),
        rightLeg: { ...aim([116, -10], [0, 0]), point: 25 },
      },
      0.65,
    ),
    view: [32, 8],
  },
  'pallof-press': { poses: PALLOF, props: [cable(ANCHOR, [betweenHands])], view: [48, 14] },
  'band-pallof-press': {
    poses: PALLOF,
    props: [anchorPost(ANCHOR), band(ANCHOR, betweenHands)],
    view: [48, 14],
  },
  'cable-woodchop': {
    poses: [
      { ...BRACED, turn: 14, twist: 42, arms: swing([128, -15]) },
      {
        ...BRACED,
        at: [-6, 84, 5],
        lean: 14,
        turn: -35,
        twist: -24,
        arms: swing([48, -15]),
        leftLeg: PIVOTED,
      },
    ],
    props: [cable([62, 205, -92], [betweenHands])],
    view: [76, 8],
  },
  'dumbbell-side-bend': {
    poses: [SIDE_BEND, { ...SIDE_BEND, sideBend: 36, rightArm: aim([0, -1]) }],
    props: [dumbbells('hammer', ['right'])],
    view: [112, 8],
    working: ['obliques'],
    side: 'left',
  },
  'kettlebell-windmill': {
    poses: [
      WINDMILL,
      {
        ...WINDMILL,
        at: [-11, 87, 13],
        turn: 52,
        lean: 70,
        roll: -38,
        twist: -42,
        nod: 0,
        headTurn: -60,
        leftArm: aim([-12, -6]),
      },
    ],
    props: [kettlebell('rightHand', BELL_ON_FOREARM)],
    view: [78, 8],
  },
  'medicine-ball-slam': {
    poses: [
      passing({ ...handsAroundBall(BRACED, [36, 112, 0]), seconds: 0.6 }),
      passing({ ...handsAroundBall(BRACED, [44, 168, 0]), seconds: 0.3 }),
      {
        ...handsAroundBall(
          { at: [3, 96], lean: -4, legs: planted(0, 22, { heel: 22 }) },
          [6, 205, 0],
        ),
        seconds: 0.35,
      },
      passing({
        ...handsAroundBall({ ...BRACED, lean: 12, curl: 10 }, [62, 150, 0]),
        seconds: 0.22,
      }),
      passing({
        ...handsAroundBall({ ...BRACED, at: [-20, 76], lean: 42, curl: 20 }, [50, 66, 0]),
        seconds: 0.16,
      }),
      {
        ...BRACED,
        at: [-25, 69],
        lean: 50,
        curl: 18,
        arms: reach([38, 46, 16]),
        loose: LANDED,
        seconds: 0.12,
        hold: 0.2,
      },
      {
        ...handsAroundBall({ ...BRACED, at: [-24, 42], lean: 62, nod: -15 }, LANDED),
        seconds: 0.5,
      },
    ],
    props: [MEDICINE_BALL],
    view: [36, 8],
    still: 2,
  },
  'medicine-ball-rotational-throw': {
    poses: [
      { ...handsAroundBall(WOUND_UP, [16, 92, 40]), seconds: 0.5, hold: 0.2 },
      passing({ ...handsAroundBall(BRACED, [40, 108, 0]), seconds: 0.28 }),
      passing({ ...RELEASE, seconds: 0.16 }),
      passing({ ...RELEASE, loose: [20, 134, -107], seconds: 0.16 }),
      passing({ ...handsAroundBall(UNWOUND, [24, 118, -52]), seconds: 0.3 }),
      passing({ ...handsAroundBall(BRACED, [38, 106, 0]), seconds: 0.4 }),
    ],
    props: [MEDICINE_BALL, sideWall(-120)],
    view: [68, 10],
    still: 2,
  },
};
