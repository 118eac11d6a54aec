import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { motion } from '@/constants/motion';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'role'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it must have a role, and it shows that it was pressed. */
export function Touchable({ style, disabled, ...rest }: TouchableProps): ReactElement {
  const [press] = useState(() => new Animated.Value(0));
  const reducedMotion = useReducedMotion();
  const springTo = (toValue: number): void =>
    Animated.spring(press, {
      toValue,
      speed: 40,
      bounciness: 0,
      // Otherwise lists would wait for the spring before drawing more rows.
      isInteraction: false,
      useNativeDriver: true,
    }).start();
  const pressedTo = (value: number): Animated.AnimatedInterpolation<number> =>
    press.interpolate({ inputRange: [0, 1], outputRange: [1, value] });
  const feedback = reducedMotion
    ? { opacity: pressedTo(motion.pressedOpacity) }
    : { transform: [{ scale: pressedTo(motion.pressedScale) }] };

  return (
    <AnimatedPressable
      {...rest}
      disabled={disabled}
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      style={[style, disabled ? styles.disabled : feedback]}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: motion.disabledOpacity } });
