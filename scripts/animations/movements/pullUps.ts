import { reach } from '../figure/pose';
import { pullUpBar } from '../kit/furniture';
import { HANGING } from '../kit/stances';
import type { Movements } from '../movement';

export const PULL_UPS: Movements = {
  'pull-up': {
    poses: [HANGING, { at: [-6, 166], lean: -10, arms: reach([0, 224, 28], [0.2, -1, 0.7]) }],
    props: [pullUpBar()],
    view: [-52, 8],
  },
};
