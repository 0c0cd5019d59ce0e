import { LIMITS } from '@worthrobe/contract';
import Papa, { type Parser, type ParseResult } from 'papaparse';
import { CsvFileError } from './file-error';
import { isKnownHeader } from './import-fields';
import { detectDelimiter, isEmptyRow, MAX_HEADER_ROW_COUNT } from './table-layout';

const CHUNK_LENGTH = 65_536;
const MAX_COLUMN_COUNT = 200;
const MAX_ROW_COUNT = LIMITS.maxImportRowCount + MAX_HEADER_ROW_COUNT;

/** A UTF-8 decoder leaves these in text that had another encoding, or was not text. */
const UNDECODABLE_PATTERN = /[\0\ufffd]/;

/** Awaited between chunks of work, so that the phone can render and handle touches. */
export type YieldControl = () => Promise<void>;

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, empty rows included. */
  rowNumber: number;
  /** Without the empty cells at the end of the row. */
  cells: string[];
  /** With them. */
  cellCount: number;
}

function trimCells(cells: string[]): string[] {
  const trimmed = cells.map((cell) => cell.trim());
  while (trimmed[trimmed.length - 1] === '') trimmed.pop();
  return trimmed;
}

function findLimitError(rows: readonly CsvRow[], newRows: readonly CsvRow[]): CsvFileError | null {
  if (rows.length > MAX_ROW_COUNT) return new CsvFileError('too_many_rows');
  const wideRow = newRows.find((row) => row.cells.length > MAX_COLUMN_COUNT);
  return wideRow ? new CsvFileError('too_many_columns', wideRow.rowNumber) : null;
}

/** The file's non-empty rows. Rejects with a CsvFileError. */
export async function parseRows(fileText: string, yieldControl: YieldControl): Promise<CsvRow[]> {
  if (fileText.length > LIMITS.maxImportSizeBytes) throw new CsvFileError('too_large');
  if (UNDECODABLE_PATTERN.test(fileText)) throw new CsvFileError('undecodable');

  const text = fileText.replace(/\r\n?/g, '\n').replace(/\u00a0/g, ' ');
  const rows: CsvRow[] = [];
  let parsedRowCount = 0;

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: detectDelimiter(text, isKnownHeader),
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: ({ data, errors }: ParseResult<string[]>, parser: Parser) => {
        const newRows = data.flatMap((cells, index) =>
          isEmptyRow(cells)
            ? []
            : {
                rowNumber: parsedRowCount + index + 1,
                cells: trimCells(cells),
                cellCount: cells.length,
              },
        );
        rows.push(...newRows);

        // A row that continues in the next chunk is not in `data` yet, and neither are its errors final.
        const quoteError = errors.find(({ row = 0 }) => row < data.length);
        const error = quoteError
          ? new CsvFileError('unclosed_quote', parsedRowCount + (quoteError.row ?? 0) + 1)
          : findLimitError(rows, newRows);
        parsedRowCount += data.length;

        if (error) {
          reject(error);
          parser.abort();
        } else {
          parser.pause();
          yieldControl().then(() => parser.resume(), reject);
        }
      },
      complete: () => resolve(rows),
    });
  });
}
