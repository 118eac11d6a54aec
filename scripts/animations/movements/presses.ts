import { aim, carry, type Pose, reach } from '../figure/pose';
import { MEDICINE_BALL, withBallInHands } from '../kit/equipment/balls';
import { BAND_AROUND_BACK } from '../kit/equipment/bands';
import { barbell } from '../kit/equipment/barbells';
import { backedBench, BENCH, DECLINE_BENCH } from '../kit/equipment/benches';
import { twinCables } from '../kit/equipment/cables';
import { pressMachine } from '../kit/equipment/chestAndShoulderMachines';
import { wall } from '../kit/equipment/furniture';
import { dumbbells, kettlebell } from '../kit/equipment/handWeights';
import { dipBars, smithMachine } from '../kit/equipment/racks';
import { straps } from '../kit/equipment/straps';
import { KNEES_UP } from '../kit/floorStances';
import { plank } from '../kit/leaningStances';
import { withArms, withRightArm } from '../kit/sequences';
import { DECLINED, ON_BENCH, reclined, SPLIT_STANCE, STANDING } from '../kit/stances';
import type { Movements } from '../movement';
import type { Vector } from '../vector';

const BENCH_VIEW = [50, 18] as const;
const INCLINE = 58;
/** Elbows below a hand that is placed in the room, for a figure on its back. */
const ELBOWS_UNDER: Vector = [0.4, -1, 0.8];
/** Elbows about 45 degrees from the ribs, for a hand that is placed against the trunk. */
const ELBOWS_HALF_OUT: Vector = [-0.4, -1, 1];

const OVER_CHEST = carry([61.5, -3, 17], ELBOWS_HALF_OUT);
const ELBOWS_ON_FLOOR = carry([25.5, -20, 40], ELBOWS_HALF_OUT);
const BESIDE_RIBS = carry([16, -13, 31], [-1, -0.6, 0.7]);

const ON_DIP_BARS: Pose = {
  pin: 'shoulders',
  at: [5, 174],
  lean: 20,
  arms: reach([0, 113, 27], [-1, 0.2, 0.25]),
  legs: { ...aim(-8, -80), point: 30 },
};

const BALL_AT_CHEST = withBallInHands({
  ...SPLIT_STANCE,
  lean: 3,
  arms: { ...carry([21, -11, 13], [-0.5, -1, 0.8]), fingers: [0.6, 1, 0] },
});
const BALL_AT_FINGERTIPS = withBallInHands({
  ...SPLIT_STANCE,
  arms: { ...carry([60, 7, 13], [0, -1, 0.8]), fingers: [0.6, 1, 0] },
  passing: true,
});

export const PRESSES: Movements = {
  'barbell-bench-press': {
    poses: withArms(
      ON_BENCH,
      carry([60, -2, 34], [-0.5, -0.5, 1]),
      carry([14, -12, 36], [-1, -0.5, 0.8]),
    ),
    props: [BENCH, barbell()],
    view: BENCH_VIEW,
    still: 0,
  },
  'incline-barbell-bench-press': {
    poses: withArms(
      reclined(INCLINE),
      reach([-40, 140, 35], ELBOWS_UNDER),
      reach([-29, 91, 35], ELBOWS_UNDER),
    ),
    props: [backedBench(INCLINE), barbell()],
    view: [50, 16],
    still: 0,
  },
  'decline-barbell-bench-press': {
    poses: withArms(
      DECLINED,
      reach([-46, 116, 35], ELBOWS_UNDER),
      reach([-36, 75, 35], ELBOWS_UNDER),
    ),
    props: [DECLINE_BENCH, barbell()],
    view: [36, 11],
    still: 0,
  },
  'dumbbell-bench-press': {
    poses: withArms(ON_BENCH, OVER_CHEST, carry([17, -16, 41], ELBOWS_HALF_OUT)),
    props: [BENCH, dumbbells()],
    view: BENCH_VIEW,
    still: 0,
  },
  'incline-dumbbell-bench-press': {
    poses: withArms(
      reclined(INCLINE),
      reach([-30, 96, 42], ELBOWS_UNDER),
      reach([-39, 142, 17], ELBOWS_UNDER),
    ),
    props: [backedBench(INCLINE), dumbbells()],
    view: [48, 16],
  },
  'dumbbell-floor-press': {
    poses: [
      { ...KNEES_UP, arms: OVER_CHEST },
      { ...KNEES_UP, arms: ELBOWS_ON_FLOOR, hold: 0.4 },
    ],
    props: [dumbbells()],
    view: [28, 26],
    still: 0,
  },
  'kettlebell-floor-press': {
    poses: withRightArm({ ...KNEES_UP, leftArm: aim([80, 40]) }, ELBOWS_ON_FLOOR, OVER_CHEST),
    props: [kettlebell('rightHand', [-0.5, -0.7, 0.55])],
    view: [18, 26],
    side: 'right',
  },
  'machine-chest-press': {
    poses: withArms(
      reclined(10),
      reach([10, 93, 33], [-1, -0.6, 0.7]),
      reach([51, 95, 29], [-0.3, -0.6, 0.7]),
    ),
    props: [pressMachine(10, [29, 165, 46], -52)],
    view: [24, 12],
  },
  'incline-machine-press': {
    poses: withArms(
      reclined(35),
      reach([-13, 100, 37], ELBOWS_UNDER),
      reach([6, 144, 31], ELBOWS_UNDER),
    ),
    props: [pressMachine(35, [-67, 151, 50], -88)],
    view: [48, 14],
  },
  'smith-machine-bench-press': {
    poses: withArms(
      ON_BENCH,
      reach([-40, 115, 35], ELBOWS_UNDER),
      reach([-40, 70, 35], ELBOWS_UNDER),
    ),
    props: [BENCH, barbell(), smithMachine(-40, 59, 165)],
    view: BENCH_VIEW,
    still: 0,
  },
  'standing-cable-chest-press': {
    poses: withArms(SPLIT_STANCE, BESIDE_RIBS, carry([60, 3, 5], [0, -0.6, 1])),
    props: twinCables([-62, 128, 62]),
    view: [38, 12],
  },
  'band-chest-press': {
    poses: withArms(STANDING, BESIDE_RIBS, carry([61, -2, 20], [0, -0.6, 0.7])),
    props: [BAND_AROUND_BACK],
    view: [22, 16],
  },
  'suspension-chest-press': {
    poses: [
      plank(35, reach([114, 86, 24], [-1, 0, 0.8])),
      plank(52, reach([112, 88, 35], [-1, 0.2, 0.7])),
    ],
    props: [straps([50, 225, 0])],
    view: [38, 8],
  },
  'chest-dip': {
    poses: [ON_DIP_BARS, { ...ON_DIP_BARS, at: [20, 143], lean: 38, nod: -12 }],
    props: [dipBars(110)],
    view: [38, 10],
  },
  'medicine-ball-chest-pass': {
    poses: [
      { ...BALL_AT_CHEST, seconds: 0.45, hold: 0.5 },
      { ...BALL_AT_FINGERTIPS, seconds: 0.3 },
      { ...BALL_AT_FINGERTIPS, loose: [127, 141, 0], seconds: 0.2 },
      { ...BALL_AT_FINGERTIPS, seconds: 0.3 },
    ],
    props: [MEDICINE_BALL, wall(140)],
    view: [-4, 10],
    still: 2,
  },
};
