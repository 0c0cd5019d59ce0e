import { idSchema } from '@worthrobe/contract';
import { z } from 'zod';

/** A position in one user's changes, which are ordered by counter and then by piece id. */
export interface SyncCursor {
  /** Identifies one copy of the database. A restored copy counts on from older counters. */
  databaseEpoch: number;
  changeCounter: number;
  pieceId: string;
}

/** Sorts after every id, so the cursor lies past all changes of its counter. */
export const LAST_PIECE_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const integerSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);
const cursorPartsSchema = z.tuple([integerSchema, integerSchema, idSchema]);

export function formatCursor({ databaseEpoch, changeCounter, pieceId }: SyncCursor): string {
  return [databaseEpoch, changeCounter, pieceId].join('_');
}

export function parseCursor(text: string): SyncCursor | null {
  const result = cursorPartsSchema.safeParse(text.split('_'));
  if (!result.success) return null;
  const [databaseEpoch, changeCounter, pieceId] = result.data;
  return { databaseEpoch, changeCounter, pieceId };
}
