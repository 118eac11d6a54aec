import { aim, carry, type Limb, type Pose } from '../figure/pose';
import { anchorPost, band } from '../kit/equipment/bands';
import { barbell } from '../kit/equipment/barbells';
import { ropeCable } from '../kit/equipment/cables';
import { dumbbells } from '../kit/equipment/handWeights';
import { SUSPENSION_STRAPS } from '../kit/equipment/straps';
import { CHEST_LIFTED, PRONE } from '../kit/floorStances';
import { onHeels } from '../kit/leaningStances';
import { withArms } from '../kit/sequences';
import { STAGGERED, STANDING } from '../kit/stances';
import { UPPER_BODY } from '../kit/views';
import type { Movement, Movements } from '../movement';
import { ROOM, type Vector } from '../vector';

const EYE_LEVEL: Vector = [100, 162, 0];
const REACHING = carry([58, 11, 7], [0, -0.3, 1]);

function proneRaise(resting: Limb, lifted: Limb, hold: number): Movement {
  return {
    poses: [
      { ...PRONE, nod: 0, arms: resting, hold: 0.2 },
      { ...PRONE, nod: 0, curl: -5, hunch: -3, arms: lifted, seconds: 0.9, hold },
    ],
    view: [-56, 30],
    working: ['back', 'traps'],
  };
}

function shrugs(arms: Limb): Pose[] {
  return [
    { ...STANDING, shrug: -2, arms },
    { ...STANDING, shrug: 7, arms, seconds: 0.8, hold: 0.5 },
  ];
}

export const UPPER_BACK: Movements = {
  'prone-y-raise': proneRaise(aim([82, 36]), aim([108, 36]), 0.6),
  'prone-t-raise': proneRaise(aim([0, 83]), aim([0, 110]), 1),
  'prone-w-raise': proneRaise(aim([106, 138], [90, 32]), aim([76, 138], [114, 32]), 0.5),
  'reverse-snow-angel': {
    poses: [
      { ...CHEST_LIFTED, arms: aim([-90, 10]), seconds: 0.8 },
      { ...CHEST_LIFTED, arms: aim([-90, 100]), seconds: 0.8, passing: true },
      { ...CHEST_LIFTED, shrug: 3, arms: aim([-90, 190], [-90, 198]), seconds: 0.8 },
      { ...CHEST_LIFTED, arms: aim([-90, 100]), seconds: 0.8, passing: true },
    ],
    view: [-50, 36],
    still: 2,
  },
  'band-pull-apart': {
    poses: withArms(STANDING, aim([84, 2]), aim([90, 73])),
    props: [band('leftHand', 'rightHand')],
    view: [52, 12],
    working: ['back', 'traps', 'shoulders'],
  },
  'face-pull': {
    poses: withArms(STAGGERED, REACHING, carry([2, 21, 31], [-0.2, -0.2, 1])),
    props: ropeCable(EYE_LEVEL),
    view: [-42, 14],
  },
  'band-face-pull': {
    poses: withArms(STANDING, REACHING, carry([8, 24, 32], [-0.2, -0.2, 1])),
    props: [anchorPost(EYE_LEVEL), band('leftHand', EYE_LEVEL, 'rightHand')],
    view: [-42, 14],
  },
  'suspension-y-raise': {
    poses: [onHeels(25, aim([121, 0])), onHeels(4, aim([176, 30]))],
    props: [SUSPENSION_STRAPS],
    view: [-42, 8],
  },
  'barbell-shrug': {
    poses: shrugs(aim([12, 6])),
    props: [barbell()],
    view: [-60, 14],
    working: ['traps'],
    closeUp: UPPER_BODY,
  },
  'dumbbell-shrug': {
    poses: shrugs(aim([0, 7])),
    props: [dumbbells(ROOM.forward)],
    view: [-60, 14],
    working: ['traps'],
    closeUp: UPPER_BODY,
  },
};
