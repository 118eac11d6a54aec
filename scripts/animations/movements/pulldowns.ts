import { aim, carry, type Pose, reach } from '../figure/pose';
import { highRowMachine, PULLDOWN_SEAT } from '../kit/equipment/backMachines';
import { anchorPost, band } from '../kit/equipment/bands';
import { flatBench } from '../kit/equipment/benches';
import { cable, handleBar, stirrupCable } from '../kit/equipment/cables';
import { wall } from '../kit/equipment/furniture';
import { uprightDumbbell } from '../kit/equipment/handWeights';
import { planted } from '../kit/feet';
import { CHEST_LIFTED, KNEELING } from '../kit/floorStances';
import { HANDS_ON_HIPS } from '../kit/hands';
import { betweenHands } from '../kit/places';
import { withArms } from '../kit/sequences';
import { ON_BENCH, SEATED, STANDING } from '../kit/stances';
import { FROM_BEHIND } from '../kit/views';
import type { Movements } from '../movement';
import type { Vector } from '../vector';

const ON_RIGHT_KNEE: Pose = { ...KNEELING, leftLeg: planted(44), leftArm: HANDS_ON_HIPS };
const AGAINST_WALL: Pose = { at: [0, 91], legs: planted(14, 13) };
const TIPPED_FORWARD: Pose = { at: [-12, 90], lean: 24, nod: -10, legs: planted(0, 13) };
const HIGH_ANCHOR: Vector = [105, 190, 0];

export const PULLDOWNS: Movements = {
  'lat-pulldown': {
    poses: [
      { ...SEATED, lean: -3, shrug: 3, arms: reach([10, 163, 38], [0.2, -0.5, 1]) },
      { ...SEATED, lean: -15, shrug: -1, arms: reach([2, 104, 38], [-0.1, -1, 0.5]) },
    ],
    props: [PULLDOWN_SEAT, cable([12, 195, 0], [betweenHands], [75, 0]), handleBar(18)],
    view: [-48, 10],
  },
  'half-kneeling-one-arm-pulldown': {
    poses: [
      { ...ON_RIGHT_KNEE, lean: 6, shrug: 2, rightArm: aim([138, 2], [142, 0]) },
      { ...ON_RIGHT_KNEE, lean: 2, rightArm: aim([-6, 8], [122, 0]) },
    ],
    props: stirrupCable([82, 188, 19]),
    view: FROM_BEHIND,
    side: 'right',
  },
  'machine-high-row': {
    poses: [
      { ...SEATED, lean: 4, shrug: 2, arms: reach([47, 146, 28], [0.3, -1, 0.5]) },
      { ...SEATED, lean: -6, hunch: -3, arms: reach([12, 94, 30], [-0.5, -1, 0.4]) },
    ],
    props: highRowMachine(),
    view: [-42, 10],
  },
  'band-lat-pulldown': {
    poses: withArms(
      STANDING,
      carry([14, 57, 32], [0, -0.4, 1]),
      carry([14, 1, 55], [-0.2, -1, 0.3]),
    ),
    props: [band('leftHand', 'rightHand')],
    view: [-58, 14],
  },
  'prone-lat-pull': {
    poses: withArms({ ...CHEST_LIFTED, curl: -24 }, aim([98, 32]), aim([96, 155], [100, 42])),
    view: [-40, 40],
  },
  'wall-slide': {
    poses: [
      { ...AGAINST_WALL, arms: aim([-14, 42], [186, 22]), hold: 0.4 },
      { ...AGAINST_WALL, shrug: 3, arms: aim([6, 148], [186, 20]) },
    ],
    props: [wall(-12.5, 216, 150)],
    view: [52, 8],
    still: 0,
    working: ['back', 'traps', 'shoulders'],
  },
  'straight-arm-pulldown': {
    poses: withArms(TIPPED_FORWARD, aim([108, 2], [114, 2]), aim([3, 2], [9, 2])),
    props: [cable([105, 195, 0], [betweenHands]), handleBar()],
    view: [-28, 10],
    still: 0,
  },
  'band-straight-arm-pulldown': {
    poses: withArms(
      { ...TIPPED_FORWARD, lean: 18 },
      aim([122, 0], [126, 0]),
      aim([-8, 7], [-4, 7]),
    ),
    props: [anchorPost(HIGH_ANCHOR), band('leftHand', HIGH_ANCHOR, 'rightHand')],
    view: [-28, 10],
    still: 0,
  },
  'dumbbell-pullover': {
    poses: withArms(ON_BENCH, aim([172, -8], [178, -21]), aim([250, -4], [272, -25])),
    props: [flatBench(-82, 18), uprightDumbbell()],
    view: [-12, 14],
  },
};
