import type { ColorName } from '../../product-matching';
import { clampToUnit, computeQuantile, computeSum } from '../statistics';
import { addInterpolated, normalizeHistogram } from './histograms';

/** The side length of the square Lab images that these functions take. */
export const COLOR_SIDE_LENGTH = 48;

const BIN_COUNTS = [5, 7, 7] as const;
const MAX_BINNED_CHROMA = 60;
const FOREGROUND_DISTANCE = 20;
const CENTER_SIGMA = 0.28;
const MIN_COLOR_SHARE = 0.1;
const MAX_COLOR_COUNT = 3;

export interface LabColor {
  lightness: number;
  a: number;
  b: number;
}

export interface WeightedColor extends LabColor {
  weight: number;
}

/** OpenCV stores lightness as 0 to 255, and a and b with an offset of 128. */
export function getLabColor(pixels: Uint8Array, index: number): LabColor {
  return {
    lightness: (pixels[index * 3] ?? 0) / 2.55,
    a: (pixels[index * 3 + 1] ?? 0) - 128,
    b: (pixels[index * 3 + 2] ?? 0) - 128,
  };
}

export function computeDeltaE(left: LabColor, right: LabColor): number {
  return Math.sqrt(
    (left.lightness - right.lightness) ** 2 + (left.a - right.a) ** 2 + (left.b - right.b) ** 2,
  );
}

function sampleBorder(pixels: Uint8Array): LabColor[] {
  const last = COLOR_SIDE_LENGTH - 1;
  return Array.from({ length: COLOR_SIDE_LENGTH / 3 }, (_, step) => step * 3)
    .flatMap((offset) => [
      offset,
      last * COLOR_SIDE_LENGTH + offset,
      offset * COLOR_SIDE_LENGTH,
      offset * COLOR_SIDE_LENGTH + last,
    ])
    .map((index) => getLabColor(pixels, index));
}

/** A pixel counts more near the center, and the more it differs from the border of `surroundings`. */
export function weighForeground(subject: Uint8Array, surroundings: Uint8Array): WeightedColor[] {
  const background = sampleBorder(surroundings);
  return Array.from({ length: COLOR_SIDE_LENGTH ** 2 }, (_, index) => {
    const color = getLabColor(subject, index);
    const distance = computeQuantile(
      background.map((sample) => computeDeltaE(color, sample)),
      0.1,
    );
    const x = (index % COLOR_SIDE_LENGTH) / COLOR_SIDE_LENGTH - 0.5;
    const y = Math.floor(index / COLOR_SIDE_LENGTH) / COLOR_SIDE_LENGTH - 0.5;
    const centrality = Math.exp(-(x * x + y * y) / (2 * CENTER_SIGMA ** 2));
    return {
      ...color,
      weight: centrality * clampToUnit(0.03 + (distance / FOREGROUND_DISTANCE) ** 2),
    };
  });
}

/** Bins are narrower near gray, where most products are. */
function toChromaBin(value: number): number {
  const compressed = Math.sign(value) * Math.sqrt(Math.abs(value) / MAX_BINNED_CHROMA);
  return clampToUnit((compressed + 1) / 2) * (BIN_COUNTS[1] - 1);
}

export function computeColorHistogram(colors: readonly WeightedColor[]): Float32Array {
  const histogram = new Float32Array(BIN_COUNTS[0] * BIN_COUNTS[1] * BIN_COUNTS[2]);
  for (const { lightness, a, b, weight } of colors) {
    const lightnessBin = (lightness / 100) * (BIN_COUNTS[0] - 1);
    addInterpolated(histogram, BIN_COUNTS, [lightnessBin, toChromaBin(a), toChromaBin(b)], weight);
  }
  return normalizeHistogram(histogram);
}

function getColorName({ lightness, a, b }: LabColor): ColorName {
  const chroma = Math.hypot(a, b);
  if (chroma < 12) {
    if (lightness < 28) return 'black';
    return lightness < 76 ? 'gray' : 'white';
  }
  const hue = ((Math.atan2(b, a) * 180) / Math.PI + 360) % 360;
  if (hue >= 335 || hue < 45) return lightness > 60 ? 'pink' : 'red';
  if (hue < 105) {
    if (chroma >= 50 && lightness >= 50) return hue < 75 ? 'orange' : 'yellow';
    if (lightness < 55) return 'brown';
    return chroma >= 30 && hue >= 70 ? 'gold' : 'beige';
  }
  if (hue < 195) return 'green';
  return hue < 308 ? 'blue' : 'purple';
}

export function findDominantColors(colors: readonly WeightedColor[]): ColorName[] {
  const weightByName = new Map<ColorName, number>();
  for (const color of colors) {
    const name = getColorName(color);
    weightByName.set(name, (weightByName.get(name) ?? 0) + color.weight);
  }
  const minWeight = computeSum(weightByName.values()) * MIN_COLOR_SHARE;
  return [...weightByName]
    .filter(([, weight]) => weight >= minWeight)
    .sort(([, left], [, right]) => right - left)
    .slice(0, MAX_COLOR_COUNT)
    .map(([name]) => name);
}
