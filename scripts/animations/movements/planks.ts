import type { Movements } from '../movement';

export const PLANKS: Movements = {};
