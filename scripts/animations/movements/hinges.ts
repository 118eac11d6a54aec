import type { View } from '../drawing/camera';
import { aim, carry, type Pose } from '../figure/pose';
import { band, BAND_UNDER_FEET } from '../kit/equipment/bands';
import { barbell } from '../kit/equipment/barbells';
import { dumbbells } from '../kit/equipment/handWeights';
import { planted } from '../kit/feet';
import { ARMS_CROSSED, BAR_ON_BACK, HANDS_ON_HIPS } from '../kit/hands';
import { onChest } from '../kit/places';
import { allWith, andBack } from '../kit/sequences';
import { ON_RIGHT_LEG } from '../kit/stances';
import type { Movements } from '../movement';

const HAMSTRING_VIEW: View = [-32, 10];
const FEET = planted(0, 12);

/** Placed by the hands, so that a bar in them travels close to the legs. */
function gripping(hands: readonly [number, number], lean: number, armPitch: number): Pose {
  return {
    pin: 'rightHand',
    at: hands,
    lean,
    nod: -lean / 5,
    legs: FEET,
    arms: aim([armPitch, 5]),
  };
}

const LOCKOUT = gripping([12, 81.6], 0, 11);
const PAST_THE_KNEES: Pose = { ...gripping([9, 51], 53, -3), passing: true };

const ROMANIAN = andBack([
  LOCKOUT,
  { ...gripping([10, 67], 40, -6), passing: true, seconds: 0.65 },
  { ...gripping([9, 40], 72, -7), seconds: 0.65 },
]);

const UPRIGHT: Pose = { at: [-1, 92.3], lean: 3, legs: FEET };
const GOOD_MORNING: Pose[] = [
  UPRIGHT,
  { ...UPRIGHT, at: [-25, 87.5], lean: 76, nod: -12, seconds: 1.3 },
];

const BALANCED: Pose = { ...ON_RIGHT_LEG, lean: 3, leftLeg: aim(-6, -32), arms: aim([4, 6]) };
const TIPPED: Pose = {
  ...ON_RIGHT_LEG,
  at: [-10, 90.5],
  lean: 84,
  nod: -10,
  leftLeg: aim(-86, -88),
  arms: aim([0, 2]),
  seconds: 1.4,
};

const BACK_OF_NECK = [onChest([-3, 6, -15]), onChest([-9, 5, 0]), onChest([-3, 6, 15])];

export const HINGES: Movements = {
  'barbell-deadlift': {
    poses: andBack([
      { ...gripping([9, 22], 70, -6), hold: 0.25 },
      { ...PAST_THE_KNEES, seconds: 0.6 },
      { ...LOCKOUT, seconds: 0.6, hold: 0.2 },
    ]),
    props: [barbell(22)],
    view: [-40, 12],
    still: 0,
  },
  'romanian-deadlift': { poses: ROMANIAN, props: [barbell()], view: HAMSTRING_VIEW, still: 2 },
  'dumbbell-romanian-deadlift': {
    poses: ROMANIAN,
    props: [dumbbells()],
    view: [-22, 10],
    still: 2,
  },
  'band-deadlift': {
    poses: andBack([
      gripping([11, 36], 62, -2),
      { ...PAST_THE_KNEES, seconds: 0.45 },
      { ...LOCKOUT, seconds: 0.65, hold: 0.2 },
    ]),
    props: [BAND_UNDER_FEET],
    view: [-20, 10],
    still: 1,
  },
  'barbell-good-morning': {
    poses: allWith({ arms: BAR_ON_BACK }, GOOD_MORNING),
    props: [barbell()],
    view: HAMSTRING_VIEW,
  },
  'band-good-morning': {
    poses: allWith({ arms: carry([14, -6, 17], [0, -1, 0.5]) }, GOOD_MORNING),
    props: [BAND_UNDER_FEET, band('leftHand', ...BACK_OF_NECK, 'rightHand')],
    view: [-20, 10],
  },
  'bodyweight-good-morning': {
    poses: allWith({ arms: ARMS_CROSSED }, GOOD_MORNING),
    view: [-20, 10],
  },
  'single-leg-romanian-deadlift': { poses: [BALANCED, TIPPED], view: [-20, 10], side: 'right' },
  'single-leg-dumbbell-deadlift': {
    poses: allWith({ rightArm: HANDS_ON_HIPS }, [{ ...BALANCED, arms: aim([14, 4]) }, TIPPED]),
    props: [dumbbells('across', ['left'])],
    view: [-20, 10],
    side: 'right',
  },
  'kickstand-hip-hinge': {
    poses: allWith({ rightLeg: planted(0, 9), leftLeg: planted(-40, 11, { heel: 44 }) }, [
      { ...UPRIGHT, at: [-3, 92], arms: aim([8, 4]) },
      { ...UPRIGHT, at: [-25, 87], lean: 72, nod: -12, arms: aim([-12, -3]), seconds: 1.3 },
    ]),
    view: [-18, 10],
    side: 'right',
  },
};
