import type { View } from '../drawing/camera';
import { aim, type Pose, reach, swing } from '../figure/pose';
import { chair } from '../kit/equipment/furniture';
import { uprightDumbbell } from '../kit/equipment/handWeights';
import { kneesApart, thighMachine } from '../kit/equipment/hipMachines';
import { lifted, planted } from '../kit/feet';
import { SIDE_LYING } from '../kit/floorStances';
import { ARMS_FORWARD, HANDS_AT_CHEST, HANDS_ON_HIPS, palm } from '../kit/hands';
import { movedRight } from '../kit/relocating';
import { allWith, andBack } from '../kit/sequences';
import { STANDING } from '../kit/stances';
import type { Movements } from '../movement';

const FROM_THE_FRONT: View = [74, 10];

const SUMO_TOP: Pose = { at: [0, 86.5], lean: 2, legs: planted(0, 40, { turn: 48 }) };
const SUMO_BOTTOM: Pose = { ...SUMO_TOP, at: [-12, 50], lean: 18, nod: -10 };

const STEPPED_OUT = { leftLeg: planted(0), rightLeg: planted(0, 82, { turn: 15 }) };
const VERY_WIDE = planted(0, 52, { turn: 28 });

const TOP_FOOT_IN_FRONT: Pose = {
  ...SIDE_LYING,
  leftLeg: planted(26, 44, { turn: 40, knee: [0.3, 1, 0] }),
  rightArm: reach([26, 5, 72], [-0.4, 0, 1]),
  leftArm: palm(28, -40, 0, [0, 0.4, 1]),
};

const TOP_LEG_ON_SEAT: Pose = {
  pin: 'rightShoulder',
  at: [0, 34, 50],
  rightArm: aim(0, 90),
  leftArm: HANDS_ON_HIPS,
  leftLeg: reach([0, 50, 84], [1, 0.3, 0]),
};

export const INNER_THIGHS: Movements = {
  'sumo-squat': {
    poses: allWith({ arms: HANDS_AT_CHEST }, [SUMO_TOP, SUMO_BOTTOM]),
    view: FROM_THE_FRONT,
  },
  'dumbbell-sumo-squat': {
    poses: [
      { ...SUMO_TOP, arms: aim([15, -15]) },
      { ...SUMO_BOTTOM, lean: 26, arms: aim([2, -15]) },
    ],
    props: [uprightDumbbell()],
    view: FROM_THE_FRONT,
  },
  'lateral-lunge': {
    poses: andBack(
      allWith({ arms: HANDS_AT_CHEST }, [
        { ...STANDING, hold: 0.15 },
        {
          ...STANDING,
          at: [-1, 90, 12],
          lean: 5,
          rightLeg: lifted(2, 20, 5, 46),
          seconds: 0.35,
          passing: true,
        },
        { ...STEPPED_OUT, at: [-7, 81, 39], lean: 14, seconds: 0.3, passing: true },
        { ...STEPPED_OUT, at: [-24, 56, 63.5], lean: 40, nod: -22, seconds: 0.65 },
      ]),
    ),
    view: FROM_THE_FRONT,
    still: 3,
  },
  'cossack-squat': {
    poses: [
      { at: [0, 80.5], lean: 4, legs: VERY_WIDE, arms: aim([35, 0], [100, -20]) },
      {
        at: [-17, 32, 36.5],
        lean: 32,
        nod: -18,
        rightLeg: VERY_WIDE,
        leftLeg: planted(0, 54, { heel: -65, turn: 60, knee: [0.5, 1, 0] }),
        arms: ARMS_FORWARD,
        seconds: 1.4,
      },
    ],
    view: [84, 12],
  },
  'hip-adduction-machine': {
    poses: [kneesApart(42), { ...kneesApart(3), hold: 0.2 }],
    props: [thighMachine('inside')],
    view: [80, 28],
    still: 0,
  },
  'side-lying-inner-thigh-lift': {
    poses: [TOP_FOOT_IN_FRONT, { ...TOP_FOOT_IN_FRONT, rightLeg: swing([0, -29]), hold: 0.2 }],
    view: [108, 30],
    side: 'right',
  },
  'copenhagen-plank': {
    poses: [
      { ...TOP_LEG_ON_SEAT, tilt: 60, rightLeg: reach([6, 6, -80], [1, 0, 0]) },
      { ...TOP_LEG_ON_SEAT, tilt: 87, rightLeg: reach([2, 32, -84], [1, 0, 0]), hold: 1.6 },
    ],
    props: [movedRight(chair(), -94)],
    view: [68, 14],
    side: 'left',
  },
};
