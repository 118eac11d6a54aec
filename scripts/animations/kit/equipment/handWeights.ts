import { ball, line, type Solid, tube } from '../../drawing/solids';
import { type Side, SIDES } from '../../figure/pose';
import type { Skeleton } from '../../figure/skeleton';
import type { Prop } from '../../movement';
import {
  add,
  along,
  axesAlong,
  between,
  cos,
  minus,
  ROOM,
  sin,
  unit,
  type Vector,
  within,
} from '../../vector';
import { betweenHands, locate, type Place } from '../places';
import { plate } from './parts';

function dumbbellAt(centre: Vector, handle: Vector): Solid[] {
  return [
    tube(along(centre, handle, -9), along(centre, handle, 9), 1.6, 'steel'),
    ...[-10, 10].map((offset) => plate(centre, handle, offset, 6.2, 7)),
  ];
}

/**
 * The handle lies across the room, or as in a hammer grip (in the plane in which the elbow
 * bends), or along a given direction whose third number is out to that side.
 */
type Grip = 'across' | 'hammer' | Vector | ((figure: Skeleton, side: Side) => Vector);

function handleOf(grip: Grip, figure: Skeleton, side: Side): Vector {
  if (grip === 'across') return ROOM.right;
  if (grip === 'hammer') return figure[side].arm.lower.forward;
  if (typeof grip === 'function') return unit(grip(figure, side));
  return unit([grip[0], grip[1], grip[2] * figure[side].side]);
}

export function dumbbells(grip: Grip = 'across', sides = SIDES): Prop {
  return {
    is: 'dumbbells',
    moving: (figure) =>
      sides.flatMap((side) => {
        const centre = between(figure[`${side}Hand`], figure[`${side}Fingers`], 0.8);
        return dumbbellAt(centre, handleOf(grip, figure, side));
      }),
  };
}

/** One dumbbell, held by its upper end in both hands. */
export function uprightDumbbell(): Prop {
  return {
    is: 'dumbbells',
    moving: (figure) => dumbbellAt(add(betweenHands(figure), [0, -5, 0]), ROOM.up),
  };
}

/** Lies on top of hands whose palms face up (1), or under hands whose palms face down (-1). */
export function wristDumbbells(palms: 1 | -1): Prop {
  return {
    is: 'dumbbells',
    moving: (figure) =>
      SIDES.flatMap((side) => {
        const [wrist, fingers] = [figure[`${side}Hand`], figure[`${side}Fingers`]];
        const top = axesAlong(minus(wrist, fingers)).forward;
        return dumbbellAt(along(between(wrist, fingers, 0.9), top, 4 * palms), ROOM.right);
      }),
  };
}

/** A dumbbell that hangs from a belt, in front of the thighs. */
export const BELTED_DUMBBELL: Prop = {
  is: 'dumbbells',
  moving: ({ hips, pelvis }) => {
    const around = (degrees: number): Vector =>
      add(hips, within(pelvis, [11 * cos(degrees), 11 - 3 * cos(degrees), 15 * sin(degrees)]));
    const belt = Array.from({ length: 13 }, (_, step) => around(step * 30));
    const weight = add(hips, [17, -34, 0]);
    return [
      ...line(belt, 2.2, 'iron'),
      ...line([around(-40), add(weight, [0, 12, 0]), around(40)], 0.9, 'iron'),
      ...dumbbellAt(weight, ROOM.up),
    ];
  },
};

export const DUMBBELL_ON_HIPS: Prop = {
  is: 'dumbbells',
  moving: (figure) => dumbbellAt(betweenHands(figure), ROOM.right),
};

/** `hangs` is the way from the handle to the bell, whose bottom is 27 from the hand. */
export function kettlebell(
  hand: Place = betweenHands,
  hangs: Vector | ((figure: Skeleton) => Vector) = [0, -1, 0],
): Prop {
  return {
    is: 'kettlebell',
    moving: (figure) => {
      const axes = axesAlong(locate(hangs, figure));
      const at = (down: number, side: number): Vector =>
        add(locate(hand, figure), within(axes, [0, down, side]));
      const handle = line([at(12, -6), at(0, -7), at(0, 7), at(12, 6)], 1.6, 'iron');
      return [...handle, ball(at(17, 0), 10, 'iron')];
    },
  };
}

/** The way that a kettlebell hangs from a right hand held overhead. */
export const BELL_ON_FOREARM: Vector = [-0.55, -0.7, 0.45];
