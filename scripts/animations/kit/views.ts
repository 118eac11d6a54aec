import type { View } from '../drawing/camera';
import type { CloseUp } from '../movement';

export const FROM_BEHIND: View = [-35, 14];

export const OVER_THE_BACK: View = [-28, 36];

export const HEAD_AND_SHOULDERS: CloseUp = { joints: ['head', 'ribs'], margin: 19 };
export const UPPER_BODY: CloseUp = {
  joints: ['head', 'hips', 'leftHand', 'rightHand'],
  margin: 18,
};
export const LOWER_BODY: CloseUp = { joints: ['hips', 'leftToe', 'rightToe'], margin: 12 };
