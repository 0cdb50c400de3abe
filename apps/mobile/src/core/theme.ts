import type { Category } from '@hereabouts/contract';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 24, xxl: 32 } as const;
export const radius = { sm: 10, control: 14, card: 18, sheet: 24, pill: 999 } as const;
export const size = { mainButton: 52, control: 46, touch: 44, chip: 34 } as const;
export const motionMs = { quick: 120, normal: 220, slow: 320, camera: 550 } as const;

export const fonts = {
  regular: 'Lexend_400Regular',
  semiBold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
  extraBold: 'Lexend_800ExtraBold',
} as const;

export const typeScale = {
  display: { fontFamily: fonts.extraBold, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  lead: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
} as const;

const darkColors = {
  page: '#111114',
  surface: '#191B1E',
  raised: '#2A2D33',
  outline: '#3A3C40',
  text: '#F0F0F0',
  muted: '#A1A3A8',
  /** Violet as a ground, under `onFill`. */
  fill: '#7C3AED',
  onFill: '#FFFFFF',
  /** Violet as text and icons. */
  accent: '#A78BFA',
  tint: '#8B5CF63D',
  going: '#22C55E',
  waiting: '#F2C94C',
  danger: '#F87171',
  /** The glyph on a category's colour. */
  glyph: '#111114',
};

export type Tone = keyof typeof darkColors;
export type Scheme = 'dark' | 'light';

export interface Theme {
  scheme: Scheme;
  colors: Record<Tone, string>;
  categories: Record<Category, string>;
  /** For what floats above the page. */
  shadow: string;
}

export const themes: Record<Scheme, Theme> = {
  dark: {
    scheme: 'dark',
    colors: darkColors,
    categories: {
      socializing: '#FACC15',
      food_drink: '#FB923C',
      active_outdoor: '#84CC16',
      entertainment_culture: '#FB6470',
      travel_exploring: '#38C6F8',
      nightlife: '#D66BFA',
      health_wellness: '#2DDDB0',
      ride_sharing: '#6C93FF',
      shopping: '#FF9BD2',
      other: '#A8A9AD',
    },
    shadow: '0 4px 12px #00000059',
  },
  light: {
    scheme: 'light',
    colors: {
      page: '#F0F0F0',
      surface: '#FFFFFF',
      raised: '#F4F4F6',
      outline: '#D4D5D9',
      text: '#111114',
      muted: '#5B5D63',
      fill: '#6D28D9',
      onFill: '#FFFFFF',
      accent: '#6D28D9',
      tint: '#6D28D929',
      going: '#166534',
      waiting: '#92400E',
      danger: '#B91C1C',
      glyph: '#FFFFFF',
    },
    categories: {
      socializing: '#946C00',
      food_drink: '#C9480A',
      active_outdoor: '#3F7D0B',
      entertainment_culture: '#B0123A',
      travel_exploring: '#0678A8',
      nightlife: '#9A1FB8',
      health_wellness: '#007F68',
      ride_sharing: '#2457D6',
      shopping: '#D12A8A',
      other: '#52545A',
    },
    shadow: '0 3px 10px #11111424',
  },
};

export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(build(themes.dark)),
    light: StyleSheet.create(build(themes.light)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
