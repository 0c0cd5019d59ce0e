import { LIMITS, type PhotoVariant } from '@worthrobe/contract';
import sharp, { type JpegOptions, type Sharp } from 'sharp';

const FULL_SIDE_LENGTH = 2048;
const THUMBNAIL_SIDE_LENGTH = 480;
/** Optimized Huffman tables would save a few percent, but need the whole image in memory. */
const FULL_OPTIONS: JpegOptions = { quality: 88, optimizeCoding: false };

export type PhotoVariants = Record<PhotoVariant, Uint8Array>;

export type EncodingResult =
  | { status: 'encoded'; variants: PhotoVariants }
  | { status: 'too_many_pixels'; pixelCount: number }
  | { status: 'corrupt' };

interface Size {
  width: number;
  height: number;
}

// Every image is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

function encodeJpeg(image: Sharp, sideLength: number, options: JpegOptions): Promise<Buffer> {
  return image
    .resize(sideLength, sideLength, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(options)
    .toBuffer();
}

/** Decodes only when `size`, from the header, is within the limit. sharp writes no metadata. */
export async function encodeVariants(
  size: Size,
  decodeImage: () => Sharp | Promise<Sharp>,
): Promise<EncodingResult> {
  const pixelCount = size.width * size.height;
  if (pixelCount > LIMITS.maxPhotoPixelCount) return { status: 'too_many_pixels', pixelCount };

  const full = await encodeJpeg(await decodeImage(), FULL_SIDE_LENGTH, FULL_OPTIONS);
  const thumbnail = await encodeJpeg(sharp(full), THUMBNAIL_SIDE_LENGTH, { quality: 80 });
  return { status: 'encoded', variants: { full, thumbnail } };
}
