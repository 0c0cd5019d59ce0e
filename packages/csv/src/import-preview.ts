import { LIMITS, type ImportedPiece } from '@worthrobe/contract';
import { CellReader, type AmbiguousDate, type ReaderContext } from './cell-reader';
import {
  collectConventionEvidence,
  getProvenValue,
  type ConventionEvidence,
} from './file-conventions';
import { CsvFileError } from './file-error';
import { IMPORT_FIELDS, type ImportField } from './import-fields';
import type { ImportOptions } from './import-options';
import type { ImportTable } from './import-table';
import type { CsvRow, YieldControl } from './row-parsing';
import { readPiece, readQuantity } from './row-to-piece';

const ROWS_PER_CHUNK = 100;

export interface ValidRow {
  rowNumber: number;
  piece: ImportedPiece;
  quantity: number;
}

export interface RowError {
  rowNumber: number;
  /** The column's header in the file; null when the error is about the whole row. */
  column: string | null;
  value: string;
  message: string;
}

export interface FailedRow extends CsvRow {
  errors: RowError[];
}

/** Rows with such a date are neither valid nor failed until the user chooses the order. */
export interface DateAmbiguity extends AmbiguousDate {
  rowNumber: number;
  rowCount: number;
}

export interface ImportPreview {
  validRows: ValidRow[];
  pieceCount: number;
  failedRows: FailedRow[];
  dateAmbiguity: DateAmbiguity | null;
}

async function forEachRow(
  table: ImportTable,
  yieldControl: YieldControl,
  visitRow: (row: CsvRow) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < table.rows.length; startIndex += ROWS_PER_CHUNK) {
    table.rows.slice(startIndex, startIndex + ROWS_PER_CHUNK).forEach(visitRow);
    await yieldControl();
  }
}

function listRowErrors(
  table: ImportTable,
  row: CsvRow,
  reader: CellReader,
  options: ImportOptions,
): RowError[] {
  const { rowNumber, cells } = row;
  if (cells.length > table.headers.length) {
    const message =
      'This row has more cells than the header. Put quotes around text or prices with a comma.';
    return [{ rowNumber, column: null, value: cells[table.headers.length] ?? '', message }];
  }
  const getColumnName = (field: ImportField): string =>
    table.headers[options.mapping[field] ?? -1] || IMPORT_FIELDS[field].label;
  return [...reader.errorMessages].map(([field, message]) => ({
    rowNumber,
    column: getColumnName(field),
    value: reader.readText(field) ?? '',
    message,
  }));
}

/** Turns the table into pieces and errors. Rejects with a CsvFileError past the piece limit. */
export async function buildImportPreview(
  table: ImportTable,
  options: ImportOptions,
  today: string,
  yieldControl: YieldControl,
): Promise<ImportPreview> {
  const evidence: ConventionEvidence = { dateOrders: new Set(), decimalSeparators: new Set() };
  await forEachRow(table, yieldControl, (row) =>
    collectConventionEvidence(row, options.mapping, evidence),
  );
  const context: ReaderContext = {
    headers: table.headers,
    mapping: options.mapping,
    dateOrder: options.dateOrder ?? getProvenValue(evidence.dateOrders),
    decimalSeparator: getProvenValue(evidence.decimalSeparators),
    today,
  };

  const preview: ImportPreview = {
    validRows: [],
    pieceCount: 0,
    failedRows: [],
    dateAmbiguity: null,
  };
  await forEachRow(table, yieldControl, (row) => {
    const reader = new CellReader(row, context);
    const piece = readPiece(reader, options);
    const quantity = readQuantity(reader);
    const errors = listRowErrors(table, row, reader, options);

    if (reader.ambiguousDate !== null) {
      preview.dateAmbiguity ??= { ...reader.ambiguousDate, rowNumber: row.rowNumber, rowCount: 0 };
      preview.dateAmbiguity.rowCount += 1;
    } else if (piece === null || quantity === null || errors.length > 0) {
      preview.failedRows.push({ ...row, errors });
    } else {
      preview.validRows.push({ rowNumber: row.rowNumber, piece, quantity });
      preview.pieceCount += quantity;
    }
  });

  if (preview.pieceCount > LIMITS.maxImportRowCount) throw new CsvFileError('too_many_rows');
  return preview;
}

/** One piece for each unit: two pairs are two pieces. */
export function listImportedPieces(validRows: readonly ValidRow[]): ImportedPiece[] {
  return validRows.flatMap(({ piece, quantity }) => new Array<ImportedPiece>(quantity).fill(piece));
}
