import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, size, space } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { haptics } from '@/lib/device/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

const LARGEST_JOINED_TEXT = 1.3;

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; hint?: string }[];
  value: Value | null;
  onChange(value: Value): void;
  /** One unbroken row of equal parts, for more short options than would fit with gaps. */
  joined?: boolean;
}

/** One choice out of a few, side by side. */
export function Segmented<Value>(props: Props<Value>): ReactElement {
  const { label, options, value, onChange, joined } = props;
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={joined ? [styles.strip, { minWidth: options.length * size.touch }] : styles.group}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
            style={[styles.option, joined && styles.part, chosen && styles.chosen]}
          >
            <Text
              variant="label"
              color={chosen ? 'accentText' : 'text'}
              centered
              maxFontSizeMultiplier={joined ? LARGEST_JOINED_TEXT : undefined}
            >
              {option.label}
            </Text>
            {option.hint && (
              <Text variant="caption" color="muted" centered>
                {option.hint}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // On the narrowest phones it reaches into the margins, so that each part still fits a thumb.
  strip: {
    width: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: palette.card,
  },
  option: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.sm - 1,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  part: { flexBasis: 0, paddingHorizontal: 0, borderColor: palette.card },
  chosen: {
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
    boxShadow: `inset 0 0 0 1px ${palette.accent}`,
  },
}));
