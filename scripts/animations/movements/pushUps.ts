import { carry, type Limb, type Pose, reach, swing } from '../figure/pose';
import { BAND_AROUND_BACK } from '../kit/equipment/bands';
import { chair, wall } from '../kit/equipment/furniture';
import { SEAT_HEIGHT } from '../kit/equipment/parts';
import { shinDown } from '../kit/feet';
import { palm, palmOnWall } from '../kit/hands';
import { leaning, onToes, plank } from '../kit/leaningStances';
import { allWith } from '../kit/sequences';
import type { Movements } from '../movement';

/** Low and towards the head, from where the chest shows. */
const FLOOR_VIEW = [44, 7] as const;
/** Any further round, and the wall would hide the hands. */
const WALL_VIEW = [-6, 8] as const;

const HANDS = palm(124, 27);
const TOP = plank(70.5, HANDS);
const BOTTOM = plank(87, HANDS);
const CHEST_DOWN: Pose = { ...plank(92, palm(124, 27, 0, [-1, 0.6, 0.9])), nod: -18 };

function onKnees(lean: number): Pose {
  const legs = shinDown(-lean);
  return { pin: 'rightKnee', at: [0, 5.5], lean, legs, arms: palm(76, 27) };
}

function archer(lean: number, turn: number): Pose {
  const arms: Limb = { ...palm(133, 58, 0, [-1, 0.6, 0.3]), fingers: [0.6, 0, 1] };
  return { ...plank(lean, arms), at: [0, 3, 9], turn };
}

function oneArmed(lean: number): Pose {
  return {
    ...plank(lean, palm(119, 19, 0, [-1, 0.4, 0.2])),
    legs: swing([0, 17]),
    leftArm: carry([-13, -40, 2], [-0.1, 0, 1]),
  };
}

const DIVING_HANDS = palm(125, 26, 0, [-1, 0.4, 0.8]);
const FOREARMS_ON_WALL = palmOnWall(70, 165, 19, [0.6, -1, 0]);

export const PUSH_UPS: Movements = {
  'push-up': { poses: [TOP, BOTTOM], view: FLOOR_VIEW, still: 0 },
  'knee-push-up': { poses: [onKnees(51.5), onKnees(79)], view: FLOOR_VIEW, still: 0 },
  'incline-push-up': {
    poses: [51, 68].map((lean) => plank(lean, palm(128, 18, SEAT_HEIGHT))),
    props: [chair(144, -1)],
    view: [6, 8],
    still: 0,
  },
  'wall-push-up': {
    poses: [9.5, 26].map((lean) => leaning(lean, palmOnWall(85, 130, 27, [-0.4, -1, 0.6]))),
    props: [wall(85)],
    view: WALL_VIEW,
    still: 0,
  },
  'decline-push-up': {
    poses: [
      plank(90, palm(132, 27), SEAT_HEIGHT),
      { ...plank(105, palm(132, 27), SEAT_HEIGHT), nod: -15 },
    ],
    props: [chair(-8)],
    view: [36, 7],
    still: 0,
  },
  'hand-release-push-up': {
    poses: [
      TOP,
      CHEST_DOWN,
      {
        ...CHEST_DOWN,
        arms: palm(126, 38, 12, [-1, 0.4, 0.5]),
        hunch: -3,
        seconds: 0.3,
        hold: 0.4,
      },
      { ...CHEST_DOWN, seconds: 0.3 },
    ],
    view: [52, 6],
    still: 2,
  },
  'archer-push-up': { poses: [archer(76.7, 0), archer(87, -7.5)], view: [70, 14] },
  'one-arm-push-up': {
    poses: [oneArmed(70), oneArmed(85.5)],
    view: [40, 20],
    still: 0,
    side: 'right',
  },
  'dive-bomber-push-up': {
    poses: allWith({ arms: DIVING_HANDS }, [
      { ...onToes(41, 35), lean: 133, seconds: 0.55 },
      { ...onToes(64, 55), lean: 124, nod: -35, seconds: 0.8, passing: true },
      { ...onToes(86, 75), lean: 90, curl: -8, nod: -20, seconds: 0.5, passing: true },
      { ...onToes(87, 78), lean: 66, curl: -50, nod: -5, seconds: 0.7, hold: 0.2 },
      { ...onToes(62, 55), lean: 93, curl: -14, seconds: 0.55, passing: true },
    ]),
    view: [30, 8],
    still: 3,
  },
  'band-push-up': { poses: [TOP, BOTTOM], props: [BAND_AROUND_BACK], view: [40, 16], still: 0 },
  'forearm-wall-press': {
    poses: [
      { ...leaning(18.5, FOREARMS_ON_WALL), hunch: -5, curl: -4, hold: 0.3 },
      { ...leaning(10, FOREARMS_ON_WALL), hunch: 6, curl: 14, nod: -8, hold: 0.3 },
    ],
    props: [wall(70)],
    view: WALL_VIEW,
  },
  'clap-push-up': {
    poses: [
      { ...TOP, seconds: 0.6, hold: 0.3 },
      { ...BOTTOM, seconds: 0.6 },
      { ...TOP, seconds: 0.3, passing: true },
      {
        ...plank(63, { ...reach([128, 32, 3], [-1, 0, 0.8]), fingers: [1, -0.7, 0] }),
        seconds: 0.22,
      },
      { ...plank(71.5, HANDS), seconds: 0.22, passing: true },
      { ...plank(79, HANDS), seconds: 0.25 },
    ],
    view: [50, 7],
    still: 3,
  },
};
