import type { Movements } from '../movement';

export const LUNGES: Movements = {};
