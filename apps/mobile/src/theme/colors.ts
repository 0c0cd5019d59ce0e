export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  background: '#0A0A0D',
  surface: '#121217',
  surfaceVariant: '#1D1D23',
  border: '#292930',
  borderStrong: '#4A4A55',
  text: '#F3F3F5',
  textSecondary: '#A2A2AE',
  accent: '#7148F0',
  accentText: '#B19BFF',
  accentSoft: '#211A3C',
  accentBorder: '#5A4C93',
  accentGlow: '#7148F066',
  onAccent: '#FFFFFF',
  success: '#5FCB87',
  danger: '#FF7373',
  dangerSoft: '#2E181B',
  dangerBorder: '#74393C',
  warning: '#F2B441',
  warningSoft: '#272014',
  warningBorder: '#755A26',
  shadow: '#000000B3',
  scrim: '#000000',
  transparent: 'transparent',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const LIGHT_COLORS: Colors = {
  background: '#FFFFFF',
  surface: '#F8F8FA',
  surfaceVariant: '#EEEEF2',
  border: '#DEDEE4',
  borderStrong: '#B4B4BE',
  text: '#111116',
  textSecondary: '#5E5E6A',
  accent: '#7148F0',
  accentText: '#5B34D6',
  accentSoft: '#EAE4FD',
  accentBorder: '#B3A1EE',
  accentGlow: '#7148F059',
  onAccent: '#FFFFFF',
  success: '#14733A',
  danger: '#C0262C',
  dangerSoft: '#FCEBEB',
  dangerBorder: '#E7A4A6',
  warning: '#865700',
  warningSoft: '#F7F0E1',
  warningBorder: '#C9B283',
  shadow: '#11111629',
  scrim: '#000000',
  transparent: 'transparent',
};

export const COLORS: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

/** The colors of a tinted surface, such as a badge or an alert. */
export const TONE_COLORS: Record<Tone, Record<'text' | 'background' | 'border', ColorName>> = {
  neutral: { text: 'textSecondary', background: 'surfaceVariant', border: 'borderStrong' },
  accent: { text: 'accentText', background: 'accentSoft', border: 'accentBorder' },
  warning: { text: 'warning', background: 'warningSoft', border: 'warningBorder' },
  danger: { text: 'danger', background: 'dangerSoft', border: 'dangerBorder' },
};
