import type { Piece } from '@worthrobe/contract';
import {
  createClosetContent,
  createPieceContent,
  type CardContent,
} from '../../src/features/share-cards/card-content';
import { buildCloset, buildEstimate, buildPiece } from '../fake-api';

const TODAY = '2026-03-10';

function buildPaidPiece(cents: number, overrides: Partial<Piece> = {}): Piece {
  return buildPiece({ purchasePriceCents: cents, estimate: buildEstimate(28_000), ...overrides });
}

function listValues({ paid, estimate, difference }: CardContent): string[] {
  return [paid.value, estimate.value, difference.value];
}

describe("a piece's card", () => {
  it.each([
    ['a gain in percent', buildPaidPiece(20_000), 'pct', ['$200', '$280', '+40.0%']],
    ['a loss in dollars', buildPaidPiece(40_000), 'usd', ['$400', '$280', '−$120']],
    ['a gift in percent', buildPaidPiece(0), 'pct', ['Gift', '$280', '—']],
    ['a gift in dollars', buildPaidPiece(0), 'usd', ['Gift', '$280', '+$280']],
    ['no estimate', buildPaidPiece(20_000, { estimate: null }), 'usd', ['$200', '—', '—']],
    ['a wishlist piece', buildPaidPiece(20_000, { list: 'wishlist' }), 'usd', ['—', '$280', '—']],
  ] as const)('shows %s', (_name, piece, unit, expected) => {
    expect(listValues(createPieceContent(piece, unit, TODAY))).toEqual(expected);
  });

  it("dates a sold piece's estimate", () => {
    const estimate = {
      ...buildEstimate(28_000),
      computedAt: new Date(2025, 5, 3, 12).toISOString(),
    };
    const content = createPieceContent(
      buildPaidPiece(20_000, { list: 'sold', estimate }),
      'usd',
      TODAY,
    );

    expect(content.subtitle).toBe('Sold · estimate of Jun 3, 2025');
  });
});

describe("a closet's card", () => {
  const pieces = [
    buildPaidPiece(20_000),
    buildPaidPiece(50_000, { estimate: null }),
    buildPaidPiece(10_000, { list: 'wishlist' }),
  ];

  it('totals the valued owned pieces only', () => {
    const content = createClosetContent(buildCloset(), pieces, 'usd', TODAY);
    expect([...listValues(content), content.subtitle]).toEqual([
      '$200',
      '$280',
      '+$80',
      '1 of 2 pieces valued',
    ]);
  });

  it('counts the pieces with limited evidence', () => {
    const content = createClosetContent(buildCloset(), pieces, 'usd', TODAY);
    expect(content.evidenceLabels).toEqual(['Limited evidence: 1']);
  });

  it('shows no zero when nothing is valued', () => {
    expect(listValues(createClosetContent(buildCloset(), [], 'usd', TODAY))).toEqual([
      '—',
      '—',
      '—',
    ]);
  });
});
