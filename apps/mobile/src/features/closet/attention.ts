import type { Piece } from '@worthrobe/contract';

/** In the order in which they are listed. The first three keep a piece out of the totals. */
const ATTENTION_REASONS = ['no_price', 'no_usd_value', 'no_evidence', 'limited'] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

export type AttentionItem =
  | { type: 'heading'; reason: AttentionReason; pieceCount: number }
  | { type: 'piece'; reason: AttentionReason; piece: Piece };

function getAttentionReason(piece: Piece): AttentionReason | null {
  if (piece.list !== 'owned') return null;
  if (piece.purchasePriceCents === null) return 'no_price';
  if (piece.paidUsd === null) return 'no_usd_value';
  if ((piece.estimate?.valueCents ?? null) === null) return 'no_evidence';
  return piece.estimate?.confidence === 'limited' ? 'limited' : null;
}

function getKnownValueCents(piece: Piece): number {
  return piece.estimate?.valueCents ?? piece.paidUsd?.cents ?? 0;
}

/** A heading for each reason, followed by its pieces, the largest value first. */
export function listAttentionItems(pieces: readonly Piece[]): AttentionItem[] {
  return ATTENTION_REASONS.flatMap((reason): AttentionItem[] => {
    const items = pieces
      .filter((piece) => getAttentionReason(piece) === reason)
      .sort((left, right) => getKnownValueCents(right) - getKnownValueCents(left))
      .map((piece) => ({ type: 'piece' as const, reason, piece }));
    return items.length > 0
      ? [{ type: 'heading', reason, pieceCount: items.length }, ...items]
      : [];
  });
}
