import type { JointName, Pose, Side } from '../figure/pose';
import { type Skeleton, skeletonOf } from '../figure/skeleton';
import { add, type Axes, between, type Vector, within } from '../vector';

/** A joint, a point of the room, or anything worked out from the figure. */
export type Place = JointName | Vector | ((figure: Skeleton) => Vector);

export function locate(place: Place, figure: Skeleton): Vector {
  if (typeof place === 'string') return figure[place];
  return typeof place === 'function' ? place(figure) : place;
}

export const locateAll = (places: readonly Place[], figure: Skeleton): Vector[] =>
  places.map((place) => locate(place, figure));

export const betweenHands = ({ leftHand, rightHand }: Skeleton): Vector =>
  between(leftHand, rightHand);

export const betweenAnkles = ({ leftAnkle, rightAnkle }: Skeleton): Vector =>
  between(leftAnkle, rightAnkle);

/** A point of the upper body, given from between the shoulders. */
export function onChest(offset: Vector): (figure: Skeleton) => Vector {
  return ({ shoulders, chest }) => add(shoulders, within(chest, offset));
}

/** Under the arch of a foot, at its outer edge. */
export const underFoot =
  (side: Side) =>
  (figure: Skeleton): Vector =>
    add(figure[`${side}Ankle`], within(figure[side].foot, [7, -6.5, 6 * figure[side].side]));

/** A point under a thigh near its knee, moved some way to the right. */
export function underThigh(pose: Pose, side: Side, right = 0): Vector {
  const { root, upper } = skeletonOf(pose)[side].leg;
  return add(root, within(upper, [-7, -34, right]));
}

/** Gives points along some axes, from an origin. */
export function pointsFrom(origin: Vector, axes: Axes): (...offset: Vector) => Vector {
  return (...offset) => add(origin, within(axes, offset));
}
