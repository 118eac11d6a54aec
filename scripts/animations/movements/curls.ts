import { aim, type Pose, reach, type Side, swing } from '../figure/pose';
import { type Skeleton, skeletonOf } from '../figure/skeleton';
import { curlMachine, preacherBench } from '../kit/equipment/armMachines';
import { BAND_UNDER_FEET } from '../kit/equipment/bands';
import { barbell } from '../kit/equipment/barbells';
import { backedBench } from '../kit/equipment/benches';
import { cable, handleBar, stirrupCable } from '../kit/equipment/cables';
import { stool } from '../kit/equipment/furniture';
import { dumbbells, kettlebell } from '../kit/equipment/handWeights';
import { SUSPENSION_STRAPS } from '../kit/equipment/straps';
import { planted } from '../kit/feet';
import { SIDE_LYING } from '../kit/floorStances';
import { handAt, HANDS_ON_HIPS } from '../kit/hands';
import { onHeels } from '../kit/leaningStances';
import { betweenHands, underThigh } from '../kit/places';
import { traced, TRACED_PEAK, withArms } from '../kit/sequences';
import { SEATED, STAGGERED, STANDING } from '../kit/stances';
import { UPPER_BODY } from '../kit/views';
import type { Movements } from '../movement';
import { add, along, between, mix, ROOM, times, type Vector, within } from '../vector';

const CURL = withArms(STANDING, aim([2, 7], [6, 7]), aim([10, 6], [150, 2]));
/** A bar keeps the hands the same distance apart, and in front of the thighs. */
const barCurl = (top: number): Pose[] =>
  withArms(STANDING, aim([6, 4], [17, 4]), aim([12, 4], [top, 4]));

/** The palms face the thighs at the bottom, and have turned up by the time the forearm is level. */
function turningGrip(figure: Skeleton, side: Side): Vector {
  const { lower } = figure[side].arm;
  const outward = times(ROOM.right, figure[side].side);
  return between(lower.forward, outward, Math.min(1, 1 - lower.up[1]));
}

/** The bar lies on the biceps' side of hands that are palms up (1), and on the other if not (-1). */
const inPalms =
  (palms: 1 | -1) =>
  (figure: Skeleton): Vector =>
    along(betweenHands(figure), figure.right.arm.lower.forward, 2.5 * palms);

const ELBOW_IN_THIGH: Pose = {
  ...SEATED,
  lean: 46,
  legs: planted(40, 33, { turn: 28 }),
  leftArm: reach([33, 61, 27], [-0.5, 0.3, 1]),
};
const AT_PREACHER_PAD: Pose = { ...SEATED, lean: 10, legs: planted(42, 17), arms: aim(52, 66) };
const AT_MACHINE_PAD: Pose = { ...AT_PREACHER_PAD, lean: 5, arms: aim(64, 74) };

function wristHeldDown(share: number): Pose {
  const body: Pose = { ...STANDING, rightArm: aim([10, 0], [mix(32, 135, share), -22]) };
  const { end, lower } = skeletonOf(body).right.arm;
  const onWrist = add(end, within(lower, [6, 5, 0]));
  return { ...body, leftArm: handAt('left', onWrist, [0, -0.6, 1]) };
}

function legCurledUp(share: number): Pose {
  const body: Pose = {
    ...SEATED,
    lean: 16,
    twist: 14,
    rightLeg: planted(40, 30, { turn: 25 }),
    leftLeg: { ...aim([mix(94, 130, share), -4], 0), point: 15 },
    leftArm: reach([-4, 49, 22], [-1, 0, 0.4]),
  };
  return { ...body, rightArm: handAt('right', underThigh(body, 'left', 3), [-0.1, -0.6, 1]) };
}

const BEHIND_LOWER_THIGH: Vector = [30, 19, 3];
const CURLED_ON_SIDE: Pose = {
  ...SIDE_LYING,
  curl: 10,
  rightLeg: swing([108, 0], [10, -4]),
  leftLeg: swing([70, -2], [-10, -6]),
  rightArm: reach(BEHIND_LOWER_THIGH, [1, -0.8, 0.4]),
  leftArm: HANDS_ON_HIPS,
};

export const CURLS: Movements = {
  'barbell-curl': { poses: barCurl(152), props: [barbell(15, inPalms(1))], view: [52, 10] },
  'reverse-barbell-curl': {
    poses: barCurl(132),
    props: [barbell(11, inPalms(-1))],
    view: [52, 10],
  },
  'dumbbell-curl': { poses: CURL, props: [dumbbells(turningGrip)] },
  'hammer-curl': {
    poses: withArms(STANDING, aim([2, 7], [6, 7]), aim([8, 6], [135, 2])),
    props: [dumbbells('hammer')],
  },
  'incline-dumbbell-curl': {
    poses: withArms({ ...SEATED, lean: -36 }, aim([-2, 12], [2, 12]), aim([0, 12], [138, 10])),
    props: [backedBench(36), dumbbells()],
    view: [24, 12],
  },
  'concentration-curl': {
    poses: withArms(ELBOW_IN_THIGH, aim([-2, -8], [6, -14]), aim([-2, -8], [128, -32])),
    props: [stool(), dumbbells([0.4, 0, 1], ['right'])],
    view: [62, 8],
    side: 'right',
  },
  'preacher-curl': {
    poses: [AT_PREACHER_PAD, { ...AT_PREACHER_PAD, arms: aim(52, 176) }],
    props: [preacherBench(AT_PREACHER_PAD), barbell(11, betweenHands, 62)],
    view: [36, 20],
    still: 0,
  },
  'machine-biceps-curl': {
    poses: [AT_MACHINE_PAD, { ...AT_MACHINE_PAD, arms: aim(64, 186) }],
    props: curlMachine(AT_MACHINE_PAD),
    view: [30, 18],
  },
  'cable-curl': { poses: barCurl(145), props: [cable([62, 14, 0], [betweenHands]), handleBar()] },
  'behind-the-body-cable-curl': {
    poses: withArms(
      { ...STAGGERED, lean: 8, leftArm: HANDS_ON_HIPS },
      aim([-32, 8], [-28, 6]),
      aim([-22, 8], [122, 4]),
    ),
    props: stirrupCable([-80, 14, 26]),
    view: [22, 10],
    side: 'right',
  },
  'band-curl': { poses: CURL, props: [BAND_UNDER_FEET] },
  'kettlebell-horn-curl': {
    poses: withArms(STANDING, aim([10, 0], [30, -20]), aim([34, 0], [160, -20])),
    props: [kettlebell()],
  },
  'suspension-curl': {
    poses: [onHeels(40, aim([119, 0], [123, 0])), onHeels(20, aim([104, 4], [222, -4]))],
    props: [SUSPENSION_STRAPS],
    view: [28, 10],
  },
  'self-resisted-curl': {
    poses: traced(wristHeldDown),
    view: [42, 10],
    still: TRACED_PEAK / 2,
    side: 'right',
    closeUp: UPPER_BODY,
  },
  'leg-resisted-curl': {
    poses: traced(legCurledUp),
    props: [stool()],
    view: [62, 12],
    still: TRACED_PEAK,
    side: 'right',
  },
  'side-lying-biceps-lift': {
    poses: [
      CURLED_ON_SIDE,
      {
        ...CURLED_ON_SIDE,
        curl: 20,
        sideBend: -36,
        headTilt: 0,
        rightArm: reach(BEHIND_LOWER_THIGH, [0.25, -1, 0.3]),
        hold: 0.3,
      },
    ],
    view: [108, 26],
    side: 'right',
  },
};
