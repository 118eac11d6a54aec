import { carry, type Pose, reach, type Side } from '../figure/pose';
import type { Skeleton } from '../figure/skeleton';
import { BAND_UNDER_FEET } from '../kit/equipment/bands';
import { barbell, landmineInRightHand } from '../kit/equipment/barbells';
import { backedBench } from '../kit/equipment/benches';
import { pressMachine } from '../kit/equipment/chestAndShoulderMachines';
import { chair } from '../kit/equipment/furniture';
import { dumbbells, kettlebell } from '../kit/equipment/handWeights';
import { planted } from '../kit/feet';
import { HANDS_ON_HIPS } from '../kit/hands';
import { andBack, paced, withArms, withRightArm } from '../kit/sequences';
import { reclined, SPLIT_STANCE, STANDING } from '../kit/stances';
import type { Movements } from '../movement';
import { cos, sin, type Vector } from '../vector';

const UPRIGHT = 6;
const BRACED: Pose = { at: [0, 92.5], legs: planted(0, 15, { turn: 10 }) };

const RACKED: Pose = { ...BRACED, arms: carry([12, 2, 29], [0.5, -1, 0.3]), chin: -2 };
const PAST_THE_FACE: Pose = {
  ...BRACED,
  arms: carry([12, 29, 29], [1, -0.6, 0.7]),
  chin: -4,
  nod: -10,
  seconds: 0.55,
  passing: true,
};
const LOCKED_OUT: Pose = {
  ...BRACED,
  arms: carry([0, 63, 29], [0.5, 0, 1]),
  shrug: 2,
  seconds: 0.55,
  hold: 0.2,
};
const DIPPED: Pose = { ...RACKED, at: [-5, 80] };

const AT_SHOULDERS = carry([10, 12, 37], [0.4, -1, 0.6]);
const OVERHEAD = carry([2, 61.7, 18], [0.4, -0.3, 1]);

const PALMS_IN = carry([25, 8, 15], [0.4, -1, 0.1]);
const HALF_TURNED = carry([15, 28, 41], [0.4, -1, 0.7]);

/** Makes half a turn as the hands rise from the chin. */
function turningGrip(figure: Skeleton, side: Side): Vector {
  const risen = (figure[`${side}Hand`][1] - figure.shoulders[1] - 11) / 44;
  const angle = 180 * Math.min(1, Math.max(0, risen));
  return [-sin(angle), 0, cos(angle) * figure[side].side];
}

export const OVERHEAD_PRESSES: Movements = {
  'barbell-overhead-press': {
    poses: [{ ...RACKED, seconds: 0.55 }, PAST_THE_FACE, LOCKED_OUT, PAST_THE_FACE],
    props: [barbell()],
    view: [56, 8],
    still: 2,
  },
  'push-press': {
    poses: [
      { ...RACKED, seconds: 0.45, hold: 0.3 },
      { ...DIPPED, seconds: 0.45 },
      { ...PAST_THE_FACE, at: [1, 96], legs: planted(0, 15, { turn: 10, heel: 16 }), seconds: 0.3 },
      { ...LOCKED_OUT, seconds: 0.3, hold: 0.4 },
      { ...PAST_THE_FACE, seconds: 0.45 },
      { ...DIPPED, at: [-3, 85], seconds: 0.45 },
    ],
    props: [barbell()],
    view: [46, 8],
  },
  'seated-dumbbell-shoulder-press': {
    poses: withArms(reclined(UPRIGHT), carry([8, 23, 46], [0.2, -1, 0.8]), OVERHEAD),
    props: [backedBench(UPRIGHT), dumbbells()],
    view: [58, 8],
    still: 0,
  },
  'standing-dumbbell-shoulder-press': {
    poses: withArms(BRACED, AT_SHOULDERS, OVERHEAD),
    props: [dumbbells()],
    view: [58, 8],
  },
  'arnold-press': {
    poses: andBack(
      paced(0.7, [
        { ...reclined(0), arms: PALMS_IN },
        { ...reclined(0), arms: HALF_TURNED, passing: true },
        { ...reclined(0), arms: OVERHEAD },
      ]),
    ),
    props: [chair(6), dumbbells(turningGrip)],
    view: [54, 8],
    still: 0,
  },
  'machine-shoulder-press': {
    poses: withArms(
      reclined(8),
      reach([6, 110, 40], [0.3, -1, 0.6]),
      reach([4, 161, 35], [0.4, -0.4, 1]),
    ),
    props: [pressMachine(8, [-48, 133, 52], -62)],
    view: [52, 10],
  },
  'kettlebell-overhead-press': {
    poses: withRightArm(
      { ...BRACED, leftArm: HANDS_ON_HIPS },
      carry([19, -2, 14], [0.2, -1, 0.3]),
      carry([1, 61.7, 19], [1, 0, 0.6]),
    ),
    props: [kettlebell('rightHand', [-0.3, -0.65, 0.7])],
    view: [64, 8],
    side: 'right',
  },
  'landmine-press': {
    poses: withRightArm(
      { ...SPLIT_STANCE, leftArm: HANDS_ON_HIPS },
      reach([29, 136, 18], [0, -1, 0.15]),
      reach([60, 170, 16], [0.4, -1, 0.3]),
    ),
    props: [landmineInRightHand([192, 5, 16])],
    view: [22, 10],
    side: 'right',
  },
  'band-overhead-press': {
    poses: withArms(STANDING, AT_SHOULDERS, carry([6, 60.5, 29], [0.4, -0.3, 1])),
    props: [BAND_UNDER_FEET],
    view: [62, 8],
  },
};
