import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { motion } from '@/constants/motion';
import { useReducedMotion } from '@/hooks/useReducedMotion';

export interface FadeInProps extends ViewProps {
  delayMs?: number;
}

export function FadeIn({ delayMs = 0, style, ...rest }: FadeInProps): ReactElement {
  const reducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(reducedMotion ? 1 : 0));
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: motion.fadeMs,
      delay: delayMs,
      useNativeDriver: true,
    }).start();
  }, [delayMs, opacity]);
  return <Animated.View {...rest} style={[style, { opacity }]} />;
}
