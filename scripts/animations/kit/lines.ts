import { ball, block, line, type Solid, tube } from '../drawing/solids';
import type { Skeleton } from '../figure/skeleton';
import type { Prop } from '../movement';
import { along, minus, unit, type Vector } from '../vector';
import { frame } from './furniture';
import { locate, type Place } from './weights';

const through = (places: readonly Place[], figure: Skeleton): Vector[] =>
  places.map((place) => locate(place, figure));

/** Stretched through the places in turn. */
export function band(...places: Place[]): Prop {
  return {
    is: 'resistance_band',
    moving: (figure) => line(through(places, figure), 1.3, 'rubber'),
  };
}

/** Something to tie a band to. */
export function anchorPost([x, y, z]: Vector): Prop {
  const top = Math.max(y + 15, 60);
  return {
    fixed: [tube([x, 0, z], [x, top, z], 3.5, 'furniture'), ball([x, y, z], 4.5, 'rubber')],
  };
}

/** A stack of plates between two rails, standing across the room. */
export function weightStack(forward: number, right = 0, height = 170): Solid[] {
  const plates = Array.from({ length: 7 }, (_, level) =>
    block([forward, 9 + level * 7, right], [13, 5.5, 26], 'iron'),
  );
  const [near, far] = [right + 17, right - 17];
  return [
    ...frame(
      [forward, 2.4, near],
      [forward, height, near],
      [forward, height, far],
      [forward, 2.4, far],
    ),
    block([forward, 2, right], [30, 4, 44], 'steel'),
    ...plates,
  ];
}

/** A cable from a pulley to each place. Its stack stands behind the pulley, unless placed. */
export function cable(
  pulley: Vector,
  ends: readonly Place[],
  stack?: readonly [number, number],
): Prop {
  const behind = along(pulley, unit([pulley[0], 0, pulley[2]]), 16);
  const [x, z] = stack ?? [behind[0], behind[2]];
  const height = Math.max(170, pulley[1]);
  return {
    is: 'cable',
    fixed: [
      ...weightStack(x, z, height),
      tube([x, 50, z], [x, height, z], 1.2, 'steel'),
      ...frame([x, pulley[1], z], pulley),
      ball(pulley, 4.5, 'iron'),
    ],
    moving: (figure) => through(ends, figure).map((end) => tube(pulley, end, 0.8, 'iron')),
  };
}

/** A straight handle through both hands. */
export function handleBar(overhang = 8): Prop {
  return {
    moving: ({ leftHand, rightHand }) => {
      const way = unit(minus(rightHand, leftHand));
      return [tube(along(leftHand, way, -overhang), along(rightHand, way, overhang), 1.6, 'iron')];
    },
  };
}

/** Straps from a beam overhead to the hands, or to other places. */
export function straps(anchor: Vector, ends: readonly Place[] = ['leftHand', 'rightHand']): Prop {
  const [x, y, z] = anchor;
  return {
    is: 'suspension_trainer',
    fixed: [block([x, y + 6, z], [12, 10, 110], 'furniture'), ball(anchor, 3.5, 'iron')],
    moving: (figure) =>
      through(ends, figure).flatMap((end) => [
        tube(anchor, end, 1.2, 'rubber'),
        tube(along(end, [0, 0, 1], -7), along(end, [0, 0, 1], 7), 2, 'iron'),
      ]),
  };
}

/** A machine's arm, from its pivot to a place that keeps about the same distance from it. */
export function lever(pivot: Vector, end: Place): Prop {
  return {
    is: 'machine',
    fixed: [ball(pivot, 4.5, 'iron')],
    moving: (figure) => line([pivot, locate(end, figure)], 2.2, 'iron'),
  };
}
