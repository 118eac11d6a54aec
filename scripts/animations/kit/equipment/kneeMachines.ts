import { block, line, tube } from '../../drawing/solids';
import type { Pose } from '../../figure/pose';
import { type Skeleton, skeletonOf } from '../../figure/skeleton';
import type { Prop } from '../../movement';
import { add, ROOM, type Vector } from '../../vector';
import { pointsFrom } from '../places';
import { seatFor } from './machineParts';
import { frame, pad, plate, post, roller, weightStack } from './parts';

/** An arm that turns about the knees, with a roller in front of the shins (1) or behind (-1). */
function kneeLever(start: Skeleton, face: number): Required<Pick<Prop, 'fixed' | 'moving'>> {
  const pivot: Vector = [start.rightKnee[0], start.rightKnee[1], -27];
  return {
    fixed: [plate(pivot, ROOM.right, -2, 9, 4), ...post([pivot[0], pivot[1]], -33)],
    moving: (figure) => {
      const [x, y] = pointsFrom(figure.rightAnkle, figure.right.leg.lower)(9 * face, 7, 0);
      return [roller([x, y, 0], 42, 5.5), ...line([pivot, [x, y, -27], [x, y, 0]], 2.2, 'iron')];
    },
  };
}

export function legExtensionMachine(seated: Pose): Prop {
  const figure = skeletonOf(seated);
  const { fixed, moving } = kneeLever(figure, 1);
  return {
    is: 'machine',
    fixed: [...seatFor(figure, 34), ...weightStack(0, -58, 130), ...fixed],
    moving,
  };
}

export function seatedCurlMachine(seated: Pose): Prop {
  const figure = skeletonOf(seated);
  const { fixed, moving } = kneeLever(figure, -1);
  const [x, y] = add(figure.rightKnee, [-9, 12, 0]);
  const clamp = [roller([x, y, 0]), ...frame([x, y, 0], [x, y, -33], [x + 9, y - 12, -33])];
  return {
    is: 'machine',
    fixed: [...seatFor(figure, 16), ...weightStack(0, -58, 130), ...clamp, ...fixed],
    moving,
  };
}

/** Its bench is highest under the hips. */
export function lyingCurlMachine(lying: Pose): Prop {
  const figure = skeletonOf(lying);
  const { fixed, moving } = kneeLever(figure, -1);
  const top = figure.hips[1] - 10;
  const [x, y, z] = figure.rightHand;
  const bench = [
    pad([-36, top - 2], [0, top], 36),
    pad([0, top], [56, top - 9], 36),
    ...post([-22, top - 10]),
    ...post([42, top - 15]),
    ...frame([42, y, 0], [x, y, 0]),
    tube([x, y, -z - 7], [x, y, z + 7], 1.6, 'iron'),
  ];
  return { is: 'machine', fixed: [...bench, ...weightStack(20, -58, 115), ...fixed], moving };
}

/** The ankles are held at this point, and the thighs roll over the cushion. */
export function gluteHamBench([x, y]: readonly [number, number]): Prop {
  return {
    is: 'machine',
    fixed: [
      roller([x + 61, y - 23, 0], 46, 17),
      roller([x + 5, y + 8, 0], 42, 5),
      roller([x + 3, y - 10, 0], 42, 5),
      block([x - 10, y - 5, 0], [4, 36, 44], 'steel'),
      ...post([x + 61, y - 38]),
      ...post([x - 10, y - 20]),
      ...frame([x - 10, y - 44, 0], [x + 61, y - 44, 0]),
    ],
  };
}
