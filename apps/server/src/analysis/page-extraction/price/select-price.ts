import { parsePrice } from '@worthrobe/valuation';
import type { MarkupOffer } from '../markup/markup-product';
import type { PageContext } from '../page-context';
import { listPageCurrencies, normalizeCurrency } from './page-currency';
import { rankPriceCandidates, type PriceCandidate } from './price-candidates';
import type { PriceRole } from './price-labels';
import { findPriceMentions, isSameMoney, type Money } from './price-mentions';

export interface SelectedPrice extends Money {
  /** The page shows this amount and currency as the price, and nothing contradicts it. */
  isConfirmed: boolean;
  /** Null when the price comes from markup alone. */
  role: PriceRole | null;
}

/** Thresholds on a candidate's score. */
const MIN_SCORE = 4;
const MIN_SCORE_AGAINST_MARKUP = 5.5;
const MIN_SCORE_TO_CONFIRM_ALONE = 5.5;
const MIN_MARGIN_TO_CONFIRM = 1.25;

const CONFIRMABLE_ROLES: readonly PriceRole[] = ['plain', 'labeled', 'sale_result', 'bid'];

function parseOffer({ amount, currency }: MarkupOffer, pageCurrency: string | undefined): Money[] {
  const defaultCurrency = normalizeCurrency(currency) ?? pageCurrency;
  // A serialized float, such as 19.989999999, has more decimals than any currency.
  const text = /^\d+\.\d{4,}$/.test(amount) ? Number(amount).toFixed(2) : amount;
  const price = parsePrice(text, { defaultCurrency });
  if (price.status !== 'parsed' || price.cents === 0) return [];
  const isCurrencyKnown = defaultCurrency !== undefined || price.hasCurrencyMarker;
  return isCurrencyKnown ? [{ cents: price.cents, currency: price.currency }] : [];
}

function isConfirmable(best: PriceCandidate, candidates: PriceCandidate[]): boolean {
  const rival = candidates.find((candidate) => !isSameMoney(candidate, best));
  return (
    best.hasCurrencyMarker &&
    !best.isPeripheral &&
    CONFIRMABLE_ROLES.includes(best.role) &&
    (best.isInMarkup || best.score >= MIN_SCORE_TO_CONFIRM_ALONE) &&
    best.score - (rival?.score ?? 0) >= MIN_MARGIN_TO_CONFIRM
  );
}

/** Weighs the prices in the markup against those that the page shows. */
export function selectPrice(context: PageContext): SelectedPrice | undefined {
  const pageCurrencies = listPageCurrencies(context);
  const mentions = findPriceMentions(context.page, pageCurrencies);
  const pageCurrency = pageCurrencies[0] ?? mentions[0]?.currency;

  const variant = context.markup.products.find(
    ({ isVariantSelected, offers }) => isVariantSelected && offers.length > 0,
  );
  const products = variant ? [variant] : context.markup.products;
  const markupPrices = products
    .flatMap(({ offers }) => offers)
    .flatMap((offer) => parseOffer(offer, pageCurrency));
  const [markupPrice] = markupPrices;
  const candidates = rankPriceCandidates(context, mentions, markupPrices);
  const [best] = candidates;

  const isDisagreement = markupPrice !== undefined && !best?.isInMarkup;
  // A page shows its default variant until scripts run, so it cannot overrule the URL's variant.
  const minScoreAgainstMarkup = variant ? Infinity : MIN_SCORE_AGAINST_MARKUP;
  if (!best || best.score < (isDisagreement ? minScoreAgainstMarkup : MIN_SCORE)) {
    return markupPrice && { ...markupPrice, isConfirmed: false, role: null };
  }

  const isRange = products.some(({ isPriceRange }) => isPriceRange);
  const isConfirmed = !isDisagreement && !isRange && isConfirmable(best, candidates);
  return { cents: best.cents, currency: best.currency, isConfirmed, role: best.role };
}
