import { describeImage, type ImageDescription } from './appearance/image-description';
import { type Fingerprint, isNearDuplicate } from './appearance/near-duplicates';
import { openCvInitialization } from './opencv';

export interface FingerprintPair {
  query: Fingerprint;
  reference: Fingerprint;
}

/** Both operations share one worker, because each thread holds its own copy of OpenCV. */
export default async function compareImages(
  request: { imageBytes: Uint8Array } | { pairs: FingerprintPair[] },
): Promise<ImageDescription | boolean[]> {
  if ('imageBytes' in request) return describeImage(request.imageBytes);
  await openCvInitialization;
  return request.pairs.map(({ query, reference }) => isNearDuplicate(query, reference));
}
