import type { TextStyle } from 'react-native';

const light = {
  dark: false,
  canvas: '#F5F5F7',
  card: '#FFFFFF',
  well: '#EEEEF0',
  border: '#E0E0E0',
  /** Outlines that mark a control, at 3:1 against the canvas. */
  outline: '#8A8A8E',
  text: '#1A1A1A',
  muted: '#6B6B6B',
  /** For icons, edges and lines. Too light to carry text, or to be text, on white. */
  accent: '#D97706',
  accentText: '#B45309',
  accentFill: '#B45309',
  accentTint: '#FEF6EA',
  onFill: '#FFFFFF',
  error: '#D32F2F',
  errorFill: '#D32F2F',
  errorTint: '#FEF5F5',
  done: '#34C759',
  onDone: '#0B3317',
  doneText: '#1B7A36',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: '0 2px 8px rgba(0, 0, 0, 0.06)',
};

export type Palette = typeof light;
export type ColorName = Exclude<keyof Palette, 'dark' | 'shadow'>;

const dark: Palette = {
  ...light,
  dark: true,
  canvas: '#121212',
  card: '#1A1A1A',
  well: '#2A2A2A',
  border: '#333333',
  outline: '#73787D',
  text: '#ECEDEE',
  muted: '#9BA1A6',
  accentText: '#F5A133',
  accentTint: '#2B2113',
  error: '#FF7B72',
  errorTint: '#2E1817',
  doneText: '#34C759',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: '0 0 0 1px #2A2A2A',
};

export const palettes = { light, dark };

/** Drawn into the exercise pictures, so it is the same in light and dark. */
export const pictureBackdrop = '#EEEEF0';

/** Kept for progress fills and celebration. */
export const gradient = { from: '#FF4D00', to: '#FF8A00' };

/** Pale and deep shades for muscle tags: fill and text in light, and the other way round in dark. */
export const tagColors = {
  red: ['#FDE8E6', '#8C2018'],
  orange: ['#FEEEDC', '#7A3B06'],
  green: ['#E3F4E6', '#1B5428'],
  teal: ['#DDF3F2', '#0E514E'],
  blue: ['#E2F0FB', '#144A73'],
  purple: ['#F1E6F9', '#5A2A80'],
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { control: 8, card: 16, round: 999 };
export const size = { button: 52, input: 48, touch: 44, tile: 40, thumbnail: 48, column: 560 };

export const fonts = {
  bold: 'Montserrat_700Bold',
  semibold: 'Montserrat_600SemiBold',
  icons: 'feather',
};

export const typeScale = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26 },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 23 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  section: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
