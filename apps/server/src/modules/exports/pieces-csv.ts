import { formatExportHeader, formatExportRows } from '@worthrobe/csv';
import type { Database } from '../../infrastructure/database';
import { iteratePiecePages, type ExportScope } from './export-scope';

const PAGE_SIZE = 1000;

export async function* generatePiecesCsv(
  database: Database,
  { closets }: ExportScope,
): AsyncGenerator<Buffer> {
  yield Buffer.from(formatExportHeader());
  for (const closet of closets) {
    for await (const page of iteratePiecePages(database, closet.id, PAGE_SIZE)) {
      yield Buffer.from(
        formatExportRows(page.map((piece) => ({ ...piece, closetName: closet.name }))),
      );
    }
  }
}
