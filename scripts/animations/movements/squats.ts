import type { Pose } from '../figure/pose';
import { BAR_ON_BACK, planted } from '../kit/stances';
import { barbell } from '../kit/weights';
import type { Movements } from '../movement';

const TOP: Pose = { at: [0, 92], lean: 4, legs: planted(0, 19, { turn: 20 }) };
const BOTTOM: Pose = { ...TOP, at: [-21, 44], lean: 40, nod: -20 };

export const SQUATS: Movements = {
  'barbell-back-squat': {
    poses: [TOP, BOTTOM].map((pose) => ({ ...pose, arms: BAR_ON_BACK })),
    props: [barbell()],
    view: [45, 10],
  },
};
