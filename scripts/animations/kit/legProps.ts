import { block, tube } from '../drawing/solids';
import { type Limb, reach, type Side } from '../figure/pose';
import type { Skeleton } from '../figure/skeleton';
import type { Prop } from '../movement';
import { add, along, between, type Vector, within } from '../vector';
import { chair, pad, post } from './furniture';
import { band } from './lines';
import { barbell, BOTH, type Place } from './weights';

/** Moves a prop that stands still to the right of the room's middle line. */
export function movedRight(prop: Prop, by: number): Prop {
  const fixed = prop.fixed?.map((solid) => ({ ...solid, centre: add(solid.centre, [0, 0, by]) }));
  return { ...prop, fixed };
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

/** Stands across the room. */
export function lowBench(forward: number, height: number): Prop {
  const top = pad([forward - 18, height], [forward + 18, height], 100);
  const legs = [-28, 28].flatMap((z) => post([forward, height - 8], z));
  return { fixed: [top, ...legs] };
}

export function kneePad(forward: number): Prop {
  return { fixed: [block([forward, 2, 0], [40, 4, 50], 'rubber')] };
}

/** A loaded bar on the floor, with a chock on either side of each plate. */
export function chockedBarbell(forward: number): Prop {
  const chocks = [-66, 66].flatMap((z) =>
    [-20, 20].map((x) => block([forward + x, 3.5, z], [10, 7, 14], 'furniture')),
  );
  return { ...barbell(22, [forward, 22, 0]), fixed: chocks };
}

/** Where a band comes out from under a foot. */
function besideFoot(name: Side): Place {
  return (figure) => {
    const { foot, side } = figure[name];
    return add(figure[`${name}Ankle`], within(foot, [7, -6.5, 6 * side]));
  };
}

/** A band under both feet, whose ends run up to these places. */
export function bandUnderFeet(left: Place, right: Place): Prop {
  return band(left, besideFoot('left'), besideFoot('right'), right);
}

/** A point of the upper body, given from between the shoulders. */
export function onChest(offset: Vector): (figure: Skeleton) => Vector {
  return ({ shoulders, chest }) => add(shoulders, within(chest, offset));
}

export function ankleStraps(sides = BOTH): Prop {
  return {
    moving: (figure) =>
      sides.map((side) => {
        const { end, lower } = figure[side].leg;
        return tube(along(end, lower.up, 1), along(end, lower.up, 6), 4.6, 'rubber');
      }),
  };
}

export const betweenAnkles = ({ leftAnkle, rightAnkle }: Skeleton): Vector =>
  between(leftAnkle, rightAnkle);
