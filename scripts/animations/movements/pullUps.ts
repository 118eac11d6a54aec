import { aim, type Limb, type Pose, reach } from '../figure/pose';
import type { Skeleton } from '../figure/skeleton';
import { assistedPullUpMachine } from '../kit/equipment/backMachines';
import { band } from '../kit/equipment/bands';
import { stool } from '../kit/equipment/furniture';
import { BELTED_DUMBBELL } from '../kit/equipment/handWeights';
import { pullUpBar } from '../kit/equipment/racks';
import { planted } from '../kit/feet';
import { underFoot } from '../kit/places';
import { allWith } from '../kit/sequences';
import { HANGING } from '../kit/stances';
import { UPPER_BODY } from '../kit/views';
import type { Movements } from '../movement';
import { add, type Vector, within } from '../vector';

const onBar = (elbow: Vector, out = 28): Limb => reach([0, 224, out], elbow);

const CHIN_OVER: Pose = { at: [-6, 166], lean: -10, arms: onBar([0.2, -1, 0.7]) };
const BOTH_ENDS = [HANGING, CHIN_OVER];

const ON_SEAT = planted(-44, 10, { on: 45 });
const anklesAt = (forward: number, up: number): Limb => ({
  ...reach([forward, up, 10]),
  foot: [25, 6],
});
const RELAXED: Limb = { ...aim([4, 1], [-6, 0]), point: 25 };

const FOOT_IN_BAND: Pose = {
  ...HANGING,
  at: [-3, 111],
  lean: -6,
  rightLeg: { ...aim([12, -2]), foot: [0, 0] },
  leftLeg: { ...aim(5, -50), point: 25 },
};
const beforeChest = ({ ribs, chest }: Skeleton): Vector => add(ribs, within(chest, [14, 10, 13]));

const PULLED_HIGH: Pose = {
  at: [-12, 180],
  lean: -18,
  arms: onBar([-0.3, -1, 0.7]),
  legs: aim(28),
  passing: true,
};
const ROLLED_OVER: Pose = {
  at: [-30, 211],
  lean: 45,
  arms: onBar([-1, 0.3, 0.5]),
  legs: aim(22),
};

const MACHINE_HANDLE: Vector = [8, 218, 33];
const ON_KNEE_PAD = { ...aim([0, 1], -90), point: 60 };

export const PULL_UPS: Movements = {
  'pull-up': { poses: BOTH_ENDS, props: [pullUpBar()], view: [-52, 8] },
  'chin-up': {
    poses: [
      { ...HANGING, at: [0, 109], arms: onBar([1, -0.2, 0.1], 17), legs: RELAXED },
      { at: [-8, 167], lean: -12, arms: onBar([0.6, -1, 0.1], 17), legs: aim(16, 6) },
    ],
    props: [pullUpBar()],
    view: [-30, 8],
  },
  'negative-pull-up': {
    poses: [
      { at: [-36, 135], lean: 8, arms: onBar([0.3, -1, 0.7]), legs: ON_SEAT, seconds: 0.6 },
      { ...CHIN_OVER, legs: anklesAt(-8, 83), seconds: 0.6, hold: 0.3 },
      { ...HANGING, legs: anklesAt(-2, 26), seconds: 3, hold: 0.2 },
      {
        ...HANGING,
        at: [-6, 116],
        legs: anklesAt(-14, 68),
        seconds: 0.4,
        passing: true,
      },
    ],
    props: [pullUpBar(), stool(-44)],
    view: [-36, 8],
  },
  'band-assisted-pull-up': {
    poses: [FOOT_IN_BAND, { ...FOOT_IN_BAND, ...CHIN_OVER, shrug: 0 }],
    props: [pullUpBar(), band([0, 226, 14], beforeChest, underFoot('right'))],
    view: [-36, 8],
  },
  'weighted-pull-up': {
    poses: allWith({ legs: { ...aim([-4, 3], [-40, -3]), point: 25 } }, BOTH_ENDS),
    props: [pullUpBar(), BELTED_DUMBBELL],
    view: [-25, 8],
  },
  'muscle-up': {
    poses: [
      { ...HANGING, legs: aim(-4), seconds: 0.7, hold: 0.2 },
      { ...PULLED_HIGH, seconds: 0.6 },
      { ...ROLLED_OVER, seconds: 0.35 },
      {
        at: [-14, 237],
        lean: 20,
        arms: onBar([-1, 0, 0.5]),
        legs: aim(6),
        seconds: 0.6,
        hold: 0.3,
      },
      { ...ROLLED_OVER, seconds: 0.6, passing: true },
      { ...PULLED_HIGH, seconds: 0.45 },
    ],
    props: [pullUpBar()],
    view: [-32, 8],
    still: 3,
  },
  'assisted-pull-up-machine': {
    poses: [
      { at: [0, 106], shrug: 4, arms: reach(MACHINE_HANDLE, [0.4, -0.4, 1]), legs: ON_KNEE_PAD },
      { at: [0, 160], lean: -6, arms: reach(MACHINE_HANDLE, [0.2, -1, 0.7]), legs: ON_KNEE_PAD },
    ],
    props: [assistedPullUpMachine(MACHINE_HANDLE)],
    view: [-40, 8],
  },
  'scapular-pull-up': {
    poses: [
      { ...HANGING, at: [0, 106], shrug: 7 },
      { ...HANGING, at: [2, 117], shrug: -3.5, curl: -10, seconds: 0.8, hold: 0.7 },
    ],
    props: [pullUpBar()],
    view: [-62, 8],
    closeUp: UPPER_BODY,
  },
};
