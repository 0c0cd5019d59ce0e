import { parseCondition, SELECTABLE_CURRENCIES } from '@worthrobe/valuation';
import {
  IMPORT_FIELD_NAMES,
  listFieldHeaders,
  type ColumnMapping,
  type ImportField,
} from './import-fields';
import { findNameColumn, type ImportTable } from './import-table';
import type { CsvRow } from './row-parsing';
import { normalizeHeader } from './table-layout';

const SAMPLE_ROW_COUNT = 200;
const CURRENCY_SUFFIX_PATTERN = new RegExp(`[ _](in )?(${SELECTABLE_CURRENCIES.join('|')})$`, 'i');

/** "stockx_size" is a size. Prices and dates are not here: "lowest_price" is not what was paid. */
const PREFIXABLE_HEADERS: readonly (readonly [ImportField, RegExp])[] = [
  ['name', /(shoe|sneaker|product|item)name$/],
  ['size', /size$/],
  ['styleCode', /sku$/],
  ['url', /^(?!.*(image|photo|picture|img)).*url$/],
];

/** How to recognize a column that has no header. */
const VALUE_PREDICATES: readonly (readonly [ImportField, (values: string[]) => boolean])[] = [
  ['url', (values) => values.every((value) => /^https?:\/\//i.test(value))],
  [
    'condition',
    (values) => values.every((value) => value.length < 25 && parseCondition(value) !== null),
  ],
  [
    'size',
    (values) =>
      values.every((value) => /^\d\d?(\.5)?[mwyc]?$/i.test(value)) &&
      values.some((value) => /\D/.test(value)),
  ],
];

function listColumnValues(rows: readonly CsvRow[], columnIndex: number): string[] {
  return rows.map((row) => row.cells[columnIndex] ?? '').filter(Boolean);
}

/** The mapping that the preview starts from. Each column serves at most one field. */
export function suggestColumnMapping(table: ImportTable): ColumnMapping {
  const headers = table.headers.map((header) =>
    normalizeHeader(header.replace(CURRENCY_SUFFIX_PATTERN, '')),
  );
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const mapping: ColumnMapping = {};

  const listFreeColumns = (): number[] =>
    [...headers.keys()].filter((columnIndex) => !Object.values(mapping).includes(columnIndex));
  const assignColumn = (field: ImportField, isMatch: (columnIndex: number) => boolean): void => {
    if (mapping[field] !== undefined) return;
    const columnIndex = listFreeColumns().find(isMatch);
    if (columnIndex !== undefined) mapping[field] = columnIndex;
  };

  for (const [field, isMatch] of VALUE_PREDICATES) {
    assignColumn(field, (columnIndex) => {
      const values = listColumnValues(sampleRows, columnIndex);
      return headers[columnIndex] === '' && values.length > 0 && isMatch(values);
    });
  }
  for (const field of IMPORT_FIELD_NAMES) {
    for (const header of listFieldHeaders(field)) {
      // Beside a model column, a description is a note and not the name.
      if (field === 'name' && header === 'description' && headers.includes('model')) continue;
      assignColumn(field, (columnIndex) => headers[columnIndex] === header);
    }
  }
  for (const [field, pattern] of PREFIXABLE_HEADERS) {
    assignColumn(field, (columnIndex) => pattern.test(headers[columnIndex] ?? ''));
  }
  if (mapping.model === undefined) {
    const nameColumn = findNameColumn(sampleRows, listFreeColumns());
    assignColumn('name', (columnIndex) => columnIndex === nameColumn);
  }

  // With no sale date, "Sale price" is usually what a reseller asks, not a completed sale.
  if (mapping.saleDate === undefined) delete mapping.salePrice;
  return mapping;
}
