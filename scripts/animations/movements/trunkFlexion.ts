import { aim, carry, type Pose, reach } from '../figure/pose';
import { stabilityBall } from '../kit/equipment/balls';
import { DECLINE_BENCH } from '../kit/equipment/benches';
import { cable } from '../kit/equipment/cables';
import { chair } from '../kit/equipment/furniture';
import { CRUNCH_MACHINE } from '../kit/equipment/trunkMachines';
import { planted, shinDown, straightLeg } from '../kit/feet';
import { KNEES_UP, SUPINE } from '../kit/floorStances';
import { ARMS_CROSSED, HANDS_BY_EARS } from '../kit/hands';
import { andBack, held, paced, passing } from '../kit/sequences';
import { DECLINED, SEATED } from '../kit/stances';
import { UPPER_BODY } from '../kit/views';
import type { Movements } from '../movement';

const FROM_ABOVE = [16, 24] as const;

const CRUNCH: Pose = { ...KNEES_UP, arms: HANDS_BY_EARS };
const SIT_UP: Pose = { ...KNEES_UP, legs: planted(56, 12), arms: ARMS_CROSSED };
const CURL_UP: Pose = {
  ...SUPINE,
  leftLeg: planted(48, 12),
  arms: reach([-15, 4, 9], [0, 0, 1]),
};
const LEGS_UP: Pose = { ...SUPINE, legs: aim([176, -1]), arms: aim([172, -3]) };
const HEAD_DOWN: Pose = { ...DECLINED, arms: ARMS_CROSSED };
const ON_BALL: Pose = { at: [26, 60], lean: -62, legs: planted(72, 18), arms: HANDS_BY_EARS };
const UNDER_PULLEY: Pose = {
  at: [-8, 47.7],
  legs: shinDown(11),
  arms: carry([9, 20, 11], [1, -0.5, 0.15]),
};
const IN_MACHINE: Pose = { ...SEATED, arms: carry([24, -3, 17], [0, -1, 0.8]) };
const HANDS_ON_WAIST: Pose = { ...SEATED, arms: carry([3, -33, 17], [-0.6, 0, 1]) };

export const TRUNK_FLEXION: Movements = {
  crunch: { poses: [CRUNCH, { ...CRUNCH, curl: 42, nod: 8, hold: 0.2 }], view: FROM_ABOVE },
  'sit-up': {
    poses: andBack(
      paced(0.65, [
        SIT_UP,
        passing({ ...SIT_UP, lean: -76, curl: 42, nod: 10 }),
        {
          ...SIT_UP,
          lean: -22,
          curl: 34,
        },
      ]),
    ),
    view: [22, 18],
    still: 2,
  },
  'mcgill-curl-up': {
    poses: [CURL_UP, held({ ...CURL_UP, curl: 17, seconds: 0.8 })],
    view: FROM_ABOVE,
  },
  'v-up': {
    poses: [
      { ...SUPINE, legs: straightLeg(89), arms: aim([268, 4]) },
      { ...SUPINE, lean: -48, curl: 26, legs: straightLeg(148), arms: aim([124, -5]) },
    ],
    view: [14, 16],
  },
  'toe-reach-crunch': {
    poses: [LEGS_UP, { ...LEGS_UP, lean: -86, curl: 48, hunch: 4, arms: aim([146, -7]) }],
    view: [4, 18],
  },
  'decline-sit-up': {
    poses: andBack(
      paced(0.7, [
        HEAD_DOWN,
        passing({ ...HEAD_DOWN, lean: -88, curl: 42 }),
        {
          ...HEAD_DOWN,
          lean: -22,
          curl: 28,
        },
      ]),
    ),
    props: [DECLINE_BENCH],
    view: [16, 16],
  },
  'stability-ball-crunch': {
    poses: [-32, 24].map((curl) => ({ ...ON_BALL, curl })),
    props: [stabilityBall(0)],
    view: [24, 16],
  },
  'cable-crunch': {
    poses: [
      { ...UNDER_PULLEY, lean: 24 },
      { ...UNDER_PULLEY, lean: 42, curl: 72, nod: 8 },
    ],
    props: [cable([66, 180, 0], ['leftHand', 'rightHand'], [92, 0])],
    view: [18, 8],
  },
  'machine-crunch': {
    poses: [IN_MACHINE, { ...IN_MACHINE, lean: 6, curl: 52 }],
    props: [CRUNCH_MACHINE],
    view: [26, 8],
    still: 0,
  },
  'seated-abdominal-brace': {
    poses: [
      { ...HANDS_ON_WAIST, lean: -5, curl: 18, breath: 4, hold: 0.3 },
      { ...HANDS_ON_WAIST, breath: -0.5, hold: 2 },
    ],
    props: [chair(2)],
    view: [48, 12],
    closeUp: UPPER_BODY,
  },
};
