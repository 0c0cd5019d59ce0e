import type { TextStyle } from 'react-native';

/** One family for each weight: Android ignores a bundled font when `fontWeight` is set. */
export const FONTS = {
  display: 'SpaceGrotesk-SemiBold',
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semiBold: 'Geist-SemiBold',
  mono: 'GeistMono-Regular',
} as const;

function createDisplayStyle(fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: FONTS.display, fontSize, lineHeight, letterSpacing: fontSize * -0.02 };
}

export const TYPOGRAPHY = {
  display: createDisplayStyle(36, 42),
  title: createDisplayStyle(28, 34),
  heading: createDisplayStyle(22, 28),
  subheading: createDisplayStyle(18, 24),
  figure: createDisplayStyle(16, 21),
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  footnote: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  footnoteStrong: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: FONTS.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

const MAX_FONT_SCALE = 2;

/** Large type grows less, as in the system's own styles, so that a figure stays on one line. */
const LARGE_TYPE_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.4,
  heading: 1.6,
};

export function getMaxFontScale(variant: TextVariant): number {
  return LARGE_TYPE_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
}
