import type { ReactElement } from 'react';

import { radius, space } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { haptics } from '@/lib/device/haptics';

import { Icon, IconTile, type IconName } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; icon: IconName; title: string; hint?: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

/** One choice out of a few that each need a line of explanation. */
export function OptionCards<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => (
        <Touchable
          key={option.title}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => {
            haptics.select();
            onChange(option.value);
          }}
          style={[styles.card, option.value === value && styles.chosen]}
        >
          <IconTile name={option.icon} />
          <Stack grow>
            <Text variant="subheading">{option.title}</Text>
            {option.hint && (
              <Text variant="small" color="muted">
                {option.hint}
              </Text>
            )}
          </Stack>
          <Icon
            name={option.value === value ? 'check-circle' : 'circle'}
            color={option.value === value ? 'accent' : 'outline'}
          />
        </Touchable>
      ))}
    </Stack>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.accent },
}));
