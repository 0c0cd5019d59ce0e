import { LIMITS, PIECE_DEFAULTS, type NewPiece, type Piece } from '@worthrobe/contract';
import { computeUsdValue } from '@worthrobe/valuation';
import { and, eq, inArray } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import { getFirstRow, splitIntoBatches } from '../../infrastructure/database';
import { BACKGROUND_PRIORITY, enqueueJob } from '../../infrastructure/job-queue';
import { assertClosetWritable } from '../closets/queries';
import { loadRateLookup } from '../exchange-rates/queries';
import type { UserWrite } from '../users/user-write';
import { researchPiecesJob } from './jobs';
import { toPiece } from './queries';
import { saveSearchEntries } from './search-words';
import { pieces, pieceTombstones, type PieceRow } from './tables';
import { assertPhotosAllowed, assertValidPurchaseDate, getOwnerToday } from './validation';

/** Also the number of pieces in one research job. */
const INSERT_BATCH_SIZE = 100;

export type PieceInput = NewPiece & Partial<Pick<PieceRow, 'savedFromPieceId' | 'savedPhotoKey'>>;

type NewPieceRow = typeof pieces.$inferInsert;

async function assertCreationAllowed(write: UserWrite, inputs: PieceInput[]): Promise<void> {
  const { transaction, user } = write;
  for (const closetId of new Set(inputs.map((input) => input.closetId))) {
    await assertClosetWritable(write, closetId);
  }

  const pieceCount =
    (await transaction.$count(pieces, eq(pieces.ownerId, user.id))) + inputs.length;
  if (pieceCount > LIMITS.maxPiecesPerAccount) {
    throw new ApiError(
      'piece_limit_reached',
      `pieceCount ${pieceCount} exceeds maxPiecesPerAccount ${LIMITS.maxPiecesPerAccount}`,
    );
  }

  const photoKeys = inputs.flatMap(({ photoKeys = [], savedPhotoKey }) =>
    photoKeys.filter((photoKey) => photoKey !== savedPhotoKey),
  );
  await assertPhotosAllowed(write, photoKeys);
}

async function buildRows(write: UserWrite, inputs: PieceInput[]): Promise<NewPieceRow[]> {
  const { transaction, user, changeCounter, now } = write;
  const today = getOwnerToday(write);
  const getRate = await loadRateLookup(
    transaction,
    inputs.map((input) => ({
      currency: input.currency ?? PIECE_DEFAULTS.currency,
      date: input.purchaseDate ?? today,
    })),
  );

  return inputs.map((input) => {
    const { paidUsdOverrideCents: usdOverrideCents, ...fields } = { ...PIECE_DEFAULTS, ...input };
    const { purchasePriceCents: cents, currency, purchaseDate: date } = fields;
    assertValidPurchaseDate(date, { today });
    const rate = getRate(currency, date ?? today);
    return {
      ...fields,
      ownerId: user.id,
      paidUsd:
        cents === null ? null : computeUsdValue({ cents, currency, date, usdOverrideCents }, rate),
      changeCounter,
      createdAt: now,
      updatedAt: now,
    };
  });
}

/**
 * Creates any number of pieces, in order, and enqueues their research. One invalid piece fails
 * the whole write. Omit a field for its default; do not set it to `undefined`.
 */
export async function createPieces(write: UserWrite, inputs: PieceInput[]): Promise<Piece[]> {
  const { transaction, user } = write;
  await assertCreationAllowed(write, inputs);

  const createdPieces: Piece[] = [];
  const batches = splitIntoBatches(await buildRows(write, inputs), INSERT_BATCH_SIZE);
  for (const batch of batches) {
    const rows = await transaction.insert(pieces).values(batch).onConflictDoNothing().returning();
    if (rows.length < batch.length) throw new ApiError('conflict', 'The piece id already exists');
    await saveSearchEntries(transaction, rows);

    const pieceIds = rows.map((row) => row.id);
    await transaction
      .delete(pieceTombstones)
      .where(and(eq(pieceTombstones.ownerId, user.id), inArray(pieceTombstones.pieceId, pieceIds)));
    await enqueueJob(
      transaction,
      researchPiecesJob,
      { ownerId: user.id, pieceIds },
      { priority: batches.length > 1 ? BACKGROUND_PRIORITY : 0 },
    );
    createdPieces.push(...rows.map(toPiece));
  }
  return createdPieces;
}

export async function createPiece(write: UserWrite, input: PieceInput): Promise<Piece> {
  return getFirstRow(await createPieces(write, [input]));
}
