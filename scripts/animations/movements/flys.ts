import { aim, carry, swing } from '../figure/pose';
import { anchorPost, bandFromBehind } from '../kit/equipment/bands';
import { BENCH } from '../kit/equipment/benches';
import { twinCables } from '../kit/equipment/cables';
import { PEC_DECK } from '../kit/equipment/chestAndShoulderMachines';
import { dumbbells } from '../kit/equipment/handWeights';
import { straps } from '../kit/equipment/straps';
import { plank } from '../kit/leaningStances';
import { withArms } from '../kit/sequences';
import { ON_BENCH, reclined, SPLIT_STANCE, STANDING } from '../kit/stances';
import { UPPER_BODY } from '../kit/views';
import type { Movements } from '../movement';
import type { Vector } from '../vector';

const WIDE = swing([88, 88], [88, 64]);
const TOGETHER = swing([88, -1], [88, -22]);
const BAND_ANCHOR: Vector = [-75, 126, 0];
const FINGERS_UP: Vector = [0.3, 1, 0];

export const FLYS: Movements = {
  'dumbbell-fly': {
    poses: withArms(ON_BENCH, TOGETHER, swing([88, 98], [88, 70])),
    props: [BENCH, dumbbells([1, 0, 0])],
    view: [62, 28],
  },
  'cable-crossover': {
    poses: withArms(
      { ...SPLIT_STANCE, lean: 16 },
      swing([110, 86], [100, 62]),
      swing([74, -2], [86, -25]),
    ),
    props: twinCables([-18, 195, 100]),
    view: [74, 10],
  },
  'low-to-high-cable-fly': {
    poses: withArms(SPLIT_STANCE, aim([-12, 36], [8, 32]), aim([98, -3], [110, -23])),
    props: twinCables([-38, 14, 80]),
    view: [64, 10],
  },
  'pec-deck': {
    poses: withArms(reclined(0), aim([80, 86], 180), aim([80, -13], 180)),
    props: [PEC_DECK],
    view: [68, 10],
    still: 0,
  },
  'band-chest-fly': {
    poses: withArms(SPLIT_STANCE, WIDE, TOGETHER),
    props: [anchorPost(BAND_ANCHOR), bandFromBehind(BAND_ANCHOR)],
    view: [68, 18],
    still: 0,
  },
  'suspension-fly': {
    poses: [plank(31, TOGETHER), plank(43, WIDE)],
    props: [straps([62, 225, 0])],
    view: [52, 8],
  },
  'isometric-chest-squeeze': {
    poses: [
      {
        ...STANDING,
        arms: { ...carry([27, -20, 14], [-0.3, -1, 0.6]), fingers: FINGERS_UP },
        seconds: 0.8,
      },
      {
        ...STANDING,
        arms: { ...carry([25, -14, 3], [0, -0.25, 1]), fingers: FINGERS_UP },
        hunch: 2,
        seconds: 0.8,
        hold: 1.6,
      },
    ],
    view: [76, 12],
    closeUp: UPPER_BODY,
  },
};
