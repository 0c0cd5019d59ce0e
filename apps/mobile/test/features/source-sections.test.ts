import type { Source } from '@worthrobe/contract';
import { describeConversion, groupSources } from '../../src/features/evidence/source-sections';
import { buildSource } from '../fake-api/fixtures';

describe('groupSources', () => {
  it.each<[string, Partial<Source>, string]>([
    ['a fourth sale', {}, 'In the estimate'],
    ['an ask', { priceType: 'ask' }, 'Not used: completed sales come first'],
    ['a similar sale', { match: 'similar' }, 'Not used: exact matches come first'],
    ['a price with no rate', { currency: 'AED' }, 'Not counted: no exchange rate for AED'],
    ['a page with no price', { priceCents: null }, 'Not counted: no price'],
    ['a pending sale', { status: 'pending' }, 'Counts once a moderator approves it'],
    ['a rejected sale', { status: 'rejected', rejectionReason: 'Only the box' }, 'Only the box'],
  ])('explains %s beside three exact sales', (_name, overrides, expectedNote) => {
    const source = buildSource(overrides);
    const sections = groupSources([source, buildSource(), buildSource(), buildSource()]);
    const entry = sections.flatMap(({ entries }) => entries).find((each) => each.source === source);
    expect(entry?.note).toBe(expectedNote);
  });
});

describe('describeConversion', () => {
  it("gives the original amount, the rate and the rate's date", () => {
    const exchangeRate = { usdPerUnit: '0.00636584444325', rateDate: '2026-02-06' };
    expect(
      describeConversion(buildSource({ priceCents: 33_000, currency: 'JPY', exchangeRate })),
    ).toBe('¥33,000 × 0.0063658 · ECB rate, Feb 6, 2026');
  });
});
