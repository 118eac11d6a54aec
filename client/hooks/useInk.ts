import type { TextStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { paletteStyles } from './usePalette';

/** A text style for each colour. A browser applies these as classes, far faster than inline. */
export const useInk = paletteStyles(
  ({ dark, shadow, ...colors }) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
      ColorName,
      TextStyle
    >,
);
