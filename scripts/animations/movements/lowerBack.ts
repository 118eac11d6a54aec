import { aim, type Limb, mirrored, type Pose, reach, swing } from '../figure/pose';
import { stabilityBall } from '../kit/equipment/balls';
import { barbell } from '../kit/equipment/barbells';
import { rackArms } from '../kit/equipment/racks';
import { backExtensionBench, reverseHyperMachine } from '../kit/equipment/trunkMachines';
import { planted } from '../kit/feet';
import { ALL_FOURS, PRONE } from '../kit/floorStances';
import { ARMS_CROSSED, HANDS_BEHIND_HEAD } from '../kit/hands';
import { alternating } from '../kit/sequences';
import { STANDING } from '../kit/stances';
import type { Movements } from '../movement';
import type { Vector } from '../vector';

/** A straight leg behind a body that is face down, some degrees above level. */
const legRaised = (degrees: number): Limb => ({ ...aim([-90 - degrees, 2]), point: 65 });
const armRaised = (degrees: number): Limb => aim([90 + degrees, 8]);

const REACHING_OUT: Pose = {
  ...ALL_FOURS,
  rightArm: armRaised(6),
  leftLeg: legRaised(0),
  hold: 0.6,
};
const SWIMMING: Pose = {
  ...PRONE,
  curl: -18,
  nod: 6,
  rightArm: armRaised(22),
  leftArm: armRaised(-4),
  rightLeg: legRaised(3),
  leftLeg: legRaised(19),
  seconds: 0.6,
};

const ARCHED: Pose = {
  ...PRONE,
  curl: -34,
  nod: 8,
  arms: swing([170, 8]),
  legs: { ...swing([-17, 2], [-24, 2]), point: 65 },
  seconds: 0.7,
};

const ON_SLOPE: Pose = { at: [0, 90], lean: 45, legs: aim(-45), arms: ARMS_CROSSED };

const TABLE_HEIGHT = 102;
const TABLE_HANDLE: Vector = [86, 102, 24];
const ON_TABLE: Pose = {
  at: [0, TABLE_HEIGHT + 10.5],
  lean: 90,
  arms: reach(TABLE_HANDLE, [-0.3, -0.4, 1]),
};

const OVER_BALL: Pose = {
  at: [-15, 66],
  legs: planted(-96, 24, { heel: 62 }),
  arms: HANDS_BEHIND_HEAD,
};

export const LOWER_BACK: Movements = {
  'bird-dog': {
    poses: alternating(ALL_FOURS, REACHING_OUT, 0.8),
    view: [12, 20],
  },
  superman: {
    poses: [
      { ...PRONE, nod: 0, arms: armRaised(-6) },
      { ...PRONE, curl: -26, nod: 10, arms: armRaised(18), legs: legRaised(13), hold: 0.8 },
    ],
    view: [-16, 24],
  },
  'prone-back-extension': {
    poses: [
      { ...PRONE, nod: 0 },
      { ...PRONE, lean: 86, curl: -30, nod: 12, arms: aim([-78, 12]), hold: 0.4 },
    ],
    view: [-16, 24],
  },
  'prone-swimmer': { poses: [SWIMMING, mirrored(SWIMMING)], view: [-16, 24], still: 0 },
  'arch-rock': {
    poses: [
      { ...ARCHED, at: [4, 13], lean: 103 },
      { ...ARCHED, at: [-3, 10.5], lean: 80 },
    ],
    view: [-12, 20],
  },
  '45-degree-back-extension': {
    poses: [{ ...ON_SLOPE, lean: 125 }, ON_SLOPE],
    props: [backExtensionBench(ON_SLOPE)],
    view: [-20, 20],
  },
  'reverse-hyperextension': {
    poses: [
      { ...ON_TABLE, legs: aim(-6) },
      { ...ON_TABLE, legs: aim(-90), hold: 0.2 },
    ],
    props: [reverseHyperMachine(TABLE_HEIGHT, TABLE_HANDLE)],
    view: [-22, 24],
  },
  'stability-ball-back-extension': {
    poses: [
      { ...OVER_BALL, lean: 78, curl: 44 },
      { ...OVER_BALL, lean: 55, hold: 0.3 },
    ],
    props: [stabilityBall(0)],
    view: [-20, 20],
  },
  'rack-pull': {
    poses: [
      { ...STANDING, at: [-26, 83], lean: 54, nod: -12, arms: aim([-2, 7]), hold: 0.3 },
      { ...STANDING, arms: aim([12, 7]), hold: 0.3 },
    ],
    props: [rackArms(40, 51, 52), barbell()],
    view: [-42, 22],
    still: 0,
  },
};
