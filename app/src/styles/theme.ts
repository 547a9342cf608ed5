import { StyleSheet, type TextStyle, useColorScheme } from 'react-native';

const light = {
  page: '#FFFFFF',
  surface: '#FAFAFA',
  card: '#FFFFFF',
  tile: '#F3F4F6',
  ink: '#222222',
  inkMuted: '#666666',
  line: '#E0E0E0',
  accent: '#FF7F50',
  onAccent: '#222222',
  accentInk: '#B83D0A',
  accentWash: '#FFF1EA',
  danger: '#C43737',
  dangerWash: '#FFF1F1',
  success: '#1B7340',
  successWash: '#EAF7EF',
  scrim: 'rgba(14, 15, 17, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.06)',
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#0E0F11',
  surface: '#16181C',
  card: '#16181C',
  tile: '#23262C',
  ink: '#F4F5F7',
  inkMuted: '#B3B9C4',
  line: '#2A2E35',
  accent: '#FF8B5E',
  onAccent: '#1A1A1A',
  accentInk: '#FF9E78',
  accentWash: '#33201A',
  danger: '#FF8F8F',
  dangerWash: '#361A1C',
  success: '#72D69A',
  successWash: '#14291D',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32, section: 40 };
export const corner = { control: 12, tile: 16, card: 22, sheet: 30, pill: 999 };

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** How far text may grow in the header and the tab bar, which cannot be scrolled out of the way. */
export const BAR_TEXT_SCALE = 1.5;

export const textStyles = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  heading: { fontSize: 24, lineHeight: 31, fontWeight: '700' },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  title: { fontSize: 15, lineHeight: 21, fontWeight: '800' },
  action: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  meta: { fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const themes = {
  light: { scheme: 'light', colors: light },
  dark: { scheme: 'dark', colors: dark },
} satisfies Record<string, Theme>;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
