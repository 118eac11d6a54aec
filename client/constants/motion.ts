export const motion = {
  pressedScale: 0.97,
  /** Shown in place of the scale under reduce-motion. */
  pressedOpacity: 0.7,
  disabledOpacity: 0.45,
  fadeMs: 160,
  /** Between one card's fade and the next. */
  staggerMs: 60,
  /** Work that can wait goes this long after the frame that the user is waiting for. */
  settleMs: 100,
};
