import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { gradient, palettes } from '@/constants/theme';

const PIECES = 28;
const COLORS = [gradient.from, gradient.to, palettes.light.accent, palettes.light.done];
/** Steps round the circle by the golden angle, which scatters pieces evenly without randomness. */
const GOLDEN_ANGLE = 2.39996;

function Piece({ index, time }: { index: number; time: SharedValue<number> }): ReactElement {
  const reach = 70 + (100 * index) / PIECES;
  const flight = useAnimatedStyle(() => {
    const now = time.get();
    const out = 1 - (1 - now) ** 4;
    return {
      opacity: Math.min(1, 4 * (1 - now)),
      transform: [
        { translateX: Math.cos(index * GOLDEN_ANGLE) * reach * out },
        { translateY: Math.sin(index * GOLDEN_ANGLE) * reach * out + 120 * now * now },
        { rotate: `${(index % 2 ? 540 : -420) * now + index * 40}deg` },
      ],
    };
  });
  const backgroundColor = COLORS[index % COLORS.length];
  return <Animated.View style={[styles.piece, { backgroundColor }, flight]} />;
}

/** One burst from the middle of its parent. With reduced motion, Reanimated skips to its end. */
export function ConfettiBurst(): ReactElement {
  const time = useSharedValue(0);
  useEffect(() => time.set(withTiming(1, { duration: 2200, easing: Easing.linear })), [time]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.origin]}>
      {Array.from({ length: PIECES }, (_, index) => (
        <Piece key={index} index={index} time={time} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
