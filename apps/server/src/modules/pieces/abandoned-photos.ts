import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import type { Dependencies } from '../../infrastructure/dependencies';
import { deletePhotos } from '../media/service';
import { photos } from '../media/tables';
import { pieces } from './tables';

/** A phone can upload a photo and then stay offline before it sends the piece. */
const GRACE_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;
const BATCH_SIZE = 500;

/** Deletes the photos that none of their owner's pieces uses. */
export async function deleteAbandonedPhotos(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const cutoff = new Date(clock.now().getTime() - GRACE_PERIOD_MS);
  const piecesUsingPhoto = database
    .select({ id: pieces.id })
    .from(pieces)
    .where(
      and(sql`${pieces.photoKeys} @> array[${photos.key}]`, eq(pieces.ownerId, photos.ownerId)),
    );

  let photoKeys: string[];
  do {
    const rows = await database
      .select({ key: photos.key })
      .from(photos)
      .where(and(lt(photos.createdAt, cutoff), notExists(piecesUsingPhoto)))
      .limit(BATCH_SIZE);
    photoKeys = rows.map((row) => row.key);
    await deletePhotos(dependencies, photoKeys);
  } while (photoKeys.length === BATCH_SIZE);
}
