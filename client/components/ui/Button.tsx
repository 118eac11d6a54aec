import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { radius, size, space, type ColorName } from '@/constants/theme';
import { paletteStyles, usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INK = {
  filled: 'onFill',
  outlined: 'accentText',
  plain: 'accentText',
  danger: 'onFill',
  plainDanger: 'error',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof INK;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, kind = 'filled', icon, compact, disabled, busy, style } = props;
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      role="button"
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], compact && styles.compact, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[INK[kind]]} />}
      {!busy && icon && <Icon name={icon} size={18} color={INK[kind]} />}
      <Text variant={compact ? 'label' : 'subheading'} color={INK[kind]} centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="button" aria-label={label} onPress={() => onPress()} style={styles.iconButton}>
      <Icon name={icon} size={24} color="text" />
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  filled: { backgroundColor: palette.accentFill },
  outlined: { borderWidth: 1, borderColor: palette.accent, backgroundColor: palette.card },
  plain: {},
  danger: { backgroundColor: palette.errorFill },
  plainDanger: {},
  iconButton: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
