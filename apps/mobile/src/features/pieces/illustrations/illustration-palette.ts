import type { Category } from '@worthrobe/contract';
import type { ColorScheme } from '../../../theme';

export const SHADOW = '#000000';
export const HIGHLIGHT = '#FFFFFF';
export const IVORY = '#F4F1EA';

const LEATHER_WHITE = '#EDE9E0';
const INK = '#22222A';
const GOLD = { base: '#E0BC68', shade: '#C9A24E' };
const STEEL = { base: '#B9BEC8', shade: '#9A9FAA' };

export interface DrawingColors {
  main: string;
  second: string;
  trim: string;
}

type GradientColors = readonly [top: string, bottom: string];

export interface Swatch {
  /** From light to dark. */
  shades: readonly [tint: string, base: string, shade: string, deep: string];
  backdrop: Record<ColorScheme, GradientColors>;
}

export const SWATCHES = {
  red: {
    shades: ['#F0707A', '#C8322F', '#A92826', '#5E1616'],
    backdrop: { dark: ['#573531', '#271918'], light: ['#EEE0DE', '#DDB8B3'] },
  },
  burgundy: {
    shades: ['#D9688A', '#7F2539', '#6B1B2D', '#45111D'],
    backdrop: { dark: ['#55323D', '#27171C'], light: ['#EEDFE3', '#DBB4C0'] },
  },
  orange: {
    shades: ['#F8B678', '#E2752B', '#C6611C', '#76380E'],
    backdrop: { dark: ['#5A3E2A', '#281C14'], light: ['#F3E5D9', '#E6C2A4'] },
  },
  brown: {
    shades: ['#E3B784', '#B9763C', '#A5642F', '#4A2E19'],
    backdrop: { dark: ['#554431', '#261F17'], light: ['#EDE6DC', '#DBC7B0'] },
  },
  yellow: {
    shades: ['#F7E08C', '#DFB23A', '#C4982A', '#66501A'],
    backdrop: { dark: ['#524A2B', '#252215'], light: ['#F1ECD8', '#E0D4A3'] },
  },
  green: {
    shades: ['#6FD6A2', '#2C7A4F', '#246641', '#17503B'],
    backdrop: { dark: ['#315645', '#17251F'], light: ['#DDEDE5', '#B2D9C7'] },
  },
  teal: {
    shades: ['#9FDCEB', '#2E9AA3', '#257F87', '#154B52'],
    backdrop: { dark: ['#2C4F55', '#152326'], light: ['#DCECEE', '#B0D5DA'] },
  },
  blue: {
    shades: ['#8DBDF7', '#6CA6DC', '#3F7CBB', '#1F2F4D'],
    backdrop: { dark: ['#314558', '#171F27'], light: ['#DDE5ED', '#B3C7DA'] },
  },
  navy: {
    shades: ['#6F8FE8', '#33519A', '#27407A', '#1A2A52'],
    backdrop: { dark: ['#333B57', '#181B27'], light: ['#DFE1ED', '#B4BBDA'] },
  },
  purple: {
    shades: ['#C4A9FA', '#7148F0', '#5A38C4', '#2E1D66'],
    backdrop: { dark: ['#433457', '#1E1827'], light: ['#E5DFEE', '#C5B4DB'] },
  },
  pink: {
    shades: ['#F9C0D3', '#E58AA8', '#CE7091', '#73304A'],
    backdrop: { dark: ['#57384A', '#271921'], light: ['#F3E2EA', '#E3BBCE'] },
  },
  black: {
    shades: ['#6B6E7A', '#2B2C33', '#202127', '#16171B'],
    backdrop: { dark: ['#485064', '#20242E'], light: ['#EAEDF3', '#CFD6E4'] },
  },
  gray: {
    shades: ['#DDE2EA', '#8E929C', '#767A84', '#3B3D45'],
    backdrop: { dark: ['#41444D', '#1C1D22'], light: ['#E6E7EB', '#C2C5CE'] },
  },
  white: {
    shades: ['#EAF3FA', '#DDD8CC', '#C9C3B4', '#85878E'],
    backdrop: { dark: ['#474650', '#1F1E24'], light: ['#DFDEE6', '#B9B7C7'] },
  },
} as const satisfies Record<string, Swatch>;

export type SwatchName = keyof typeof SWATCHES;

export function getDrawingColors(
  category: Category,
  swatchName: SwatchName,
  isGold: boolean,
): DrawingColors {
  const [tint, base, shade, deep] = SWATCHES[swatchName].shades;
  const metal = isGold ? GOLD : STEEL;
  const colorsByCategory: Record<Category, DrawingColors> = {
    sneakers: { main: base, second: LEATHER_WHITE, trim: INK },
    watch: { main: deep, second: metal.base, trim: deep },
    jewelry: { main: tint, second: metal.base, trim: metal.shade },
    bag: { main: base, second: shade, trim: metal.base },
    apparel: { main: shade, second: LEATHER_WHITE, trim: deep },
    accessory: { main: INK, second: shade, trim: metal.base },
    other: { main: base, second: shade, trim: IVORY },
  };
  return colorsByCategory[category];
}
