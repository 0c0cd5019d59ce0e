import { LIMITS } from '@worthrobe/contract';
import { TOTAL_LABEL_PATTERN } from './cell-text';
import { CsvFileError } from './file-error';
import { isKnownHeader, listFieldHeaders } from './import-fields';
import { parseRows, type CsvRow, type YieldControl } from './row-parsing';
import { countKnownHeaders, findHeaderRowIndex, normalizeHeader } from './table-layout';

const MIN_NAME_COLUMN_FILL_RATIO = 0.7;
const NAME_HEADERS = new Set([...listFieldHeaders('name'), ...listFieldHeaders('model')]);

export interface ImportTable {
  /** One entry a column; "" where the file gives the column no header. */
  headers: string[];
  rows: CsvRow[];
}

function hasNameHeader(cells: readonly string[]): boolean {
  return cells.some((cell) => NAME_HEADERS.has(normalizeHeader(cell)));
}

/** One known word is too little: in a file with no header it can be a value, such as "Sneakers". */
function isHeaderRow(cells: readonly string[]): boolean {
  const knownCount = countKnownHeaders(cells, isKnownHeader);
  const hasNumericCell = cells.some((cell) => /^\W?\d[\d.,/-]*$/.test(cell));
  return knownCount >= 3 || (knownCount >= 1 && !hasNumericCell);
}

function isTotalRow({ cells }: CsvRow): boolean {
  return TOTAL_LABEL_PATTERN.test(cells.find((cell) => cell !== '') ?? '');
}

function countColumns(rows: readonly CsvRow[]): number {
  return rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
}

/** Of the columns where most rows hold words, the one with the most distinct values. */
export function findNameColumn(
  rows: readonly CsvRow[],
  columnIndexes: number[],
): number | undefined {
  const columns = columnIndexes
    .map((columnIndex) => ({
      columnIndex,
      names: rows
        .map((row) => row.cells[columnIndex] ?? '')
        .filter((cell) => /[^\d\s.,/$€£-]{3}/.test(cell) && !/^https?:/i.test(cell)),
    }))
    .filter(({ names }) => names.length >= rows.length * MIN_NAME_COLUMN_FILL_RATIO)
    .map(({ columnIndex, names }) => ({ columnIndex, distinctCount: new Set(names).size }));
  columns.sort((left, right) => right.distinctCount - left.distinctCount);
  return columns[0]?.columnIndex;
}

/** With no header, the table starts at the first row that fills at least two cells. */
function buildHeaderlessTable(rows: CsvRow[]): ImportTable {
  const firstIndex = rows.findIndex((row) => row.cells.filter(Boolean).length > 1);
  return {
    headers: new Array<string>(countColumns(rows)).fill(''),
    rows: rows.slice(Math.max(firstIndex, 0)),
  };
}

function buildTable(rows: CsvRow[]): ImportTable {
  const headerIndex = findHeaderRowIndex(
    rows.map((row) => row.cells),
    isKnownHeader,
  );
  const headerRow = rows[headerIndex];
  if (headerRow === undefined || !isHeaderRow(headerRow.cells)) return buildHeaderlessTable(rows);

  const columnCount = Math.min(headerRow.cellCount, countColumns(rows));
  const headers = Array.from({ length: columnCount }, (_, index) => headerRow.cells[index] ?? '');
  const isRepeatedHeader = ({ cells }: CsvRow): boolean =>
    headerRow.cells.every((header, index) => header === cells[index]);
  return { headers, rows: rows.slice(headerIndex + 1).filter((row) => !isRepeatedHeader(row)) };
}

/** Finds the table of pieces in a file's text. Rejects with a CsvFileError. */
export async function parseImportTable(
  fileText: string,
  yieldControl: YieldControl,
): Promise<ImportTable> {
  const fileRows = await parseRows(fileText, yieldControl);
  const { headers, rows } = buildTable(fileRows.filter((row) => !isTotalRow(row)));

  if (rows.length === 0) throw new CsvFileError('empty');
  if (rows.length > LIMITS.maxImportRowCount) throw new CsvFileError('too_many_rows');
  if (!hasNameHeader(headers) && findNameColumn(rows, [...headers.keys()]) === undefined) {
    throw new CsvFileError('not_a_table');
  }
  return { headers, rows };
}
