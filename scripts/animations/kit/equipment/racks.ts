import { block, type Solid, tube } from '../../drawing/solids';
import type { Skeleton } from '../../figure/skeleton';
import type { Prop } from '../../movement';
import { betweenHands } from '../places';
import { frame, SIGNS } from './parts';

/** A bar across the room, on two uprights. */
export function pullUpBar(height = 224, forward = 0): Prop {
  const uprights = [-62, 62].flatMap((z) => [
    ...frame([forward, height, z], [forward, 2.4, z]),
    ...frame([forward - 26, 2.4, z], [forward + 26, 2.4, z]),
  ]);
  const bar = tube([forward, height, -62], [forward, height, 62], 1.8, 'iron');
  return { is: 'pull_up_bar', fixed: [bar, ...uprights] };
}

/** Two rails along the room, 27 out to each side. */
export function dipBars(height = 120): Prop {
  const rails = [-27, 27].flatMap((z) =>
    frame([-45, 2.4, z], [-45, height, z], [45, height, z], [45, 2.4, z]),
  );
  return { is: 'dip_bars', fixed: rails };
}

/** Two uprights, each with an arm that reaches back to carry a bar at `height`. */
export function rackArms(forward: number, height: number, reach: number): Prop {
  return {
    fixed: [-50, 50].flatMap((z) => [
      ...frame([forward, 2.4, z], [forward, Math.max(115, height + 25), z]),
      ...frame([forward, height - 4, z], [forward - reach, height - 4, z]),
      ...frame([forward + 16, 2.4, z], [forward - reach - 10, 2.4, z]),
    ]),
  };
}

/** Rails that keep a barbell at `forward`, with stops at the height of `stops`. */
export function smithMachine(forward: number, stops: number, height: number): Prop {
  const out = 54;
  const sides = SIGNS.flatMap((side) => [
    ...frame([forward, height, 0], [forward, height, out * side], [forward, 2.4, out * side]),
    ...frame([forward - 32, 2.4, out * side], [forward + 32, 2.4, out * side]),
    block([forward, stops, out * side], [12, 4, 8], 'iron'),
  ]);
  const sleeves = (figure: Skeleton): Solid[] =>
    SIGNS.map((side) => block([forward, betweenHands(figure)[1], out * side], [8, 14, 8], 'iron'));
  return { is: 'machine', fixed: sides, moving: sleeves };
}
