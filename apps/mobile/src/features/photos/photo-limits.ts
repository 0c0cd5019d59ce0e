import { LIMITS } from '@worthrobe/contract';

export const MAX_PHOTO_SIZE_LABEL = `${LIMITS.maxPhotoSizeBytes / 2 ** 20} MB`;
