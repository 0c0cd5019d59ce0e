import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { runPhotoReading } from '../../src/analysis/image-recognition';
import { createWorkerPools } from '../../src/infrastructure/worker-pool';
import { drawLabelPhoto } from '../support/label-photo';

const workerPools = createWorkerPools();
afterAll(() => workerPools.close());

async function decodeBarcodes(photo: Uint8Array): Promise<string[]> {
  return (await runPhotoReading(workerPools, photo)).barcodes;
}

/** The drawn barcode's thinnest bar is 4 pixels wide. */
async function drawBlurredBarcode(
  barcode: string,
  blurSigma: number,
  rotationDegrees = 0,
): Promise<Buffer> {
  const photo = await drawLabelPhoto({ lines: [], barcode, rotationDegrees });
  const linear = await sharp(photo).gamma(2.2, 1).blur(blurSigma).png().toBuffer();
  return sharp(linear).gamma(1, 2.2).jpeg().toBuffer();
}

describe('a barcode that is out of focus', { timeout: 60_000 }, () => {
  it.each([
    ['4006381333931', 0],
    ['0194500874886', 20],
    ['8717953061423', 190],
  ])('is read as %s at %i degrees', async (barcode, rotationDegrees) => {
    const photo = await drawBlurredBarcode(barcode, 4, rotationDegrees);
    expect(await decodeBarcodes(photo)).toEqual([`0${barcode}`]);
  });

  it('gives no number when its bars have merged', async () => {
    expect(await decodeBarcodes(await drawBlurredBarcode('4006381333931', 10))).toEqual([]);
  });
});
