import { aim, carry, type Pose, reach, swing } from '../figure/pose';
import type { Skeleton } from '../figure/skeleton';
import { ROLLING_BALL, STABILITY_BALL_RADIUS } from '../kit/equipment/balls';
import { BAND_UNDER_FEET } from '../kit/equipment/bands';
import { barbell } from '../kit/equipment/barbells';
import { box, chair, wall } from '../kit/equipment/furniture';
import { dumbbells, kettlebell, uprightDumbbell } from '../kit/equipment/handWeights';
import { straps } from '../kit/equipment/straps';
import { planted } from '../kit/feet';
import {
  ARMS_CROSSED,
  ARMS_DOWN,
  ARMS_FORWARD,
  BAR_ON_BACK,
  HANDS_AT_SHOULDERS,
} from '../kit/hands';
import { betweenHands } from '../kit/places';
import { allWith, andBack } from '../kit/sequences';
import { ON_RIGHT_LEG, SQUAT_BOTTOM, SQUAT_TOP, STANDING, UPRIGHT_SQUAT } from '../kit/stances';
import type { Movements } from '../movement';
import { add, between, type Vector } from '../vector';

const SQUAT = [SQUAT_TOP, SQUAT_BOTTOM];
const FRONT_SQUAT = [SQUAT_TOP, UPRIGHT_SQUAT];
/** Leaves room outside the knees for a dumbbell or a band. */
const NARROW_FEET = planted(0, 13, { turn: 8 });
const RACKED = { arms: HANDS_AT_SHOULDERS };
const IN_FRONT_OF_CHAIR = chair(-47);

const inElbows = ({ leftElbow, rightElbow }: Skeleton): Vector =>
  add(between(leftElbow, rightElbow), [1.5, 6, 0]);

/** The back is against something upright, and the feet are out in front. */
function backAgainst(hipHeight: number): Pose {
  return { at: [0, hipHeight], legs: planted(40, 14) };
}

export const SQUATS: Movements = {
  'barbell-back-squat': {
    poses: allWith({ arms: BAR_ON_BACK }, SQUAT),
    props: [barbell()],
    view: [45, 10],
  },
  'barbell-front-squat': {
    poses: [
      { ...SQUAT_TOP, lean: 0, hunch: 5, arms: swing([72, 6], [238, 15]) },
      { ...UPRIGHT_SQUAT, lean: 20, hunch: 5, arms: swing([84, 6], [254, 15]) },
    ],
    props: [barbell()],
    view: [45, 10],
  },
  'barbell-box-squat': {
    poses: allWith({ arms: BAR_ON_BACK }, [
      SQUAT_TOP,
      { ...SQUAT_BOTTOM, at: [-30, 50], lean: 44, hold: 0.3 },
    ]),
    props: [barbell(), box(-60, -20, 40)],
    view: [38, 10],
  },
  'zercher-squat': {
    poses: [
      { ...SQUAT_TOP, lean: 0, arms: aim([25, -4], [150, -16]) },
      { ...UPRIGHT_SQUAT, lean: 32, arms: aim([10, -10], [150, -12]) },
    ],
    props: [barbell(15, inElbows)],
    view: [50, 10],
  },
  'overhead-squat': {
    poses: allWith({ arms: aim([181, 23]), shrug: 2 }, FRONT_SQUAT),
    props: [barbell()],
    view: [45, 10],
  },
  'goblet-squat': {
    poses: allWith({ arms: carry([20, -3, 6], [0, -1, 0.25]) }, FRONT_SQUAT),
    props: [uprightDumbbell()],
    view: [42, 10],
  },
  'dumbbell-squat': {
    poses: allWith({ arms: ARMS_DOWN, legs: NARROW_FEET }, [
      SQUAT_TOP,
      { ...SQUAT_BOTTOM, at: [-23, 46] },
    ]),
    props: [dumbbells([1, 0, 0])],
  },
  'kettlebell-front-squat': {
    poses: allWith({ arms: carry([24, -3, 7], [0, -1, 0.15]) }, FRONT_SQUAT),
    props: [kettlebell(betweenHands)],
    view: [48, 10],
  },
  'band-squat': {
    poses: allWith({ arms: carry([11, 2, 33], [0.2, -1, 0.2]), legs: NARROW_FEET }, [
      SQUAT_TOP,
      { ...SQUAT_BOTTOM, lean: 30 },
    ]),
    props: [BAND_UNDER_FEET],
    view: [42, 10],
  },
  'suspension-squat': {
    poses: [
      { ...SQUAT_TOP, at: [-4, 92], lean: -3, arms: reach([28, 122, 18], [0, -1, 0.2]) },
      { ...SQUAT_TOP, at: [-26, 36], lean: 15, arms: reach([44, 110, 18], [0, -1, 0.2]) },
    ],
    props: [straps([110, 215, 0])],
    view: [25, 10],
  },
  'stability-ball-wall-squat': {
    // A ball that rolls on the wall travels half as far as the back does.
    poses: allWith({ arms: ARMS_CROSSED }, [
      { ...backAgainst(82), loose: [-39, 94, 0] },
      { ...backAgainst(51), loose: [-39, 78.5, 0] },
    ]),
    props: [wall(-39 - STABILITY_BALL_RADIUS), ROLLING_BALL],
    view: [22, 10],
  },
  'wall-sit': {
    poses: allWith({ arms: ARMS_CROSSED }, [backAgainst(82), { ...backAgainst(51), hold: 1.8 }]),
    props: [wall(-12)],
  },
  'bodyweight-squat': {
    poses: [
      { ...SQUAT_TOP, arms: ARMS_DOWN },
      { ...SQUAT_BOTTOM, arms: ARMS_FORWARD },
    ],
  },
  'sit-to-stand': {
    poses: andBack(
      allWith({ arms: ARMS_CROSSED, legs: planted(0, 14) }, [
        { at: [-36, 54], lean: 2, hold: 0.2 },
        { at: [-35, 54], lean: 38, nod: -15, seconds: 0.55, passing: true },
        { ...STANDING, seconds: 0.95 },
      ]),
    ),
    props: [IN_FRONT_OF_CHAIR],
  },
  'one-and-a-half-squat': {
    poses: allWith({ arms: aim([45, 0], [140, -28]) }, [
      SQUAT_TOP,
      SQUAT_BOTTOM,
      { ...SQUAT_BOTTOM, at: [-17, 68], lean: 28, nod: -12, seconds: 0.6 },
      { ...SQUAT_BOTTOM, seconds: 0.6 },
    ]),
    still: 2,
  },
  'single-leg-box-squat': {
    poses: [
      { ...ON_RIGHT_LEG, leftLeg: aim(28, 16), arms: aim([40, 4]) },
      {
        ...ON_RIGHT_LEG,
        at: [-32, 55],
        lean: 42,
        nod: -20,
        leftLeg: aim(84, 66),
        arms: ARMS_FORWARD,
        seconds: 1.4,
      },
    ],
    props: [IN_FRONT_OF_CHAIR],
    view: [22, 10],
    side: 'right',
  },
  'pistol-squat': {
    poses: [
      { ...ON_RIGHT_LEG, leftLeg: aim(42), arms: aim([70, 4]) },
      {
        ...ON_RIGHT_LEG,
        at: [-21, 26],
        lean: 30,
        curl: 22,
        nod: -30,
        leftLeg: aim(92),
        arms: aim([88, 4]),
        seconds: 1.4,
      },
    ],
    view: [22, 10],
    side: 'right',
  },
  'skater-squat': {
    poses: [
      { ...ON_RIGHT_LEG, lean: 4, leftLeg: aim(-6, -85), arms: ARMS_DOWN },
      {
        ...ON_RIGHT_LEG,
        at: [-24, 53],
        lean: 48,
        nod: -25,
        leftLeg: aim(-14, -115),
        arms: ARMS_FORWARD,
        seconds: 1.3,
      },
    ],
    view: [20, 10],
    side: 'right',
  },
  'dumbbell-thruster': {
    poses: andBack([
      { ...UPRIGHT_SQUAT, ...RACKED, at: [-19, 44] },
      { ...SQUAT_TOP, ...RACKED, at: [-3, 88], seconds: 0.65, passing: true },
      { ...SQUAT_TOP, lean: 0, arms: carry([2, 61.5, 22], [1, 0, 0.4]), seconds: 0.5, hold: 0.2 },
    ]),
    props: [dumbbells([1, 0, 0])],
    view: [42, 10],
    still: 2,
  },
};
