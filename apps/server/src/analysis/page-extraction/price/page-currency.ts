import { getMarkerCurrencies } from '@worthrobe/valuation';
import type { PageContext } from '../page-context';

const EURO_REGIONS = 'at be cy de ee es eu fi fr gr ie it lt lu lv mt nl pt si sk';
const OTHER_REGION_CURRENCIES = `ae:AED ar:ARS au:AUD bg:BGN br:BRL by:BYN ca:CAD ch:CHF cl:CLP cn:CNY
  cz:CZK dk:DKK gb:GBP hk:HKD hr:HRK hu:HUF id:IDR il:ILS in:INR is:ISK jp:JPY kr:KRW kz:KZT lk:LKR
  mx:MXN my:MYR no:NOK nz:NZD ph:PHP pk:PKR pl:PLN ro:RON ru:RUB sa:SAR se:SEK sg:SGD th:THB tr:TRY
  tw:TWD ua:UAH uk:GBP us:USD vn:VND za:ZAR`;

const CURRENCIES_BY_REGION = new Map([
  ...EURO_REGIONS.split(' ').map((region) => [region, 'EUR'] as const),
  ...OTHER_REGION_CURRENCIES.split(/\s+/).map((pair) => [pair.slice(0, 2), pair.slice(3)] as const),
]);

/** An ISO code, from markup that may hold a symbol or a lowercase code. */
export function normalizeCurrency(text: string | undefined): string | undefined {
  if (text === undefined) return undefined;
  const currencies = getMarkerCurrencies(text);
  if (currencies.length === 1) return currencies[0];
  return /^[A-Z]{3}$/.test(text) ? text : undefined;
}

function findRegionCurrency({ page }: PageContext): string | undefined {
  const { hostname, pathname } = page.url;
  const regions = [
    /^\/[a-z]{2}[-_]([a-z]{2})\//i.exec(pathname)?.[1],
    hostname.split('.').at(-1),
    /^\/([a-z]{2})\//.exec(pathname)?.[1],
    /^([a-z]{2})\./.exec(hostname)?.[1],
    /[-_]([a-z]{2})$/i.exec(page.language)?.[1],
  ];
  return regions
    .map((region) => CURRENCIES_BY_REGION.get(region?.toLowerCase() ?? ''))
    .find(Boolean);
}

/** The currencies that settle a symbol such as "$" or "kr": the markup's, then the region's. */
export function listPageCurrencies(context: PageContext): string[] {
  const declaredCurrencies = context.markup.products.map(({ offers }) =>
    normalizeCurrency(offers[0]?.currency),
  );
  return [...declaredCurrencies, findRegionCurrency(context)].filter(
    (currency) => currency !== undefined,
  );
}
