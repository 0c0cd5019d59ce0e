import type { ExtractedListing, SourceChanges } from '@worthrobe/contract';
import {
  formatMoney,
  MISSING_VALUE,
  PRICE_TYPE_BY_LISTING_STATE,
  PRICE_TYPE_LABELS,
} from '@worthrobe/valuation';
import type { Statistic } from '../../components';

type PagePrice = Pick<ExtractedListing, 'priceCents' | 'currency' | 'state'>;

function formatPrice(priceCents?: number | null, currency?: string | null): string {
  return priceCents ? formatMoney(priceCents, currency ?? 'USD') : MISSING_VALUE;
}

export function doPricesDiffer(page: PagePrice | null, typed: SourceChanges): boolean {
  if (!page?.priceCents || !typed.priceCents) return false;
  return page.priceCents !== typed.priceCents || page.currency !== (typed.currency ?? 'USD');
}

export function getPagePriceStatistic(page: PagePrice | null): Statistic {
  return {
    label: 'On the page',
    value: formatPrice(page?.priceCents, page?.currency),
    detail: page ? PRICE_TYPE_LABELS[PRICE_TYPE_BY_LISTING_STATE[page.state]] : undefined,
  };
}

/** The extracted price beside the typed one. */
export function comparePrices(
  page: PagePrice | null,
  typed: SourceChanges,
  typedLabel: string,
): Statistic[] {
  return [
    getPagePriceStatistic(page),
    {
      label: typedLabel,
      value: formatPrice(typed.priceCents, typed.currency),
      detail: typed.priceType ? PRICE_TYPE_LABELS[typed.priceType] : undefined,
      color: doPricesDiffer(page, typed) ? 'warning' : undefined,
    },
  ];
}
