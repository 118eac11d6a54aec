import { carry, cycle, type Pose, swing } from '../figure/pose';
import { band } from '../kit/equipment/bands';
import { chair, sideWall } from '../kit/equipment/furniture';
import { bentThrough } from '../kit/hands';
import { shoulderRoll } from '../kit/jointCircles';
import { andBack, paced, stretch } from '../kit/sequences';
import { SEATED, STANDING } from '../kit/stances';
import { HEAD_AND_SHOULDERS, UPPER_BODY } from '../kit/views';
import type { Movements } from '../movement';
import { cos, sin } from '../vector';

const FOREARM_ON_WALL: Pose = {
  ...STANDING,
  leftArm: { ...bentThrough([-8, 140, 45], [-8, 173, 45]), fingers: [0, 1, 0] },
};

const ELBOWS_BACK = [-1, 0, 0.6] as const;

const HAND_BEHIND_NECK: Pose = {
  ...STANDING,
  shrug: 3,
  nod: 10,
  rightArm: carry([-12, 8, 8], [0.5, 1, 0.3]),
  leftArm: carry([12, 33, -12], [0.6, 0.5, 1]),
};

/** Two rounds, which grow. */
function armCircle(degrees: number): Pose {
  const radius = 7 + degrees / 22;
  const out = 19 + Math.sqrt(61.8 ** 2 - radius ** 2);
  const hand = [radius * sin(2 * degrees), radius * cos(2 * degrees), out] as const;
  return { ...STANDING, arms: carry(hand, [-1, -0.3, 0]) };
}

const bandAt = (pitch: number, out: number): Pose => ({ ...STANDING, arms: swing([pitch, out]) });

export const UPPER_STRETCHES: Movements = {
  'wall-chest-stretch': {
    poses: stretch(
      { ...FOREARM_ON_WALL, at: [0, 92.6, 2], turn: 12 },
      { ...FOREARM_ON_WALL, at: [1, 92.4, -5], turn: -20, twist: -20, headTurn: -30 },
    ),
    props: [sideWall(-49)],
    view: [72, 8],
    working: ['chest'],
    side: 'left',
  },
  'clasped-hands-chest-opener': {
    poses: stretch(
      { ...STANDING, hunch: 1, arms: carry([-17, -50, 3], ELBOWS_BACK) },
      { ...STANDING, hunch: -4, curl: -7, arms: carry([-36, -50, 3], ELBOWS_BACK) },
    ),
    view: [6, 8],
    closeUp: UPPER_BODY,
  },
  'cross-body-shoulder-stretch': {
    poses: stretch(
      { ...STANDING, rightArm: swing([88, 0]) },
      {
        ...STANDING,
        hunch: 3,
        rightArm: carry([44, -4, -25], [0, -1, 0.3]),
        leftArm: carry([36, 2, 4], [0.3, -1, 0.2]),
        seconds: 0.8,
      },
      {
        ...STANDING,
        hunch: 6,
        rightArm: carry([28, -3, -38], [1, -0.4, 0.3]),
        leftArm: carry([25, 8, 3], [0.5, -1, 0]),
        seconds: 0.6,
      },
    ),
    view: [62, 14],
    still: 2,
    side: 'right',
    closeUp: UPPER_BODY,
  },
  'overhead-triceps-stretch': {
    poses: stretch(
      {
        ...STANDING,
        rightArm: carry([6, 60, 19], [1, 0, 0.3]),
        leftArm: carry([26, 4, 10], [0.2, -1, 0.6]),
      },
      { ...HAND_BEHIND_NECK, seconds: 0.9 },
      {
        ...HAND_BEHIND_NECK,
        nod: 16,
        rightArm: carry([-14, 3, 3], [0.1, 1, -0.05]),
        leftArm: carry([-3, 35, -11], [0.3, 0.6, 1]),
        seconds: 0.6,
      },
    ),
    view: [76, 8],
    still: 2,
    side: 'right',
    closeUp: UPPER_BODY,
  },
  'arm-circle': {
    poses: andBack(cycle(1.7, armCircle)),
    view: [58, 10],
    still: 12,
  },
  'shoulder-roll': {
    poses: shoulderRoll(2.2, STANDING),
    view: [36, 8],
    still: 6,
    working: ['shoulders', 'traps'],
    closeUp: HEAD_AND_SHOULDERS,
  },
  'band-pass-through': {
    poses: andBack(
      paced(0.85, [bandAt(20, 34), { ...bandAt(175, 38), passing: true }, bandAt(335, 42)]),
    ),
    props: [band('leftHand', 'rightHand')],
    view: [48, 8],
  },
  'neck-side-stretch': {
    poses: stretch(SEATED, { ...SEATED, headTilt: 36, shrug: -2 }),
    props: [chair()],
    view: [80, 6],
    working: ['neck', 'traps'],
    closeUp: HEAD_AND_SHOULDERS,
  },
  'chin-tuck': {
    poses: stretch({ ...SEATED, chin: 6, nod: -6 }, { ...SEATED, chin: -2.5, nod: 6, hold: 1 }),
    props: [chair()],
    view: [4, 4],
    working: ['neck'],
    closeUp: HEAD_AND_SHOULDERS,
  },
  'wrist-flexor-stretch': {
    poses: stretch(
      {
        ...STANDING,
        rightArm: { ...carry([59, -4, 2], [0, -1, 0]), fingers: [1, 0, 0] },
        leftArm: carry([36, -22, 8], [0, -1, 0.6]),
      },
      {
        ...STANDING,
        rightArm: { ...carry([59, -4, 2], [0, -1, 0]), fingers: [-0.1, -1, 0] },
        leftArm: carry([58, -15, 2], [0, -1, 0.6]),
      },
    ),
    view: [22, 8],
    side: 'right',
    closeUp: { joints: ['head', 'rightElbow', 'rightFingers'], margin: 20 },
  },
};
