import { LIMITS } from '@worthrobe/contract';

export const MAX_PHOTO_SIZE_LABEL = `${LIMITS.maxPhotoSizeBytes / 2 ** 20} MB`;

export function formatPhotoCount(count: number): string {
  return count === 1 ? '1 photo' : `${count} photos`;
}
