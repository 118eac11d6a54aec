import type { View } from '../drawing/camera';
import { aim, type Pose, reach } from '../figure/pose';
import { seatedCalfMachine, standingCalfMachine } from '../kit/equipment/calfMachines';
import { chairToHold, handOnChair, wall } from '../kit/equipment/furniture';
import { dumbbells } from '../kit/equipment/handWeights';
import { HANDS_BY_SHOULDER_PADS } from '../kit/equipment/machineParts';
import { lifted, onStepEdge, planted } from '../kit/feet';
import { ARMS_CROSSED, ARMS_DOWN, HANDS_ON_HIPS } from '../kit/hands';
import { allWith } from '../kit/sequences';
import { STANDING } from '../kit/stances';
import { LOWER_BODY } from '../kit/views';
import type { Movements } from '../movement';

const CALF_VIEW: View = [-28, 8];

const HEELS_UP = planted(0, 11, { heel: 44 });
const RISEN: Pose = { at: [8, 101.8], legs: HEELS_UP, seconds: 0.8, hold: 0.4 };
const CALF_RAISE = [STANDING, RISEN];

const STEP = { edge: 10, height: 14 };
const FOOTREST = { edge: 50, height: 10 };

function seatedWithHeels(heel: number, handHeight: number): Pose {
  return {
    at: [0, 54],
    lean: 4,
    legs: onStepEdge(FOOTREST.edge, FOOTREST.height, heel),
    arms: reach([33, handHeight, 15], [-0.5, -1, 0.4]),
  };
}

export const CALF_RAISES: Movements = {
  'standing-calf-raise': {
    poses: allWith(
      { arms: { ...reach([45, 128, 22], [0, -1, 0.3]), fingers: [0, 1, 0] } },
      CALF_RAISE,
    ),
    props: [wall(48)],
    view: CALF_VIEW,
  },
  'single-leg-calf-raise': {
    poses: allWith({ leftLeg: aim(4, -85), leftArm: handOnChair(38), rightArm: HANDS_ON_HIPS }, [
      { ...STANDING, seconds: 2 },
      RISEN,
    ]),
    props: [chairToHold(38)],
    view: CALF_VIEW,
    side: 'right',
  },
  'bent-knee-calf-raise': {
    poses: allWith({ arms: HANDS_ON_HIPS, lean: 14 }, [
      { ...STANDING, at: [-7, 83] },
      { ...RISEN, at: [0, 91] },
    ]),
    view: [-18, 8],
  },
  'dumbbell-calf-raise': {
    poses: allWith({ arms: ARMS_DOWN }, CALF_RAISE),
    props: [dumbbells([1, 0, 0])],
    view: CALF_VIEW,
  },
  'tibialis-raise': {
    poses: allWith({ arms: ARMS_CROSSED }, [
      { at: [0, 86.6], legs: planted(32), seconds: 1 },
      { at: [0, 88], legs: planted(32, 11, { heel: -40 }), seconds: 0.7, hold: 0.3 },
    ]),
    props: [wall(-12)],
    view: [26, 8],
    working: ['shins'],
    closeUp: LOWER_BODY,
  },
  'pogo-hop': {
    poses: allWith({ arms: aim([-8, 10], [75, 0]) }, [
      { at: [1, 92.5], legs: planted(0, 11, { heel: 10 }), seconds: 0.12 },
      { at: [6, 99.5], legs: planted(0, 11, { heel: 36 }), seconds: 0.12, passing: true },
      { at: [6, 114], legs: lifted(6, 30, 36), seconds: 0.18, airborne: true },
      { at: [6, 99.5], legs: planted(0, 11, { heel: 36 }), seconds: 0.18, passing: true },
    ]),
    view: CALF_VIEW,
    still: 2,
  },
  'machine-standing-calf-raise': {
    poses: allWith({ arms: HANDS_BY_SHOULDER_PADS }, [
      { at: [0, 101.3], legs: onStepEdge(STEP.edge, STEP.height, -20) },
      { ...RISEN, at: [5, 115.4], legs: onStepEdge(STEP.edge, STEP.height, 40) },
    ]),
    props: [standingCalfMachine(STEP.edge, STEP.height)],
    view: CALF_VIEW,
  },
  'seated-calf-raise': {
    poses: [seatedWithHeels(-20, 72), { ...seatedWithHeels(40, 84), seconds: 0.8, hold: 0.4 }],
    props: [seatedCalfMachine(FOOTREST.edge, FOOTREST.height)],
    view: [-12, 8],
  },
};
