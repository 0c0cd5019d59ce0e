import { currencySchema } from '@worthrobe/contract';
import { detectDelimiter, findHeaderRowIndex, isEmptyRow } from '@worthrobe/csv';
import { parseCalendarDate } from '@worthrobe/valuation';
import { load } from 'cheerio';
import { decodeBuffer } from 'encoding-sniffer';
import Papa from 'papaparse';
import { convertToUsdRates, type DatedRate } from './usd-rates';

interface RawDay {
  /** Names the row or element in error messages. */
  location: string;
  dateText: string;
  cells: { currency: string; rateText: string }[];
}

const MISSING_RATE_PATTERN = /^(N\/A)?$/i;
const RATE_PATTERN = /^(?=[\d.]*[1-9])\d+(\.\d+)?(e[+-]?\d{1,2})?$/i;

function readXmlDays(text: string): RawDay[] {
  const $ = load(text, { xml: true });
  // The parser accepts a truncated document, whose last rate may have lost digits.
  if (!/<\/(\w+:)?Envelope>/.test(text)) {
    throw new Error('The XML has no closing Envelope tag; expected a complete ECB file');
  }
  return $('Cube[time]')
    .toArray()
    .map((day, dayIndex) => ({
      location: `day ${dayIndex + 1}`,
      dateText: day.attribs.time ?? '',
      cells: $('Cube[currency]', day)
        .toArray()
        .map(({ attribs }) => ({ currency: attribs.currency ?? '', rateText: attribs.rate ?? '' })),
    }));
}

function isRequiredHeader(normalizedHeader: string): boolean {
  return normalizedHeader === 'date' || normalizedHeader === 'usd';
}

function readCsvDays(text: string): RawDay[] {
  const rows = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter: detectDelimiter(text, isRequiredHeader),
    transform: (cell) => cell.trim(),
  }).data;
  const headerIndex = findHeaderRowIndex(rows, isRequiredHeader);
  const columnNames = (rows[headerIndex] ?? []).map((name) => name.toUpperCase());
  if (!columnNames.includes('DATE') || !columnNames.includes('USD')) {
    throw new Error('No header row with the columns Date and USD');
  }
  const columnCount = columnNames.findLastIndex((name) => name !== '') + 1;

  return rows.flatMap((row, rowIndex) => {
    if (rowIndex <= headerIndex || isEmptyRow(row)) return [];
    const location = `row ${rowIndex + 1}`;
    if (row.length < columnCount || !isEmptyRow(row.slice(columnCount))) {
      throw new Error(`${location}: ${row.length} cells; the header has ${columnCount}`);
    }
    const cells = columnNames
      .map((currency, columnIndex) => ({ currency, rateText: row[columnIndex] ?? '' }))
      .filter(({ currency }) => currencySchema.safeParse(currency).success);
    return { location, dateText: row[columnNames.indexOf('DATE')] ?? '', cells };
  });
}

function parseRateDate({ location, dateText }: RawDay): string {
  const result = parseCalendarDate(dateText);
  if (result.status === 'parsed') return result.date;
  throw new Error(`${location}: ${result.status} date "${dateText}"; expected YYYY-MM-DD`);
}

function parseDay(day: RawDay): DatedRate[] {
  const rateDate = parseRateDate(day);
  const unitsPerEuro: Record<string, string> = {};
  for (const { currency, rateText } of day.cells) {
    if (MISSING_RATE_PATTERN.test(rateText)) continue;
    if (!currencySchema.safeParse(currency).success || !RATE_PATTERN.test(rateText)) {
      throw new Error(
        `${day.location}: invalid rate "${rateText}" for ${currency}; expected a positive number with a decimal point and no grouping`,
      );
    }
    if (currency in unitsPerEuro) {
      throw new Error(`${day.location}: more than one rate for ${currency}`);
    }
    unitsPerEuro[currency] = rateText;
  }

  const { USD } = unitsPerEuro;
  if (USD === undefined) throw new Error(`${day.location}: no USD rate`);
  return convertToUsdRates({ rateDate, unitsPerEuro: { ...unitsPerEuro, USD } });
}

/** Reads the ECB's XML, daily CSV or history CSV. One invalid value refuses the whole file. */
export function parseRateFile(bytes: Buffer): DatedRate[] {
  const text = decodeBuffer(bytes, { defaultEncoding: 'utf-8' });
  const days = text.trimStart().startsWith('<') ? readXmlDays(text) : readCsvDays(text);

  const ratesByKey = new Map<string, DatedRate>();
  for (const rate of days.flatMap(parseDay)) {
    const key = `${rate.currency} on ${rate.rateDate}`;
    if ((ratesByKey.get(key) ?? rate).usdPerUnit !== rate.usdPerUnit) {
      throw new Error(`The file has two different rates for ${key}`);
    }
    ratesByKey.set(key, rate);
  }
  if (ratesByKey.size === 0) throw new Error('The file holds no rates');
  return [...ratesByKey.values()];
}
