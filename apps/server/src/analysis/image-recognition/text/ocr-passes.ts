import { PSM } from 'tesseract.js';
import type { CropOptions } from './line-cropping';

export interface OcrPass extends CropOptions {
  segmentationMode: PSM;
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
  verticalMargin: 0.15,
  sharpening: 0,
};

const RAW_PASS: OcrPass = { ...FIRST_PASS, segmentationMode: PSM.RAW_LINE };

/** Each pass renders a line differently, so that their errors differ and can be outvoted. */
export const WORD_PASSES: OcrPass[] = [
  { ...RAW_PASS, isExtended: true, widthScale: 1.2, verticalMargin: 0.28, sharpening: 1 },
  { ...FIRST_PASS, isExtended: true, widthScale: 0.7, verticalMargin: 0.22 },
  { ...RAW_PASS, isFlipped: true, verticalMargin: 0.22 },
  { ...FIRST_PASS, widthScale: 1.45, verticalMargin: 0.1, sharpening: 0.5 },
];

/** Follow WORD_PASSES for the lines that may hold a style code. */
export const CODE_PASSES: OcrPass[] = [
  { ...RAW_PASS, verticalMargin: 0.4 },
  { ...FIRST_PASS, isExtended: true, widthScale: 1.2, verticalMargin: 0.12 },
  { ...RAW_PASS, widthScale: 0.75, verticalMargin: 0.2, sharpening: 0.5 },
  { ...RAW_PASS, isExtended: true, verticalMargin: 0.12 },
];
