import { aim, carry, type Limb, mirrored, type Pose, reach, swing } from '../figure/pose';
import { skeletonOf } from '../figure/skeleton';
import { ROLLING_BALL, STABILITY_BALL_RADIUS } from '../kit/equipment/balls';
import { AB_WHEEL, AB_WHEEL_RADIUS } from '../kit/equipment/conditioningGear';
import { straps } from '../kit/equipment/straps';
import { planted, straightLeg } from '../kit/feet';
import { palm } from '../kit/hands';
import { plank } from '../kit/leaningStances';
import { alternating, andBack, held, paced, passing } from '../kit/sequences';
import type { Movements } from '../movement';
import { cos, sin } from '../vector';

/** Low, since the stomach of someone face down hides from above. */
const LOW_VIEW = [20, 7] as const;

/** The height of the shoulders over upright upper arms, with the elbows on the floor. */
const ON_ELBOWS = 34;

/** A forearm on the floor, with the elbow at `forward`. */
const forearm = (forward: number): Limb => reach([forward + 31.5, 4, 14], [-0.3, -1, 0]);

function toesAt(forward: number, lifted = 0): Limb {
  return planted(forward - 15, 9, { heel: 80, turn: 0, on: lifted, knee: [0.4, -1, 0] });
}

/** From kneeling with the toes at `start`, one foot and then the other steps back to 0. */
function stepBack(kneeling: Pose, straight: Pose, start: number): Pose[] {
  const stepping = toesAt(start / 2, 6);
  return andBack(
    paced(0.3, [
      { ...kneeling, legs: toesAt(start), hold: 0.3 },
      passing({ ...kneeling, leftLeg: toesAt(start), rightLeg: stepping }),
      { ...kneeling, leftLeg: toesAt(start), rightLeg: toesAt(0) },
      passing({ ...kneeling, leftLeg: stepping, rightLeg: toesAt(0) }),
      held({ ...straight, legs: toesAt(0) }),
    ]),
  );
}

const FOREARM_PLANK: Pose = {
  pin: 'shoulders',
  at: [137, ON_ELBOWS],
  lean: 83.5,
  arms: forearm(137),
  legs: toesAt(0),
};
const HIGH_PLANK: Pose = { pin: 'shoulders', at: [129, 64], lean: 71, arms: palm(129, 19) };

/** On the forearms, with the thighs `slope` degrees from upright and the shoulders at 0. */
function onKnees(slope: number): Pose {
  const rise = ON_ELBOWS - 5.5 - 43 * cos(slope);
  const lean = (Math.acos(rise / 50) * 180) / Math.PI;
  return {
    pin: 'rightKnee',
    at: [-50 * sin(lean) - 43 * sin(slope), 5.5],
    lean,
    legs: { ...aim(-slope, -92), point: 70 },
    arms: forearm(0),
  };
}

const WIDE_PLANK: Pose = { ...plank(70.6, palm(126, 18)), legs: swing([0, 11]) };
const TAP: Pose = { ...WIDE_PLANK, rightArm: carry([10, -1, -14], [0.7, -1, 0.3]) };

const DOWN = plank(83.4, forearm(137));
const RIGHT_HAND_DOWN: Pose = { ...plank(80, forearm(137)), twist: -24, rightArm: palm(131, 22) };
const UP = plank(71.2, palm(131, 22));
const UP_AND_DOWN = [DOWN, RIGHT_HAND_DOWN, UP, mirrored(RIGHT_HAND_DOWN)];

const BEAR: Pose = { ...HIGH_PLANK, lean: 72, legs: toesAt(38) };

const PROPPED: Pose = {
  at: [0, 11],
  lean: -26,
  arms: palm(-38, 24, 0, [-1, 0, 0.2]),
  legs: { ...reach([84.5, 7, 8], [0, 1, 0]), point: 25 },
};

/** The wheel is as far forward as straight arms put it. */
function rollout(slope: number, lean: number): Pose {
  const body: Pose = {
    pin: 'rightKnee',
    at: [0, 5.5],
    lean,
    legs: { ...aim(-slope, -92), point: 70 },
  };
  const [forward, up] = skeletonOf(body).shoulders;
  const ahead = Math.sqrt(61.3 ** 2 - (up - AB_WHEEL_RADIUS) ** 2);
  return { ...body, arms: reach([forward + ahead, AB_WHEEL_RADIUS, 13]) };
}

function feetRaised(lean: number, legs: Limb): Pose {
  return { pin: 'shoulders', at: [0, 64], lean, arms: palm(0, 21), legs };
}

function pike(lean: number, legs: number, ball: number): Pose {
  const pose = feetRaised(lean, { ...straightLeg(legs), point: 60 });
  return { ...pose, loose: [ball, STABILITY_BALL_RADIUS, 0] };
}

export const PLANKS: Movements = {
  plank: {
    poses: stepBack({ ...FOREARM_PLANK, at: [135, ON_ELBOWS], lean: 97 }, FOREARM_PLANK, 17),
    view: LOW_VIEW,
    still: 4,
  },
  'knee-plank': {
    poses: andBack(paced(0.55, [onKnees(15), passing(onKnees(48)), held(onKnees(72))])),
    view: LOW_VIEW,
    still: 2,
  },
  'high-plank': {
    poses: stepBack({ ...HIGH_PLANK, at: [127, 64], lean: 73 }, HIGH_PLANK, 36),
    view: LOW_VIEW,
    still: 4,
  },
  'long-lever-plank': {
    poses: andBack(
      paced(0.4, [
        { ...FOREARM_PLANK, hold: 0.4 },
        passing({
          ...FOREARM_PLANK,
          at: [131, 33.5],
          leftLeg: toesAt(-5),
          rightLeg: toesAt(-7, 6),
        }),
        passing({
          ...FOREARM_PLANK,
          at: [124, 31],
          leftLeg: toesAt(-12, 6),
          rightLeg: toesAt(-13),
        }),
        held({ ...FOREARM_PLANK, at: [118, 27.5], lean: 84, curl: 5, legs: toesAt(-20) }),
      ]),
    ),
    view: LOW_VIEW,
    still: 3,
  },
  'plank-shoulder-tap': { poses: alternating(WIDE_PLANK, TAP, 0.5), view: [42, 7] },
  'plank-up-down': {
    poses: paced(0.5, [...UP_AND_DOWN, ...UP_AND_DOWN.map(mirrored)]),
    view: [32, 8],
  },
  'bear-hold': { poses: [BEAR, held({ ...BEAR, lean: 84, seconds: 0.8 })], view: LOW_VIEW },
  'reverse-plank': {
    poses: [
      PROPPED,
      held({
        ...PROPPED,
        at: [7.5, 42],
        lean: -65,
        legs: { ...reach([84.5, 7, 8], [0, 1, 0]), point: 45 },
      }),
    ],
    view: [24, 18],
  },
  'ab-wheel-rollout': {
    poses: andBack(paced(0.65, [rollout(4, 63), passing(rollout(36, 70)), rollout(66, 75)])),
    props: [AB_WHEEL],
    view: LOW_VIEW,
    still: 2,
  },
  'stability-ball-pike': {
    poses: andBack(
      paced(0.6, [pike(92, -90, -116), passing(pike(126, -71, -110)), pike(158, -63, -99)]),
    ),
    props: [ROLLING_BALL],
    view: LOW_VIEW,
    still: 2,
  },
  'suspension-knee-tuck': {
    poses: [
      feetRaised(81, { ...reach([-132.5, 42, 9], [0.3, -1, 0]), point: 40 }),
      feetRaised(106, { ...reach([-68, 56, 9], [1, -1, 0]), point: 40 }),
    ],
    props: [straps([-122, 160, 0], ['leftAnkle', 'rightAnkle'])],
    view: LOW_VIEW,
  },
};
