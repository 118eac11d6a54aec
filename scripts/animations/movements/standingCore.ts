import { aim, carry, type Pose, reach, swing } from '../figure/pose';
import { skeletonOf } from '../figure/skeleton';
import { alternating, BELL_ON_FOREARM, HANDS_BY_EARS, via } from '../kit/coreStances';
import { sideWall } from '../kit/hipAndCoreMachines';
import { anchorPost, band, cable } from '../kit/lines';
import { planted, STANDING } from '../kit/stances';
import { betweenHands, dumbbells, kettlebell, looseBall } from '../kit/weights';
import type { Movements } from '../movement';
import { along, type Vector } from '../vector';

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

const BALL_RADIUS = 13;
const MEDICINE_BALL = looseBall('medicine_ball', BALL_RADIUS);

/** The ball is at `loose`, with a hand on each side of it. */
function holding(pose: Pose, loose: Vector): Pose {
  const { right } = skeletonOf(pose).chest;
  const hand = (side: number): Vector => {
    const [x, y, z] = along(loose, right, (BALL_RADIUS + 2) * side);
    return [x, y, z * side];
  };
  return { ...pose, loose, leftArm: reach(hand(-1)), rightArm: reach(hand(1)) };
}

const LANDED: Vector = [40, BALL_RADIUS, 0];
const UNWOUND: Pose = { ...BRACED, at: [0, 88, -6], turn: 42, twist: 30, rightLeg: PIVOTED };
const RELEASE = holding(UNWOUND, [22, 126, -58]);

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
    view: [62, 8],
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
    view: [82, 8],
    working: ['obliques'],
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
      via({ ...holding(BRACED, [36, 112, 0]), seconds: 0.6 }),
      via({ ...holding(BRACED, [44, 168, 0]), seconds: 0.3 }),
      {
        ...holding({ at: [3, 96], lean: -4, legs: planted(0, 22, { heel: 22 }) }, [6, 205, 0]),
        seconds: 0.35,
      },
      via({ ...holding({ ...BRACED, lean: 12, curl: 10 }, [62, 150, 0]), seconds: 0.22 }),
      via({
        ...holding({ ...BRACED, at: [-20, 76], lean: 42, curl: 20 }, [50, 66, 0]),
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
      { ...holding({ ...BRACED, at: [-24, 42], lean: 62, nod: -15 }, LANDED), seconds: 0.5 },
    ],
    props: [MEDICINE_BALL],
    view: [36, 8],
    still: 2,
  },
  'medicine-ball-rotational-throw': {
    poses: [
      { ...holding(WOUND_UP, [16, 92, 40]), seconds: 0.5, hold: 0.2 },
      via({ ...holding(BRACED, [40, 108, 0]), seconds: 0.28 }),
      via({ ...RELEASE, seconds: 0.16 }),
      via({ ...RELEASE, loose: [20, 134, -107], seconds: 0.16 }),
      via({ ...holding(UNWOUND, [24, 118, -52]), seconds: 0.3 }),
      via({ ...holding(BRACED, [38, 106, 0]), seconds: 0.4 }),
    ],
    props: [MEDICINE_BALL, sideWall(120)],
    view: [68, 10],
    still: 2,
  },
};
