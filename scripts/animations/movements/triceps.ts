import { aim, carry, type Limb, type Pose, reach, swing } from '../figure/pose';
import { skeletonOf } from '../figure/skeleton';
import { tricepsMachine } from '../kit/equipment/armMachines';
import { anchorPost, band } from '../kit/equipment/bands';
import { barbell } from '../kit/equipment/barbells';
import { BENCH } from '../kit/equipment/benches';
import { cable, handleBar, ropeCable } from '../kit/equipment/cables';
import { pressMachine } from '../kit/equipment/chestAndShoulderMachines';
import { chair, wall } from '../kit/equipment/furniture';
import { dumbbells, uprightDumbbell } from '../kit/equipment/handWeights';
import { SEAT_HEIGHT } from '../kit/equipment/parts';
import { straps } from '../kit/equipment/straps';
import { planted } from '../kit/feet';
import { KNEES_UP, SIDE_LYING_KNEES_BENT } from '../kit/floorStances';
import { palm, palmOnWall } from '../kit/hands';
import { leaning, plank } from '../kit/leaningStances';
import { betweenHands } from '../kit/places';
import { withArms, withRightArm } from '../kit/sequences';
import { ON_BENCH, reclined, SPLIT_STANCE, STANDING } from '../kit/stances';
import { UPPER_BODY } from '../kit/views';
import type { Movements } from '../movement';
import type { Vector } from '../vector';

const TRICEPS_VIEW = [-32, 8] as const;
const ELBOWS_BACK: Vector = [-1, 0, 0.15];

const OVER_THE_HANDLE: Pose = { at: [-6, 91.5], lean: 12, legs: planted(0, 13) };
const BAND_ANCHOR: Vector = [52, 192, 0];
const DIAMOND: Limb = { ...palm(120, 7, 0, [-1, 0.3, 0.4]), fingers: [1, 0, -0.5] };

const BRACED_ON_KNEE: Pose = {
  at: [-10, 83],
  lean: 72,
  nod: -10,
  leftLeg: planted(24, 13),
  rightLeg: planted(-42, 13, { heel: 15 }),
  leftArm: reach([15, 59, 13], [-0.5, 0, 1]),
};

const ELBOWS_ON_PAD: Pose = { ...reclined(-6), arms: aim(62, 165) };

const OFF_THE_SEAT: Pose = {
  at: [16, 58],
  lean: -7,
  legs: planted(64, 12),
  arms: palm(-7, 19, SEAT_HEIGHT, ELBOWS_BACK),
};

const PUSHING_FROM_SIDE: Pose = {
  ...SIDE_LYING_KNEES_BENT,
  rightArm: carry([14, -24, -9], [1, -0.4, 0.1]),
  leftArm: { ...palm(26, -42, 0, [0.3, 0.4, 1]), fingers: [0, 0, -1] },
};

export const TRICEPS: Movements = {
  'close-grip-bench-press': {
    poses: withArms(
      ON_BENCH,
      carry([61.7, -3, 19], [-0.3, -1, 0.3]),
      carry([14, -21, 19], [-1, -0.6, 0.4]),
    ),
    props: [BENCH, barbell()],
    view: [48, 22],
    still: 0,
  },
  'diamond-push-up': { poses: [plank(71, DIAMOND), plank(86, DIAMOND)], view: [48, 16], still: 0 },
  'cable-triceps-pushdown': {
    poses: withArms(OVER_THE_HANDLE, aim([0, 4], [118, -10]), aim([8, 2], [14, -10])),
    props: [cable([44, 195, 0], [betweenHands], [68, 0]), handleBar()],
    view: TRICEPS_VIEW,
    still: 0,
  },
  'overhead-cable-triceps-extension': {
    poses: withArms(
      { ...SPLIT_STANCE, lean: 30 },
      swing([158, 2], [272, -20]),
      swing([158, -2], [162, -8]),
    ),
    props: ropeCable([-66, 178, 0]),
    view: [22, 8],
    still: 0,
  },
  'skull-crusher': {
    poses: withArms(ON_BENCH, swing([100, 0], [102, -2]), swing([110, 0], [208, -2])),
    props: [BENCH, barbell(10, betweenHands, 62)],
    view: [52, 20],
  },
  'dumbbell-floor-triceps-extension': {
    poses: withArms(KNEES_UP, swing(95, 97), swing([104, 2], 220)),
    props: [dumbbells('hammer')],
    view: [20, 20],
  },
  'overhead-dumbbell-triceps-extension': {
    poses: withArms(
      { ...STANDING, chin: 4, nod: 14 },
      swing([180, -8], [184, -20]),
      swing([184, 2], [298, -29]),
    ),
    props: [uprightDumbbell()],
    view: [18, 8],
    closeUp: UPPER_BODY,
  },
  'dumbbell-triceps-kickback': {
    poses: withRightArm(BRACED_ON_KNEE, aim([-102, 6], [-12, 2]), aim([-102, 6], [-100, 6])),
    props: [dumbbells('hammer', ['right'])],
    view: [-12, 16],
    side: 'right',
  },
  'machine-triceps-extension': {
    poses: [ELBOWS_ON_PAD, { ...ELBOWS_ON_PAD, arms: aim(62, 68) }],
    props: [tricepsMachine(skeletonOf(ELBOWS_ON_PAD).rightElbow)],
    view: [-12, 8],
    still: 0,
  },
  'seated-dip-machine': {
    poses: withArms(reclined(-4), reach([8, 69, 28], ELBOWS_BACK), reach([8, 43, 28], ELBOWS_BACK)),
    props: [pressMachine(0, [-52, 56, 38], -64)],
    view: [-10, 10],
    still: 0,
  },
  'band-triceps-pushdown': {
    poses: withArms({ ...OVER_THE_HANDLE, lean: 7 }, aim([2, 4], [112, -16]), aim([6, 4], [10, 2])),
    props: [anchorPost(BAND_ANCHOR), band('leftHand', BAND_ANCHOR, 'rightHand')],
    view: TRICEPS_VIEW,
    still: 0,
  },
  'suspension-triceps-extension': {
    poses: [plank(28, swing(113, 116)), plank(45, swing([120, 2], [238, -2]))],
    props: [straps([20, 228, 0])],
    view: [48, 4],
  },
  'chair-dip': {
    poses: [OFF_THE_SEAT, { ...OFF_THE_SEAT, at: [15, 38], lean: -2 }],
    props: [chair(-21)],
    view: [-12, 10],
  },
  'wall-triceps-extension': {
    poses: [9.5, 22.7].map((lean) => leaning(lean, palmOnWall(85, 156, 17, [0.3, -1, 0]))),
    props: [wall(85)],
    view: [-16, 0],
    closeUp: UPPER_BODY,
  },
  'sphinx-push-up': {
    poses: [83.7, 77.5].map((lean) => plank(lean, palm(175, 18, 0, [-0.6, -1, 0]))),
    view: [-14, 10],
  },
  'side-lying-triceps-press': {
    poses: [PUSHING_FROM_SIDE, { ...PUSHING_FROM_SIDE, sideBend: -40, headTilt: 0 }],
    view: [104, 16],
    side: 'left',
  },
};
