import type { Piece, PieceChanges, PieceFields, UsdValue } from '@worthrobe/contract';

export function getOwnerUsdCents(usdValue: UsdValue | null): number | null {
  return usdValue?.basis === 'owner' ? usdValue.cents : null;
}

export function getPieceFields(piece: Piece): PieceFields {
  const { id, paidUsd, estimate, sale, savedFromPieceId, createdAt, updatedAt, list, ...fields } =
    piece;
  return {
    ...fields,
    list: list === 'sold' ? 'owned' : list,
    paidUsdOverrideCents: getOwnerUsdCents(paidUsd),
  };
}

/** A second pair is the same product, with a serial number of its own. */
export function getDuplicateFields(piece: Piece): PieceFields {
  return { ...getPieceFields(piece), serialNumber: null };
}

/** Only what differs, so that another phone's edits to other fields survive. */
export function getChangedFields(before: PieceFields, after: PieceFields): PieceChanges {
  const changes: PieceChanges = Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(before[name as keyof PieceFields]),
    ),
  );
  // The server drops the owner's USD value when the amount changes, unless it is sent again.
  const hasNewAmount = 'purchasePriceCents' in changes || 'currency' in changes;
  if (hasNewAmount && after.paidUsdOverrideCents !== null) {
    changes.paidUsdOverrideCents = after.paidUsdOverrideCents;
  }
  // An amount means nothing without its currency, whatever another phone set meanwhile.
  if (hasNewAmount) {
    changes.purchasePriceCents = after.purchasePriceCents;
    changes.currency = after.currency;
  }
  return changes;
}
