import type { KeyboardEvent, ReactElement } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent, type ViewStyle } from 'react-native';

import { motion } from '@/constants/motion';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import type { TouchableProps } from './Touchable';

/** Animated would turn every style into an inline one on each render, so CSS shows the press. */
export function Touchable({ style, ...rest }: TouchableProps): ReactElement {
  const { role, disabled, onPress } = rest;
  const feedback = useReducedMotion() ? styles.dimmed : styles.shrunk;

  // react-native-web answers Space only on buttons.
  function onKeyDown(event: KeyboardEvent & GestureResponderEvent): void {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) onPress?.(event);
  }

  return (
    <Pressable
      {...rest}
      {...(role !== 'button' && !disabled && { onKeyDown })}
      style={({ pressed }) => [
        styles.eased,
        style,
        disabled && styles.disabled,
        pressed && feedback,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  eased: { transitionProperty: 'transform', transitionDuration: '100ms' } as ViewStyle,
  shrunk: { transform: [{ scale: motion.pressedScale }] },
  dimmed: { opacity: motion.pressedOpacity },
  disabled: { opacity: motion.disabledOpacity },
});
