import { aim, type Limb, type Pose, reach, swing } from '../figure/pose';
import { foamRoller } from '../kit/equipment/conditioningGear';
import { chair } from '../kit/equipment/furniture';
import { planted } from '../kit/feet';
import { ALL_FOURS, KNEES_UP, PRONE, SIDE_LYING } from '../kit/floorStances';
import { ARMS_CROSSED, HANDS_BEHIND_HEAD, HANDS_ON_HIPS, palm } from '../kit/hands';
import { paced, stretch } from '../kit/sequences';
import { SEATED } from '../kit/stances';
import type { Movements } from '../movement';

const ON_HEELS: Pose = {
  at: [-38.5, 24.5],
  legs: { ...aim([63, 12], [-90, -10]), point: 75 },
  arms: reach([-14, 26, 17]),
};

const HANDS_BY_CHEST: Pose = { ...PRONE, arms: palm(42, 26, 0, [-1, 0.8, 0.3]) };

const BOOK_CLOSED: Pose = {
  ...SIDE_LYING,
  at: [0, 18.5],
  rightLeg: swing([82, 0], [-8, -12]),
  leftLeg: swing([82, -8], [-8, -10]),
  rightArm: aim(88),
  leftArm: swing([90, -28]),
};

const ARMS_WIDE: Pose = { ...KNEES_UP, arms: aim([0, 84]) };

const HUGGING: Pose = {
  ...KNEES_UP,
  legs: { ...aim([212, 6], [84, 2]), point: 25 },
  arms: reach([-12, 42, 17], [0, -0.4, 1]),
};
const ROCKED_BACK: Pose = {
  ...HUGGING,
  at: [-1, 16],
  lean: -106,
  curl: 22,
  nod: -6,
  legs: { ...aim([234, 7], [100, 2]), point: 25 },
  arms: reach([-22, 44, 18], [0, -0.4, 1]),
};

const TILTING: Pose = { ...KNEES_UP, pin: 'shoulders', at: [-50, 11], arms: ARMS_CROSSED };

const REACHING_UP: Pose = {
  at: [0, 92.5],
  legs: planted(0, 14),
  leftArm: HANDS_ON_HIPS,
  rightArm: swing([176, 6], [184, -4]),
};

const SEATED_HUG: Pose = { ...SEATED, arms: ARMS_CROSSED };

const ROLLER_RADIUS = 7.5;

/** The roller travels half as far as the back that rolls over it. */
const rolledBy = (distance: number): Pose => ({
  at: [-distance, 26],
  lean: -92,
  curl: 12,
  nod: 12,
  legs: planted(38, 12),
  arms: HANDS_BEHIND_HEAD,
  loose: [-43 - distance / 2, ROLLER_RADIUS, 0],
});

const tuckedToes = (heel: number): Limb => planted(-57, 10, { heel, turn: 0 });

export const SPINE_STRETCHES: Movements = {
  'cat-cow': {
    poses: paced(1.3, [
      { ...ALL_FOURS, lean: 102, curl: -52, nod: -18, hold: 0.3 },
      { ...ALL_FOURS, lean: 38, curl: 68, nod: 30, hold: 0.3 },
    ]),
    view: [8, 12],
  },
  'childs-pose': {
    poses: stretch(ON_HEELS, {
      ...ON_HEELS,
      lean: 72,
      curl: 42,
      nod: -4,
      arms: palm(67, 21, 0, [0, 0.3, 1]),
      seconds: 1,
    }),
    view: [10, 18],
  },
  'cobra-stretch': {
    poses: stretch(HANDS_BY_CHEST, { ...HANDS_BY_CHEST, lean: 72, curl: -52, nod: -8 }),
    view: [26, 14],
  },
  'downward-dog': {
    poses: stretch(
      { at: [3, 49], lean: 78, legs: tuckedToes(80), arms: palm(58, 20) },
      { at: [-14, 86], lean: 139, legs: tuckedToes(14), arms: palm(58, 20), seconds: 1 },
    ),
    view: [-12, 8],
  },
  'open-book': {
    poses: paced(1.5, [
      { ...BOOK_CLOSED, hold: 0.2 },
      {
        ...BOOK_CLOSED,
        twist: 66,
        headTurn: 30,
        rightArm: aim(78),
        leftArm: swing([90, 118]),
        hold: 0.5,
      },
    ]),
    view: [30, 42],
    side: 'left',
  },
  'supine-spinal-twist': {
    poses: stretch(ARMS_WIDE, {
      ...ARMS_WIDE,
      at: [0, 17],
      lean: -95,
      roll: -68,
      twist: 68,
      headTurn: 30,
      rightLeg: swing([72, 14], [-22, -2]),
      leftLeg: swing([72, -24], [-22, -4]),
      seconds: 1,
    }),
    view: [48, 38],
  },
  'knees-to-chest-stretch': {
    poses: paced(0.6, [
      { ...KNEES_UP, arms: reach([0, 28, 20], [0, -0.2, 1]), seconds: 0.9, hold: 0.2 },
      { ...HUGGING, seconds: 0.9 },
      ROCKED_BACK,
      HUGGING,
      { ...ROCKED_BACK, hold: 0.4 },
    ]),
    view: [14, 12],
    still: 2,
  },
  'pelvic-tilt': {
    poses: [
      { ...TILTING, lean: -70, curl: -35, nod: 24, hold: 0.3 },
      { ...TILTING, lean: -100, curl: 15, nod: -8, hold: 0.8 },
    ],
    view: [4, 6],
  },
  'standing-side-stretch': {
    poses: stretch(REACHING_UP, {
      ...REACHING_UP,
      at: [0, 91.8, 6],
      tilt: -6,
      sideBend: -32,
      rightArm: swing([176, -4], [184, -30]),
    }),
    view: [80, 6],
    working: ['obliques', 'back'],
    side: 'right',
  },
  'seated-upper-back-stretch': {
    poses: stretch(SEATED_HUG, { ...SEATED_HUG, lean: -6, curl: 48, hunch: 6, nod: 18 }),
    props: [chair(-6)],
    view: [-30, 16],
    working: ['back', 'traps'],
  },
  'foam-roll-upper-back': {
    poses: [
      { ...rolledBy(0), at: [-2, 11], lean: -66, curl: 0, seconds: 0.6, hold: 0.2 },
      { ...rolledBy(0), seconds: 0.6 },
      rolledBy(26),
      rolledBy(0),
    ],
    props: [foamRoller(ROLLER_RADIUS)],
    view: [-6, 4],
  },
};
