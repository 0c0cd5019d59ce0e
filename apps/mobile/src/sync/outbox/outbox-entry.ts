import {
  closetChangesSchema,
  idSchema,
  newPieceSchema,
  pieceChangesSchema,
  saleInputSchema,
  userChangesSchema,
  type Piece,
} from '@worthrobe/contract';
import { z } from 'zod';
import type { ApiErrorCode, FieldError } from '../../api/api-error';

/** `targetId` is the id of the piece, closet or user, or the key of the photo. */
export const changeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('createPiece'), targetId: idSchema, body: newPieceSchema }),
  z.object({ type: z.literal('updatePiece'), targetId: idSchema, body: pieceChangesSchema }),
  z.object({ type: z.literal('deletePiece'), targetId: idSchema }),
  z.object({ type: z.literal('saveSale'), targetId: idSchema, body: saleInputSchema }),
  z.object({ type: z.literal('deleteSale'), targetId: idSchema }),
  z.object({ type: z.literal('updateCloset'), targetId: idSchema, body: closetChangesSchema }),
  z.object({ type: z.literal('updateUser'), targetId: idSchema, body: userChangesSchema }),
  z.object({ type: z.literal('uploadPhoto'), targetId: idSchema, relativePath: z.string() }),
]);
export type Change = z.infer<typeof changeSchema>;

export interface OutboxEntry {
  /** Orders the entries of an account. */
  sequence: number;
  idempotencyKey: string;
  createdAt: string;
  change: Change;
  /** Describes the piece if the change is rejected because the piece no longer exists. */
  pieceSummary?: Pick<Piece, 'name' | 'currency'>;
  /**
   * An `accepted` entry stays applied until a later pull includes its effect. The write's own
   * response is not stored, because a replayed response can be older than the cache.
   */
  status: 'pending' | 'accepted' | 'rejected';
  rejection?: { code: ApiErrorCode; fields: FieldError[] };
}

export function isPhotoUpload(entry: OutboxEntry): boolean {
  return entry.change.type === 'uploadPhoto';
}
