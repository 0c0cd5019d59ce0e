import { ApiError } from '../../http/api-error';
import type { Dependencies } from '../../infrastructure/dependencies';
import { HttpClientError } from '../../infrastructure/http-client';
import { normalizeImage, WEB_FORMATS } from './image-normalization';
import type { PhotoVariants } from './variant-encoding';

const ACCEPTED_TYPES = 'image/jpeg,image/png,image/webp,image/*;q=0.8';

/** Returns null when the image is unreachable or unusable. */
export async function downloadImage(
  { httpClient, workerPools }: Pick<Dependencies, 'httpClient' | 'workerPools'>,
  imageUrl: string,
): Promise<PhotoVariants | null> {
  try {
    const { status, body } = await httpClient.get(imageUrl, { accept: ACCEPTED_TYPES });
    return status === 200 ? await normalizeImage(workerPools, () => body, WEB_FORMATS) : null;
  } catch (error) {
    if (error instanceof HttpClientError || error instanceof ApiError) return null;
    throw error;
  }
}
