import type { Identification } from '@worthrobe/contract';
import { useState } from 'react';
import { useApiQuery, useIsOnline, usePhotoUploads } from '../../sync';

const POLL_INTERVAL_MS = 700;

export type IdentificationState =
  | { phase: 'no_photos' | 'offline' }
  | { phase: 'uploading'; progress: number }
  | { phase: 'analyzing'; progress: number; cancel: () => void }
  | { phase: 'cancelled'; retry: () => void }
  | { phase: 'failed'; error: Error; retry: () => void }
  | { phase: 'complete'; result: Identification };

/** Identifies the photos once they are uploaded, leaving out any that the server rejected. */
export function useIdentification(photoKeys: readonly string[]): IdentificationState {
  const isOnline = useIsOnline();
  const { failedPhotoKeys } = usePhotoUploads(photoKeys);
  // Sorted, so that reordering the photos does not identify them again.
  const usableKeys = photoKeys.filter((photoKey) => !failedPhotoKeys.includes(photoKey)).sort();
  const uploads = usePhotoUploads(usableKeys);
  const requestId = usableKeys.join();
  const [cancelledRequestId, setCancelledRequestId] = useState<string | null>(null);
  const isCancelled = cancelledRequestId === requestId;

  const { data, error, isFetching, refetch } = useApiQuery(
    'identifyPhotos',
    { body: { photoKeys: usableKeys } },
    {
      enabled: usableKeys.length > 0 && uploads.isUploaded && isOnline && !isCancelled,
      staleTime: ({ state }) => (state.data?.status === 'complete' ? Infinity : 0),
      refetchInterval: ({ state }) =>
        state.data?.status === 'analyzing' && state.error === null ? POLL_INTERVAL_MS : false,
    },
  );

  if (usableKeys.length === 0) return { phase: 'no_photos' };
  if (isCancelled) return { phase: 'cancelled', retry: () => setCancelledRequestId(null) };
  if (data?.status === 'complete') return { phase: 'complete', result: data };
  if (!isOnline) return { phase: 'offline' };
  if (!uploads.isUploaded) return { phase: 'uploading', progress: uploads.progress };
  if (error && !isFetching) return { phase: 'failed', error, retry: () => void refetch() };
  return {
    phase: 'analyzing',
    progress: (data?.analyzedPhotoCount ?? 0) / usableKeys.length,
    cancel: () => setCancelledRequestId(requestId),
  };
}
