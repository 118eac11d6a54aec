import type { Movements } from '../movement';

export const GLUTES: Movements = {};
