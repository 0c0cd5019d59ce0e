import { convertToUsdCents, PRICE_TYPE_BY_LISTING_STATE } from '@worthrobe/valuation';
import type { RateLookup } from '../exchange-rates/queries';
import { getCurrentPriceType } from '../market-index';
import type { SourceRow } from './tables';

type Amount = Pick<SourceRow, 'priceCents' | 'currency'>;
type Price = Amount & Pick<SourceRow, 'priceType' | 'priceDate'>;

function suggestAmount({ submitted, extracted }: SourceRow): Amount {
  const priceCents = submitted.priceCents ?? extracted?.priceCents ?? null;
  const pageCurrency = priceCents === extracted?.priceCents ? extracted.currency : null;
  const typedCurrency = submitted.priceCents ? submitted.currency : undefined;
  return { priceCents, currency: typedCurrency ?? pageCurrency ?? 'USD' };
}

/** What the submitter typed comes first, and the page fills in the rest. */
function suggestPrice(row: SourceRow, observedDate: string): Price {
  const { submitted, extracted } = row;
  const priceType =
    submitted.priceType ?? (extracted ? PRICE_TYPE_BY_LISTING_STATE[extracted.state] : 'unknown');
  // The day that a page was read dates an ask, but says nothing about when a sale took place.
  const pageDate = priceType === 'ask' ? observedDate : (extracted?.saleDate ?? null);
  return { ...suggestAmount(row), priceType, priceDate: submitted.priceDate ?? pageDate };
}

/** The price of a submitted source or of the piece's own link. */
export function derivePrice(
  row: SourceRow,
  { observedDate, today }: { observedDate: string; today: string },
): Price & Pick<SourceRow, 'priceConfirmed'> {
  const { approval, extracted } = row;
  const { priceCents, currency, priceType, priceDate } =
    approval ?? suggestPrice(row, observedDate);
  const isPagePrice = extracted?.priceCents === priceCents && extracted.currency === currency;
  const isConfirmedByPage = isPagePrice && extracted.priceConfirmed;
  // The amount that was accepted is never shown, so no one can have seen it.
  const isBestOffer = row.isBestOffer || approval?.isBestOffer === true;

  return {
    priceCents,
    currency,
    priceType: getCurrentPriceType({ priceType, sortDate: priceDate ?? observedDate }, today),
    priceDate,
    priceConfirmed: !isBestOffer && (isConfirmedByPage || approval?.isPriceSeen === true),
  };
}

/** Converts at the rate nearest to the day of the research. With no rate there is no USD price. */
export function convertPrice(
  { priceCents, currency }: Amount,
  getRate: RateLookup,
  today: string,
): Pick<SourceRow, 'priceUsdCents' | 'exchangeRate'> {
  if (priceCents === null || currency === 'USD') {
    return { priceUsdCents: priceCents, exchangeRate: null };
  }
  const exchangeRate = getRate(currency, today);
  return {
    priceUsdCents: exchangeRate && convertToUsdCents(priceCents, currency, exchangeRate),
    exchangeRate,
  };
}
