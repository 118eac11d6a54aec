import { type Limb, type Pose, swing } from '../figure/pose';
import { skeletonOf } from '../figure/skeleton';
import { chair, wall } from '../kit/equipment/furniture';
import { SEAT_HEIGHT } from '../kit/equipment/parts';
import { palm } from '../kit/hands';
import { onToes } from '../kit/leaningStances';
import { allWith } from '../kit/sequences';
import type { Movements } from '../movement';
import { mix, type Vector } from '../vector';

const ELBOWS_TO_FEET: Vector = [-1, 0, 0.55];
const LONG_LEGS: Limb = { ...swing(0), point: 30 };

const HEELS_ON_WALL: Pose = { pin: 'shoulders', at: [0, 63], lean: 188, legs: LONG_LEGS };

const WALL_BEHIND = -1;

/** A straight body with its toes on the wall, from 0 (far out) to 1 (nearly upright). */
function upTheWall(share: number): Pose {
  const pose: Pose = { at: [0, 0], lean: mix(145, 172, share), legs: LONG_LEGS };
  const { shoulders, rightToe } = skeletonOf(pose);
  return { ...pose, pin: 'shoulders', at: [WALL_BEHIND + 3 + shoulders[0] - rightToe[0], 62] };
}

const handUnder = (share: number, lift = 0): Limb =>
  palm(upTheWall(share).at[0], 23, lift, ELBOWS_TO_FEET);

function walking(share: number, leftArm: Limb, rightArm: Limb): Pose {
  return { ...upTheWall(share), leftArm, rightArm, seconds: 0.28, passing: true };
}

const STEPPING_LEG: Limb = { ...swing(14, -22), point: 20 };
const WALL_WALK: Pose[] = [
  { ...walking(0.12, handUnder(0), handUnder(0.25, 7)), leftLeg: STEPPING_LEG },
  walking(0.25, handUnder(0), handUnder(0.5)),
  { ...walking(0.5, handUnder(0.5, 8), handUnder(0.5)), rightLeg: STEPPING_LEG },
  walking(0.75, handUnder(1), handUnder(0.5)),
  { ...walking(0.88, handUnder(1), handUnder(0.75, 7)), leftLeg: STEPPING_LEG },
];

export const HANDSTANDS: Movements = {
  'pike-push-up': {
    poses: allWith({ arms: palm(85, 26, 0, ELBOWS_TO_FEET) }, [
      { ...onToes(22, 35), lean: 147 },
      { ...onToes(51, 58), lean: 145 },
    ]),
    view: [20, 10],
  },
  'incline-pike-push-up': {
    poses: allWith({ arms: palm(99, 18, SEAT_HEIGHT, [-1, 0, 1]) }, [
      { ...onToes(8, 10), lean: 115 },
      { ...onToes(33, 34), lean: 112 },
    ]),
    props: [chair(115, -1)],
    view: [12, 12],
  },
  'feet-elevated-pike-push-up': {
    poses: allWith({ arms: palm(94, 26, 0, ELBOWS_TO_FEET) }, [
      { ...onToes(55, 80, SEAT_HEIGHT), lean: 168 },
      { ...onToes(75, 95, SEAT_HEIGHT), lean: 163 },
    ]),
    props: [chair(-10)],
    view: [20, 10],
  },
  'wall-handstand-push-up': {
    poses: allWith({ arms: palm(-12, 29, 0, ELBOWS_TO_FEET) }, [
      HEELS_ON_WALL,
      {
        ...HEELS_ON_WALL,
        at: [0, 33],
      },
    ]),
    props: [wall(25, 220)],
    view: [-34, 8],
  },
  'wall-handstand-hold': {
    poses: [
      { ...upTheWall(0), arms: handUnder(0), seconds: 0.3, hold: 0.2 },
      ...WALL_WALK,
      {
        ...upTheWall(1),
        arms: handUnder(1),
        at: [upTheWall(1).at[0], 66],
        shrug: 2,
        seconds: 0.3,
        hold: 2,
      },
      ...[...WALL_WALK].reverse(),
    ],
    props: [wall(WALL_BEHIND, 220)],
    view: [24, 8],
    still: WALL_WALK.length + 1,
  },
};
