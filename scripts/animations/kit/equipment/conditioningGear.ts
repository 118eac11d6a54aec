import { block, line, type Solid, tube } from '../../drawing/solids';
import { SIDES } from '../../figure/pose';
import type { Prop } from '../../movement';
import { add, along, between, cos, minus, mix, ROOM, sin, type Vector } from '../../vector';
import { betweenHands } from '../places';
import { frame } from './parts';

const shares = (count: number): number[] =>
  Array.from({ length: count + 1 }, (_, step) => step / count);

/** Lane markings that slide back by `travel` in each loop, to show that the figure is moving. */
export function passingLane(travel: number, back = -80, front = 70): Prop {
  const spacing = travel / Math.round(travel / 65);
  const count = Math.ceil((front - back) / spacing) + 1;
  return {
    moving: (_, time) =>
      Array.from({ length: count }).flatMap((__, dash) => {
        const start = back + dash * spacing - ((time * travel) % spacing);
        const [from, to] = [Math.max(back, start), Math.min(front, start + spacing / 2)];
        if (to - from < 0.5) return [];
        return [-36, 36].map((z) => block([(from + to) / 2, 0.3, z], [to - from, 0.4, 4], 'steel'));
      }),
  };
}

export function cone(forward: number, right: number): Prop {
  const body: Solid = {
    ...tube([forward, 0, right], [forward, 22, right], 8, 'rubber'),
    taper: 0.2,
  };
  return { fixed: [body, block([forward, 1, right], [19, 2, 19], 'rubber')] };
}

/** The middle of the rope is at each pose's `loose` point. */
export function jumpRope(): Prop {
  return {
    is: 'jump_rope',
    moving: (figure) => {
      const { leftHand, rightHand, loose } = figure;
      const bulge = minus(loose, betweenHands(figure));
      const points = shares(18).map((share) =>
        along(between(leftHand, rightHand, (1 - cos(180 * share)) / 2), bulge, sin(180 * share)),
      );
      return line(points, 1.1, 'rubber');
    },
  };
}

/** How high a hand is, or its rope, at some degrees through a wave. */
export const waveHeight = (degrees: number): number => 88 + 22 * sin(degrees);

/** Each hand sends `waves` to the anchor in a loop, the left half a wave after the right. */
export function battleRopes(waves: number): Prop {
  const anchor: Vector = [190, 12, 0];
  return {
    is: 'battle_ropes',
    fixed: [tube([anchor[0], 0, 0], [anchor[0], 34, 0], 5, 'steel')],
    moving: (figure, time) =>
      SIDES.flatMap((side) => {
        const hand = figure[`${side}Hand`];
        const phase = 360 * waves * time + (side === 'left' ? 180 : 0);
        const points = shares(26).map((share): Vector => {
          const [x, , z] = between(hand, anchor, share);
          return [x, mix(waveHeight(phase - 720 * share), anchor[1], share), z];
        });
        return line(points, 2, 'rubber');
      }),
  };
}

/** Its two posts pass through the grip. */
export function sled([x, y, out]: Vector): Prop {
  const sides = [-out, out].flatMap((z) => [
    ...frame([x, y + 12, z], [x, 3, z]),
    ...frame([x - 8, 2.4, z], [x + 58, 2.4, z], [x + 66, 10, z]),
  ]);
  const plates = [11, 18, 25].map((height) =>
    tube([x + 30, height - 3, 0], [x + 30, height + 3, 0], 20, 'iron'),
  );
  return {
    is: 'sled',
    fixed: [
      ...sides,
      block([x + 28, 6, 0], [56, 3, 2 * out], 'steel'),
      ...plates,
      ...frame([x + 30, 8, 0], [x + 30, 48, 0]),
    ],
  };
}

/** It lies across the room at each pose's `loose` point. */
export function foamRoller(radius: number): Prop {
  return {
    is: 'foam_roller',
    moving: ({ loose }) => [
      tube(add(loose, [0, 0, -32]), add(loose, [0, 0, 32]), radius, 'rubber'),
    ],
  };
}

export const AB_WHEEL_RADIUS = 10;

export const AB_WHEEL: Prop = {
  is: 'ab_wheel',
  moving: (figure) => {
    const hub = betweenHands(figure);
    const disc = (radius: number, half: number, paint: Solid['paint']): Solid =>
      tube(along(hub, ROOM.right, -half), along(hub, ROOM.right, half), radius, paint);
    return [disc(AB_WHEEL_RADIUS, 3, 'iron'), disc(6, 3.5, 'rubber'), disc(1.6, 18, 'iron')];
  },
};
