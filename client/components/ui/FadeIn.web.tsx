import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { motion } from '@/constants/motion';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import type { FadeInProps } from './FadeIn';

/** Started from script, since a CSS animation would replay whenever a form over it closes. */
export function FadeIn({ delayMs = 0, ...rest }: FadeInProps): ReactElement {
  const reducedMotion = useReducedMotion();
  const view = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    if (reducedMotion) return;
    const timing = { duration: motion.fadeMs, delay: delayMs, fill: 'backwards' } as const;
    const fade = view.current?.animate({ opacity: [0, 1] }, timing);
    return () => fade?.cancel();
  }, [delayMs, reducedMotion]);
  return <View {...rest} ref={view} />;
}
