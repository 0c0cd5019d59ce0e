import type { Piece, PieceChanges, UsdValue } from '@worthrobe/contract';
import { ApiError } from '../../http/api-error';
import { enqueueJob } from '../../infrastructure/job-queue';
import { assertClosetWritable } from '../closets/queries';
import type { UserWrite } from '../users/user-write';
import { researchPiecesJob } from './jobs';
import { getOwnerUsdCents, resolveUsdValue, type Payment } from './payments';
import { getWritablePiece, toPiece, updatePieceRow } from './queries';
import { saveSearchEntries } from './search-words';
import type { PieceRow } from './tables';
import { assertPhotosAllowed, assertValidPurchaseDate, getOwnerToday } from './validation';

const RESEARCH_FIELDS = [
  'status',
  'name',
  'brand',
  'model',
  'colorway',
  'styleCode',
  'barcode',
  'category',
  'size',
  'condition',
  'sourceUrl',
] as const;

function toPurchase(piece: PieceRow, usdOverrideCents: number | null): Payment | null {
  const { purchasePriceCents: cents, currency, purchaseDate: date } = piece;
  return cents === null ? null : { cents, currency, date, usdOverrideCents };
}

async function resolvePaidUsd(
  write: UserWrite,
  { before, after }: { before: PieceRow; after: PieceRow },
  requestedOverrideCents: number | null | undefined,
): Promise<UsdValue | null> {
  // The owner's own USD value describes one amount, so it does not carry over to another.
  const previousOverrideCents = getOwnerUsdCents(before.paidUsd);
  const isSameAmount =
    after.purchasePriceCents === before.purchasePriceCents && after.currency === before.currency;
  const keptOverrideCents = isSameAmount ? previousOverrideCents : null;

  const purchase = toPurchase(
    after,
    requestedOverrideCents === undefined ? keptOverrideCents : requestedOverrideCents,
  );
  if (purchase === null) return null;
  const previousPurchase = toPurchase(before, previousOverrideCents);
  return resolveUsdValue(
    write,
    purchase,
    previousPurchase && { payment: previousPurchase, usdValue: before.paidUsd },
  );
}

async function assertChangesAllowed(
  write: UserWrite,
  piece: PieceRow,
  { closetId, list, purchaseDate, photoKeys = [] }: PieceChanges,
): Promise<void> {
  if (closetId !== undefined) await assertClosetWritable(write, closetId);
  if (list !== undefined && piece.sale !== null) {
    throw new ApiError('conflict', `pieceId ${piece.id} is sold; delete its sale to change list`);
  }
  if (purchaseDate !== undefined && purchaseDate !== piece.purchaseDate) {
    const today = getOwnerToday(write);
    assertValidPurchaseDate(purchaseDate, { today, saleDate: piece.sale?.saleDate });
  }
  const addedPhotoKeys = photoKeys.filter((photoKey) => !piece.photoKeys.includes(photoKey));
  await assertPhotosAllowed(write, addedPhotoKeys);
}

export async function updatePiece(
  write: UserWrite,
  pieceId: string,
  changes: PieceChanges,
): Promise<Piece> {
  const before = await getWritablePiece(write, pieceId);
  await assertChangesAllowed(write, before, changes);

  const { paidUsdOverrideCents, ...columns } = changes;
  const after = { ...before, ...columns };
  const row = await updatePieceRow(write, pieceId, {
    ...columns,
    paidUsd: await resolvePaidUsd(write, { before, after }, paidUsdOverrideCents),
    updatedAt: write.now,
  });

  if (RESEARCH_FIELDS.some((field) => after[field] !== before[field])) {
    await saveSearchEntries(write.transaction, [row]);
    const payload = { ownerId: write.user.id, pieceIds: [pieceId] };
    await enqueueJob(write.transaction, researchPiecesJob, payload);
  }
  return toPiece(row);
}
