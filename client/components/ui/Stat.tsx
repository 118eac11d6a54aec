import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space, type ColorName } from '@/constants/theme';

import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  detail?: string;
  color?: ColorName;
}

export const Stat = memo(function Stat({ label, value, detail, color }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible style={[styles.stat, fontScale > 1.3 && styles.wide]}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="subheading" color={color}>
        {value}
      </Text>
      {detail && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
    </View>
  );
});

/** Stats in two columns, or in one with large text. */
export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
  stat: { flexGrow: 1, flexBasis: '40%', gap: 2 },
  wide: { flexBasis: '100%' },
});
