import { aim, type Pose, reach } from '../figure/pose';
import { emptyBar } from '../kit/equipment/barbells';
import { stool, wall } from '../kit/equipment/furniture';
import { dipBars, rackArms } from '../kit/equipment/racks';
import { SUSPENSION_STRAPS } from '../kit/equipment/straps';
import { CHEST_LIFTED, KNEES_UP, PRONE } from '../kit/floorStances';
import { handAt } from '../kit/hands';
import { onHeels } from '../kit/leaningStances';
import { underThigh } from '../kit/places';
import { traced, TRACED_PEAK } from '../kit/sequences';
import { SEATED } from '../kit/stances';
import { FROM_BEHIND, OVER_THE_BACK, UPPER_BODY } from '../kit/views';
import type { Movements } from '../movement';
import { mix, type Vector } from '../vector';

const RACKED_BAR: Vector = [-99, 88, 30];
const ON_RACKED_BAR = reach(RACKED_BAR, [0.3, -1, 0.8]);
const ON_PARALLEL_BARS = reach([20, 100, 27], [0.4, -1, 0.4]);

/** With upright forearms, so that the elbows stay on the floor under the hands. */
const ELBOWS_BY_RIBS = reach([-24, 36.5, 32], [0.4, -1, 0.3]);
const ELBOWS_WIDE = reach([-33, 36.5, 42], [0.3, -1, 0.5]);

function kneePulledIn(share: number): Pose {
  const thigh = mix(102, 138, share);
  const body: Pose = {
    ...SEATED,
    lean: mix(9, -3, share),
    hunch: mix(3, -3, share),
    rightLeg: { ...aim([thigh, -3], 8), point: 15 },
  };
  return {
    ...body,
    leftArm: handAt('left', underThigh(body, 'right', -5), [-0.5, -0.4, 1]),
    rightArm: handAt('right', underThigh(body, 'right', 5), [-0.6, -0.4, 0.8]),
  };
}

export const BODYWEIGHT_ROWS: Movements = {
  'inverted-row': {
    poses: [onHeels(76, ON_RACKED_BAR), onHeels(58, ON_RACKED_BAR)],
    props: [rackArms(-92, 88, 12), emptyBar(RACKED_BAR)],
    view: [-32, 8],
  },
  'parallel-bar-row': {
    poses: [onHeels(70, ON_PARALLEL_BARS, 110), onHeels(50, ON_PARALLEL_BARS, 110)],
    props: [dipBars(100)],
    view: [-24, 8],
  },
  'suspension-row': {
    poses: [
      onHeels(43, reach([-41, 139, 18], [0, -1, 0.3])),
      { ...onHeels(20, reach([-28, 123, 23], [-0.6, -1, 0.3])), hunch: -3 },
    ],
    props: [SUSPENSION_STRAPS],
    view: [-28, 8],
  },
  'floor-elbow-row': {
    poses: [
      { ...KNEES_UP, arms: ELBOWS_BY_RIBS },
      { ...KNEES_UP, lean: -75, curl: -4, nod: 6, hunch: -4, arms: ELBOWS_BY_RIBS, hold: 0.7 },
    ],
    view: [-18, 10],
  },
  'wall-elbow-row': {
    poses: [
      { ...onHeels(12, aim([-17, 32], [85, 0])), nod: 10 },
      { ...onHeels(5.5, aim([-50, 28], [80, 0])), hunch: -3, hold: 0.7 },
    ],
    props: [wall(-39)],
    view: [4, 8],
  },
  'elbow-bridge-row': {
    poses: [
      onHeels(88, ELBOWS_WIDE, 89),
      { ...onHeels(82.5, ELBOWS_WIDE, 89), hunch: -4, shrug: -3, hold: 0.8 },
    ],
    view: [-16, 9],
  },
  'seated-self-resisted-row': {
    poses: traced(kneePulledIn),
    props: [stool()],
    view: [-22, 12],
    still: TRACED_PEAK,
  },
  'prone-row': {
    poses: [
      { ...PRONE, nod: 0, arms: aim([84, 4]), seconds: 0.4 },
      { ...CHEST_LIFTED, arms: aim([96, 4]), seconds: 0.5 },
      { ...CHEST_LIFTED, hunch: -3, arms: aim([68, 160], [80, 0]), seconds: 0.9, hold: 1 },
      { ...CHEST_LIFTED, arms: aim([96, 4]), seconds: 0.9 },
    ],
    view: OVER_THE_BACK,
    still: 2,
  },
  'seated-shoulder-blade-squeeze': {
    poses: [
      { ...SEATED, hunch: 3, arms: aim([8, 8], [92, 0]) },
      { ...SEATED, hunch: -4, curl: -6, arms: aim([-42, 8], [80, 10]), hold: 1.2 },
    ],
    props: [stool()],
    view: FROM_BEHIND,
    closeUp: UPPER_BODY,
  },
};
