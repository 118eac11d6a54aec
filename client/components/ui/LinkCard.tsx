import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  value?: string;
  destructive?: boolean;
  onPress(): void;
}

/** A row of Settings: icon tile, label, grey value and chevron. */
export function LinkCard({ icon, label, value, destructive, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.row}>
      <IconTile name={icon} color={destructive ? 'error' : 'accent'} />
      <Stack grow style={styles.words}>
        <Text variant="subheading" color={destructive ? 'error' : 'text'}>
          {label}
        </Text>
        {value && (
          <Text variant="small" color="muted">
            {value}
          </Text>
        )}
      </Stack>
      <Icon name="chevron-right" color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  words: { gap: 0 },
});
