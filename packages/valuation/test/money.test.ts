import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  computeUsdValue,
  convertToUsdCents,
  divideAndRound,
  formatMoney,
  formatSignedMoney,
} from '../src';
import { PROPERTY_TEST_OPTIONS } from './fixtures';

describe('divideAndRound', () => {
  it('equals decimal division rounded half away from zero', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -1e14, max: 1e14 }),
        fc.oneof(fc.constantFrom(2, 4), fc.integer({ min: 1, max: 1e11 })),
        (dividend, divisor) => {
          const expected = new Big(dividend).div(divisor).round(0, Big.roundHalfUp);
          expect(expected.eq(divideAndRound(dividend, divisor))).toBe(true);
        },
      ),
      PROPERTY_TEST_OPTIONS,
    );
  });
});

describe('formatMoney', () => {
  it.each([
    [28000, 'USD', '$280'],
    [26250, 'USD', '$262.50'],
    [5, 'USD', '$0.05'],
    [3_000_000_000, 'USD', '$30,000,000'],
    [33000, 'JPY', '¥33,000'],
    [1_250_000, 'CHF', 'CHF 12,500'],
    [1234, 'KWD', 'KWD 1.234'],
  ])('formats %i %s as %s', (cents, currency, expected) => {
    expect(formatMoney(cents, currency)).toBe(expected);
  });

  it.each([
    [8000, '+$80'],
    [-55000, '−$550'],
    [0, '$0'],
  ])('signs %i as %s', (cents, expected) => {
    expect(formatSignedMoney(cents)).toBe(expected);
  });
});

describe('conversion', () => {
  const rate = { usdPerUnit: '1.1', rateDate: '2027-01-08' };
  const payment = { cents: 10000, currency: 'EUR', date: '2027-01-01', usdOverrideCents: null };

  it('converts a currency with no minor unit', () => {
    expect(convertToUsdCents(33000, 'JPY', { ...rate, usdPerUnit: '0.0065' })).toBe(21450);
  });

  it('uses a rate within a week as the dated rate', () => {
    expect(computeUsdValue(payment, rate)).toEqual({
      cents: 11000,
      basis: 'dated_rate',
      rateDate: '2027-01-08',
    });
  });

  it.each(['2026-12-31', null])('marks the value approximate for date %s', (date) => {
    expect(computeUsdValue({ ...payment, date }, rate)?.basis).toBe('nearest_rate');
  });

  it("prefers the owner's value", () => {
    expect(computeUsdValue({ ...payment, usdOverrideCents: 12000 }, rate)?.cents).toBe(12000);
  });

  it('gives no value without a rate', () => {
    expect(computeUsdValue(payment, null)).toBeNull();
  });
});
