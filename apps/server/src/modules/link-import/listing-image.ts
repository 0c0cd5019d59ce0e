import { ApiError } from '../../http/api-error';
import type { Dependencies } from '../../infrastructure/dependencies';
import { HttpClientError } from '../../infrastructure/http-client';
import { storeImage } from '../media/service';

/** Returns the photo key, or null when the image is unusable: the listing is useful without it. */
export async function storeListingImage(
  dependencies: Dependencies,
  ownerId: string,
  imageUrl: string,
  timeoutMs: number,
): Promise<string | null> {
  try {
    const accept = 'image/jpeg,image/png,image/webp,image/*;q=0.8';
    const { status, body } = await dependencies.httpClient.get(imageUrl, { accept, timeoutMs });
    return status === 200 ? await storeImage(dependencies, ownerId, body) : null;
  } catch (error) {
    if (error instanceof HttpClientError || error instanceof ApiError) return null;
    throw error;
  }
}
