import type { View } from '../drawing/camera';

export const FROM_BEHIND: View = [-35, 14];

export const OVER_THE_BACK: View = [-28, 36];
