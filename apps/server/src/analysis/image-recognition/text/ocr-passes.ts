import { PSM } from 'tesseract.js';
import type { CropOptions } from './line-cropping';
import type { ReadOptions } from './tesseract';

export interface OcrPass extends CropOptions, ReadOptions {
  /** Widens the line over the ink that continues it. */
  isExtended: boolean;
  /** Reads the line upside down, for a tag that hangs the other way. */
  isFlipped: boolean;
}

export const FIRST_PASS: OcrPass = {
  segmentationMode: PSM.SINGLE_LINE,
  isExtended: false,
  isFlipped: false,
  widthScale: 1,
  sideMargin: 0.6,
  verticalMargin: 0.15,
  sharpening: 0,
  gamma: 1.3,
  isCapitalsOnly: false,
};

const RAW_PASS: OcrPass = { ...FIRST_PASS, segmentationMode: PSM.RAW_LINE };

/** Each pass renders a line differently, so that their errors differ and can be outvoted. */
export const WORD_PASSES: OcrPass[] = [
  { ...RAW_PASS, isExtended: true, widthScale: 1.2, verticalMargin: 0.28, sharpening: 1 },
  { ...RAW_PASS, isCapitalsOnly: true, sideMargin: 0.15, verticalMargin: 0.08 },
  { ...FIRST_PASS, isExtended: true, widthScale: 0.7, verticalMargin: 0.22 },
  { ...RAW_PASS, isFlipped: true, sideMargin: 0.3 },
  { ...FIRST_PASS, widthScale: 1.45, sideMargin: 0.3, verticalMargin: 0.1, sharpening: 0.5 },
];

const CODE_PASS: OcrPass = { ...FIRST_PASS, isCapitalsOnly: true, gamma: 1.5 };
const RAW_CODE_PASS: OcrPass = { ...CODE_PASS, segmentationMode: PSM.RAW_LINE };

/** For the lines that may hold a style code. */
export const CODE_PASSES: OcrPass[] = [
  { ...RAW_CODE_PASS, isExtended: true },
  { ...CODE_PASS, sharpening: 1 },
  { ...CODE_PASS, isExtended: true, widthScale: 0.85, verticalMargin: 0.25 },
  { ...RAW_CODE_PASS, widthScale: 1.2, gamma: 2 },
  { ...CODE_PASS, isExtended: true, gamma: 1, verticalMargin: 0.05 },
  { ...RAW_CODE_PASS, verticalMargin: 0.25, gamma: 1.2 },
  { ...CODE_PASS, isExtended: true, widthScale: 1.2, sharpening: 1.5, gamma: 2 },
];
