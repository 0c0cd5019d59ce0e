import {
  getMarkerCurrencies,
  parseCalendarDate,
  parsePrice,
  PRICE_ERROR_MESSAGES,
  type DateOrder,
  type DecimalSeparator,
} from '@worthrobe/valuation';
import { getCellText } from './cell-text';
import { resolveHeaderCurrency } from './header-currency';
import type { ColumnMapping, ImportField } from './import-fields';
import type { CsvRow } from './row-parsing';

const GIFT_PATTERN = /^(gift(ed)?|free)$/i;
const SHORTENED_NUMBER_PATTERN = /^\d[.,]\d+e\+\d+$/i;

export interface ReaderContext {
  headers: readonly string[];
  mapping: ColumnMapping;
  dateOrder: DateOrder | undefined;
  decimalSeparator: DecimalSeparator | undefined;
  today: string;
}

export interface AmbiguousDate {
  text: string;
  dates: Record<DateOrder, string>;
}

export interface Amount {
  cents: number;
  currency: string;
}

/** Reads the typed values of one row. A cell that cannot be read gives null and records an error. */
export class CellReader {
  readonly errorMessages = new Map<ImportField, string>();
  ambiguousDate: AmbiguousDate | null = null;
  private readonly row: CsvRow;
  private readonly context: ReaderContext;

  constructor(row: CsvRow, context: ReaderContext) {
    this.row = row;
    this.context = context;
  }

  /** Keeps the first error of a field, which names the original cause. */
  rejectCell(field: ImportField, message: string): null {
    if (!this.errorMessages.has(field)) this.errorMessages.set(field, message);
    return null;
  }

  readText(field: ImportField): string | null {
    const columnIndex = this.context.mapping[field];
    return columnIndex === undefined ? null : getCellText(this.row.cells[columnIndex]) || null;
  }

  readIdentifier(field: ImportField): string | null {
    const text = this.readText(field);
    if (text === null || !SHORTENED_NUMBER_PATTERN.test(text)) return text;
    return this.rejectCell(
      field,
      'The spreadsheet shortened this number. Format the column as text.',
    );
  }

  /** The currency that the column's header names, for a cell that has a value. */
  getColumnCurrency(field: ImportField, defaultCurrency: string): string {
    if (this.readText(field) === null) return defaultCurrency;
    const { headers, mapping } = this.context;
    return resolveHeaderCurrency(headers[mapping[field] ?? -1] ?? '', defaultCurrency);
  }

  /** A symbol such as "$" or "kr" means `defaultCurrency` when it can. */
  readCurrency(field: ImportField, defaultCurrency: string): string | null {
    const text = this.readText(field);
    if (text === null) return null;
    const codes = getMarkerCurrencies(text);
    const code = codes.includes(defaultCurrency) ? defaultCurrency : codes[0];
    return code ?? this.rejectCell(field, 'Use a currency code such as USD or EUR.');
  }

  /** `statedCurrency` comes from another cell of the row, and the amount must agree with it. */
  readAmount(
    field: ImportField,
    statedCurrency: string | null,
    fileCurrency: string,
  ): Amount | null {
    const text = this.readText(field);
    const defaultCurrency = statedCurrency ?? fileCurrency;
    if (text === null) return null;
    if (GIFT_PATTERN.test(text)) return { cents: 0, currency: defaultCurrency };

    let result = parsePrice(text, { defaultCurrency });
    if (result.status === 'ambiguous') {
      result = parsePrice(text, {
        defaultCurrency,
        decimalSeparator: this.context.decimalSeparator,
      });
    }
    if (result.status !== 'parsed')
      return this.rejectCell(field, PRICE_ERROR_MESSAGES[result.status]);
    if (statedCurrency !== null && result.currency !== statedCurrency) {
      return this.rejectCell(
        field,
        `This amount is in ${result.currency}, but the row says ${statedCurrency}.`,
      );
    }
    return result;
  }

  readDate(field: ImportField): string | null {
    const text = this.readText(field);
    if (text === null) return null;

    const result = parseCalendarDate(text, this.context.dateOrder);
    if (result.status === 'invalid')
      return this.rejectCell(field, 'Write the date like 2024-03-31.');
    if (result.status === 'ambiguous') {
      this.ambiguousDate ??= { text, dates: result.dates };
      return null;
    }
    return result.date > this.context.today
      ? this.rejectCell(field, 'This date is in the future.')
      : result.date;
  }
}
