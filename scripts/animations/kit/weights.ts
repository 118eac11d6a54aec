import type { Equipment } from '@shared/exercises';

import { ball, line, type Solid, tube } from '../drawing/solids';
import type { JointName, Side } from '../figure/pose';
import type { Skeleton } from '../figure/skeleton';
import type { Prop } from '../movement';
import { add, along, axesAlong, between, ROOM, unit, type Vector, within } from '../vector';

/** A joint, a point of the room, or anything worked out from the figure. */
export type Place = JointName | Vector | ((figure: Skeleton) => Vector);

export function locate(place: Place, figure: Skeleton): Vector {
  if (typeof place === 'string') return figure[place];
  return typeof place === 'function' ? place(figure) : place;
}

export const betweenHands = ({ leftHand, rightHand }: Skeleton): Vector =>
  between(leftHand, rightHand);

export const BOTH: readonly Side[] = ['left', 'right'];

/** A weight plate, `offset` along a bar from `centre`. */
export function plate(
  centre: Vector,
  bar: Vector,
  offset: number,
  radius: number,
  thick = 6,
): Solid {
  const face = (side: number): Vector => along(centre, bar, offset + (side * thick) / 2);
  return tube(face(-1), face(1), radius, 'iron');
}

/** Full plates have a radius of 22, and matter when the bar rests on the floor. They hide more. */
export function barbell(plateRadius = 15, place: Place = betweenHands, halfLength = 80): Prop {
  return {
    is: 'barbell',
    moving: (figure) => {
      const centre = locate(place, figure);
      const end = (side: number): Vector => along(centre, ROOM.right, side * halfLength);
      const plates = [-1, 1].map((side) =>
        plate(centre, ROOM.right, side * (halfLength - 14), plateRadius),
      );
      return [tube(end(-1), end(1), 1.6, 'steel'), ...plates];
    },
  };
}

export function dumbbellAt(centre: Vector, handle: Vector): Solid[] {
  return [
    tube(along(centre, handle, -9), along(centre, handle, 9), 1.6, 'steel'),
    ...[-10, 10].map((offset) => plate(centre, handle, offset, 6.2, 7)),
  ];
}

/**
 * The handle lies across the room, or as in a hammer grip (in the plane in which the elbow
 * bends), or along a given direction whose third number is out to that side.
 */
export type Grip = 'across' | 'hammer' | Vector | ((figure: Skeleton, side: Side) => Vector);

function handleOf(grip: Grip, figure: Skeleton, side: Side): Vector {
  if (grip === 'across') return ROOM.right;
  if (grip === 'hammer') return figure[side].arm.lower.forward;
  if (typeof grip === 'function') return unit(grip(figure, side));
  return unit([grip[0], grip[1], grip[2] * figure[side].side]);
}

export function dumbbells(grip: Grip = 'across', sides = BOTH): Prop {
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

export function medicineBall(place: Place = betweenHands): Prop {
  return { is: 'medicine_ball', moving: (figure) => [ball(locate(place, figure), 13, 'rubber')] };
}

/** A ball at each pose's `loose` point. */
export function looseBall(is: Equipment, radius: number): Prop {
  return { is, moving: ({ loose }) => [ball(loose, radius, 'rubber')] };
}
