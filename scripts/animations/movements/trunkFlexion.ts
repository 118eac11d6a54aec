import type { Movements } from '../movement';

export const TRUNK_FLEXION: Movements = {};
