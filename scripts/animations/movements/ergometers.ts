import { cycle, type Limb, type Pose, reach } from '../figure/pose';
import {
  AIR_BIKE_PIVOT,
  airBike,
  ARM_CRANK,
  armErgometer,
  BIKE_CRANK,
  BIKE_GRIP,
  elliptical,
  onCrank,
  pedalling,
  RECUMBENT_CRANK,
  recumbentBike,
  rower,
  ROWER_FEET,
  skiErgometer,
  STAIR,
  STAIR_RAIL,
  stairMill,
  uprightBike,
} from '../kit/equipment/cardioMachines';
import { planted } from '../kit/feet';
import { stride } from '../kit/gaits';
import { andBack, twice } from '../kit/sequences';
import { SEATED } from '../kit/stances';
import type { Movements } from '../movement';
import { cos, sin, type Vector } from '../vector';

const ELBOWS_DOWN: Vector = [-0.4, -1, 0.35];

/** The left limb does what the right one does, half a round later. */
const opposedLegs = (degrees: number, leg: (degrees: number) => Limb): Partial<Pose> => ({
  rightLeg: leg(degrees),
  leftLeg: leg(degrees + 180),
});
const opposedHands = (degrees: number, hand: (degrees: number) => Vector): Partial<Pose> => ({
  rightArm: reach(hand(degrees), ELBOWS_DOWN),
  leftArm: reach(hand(degrees + 180), ELBOWS_DOWN),
});

const inSaddle = (degrees: number): Pose => ({
  at: [0, 100],
  lean: 25,
  nod: -15,
  ...opposedLegs(degrees, (angle) => pedalling(BIKE_CRANK, angle, 12)),
});

const onStair = (moment: number, heel = 0): [number, number, number] => {
  const level = STAIR.landing - moment / 4;
  return [level * STAIR.run, level * STAIR.rise, heel];
};
const CLIMB = stride(
  {
    seconds: 1.75,
    feet: [
      ...[0, 1, 2, 3].map((moment) => onStair(moment)),
      onStair(4, 6),
      onStair(5, 30),
      [-6, 10, 25],
      [15, 20, 4],
    ],
    hips: [85, 85, 87, 87],
    lean: 7,
    arms: reach(STAIR_RAIL, ELBOWS_DOWN),
  },
  { height: STAIR.height, incline: 0 },
);

const rowing = (hips: number, lean: number, handle: number, seconds: number): Pose => ({
  at: [hips, 45],
  lean,
  nod: -lean / 2,
  legs: ROWER_FEET,
  arms: reach([handle, 70, 20], [-1, -0.5, 0.5]),
  seconds,
});

const SKI_FEET = planted(0, 14);

export const ERGOMETERS: Movements = {
  'stationary-bike': {
    poses: cycle(1, (degrees) => ({ ...inSaddle(degrees), arms: reach(BIKE_GRIP, ELBOWS_DOWN) })),
    props: [uprightBike()],
    view: [18, 10],
    still: 4,
  },
  'air-bike-sprint': {
    poses: twice(
      cycle(0.75, (degrees) => ({
        ...inSaddle(degrees),
        lean: 20,
        twist: -8 * sin(degrees),
        ...opposedHands(degrees, (angle) => onCrank(AIR_BIKE_PIVOT, 68, -1 - 13 * sin(angle), 26)),
      })),
    ),
    props: [airBike()],
    view: [18, 10],
    still: 5,
  },
  'recumbent-bike': {
    poses: cycle(1.1, (degrees) => ({
      at: SEATED.at,
      lean: -22,
      nod: 16,
      arms: reach([13, 52, 26], ELBOWS_DOWN),
      ...opposedLegs(degrees, (angle) => pedalling(RECUMBENT_CRANK, angle, -55)),
    })),
    props: [recumbentBike(22)],
    view: [16, 12],
    still: 6,
  },
  'elliptical-trainer': {
    poses: cycle(1.3, (degrees) => ({
      at: [0, 109],
      lean: 4,
      ...opposedLegs(degrees, (angle) =>
        planted(23 * sin(angle), 12, { on: 26 + 7 * cos(angle), turn: 0 }),
      ),
      ...opposedHands(degrees, (angle) => [42 - 13 * sin(angle), 140, 26]),
    })),
    props: [elliptical()],
    view: [16, 10],
    still: 6,
  },
  'stair-climber': {
    poses: CLIMB,
    props: [stairMill()],
    view: [-16, 10],
    still: 0,
  },
  'rowing-machine': {
    poses: [
      rowing(24, 24, 101, 0.65),
      { ...rowing(-14, 14, 54, 0.5), passing: true },
      rowing(-20, -22, -14, 0.42),
      { ...rowing(-20, -14, 25, 0.35), passing: true },
      { ...rowing(-19, 22, 57, 0.35), passing: true },
    ],
    props: [rower()],
    view: [-18, 14],
    still: 2,
  },
  'ski-ergometer': {
    poses: [
      {
        at: [2, 92.5],
        lean: 6,
        legs: SKI_FEET,
        arms: reach([42, 184, 22], [0.6, -1, 0.4]),
        seconds: 0.45,
      },
      {
        at: [-12, 86],
        lean: 34,
        legs: SKI_FEET,
        arms: reach([54, 118, 23], ELBOWS_DOWN),
        seconds: 0.35,
        passing: true,
      },
      {
        at: [-22, 78],
        lean: 55,
        nod: -15,
        legs: SKI_FEET,
        arms: reach([-10, 54, 26], [-1, 0.3, 0.3]),
        seconds: 0.35,
      },
      {
        at: [-10, 87],
        lean: 28,
        legs: SKI_FEET,
        arms: reach([56, 104, 23], ELBOWS_DOWN),
        seconds: 0.45,
        passing: true,
      },
    ],
    props: [skiErgometer()],
    view: [-24, 8],
  },
  'arm-ergometer': {
    poses: andBack(
      cycle(1.2, (degrees) => ({
        ...SEATED,
        lean: -4,
        ...opposedHands(degrees, (angle) => onCrank(ARM_CRANK, 14, angle, 17)),
      })),
    ),
    props: [armErgometer(4)],
    view: [14, 12],
    still: 6,
  },
};
