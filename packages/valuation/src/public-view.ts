// The server builds public views with these, and the app its preview of them.
import type { Piece, PublicPiece, PublicTotals } from '@worthrobe/contract';
import { isApproximate } from './conversion';
import { computeClosetTotals, computeEstimateTotals } from './totals';

export function isListedPublicly(piece: Pick<Piece, 'list' | 'status'>): boolean {
  return piece.list === 'owned' && piece.status !== 'pending_identification';
}

export function toPublicPiece(piece: Piece, showPnlPublic: boolean): PublicPiece {
  const paidUsd = showPnlPublic ? piece.paidUsd : null;
  return {
    id: piece.id,
    closetId: piece.closetId,
    name: piece.name,
    brand: piece.brand,
    model: piece.model,
    colorway: piece.colorway,
    styleCode: piece.styleCode,
    category: piece.category,
    photoKeys: piece.photoKeys,
    estimate: piece.estimate,
    createdAt: piece.createdAt,
    paid: paidUsd && { usdCents: paidUsd.cents, isApproximate: isApproximate(paidUsd) },
  };
}

/** With P&L hidden, no figure depends on what was paid, or on whether that is known. */
export function computePublicTotals(
  listedPieces: readonly Pick<Piece, 'list' | 'estimate' | 'paidUsd'>[],
  showPnlPublic: boolean,
): PublicTotals {
  if (!showPnlPublic) return { ...computeEstimateTotals(listedPieces), pnl: null };

  const { totalPaidCents, isPaidApproximate, differenceCents, percent, ...totals } =
    computeClosetTotals(listedPieces);
  return { ...totals, pnl: { totalPaidCents, isPaidApproximate, differenceCents, percent } };
}
