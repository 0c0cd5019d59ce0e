import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { detectDelimiter, isEmptyRow, MAX_HEADER_ROW_COUNT, normalizeHeader } from '@worthrobe/csv';
import { decodeBuffer, DecodeStream } from 'encoding-sniffer';
import Papa from 'papaparse';

const COLUMNS = [
  'title',
  'brand',
  'model',
  'colorway',
  'code',
  'barcode',
  'category',
  'size',
  'condition',
  'price',
  'currency',
  'type',
  'date',
  'url',
] as const;
const REQUIRED_COLUMNS: readonly Column[] = ['title', 'price', 'type'];

export type Column = (typeof COLUMNS)[number];

export interface ListingRecord {
  /** As a spreadsheet numbers it: the file's first row is 1. */
  rowNumber: number;
  cells: Record<Column, string>;
  /** Why the row's cells cannot be assigned to the columns. */
  layoutError: string | null;
}

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const SAMPLE_SIZE_BYTES = 65_536;

function isColumn(header: string): header is Column {
  return COLUMNS.some((column) => column === header);
}

async function openBytes(filePath: string): Promise<Readable> {
  const file = await open(filePath);
  const { buffer } = await file.read(Buffer.alloc(2), 0, 2, 0).finally(() => file.close());
  const bytes = createReadStream(filePath, { highWaterMark: SAMPLE_SIZE_BYTES });
  // An error destroys the last stream of a pipeline, and so reaches its reader.
  return buffer.equals(GZIP_SIGNATURE) ? pipeline(bytes, createGunzip(), () => {}) : bytes;
}

async function readSample(filePath: string): Promise<Buffer> {
  let sample = Buffer.alloc(0);
  for await (const chunk of await openBytes(filePath)) {
    sample = Buffer.concat([sample, chunk as Buffer]);
    if (sample.length >= SAMPLE_SIZE_BYTES) break;
  }
  return sample;
}

/** Every line ends in "\n" afterwards, so that a file can mix line endings. */
async function* normalizeLineEndings(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let endedInCarriageReturn = false;
  for await (const chunk of chunks) {
    const text = endedInCarriageReturn ? chunk.replace(/^\n/, '') : chunk;
    endedInCarriageReturn = chunk.endsWith('\r');
    if (text !== '') yield text.replace(/\r\n?/g, '\n');
  }
}

async function openRows(filePath: string): Promise<AsyncIterable<string[]>> {
  const sample = await readSample(filePath);
  // A byte order mark overrides this default.
  const options = { defaultEncoding: 'utf-8' };
  const delimiter = detectDelimiter(
    decodeBuffer(sample, options).replace(/\r\n?/g, '\n'),
    isColumn,
  );
  const text = pipeline(await openBytes(filePath), new DecodeStream(options), () => {});
  const parser = Papa.parse(Papa.NODE_STREAM_INPUT, { delimiter, newline: '\n' });
  return pipeline(Readable.from(normalizeLineEndings(text)), parser, () => {});
}

function readHeaders(row: readonly string[]): string[] | null {
  const headers = row.map(normalizeHeader);
  if (!REQUIRED_COLUMNS.every((column) => headers.includes(column))) return null;
  const repeatedColumn = headers.find(
    (header, index) => isColumn(header) && headers.indexOf(header) < index,
  );
  if (repeatedColumn !== undefined)
    throw new Error(`The header repeats column "${repeatedColumn}".`);
  return headers;
}

/** Streams the rows under the header of a CSV file, which may be gzipped. */
export async function* readListingRecords(filePath: string): AsyncGenerator<ListingRecord> {
  let headers: string[] | null = null;
  let rowNumber = 0;
  for await (const row of await openRows(filePath)) {
    rowNumber += 1;
    if (headers === null) {
      if (rowNumber > MAX_HEADER_ROW_COUNT) break;
      headers = readHeaders(row);
    } else if (row.at(-1)?.includes('\n') && row.length < headers.length) {
      // The parser has put the rest of the file into one cell.
      throw new Error(`Row ${rowNumber} has an unclosed quote.`);
    } else if (!isEmptyRow(row)) {
      yield toRecord(row, headers, rowNumber);
    }
  }
  if (headers === null) {
    throw new Error(`No header row has the columns ${REQUIRED_COLUMNS.join(', ')}.`);
  }
}

function toRecord(
  row: readonly string[],
  headers: readonly string[],
  rowNumber: number,
): ListingRecord {
  const cells = COLUMNS.map((column) => [column, row[headers.indexOf(column)]?.trim() ?? '']);
  const columnCount = headers.findLastIndex(isColumn) + 1;
  const hasWrongCellCount = row.length < columnCount || !isEmptyRow(row.slice(headers.length));
  return {
    rowNumber,
    cells: Object.fromEntries(cells) as Record<Column, string>,
    layoutError: hasWrongCellCount
      ? `has ${row.length} cells, and the header has ${headers.length}`
      : null,
  };
}
