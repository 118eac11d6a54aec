import type { Movements } from '../movement';

export const STEADY_CARDIO: Movements = {};
