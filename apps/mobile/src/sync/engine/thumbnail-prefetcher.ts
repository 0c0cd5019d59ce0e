import type { AccountView } from './account-view';
import { createSerialTask, type SerialTask } from './serial-task';

interface ThumbnailPrefetcherOptions {
  getView: () => AccountView;
  prefetchThumbnail: (photoKey: string) => Promise<boolean>;
  canPrefetch: () => boolean;
}

/** Another phone may name a photo before it has uploaded it, so a failure is retried. */
const MAX_ATTEMPT_COUNT = 5;

/** Stores the thumbnail of every photo on disk, so that the closet has its images offline. */
export function createThumbnailPrefetcher(options: ThumbnailPrefetcherOptions): SerialTask {
  const { getView, prefetchThumbnail, canPrefetch } = options;
  const remainingAttemptsByPhotoKey = new Map<string, number>();

  return createSerialTask(async () => {
    const { pieces, outboxEntries } = getView();
    const unsentIds = new Set(
      outboxEntries.flatMap(({ status, change }) => (status === 'accepted' ? [] : change.targetId)),
    );
    for (const photoKey of pieces.flatMap((piece) => piece.photoKeys)) {
      const remainingAttempts = remainingAttemptsByPhotoKey.get(photoKey) ?? MAX_ATTEMPT_COUNT;
      if (remainingAttempts === 0 || unsentIds.has(photoKey)) continue;
      if (!canPrefetch()) return;
      const isStored = await prefetchThumbnail(photoKey);
      remainingAttemptsByPhotoKey.set(photoKey, isStored ? 0 : remainingAttempts - 1);
    }
  });
}
