import { aim, carry, cycle, type Limb, mirrored, type Pose, reach, swing } from '../figure/pose';
import {
  battleRopes,
  cone,
  jumpRope,
  passingLane,
  sled,
  waveHeight,
} from '../kit/equipment/conditioningGear';
import { planted } from '../kit/feet';
import { type Gait, onTheSpot, RUN, SPRINT, stride } from '../kit/gaits';
import { relocated } from '../kit/relocating';
import { allWith, alternating, andBack, paced, twice } from '../kit/sequences';
import { STANDING } from '../kit/stances';
import type { Movements } from '../movement';
import { cos, sin, type Vector } from '../vector';

const ARMS_LOW = aim([0, 6], [6, 14]);
const ARMS_WIDE = aim([0, 82], [0, 104]);
const ARMS_UP = aim([0, 163], [0, 214]);

const JACK_CLOSED: Pose = { at: [-1, 90], legs: planted(0, 9, { heel: 6 }), arms: ARMS_LOW };
const STEPPED_OUT: Pose = {
  ...STANDING,
  at: [-3, 85, -2],
  rightLeg: planted(0, 52, { heel: 30, turn: 20 }),
  arms: ARMS_UP,
};
const STEPPING_OUT: Pose = {
  ...STANDING,
  at: [-1, 90, -4],
  rightLeg: planted(0, 32, { heel: 18, on: 6 }),
  arms: ARMS_WIDE,
  passing: true,
};
const STEP_JACK = [{ ...STANDING, arms: ARMS_LOW }, STEPPING_OUT, STEPPED_OUT, STEPPING_OUT];

const SKATER_LANDING: Pose = {
  at: [-16, 75, 42],
  lean: 40,
  nod: -25,
  twist: -22,
  rightLeg: planted(0, 48),
  leftLeg: planted(-56, -70, { on: 6, heel: 60 }),
  leftArm: aim([35, -30], [55, -50]),
  rightArm: aim([-55, 25], [-35, 25]),
  hold: 0.08,
};
const SKATER_FLIGHT: Pose = {
  at: [-8, 98, 0],
  lean: 20,
  nod: -12,
  legs: planted(-10, 27, { on: 14, heel: 30 }),
  arms: aim([0, 20], [35, 10]),
  passing: true,
  airborne: true,
};

/** A low stance, `right` of the middle. The feet come together in a hop between stances. */
function shuffle(right: number, index: number): Pose {
  const hopping = index % 2 === 1;
  const [spread, on] = hopping ? [13, 5] : [33, 0];
  const footing = { on, heel: hopping ? 15 : 0, turn: 12 };
  return {
    at: [-15, hopping ? 81 : 72, right],
    lean: 30,
    nod: -22,
    rightLeg: planted(0, spread + right, footing),
    leftLeg: planted(0, spread - right, footing),
    arms: aim([10, 16], [95, 0]),
    seconds: 0.2,
    passing: true,
    airborne: true,
  };
}

const TOUCH_DOWN: Pose = {
  at: [-18, 49, -12],
  lean: 62,
  curl: 14,
  sideBend: -16,
  nod: -25,
  leftLeg: planted(0, 32, { turn: 20 }),
  rightLeg: planted(0, 58, { turn: 10 }),
  leftArm: swing([72, 14]),
  rightArm: swing([-10, 25], [60, 0]),
  seconds: 0.4,
  hold: 0.08,
};

/** Runs along the room, the way that `turn` faces. */
function dash(turn: number): Pose[] {
  return stride({ ...RUN, lean: 14 })
    .slice(2)
    .map((pose, moment) => ({
      ...relocated(pose, turn, (moment - 2.5) * 21 * cos(turn)),
      seconds: moment === 0 ? 0.4 : 0.11,
    }));
}

function skipping(degrees: number): Pose {
  const height = -cos(degrees);
  return {
    at: [0, 94.5 + height * (height > 0 ? 11 : 4)],
    legs: planted(0, 8, { heel: 20 + 8 * height, on: Math.max(0, 9 * height) }),
    arms: carry([15 + 3 * sin(degrees), -45 - 3 * height, 36], [-1, 0, 0]),
    loose: [10 + 78 * sin(degrees), 98 - 95 * height, 0],
    airborne: true,
  };
}

const whipping = (degrees: number): Limb => reach([36, waveHeight(degrees), 17], [-0.5, -1, 0.4]);

const SLED_GRIP: Vector = [102, 97, 22];
// prettier-ignore
const DRIVE: Gait = {
  seconds: 1.3,
  feet: [[4, 0, 20], [-14, 0, 25], [-32, 0, 35], [-50, 0, 45], [-68, 0, 58], [-62, 10, 70], [-26, 16, 55], [2, 10, 30]],
  hips: [75, 75.5, 77, 76.5],
  lean: 58,
  arms: reach(SLED_GRIP),
};

export const INTERVALS: Movements = {
  'jumping-jack': {
    poses: andBack(
      paced(0.25, [
        JACK_CLOSED,
        {
          at: [0, 100],
          legs: planted(0, 22, { heel: 25, on: 5 }),
          arms: ARMS_WIDE,
          passing: true,
          airborne: true,
        },
        { at: [-2, 85], legs: planted(0, 38, { heel: 6, turn: 18 }), arms: ARMS_UP },
      ]),
    ),
    view: [72, 8],
    still: 2,
  },
  'step-jack': {
    poses: paced(0.27, [...STEP_JACK, ...STEP_JACK.map(mirrored)]),
    view: [72, 8],
    still: 2,
  },
  'high-knees': { poses: twice(stride(onTheSpot([28, 42, 28], [12, 20, 32], 45))), still: 6 },
  'butt-kicks': {
    poses: twice(
      stride({ ...onTheSpot([-58, 82, 160], [-56, 28, 85], 26), seconds: 0.85, lean: 6 }),
    ),
    view: [-15, 8],
    still: 6,
  },
  'skater-jump': {
    poses: alternating(SKATER_FLIGHT, SKATER_LANDING, 0.34),
    view: [70, 10],
  },
  'lateral-shuffle': {
    poses: andBack([-44, -22, 0, 22, 44].map(shuffle)),
    view: [68, 10],
    still: 2,
  },
  sprint: {
    poses: twice(stride(SPRINT)),
    props: [passingLane(640, -90, 80)],
    view: [18, 8],
    still: 2,
  },
  'shuttle-run': {
    poses: [
      ...dash(0),
      relocated(TOUCH_DOWN, -90, 72),
      ...dash(-180),
      relocated(mirrored(TOUCH_DOWN), -90, -72),
    ],
    props: [cone(138, 24), cone(-138, 24)],
    view: [28, 14],
    still: 0,
  },
  'jump-rope': {
    poses: twice(cycle(0.67, skipping)),
    props: [jumpRope()],
    view: [55, 8],
    still: 0,
  },
  'battle-rope-waves': {
    poses: twice(
      cycle(0.67, (degrees) => ({
        at: [-16, 77],
        lean: 26,
        nod: -16,
        legs: planted(0, 22, { turn: 15 }),
        rightArm: whipping(degrees),
        leftArm: whipping(degrees + 180),
      })),
    ),
    props: [battleRopes(2)],
    view: [30, 12],
    still: 6,
  },
  'sled-push': {
    poses: allWith({ nod: -15 }, stride(DRIVE)),
    props: [sled(SLED_GRIP), passingLane(144, -80, 160)],
    view: [24, 12],
    still: 7,
  },
};
