import { randomUUID } from 'node:crypto';
import { photoVariantSchema, type PhotoVariant } from '@worthrobe/contract';
import { inArray, sql } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import type { Dependencies } from '../../infrastructure/dependencies';
import { BACKGROUND_PRIORITY, type Job } from '../../infrastructure/job-queue';
import { getUserStoragePrefix, type Storage } from '../../infrastructure/storage';
import { normalizeImage, WEB_FORMATS } from './image-normalization';
import { enqueuePhotoJob, indexPhotoJob, type PhotoJobPayload } from './jobs';
import { assertPhotoKeysUsable, getStoredSizeBytes } from './queries';
import { photos, type PhotoRow } from './tables';
import type { PhotoVariants } from './variant-encoding';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MEDIA_TYPE = 'image/jpeg';

type PhotoReference = Pick<PhotoRow, 'key' | 'ownerId'>;

export interface NewPhoto {
  key: string;
  variants: PhotoVariants;
}

function getStorageKey({ key, ownerId }: PhotoReference, variant: PhotoVariant): string {
  return `${getUserStoragePrefix(ownerId)}/photos/${key}-${variant}.jpg`;
}

async function deletePhotoFiles(storage: Storage, photo: PhotoReference): Promise<void> {
  await Promise.all(
    photoVariantSchema.options.map((variant) => storage.delete(getStorageKey(photo, variant))),
  );
}

/** After a failure, such as a full disk, no row names the files, so they are deleted here. */
async function writePhotoFiles(
  storage: Storage,
  ownerId: string,
  newPhotos: readonly NewPhoto[],
): Promise<void> {
  try {
    for (const { key, variants } of newPhotos) {
      for (const variant of photoVariantSchema.options) {
        const storageKey = getStorageKey({ key, ownerId }, variant);
        await storage.put(storageKey, variants[variant], { contentType: MEDIA_TYPE });
      }
    }
  } catch (error) {
    await Promise.allSettled(
      newPhotos.map(({ key }) => deletePhotoFiles(storage, { key, ownerId })),
    );
    throw error;
  }
}

/** Stores all of `newPhotos` or none, and enqueues `job` for each. A stored key is left as it is. */
export async function savePhotos(
  { database, storage, config, clock }: Dependencies,
  ownerId: string,
  newPhotos: readonly NewPhoto[],
  { job, priority }: { job: Job<PhotoJobPayload>; priority: number },
): Promise<void> {
  await database.transaction(async (transaction) => {
    // Serializes one user's uploads, so that together they cannot pass the quota.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`photos ${ownerId}`}))`);
    const inserted = await transaction
      .insert(photos)
      .values(
        newPhotos.map(({ key, variants }) => ({
          key,
          ownerId,
          sizeBytes: variants.full.byteLength + variants.thumbnail.byteLength,
          createdAt: clock.now(),
        })),
      )
      .onConflictDoNothing()
      .returning({ key: photos.key });
    await assertPhotoKeysUsable(
      transaction,
      ownerId,
      newPhotos.map(({ key }) => key),
    );
    if (inserted.length === 0) return;

    const quotaBytes = config.PHOTO_QUOTA_MEGABYTES * BYTES_PER_MEGABYTE;
    const storedSizeBytes = await getStoredSizeBytes(transaction, ownerId);
    if (storedSizeBytes > quotaBytes) {
      const message = `storedSizeBytes ${storedSizeBytes} would exceed quotaBytes ${quotaBytes}`;
      throw new ApiError('photo_quota_exceeded', message);
    }

    for (const { key } of newPhotos) {
      await enqueuePhotoJob(transaction, job, { ownerId, photoKey: key }, priority);
    }
    await writePhotoFiles(storage, ownerId, newPhotos);
  });
}

/** Stores an image that the server obtained itself, and returns its photo key. */
export async function storeImage(
  dependencies: Dependencies,
  ownerId: string,
  bytes: Uint8Array,
): Promise<string> {
  const key = randomUUID();
  const variants = await normalizeImage(dependencies.workerPools, bytes, WEB_FORMATS);
  await savePhotos(dependencies, ownerId, [{ key, variants }], {
    job: indexPhotoJob,
    priority: BACKGROUND_PRIORITY,
  });
  return key;
}

export function readPhotoBytes(
  { storage }: Dependencies,
  photo: PhotoReference,
  variant: PhotoVariant,
): Promise<Uint8Array> {
  return storage.getBytes(getStorageKey(photo, variant));
}

/** The caller decides who may see the photo. A key's content never changes. */
export async function createPhotoResponse(
  dependencies: Dependencies,
  photo: PhotoReference,
  variant: PhotoVariant,
): Promise<Response> {
  return new Response(Buffer.from(await readPhotoBytes(dependencies, photo, variant)), {
    headers: { 'Content-Type': MEDIA_TYPE, 'Cache-Control': 'private, max-age=604800, immutable' },
  });
}

/** Files go first, so that a failure leaves a row for the next attempt to find. */
export async function deletePhotos(
  { database, storage }: Dependencies,
  photoKeys: readonly string[],
): Promise<void> {
  const isListed = inArray(photos.key, [...photoKeys]);
  for (const photo of await database.select().from(photos).where(isListed)) {
    await deletePhotoFiles(storage, photo);
  }
  await database.delete(photos).where(isListed);
}
