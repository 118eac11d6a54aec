import { aim, carry, type Limb, type Pose, reach, swing } from '../figure/pose';
import { skeletonOf } from '../figure/skeleton';
import { band, BAND_UNDER_FEET } from '../kit/equipment/bands';
import { barbell } from '../kit/equipment/barbells';
import { inclineBenchUnder } from '../kit/equipment/benches';
import { cable, twinCables } from '../kit/equipment/cables';
import { LATERAL_RAISE_MACHINE, REVERSE_PEC_DECK } from '../kit/equipment/chestAndShoulderMachines';
import { sideWall } from '../kit/equipment/furniture';
import { dumbbells } from '../kit/equipment/handWeights';
import { planted } from '../kit/feet';
import { SIDE_LYING_KNEES_BENT } from '../kit/floorStances';
import { HANDS_ON_HIPS } from '../kit/hands';
import { withArms, withRightArm } from '../kit/sequences';
import { reclined, STANDING } from '../kit/stances';
import { UPPER_BODY } from '../kit/views';
import type { Movements } from '../movement';
import { add, between, ROOM } from '../vector';

const FRONT_VIEW = [72, 8] as const;

const AT_SIDES = aim([2, 10], [14, 8]);
const RAISED_SIDEWAYS = aim([20, 87], [62, 73]);
const OPENED_BACK = aim([90, 92], [90, 78]);

const HINGED: Pose = { at: [-18, 86], lean: 72, nod: -10, legs: planted(0, 13) };
const CHEST_ON_INCLINE: Pose = { at: [0, 76], lean: 52, legs: planted(-64, 17, { heel: 45 }) };

/** The left hand lies on top of the right forearm. */
function resisted(rightArm: Limb): Pose {
  const pose: Pose = { ...STANDING, hunch: 3, rightArm };
  const { rightElbow, rightHand } = skeletonOf(pose);
  const [x, y, z] = add(between(rightElbow, rightHand, 0.7), [0, 5, 0]);
  return { ...pose, leftArm: reach([x, y, -z], [0.6, -1, 0.5]), seconds: 1.4 };
}

export const SHOULDERS: Movements = {
  'dumbbell-lateral-raise': {
    poses: withArms(STANDING, AT_SIDES, RAISED_SIDEWAYS),
    props: [dumbbells(ROOM.forward)],
    view: FRONT_VIEW,
  },
  'cable-lateral-raise': {
    poses: withRightArm(
      { ...STANDING, leftArm: HANDS_ON_HIPS },
      aim([20, -12], [30, -26]),
      RAISED_SIDEWAYS,
    ),
    props: [cable([24, 14, -58], ['rightHand'], [24, -80])],
    view: [78, 8],
    side: 'right',
  },
  'machine-lateral-raise': {
    poses: withArms(reclined(0), aim([0, 10], 90), aim([0, 86], 90)),
    props: [LATERAL_RAISE_MACHINE],
    view: [66, 10],
  },
  'band-lateral-raise': {
    poses: withArms(STANDING, AT_SIDES, RAISED_SIDEWAYS),
    props: [BAND_UNDER_FEET],
    view: FRONT_VIEW,
  },
  'dumbbell-front-raise': {
    poses: withArms(STANDING, aim([12, 3], [20, 1]), aim([103, 4], [111, 2])),
    props: [dumbbells()],
    view: [42, 10],
  },
  'barbell-upright-row': {
    poses: withArms(
      STANDING,
      carry([14, -60, 20], [-0.4, 0, 1]),
      carry([16, -18, 20], [0, 0.35, 1]),
    ),
    props: [barbell()],
    view: [64, 8],
  },
  'wall-lateral-press': {
    poses: [
      { ...STANDING, rightArm: aim([0, 5], [12, 2]), seconds: 0.8 },
      { ...STANDING, rightArm: aim([0, 28], 90), seconds: 0.8, hold: 1.6 },
    ],
    props: [sideWall(37)],
    view: [104, 8],
    side: 'right',
    closeUp: UPPER_BODY,
  },
  'self-resisted-lateral-raise': {
    poses: [resisted(aim([20, 8], [88, -42])), resisted(aim([62, 64], [70, -34]))],
    view: [84, 14],
    side: 'right',
    closeUp: UPPER_BODY,
  },
  'dumbbell-reverse-fly': {
    poses: withArms(HINGED, aim([0, 2], [0, -14]), aim([0, 92], [0, 72])),
    props: [dumbbells(ROOM.forward)],
    view: [52, 20],
  },
  'reverse-pec-deck': {
    poses: withArms(reclined(0), aim([90, 4], [90, -10]), OPENED_BACK),
    props: [REVERSE_PEC_DECK],
    view: [-56, 18],
  },
  'cable-reverse-fly': {
    poses: [
      { ...STANDING, leftArm: aim([84, -16], [84, -38]), rightArm: aim([96, -16], [96, -38]) },
      { ...STANDING, arms: OPENED_BACK },
    ],
    props: twinCables([78, 143, 60], true),
    view: [-72, 24],
  },
  'incline-dumbbell-y-raise': {
    poses: withArms(CHEST_ON_INCLINE, aim([4, 8], [8, 8]), aim([128, 36], [132, 36])),
    props: [inclineBenchUnder(CHEST_ON_INCLINE), dumbbells('hammer')],
    view: [-36, 20],
  },
  'band-external-rotation': {
    poses: withArms(STANDING, aim([2, 4], [90, -10]), aim([2, 4], [90, 62])),
    props: [band('leftHand', 'rightHand')],
    view: [68, 16],
    closeUp: UPPER_BODY,
  },
  'side-lying-external-rotation': {
    poses: [-42, 72].map((out) => ({
      ...SIDE_LYING_KNEES_BENT,
      rightArm: swing([150, 8], [250, -30]),
      leftArm: swing([6, 2], [90, out]),
    })),
    props: [dumbbells(({ chest }) => chest.up, ['left'])],
    view: [66, 18],
    side: 'left',
  },
};
