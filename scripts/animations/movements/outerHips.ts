import { aim, type Limb, type Pose, reach, swing } from '../figure/pose';
import { loopBand } from '../kit/equipment/bands';
import { cable } from '../kit/equipment/cables';
import { chairToHold, handOnChair } from '../kit/equipment/furniture';
import { kneesApart, thighMachine } from '../kit/equipment/hipMachines';
import { ankleStraps } from '../kit/equipment/straps';
import { planted } from '../kit/feet';
import { ALL_FOURS, SIDE_LYING } from '../kit/floorStances';
import { HANDS_AT_CHEST, HANDS_ON_HIPS } from '../kit/hands';
import { andBack, paced, passing } from '../kit/sequences';
import { STANDING } from '../kit/stances';
import type { Movements } from '../movement';

const CLAM: Pose = {
  ...SIDE_LYING,
  rightLeg: reach([-6, 5, -58], [1, 0, 0]),
  leftLeg: reach([-6, 13, 58], [1, -0.05, 0]),
};

const AT_CHAIR: Pose = { ...STANDING, lean: 4, arms: handOnChair(40) };

const BESIDE_STACK: Pose = {
  ...STANDING,
  leftArm: reach([12, 122, 59], [0, -1, 0]),
  rightArm: HANDS_ON_HIPS,
};

function sidestep(hips: number, leftLeg: Limb, rightLeg: Limb): Pose {
  return { at: [-15, 83, hips], lean: 25, nod: -12, arms: HANDS_AT_CHEST, leftLeg, rightLeg };
}

const TALL: Pose = { ...STANDING, arms: HANDS_AT_CHEST };

export const OUTER_HIPS: Movements = {
  'side-lying-leg-raise': {
    poses: [SIDE_LYING, { ...SIDE_LYING, leftLeg: swing([0, 48]) }],
    view: [-78, 20],
    side: 'left',
  },
  clamshell: {
    poses: [CLAM, { ...CLAM, leftLeg: reach([-6, 13, 58], [0.55, 1, 0]) }],
    view: [-106, 26],
    side: 'left',
  },
  'fire-hydrant': {
    poses: [ALL_FOURS, { ...ALL_FOURS, rightLeg: { ...aim([0, 80], [-90, 4]), point: 50 } }],
    view: [-104, 18],
    side: 'right',
  },
  'standing-side-leg-raise': {
    poses: [1, 36].map((out) => ({ ...AT_CHAIR, rightLeg: aim([0, out]) })),
    props: [chairToHold(40)],
    view: [-66, 10],
    side: 'right',
  },
  'lateral-band-walk': {
    poses: andBack(
      paced(0.28, [
        sidestep(0, planted(0, 15), planted(0, 15)),
        passing(sidestep(5, planted(0, 15), planted(0, 31, { on: 7 }))),
        sidestep(16, planted(0, 15), planted(0, 47)),
        passing(sidestep(27, planted(0, -1, { on: 7 }), planted(0, 47))),
        sidestep(32, planted(0, -17), planted(0, 47)),
      ]),
    ),
    props: [loopBand(14)],
    view: [-62, 10],
    still: 2,
  },
  'hip-abduction-machine': {
    poses: [kneesApart(3), { ...kneesApart(46), hold: 0.2 }],
    props: [thighMachine('outside')],
    view: [22, 36],
  },
  'cable-hip-abduction': {
    poses: [0, 36].map((out) => ({ ...BESIDE_STACK, rightLeg: aim([9, out]) })),
    props: [cable([14, 12, -50], ['rightAnkle'], [12, -78]), ankleStraps(['right'])],
    view: [-68, 10],
    side: 'right',
  },
  'curtsy-lunge': {
    poses: andBack(
      paced(0.6, [
        TALL,
        passing({
          ...TALL,
          at: [-9, 86, -6],
          lean: 10,
          rightLeg: planted(-38, 0, { heel: 35, on: 7 }),
        }),
        {
          ...TALL,
          at: [-24, 58, -10],
          lean: 18,
          rightLeg: planted(-72, -40, { heel: 62, turn: 15, knee: [1, -0.8, -0.1] }),
        },
      ]),
    ),
    view: [-78, 12],
    still: 2,
  },
};
