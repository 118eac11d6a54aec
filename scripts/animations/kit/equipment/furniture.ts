import { block, tube } from '../../drawing/solids';
import { type Limb, reach } from '../../figure/pose';
import type { Prop } from '../../movement';
import type { Vector } from '../../vector';
import { SEAT_HEIGHT } from './parts';

/** Its seat is 42 deep around `forward`. A `facing` of -1 turns it to the back of the room. */
export function chair(forward = 0, facing = 1): Prop {
  const back = forward - 19 * facing;
  const legs = [-19, 19].flatMap((z) => [
    tube([back, 0, z], [back, 88, z], 2, 'furniture'),
    tube([2 * forward - back, 0, z], [2 * forward - back, 42, z], 2, 'furniture'),
  ]);
  return {
    fixed: [
      block([forward, SEAT_HEIGHT - 2, 0], [42, 4, 42], 'furniture'),
      block([back, 80, 0], [3, 16, 40], 'furniture'),
      ...legs,
    ],
  };
}

const CHAIR_TOP = 104;

/** A chair with a back high enough to hold while standing. That back is at `forward`. */
export function chairToHold(forward: number): Prop {
  const posts = [-19, 19].map((z) =>
    tube([forward, 86, z], [forward, CHAIR_TOP, z], 2, 'furniture'),
  );
  const rail = block([forward, CHAIR_TOP - 4, 0], [3, 8, 40], 'furniture');
  return { fixed: [...(chair(forward + 19).fixed ?? []), ...posts, rail] };
}

export function handOnChair(forward: number, out = 15): Limb {
  return reach([forward, CHAIR_TOP + 2, out], [-0.6, -1, 0.4]);
}

/** A seat with no backrest to hide the back. */
export function stool(forward = 0, right = 0): Prop {
  const legs = [forward - 16, forward + 16].flatMap((x) =>
    [right - 17, right + 17].map((z) => tube([x, 0, z], [x, 42, z], 2, 'furniture')),
  );
  return { fixed: [block([forward, SEAT_HEIGHT - 2, right], [38, 4, 40], 'furniture'), ...legs] };
}

export function box(back: number, front: number, height: number, width = 56): Prop {
  const centre: Vector = [(back + front) / 2, height / 2, 0];
  return { is: 'box', fixed: [block(centre, [front - back, height, width], 'furniture')] };
}

export function kneePad(forward: number): Prop {
  return { fixed: [block([forward, 2, 0], [40, 4, 50], 'rubber')] };
}

/** Its face is at `forward`, and turned to the middle of the room. */
export function wall(forward: number, height = 190, width = 100): Prop {
  const centre: Vector = [forward + 3 * Math.sign(forward), height / 2, 0];
  return { fixed: [block(centre, [6, height, width], 'furniture')] };
}

/** Runs along the room, with its face `right` of the middle line and turned to it. */
export function sideWall(right: number): Prop {
  return { fixed: [block([10, 95, right + 3 * Math.sign(right)], [100, 190, 6], 'furniture')] };
}
