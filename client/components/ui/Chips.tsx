import type { ReactElement } from 'react';

import { radius, size, space } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { haptics } from '@/lib/device/haptics';

import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Makes the chip a tick box. Without it, the chip is a button. */
  checked?: boolean;
  onPress(): void;
}

export function Chip({ label, checked, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={[styles.chip, checked && styles.checked]}
    >
      <Icon name={checked ? 'check' : 'plus'} size={16} color={checked ? 'accentText' : 'muted'} />
      <Text variant="small" color={checked ? 'accentText' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf(value: Value): string;
  value: readonly Value[];
  onChange(value: Value[]): void;
}

/** Any number of choices out of a few. */
export function Chips<Value extends string>(props: Props<Value>): ReactElement {
  const { label, options, labelOf, value, onChange } = props;
  return (
    <Row wrap role="group" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          label={labelOf(option)}
          checked={value.includes(option)}
          onPress={() =>
            onChange(options.filter((one) => value.includes(one) !== (one === option)))
          }
        />
      ))}
    </Row>
  );
}

const useStyles = paletteStyles((palette) => ({
  chip: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  checked: { borderColor: palette.accent, backgroundColor: palette.accentTint },
}));
