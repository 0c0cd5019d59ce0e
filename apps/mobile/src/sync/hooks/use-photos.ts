import type { PhotoVariant } from '@worthrobe/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { ApiError } from '../../api';
import { useDevice, type ImageViewSource } from '../../device';
import { useAccountView } from './use-account-view';
import { useOutboxEntries } from './use-outbox';
import { useSyncRuntime } from './use-sync-runtime';

interface PhotoUploads {
  /** From 0 to 1, over all of the photos. */
  progress: number;
  isUploaded: boolean;
  /** Why the first failed photo was rejected. A connection failure is retried and is no error. */
  error: ApiError | null;
  failedPhotoKeys: string[];
}

export function usePhotoUploads(photoKeys: readonly string[]): PhotoUploads {
  const { uploadProgressStore } = useSyncRuntime().getAccount().engine;
  const activeFraction = useStore(uploadProgressStore, ({ photoKey, fraction }) =>
    photoKey !== null && photoKeys.includes(photoKey) ? fraction : 0,
  );
  const unsentEntries = useOutboxEntries().filter(
    ({ status, change }) => status !== 'accepted' && photoKeys.includes(change.targetId),
  );
  const failedEntries = unsentEntries.filter((entry) => entry.status === 'rejected');
  const rejection = failedEntries[0]?.rejection;
  const isUploaded = unsentEntries.length === 0;

  return {
    progress: isUploaded ? 1 : 1 - (unsentEntries.length - activeFraction) / photoKeys.length,
    isUploaded,
    error: useMemo(
      () => (rejection ? new ApiError(rejection.code, 'The photo upload was rejected') : null),
      [rejection],
    ),
    failedPhotoKeys: failedEntries.map((entry) => entry.change.targetId),
  };
}

/** The stored file while the photo is in the outbox, and otherwise the authorized URL. */
export function usePhotoSource(
  photoKey: string | undefined,
  variant: PhotoVariant,
): ImageViewSource | null {
  const { client, sessionStore } = useSyncRuntime();
  const { fileSystem } = useDevice();
  const accessToken = useStore(sessionStore, (state) => state.session?.tokens.accessToken);
  const relativePath = useAccountView((view) => {
    const change = view.outboxEntries.find((entry) => entry.change.targetId === photoKey)?.change;
    return change?.type === 'uploadPhoto' ? change.relativePath : undefined;
  });

  return useMemo(() => {
    if (relativePath !== undefined) return { uri: fileSystem.getFileUri(relativePath) };
    if (photoKey === undefined || accessToken === undefined) return null;
    return client.buildFileSource('getPhoto', { params: { photoKey, variant } }, accessToken);
  }, [relativePath, photoKey, variant, accessToken, client, fileSystem]);
}
