import { getCurrencyPrefix, getMinorUnitDigitCount } from './currencies';

const MINUS_SIGN = '−';
export const MISSING_VALUE = '—';

function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

function getSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : MINUS_SIGN;
}

/** "1250.50" or "1250": no symbol or grouping, for form fields and files. */
export function formatPlainAmount(cents: number, currency = 'USD'): string {
  const digitCount = getMinorUnitDigitCount(currency);
  const centsPerUnit = 10 ** digitCount;
  const fraction = Math.abs(cents) % centsPerUnit;
  const whole = `${cents < 0 ? '-' : ''}${(Math.abs(cents) - fraction) / centsPerUnit}`;
  return fraction === 0 ? whole : `${whole}.${String(fraction).padStart(digitCount, '0')}`;
}

/** "$1,250.50"; a whole amount has no decimals. */
export function formatMoney(cents: number, currency = 'USD'): string {
  const amount = formatPlainAmount(Math.abs(cents), currency).replace(/^\d+/, groupThousands);
  return `${cents < 0 ? MINUS_SIGN : ''}${getCurrencyPrefix(currency)}${amount}`;
}

/** "+$80", "−$550" or "$0". */
export function formatSignedMoney(cents: number): string {
  return `${getSign(cents)}${formatMoney(Math.abs(cents))}`;
}

/** "+40.0%", "−8.6%", "0.0%", or a dash when there is no percentage. */
export function formatPercent(percent: number | null): string {
  if (percent === null) return MISSING_VALUE;
  return `${getSign(percent)}${Math.abs(percent).toFixed(1).replace(/^\d+/, groupThousands)}%`;
}

/** "1,200". */
export function formatInteger(value: number): string {
  return groupThousands(String(value));
}

/** "1 sale", "1,200 sales". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
