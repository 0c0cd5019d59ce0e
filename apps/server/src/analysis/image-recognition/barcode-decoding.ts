import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { normalizeBarcode } from '../product-matching';
import { cropBarPattern } from './bar-pattern';
import {
  copyToRaster,
  createMat,
  openCvInitialization,
  resizeMat,
  sharpenMat,
  withAllocations,
} from './opencv';
import { decodeGrayscale, encodePgm, type Raster } from './raster';

const MAX_SIDE_LENGTH = 2048;
/** A wider crop is reduced to this width before a retry's scale applies. */
const RETRY_BASE_WIDTH = 720;
/** GS1 leaves these prefixes unassigned or to a shop's own use, so they name no product. */
const LOCAL_NUMBER_PATTERN = /^0(?:0[24]|1[4-9]|2)/;
const ACCEPTING_VOTE_COUNT = 2;

interface Retry {
  scale: number;

  /** An unsharp mask, for a barcode that is out of focus. */
  sharpening?: { sigma: number; amount: number };
}

const RETRIES: Retry[] = [
  { scale: 2 },
  { scale: 2, sharpening: { sigma: 2, amount: 2 } },
  { scale: 2, sharpening: { sigma: 1.5, amount: 1 } },
  { scale: 2, sharpening: { sigma: 3, amount: 1.5 } },
  { scale: 3 },
  { scale: 3, sharpening: { sigma: 3, amount: 4 } },
  { scale: 3, sharpening: { sigma: 4, amount: 2 } },
  { scale: 2, sharpening: { sigma: 2, amount: 4 } },
  { scale: 1.5, sharpening: { sigma: 1.5, amount: 2 } },
];

// Without wasmBinary the module would be downloaded.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

function enhanceImage(image: Raster, { scale, sharpening }: Retry): Raster {
  return withAllocations((track) => {
    const factor = scale * Math.min(1, RETRY_BASE_WIDTH / image.width);
    const mat = track(
      resizeMat(track(createMat(image)), image.width * factor, image.height * factor),
    );

    if (sharpening) sharpenMat(mat, sharpening.sigma, sharpening.amount);
    return copyToRaster(mat);
  });
}

async function scanImage(image: Raster): Promise<string[]> {
  const results = await readBarcodes(encodePgm(image), {
    // The short formats are rare on these products, and noise decodes to them.
    formats: ['EAN13', 'UPCA'],
    minLineCount: 3,
    tryInvert: false,
  });
  return [...new Set(results.flatMap(({ text }) => normalizeBarcode(text) ?? []))].filter(
    (gtin) => !LOCAL_NUMBER_PATTERN.test(gtin),
  );
}

/** Returns GTIN-14s. A sharpened image can misread with a valid check digit, so those retries vote. */
export async function decodeBarcodes(imageBytes: Uint8Array): Promise<string[]> {
  const image = await decodeGrayscale(imageBytes, MAX_SIDE_LENGTH, 1);
  const barcodes = await scanImage(image);
  if (barcodes.length > 0) return barcodes;

  await openCvInitialization;
  const bars = cropBarPattern(image);
  if (bars === null) return [];

  const votes: string[] = [];
  for (const retry of RETRIES) {
    const decoded = await scanImage(enhanceImage(bars, retry));
    if (!retry.sharpening && decoded.length > 0) return decoded;
    votes.push(...decoded);
    const accepted = decoded.filter(
      (barcode) => votes.filter((vote) => vote === barcode).length >= ACCEPTING_VOTE_COUNT,
    );
    if (accepted.length > 0) return accepted;
  }
  return [];
}
