import {
  createTextSchema,
  currencySchema,
  httpUrlSchema,
  LIMITS,
  priceTypeSchema,
} from '@worthrobe/contract';
import {
  addDays,
  type DateOrder,
  parseCalendarDate,
  parseCategory,
  parseCondition,
  parsePrice,
  toUtcCalendarDate,
} from '@worthrobe/valuation';
import type { ListingInput } from '../listing-storage';
import type { ListingRecord } from './listing-file';

export interface RowOptions {
  /** The URL for rows that have none. */
  originUrl?: string;
  dateOrder?: DateOrder;
}

export type RowResult = { listing: ListingInput } | { error: string };

class RowError extends Error {}

const MAX_CELL_LENGTH = LIMITS.maxUrlLength;
const cellSchema = createTextSchema(MAX_CELL_LENGTH);

function readPrice({
  price,
  currency,
}: ListingRecord['cells']): Pick<ListingInput, 'priceCents' | 'currency'> {
  const statedCurrency = currency.toUpperCase();
  if (statedCurrency !== '' && !currencySchema.safeParse(statedCurrency).success) {
    throw new RowError(`currency ${JSON.stringify(currency)} is not a 3-letter code`);
  }
  const result = parsePrice(price, { defaultCurrency: statedCurrency || undefined });
  if (result.status !== 'parsed') {
    throw new RowError(`price ${JSON.stringify(price)} is ${result.status.replace('_', ' ')}`);
  }
  if (result.cents === 0) throw new RowError('price is zero');
  if (statedCurrency === '' && !result.hasCurrencyMarker) throw new RowError('currency is empty');
  if (statedCurrency !== '' && result.currency !== statedCurrency) {
    throw new RowError(`price ${JSON.stringify(price)} is not in currency ${statedCurrency}`);
  }
  return { priceCents: result.cents, currency: result.currency };
}

function readDate(text: string, dateOrder: DateOrder | undefined, now: Date): string | null {
  if (text === '') return null;
  const result = parseCalendarDate(text, dateOrder);
  const quoted = JSON.stringify(text);
  if (result.status === 'ambiguous')
    throw new RowError(`date ${quoted} is ambiguous; pass --date-order`);
  if (result.status === 'invalid') throw new RowError(`date ${quoted} is invalid`);
  // Some time zones are a day ahead of UTC.
  if (result.date > addDays(toUtcCalendarDate(now), 1))
    throw new RowError(`date ${quoted} is in the future`);
  return result.date;
}

function readUrl(text: string, originUrl: string | undefined): string {
  const url = text || originUrl;
  if (url === undefined) throw new RowError('url is empty; pass --origin-url');
  if (!httpUrlSchema.safeParse(url).success || !URL.canParse(url)) {
    throw new RowError('url is not an http or https URL');
  }
  return url;
}

function readListing(
  { cells, layoutError }: ListingRecord,
  options: RowOptions,
  now: Date,
): ListingInput {
  if (layoutError !== null) throw new RowError(layoutError);
  const [invalidColumn] =
    Object.entries(cells).find(([, text]) => !cellSchema.safeParse(text).success) ?? [];
  if (invalidColumn !== undefined) {
    throw new RowError(
      `${invalidColumn} has unreadable or more than ${MAX_CELL_LENGTH} characters`,
    );
  }
  if (Object.values(cells).some((text) => text.includes('\ufffd'))) {
    throw new RowError('is not valid text; save the file as UTF-8');
  }
  if (cells.title === '') throw new RowError('title is empty');
  const type = priceTypeSchema.safeParse(cells.type.toLowerCase());
  if (!type.success) {
    throw new RowError(
      `type ${JSON.stringify(cells.type)} is not one of ${priceTypeSchema.options.join(', ')}`,
    );
  }

  const priceDate = readDate(cells.date, options.dateOrder, now);
  const readAttribute = (text: string): string | null =>
    text !== '' && text.length <= LIMITS.maxAttributeLength ? text : null;
  return {
    title: cells.title.replace(/\s+/g, ' '),
    brand: readAttribute(cells.brand),
    model: readAttribute(cells.model),
    colorway: readAttribute(cells.colorway),
    styleCode: readAttribute(cells.code),
    barcode: readAttribute(cells.barcode),
    size: readAttribute(cells.size),
    category: parseCategory(cells.category),
    condition: parseCondition(cells.condition),
    ...readPrice(cells),
    priceType: priceDate === null ? 'historical' : type.data,
    priceConfirmed: true,
    priceDate,
    url: readUrl(cells.url, options.originUrl),
    observedAt: now,
  };
}

export function parseListingRow(record: ListingRecord, options: RowOptions, now: Date): RowResult {
  try {
    return { listing: readListing(record, options, now) };
  } catch (error) {
    if (error instanceof RowError) return { error: error.message };
    throw error;
  }
}
