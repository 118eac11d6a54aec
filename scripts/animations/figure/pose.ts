import type { Vector } from '../vector';

/**
 * The figure is 175 cm tall. Standing, its ankles are at 8, knees 50, hips 93, shoulders 143 and
 * the centre of its head at 165. A leg reaches 85 from the hip, and an arm 62 from the shoulder.
 */
export const BUILD = {
  thigh: 43,
  shin: 42,
  upperArm: 30,
  forearm: 32,
  /** From the middle of the body. */
  hipOut: 9,
  shoulderOut: 19,
  /** The centres of the rounded ends of a foot, from the ankle. */
  heel: [-3, -4, 0],
  toe: [15, -5, 0],
} as const;

export type Side = 'left' | 'right';
export const SIDES: readonly Side[] = ['left', 'right'];

export type JointName =
  | 'hips'
  | 'waist'
  | 'ribs'
  | 'shoulders'
  | 'head'
  | `${Side}${'Shoulder' | 'Elbow' | 'Hand' | 'Fingers' | 'Hip' | 'Knee' | 'Ankle' | 'Heel' | 'Toe'}`;

/**
 * Where a bone points, in degrees: 0 is down, 90 forward, 180 up and -90 back. A second number
 * lifts it out to its own side: [0, 90] is straight out, and a negative one crosses the body.
 */
export type Heading = number | readonly [pitch: number, out: number];

/** A limb's vectors count their third number out to its own side, so that one fits both sides. */
export type Limb = (
  | { upper: Heading; lower: Heading }
  | { target: Vector; /** The way that the elbow or knee points. */ bend?: Vector }
) & {
  against: 'room' | 'trunk';
  /** Opens the hand, with the fingers pointing this way in the room. */
  fingers?: Vector;
  /** Sets the foot against the room: degrees of toes down, and of toes turned out. */
  foot?: readonly [pitch: number, turn: number];
  /** Otherwise the foot is square to the shin, and this points the toes by some degrees. */
  point?: number;
};

/** Angles are in degrees, and zero where left out. */
export interface Pose {
  /** Where the pinned joint is. With two numbers, the hips stay on the room's middle line. */
  at: readonly [number, number] | Vector;
  /** The hips unless named. A limb that reaches for a point in the room cannot be pinned. */
  pin?: JointName;

  /** The whole body, in this order: to its left, forward (90 is face down), and to its right. */
  turn?: number;
  lean?: number;
  tilt?: number;
  /** The whole body about its own length, to its left. */
  roll?: number;
  /** The spine: rounded forward (negative arches), bent to the right, twisted to the left. */
  curl?: number;
  sideBend?: number;
  twist?: number;
  /** The head, likewise. */
  nod?: number;
  headTilt?: number;
  headTurn?: number;
  /** Centimetres by which the shoulders rise and come forward, and the head comes forward. */
  shrug?: number;
  hunch?: number;
  chin?: number;
  /** Centimetres by which the belly swells. */
  breath?: number;

  /** One side's own entry wins over the pair's. Limbs left out hang along the trunk. */
  arms?: Limb;
  leftArm?: Limb;
  rightArm?: Limb;
  legs?: Limb;
  leftLeg?: Limb;
  rightLeg?: Limb;

  /** A point that moves with the poses, for something thrown or rolled. */
  loose?: Vector;

  /** The time taken to arrive here from the pose before, and the time spent here. */
  seconds?: number;
  hold?: number;
  /** The movement passes through this pose without slowing. */
  passing?: boolean;
  /** Nothing supports the figure on the way to or from this pose. */
  airborne?: boolean;
}

/** Points the bones against the room, so that they keep their direction as the trunk moves. */
export function aim(upper: Heading, lower: Heading = upper): Limb {
  return { against: 'room', upper, lower };
}

/** Points the bones against the trunk, as if it were upright. */
export function swing(upper: Heading, lower: Heading = upper): Limb {
  return { against: 'trunk', upper, lower };
}

/** Puts the hand or ankle at a point in the room. It stays there while the body moves. */
export function reach(target: Vector, bend?: Vector): Limb {
  return { against: 'room', target, bend };
}

/** Puts a hand at a point from between the shoulders, or an ankle from between the hips. */
export function carry(target: Vector, bend?: Vector): Limb {
  return { against: 'trunk', target, bend };
}

function opposite(point: Vector): Vector {
  return [point[0], point[1], -point[2]];
}

/** The same pose on the other side. */
export function mirrored(pose: Pose): Pose {
  const { at, pin, loose } = pose;
  const otherSide = pin?.replace(/^(left|right)/, (side) => (side === 'left' ? 'right' : 'left'));
  const angles = ['turn', 'tilt', 'roll', 'sideBend', 'twist', 'headTilt', 'headTurn'] as const;
  return {
    ...pose,
    ...Object.fromEntries(angles.map((angle) => [angle, -(pose[angle] ?? 0)])),
    at: at.length === 3 ? opposite(at) : at,
    pin: otherSide as JointName | undefined,
    loose: loose && opposite(loose),
    leftArm: pose.rightArm,
    rightArm: pose.leftArm,
    leftLeg: pose.rightLeg,
    rightLeg: pose.leftLeg,
  };
}

/** One even round of something like pedalling, from the pose at each angle of the round. */
export function cycle(seconds: number, poseAt: (degrees: number) => Pose): Pose[] {
  const steps = 24;
  return Array.from({ length: steps }, (_, step) => ({
    ...poseAt((360 * step) / steps),
    seconds: seconds / steps,
    passing: true,
  }));
}
