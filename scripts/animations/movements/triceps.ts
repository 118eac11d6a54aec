import type { Movements } from '../movement';

export const TRICEPS: Movements = {};
