import { and, eq, inArray, ne, sum } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import { getFirstRow, type Executor } from '../../infrastructure/database';
import { photos, type PhotoRow } from './tables';

export async function findPhoto(executor: Executor, photoKey: string): Promise<PhotoRow | null> {
  const [photo] = await executor.select().from(photos).where(eq(photos.key, photoKey));
  return photo ?? null;
}

export async function listOwnedPhotoKeys(
  executor: Executor,
  ownerId: string,
  photoKeys: readonly string[],
): Promise<string[]> {
  const rows = await executor
    .select({ key: photos.key })
    .from(photos)
    .where(and(inArray(photos.key, [...photoKeys]), eq(photos.ownerId, ownerId)));
  return rows.map((row) => row.key);
}

/** An unknown key passes, because a piece can name a photo that is still waiting to upload. */
export async function assertPhotoKeysUsable(
  executor: Executor,
  ownerId: string,
  photoKeys: readonly string[],
): Promise<void> {
  if (photoKeys.length === 0) return;
  const [foreignPhoto] = await executor
    .select({ key: photos.key })
    .from(photos)
    .where(and(inArray(photos.key, [...photoKeys]), ne(photos.ownerId, ownerId)))
    .limit(1);
  if (foreignPhoto) throw new ApiError('not_found', `photoKey ${foreignPhoto.key} was not found`);
}

export async function getStoredSizeBytes(executor: Executor, ownerId: string): Promise<number> {
  const rows = await executor
    .select({ sizeBytes: sum(photos.sizeBytes) })
    .from(photos)
    .where(eq(photos.ownerId, ownerId));
  return Number(getFirstRow(rows).sizeBytes);
}
