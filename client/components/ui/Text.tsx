import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { typeScale, type ColorName } from '@/constants/theme';
import { useInk } from '@/hooks/useInk';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  centered?: boolean;
  /** Marks the text as a heading of this level for screen readers. */
  level?: 1 | 2;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  centered,
  level,
  style,
  ...rest
}: Props): ReactElement {
  const ink = useInk();
  return (
    <NativeText
      // Large type is legible already, and at full scale its words no longer fit a line.
      maxFontSizeMultiplier={variant === 'display' || variant === 'title' ? 1.4 : undefined}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[styles.base, styles[variant], centered && styles.centered, ink[color], style]}
    />
  );
});

const styles = StyleSheet.create({
  ...typeScale,
  base: { fontVariant: ['tabular-nums'], flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
});
