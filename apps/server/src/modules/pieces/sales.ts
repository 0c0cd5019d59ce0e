import type { Piece, Sale, SaleInput } from '@worthrobe/contract';
import { ApiError } from '../../http/api-error';
import type { UserWrite } from '../users/user-write';
import { getOwnerUsdCents, resolveUsdValue, type Payment } from './payments';
import { getWritablePiece, toPiece, updatePieceRow } from './queries';
import { assertValidSaleDate, getOwnerToday } from './validation';

function toProceeds(
  { salePriceCents, feesCents, currency, saleDate }: Omit<Sale, 'pieceId' | 'netUsd'>,
  usdOverrideCents: number | null,
): Payment {
  return { cents: salePriceCents - feesCents, currency, date: saleDate, usdOverrideCents };
}

export async function saveSale(
  write: UserWrite,
  pieceId: string,
  { netUsdOverrideCents, ...fields }: SaleInput,
): Promise<Piece> {
  const { id, list, purchaseDate, sale: previousSale } = await getWritablePiece(write, pieceId);
  if (list === 'wishlist') {
    throw new ApiError('conflict', `pieceId ${pieceId} is on the wishlist and cannot be sold`);
  }
  assertValidSaleDate(fields.saleDate, { today: getOwnerToday(write), purchaseDate });

  const netUsd = await resolveUsdValue(
    write,
    toProceeds(fields, netUsdOverrideCents),
    previousSale && {
      payment: toProceeds(previousSale, getOwnerUsdCents(previousSale.netUsd)),
      usdValue: previousSale.netUsd,
    },
  );
  const sale = { ...fields, pieceId: id, netUsd };
  return toPiece(await updatePieceRow(write, id, { list: 'sold', sale, updatedAt: write.now }));
}

export async function deleteSale(write: UserWrite, pieceId: string): Promise<Piece> {
  const piece = await getWritablePiece(write, pieceId);
  if (piece.sale === null) return toPiece(piece);
  return toPiece(
    await updatePieceRow(write, pieceId, { list: 'owned', sale: null, updatedAt: write.now }),
  );
}
