import type { PhotoVariant } from '@worthrobe/contract';
import { useEffect, useState } from 'react';
import type { ImageViewSource } from '../../device';
import { useIsOnline, usePhotoSource } from '../../sync';

interface PhotoFallback {
  /** Undefined without a photo, or once every variant has failed. */
  source: ImageViewSource | undefined;
  handleError: () => void;
}

/** Falls back to the thumbnail, which is stored for offline use, and retries on reconnection. */
export function usePhotoFallback(
  photoKey: string | undefined,
  variant: PhotoVariant,
): PhotoFallback {
  const isOnline = useIsOnline();
  const sources = [usePhotoSource(photoKey, variant), usePhotoSource(photoKey, 'thumbnail')];
  const [failedSources, setFailedSources] = useState<readonly ImageViewSource[]>([]);

  useEffect(() => {
    if (isOnline) setFailedSources((failed) => (failed.length > 0 ? [] : failed));
  }, [isOnline]);

  const source = sources
    .filter((candidate) => candidate !== null)
    .find((candidate) => !failedSources.some((failed) => isSameRequest(failed, candidate)));
  return {
    source,
    handleError: () => setFailedSources((failed) => (source ? [...failed, source] : failed)),
  };
}

/** The headers count: a request that failed with an expired token is retried with the next. */
function isSameRequest(left: ImageViewSource, right: ImageViewSource): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}
