import { readFile, stat } from 'node:fs/promises';
import { LIMITS } from '@worthrobe/contract';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../../http/api-error';
import {
  resolveWorkerUrl,
  type WorkerPools,
  type WorkerTask,
} from '../../infrastructure/worker-pool';
import type encodeHeicVariants from './heic-encoding.worker';
import { detectFileFormat, detectImageFormat, type ImageFormat } from './image-format';
import { encodeVariants, type EncodingResult, type PhotoVariants } from './variant-encoding';

/** The image's bytes, or the path of its file. sharp streams a file, which takes less memory. */
type ImageSource = Uint8Array | string;

const MAX_CONCURRENT_IMAGE_COUNT = 2;
const MAX_WAITING_IMAGE_COUNT = 200;

export const CAMERA_FORMATS: readonly ImageFormat[] = ['jpeg', 'heic', 'png', 'webp'];
export const WEB_FORMATS: readonly ImageFormat[] = [...CAMERA_FORMATS, 'avif', 'gif'];

const heicEncodingTask: WorkerTask<typeof encodeHeicVariants> = {
  workerUrl: resolveWorkerUrl('heic-encoding', import.meta.url),
  timeoutMs: 30_000,
  maxThreadCount: 1,
  maxQueueLength: MAX_CONCURRENT_IMAGE_COUNT,
};

const limitConcurrency = pLimit(MAX_CONCURRENT_IMAGE_COUNT);

async function encodeWithSharp(source: ImageSource): Promise<EncodingResult> {
  // Some cameras write JPEGs that cause harmless warnings, so only errors and truncation fail.
  const image = sharp(source, { failOn: 'error', limitInputPixels: false });
  return encodeVariants(await image.metadata(), () => image.autoOrient());
}

function assertSizeWithinLimit(fileSizeBytes: number): void {
  if (fileSizeBytes <= LIMITS.maxPhotoSizeBytes) return;
  throw new ApiError(
    'photo_too_large',
    `fileSizeBytes ${fileSizeBytes} exceeds maxPhotoSizeBytes ${LIMITS.maxPhotoSizeBytes}`,
  );
}

/** Re-encodes an image as upright JPEG variants with no metadata. */
export async function normalizeImage(
  workerPools: WorkerPools,
  source: ImageSource,
  formats: readonly ImageFormat[],
): Promise<PhotoVariants> {
  if (limitConcurrency.pendingCount >= MAX_WAITING_IMAGE_COUNT) {
    throw new ApiError('service_unavailable', `${MAX_WAITING_IMAGE_COUNT} images are waiting`);
  }
  const result = await limitConcurrency(async () => {
    const isFile = typeof source === 'string';
    assertSizeWithinLimit(isFile ? (await stat(source)).size : source.byteLength);
    const format = isFile ? await detectFileFormat(source) : detectImageFormat(source);
    if (format === null || !formats.includes(format)) {
      throw new ApiError('unsupported_image', `The content is none of ${formats.join(', ')}`);
    }
    const encoding =
      format === 'heic'
        ? workerPools.run(heicEncodingTask, isFile ? await readFile(source) : source)
        : encodeWithSharp(source);
    return encoding.catch((): EncodingResult => ({ status: 'corrupt' }));
  });

  if (result.status === 'encoded') return result.variants;
  if (result.status === 'corrupt') {
    throw new ApiError('corrupt_image', 'The image is truncated or cannot be decoded');
  }
  throw new ApiError(
    'photo_resolution_too_high',
    `pixelCount ${result.pixelCount} exceeds maxPhotoPixelCount ${LIMITS.maxPhotoPixelCount}`,
  );
}
