const LIGHT_COLORS = {
  background: '#f5f2ec',
  surface: '#fdfbf7',
  surfaceMuted: '#ede8dc',
  border: '#ddd8ce',
  text: '#2c2416',
  textMuted: '#6b5e4b',
  accent: '#7d5a1e',
  accentContainer: '#efe3c2',
  primary: '#2c2416',
  onPrimary: '#f5e9d6',
  hero: '#2c2416',
  onHero: '#f5e9d6',
  onHeroMuted: '#cdbfa8',
  heroAccent: '#d4b882',
  historicalContainer: '#e4e8e4',
  onHistorical: '#3d5650',
  error: '#9e3b3b',
  errorContainer: '#f6e2dc',
  scrim: '#1c181480',
};

export type ColorRole = keyof typeof LIGHT_COLORS;

export type ThemeColors = Record<ColorRole, string>;

export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: ThemeColors = {
  background: '#1c1814',
  surface: '#2a2420',
  surfaceMuted: '#332e28',
  border: '#3d3630',
  text: '#ede3d4',
  textMuted: '#b3a692',
  accent: '#d4b882',
  accentContainer: '#3d3220',
  primary: '#d4b882',
  onPrimary: '#1c1814',
  hero: '#33291b',
  onHero: '#f5e9d6',
  onHeroMuted: '#cdbfa8',
  heroAccent: '#d4b882',
  historicalContainer: '#222b29',
  onHistorical: '#a9c4bc',
  error: '#f0a39a',
  errorContainer: '#3f2622',
  scrim: '#000000a6',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
