import { addDays, toUtcCalendarDate } from './calendar-dates';
import { normalizeSearchText } from './search-text';

export type DateOrder = 'day_first' | 'month_first';

export type CalendarDateResult =
  /** `order` is set when only that order gives a valid date, as in 13/02/2024. */
  | { status: 'parsed'; date: string; order: DateOrder | null }
  | { status: 'ambiguous'; dates: Record<DateOrder, string> }
  | { status: 'invalid' };

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_OF_DAY_PATTERN =
  /(t|,? (at )?)\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?([ap]m)? ?(z|utc|gmt|[+-]\d{2}:?\d{2})?$/;

/** Spreadsheets store a date as days since this one; five digits span 1927 to 2173. */
const SPREADSHEET_EPOCH = '1899-12-30';
/** POSIX's convention: 69 to 99 are 19xx, 00 to 68 are 20xx. */
const TWO_DIGIT_YEAR_PIVOT = 69;

function expandYear(digits: string): number {
  const year = Number(digits);
  if (digits.length !== 2) return year;
  return year + (year >= TWO_DIGIT_YEAR_PIVOT ? 1900 : 2000);
}

function buildDate(yearDigits: string, month: string | number, day: string): string | null {
  const year = expandYear(yearDigits);
  const utcDate = new Date(Date.UTC(year, Number(month) - 1, Number(day)));
  const isValid =
    year >= 1800 &&
    year <= 2200 &&
    utcDate.getUTCMonth() === Number(month) - 1 &&
    utcDate.getUTCDate() === Number(day);
  return isValid ? toUtcCalendarDate(utcDate) : null;
}

function toResult(date: string | null, order: DateOrder | null = null): CalendarDateResult {
  return date === null ? { status: 'invalid' } : { status: 'parsed', date, order };
}

/** Returns 1 to 12, or 0 for a word that is no month. */
function findMonthNumber(word: string): number {
  return word.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1;
}

function parseDayAndMonth(
  first: string,
  second: string,
  year: string,
  order?: DateOrder,
): CalendarDateResult {
  const dayFirst = buildDate(year, second, first);
  const monthFirst = buildDate(year, first, second);
  if (dayFirst === null) return toResult(monthFirst, 'month_first');
  if (monthFirst === null) return toResult(dayFirst, 'day_first');
  if (dayFirst === monthFirst) return toResult(dayFirst);

  const dates = { day_first: dayFirst, month_first: monthFirst };
  return order === undefined ? { status: 'ambiguous', dates } : toResult(dates[order]);
}

function parseDateParts(
  [first = '', second = '', third = '']: string[],
  order?: DateOrder,
): CalendarDateResult {
  if (/^\d{4}$/.test(first))
    return toResult(buildDate(first, findMonthNumber(second) || second, third));
  if (findMonthNumber(first) > 0) return toResult(buildDate(third, findMonthNumber(first), second));
  if (findMonthNumber(second) > 0)
    return toResult(buildDate(third, findMonthNumber(second), first));
  return parseDayAndMonth(first, second, third, order);
}

/** Parses a date as people and spreadsheets write it. A time of day is ignored. */
export function parseCalendarDate(text: string, order?: DateOrder): CalendarDateResult {
  const dateText = normalizeSearchText(text)
    .trim()
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_OF_DAY_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  if (/^\d{5}$/.test(dateText)) return toResult(addDays(SPREADSHEET_EPOCH, Number(dateText)));

  const parts = dateText.match(/[a-z]+|\d+/g) ?? [];
  return parts.length === 3 ? parseDateParts(parts, order) : { status: 'invalid' };
}
