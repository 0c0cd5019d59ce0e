import type { Piece } from '@worthrobe/contract';

function needsEvidence({ list, status, estimate }: Piece): boolean {
  return list !== 'sold' && status !== 'pending_identification' && estimate?.confidence !== 'good';
}

/** Owned before wishlist, then no estimate before a limited one, then the most paid. */
function comparePriority(left: Piece, right: Piece): number {
  const getEvidenceRank = (piece: Piece): number =>
    Number(piece.estimate?.confidence === 'limited');
  return (
    Number(left.list === 'wishlist') - Number(right.list === 'wishlist') ||
    getEvidenceRank(left) - getEvidenceRank(right) ||
    (right.paidUsd?.cents ?? 0) - (left.paidUsd?.cents ?? 0)
  );
}

/** The pieces whose evidence is not yet good, the one that a source helps most first. */
export function listPiecesNeedingEvidence(
  pieces: readonly Piece[],
  visitedPieceIds: readonly string[],
): Piece[] {
  const visitedIds = new Set(visitedPieceIds);
  return pieces
    .filter((piece) => needsEvidence(piece) && !visitedIds.has(piece.id))
    .sort(comparePriority);
}
