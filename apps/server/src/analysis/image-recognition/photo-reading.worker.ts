import { decodeBarcodes } from './barcode/barcode-decoding';
import { createLineReader, type LineReader } from './text/tesseract';
import type { TextLine } from './text/text-line';
import { recognizeText } from './text/text-recognition';

export interface PhotoReading {
  /** GTIN-14s. */
  barcodes: string[];
  lines: TextLine[];
}

let lineReader: Promise<LineReader> | undefined;

export default async function readPhoto(imageBytes: Uint8Array): Promise<PhotoReading> {
  lineReader ??= createLineReader();
  const [barcodes, reader] = await Promise.all([decodeBarcodes(imageBytes), lineReader]);
  return { barcodes, lines: await recognizeText(imageBytes, reader) };
}
