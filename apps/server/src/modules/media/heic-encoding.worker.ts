import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { encodeVariants, type EncodingResult } from './variant-encoding';

const BOX_HEADER_SIZE = 8;

/** libheif decodes whatever tiles a truncated file has, so the data box's size is checked first. */
function hasCompleteImageData(bytes: Uint8Array): boolean {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = 0;
  while (offset + BOX_HEADER_SIZE <= file.length) {
    // A size of 1 is followed by the 64-bit size, and 0 means up to the end of the file.
    const declaredSize = file.readUInt32BE(offset);
    const size =
      declaredSize === 1 ? Number(file.readBigUInt64BE(offset + BOX_HEADER_SIZE)) : declaredSize;
    if (file.toString('latin1', offset + 4, offset + 8) === 'mdat')
      return offset + size <= file.length;
    offset += Math.max(size, BOX_HEADER_SIZE);
  }
  return false;
}

/** libheif applies the orientation itself, and blocks its thread for a second or more. */
export default async function encodeHeicVariants(bytes: Uint8Array): Promise<EncodingResult> {
  if (!hasCompleteImageData(bytes)) return { status: 'corrupt' };
  const images = await decodeHeic.all({ buffer: bytes });
  try {
    const [image] = images;
    if (image === undefined) return { status: 'corrupt' };
    return await encodeVariants(image, async () => {
      const { width, height, data } = await image.decode();
      return sharp(data, { raw: { width, height, channels: 4 } });
    });
  } finally {
    images.dispose();
  }
}
