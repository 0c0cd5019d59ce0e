import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../infrastructure/dependencies';
import { enqueueJob } from '../../infrastructure/job-queue';
import { beginUserWrite, type UserWrite } from '../users/user-write';
import { detachSavedCopiesJob } from './jobs';
import { pieces, pieceTombstones } from './tables';

/**
 * Deletes the writer's pieces that match `filter`, or all of them. Saved copies belong to other
 * users, whose locks this write does not hold, so a job updates them.
 */
export async function deletePieces(write: UserWrite, filter?: SQL): Promise<void> {
  const { transaction, user, changeCounter } = write;
  const isDeleted = and(eq(pieces.ownerId, user.id), filter);
  const deletedIds = transaction.select({ id: pieces.id }).from(pieces).where(isDeleted);

  // The row locks keep a new copy from being saved after the copies are listed.
  await transaction.execute(sql`
    insert into ${pieceTombstones} (owner_id, piece_id, change_counter)
    select owner_id, id, ${changeCounter} from ${pieces} where ${isDeleted} for update`);

  const copiesByOwner = await transaction
    .select({ ownerId: pieces.ownerId, pieceIds: sql<string[]>`json_agg(${pieces.id})` })
    .from(pieces)
    .where(inArray(pieces.savedFromPieceId, deletedIds))
    .groupBy(pieces.ownerId);
  for (const copies of copiesByOwner) await enqueueJob(transaction, detachSavedCopiesJob, copies);

  await transaction.delete(pieces).where(isDeleted);
}

/** Drops the copies' references to their deleted originals and to those originals' photos. */
export async function detachSavedCopies(
  { database, clock }: Dependencies,
  { ownerId, pieceIds }: { ownerId: string; pieceIds: string[] },
): Promise<void> {
  await database.transaction(async (transaction) => {
    const write = await beginUserWrite(transaction, ownerId, clock.now());
    if (write === null) return;
    await transaction
      .update(pieces)
      .set({
        photoKeys: sql`array_remove(${pieces.photoKeys}, ${pieces.savedPhotoKey})`,
        savedPhotoKey: null,
        savedFromPieceId: null,
        changeCounter: write.changeCounter,
      })
      .where(and(eq(pieces.ownerId, ownerId), inArray(pieces.id, pieceIds)));
  });
}
