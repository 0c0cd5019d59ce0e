import { SELECTABLE_CURRENCIES } from './currencies';

const OTHER_CURRENCY_CODES =
  'ARS BDT BGN BHD BYN CLP COP EGP HRK JOD KES KWD KZT LKR MAD NGN OMR PEN PKR QAR RSD RUB TND UAH VND';

const CURRENCY_CODES = [...SELECTABLE_CURRENCIES, ...OTHER_CURRENCY_CODES.split(' ')];

/** Each marker, in lowercase, with the currencies that it can stand for. */
const CURRENCIES_BY_SYMBOL: Record<string, string> = {
  $: 'USD CAD AUD NZD SGD HKD MXN TWD ARS CLP COP',
  us$: 'USD',
  u$s: 'USD',
  ca$: 'CAD',
  c$: 'CAD',
  cdn$: 'CAD',
  a$: 'AUD',
  au$: 'AUD',
  nz$: 'NZD',
  s$: 'SGD',
  sg$: 'SGD',
  hk$: 'HKD',
  mx$: 'MXN',
  nt$: 'TWD',
  r$: 'BRL',
  '€': 'EUR',
  euro: 'EUR',
  euros: 'EUR',
  '£': 'GBP',
  '¥': 'JPY CNY',
  'jp¥': 'JPY',
  'cn¥': 'CNY',
  円: 'JPY',
  yen: 'JPY',
  元: 'CNY TWD',
  rmb: 'CNY',
  '₩': 'KRW',
  원: 'KRW',
  '₹': 'INR',
  rs: 'INR PKR LKR',
  '₽': 'RUB',
  руб: 'RUB',
  '₴': 'UAH',
  грн: 'UAH',
  '₸': 'KZT',
  тг: 'KZT',
  '₺': 'TRY',
  tl: 'TRY',
  '₪': 'ILS',
  '฿': 'THB',
  '₱': 'PHP',
  '₫': 'VND',
  '₦': 'NGN',
  fr: 'CHF',
  sfr: 'CHF',
  kr: 'SEK NOK DKK ISK',
  zł: 'PLN',
  kč: 'CZK',
  ft: 'HUF',
  lei: 'RON',
  kn: 'HRK',
  лв: 'BGN',
  rm: 'MYR',
  rp: 'IDR',
  r: 'ZAR',
};

const CURRENCIES_BY_MARKER = new Map<string, readonly string[]>([
  ...CURRENCY_CODES.map((code) => [code.toLowerCase(), [code]] as const),
  ...Object.entries(CURRENCIES_BY_SYMBOL).map(
    ([symbol, codes]) => [symbol, codes.split(' ')] as const,
  ),
]);

/** Every symbol and ISO code that marks an amount as money, in lowercase. */
export const CURRENCY_MARKERS: readonly string[] = Array.from(CURRENCIES_BY_MARKER.keys());

/**
 * The currencies that a marker such as "$", "US $", "kr." or "$ CAD" can stand for, the most
 * common first. Empty when the text is no marker or contradicts itself.
 */
export function getMarkerCurrencies(marker: string): readonly string[] {
  const key = marker.toLowerCase().replace(/[\s.()]/g, '');
  const currencies = CURRENCIES_BY_MARKER.get(key);
  if (currencies) return currencies;

  const codeMatch = /^([a-z]{3})(.+)$/.exec(key) ?? /^(.+)([a-z]{3})$/.exec(key);
  const first = CURRENCIES_BY_MARKER.get(codeMatch?.[1] ?? '') ?? [];
  const second = CURRENCIES_BY_MARKER.get(codeMatch?.[2] ?? '') ?? [];
  return first.filter((currency) => second.includes(currency));
}
