import type { CardBackground } from '@worthrobe/contract';

// A card is an image that leaves the app, so its colors do not follow the app's theme.

/** The text and line colors for one surface. */
export interface Ink {
  text: string;
  soft: string;
  gain: string;
  loss: string;
  line: string;
  /** A translucent fill for labels and panels. */
  wash: string;
}

export const LIGHT_INK: Ink = {
  text: '#FFFFFF',
  soft: '#E4E1EE',
  gain: '#8FF2B4',
  loss: '#FFC9C4',
  line: 'rgba(255, 255, 255, 0.28)',
  wash: 'rgba(0, 0, 0, 0.26)',
};

export const DARK_INK: Ink = {
  text: '#17151B',
  soft: '#4F4A45',
  gain: '#0D5F2E',
  loss: '#A3171D',
  line: 'rgba(23, 21, 27, 0.3)',
  wash: 'rgba(255, 255, 255, 0.4)',
};

interface BackgroundColors {
  /** The brightest and the darkest color of the gradient. */
  glow: string;
  base: string;
  ink: Ink;
}

export const BACKGROUND_COLORS: Record<CardBackground, BackgroundColors> = {
  violet: { glow: '#5F36DD', base: '#130A33', ink: LIGHT_INK },
  black: { glow: '#34343D', base: '#08080B', ink: LIGHT_INK },
  ivory: { glow: '#F7F2E8', base: '#DDD3C1', ink: DARK_INK },
  green: { glow: '#1C6349', base: '#061C14', ink: LIGHT_INK },
  burgundy: { glow: '#8E2340', base: '#24070F', ink: LIGHT_INK },
  navy: { glow: '#294C9B', base: '#081129', ink: LIGHT_INK },
  photo: { glow: '#34343D', base: '#08080B', ink: LIGHT_INK },
};

/** Dark enough for LIGHT_INK over a pure white photo. */
export const PHOTO_SCRIM_OPACITY = 0.68;

export const MATERIAL_COLORS = {
  black: '#000000',
  paper: '#FCFBF7',
  tag: '#EEDDB8',
  cord: '#CDB88E',
  brass: '#C9A24E',
  frame: '#1B1713',
  frameEdge: '#4A3E31',
  cardStock: '#14131A',
  highlight: '#FFE45C',
};

export const FOIL_COLORS = ['#FFE9A8', '#F7A8D8', '#A9B8FF', '#9FF0DC', '#FFE9A8'];

export const CARD_SHADOW = '0 10px 24px rgba(0, 0, 0, 0.35)';
