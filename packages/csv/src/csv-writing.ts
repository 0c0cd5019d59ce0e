import Papa from 'papaparse';
import { escapeCellText, unescapeCellText } from './cell-text';
import { findMappedField, IMPORT_FIELDS, type ColumnMapping } from './import-fields';
import type { FailedRow } from './import-preview';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\ufeff';

/** Cells are written as given: pass the user's text through escapeCellText first. */
export function formatCsvRows(rows: string[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows)}\r\n`;
}

const TEMPLATE_HEADERS = [
  'name',
  'brand',
  'category',
  'size',
  'condition',
  'price',
  'date',
  'url',
  'currency',
  'model',
  'colorway',
  'style code',
  'quantity',
  'serial',
  'notes',
];

export function formatTemplateCsv(): string {
  return BYTE_ORDER_MARK + formatCsvRows([TEMPLATE_HEADERS]);
}

/** The failed rows as they were, with their errors in a first column that the importer ignores. */
export function formatFailedRowsCsv(
  fileHeaders: readonly string[],
  mapping: ColumnMapping,
  failedRows: readonly FailedRow[],
): string {
  const headers = fileHeaders.map((header, columnIndex) => {
    const field = findMappedField(mapping, columnIndex);
    return header === '' && field !== undefined ? IMPORT_FIELDS[field].label : header;
  });
  const rows = failedRows.map(({ cells, errors }) => [
    errors
      .map(({ column, message }) => (column === null ? message : `${column}: ${message}`))
      .join(' '),
    ...cells,
  ]);
  const escapedRows = [['what to fix', ...headers], ...rows].map((cells) =>
    cells.map((cell) => escapeCellText(unescapeCellText(cell))),
  );
  return BYTE_ORDER_MARK + formatCsvRows(escapedRows);
}
