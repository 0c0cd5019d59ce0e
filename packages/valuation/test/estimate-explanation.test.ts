import { describe, expect, it } from 'vitest';
import { explainEstimate } from '../src';
import { createAsks, createEstimate, createSources, TODAY } from './fixtures';

describe('explainEstimate', () => {
  it.each([
    [
      [createSources([5], { priceDate: '2026-06-14' }), createSources([5])],
      'Median of 2 sales, Jun 14, 2026 to Jan 3, 2027.',
    ],
    [
      [createSources([200], { priceDate: '2026-12-12' }), createAsks([900, 1000])],
      'Median of 1 sale and 2 asking prices, Dec 12 to Jan 3.',
    ],
    [[createSources([250, 300, 280])], 'Median of 3 completed sales, Jan 3.'],
    [
      [createAsks([180], { match: 'similar' })],
      'Based on 1 asking price of a similar product, Jan 3.',
    ],
    [
      [createAsks([180, 200], { match: 'similar' })],
      'Median of 2 asking prices of similar products, Jan 3.',
    ],
    [[createSources([5], { priceDate: '2019-02-01' })], 'Based on 1 sale, Feb 1, 2019.'],
    [
      [createSources([5], { priceType: 'historical', priceDate: null })],
      'Based on 1 historical price, date unknown.',
    ],
  ])('states the basis: %#', (sourceGroups, expected) => {
    expect(explainEstimate(createEstimate(...sourceGroups), TODAY).summary).toBe(expected);
  });

  it.each([
    [createAsks([1, 2]), 'Asking prices may differ from sales.'],
    [
      [...createAsks([1, 2]), ...createSources([3])],
      'It rests mostly on asking prices, which may differ from sales.',
    ],
    [createSources([1], { isOtherSize: true }), 'It rests mostly on other sizes.'],
    [createSources([1], { priceDate: '2026-10-11' }), 'Most of the evidence is over 90 days old.'],
    [createSources([1], { priceConfirmed: false }), '1 price is unconfirmed.'],
  ])('states the caveat: %#', (sources, expected) => {
    expect(explainEstimate(createEstimate(sources), TODAY).caveats).toEqual([expected]);
  });

  it('has no caveat for sales that are exactly 90 days old', () => {
    const estimate = createEstimate(createSources([1, 2, 3], { priceDate: '2026-10-12' }));
    expect(explainEstimate(estimate, TODAY).caveats).toEqual([]);
  });

  it.each([
    [createAsks([1, 2, 3]), 'One completed sale makes this good evidence.'],
    [createAsks([1]), 'One completed sale and one more exact price make this good evidence.'],
    [createSources([1, 2]), 'One more exact price makes this good evidence.'],
    [createSources([1, 2, 3]), null],
  ])('states what would improve it: %#', (sources, expected) => {
    expect(explainEstimate(createEstimate(sources), TODAY).improvement).toBe(expected);
  });
});
