import type { Movements } from '../movement';

export const HINGES: Movements = {};
