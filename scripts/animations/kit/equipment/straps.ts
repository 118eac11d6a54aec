import { ball, block, tube } from '../../drawing/solids';
import { SIDES } from '../../figure/pose';
import type { Prop } from '../../movement';
import { along, type Vector } from '../../vector';
import { locateAll, type Place } from '../places';

/** Straps from a beam overhead to the hands, or to other places. */
export function straps(anchor: Vector, ends: readonly Place[] = ['leftHand', 'rightHand']): Prop {
  const [x, y, z] = anchor;
  return {
    is: 'suspension_trainer',
    fixed: [block([x, y + 6, z], [12, 10, 110], 'furniture'), ball(anchor, 3.5, 'iron')],
    moving: (figure) =>
      locateAll(ends, figure).flatMap((end) => [
        tube(anchor, end, 1.2, 'rubber'),
        tube(along(end, [0, 0, 1], -7), along(end, [0, 0, 1], 7), 2, 'iron'),
      ]),
  };
}

export const SUSPENSION_STRAPS = straps([110, 230, 0]);

export function ankleStraps(sides = SIDES): Prop {
  return {
    moving: (figure) =>
      sides.map((side) => {
        const { end, lower } = figure[side].leg;
        return tube(along(end, lower.up, 1), along(end, lower.up, 6), 4.6, 'rubber');
      }),
  };
}
