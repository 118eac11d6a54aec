import type { Movements } from '../movement';

export const SPINE_STRETCHES: Movements = {};
