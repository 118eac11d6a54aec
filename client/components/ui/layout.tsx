import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

import { Text } from './Text';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'xs', grow, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

interface RowProps extends Props {
  spread?: boolean;
  wrap?: boolean;
  top?: boolean;
}

export function Row({ gap = 'sm', spread, wrap, top, style, ...rest }: RowProps): ReactElement {
  const options = [spread && styles.spread, wrap && styles.wrap, top && styles.top];
  return <Stack gap={gap} {...rest} style={[styles.row, options, style]} />;
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="section" color="muted" level={2} style={styles.section}>
      {children}
    </Text>
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  section: { marginTop: space.sm },
});
