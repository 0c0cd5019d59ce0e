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
  // An amount is sent whole: the server would otherwise drop the owner's USD value, or pair the
  // number with a currency that another phone has set.
  if ('purchasePriceCents' in changes || 'currency' in changes) {
    const { purchasePriceCents, currency, paidUsdOverrideCents } = after;
    return { ...changes, purchasePriceCents, currency, paidUsdOverrideCents };
  }
  return changes;
}
