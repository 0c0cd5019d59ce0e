import { formatCount } from '@worthrobe/valuation';
import { LIMITS } from '@worthrobe/contract';

/** In the user's words: each names the cause and the remedy. */
const FILE_ERROR_MESSAGES = {
  too_large: 'This file is larger than 10 MB. Split it and import each part.',
  too_many_rows: `This file has more than ${formatCount(LIMITS.maxImportRowCount, 'piece')}. Split it and import each part.`,
  too_many_columns: 'This file has more than 200 columns. Remove the ones you do not need.',
  undecodable:
    'This file is not UTF-8 text. In Excel, choose Save As and "CSV UTF-8"; in Numbers or Google Sheets, export as CSV.',
  unclosed_quote: 'A quotation mark opens and never closes. Close or remove it.',
  empty: 'This file has no rows to import.',
  not_a_table:
    'This file is not a table with one piece on each row. Copy your pieces into the template, then import that.',
} as const;

export type FileErrorCode = keyof typeof FILE_ERROR_MESSAGES;

/** The whole file is unusable, as opposed to one of its rows. */
export class CsvFileError extends Error {
  readonly errorCode: FileErrorCode;
  readonly rowNumber: number | null;
  readonly userMessage: string;

  constructor(errorCode: FileErrorCode, rowNumber: number | null = null) {
    super(`CSV file rejected: errorCode ${errorCode}, rowNumber ${rowNumber}`);
    this.errorCode = errorCode;
    this.rowNumber = rowNumber;
    this.userMessage = `${rowNumber === null ? '' : `Row ${rowNumber}: `}${FILE_ERROR_MESSAGES[errorCode]}`;
  }
}
