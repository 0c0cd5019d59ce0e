import type { User } from '@worthrobe/contract';
import { and, arrayContains, eq } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import type { Executor } from '../../infrastructure/database';
import { closets } from '../closets/tables';
import { findPhoto } from '../media/queries';
import type { PhotoRow } from '../media/tables';
import { pieces } from '../pieces/tables';
import { isClosetVisibleTo, IS_PIECE_LISTED } from './visibility';

/** Only a piece of the photo's owner counts: a saved copy names the key too. */
async function isOnVisiblePiece(
  executor: Executor,
  viewer: User,
  photo: PhotoRow,
): Promise<boolean> {
  const rows = await executor
    .select({ id: pieces.id })
    .from(pieces)
    .innerJoin(closets, eq(closets.id, pieces.closetId))
    .where(
      and(
        arrayContains(pieces.photoKeys, [photo.key]),
        eq(pieces.ownerId, photo.ownerId),
        IS_PIECE_LISTED,
        isClosetVisibleTo(viewer),
      ),
    );
  return rows.length > 0;
}

export async function getVisiblePhoto(
  executor: Executor,
  viewer: User,
  photoKey: string,
): Promise<PhotoRow> {
  const photo = await findPhoto(executor, photoKey);
  if (photo && (photo.ownerId === viewer.id || (await isOnVisiblePiece(executor, viewer, photo)))) {
    return photo;
  }
  throw new ApiError('not_found', `photoKey ${photoKey} does not exist`);
}
