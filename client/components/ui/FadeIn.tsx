import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

export function FadeIn({ style, ...rest }: ViewProps): ReactElement {
  const reducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(reducedMotion ? 1 : 0));
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: 160, useNativeDriver: true }).start();
  }, [opacity]);
  return <Animated.View {...rest} style={[style, { opacity }]} />;
}
