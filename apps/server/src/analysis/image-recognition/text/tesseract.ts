import { dirname } from 'node:path';
import { createRequire } from 'node:module';
import { createWorker, OEM, type PSM } from 'tesseract.js';
import { encodePgm, type Raster } from '../raster';
import type { Reading } from './text-line';

const CAPITALS_AND_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789-./# ';

export interface ReadOptions {
  segmentationMode: PSM;
  /** Codes and most brand names are set in capitals, whose blurred shapes also fit other characters. */
  isCapitalsOnly: boolean;
}

export interface LineReader {
  readLine: (crop: Raster, options: ReadOptions) => Promise<Reading>;
  close: () => Promise<void>;
}

export async function createLineReader(): Promise<LineReader> {
  const languageFile = createRequire(import.meta.url).resolve(
    '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  );
  // Without langPath the language data would be downloaded.
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: dirname(languageFile),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    // Crops are always dark on light, so a second attempt on the inverted crop is wasted.
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });

  return {
    async readLine(crop, { segmentationMode, isCapitalsOnly }) {
      await worker.setParameters({
        tessedit_pageseg_mode: segmentationMode,
        tessedit_char_whitelist: isCapitalsOnly ? CAPITALS_AND_DIGITS : '',
      });
      const { data } = await worker.recognize(encodePgm(crop));
      return { text: data.text.trim(), confidence: data.confidence };
    },
    async close() {
      await worker.terminate();
    },
  };
}
