import { aim, carry, type Limb, type Pose, reach } from '../figure/pose';
import type { Skeleton } from '../figure/skeleton';
import { barbell, TRAP_BAR } from '../kit/equipment/barbells';
import { cable } from '../kit/equipment/cables';
import { dumbbells, kettlebell } from '../kit/equipment/handWeights';
import { planted } from '../kit/feet';
import { betweenHands } from '../kit/places';
import { andBack, paced, passing } from '../kit/sequences';
import type { Movements } from '../movement';
import { add, between, minus, times, unit, type Vector } from '../vector';

/** Placed by the shoulders, so that a weight on straight arms travels in a straight line. */
function lift(shoulders: [number, number], lean: number, legs: Limb, arms: Limb): Pose {
  return { pin: 'shoulders', at: shoulders, lean, nod: -lean / 4, legs, arms };
}

const SUMO = planted(0, 38, { turn: 38 });
const HIP_WIDTH = planted(0, 14, { turn: 10 });
const WIDE = planted(0, 23, { turn: 15 });
const handsTogether = (pitch: number): Limb => aim([pitch, -14]);

const STOOD_WIDE = lift([0, 141.5], 0, WIDE, handsTogether(16));
const HIKED = lift([18, 99], 70, WIDE, handsTogether(-36));

const inLineWithArms = (figure: Skeleton): Vector => minus(betweenHands(figure), figure.shoulders);

const CLEAN_START = lift([13, 82.5], 60, HIP_WIDTH, aim([0, 13]));
const BAR_AT_KNEES = passing(lift([15, 112], 54, HIP_WIDTH, aim([-3, 13])));
const ON_TOES = planted(0, 14, { turn: 10, heel: 28 });
const FRONT_RACK = carry([10, 6, 33], [1, -0.45, 0.1]);
const BAR_AT_RIBS = carry([17, -22, 33], [-0.5, 0.3, 1]);
const TURNING_OVER = carry([19, -4, 33], [-0.4, -1, 0.7]);

const FREE_ARM = aim([-28, 26]);
const oneArmed = (pose: Pose): Pose => ({ ...pose, leftArm: FREE_ARM });
const WIDE_ON_TOES = planted(0, 23, { turn: 15, heel: 25 });
const OVERHEAD = carry([0, 61.5, 19], [0.3, 0, 1]);

/** In line with a hanging arm, and rolled onto the outside of the forearm as the hand rises. */
function cleanedBell({ rightHand, rightShoulder }: Skeleton): Vector {
  const racked = Math.min(1, Math.max(0, (rightHand[1] - 95) / 35));
  const hanging = unit(minus(rightHand, rightShoulder));
  const swungOut = times([1, 0, 0.5], racked * (1 - racked));
  return add(between(hanging, [0.15, -0.6, 0.8], racked), swungOut);
}

export const HIP_DRIVES: Movements = {
  'sumo-deadlift': {
    poses: andBack(
      paced(0.6, [
        lift([11, 84], 52, SUMO, aim([0, -2])),
        passing(lift([11, 112], 42, SUMO, aim([0, -2]))),
        lift([0, 137.5], 0, SUMO, aim([11, -2])),
      ]),
    ),
    props: [barbell(22, betweenHands, 88)],
    view: [-58, 12],
    still: 0,
  },
  'trap-bar-deadlift': {
    poses: andBack(
      paced(0.6, [
        lift([8, 83.5], 50, HIP_WIDTH, aim([-3, 9])),
        passing(lift([8, 114], 36, HIP_WIDTH, aim([-3, 9]))),
        lift([0, 142.5], 0, HIP_WIDTH, aim([2, 9])),
      ]),
    ),
    props: [TRAP_BAR],
    view: [-52, 20],
    still: 0,
  },
  'kettlebell-deadlift': {
    poses: andBack(
      paced(0.6, [
        lift([13, 87], 66, WIDE, handsTogether(-7)),
        passing(lift([11, 117], 44, WIDE, handsTogether(-2))),
        STOOD_WIDE,
      ]),
    ),
    props: [kettlebell()],
    view: [-50, 10],
    still: 0,
  },
  'kettlebell-swing': {
    poses: andBack(
      paced(0.4, [
        HIKED,
        passing(lift([7, 134], 20, WIDE, handsTogether(18))),
        lift([-3, 141.5], -3, WIDE, handsTogether(84)),
      ]),
    ),
    props: [kettlebell(betweenHands, inLineWithArms)],
    view: [-24, 10],
    still: 2,
  },
  'cable-pull-through': {
    poses: andBack(
      paced(0.55, [
        lift([20, 98], 74, WIDE, handsTogether(-42)),
        passing(lift([16, 125], 40, WIDE, handsTogether(-16))),
        lift([5, 141], 4, WIDE, handsTogether(8)),
      ]),
    ),
    props: [cable([-85, 14, 0], ['leftHand', 'rightHand'])],
    view: [-18, 10],
    still: 0,
  },
  'power-clean': {
    poses: [
      { ...CLEAN_START, seconds: 0.45, hold: 0.2 },
      { ...BAR_AT_KNEES, seconds: 0.5 },
      passing({ ...lift([-3, 148], -6, ON_TOES, aim([17, 13])), shrug: 4, seconds: 0.28 }),
      passing({ ...lift([-3, 146], -6, ON_TOES, BAR_AT_RIBS), shrug: 4, seconds: 0.15 }),
      passing({ ...lift([-3, 135], 4, HIP_WIDTH, TURNING_OVER), seconds: 0.16 }),
      { ...lift([-2, 120], 18, HIP_WIDTH, FRONT_RACK), seconds: 0.22 },
      { ...lift([0, 142.5], 0, HIP_WIDTH, FRONT_RACK), seconds: 0.5, hold: 0.3 },
      passing({ ...lift([0, 142], 0, HIP_WIDTH, TURNING_OVER), seconds: 0.25 }),
      passing({ ...lift([0, 142], 0, HIP_WIDTH, BAR_AT_RIBS), seconds: 0.18 }),
      passing({ ...lift([3, 139], 9, HIP_WIDTH, aim([11, 13])), seconds: 0.3 }),
      { ...BAR_AT_KNEES, seconds: 0.35 },
    ],
    props: [barbell(22)],
    view: [42, 10],
    still: 5,
  },
  'dumbbell-snatch': {
    poses: [
      { ...lift([13, 67], 66, WIDE, aim([-3, -16])), seconds: 0.7, hold: 0.2 },
      passing({ ...lift([11, 114], 44, WIDE, aim([0, -12])), seconds: 0.45 }),
      passing({
        ...lift([0, 146], -3, WIDE_ON_TOES, carry([18, -12, 14], [-0.2, 0.5, 1])),
        seconds: 0.35,
      }),
      { ...lift([0, 128], 12, WIDE, reach([1, 189.5, 19], [0.3, 0, 1])), seconds: 0.3 },
      { ...lift([0, 141.5], 0, WIDE, OVERHEAD), seconds: 0.4, hold: 0.3 },
      { ...lift([0, 141.5], 0, WIDE, carry([17, 3, 23], [0.3, -1, 0.4])), seconds: 0.55 },
      passing({ ...lift([6, 134], 18, WIDE, aim([10, -10])), seconds: 0.5 }),
    ].map(oneArmed),
    props: [dumbbells('across', ['right'])],
    view: [34, 8],
    still: 3,
  },
  'kettlebell-clean': {
    poses: andBack(
      paced(0.32, [
        HIKED,
        passing(lift([6, 135], 17, WIDE, aim([8, -10], [20, -14]))),
        passing({ ...STOOD_WIDE, arms: aim([-24, 6], [84, -28]) }),
        { ...STOOD_WIDE, arms: aim([14, -3], [158, -18]), hold: 0.5 },
      ]),
    ).map(oneArmed),
    props: [kettlebell('rightHand', cleanedBell)],
    view: [-14, 10],
    still: 3,
  },
};
