import type { Piece, PieceChanges, SaleInput, UsdValue } from '@worthrobe/contract';
import { applyChangeToPiece } from '../../src/sync/outbox/optimistic-piece';
import type { Change } from '../../src/sync/outbox/outbox-entry';
import { buildPiece } from '../fake-api/fixtures';

const CONVERTED: UsdValue = { cents: 11_000, basis: 'dated_rate', rateDate: '2026-01-02' };
const CORRECTED: UsdValue = { cents: 12_000, basis: 'owner', rateDate: null };
const EURO_SALE = { salePriceCents: 10_000, feesCents: 0, currency: 'EUR', saleDate: '2026-01-02' };

function applyChange(piece: Piece, change: Change): Piece | undefined {
  const entry = { sequence: 1, idempotencyKey: 'key', createdAt: piece.createdAt, change };
  return applyChangeToPiece(piece, { ...entry, status: 'pending' });
}

it.each<[string, UsdValue, PieceChanges, UsdValue | null]>([
  ['the same payment', CONVERTED, { currency: 'EUR', paidUsdOverrideCents: null }, CONVERTED],
  ['another price', CONVERTED, { purchasePriceCents: 9_000 }, null],
  ['another date', CONVERTED, { purchaseDate: '2025-01-02' }, null],
  ['a correction', CONVERTED, { paidUsdOverrideCents: 12_000 }, CORRECTED],
  ['another date after a correction', CORRECTED, { purchaseDate: '2025-01-02' }, CORRECTED],
  ['a cleared correction', CORRECTED, { paidUsdOverrideCents: null }, null],
])('predicts the USD value of a euro purchase for %s', (_description, paidUsd, body, expected) => {
  const piece = { ...buildPiece({ purchasePriceCents: 10_000, currency: 'EUR' }), paidUsd };

  const actual = applyChange(piece, { type: 'updatePiece', targetId: piece.id, body });

  expect(actual?.paidUsd).toEqual(expected);
});

it.each<[string, UsdValue, Partial<SaleInput>, UsdValue | null]>([
  ['the same proceeds', CONVERTED, {}, CONVERTED],
  ['other fees', CONVERTED, { feesCents: 500 }, null],
  ['another date', CONVERTED, { saleDate: '2026-02-02' }, null],
  ['a correction', CONVERTED, { netUsdOverrideCents: 12_000 }, CORRECTED],
  ['a cleared correction', CORRECTED, {}, null],
])('predicts the USD value of a euro sale for %s', (_description, netUsd, changes, expected) => {
  const piece = buildPiece({ list: 'sold' });
  piece.sale = { ...EURO_SALE, pieceId: piece.id, netUsd };
  const body = { ...EURO_SALE, netUsdOverrideCents: null, ...changes };

  const actual = applyChange(piece, { type: 'saveSale', targetId: piece.id, body });

  expect(actual?.sale?.netUsd).toEqual(expected);
});
