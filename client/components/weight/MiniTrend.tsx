import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import type { DailyPoint } from '@shared/weight/history';

/** Under this spread the line stays nearly flat, so that noise does not look like change. */
const LEAST_SPREAD_KG = 2;

/** A bare line through two or more daily points. It keeps the chart library off the launch path. */
export const MiniTrend = memo(function MiniTrend(props: {
  points: readonly DailyPoint[];
  label: string;
}): ReactElement {
  const { points, label } = props;
  const palette = usePalette();
  const days = points.map(({ day }) => day);
  const weights = points.map(({ kg }) => kg);
  const [first, last] = [Math.min(...days), Math.max(...days)];
  const [low, high] = [Math.min(...weights), Math.max(...weights)];
  const spread = Math.max(high - low, LEAST_SPREAD_KG);
  const line = points.map(({ day, kg }) => [
    3 + (294 * (day - first)) / (last - first),
    32 - (56 * (kg - (low + high) / 2)) / spread,
  ]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 300 64" preserveAspectRatio="none">
        <Polyline
          points={line.join(' ')}
          fill="none"
          stroke={palette.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { height: 64 } });
