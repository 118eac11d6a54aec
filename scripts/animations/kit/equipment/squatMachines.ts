import { block } from '../../drawing/solids';
import type { Pose } from '../../figure/pose';
import { skeletonOf } from '../../figure/skeleton';
import type { Prop } from '../../movement';
import { ROOM, type Vector } from '../../vector';
import { betweenAnkles, onChest, pointsFrom } from '../places';
import { backPad, loadedHorn, seatFor, shoulderPads } from './machineParts';
import { frame } from './parts';

const toFloor = ([x, , z]: Vector): Vector => [x, 2.4, z];

/** The sled runs square to the soles of the feet. */
export function legPress(seated: Pose): Prop {
  const figure = skeletonOf(seated);
  const { foot } = figure.right;
  const track = pointsFrom(figure.hips, foot);
  const rails = [-22, 22].flatMap((z) => {
    const [low, high] = [track(-24, -14, z), track(-24, -135, z)];
    return frame(toFloor(low), low, high, toFloor(high), toFloor(low));
  });
  return {
    is: 'machine',
    fixed: [...seatFor(figure, 14), ...rails],
    moving: (moment) => {
      const at = pointsFrom(betweenAnkles(moment), foot);
      return [
        block(at(4, -10, 0), [50, 4, 60], 'steel', foot),
        block(at(-27, -26, 0), [6, 36, 50], 'iron', foot),
        ...frame(at(16, -13, 0), at(-4, -32, 0), at(-26, -32, 0)),
        ...loadedHorn(at(-4, -32, 0), 36),
      ];
    },
  };
}

/** The carriage runs along the line of the back. */
export function hackSquat(standing: Pose): Prop {
  const figure = skeletonOf(standing);
  const { foot } = figure.right;
  const track = pointsFrom(figure.hips, figure.pelvis);
  const sole = pointsFrom(betweenAnkles(figure), { ...foot, right: ROOM.right });
  const rails = [-16, 16].flatMap((z) => {
    const [low, high] = [track(-23, -62, z), track(-23, 84, z)];
    const toes = sole(24, -13, z);
    return frame(toes, toFloor(toes), toFloor(high), high, low, toFloor(low));
  });
  return {
    is: 'machine',
    fixed: [block(sole(5, -10, 0), [46, 4, 62], 'steel', foot), ...rails],
    moving: (moment) => [
      backPad(moment),
      ...shoulderPads(moment),
      ...loadedHorn(onChest([-31, -6, 0])(moment), 36),
    ],
  };
}
