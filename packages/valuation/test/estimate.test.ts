import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getEvidenceLabels, type EstimateSource } from '../src';
import { createAsks, createEstimate, createSources, PROPERTY_TEST_OPTIONS } from './fixtures';

describe('computeEstimate', () => {
  it.each([
    ['three sales', [createSources([250, 300, 280])], 28000, 26500, 29000, 'good'],
    ['two sales', [createSources([250, 300])], 27500, 26250, 28750, 'limited'],
    ['three asks', [createAsks([300, 310, 320])], 31000, 30500, 31500, 'limited'],
    [
      'one sale and two asks',
      [createSources([200]), createAsks([900, 1000])],
      90000,
      55000,
      95000,
      'good',
    ],
    [
      'three sales and three asks',
      [createSources([200, 210, 220]), createAsks([900, 950, 1000])],
      21000,
      20500,
      21500,
      'good',
    ],
    [
      'one exact ask and three similar sales',
      [createAsks([180]), createSources([400, 420, 450], { match: 'similar' })],
      18000,
      null,
      null,
      'limited',
    ],
    [
      'only similar sales',
      [createSources([400, 420, 450], { match: 'similar' })],
      42000,
      41000,
      43500,
      'limited',
    ],
    ['a median of half a cent', [createSources([100, 100.01])], 10001, 10000, 10001, 'limited'],
    ['no sources', [], null, null, null, 'none'],
  ])('values %s', (_name, sourceGroups, valueCents, lowCents, highCents, confidence) => {
    expect(createEstimate(...sourceGroups)).toMatchObject({
      valueCents,
      lowCents,
      highCents,
      confidence,
    });
  });

  it.each<[string, Partial<EstimateSource>]>([
    ['pending', { status: 'pending' }],
    ['rejected', { status: 'rejected' }],
    ['unconvertible', { priceUsdCents: null }],
  ])('does not count a %s source', (_name, overrides) => {
    expect(createEstimate(createSources([100]), createSources([900], overrides))).toMatchObject({
      valueCents: 10000,
      exactCount: 1,
    });
  });

  it('labels an estimate that uses an unconfirmed price', () => {
    const estimate = createEstimate(createSources([100], { priceConfirmed: false }));
    expect(getEvidenceLabels(estimate)).toEqual(['Limited evidence', 'Unconfirmed price']);
  });

  it('omits the label when the unconfirmed price is outside the median', () => {
    const estimate = createEstimate(
      createSources([1, 2, 3]),
      createAsks([9], { priceConfirmed: false }),
    );
    expect(getEvidenceLabels(estimate)).toEqual(['Good evidence']);
  });
});

describe('computeEstimate properties', () => {
  const sourceArbitrary = fc.record({
    status: fc.constant('active' as const),
    match: fc.constantFrom('exact' as const, 'similar' as const),
    priceType: fc.constantFrom('ask' as const, 'sold' as const, 'historical' as const),
    priceUsdCents: fc.integer({ min: 1, max: 100_000_000_000 }),
    priceConfirmed: fc.boolean(),
    priceDate: fc.constantFrom('2026-12-12', '2027-01-03', null),
    isOtherSize: fc.boolean(),
  });
  const sourcesArbitrary = fc.array(sourceArbitrary, { minLength: 1, maxLength: 30 });

  it('keeps the value inside the range', () => {
    fc.assert(
      fc.property(sourcesArbitrary, (sources) => {
        const { valueCents, lowCents, highCents } = createEstimate(sources);
        expect(valueCents).toBeGreaterThanOrEqual(lowCents ?? 1);
        expect(valueCents).toBeLessThanOrEqual(highCents ?? Infinity);
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });

  it('does not depend on the order of the sources', () => {
    fc.assert(
      fc.property(sourcesArbitrary, (sources) => {
        expect(createEstimate([...sources].reverse())).toEqual(createEstimate(sources));
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });

  it('ignores similar prices once an exact price exists', () => {
    fc.assert(
      fc.property(sourcesArbitrary, (sources) => {
        const similar = sources.map((source) => ({ ...source, match: 'similar' as const }));
        expect(createEstimate(createAsks([180]), similar).valueCents).toBe(18000);
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });
});
