import type { Raster } from '../raster';
import { flipBox } from './line-box';
import { cropLine } from './line-cropping';
import { extendLine } from './line-extension';
import type { DetectedLine } from './line-scoring';
import type { OcrPass } from './ocr-passes';
import type { LineReader } from './tesseract';
import { getBestReading, scoreReading, type TextLine } from './text-line';

export type ReadLine = DetectedLine & TextLine;
export type AddReading = (line: ReadLine, pass: OcrPass) => Promise<ReadLine>;

export function scoreLine(line: ReadLine): number {
  return scoreReading(getBestReading(line));
}

/** OCR time grows with a crop's width, so past `maxTotalCropWidth` lines are returned unread. */
export function createReadingAdder(
  image: Raster,
  reader: LineReader,
  maxTotalCropWidth: number,
): AddReading {
  let totalCropWidth = 0;
  return async (line, pass) => {
    if (totalCropWidth > maxTotalCropWidth) return line;
    const { isExtended, isFlipped } = pass;
    const box = isExtended ? extendLine(image, line) : line;
    const crop = cropLine(image, isFlipped ? flipBox(box) : box, pass);
    totalCropWidth += crop.width;
    const reading = await reader.readLine(crop, pass);
    return { ...line, readings: [...line.readings, { ...reading, isExtended }] };
  };
}
