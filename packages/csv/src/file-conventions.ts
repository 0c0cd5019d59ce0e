import { parseCalendarDate, type DateOrder, type DecimalSeparator } from '@worthrobe/valuation';
import type { ColumnMapping, ImportField } from './import-fields';
import type { CsvRow } from './row-parsing';

/** What the unambiguous cells of a file prove about its ambiguous ones. */
export interface ConventionEvidence {
  dateOrders: Set<DateOrder>;
  decimalSeparators: Set<DecimalSeparator>;
}

const DATE_FIELDS: readonly ImportField[] = ['date', 'saleDate'];
const AMOUNT_FIELDS: readonly ImportField[] = ['price', 'salePrice', 'saleFees'];

export function collectConventionEvidence(
  row: CsvRow,
  mapping: ColumnMapping,
  evidence: ConventionEvidence,
): void {
  for (const field of DATE_FIELDS) {
    const cell = row.cells[mapping[field] ?? -1];
    const result = cell ? parseCalendarDate(cell) : null;
    if (result?.status === 'parsed' && result.order !== null) evidence.dateOrders.add(result.order);
  }
  for (const field of AMOUNT_FIELDS) {
    const separator = /\d([.,])\d\d?(?![\d.,])/.exec(row.cells[mapping[field] ?? -1] ?? '')?.[1];
    if (separator === '.' || separator === ',') evidence.decimalSeparators.add(separator);
  }
}

/** Undefined when the file proves no convention, or both. */
export function getProvenValue<Value>(values: ReadonlySet<Value>): Value | undefined {
  return values.size === 1 ? [...values][0] : undefined;
}
