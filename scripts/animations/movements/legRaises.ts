import { aim, type Limb, mirrored, type Pose, reach, swing } from '../figure/pose';
import { flatBench } from '../kit/equipment/benches';
import { chair } from '../kit/equipment/furniture';
import { dipBars, pullUpBar } from '../kit/equipment/racks';
import { CAPTAINS_CHAIR } from '../kit/equipment/trunkMachines';
import { planted, straightLeg } from '../kit/feet';
import { SUPINE, TABLETOP } from '../kit/floorStances';
import { alternating, andBack, held, paced, passing } from '../kit/sequences';
import { HANGING } from '../kit/stances';
import type { Movements } from '../movement';

const FROM_ABOVE = [14, 24] as const;

const DEAD_BUG: Pose = { ...TABLETOP, arms: aim([180, 2]) };
const HIPS_DOWN: Pose = { ...SUPINE, pin: 'shoulders', at: [-50, 11], legs: swing(90, 0) };
const FLUTTER: Pose = {
  ...SUPINE,
  leftLeg: straightLeg(99),
  rightLeg: straightLeg(118),
  seconds: 0.35,
};
const ON_EDGE: Pose = { at: [0, 55], lean: -30, arms: reach([-12, 48, 22]) };
const BOAT: Pose = { at: [0, 11], lean: -36, nod: 15 };
const FLAG: Pose = {
  pin: 'shoulders',
  at: [-45, 57],
  arms: reach([-74, 47, 17], [0.2, 1, 0.3]),
  legs: { ...swing([0, -1]), point: 45 },
};

function hanging(shoulders: [number, number], lean: number, curl: number, legs: Limb): Pose {
  return { ...HANGING, pin: 'shoulders', at: shoulders, lean, curl, legs };
}
const DEAD_HANG = hanging([0, 159], 0, 0, straightLeg(0));
const LEGS_LEVEL = hanging([-9, 160], -24, 18, straightLeg(98));

const SUPPORTED: Pose = { at: [0, 114.5], arms: reach([0, 103, 27]), legs: straightLeg(0) };
const IN_CHAIR: Pose = { at: [0, 112], arms: aim([0, 12], [90, 0]), legs: straightLeg(2) };

export const LEG_RAISES: Movements = {
  'dead-bug': {
    poses: alternating(
      DEAD_BUG,
      { ...DEAD_BUG, rightLeg: aim([97, 1]), leftArm: aim([262, 2]) },
      0.85,
    ),
    view: [10, 28],
  },
  'supine-heel-tap': {
    poses: alternating(TABLETOP, { ...TABLETOP, rightLeg: aim([128, 1], [44, 1]) }, 0.75),
    view: FROM_ABOVE,
  },
  'hollow-hold': {
    poses: [SUPINE, held({ ...SUPINE, curl: 28, legs: straightLeg(108), arms: aim([96, 10]) })],
    view: [16, 20],
  },
  'reverse-crunch': {
    poses: [HIPS_DOWN, { ...HIPS_DOWN, lean: -142, curl: 48, nod: 6, legs: swing(92, 0) }],
    view: [2, 18],
  },
  'lying-leg-raise': {
    poses: [97, 178].map((pitch) => ({ ...SUPINE, legs: straightLeg(pitch), seconds: 1.3 })),
    view: FROM_ABOVE,
  },
  'flutter-kick': { poses: [FLUTTER, mirrored(FLUTTER)], view: FROM_ABOVE },
  'seated-knee-tuck': {
    poses: [
      { ...ON_EDGE, legs: { ...aim(88, 72), point: 25 } },
      { ...ON_EDGE, lean: -26, curl: 18, legs: { ...aim(146, 30), point: 25 } },
    ],
    props: [chair(-15)],
    view: [20, 14],
  },
  'boat-hold': {
    poses: [
      { ...BOAT, lean: -14, legs: planted(58, 9), arms: aim([62, 5]) },
      held({ ...BOAT, legs: { ...aim(138, 90), point: 35 }, arms: aim([90, 4]) }),
    ],
    view: [18, 16],
  },
  'dragon-flag': {
    poses: [
      { ...FLAG, lean: -166, curl: 26, nod: 62 },
      { ...FLAG, lean: -114, curl: 8, nod: 20, seconds: 1.6 },
    ],
    props: [flatBench(-88, 36)],
    view: [10, 18],
  },
  'l-sit': {
    poses: [SUPPORTED, held({ ...SUPPORTED, at: [-7, 115], curl: 14, legs: straightLeg(91) })],
    props: [dipBars(100)],
    view: [34, 14],
  },
  'hanging-knee-raise': {
    poses: [DEAD_HANG, hanging([-4, 159.5], -24, 22, { ...aim(122, 10), point: 35 })],
    props: [pullUpBar()],
    view: [36, 8],
  },
  'hanging-leg-raise': { poses: [DEAD_HANG, LEGS_LEVEL], props: [pullUpBar()], view: [36, 8] },
  'toes-to-bar': {
    poses: andBack(
      paced(0.6, [DEAD_HANG, passing(LEGS_LEVEL), hanging([-23, 164], -80, 40, aim([177, -1]))]),
    ),
    props: [pullUpBar()],
    view: [30, 8],
    still: 2,
  },
  'captains-chair-knee-raise': {
    poses: [IN_CHAIR, { ...IN_CHAIR, legs: { ...aim(112, 8), point: 35 } }],
    props: [CAPTAINS_CHAIR],
    view: [54, 14],
  },
};
