import { computeEstimate, type EstimateSource } from '../src';

const COMPUTED_AT = '2027-01-10T12:00:00.000Z';
export const TODAY = '2027-01-10';
export const PROPERTY_TEST_OPTIONS = { seed: 20270110, numRuns: 300 };

export function createSources(
  dollarPrices: number[],
  overrides: Partial<EstimateSource> = {},
): EstimateSource[] {
  return dollarPrices.map((dollars) => ({
    status: 'active',
    match: 'exact',
    priceType: 'sold',
    priceUsdCents: Math.round(dollars * 100),
    priceConfirmed: true,
    priceDate: '2027-01-03',
    isOtherSize: false,
    ...overrides,
  }));
}

export function createAsks(dollarPrices: number[], overrides: Partial<EstimateSource> = {}) {
  return createSources(dollarPrices, { priceType: 'ask', ...overrides });
}

export function createEstimate(...sourceGroups: EstimateSource[][]) {
  return computeEstimate(sourceGroups.flat(), COMPUTED_AT);
}
