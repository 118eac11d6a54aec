import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type Palette } from '@/constants/theme';

export const PaletteContext = createContext<Palette>(palettes.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook for styles that depend on the palette. Each sheet is built once per palette. */
export function paletteStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  const sheetFor = (palette: Palette): Styles => {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
