import { ball, block, line, type Solid } from '../../drawing/solids';
import type { Prop } from '../../movement';
import { between, type Vector } from '../../vector';
import { onChest, pointsFrom } from '../places';
import { loadedHorn, shoulderPads } from './machineParts';
import { frame, pad, post, weightStack } from './parts';

/** A step for the toes, whose near edge is at `forward`. */
function toeStep(forward: number, height: number): Solid {
  return block([forward + 7, height / 2, 0], [16, height, 50], 'steel');
}

export function standingCalfMachine(edge: number, height: number): Prop {
  const column = edge + 62;
  return {
    is: 'machine',
    fixed: [
      toeStep(edge, height),
      ...weightStack(column, 0, 185),
      ...frame([edge + 14, 2.4, 0], [column, 2.4, 0]),
    ],
    moving: (figure) => [
      ...shoulderPads(figure),
      ...[-17, 17].flatMap((z) =>
        line([onChest([12, 10, z])(figure), [column, 168, z]], 2.2, 'iron'),
      ),
    ],
  };
}

export function seatedCalfMachine(edge: number, height: number): Prop {
  const pivot: Vector = [10, 30, 0];
  return {
    is: 'machine',
    fixed: [
      pad([-16, 45], [18, 45], 36),
      ...post([0, 37]),
      ...frame([0, 2.4, 0], [edge, 2.4, 0]),
      ...frame([0, 30, 0], pivot),
      ball(pivot, 4.5, 'iron'),
      toeStep(edge, height),
    ],
    moving: ({ rightKnee, right }) => {
      const [x, y] = pointsFrom(rightKnee, right.leg.upper)(10, 7, 0);
      const joint: Vector = [x + 8, y - 28, 0];
      const tip = between(pivot, joint, 2.1);
      return [
        block([x, y, 0], [8, 16, 44], 'padding', right.leg.upper),
        ...line([pivot, tip], 2.2, 'iron'),
        ...line([joint, [x, y, 0]], 2.2, 'iron'),
        ...loadedHorn(tip, 10, 13),
      ];
    },
  };
}
