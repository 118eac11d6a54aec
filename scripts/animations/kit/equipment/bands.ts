import { ball, line, tube } from '../../drawing/solids';
import type { Side } from '../../figure/pose';
import type { Prop } from '../../movement';
import { add, between, type Vector, within } from '../../vector';
import { locateAll, onChest, type Place, underFoot } from '../places';

/** Stretched through the places in turn. */
export function band(...places: Place[]): Prop {
  return {
    is: 'resistance_band',
    moving: (figure) => line(locateAll(places, figure), 1.3, 'rubber'),
  };
}

/** Something to tie a band to. */
export function anchorPost([x, y, z]: Vector): Prop {
  const top = Math.max(y + 15, 60);
  return {
    fixed: [tube([x, 0, z], [x, top, z], 3.5, 'furniture'), ball([x, y, z], 4.5, 'rubber')],
  };
}

export const BAND_UNDER_FEET = band('leftHand', underFoot('left'), underFoot('right'), 'rightHand');

export const BAND_AROUND_BACK = band(
  'leftHand',
  onChest([-7, -15, -19]),
  onChest([-12.5, -15, -9]),
  onChest([-12.5, -15, 9]),
  onChest([-7, -15, 19]),
  'rightHand',
);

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

/** A loop around both legs, `height` up the shins. */
export function loopBand(height: number): Prop {
  return {
    is: 'resistance_band',
    moving: ({ left, right }) => {
      const onShin = ({ leg }: typeof left, up: number, forward = 0): Vector =>
        add(leg.end, within(leg.lower, [forward, height + up, 0]));
      return [
        ...[left, right].map((half) => tube(onShin(half, -2), onShin(half, 2), 5.4, 'rubber')),
        ...[-4, 4].map((x) => tube(onShin(left, 0, x), onShin(right, 0, x), 1.4, 'rubber')),
      ];
    },
  };
}
