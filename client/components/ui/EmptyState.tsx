import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { space } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { Text } from './Text';

// Line drawings on a 120-point square: the object in ink, then its one detail in amber.
const ART = {
  scale: [
    'M42 30h36a12 12 0 0 1 12 12v36a12 12 0 0 1-12 12H42a12 12 0 0 1-12-12V42a12 12 0 0 1 12-12zM44 50a20 20 0 0 1 32 0l-7 9H51zM46 72v6M74 72v6',
    'M60 58l5-11',
  ],
  chart: ['M30 32v56h60', 'M40 44l14 16 10-7 22 22M86 63v12H74'],
  flag: ['M26 90l22-30 10 12 12-18 24 36z', 'M70 54V26l18 7-18 7'],
  dumbbell: ['M34 42h10v36H34zM76 42h10v36H76zM26 52v16M94 52v16', 'M48 60h24'],
  bowl: [
    'M28 60h64a32 28 0 0 1-64 0zM48 90h24',
    'M48 50c-6-8 6-10 0-18M60 50c-6-8 6-10 0-18M72 50c-6-8 6-10 0-18',
  ],
  photos: [
    'M26 36h30v48H26zM64 36h30v48H64z',
    'M41 53v.5M34 74a7 9 0 0 1 14 0M79 53v.5M74 74a5 9 0 0 1 10 0',
  ],
  mend: ['M60 28l34 60H26z', 'M60 52v16M60 78v.5'],
} as const;

interface Props {
  art: keyof typeof ART;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ art, title, message, children }: Props): ReactElement {
  const palette = usePalette();
  const [object, detail] = ART[art];
  return (
    <View style={styles.empty}>
      <View aria-hidden style={styles.art}>
        <Svg
          width={132}
          height={132}
          viewBox="0 0 120 120"
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Circle cx={60} cy={60} r={59} fill={palette.accentTint} stroke={palette.border} />
          <Path d={object} stroke={palette.text} strokeWidth={3} />
          <Path d={detail} stroke={palette.accent} strokeWidth={4} />
        </Svg>
      </View>
      <Text variant="heading" level={2} centered>
        {title}
      </Text>
      <Text color="muted" centered>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.lg },
  art: { alignItems: 'center' },
});
