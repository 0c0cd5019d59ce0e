import type { Category, Condition } from '@worthrobe/contract';
import { parseCategory, type DateOrder } from '@worthrobe/valuation';
import { suggestColumnMapping } from './column-mapping';
import { resolveHeaderCurrency } from './header-currency';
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

export function suggestImportOptions(table: ImportTable): ImportOptions {
  const mapping = suggestColumnMapping(table);
  // A name or first header such as "Shoe Name" or "watch_id" says what the whole file holds.
  const subjectHeader = table.headers[mapping.name ?? 0] ?? '';
  const headerCategory = mapping.category === undefined ? parseCategory(subjectHeader) : null;
  return {
    mapping,
    category: headerCategory,
    condition: null,
    currency: resolveHeaderCurrency(table.headers[mapping.price ?? -1] ?? '', 'USD'),
    dateOrder: null,
  };
}
