import { aim, carry, type Pose, reach } from '../figure/pose';
import { loopBand } from '../kit/equipment/bands';
import { BAR_PAD, barbell } from '../kit/equipment/barbells';
import { crossBench } from '../kit/equipment/benches';
import { cable } from '../kit/equipment/cables';
import { box, chairToHold, handOnChair } from '../kit/equipment/furniture';
import { DUMBBELL_ON_HIPS } from '../kit/equipment/handWeights';
import { HIP_THRUST_MACHINE } from '../kit/equipment/hipMachines';
import { SEAT_HEIGHT } from '../kit/equipment/parts';
import { ankleStraps } from '../kit/equipment/straps';
import { planted } from '../kit/feet';
import { ALL_FOURS, SUPINE } from '../kit/floorStances';
import { ARMS_CROSSED, HANDS_ON_HIPS } from '../kit/hands';
import { allWith, alternating } from '../kit/sequences';
import { STANDING } from '../kit/stances';
import type { Movement, Movements, Prop } from '../movement';

const BRIDGE_DOWN: Pose = { ...SUPINE, pin: 'shoulders', at: [-50, 11], legs: planted(38, 12) };
const BRIDGE_UP: Pose = { ...BRIDGE_DOWN, lean: -116, nod: 38, hold: 0.3 };

function bridge(change: Partial<Pose>, props: Prop[] = []): Movement {
  return { poses: allWith(change, [BRIDGE_DOWN, BRIDGE_UP]), props, view: [14, 10] };
}

const THRUST_DOWN: Pose = {
  pin: 'shoulders',
  at: [-41, 60],
  lean: -46,
  nod: 8,
  legs: planted(42, 15),
};
const THRUST_UP: Pose = { ...THRUST_DOWN, at: [-52, 56], lean: -88, nod: 35, hold: 0.3 };
const FIRM_SEAT = box(-84, -42, SEAT_HEIGHT, 70);

function thrust(change: Partial<Pose>, props: Prop[]): Movement {
  return { poses: allWith(change, [THRUST_DOWN, THRUST_UP]), props, view: [18, 8] };
}

const AT_CHAIR: Pose = { ...STANDING, lean: 5, arms: handOnChair(40), rightLeg: aim([0, 1]) };
const AT_FRAME: Pose = {
  at: [-6, 91],
  lean: 26,
  legs: planted(0),
  arms: reach([66, 122, 17], [0, -1, 0.4]),
};
const BANDED: Pose = { at: [-2, 92.6], lean: 14, legs: planted(0), arms: HANDS_ON_HIPS };

export const GLUTES: Movements = {
  'glute-bridge': bridge({}),
  'single-leg-glute-bridge': { ...bridge({ leftLeg: aim([205, 2], [95, 2]) }), side: 'right' },
  'glute-bridge-march': {
    poses: alternating(BRIDGE_UP, { ...BRIDGE_UP, rightLeg: aim([185, 1], [100, 1]) }, 0.6),
    view: [14, 10],
  },
  'frog-pump': {
    ...bridge({
      legs: { ...reach([36, 8, 4.5], [0, 0.45, 1]), foot: [0, 0] },
      seconds: 0.7,
      hold: 0,
    }),
    view: [-32, 30],
  },
  'dumbbell-glute-bridge': {
    ...bridge({ arms: carry([16, -43, 17], [-0.3, 0, 1]) }, [DUMBBELL_ON_HIPS]),
    view: [-22, 16],
  },
  'bodyweight-hip-thrust': thrust({ arms: ARMS_CROSSED }, [FIRM_SEAT]),
  'single-leg-hip-thrust': {
    ...thrust({ arms: ARMS_CROSSED, leftLeg: carry([42, -40, 10]) }, [FIRM_SEAT]),
    side: 'right',
  },
  'barbell-hip-thrust': {
    ...thrust({ arms: carry([14, -48, 30], [-0.3, 0, 1]) }, [crossBench(-57), barbell(), BAR_PAD]),
    view: [36, 10],
  },
  'machine-hip-thrust': thrust({ arms: carry([15, -44, 12], [-0.2, 0, 1]) }, [HIP_THRUST_MACHINE]),
  'donkey-kick': {
    poses: [ALL_FOURS, { ...ALL_FOURS, rightLeg: aim(-88, -176), hold: 0.2 }],
    view: [-25, 16],
    side: 'right',
  },
  'standing-hip-extension': {
    poses: [AT_CHAIR, { ...AT_CHAIR, rightLeg: aim([-28, 1]), hold: 0.3 }],
    props: [chairToHold(40)],
    view: [-25, 10],
    side: 'right',
  },
  'cable-glute-kickback': {
    poses: [
      { ...AT_FRAME, rightLeg: { ...aim(34, -18), point: -15 } },
      { ...AT_FRAME, rightLeg: { ...aim(-46, -54), point: -15 }, hold: 0.2 },
    ],
    props: [cable([52, 12, 9], ['rightAnkle'], [68, 0]), ankleStraps(['right'])],
    view: [-25, 10],
    side: 'right',
  },
  'band-glute-kickback': {
    poses: [
      { ...BANDED, rightLeg: { ...aim([14, 3], [-14, 3]), point: -15 } },
      { ...BANDED, rightLeg: { ...aim([-34, 3], [-40, 3]), point: -15 }, hold: 0.2 },
    ],
    props: [loopBand(6)],
    view: [-18, 10],
    side: 'right',
  },
};
