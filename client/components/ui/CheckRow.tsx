import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '@/constants/theme';
import { haptics } from '@/lib/device/haptics';

import { Icon } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function CheckRow({ label, hint, checked, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => {
        haptics.select();
        onChange(!checked);
      }}
      style={styles.row}
    >
      <Icon
        name={checked ? 'check-square' : 'square'}
        size={24}
        color={checked ? 'accent' : 'muted'}
      />
      <Stack grow>
        <Text>{label}</Text>
        {hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
