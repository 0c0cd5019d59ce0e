import type { Estimate, EstimateBasis } from '@worthrobe/contract';
import {
  countDaysBetween,
  formatDate,
  formatMonthAndDay,
  MAX_RECENT_AGE_DAYS,
} from './calendar-dates';
import { MIN_EXACT_PRICE_COUNT } from './estimate';
import { formatCount } from './money-format';

const MAX_FRESH_AGE_DAYS = 90;

/** Sentences for the user. */
export interface EstimateExplanation {
  summary: string;
  caveats: string[];
  improvement: string | null;
}

function countPrices(basis: EstimateBasis): number {
  return basis.saleCount + basis.askCount + basis.historicalCount + basis.unknownTypeCount;
}

function describePrices(basis: EstimateBasis): string {
  const phrases = [
    { count: basis.saleCount, noun: basis.kind === 'exact_sales' ? 'completed sale' : 'sale' },
    { count: basis.askCount, noun: 'asking price' },
    { count: basis.historicalCount, noun: 'historical price' },
    { count: basis.unknownTypeCount, noun: 'other price' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun));
  return phrases.join(', ').replace(/, ([^,]+)$/, ' and $1');
}

function describeDates({ earliestDate, latestDate }: EstimateBasis, today: string): string {
  if (earliestDate === null || latestDate === null) return 'date unknown';
  // Both dates show the year, or neither does.
  const isRecent = countDaysBetween(earliestDate, today) <= MAX_RECENT_AGE_DAYS;
  return [...new Set([earliestDate, latestDate])]
    .map(isRecent ? formatMonthAndDay : formatDate)
    .join(' to ');
}

function describeBasis(basis: EstimateBasis, today: string): string {
  const [opening, products] =
    countPrices(basis) === 1
      ? ['Based on', 'a similar product']
      : ['Median of', 'similar products'];
  const subject = basis.kind === 'similar_prices' ? ` of ${products}` : '';
  return `${opening} ${describePrices(basis)}${subject}, ${describeDates(basis, today)}.`;
}

function listCaveats(basis: EstimateBasis, today: string): string[] {
  const halfPriceCount = countPrices(basis) / 2;
  const caveats: string[] = [];
  if (basis.unconfirmedCount > 0) {
    caveats.push(`${formatCount(basis.unconfirmedCount, 'price is', 'prices are')} unconfirmed.`);
  }
  if (basis.askCount === countPrices(basis)) {
    caveats.push('Asking prices may differ from sales.');
  } else if (basis.askCount > halfPriceCount) {
    caveats.push('It rests mostly on asking prices, which may differ from sales.');
  }
  if (basis.otherSizeCount > halfPriceCount) caveats.push('It rests mostly on other sizes.');
  if (basis.medianDate !== null && countDaysBetween(basis.medianDate, today) > MAX_FRESH_AGE_DAYS) {
    caveats.push(`Most of the evidence is over ${MAX_FRESH_AGE_DAYS} days old.`);
  }
  return caveats;
}

function describeImprovement(exactCount: number, basis: EstimateBasis): string | null {
  if (basis.kind === 'exact_sales') return null;
  if (basis.kind === 'similar_prices') return 'A price for this exact piece would improve it.';

  const missingPriceCount = MIN_EXACT_PRICE_COUNT - exactCount;
  if (basis.saleCount === 0) {
    return missingPriceCount > 1
      ? 'One completed sale and one more exact price make this good evidence.'
      : 'One completed sale makes this good evidence.';
  }
  if (missingPriceCount > 0) {
    return missingPriceCount > 1
      ? 'Two more exact prices make this good evidence.'
      : 'One more exact price makes this good evidence.';
  }
  return MIN_EXACT_PRICE_COUNT - basis.saleCount > 1
    ? 'With two more completed sales, only sales would count.'
    : 'With one more completed sale, only sales would count.';
}

export function explainEstimate(estimate: Estimate | null, today: string): EstimateExplanation {
  if (!estimate?.basis) {
    return {
      summary: 'This piece has no price evidence yet.',
      caveats: [],
      improvement: 'One approved listing or sale gives it a first estimate.',
    };
  }
  return {
    summary: describeBasis(estimate.basis, today),
    caveats: listCaveats(estimate.basis, today),
    improvement: describeImprovement(estimate.exactCount, estimate.basis),
  };
}
