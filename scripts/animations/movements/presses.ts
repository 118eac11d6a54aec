import { carry, type Pose, reach } from '../figure/pose';
import { backedBench, flatBench } from '../kit/furniture';
import { planted, SEATED } from '../kit/stances';
import { barbell, dumbbells } from '../kit/weights';
import type { Movements } from '../movement';

const ON_BENCH: Pose = { at: [0, 56], lean: -90, legs: planted(44, 24) };
const BENCH = flatBench(-92, 18);
const INCLINED: Pose = { ...SEATED, lean: -58, legs: planted(46, 22) };

export const PRESSES: Movements = {
  'barbell-bench-press': {
    poses: [
      { ...ON_BENCH, arms: carry([59, -2, 34], [-0.5, -0.5, 1]) },
      { ...ON_BENCH, arms: carry([15, -12, 34], [-1, -0.5, 0.8]) },
    ],
    props: [BENCH, barbell()],
    view: [42, 24],
    still: 0,
  },
  'incline-dumbbell-bench-press': {
    poses: [
      { ...INCLINED, arms: reach([-38, 141, 18], [0.3, -0.3, 1]) },
      { ...INCLINED, arms: reach([-30, 96, 42], [0.3, -1, 0.6]) },
    ],
    props: [backedBench(58), dumbbells()],
    view: [42, 16],
  },
};
