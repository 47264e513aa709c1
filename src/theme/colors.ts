/** Colors of the hero card, the splash screen and the illustrations; equal in both schemes. */
const HERO_COLORS = {
  heroStart: '#16224F',
  heroEnd: '#2B3F8C',
  heroText: '#FFFFFF',
  heroMuted: '#CBD4F5',
  heroHighlight: '#F5C869',
  heroOverlay: '#FFFFFF29',
  candleWax: '#F4F0E6',
  scrim: '#0A0E1C99',
};

const LIGHT_COLORS = {
  background: '#FAF7F0',
  surface: '#FFFFFF',
  surfaceMuted: '#F1ECE0',
  border: '#E6DFD0',
  borderStrong: '#8C8878',
  text: '#171B2E',
  textMuted: '#5F6377',
  primary: '#24408E',
  onPrimary: '#FFFFFF',
  primaryMuted: '#E7ECFA',
  accent: '#8A5A00',
  accentMuted: '#FCF1D6',
  success: '#1F6B45',
  successMuted: '#E3F3EA',
  danger: '#B3261E',
  dangerMuted: '#FCE9E7',
  ...HERO_COLORS,
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#0F1424',
  surface: '#1A2138',
  surfaceMuted: '#232B47',
  border: '#2E3757',
  borderStrong: '#727BA0',
  text: '#F4F0E6',
  textMuted: '#A9AEC4',
  primary: '#9DB4FF',
  onPrimary: '#0F1424',
  primaryMuted: '#222E5A',
  accent: '#F2C265',
  accentMuted: '#3A3018',
  success: '#7FD6A6',
  successMuted: '#16352A',
  danger: '#FF9C94',
  dangerMuted: '#43201F',
  ...HERO_COLORS,
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
