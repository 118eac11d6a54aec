import { palm, plank } from '../kit/stances';
import type { Movements } from '../movement';

export const PUSH_UPS: Movements = {
  'push-up': { poses: [plank(72, palm(128, 27)), plank(87, palm(128, 27))], still: 0 },
};
