import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ApiError } from '../../http/api-error';
import type { Dependencies } from '../../infrastructure/dependencies';
import { CAMERA_FORMATS, normalizeImage } from './image-normalization';
import { analyzePhotoJob } from './jobs';
import { receiveFiles } from './multipart';
import { savePhotos, type NewPhoto } from './service';

/** After work that a user waits for and before background work; `/identify` raises it. */
const ANALYSIS_PRIORITY = 5;

export async function uploadPhotos(
  dependencies: Dependencies,
  ownerId: string,
  request: Request,
  clientPhotoKey: string | undefined,
): Promise<string[]> {
  const uploadDirectory = await mkdtemp(join(tmpdir(), 'worthrobe-upload-'));
  try {
    const paths = await receiveFiles(request, uploadDirectory);
    if (clientPhotoKey !== undefined && paths.length > 1) {
      throw new ApiError(
        'invalid_request',
        `photoKey names one file; fileCount is ${paths.length}`,
      );
    }

    // Queued together, so that an upload ends, and frees its variants, before later ones begin.
    const newPhotos = await Promise.all(
      paths.map(async (path): Promise<NewPhoto> => ({
        key: clientPhotoKey ?? randomUUID(),
        variants: await normalizeImage(dependencies.workerPools, path, CAMERA_FORMATS),
      })),
    );
    await savePhotos(dependencies, ownerId, newPhotos, {
      job: analyzePhotoJob,
      priority: ANALYSIS_PRIORITY,
    });
    return newPhotos.map(({ key }) => key);
  } finally {
    await rm(uploadDirectory, { recursive: true, force: true });
  }
}
