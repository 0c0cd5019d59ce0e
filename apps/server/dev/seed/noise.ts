import { createHash } from 'node:crypto';

/** A number from -1 to 1 that depends only on `key`, so that every seed run looks the same. */
export function createNoise(key: string): number {
  return createHash('sha256').update(key).digest().readInt16BE() / 2 ** 15;
}
