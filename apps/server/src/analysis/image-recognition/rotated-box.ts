import type { Raster } from './raster';

/** A rectangle around its center `x`, `y`. */
export interface RotatedBox {
  x: number;
  y: number;
  width: number;
  height: number;
  /** The direction of the width in radians, clockwise from the x axis. */
  angle: number;
}

/** A point's offset from the center of `box`, along its width and down across it. */
export function toBoxOffset(
  box: RotatedBox,
  point: { x: number; y: number },
): { along: number; across: number } {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  const offsetX = point.x - box.x;
  const offsetY = point.y - box.y;
  return { along: offsetX * cos + offsetY * sin, across: offsetY * cos - offsetX * sin };
}

/** The fraction of the width of `box` that `other` covers, if both are on one line of text. */
export function measureCoverage(box: RotatedBox, other: RotatedBox): number {
  const { along, across } = toBoxOffset(other, box);
  const maxHeight = Math.max(box.height, other.height);
  const isSameLine =
    Math.abs(Math.sin(box.angle - other.angle)) < 0.3 &&
    Math.abs(across) < maxHeight * 0.45 &&
    maxHeight < Math.min(box.height, other.height) * 1.7;
  if (!isSameLine) return 0;

  const start = Math.max(along - box.width / 2, -other.width / 2);
  const end = Math.min(along + box.width / 2, other.width / 2);
  return Math.max(0, end - start) / box.width;
}

/** The gray value nearest to an offset from the center of `box`. */
export function getBoxPixel(image: Raster, box: RotatedBox, along: number, across: number): number {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  const x = Math.round(box.x + along * cos - across * sin);
  const y = Math.round(box.y + along * sin + across * cos);
  const column = Math.min(image.width - 1, Math.max(0, x));
  const row = Math.min(image.height - 1, Math.max(0, y));
  return image.pixels[row * image.width + column] ?? 0;
}
