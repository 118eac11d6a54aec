import type { Movements } from '../movement';

export const UPPER_STRETCHES: Movements = {};
