import type { Movements } from '../movement';

export const SIDE_CORE: Movements = {};
