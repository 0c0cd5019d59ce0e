import { PSM } from 'tesseract.js';
import { detectBrand } from '../label/brand-detection';
import { hasCodeLikeText, selectStyleCode, tallyStyleCodes } from '../label/style-code-voting';
import { openCvInitialization } from '../opencv';
import { decodeGrayscale, type Raster } from '../raster';
import { type CropOptions, cropLine } from './line-cropping';
import { detectLines } from './line-detection';
import type { DetectedLine } from './line-scoring';
import type { LineReader } from './tesseract';
import { getBestReading, type Reading, scoreReading, type TextLine } from './text-line';

const WORKING_SIDE_LENGTH = 1600;
const MAX_ENLARGEMENT = 4;
const MAX_LINE_COUNT = 28;
const ORIENTATION_LINE_COUNT = 6;
const CLEAR_READING_SCORE = 5;
const BRAND_RETRY_LINE_COUNT = 8;
const CODE_RETRY_LINE_COUNT = 5;
const SIZE_PATTERN = /\b(?:US|UK|EUR?|size) ?\d/i;
/** Bounds one photo's OCR time, which grows with the width of a crop: about 2 s on one core. */
const MAX_TOTAL_CROP_WIDTH = 26_000;

interface Pass extends CropOptions {
  segmentationMode: PSM;
}

const FIRST_PASS: Pass = {
  segmentationMode: PSM.SINGLE_LINE,
  widthScale: 1,
  sideMargin: 0.6,
  verticalMargin: 0.15,
  sharpening: 0,
};

/** Each pass renders a line differently, so that their errors differ and can be outvoted. */
const RETRY_PASSES: Pass[] = [
  {
    segmentationMode: PSM.RAW_LINE,
    widthScale: 1,
    sideMargin: 1.5,
    verticalMargin: 0.28,
    sharpening: 0,
  },
  { ...FIRST_PASS, widthScale: 1.4, sharpening: 1 },
  { ...FIRST_PASS, widthScale: 0.7, sideMargin: 5, verticalMargin: 0.22 },
  {
    segmentationMode: PSM.RAW_LINE,
    widthScale: 1.25,
    sideMargin: 0.4,
    verticalMargin: 0.1,
    sharpening: 0.5,
  },
  { ...FIRST_PASS, widthScale: 1.1, sideMargin: 5.5, verticalMargin: 0.3, sharpening: 0.5 },
  {
    segmentationMode: PSM.RAW_LINE,
    widthScale: 0.85,
    sideMargin: 0.8,
    verticalMargin: 0.2,
    sharpening: 1.5,
  },
  {
    segmentationMode: PSM.RAW_LINE,
    widthScale: 1.15,
    sideMargin: 6,
    verticalMargin: 0.18,
    sharpening: 0,
  },
];

type ReadLine = DetectedLine & TextLine;
type AddReading = (line: ReadLine, pass: Pass) => Promise<ReadLine>;

function createReadingAdder(image: Raster, reader: LineReader): AddReading {
  let totalCropWidth = 0;
  return async (line, pass) => {
    if (totalCropWidth > MAX_TOTAL_CROP_WIDTH) return line;
    const crop = cropLine(image, line, pass);
    totalCropWidth += crop.width;
    const reading: Reading = await reader.readLine(crop, pass.segmentationMode);
    return { ...line, readings: [...line.readings, reading] };
  };
}

function scoreLine(line: ReadLine): number {
  return scoreReading(getBestReading(line));
}

/**
 * Detection gives a line's axis but not its direction. Lines are read both ways until one reads
 * clearly; the others follow it, unless they are nearly perpendicular to it.
 */
async function readInBestDirection(
  detectedLines: readonly DetectedLine[],
  addReading: AddReading,
): Promise<ReadLine[]> {
  const lines: ReadLine[] = [];
  let clearest = { angle: 0, score: 2 };

  for (const [index, detectedLine] of detectedLines.entries()) {
    const alignment = Math.cos(detectedLine.angle - clearest.angle);
    const angle = detectedLine.angle + (alignment < 0 ? Math.PI : 0);
    let line = await addReading({ ...detectedLine, angle, readings: [] }, FIRST_PASS);

    const isDirectionUnknown =
      index < ORIENTATION_LINE_COUNT && clearest.score < CLEAR_READING_SCORE;
    if (
      scoreLine(line) < CLEAR_READING_SCORE &&
      (isDirectionUnknown || Math.abs(alignment) < 0.5)
    ) {
      const flipped = await addReading(
        { ...line, angle: angle + Math.PI, readings: [] },
        FIRST_PASS,
      );
      if (scoreLine(flipped) > scoreLine(line) + (Math.abs(alignment) < 0.5 ? 0 : 1))
        line = flipped;
    }
    if (scoreLine(line) > clearest.score) clearest = { angle: line.angle, score: scoreLine(line) };
    lines.push(line);
  }
  return lines;
}

/** The lines that another pass could still settle; none once the brand and the code are certain. */
function selectRetryLines(lines: readonly ReadLine[]): Set<ReadLine> {
  const brand = detectBrand(lines);
  const isCodeCertain = selectStyleCode(tallyStyleCodes(lines, brand?.name ?? null), []) !== null;
  return new Set([
    ...(isCodeCertain ? [] : lines.filter(hasCodeLikeText).slice(0, CODE_RETRY_LINE_COUNT)),
    ...lines.filter(
      ({ readings }) => readings.length === 1 && SIZE_PATTERN.test(readings[0]?.text ?? ''),
    ),
    ...(brand?.isCertain ? [] : lines.slice(0, BRAND_RETRY_LINE_COUNT)),
  ]);
}

export async function recognizeText(
  imageBytes: Uint8Array,
  reader: LineReader,
): Promise<TextLine[]> {
  await openCvInitialization;
  const image = await decodeGrayscale(imageBytes, WORKING_SIDE_LENGTH, MAX_ENLARGEMENT);
  const addReading = createReadingAdder(image, reader);
  const lines = await readInBestDirection(detectLines(image, MAX_LINE_COUNT), addReading);

  for (const pass of RETRY_PASSES) {
    for (const line of selectRetryLines(lines)) {
      lines[lines.indexOf(line)] = await addReading(line, pass);
    }
  }
  return lines
    .map(({ x, y, width, height, angle, readings }) => ({
      ...{ x, y, width, height, angle },
      readings: readings.filter(({ text }) => text !== ''),
    }))
    .filter(({ readings }) => readings.length > 0);
}
