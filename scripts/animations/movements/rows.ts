import type { Movements } from '../movement';

export const ROWS: Movements = {};
