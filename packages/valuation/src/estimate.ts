import type { Confidence, Estimate, EstimateBasis, PriceType, Source } from '@worthrobe/contract';
import { divideAndRound } from './rounding';

export const MIN_EXACT_PRICE_COUNT = 3;

export type EstimateSource = Pick<
  Source,
  | 'status'
  | 'match'
  | 'priceType'
  | 'priceUsdCents'
  | 'priceConfirmed'
  | 'priceDate'
  | 'isOtherSize'
>;

type Priced<S> = S & { priceUsdCents: number };

export interface BasisSelection<S> {
  kind: EstimateBasis['kind'];
  sources: Priced<S>[];
}

function isCounted<S extends EstimateSource>(source: S): source is Priced<S> {
  return source.status === 'active' && source.priceUsdCents !== null;
}

/** The sources whose prices make the median and the range; null when no price counts. */
export function selectBasisSources<S extends EstimateSource>(
  sources: readonly S[],
): BasisSelection<S> | null {
  const counted = sources.filter(isCounted);
  const exact = counted.filter((source) => source.match === 'exact');
  const exactSales = exact.filter((source) => source.priceType === 'sold');

  if (exactSales.length >= MIN_EXACT_PRICE_COUNT)
    return { kind: 'exact_sales', sources: exactSales };
  if (exact.length > 0) return { kind: 'exact_prices', sources: exact };
  if (counted.length > 0) return { kind: 'similar_prices', sources: counted };
  return null;
}

/** Linear interpolation, as QUARTILE.INC does it. Quartile 2 is the median. */
function computeQuartile(sortedCents: readonly number[], quartile: 1 | 2 | 3): number {
  const position = ((sortedCents.length - 1) * quartile) / 4;
  const lower = sortedCents[Math.floor(position)];
  const upper = sortedCents[Math.ceil(position)];
  if (lower === undefined || upper === undefined) throw new RangeError('sortedCents is empty');

  const upperWeight = (position % 1) * 4;
  return divideAndRound(lower * (4 - upperWeight) + upper * upperWeight, 4);
}

function summarizeBasis({ kind, sources }: BasisSelection<EstimateSource>): EstimateBasis {
  const countType = (priceType: PriceType): number =>
    sources.filter((source) => source.priceType === priceType).length;
  const dates = sources.flatMap((source) => source.priceDate ?? []).sort();

  return {
    kind,
    saleCount: countType('sold'),
    askCount: countType('ask'),
    historicalCount: countType('historical'),
    unknownTypeCount: countType('unknown'),
    unconfirmedCount: sources.filter((source) => !source.priceConfirmed).length,
    otherSizeCount: sources.filter((source) => source.isOtherSize).length,
    earliestDate: dates[0] ?? null,
    medianDate: dates[Math.floor(dates.length / 2)] ?? null,
    latestDate: dates[dates.length - 1] ?? null,
  };
}

function getConfidence(exactSources: readonly EstimateSource[]): Confidence {
  const hasSale = exactSources.some((source) => source.priceType === 'sold');
  return exactSources.length >= MIN_EXACT_PRICE_COUNT && hasSale ? 'good' : 'limited';
}

export function computeEstimate(sources: readonly EstimateSource[], computedAt: string): Estimate {
  const counted = sources.filter(isCounted);
  const exact = counted.filter((source) => source.match === 'exact');
  const summary = {
    exactCount: exact.length,
    similarCount: counted.length - exact.length,
    computedAt,
  };

  const selection = selectBasisSources(counted);
  if (selection === null) {
    return {
      ...summary,
      valueCents: null,
      lowCents: null,
      highCents: null,
      confidence: 'none',
      basis: null,
    };
  }

  const sortedCents = selection.sources
    .map((source) => source.priceUsdCents)
    .sort((left, right) => left - right);
  const hasRange = sortedCents.length > 1;
  return {
    ...summary,
    valueCents: computeQuartile(sortedCents, 2),
    lowCents: hasRange ? computeQuartile(sortedCents, 1) : null,
    highCents: hasRange ? computeQuartile(sortedCents, 3) : null,
    confidence: getConfidence(exact),
    basis: summarizeBasis(selection),
  };
}

export function hasUnconfirmedPrice(estimate: Pick<Estimate, 'basis'> | null): boolean {
  return (estimate?.basis?.unconfirmedCount ?? 0) > 0;
}
