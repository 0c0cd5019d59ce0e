import type { Piece } from '@worthrobe/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  computeClosetTotals,
  computeEstimatedProfit,
  computeProfit,
  computeSoldTotals,
  describeValuedCount,
  formatPercent,
} from '../src';
import { createEstimate, createSources, PROPERTY_TEST_OPTIONS } from './fixtures';

function createUsdValue(dollars: number) {
  return { cents: dollars * 100, basis: 'same_currency' as const, rateDate: null };
}

function createPiece(
  paidDollars: number | null,
  valueDollars: number | null,
  list: Piece['list'] = 'owned',
) {
  return {
    list,
    paidUsd: paidDollars === null ? null : createUsdValue(paidDollars),
    estimate: createEstimate(createSources(valueDollars === null ? [] : [valueDollars])),
  };
}

describe('computeProfit', () => {
  it.each([
    [20000, 28000, '+40.0%'],
    [40000, 39900, '−0.3%'],
    [40000, 40100, '+0.3%'],
    [1000000, 999999, '0.0%'],
    [0, 5000, '—'],
  ])('shows paid %i against %i as %s', (paidCents, valueCents, expected) => {
    expect(formatPercent(computeProfit(paidCents, valueCents).percent)).toBe(expected);
  });

  it('gives a wishlist piece no profit', () => {
    expect(computeEstimatedProfit(createPiece(100, 150, 'wishlist'))).toBeNull();
  });
});

describe('computeClosetTotals', () => {
  it.each([
    ['a blank price', createPiece(null, 500)],
    ['no estimate', createPiece(500, null)],
    ['a sale', createPiece(500, 500, 'sold')],
    ['a wishlist entry', createPiece(500, 500, 'wishlist')],
  ])('excludes a piece with %s from both totals', (_name, piece) => {
    expect(computeClosetTotals([createPiece(200, 280), piece])).toMatchObject({
      totalPaidCents: 20000,
      totalEstimateCents: 28000,
      valuedCount: 1,
    });
  });

  it('counts a gift', () => {
    expect(computeClosetTotals([createPiece(0, 50)])).toMatchObject({
      valuedCount: 1,
      differenceCents: 5000,
      percent: null,
    });
  });

  it('counts the valued pieces that have limited evidence', () => {
    expect(computeClosetTotals([createPiece(1, 2), createPiece(null, 2)]).limitedCount).toBe(1);
  });

  it.each([
    [[], '0 of 0 valued'],
    [[createPiece(1, 2), createPiece(1, null)], '1 of 2 pieces valued'],
  ])('describes its coverage: %#', (pieces, expected) => {
    expect(describeValuedCount(computeClosetTotals(pieces))).toBe(expected);
  });

  it("has a difference equal to the sum of the pieces' differences", () => {
    const dollarsArbitrary = fc.option(fc.integer({ min: 0, max: 30_000_000 }));
    fc.assert(
      fc.property(fc.array(fc.tuple(dollarsArbitrary, dollarsArbitrary)), (amounts) => {
        const pieces = amounts.map(([paid, value]) => createPiece(paid, value));
        const expected = pieces.reduce(
          (sum, piece) => sum + (computeEstimatedProfit(piece)?.differenceCents ?? 0),
          0,
        );
        expect(computeClosetTotals(pieces).differenceCents).toBe(expected);
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });
});

describe('computeSoldTotals', () => {
  it('subtracts the price paid from the net proceeds', () => {
    const sale = {
      pieceId: 'piece',
      salePriceCents: 15000,
      feesCents: 1000,
      currency: 'USD',
      saleDate: '2027-01-01',
      netUsd: createUsdValue(140),
    };
    expect(computeSoldTotals([{ ...createPiece(100, null, 'sold'), sale }]).differenceCents).toBe(
      4000,
    );
  });
});
