import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import { normalizeBarcode } from '../../product-matching';
import { openCvInitialization } from '../opencv';
import { decodeGrayscale, encodePgm, type Raster } from '../raster';
import { computeSum } from '../statistics';
import { binarizeBars } from './bar-binarization';
import { cropBarPattern } from './bar-pattern';
import { matchScanLines } from './template-matching';

const MAX_SIDE_LENGTH = 2048;
/** GS1 leaves these prefixes unassigned or to a shop's own use, so they name no product. */
const LOCAL_NUMBER_PATTERN = /^0(?:0[24]|1[4-9]|2)/;
const MIN_SHARPENED_LINE_COUNT = 8;
const MIN_MATCHED_LINE_COUNT = 3;
const MIN_VOTE_SHARE = 0.8;

const PHOTO_OPTIONS: ReaderOptions = { minLineCount: 3 };
const SCAN_LINE_OPTIONS: ReaderOptions = {
  minLineCount: 1,
  binarizer: 'FixedThreshold',
  tryRotate: false,
  tryDownscale: false,
};

interface Decoding {
  text: string;
  /** The scan lines that gave `text`. */
  lineCount: number;
}

// Without wasmBinary the module would be downloaded.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

function scanImage(image: Raster, options: ReaderOptions): Promise<Decoding[]> {
  // The short formats are rare on these products, and noise decodes to them.
  return readBarcodes(encodePgm(image), {
    formats: ['EAN13', 'UPCA'],
    tryInvert: false,
    ...options,
  });
}

async function scanSharpenedLines(bars: Raster): Promise<Decoding[]> {
  const images = binarizeBars(bars);
  return (await Promise.all(images.map((image) => scanImage(image, SCAN_LINE_OPTIONS)))).flat();
}

function toProductGtin({ text }: Decoding): string | null {
  const gtin = normalizeBarcode(text);
  return gtin === null || LOCAL_NUMBER_PATTERN.test(gtin) ? null : gtin;
}

/** A blurred line can misread with a valid check digit, so the lines vote. */
function selectByVote(decodings: readonly Decoding[], minLineCount: number): string | null {
  const lineCountByGtin = new Map<string, number>();
  for (const decoding of decodings) {
    const gtin = toProductGtin(decoding);
    if (gtin === null) continue;
    lineCountByGtin.set(gtin, (lineCountByGtin.get(gtin) ?? 0) + decoding.lineCount);
  }
  const minCount = Math.max(minLineCount, MIN_VOTE_SHARE * computeSum(lineCountByGtin.values()));
  return [...lineCountByGtin].find(([, lineCount]) => lineCount >= minCount)?.[0] ?? null;
}

async function decodeBars(bars: Raster): Promise<string | null> {
  const gtin = selectByVote(await scanSharpenedLines(bars), MIN_SHARPENED_LINE_COUNT);
  if (gtin !== null) return gtin;
  const matches = matchScanLines(bars).map((text) => ({ text, lineCount: 1 }));
  return selectByVote(matches, MIN_MATCHED_LINE_COUNT);
}

/** Returns GTIN-14s. */
export async function decodeBarcodes(imageBytes: Uint8Array): Promise<string[]> {
  const image = await decodeGrayscale(imageBytes, MAX_SIDE_LENGTH, 1);
  const decodings = await scanImage(image, PHOTO_OPTIONS);
  if (decodings.length > 0) {
    return [...new Set(decodings.flatMap((decoding) => toProductGtin(decoding) ?? []))];
  }

  await openCvInitialization;
  for (const bars of cropBarPattern(image)) {
    const gtin = await decodeBars(bars);
    if (gtin !== null) return [gtin];
  }
  return [];
}
