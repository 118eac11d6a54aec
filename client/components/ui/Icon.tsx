import glyphs from '@react-native-vector-icons/feather/glyphmaps/Feather.json';
import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { fonts, radius, size as sizes, type ColorName } from '@/constants/theme';
import { useInk } from '@/hooks/useInk';
import { paletteStyles } from '@/hooks/usePalette';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A Feather icon. It is decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = 'accent' }: Props): ReactElement {
  const styles = useStyles();
  const ink = useInk();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, ink[color], { fontSize: size, lineHeight: size }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
});

export function IconTile({ name, size = sizes.tile, color = 'accent' }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, color === 'error' && styles.danger, { width: size, height: size }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  glyph: { fontFamily: fonts.icons },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: palette.accentTint,
  },
  danger: { backgroundColor: palette.errorTint },
}));
