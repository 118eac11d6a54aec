import { line } from '../drawing/solids';
import type { Side } from '../figure/pose';
import type { Skeleton } from '../figure/skeleton';
import type { Prop } from '../movement';
import { add, along, between, minus, unit, type Vector, within } from '../vector';
import { band, cable } from './lines';
import { betweenHands, type Place } from './weights';

function onChest(offset: Vector): Place {
  return ({ shoulders, chest }) => add(shoulders, within(chest, offset));
}

export const BAND_AROUND_BACK = band(
  'leftHand',
  onChest([-7, -15, -19]),
  onChest([-12.5, -15, -9]),
  onChest([-12.5, -15, 9]),
  onChest([-7, -15, 19]),
  'rightHand',
);

export const BAND_UNDER_FEET = band('leftHand', [7, 1.4, -17], [7, 1.4, 17], 'rightHand');

/** From an anchor behind the figure to each hand, around the ribs when they are in the way. */
export function bandFromBehind(anchor: Vector): Prop {
  const besideRibs =
    (name: Side): Place =>
    (figure) => {
      const hand = figure[`${name}Hand`];
      const share = (figure.ribs[0] - anchor[0]) / (hand[0] - anchor[0]);
      const [x, y, z] = between(anchor, hand, Math.min(share, 0.95));
      return [x, y, Math.max(Math.abs(z), 19) * figure[name].side];
    };
  return band('leftHand', besideRibs('left'), anchor, besideRibs('right'), 'rightHand');
}

/** A pulley on each side of the room. Each cable runs to the hand on its side, unless crossed. */
export function twinCables([x, y, out]: Vector, crossed = false): Prop[] {
  const right = crossed ? -out : out;
  return [cable([x, y, -right], ['leftHand']), cable([x, y, right], ['rightHand'])];
}

/** A cable that ends in a rope, with one end in each hand. */
export function ropeCable(pulley: Vector): Prop[] {
  const knot = (figure: Skeleton): Vector =>
    along(betweenHands(figure), unit(minus(pulley, betweenHands(figure))), 20);
  return [
    cable(pulley, [knot]),
    { moving: (figure) => line([figure.leftHand, knot(figure), figure.rightHand], 1.7, 'iron') },
  ];
}
