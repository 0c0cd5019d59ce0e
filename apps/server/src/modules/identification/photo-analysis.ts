import { and, eq, isNull, lte } from 'drizzle-orm';
import {
  ANALYSIS_TIMEOUT_MS,
  type PhotoReading,
  runImageDescription,
  runPhotoReading,
} from '../../analysis/image-recognition';
import type { Dependencies } from '../../infrastructure/dependencies';
import type { PhotoJobPayload } from '../media/jobs';
import { findPhoto } from '../media/queries';
import { readPhotoBytes } from '../media/service';
import { findImageMatches, saveIndexedImage } from './image-index';
import { type ImageMatches, photoAnalyses } from './tables';

export const NO_READING: PhotoReading = { barcodes: [], lines: [] };
export const NO_MATCHES: ImageMatches = {
  colors: [],
  duplicateListingIds: [],
  duplicatePhotoKeys: [],
  similarListings: [],
};

/** False when the photo is analyzed already, or is being analyzed. */
async function acquireLease({ database, clock }: Dependencies, photoKey: string): Promise<boolean> {
  const now = clock.now();
  const leaseExpiresAt = new Date(now.getTime() + ANALYSIS_TIMEOUT_MS);
  const leased = await database
    .insert(photoAnalyses)
    .values({ photoKey, leaseExpiresAt })
    .onConflictDoUpdate({
      target: photoAnalyses.photoKey,
      set: { leaseExpiresAt },
      setWhere: and(isNull(photoAnalyses.analysis), lte(photoAnalyses.leaseExpiresAt, now)),
    })
    .returning({ photoKey: photoAnalyses.photoKey });
  return leased.length > 0;
}

async function loadPhoto(dependencies: Dependencies, photoKey: string): Promise<Uint8Array | null> {
  const photo = await findPhoto(dependencies.database, photoKey);
  return photo && readPhotoBytes(dependencies, photo, 'full');
}

async function indexAndMatch(
  dependencies: Dependencies,
  photo: PhotoJobPayload,
  imageBytes: Uint8Array,
): Promise<ImageMatches> {
  const description = await runImageDescription(dependencies.workerPools, imageBytes);
  await saveIndexedImage(dependencies.database, photo, description);
  return findImageMatches(dependencies, photo, description);
}

/** A step that crashes or times out contributes nothing, and the photo still counts as analyzed. */
export async function analyzePhoto(
  dependencies: Dependencies,
  photo: PhotoJobPayload,
): Promise<void> {
  const { database, logger, workerPools } = dependencies;
  const { photoKey } = photo;
  const imageBytes = await loadPhoto(dependencies, photoKey);
  if (imageBytes === null || !(await acquireLease(dependencies, photoKey))) return;

  const recoverWith =
    <Result>(emptyResult: Result) =>
    (error: unknown): Result => {
      logger.warn({ error, photoKey }, 'Photo analysis step failed');
      return emptyResult;
    };
  const [reading, matches] = await Promise.all([
    runPhotoReading(workerPools, imageBytes).catch(recoverWith(NO_READING)),
    indexAndMatch(dependencies, photo, imageBytes).catch(recoverWith(NO_MATCHES)),
  ]);
  await database
    .update(photoAnalyses)
    .set({ analysis: { ...reading, ...matches } })
    .where(eq(photoAnalyses.photoKey, photoKey));
}

export async function indexPhoto(
  dependencies: Dependencies,
  photo: PhotoJobPayload,
): Promise<void> {
  const imageBytes = await loadPhoto(dependencies, photo.photoKey);
  if (imageBytes === null) return;
  const description = await runImageDescription(dependencies.workerPools, imageBytes);
  await saveIndexedImage(dependencies.database, photo, description);
}
