import type { Movements } from '../movement';

export const SHOULDERS: Movements = {};
