import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

export type ImageFormat = 'jpeg' | 'png' | 'webp' | 'gif' | 'avif' | 'heic';

const SIGNATURE_LENGTH = 32;

/** Patterns over a file's first bytes as Latin-1. AVIF precedes HEIC, as both can be "mif1". */
const SIGNATURES: [ImageFormat, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['gif', /^GIF8[79]a/],
  ['avif', /^.{4}ftyp(?:.{4})*avi[fs]/s],
  ['heic', /^.{4}ftyp(?:hei[cx]|hev[cx]|m[is]f1)/s],
];

/** A file's name and declared type are ignored: pickers report them wrongly. */
export function detectImageFormat(bytes: Uint8Array): ImageFormat | null {
  const header = Buffer.from(bytes.subarray(0, SIGNATURE_LENGTH)).toString('latin1');
  return SIGNATURES.find(([, pattern]) => pattern.test(header))?.[0] ?? null;
}

export async function detectFileFormat(path: string): Promise<ImageFormat | null> {
  return detectImageFormat(await buffer(createReadStream(path, { end: SIGNATURE_LENGTH - 1 })));
}
