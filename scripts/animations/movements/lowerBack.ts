import type { Movements } from '../movement';

export const LOWER_BACK: Movements = {};
