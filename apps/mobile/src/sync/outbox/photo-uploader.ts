import { endpoints } from '@worthrobe/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError } from '../../api/api-error';
import type { ApiClient } from '../../api/api-types';
import type { FileSystem } from '../../device/file-system';
import type { OutboxEntry } from './outbox-entry';

interface UploadProgress {
  photoKey: string | null;
  fraction: number;
}

/** Uploads one photo at a time. */
export interface PhotoUploader {
  progressStore: StoreApi<UploadProgress>;
  uploadPhoto(entry: OutboxEntry): Promise<void>;
  cancelUpload(): void;
}

export type PhotoFileSystem = Pick<FileSystem, 'hasFile' | 'appendImagePart' | 'deletePath'>;

const IDLE: UploadProgress = { photoKey: null, fraction: 0 };

export function createPhotoUploader(client: ApiClient, fileSystem: PhotoFileSystem): PhotoUploader {
  const progressStore = createStore(() => IDLE);
  let controller: AbortController | null = null;

  return {
    progressStore,

    async uploadPhoto({ change }) {
      if (change.type !== 'uploadPhoto') {
        throw new Error(`uploadPhoto does not handle change.type ${change.type}`);
      }
      const { targetId: photoKey, relativePath } = change;
      controller = new AbortController();
      const { signal } = controller;
      progressStore.setState({ photoKey });
      try {
        // The network layer reports a missing file as a connection failure, which would be retried.
        if (!(await fileSystem.hasFile(relativePath))) {
          throw new ApiError('missing_file', `No file at relativePath ${relativePath}`);
        }
        const formData = new FormData();
        fileSystem.appendImagePart(formData, endpoints.uploadPhotos.fileFieldName, relativePath);
        await client.upload('uploadPhotos', { query: { photoKey } }, formData, {
          signal,
          onProgress: (fraction) => progressStore.setState({ fraction }),
        });
      } finally {
        progressStore.setState(IDLE);
      }
    },

    cancelUpload: () => controller?.abort(),
  };
}
