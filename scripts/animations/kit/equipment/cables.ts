import { ball, line, tube } from '../../drawing/solids';
import type { Skeleton } from '../../figure/skeleton';
import type { Prop } from '../../movement';
import { along, distance, minus, ROOM, unit, type Vector } from '../../vector';
import { betweenHands, locateAll, type Place } from '../places';
import { frame, weightStack } from './parts';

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
    moving: (figure) => locateAll(ends, figure).map((end) => tube(pulley, end, 0.8, 'iron')),
  };
}

/** A pulley on each side of the room. Each cable runs to the hand on its side, unless crossed. */
export function twinCables([x, y, out]: Vector, crossed = false): Prop[] {
  const right = crossed ? -out : out;
  return [cable([x, y, -right], ['leftHand']), cable([x, y, right], ['rightHand'])];
}

/** A cable that ends in a rope, whose two ends are in the hands. */
export function ropeCable(pulley: Vector): Prop[] {
  const halfRope = 38;
  const knot = (figure: Skeleton): Vector => {
    const middle = betweenHands(figure);
    const slack = Math.sqrt(Math.max(0, halfRope ** 2 - distance(middle, figure.leftHand) ** 2));
    return along(middle, unit(minus(pulley, middle)), slack);
  };
  const rope: Prop = {
    moving: (figure) => line([figure.leftHand, knot(figure), figure.rightHand], 1.6, 'iron'),
  };
  return [cable(pulley, [knot]), rope];
}

/** A cable with a single handle in the right hand. */
export function stirrupCable(pulley: Vector): Prop[] {
  const handle: Prop = {
    moving: ({ rightHand }) => {
      const clip = along(rightHand, unit(minus(pulley, rightHand)), 13);
      const end = (out: number): Vector => along(rightHand, ROOM.right, out);
      return line([clip, end(-7), end(7), clip], 1.2, 'iron');
    },
  };
  return [cable(pulley, ['rightHand'], [pulley[0] + 16 * Math.sign(pulley[0]), pulley[2]]), handle];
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
