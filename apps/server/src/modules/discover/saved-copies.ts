import type { Piece } from '@worthrobe/contract';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import { getFirstRow } from '../../infrastructure/database';
import { listClosets } from '../closets/queries';
import { closets } from '../closets/tables';
import { createPiece } from '../pieces/creation';
import { createPieceNotFoundError, toPiece } from '../pieces/queries';
import { pieces, type PieceRow } from '../pieces/tables';
import type { UserWrite } from '../users/user-write';
import { isClosetVisibleTo, IS_PIECE_LISTED } from './visibility';

/** The lock keeps the original from being deleted before the copy refers to it. */
async function lockVisiblePiece(
  { transaction, user }: UserWrite,
  pieceId: string,
): Promise<PieceRow> {
  const [row] = await transaction
    .select({ piece: pieces })
    .from(pieces)
    .innerJoin(closets, eq(closets.id, pieces.closetId))
    .where(and(eq(pieces.id, pieceId), IS_PIECE_LISTED, isClosetVisibleTo(user)))
    .for('key share', { of: pieces });
  if (!row) throw createPieceNotFoundError(pieceId);
  return row.piece;
}

/** The copy takes the product's identity and a reference to its first photo, and nothing else. */
export async function saveToWishlist(
  write: UserWrite,
  pieceId: string,
  closetId: string | undefined,
): Promise<Piece> {
  const { transaction, user } = write;
  const original = await lockVisiblePiece(write, pieceId);
  if (original.ownerId === user.id) {
    throw new ApiError('conflict', `pieceId ${pieceId} belongs to the caller`);
  }

  const [existingCopy] = await transaction
    .select()
    .from(pieces)
    .where(and(eq(pieces.savedFromPieceId, original.id), eq(pieces.ownerId, user.id)));
  if (existingCopy) return toPiece(existingCopy);

  const { name, brand, model, colorway, styleCode, category } = original;
  const photoKey = original.photoKeys.find((key) => key !== original.savedPhotoKey);
  return createPiece(write, {
    closetId: closetId ?? getFirstRow(await listClosets(transaction, user.id)).id,
    list: 'wishlist',
    condition: 'new',
    name,
    brand,
    model,
    colorway,
    styleCode,
    category,
    photoKeys: photoKey === undefined ? [] : [photoKey],
    savedPhotoKey: photoKey ?? null,
    savedFromPieceId: original.id,
  });
}
