import { parseCalendarDate } from '@worthrobe/valuation';

export const MONTH_PATTERN = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?';
const DAY = '\\d\\d?(?:st|nd|rd|th)?';
const NAMED_DATE_PATTERN = new RegExp(
  `(?:\\b(sun|mon|tue|wed|thu|fri|sat)[a-z]*,? )?\\b(${MONTH_PATTERN} ${DAY}|${DAY} ${MONTH_PATTERN})(?![\\d:])(?:,? (\\d{4}))?`,
  'i',
);
const NUMERIC_DATE_PATTERN = /\d{4}[-/年]\d\d?[-/月]\d\d?|\d\d?[./]\d\d?[./]\d{4}/;
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const MAX_AGE_YEARS = 4;

function parseUnambiguousDate(text: string): string[] {
  const result = parseCalendarDate(text);
  return result.status === 'parsed' ? [result.date] : [];
}

function listPossibleDates(text: string, today: string): string[] {
  const numericDate = NUMERIC_DATE_PATTERN.exec(text)?.[0];
  if (numericDate) return parseUnambiguousDate(numericDate);

  const [, weekday, monthAndDay, year] = NAMED_DATE_PATTERN.exec(text) ?? [];
  if (monthAndDay === undefined) return [];
  if (year !== undefined) return parseUnambiguousDate(`${monthAndDay} ${year}`);

  // eBay omits the year. The weekday identifies it; without one the date stays unknown.
  const currentYear = Number(today.slice(0, 4));
  return Array.from({ length: MAX_AGE_YEARS + 1 }, (_, ageYears) => currentYear - ageYears)
    .flatMap((candidateYear) => parseUnambiguousDate(`${monthAndDay} ${candidateYear}`))
    .filter((date) => WEEKDAYS[new Date(date).getUTCDay()] === weekday?.toLowerCase());
}

/** The first date in the text, unless it is ambiguous or after `today`. */
export function findSaleDate(text: string, today: string): string | null {
  return listPossibleDates(text, today).find((date) => date <= today) ?? null;
}
