import type { Movements } from '../movement';

export const LEG_WORK: Movements = {};
