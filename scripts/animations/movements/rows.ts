import { aim, carry, type Limb, type Pose, reach, swing } from '../figure/pose';
import { lowRowBench, rowMachine } from '../kit/equipment/backMachines';
import { BAND_UNDER_FEET } from '../kit/equipment/bands';
import { barbell, straddledLandmine } from '../kit/equipment/barbells';
import { inclineBenchUnder } from '../kit/equipment/benches';
import { cable, handleBar, stirrupCable } from '../kit/equipment/cables';
import { stool } from '../kit/equipment/furniture';
import { dumbbells, kettlebell } from '../kit/equipment/handWeights';
import { planted } from '../kit/feet';
import { HANDS_ON_HIPS, palm } from '../kit/hands';
import { plank } from '../kit/leaningStances';
import { betweenHands } from '../kit/places';
import { withArms } from '../kit/sequences';
import { SEATED, STAGGERED } from '../kit/stances';
import { FROM_BEHIND } from '../kit/views';
import type { Movements } from '../movement';
import { ROOM, type Vector } from '../vector';

const ELBOW_UP: Vector = [-0.8, 0.8, 0.3];
const ELBOW_BACK: Vector = [-0.7, -0.8, 0.35];

const HINGED: Pose = { at: [-26, 84], lean: 70, nod: -10, legs: planted(0, 13) };
const HALF_HINGED: Pose = { ...HINGED, at: [-22, 85], lean: 58 };
const LEVEL: Pose = { ...HINGED, at: [-30, 78], lean: 85 };
const STRADDLING: Pose = { ...HALF_HINGED, at: [-24, 81], legs: planted(0, 24, { turn: 15 }) };

const BRACED_ON_SEAT: Pose = {
  at: [-26, 85],
  lean: 70,
  nod: -10,
  leftLeg: planted(-8, 13),
  rightLeg: planted(-44, 16),
  leftArm: palm(34, 19, 45),
};
const BRACED_ON_THIGH: Pose = {
  at: [-14, 75],
  lean: 68,
  nod: -10,
  leftLeg: planted(24, 13),
  rightLeg: planted(-60, 13, { heel: 25 }),
  leftArm: aim([-34, -6], [58, -38]),
};
const CHEST_DOWN: Pose = { at: [0, 70], lean: 56, legs: planted(-62, 17, { heel: 40 }) };
const ON_DUMBBELLS: Pose = { ...plank(69, reach([125, 6.4, 21], ELBOW_UP)), legs: swing([0, 10]) };

const AT_LOW_PULLEY: Pose = {
  ...SEATED,
  legs: { ...reach([76, 30, 11], [0, 1, 0.1]), foot: [-62, 0] },
};
const AT_CHEST_PAD: Pose = { ...SEATED, lean: 6, legs: planted(36, 19) };
const LONG_SITTING: Pose = {
  at: [0, 11],
  legs: { ...reach([83, 8, 10], [0, 1, 0]), foot: [-80, 0] },
};

/** The shoulder blades spread at full reach, and pinch at the end of the pull. */
function row(body: Pose, long: Limb, pulled: Limb): Pose[] {
  return [
    { ...body, hunch: 1, arms: long },
    { ...body, hunch: -3, arms: pulled, seconds: 0.9, hold: 0.2 },
  ];
}

const hangingRow = (body: Pose, out: number): Pose[] =>
  row(body, aim([-2, out], [2, out]), aim([-102, 16], [-4, 0]));

export const ROWS: Movements = {
  'barbell-row': {
    poses: row(HINGED, reach([18, 40, 27], ELBOW_UP), reach([4, 80, 27], ELBOW_UP)),
    props: [barbell(14)],
    view: [-42, 22],
  },
  'pendlay-row': {
    poses: [
      { ...LEVEL, arms: reach([16, 22, 29], ELBOW_UP), seconds: 0.9, hold: 0.6 },
      { ...LEVEL, hunch: -3, arms: reach([6, 67, 29], [-0.6, 1, 0.6]), seconds: 0.55 },
    ],
    props: [barbell(22)],
    view: [-42, 24],
  },
  't-bar-row': {
    poses: row(STRADDLING, reach([20, 48, 7], ELBOW_UP), reach([9, 81, 8], [-0.8, 0.5, 0.9])),
    props: [straddledLandmine([-125, 6, 0])],
    view: [-14, 20],
  },
  'one-arm-dumbbell-row': {
    poses: row(BRACED_ON_SEAT, reach([19, 41, 22], ELBOW_UP), reach([-9, 80, 25], ELBOW_UP)),
    props: [stool(42, -24), dumbbells(ROOM.forward, ['right'])],
    view: [-14, 20],
    side: 'right',
  },
  'bent-over-dumbbell-row': {
    poses: hangingRow(HINGED, 3),
    props: [dumbbells(ROOM.forward)],
    view: [-28, 20],
  },
  'chest-supported-dumbbell-row': {
    poses: hangingRow(CHEST_DOWN, 6),
    props: [inclineBenchUnder(CHEST_DOWN), dumbbells(ROOM.forward)],
    view: [-22, 16],
  },
  'renegade-row': {
    poses: [
      { ...ON_DUMBBELLS, hold: 0.2 },
      { ...ON_DUMBBELLS, rightArm: reach([103, 50, 25], ELBOW_UP), seconds: 0.9, hold: 0.2 },
    ],
    props: [dumbbells(ROOM.forward)],
    view: [24, 24],
    side: 'right',
  },
  'kettlebell-row': {
    poses: row(BRACED_ON_THIGH, reach([30, 33, 17], ELBOW_UP), reach([2, 72, 26], ELBOW_UP)),
    props: [kettlebell('rightHand')],
    view: [14, 20],
    side: 'right',
  },
  'seated-cable-row': {
    poses: [
      { ...AT_LOW_PULLEY, lean: 8, hunch: 3, arms: reach([65, 81, 6], ELBOW_BACK) },
      { ...AT_LOW_PULLEY, lean: -5, hunch: -3, arms: reach([14, 75, 9], [-0.7, -0.4, 0.8]) },
    ],
    props: [lowRowBench(AT_LOW_PULLEY), cable([108, 66, 0], [betweenHands]), handleBar(4)],
    view: [-28, 14],
  },
  'standing-one-arm-cable-row': {
    poses: row(
      { ...STAGGERED, lean: 5, leftArm: HANDS_ON_HIPS },
      reach([64, 126, 18], ELBOW_BACK),
      reach([12, 116, 22], ELBOW_BACK),
    ).map((pose, index) => ({ ...pose, twist: index === 0 ? 10 : -6 })),
    props: stirrupCable([105, 122, 18]),
    view: FROM_BEHIND,
    side: 'right',
  },
  'machine-row': {
    poses: row(AT_CHEST_PAD, reach([65, 90, 25], ELBOW_BACK), reach([15, 88, 27], ELBOW_BACK)),
    props: rowMachine(AT_CHEST_PAD),
    view: FROM_BEHIND,
  },
  'seated-band-row': {
    poses: withArms(
      LONG_SITTING,
      carry([54, -28, 16], ELBOW_BACK),
      carry([9, -31, 21], ELBOW_BACK),
    ),
    props: [BAND_UNDER_FEET],
    view: [-28, 18],
  },
  'bent-over-band-row': {
    poses: hangingRow(HALF_HINGED, 2),
    props: [BAND_UNDER_FEET],
    view: [-24, 16],
  },
  'bent-over-bodyweight-row': {
    poses: [
      { ...HALF_HINGED, hunch: 2, arms: aim([0, 2], [4, 0]), seconds: 1.4 },
      { ...HALF_HINGED, hunch: -4, arms: aim([-100, 28], [0, 0]), hold: 2 },
    ],
    view: FROM_BEHIND,
  },
};
