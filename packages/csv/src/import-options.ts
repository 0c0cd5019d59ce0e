import type { Category, Condition } from '@worthrobe/contract';
import { parseCategory, parsePrice, type DateOrder } from '@worthrobe/valuation';
import { suggestColumnMapping } from './column-mapping';
import type { ColumnMapping } from './import-fields';
import type { ImportTable } from './import-table';

/** What the user can change in the preview. */
export interface ImportOptions {
  mapping: ColumnMapping;
  /** When set, applies to every row whose own cell is empty or not understood. */
  category: Category | null;
  condition: Condition | null;
  /** Applies to amounts with no symbol and no currency cell. */
  currency: string;
  /** The answer to an ambiguity; null until the user gives one. */
  dateOrder: DateOrder | null;
}

export const DEFAULT_CATEGORY: Category = 'other';
export const DEFAULT_CONDITION: Condition = 'good';

/** Finds the currency in a header such as "Price (EUR)", "Cost €" or "price_gbp". */
function findHeaderCurrency(header: string): string | undefined {
  const markers = header.match(/[A-Z]{0,2}[$€£¥]|\b[A-Z]{3}\b/g) ?? [
    header.split('_').pop()?.toUpperCase() ?? '',
  ];
  for (const marker of markers) {
    const result = parsePrice(`1 ${marker}`);
    if (result.status === 'parsed' && result.hasCurrencyMarker) return result.currency;
  }
  return undefined;
}

export function suggestImportOptions(table: ImportTable): ImportOptions {
  const mapping = suggestColumnMapping(table);
  // A name or first header such as "Shoe Name" or "watch_id" says what the whole file holds.
  const subjectHeader = table.headers[mapping.name ?? 0] ?? '';
  const headerCategory = mapping.category === undefined ? parseCategory(subjectHeader) : null;
  return {
    mapping,
    category: headerCategory,
    condition: null,
    currency: findHeaderCurrency(table.headers[mapping.price ?? -1] ?? '') ?? 'USD',
    dateOrder: null,
  };
}
