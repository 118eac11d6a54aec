import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { gradient, radius } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Fractions at which the bar is notched. */
  notches?: readonly number[];
}

/** Short of the end, the figure never rounds up to 100. */
export function percentOf(fraction: number): number {
  return fraction < 1 ? Math.min(99, Math.round(fraction * 100)) : 100;
}

const Gradient = memo(function Gradient(): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={gradient.from} />
          <Stop offset="1" stopColor={gradient.to} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
});

const Notch = memo(function Notch({ at }: { at: number }): ReactElement {
  return <View style={[useStyles().notch, { left: `${at * 100}%` }]} />;
});

export function ProgressBar({ label, fraction, notches = [] }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentOf(fraction)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${fraction * 100}%` }]}>
        {fraction > 0 && <Gradient />}
      </View>
      {notches.map((at) => (
        <Notch key={at} at={at} />
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: {
    height: 12,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: palette.border,
  },
  fill: { height: '100%' },
  notch: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: palette.card },
}));
