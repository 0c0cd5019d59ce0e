import { ApiError } from '../../http/api-error';
import { type HttpClient, HttpClientError } from '../../infrastructure/http-client';

const ACCEPTED_TYPES = 'image/jpeg,image/png,image/webp,image/*;q=0.8';

/** Returns null when the image is unreachable, or when `processImage` refuses it. */
export async function downloadImage<Result>(
  httpClient: HttpClient,
  { imageUrl, timeoutMs }: { imageUrl: string; timeoutMs?: number },
  processImage: (bytes: Uint8Array) => Promise<Result>,
): Promise<Result | null> {
  try {
    const { status, body } = await httpClient.get(imageUrl, { accept: ACCEPTED_TYPES, timeoutMs });
    return status === 200 ? await processImage(body) : null;
  } catch (error) {
    if (error instanceof HttpClientError || error instanceof ApiError) return null;
    throw error;
  }
}
