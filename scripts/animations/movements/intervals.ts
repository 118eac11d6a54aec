import type { Movements } from '../movement';

export const INTERVALS: Movements = {};
