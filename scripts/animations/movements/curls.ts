import { aim } from '../figure/pose';
import { cable, handleBar } from '../kit/lines';
import { STANDING } from '../kit/stances';
import { betweenHands, dumbbells } from '../kit/weights';
import type { Movements } from '../movement';

const CURL = [aim([2, 6], [10, 6]), aim([10, 6], [150, 2])].map((arms) => ({ ...STANDING, arms }));

export const CURLS: Movements = {
  'dumbbell-curl': { poses: CURL, props: [dumbbells()] },
  'cable-curl': { poses: CURL, props: [cable([62, 14, 0], [betweenHands]), handleBar()] },
};
