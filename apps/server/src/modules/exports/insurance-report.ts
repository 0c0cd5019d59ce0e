import { setImmediate } from 'node:timers/promises';
import type { Piece } from '@worthrobe/contract';
import { computeEstimateTotals, formatDate } from '@worthrobe/valuation';
import { and, eq, inArray } from 'drizzle-orm';
import type { Dependencies } from '../../infrastructure/dependencies';
import { listSourcesOfPieces } from '../evidence/source-queries';
import { listOwnedPhotoKeys } from '../media/queries';
import { readPhotoBytes } from '../media/service';
import { pieces } from '../pieces/tables';
import { getCalendarDateInTimeZone } from '../users/time-zones';
import { iteratePiecePages, type ExportScope } from './export-scope';
import { createReportDocument, type ReportDocument } from './report-document';
import { buildReportEntry } from './report-entry';
import { drawClosetHeading, drawEntry, drawSummary } from './report-sections';

/** The thumbnails of one page of pieces are in memory together. */
const PAGE_SIZE = 50;

const isOwned = eq(pieces.list, 'owned');

/** A saved copy can name another collector's photo, which proves nothing about this piece. */
async function readOwnThumbnails(
  dependencies: Dependencies,
  ownerId: string,
  page: Piece[],
): Promise<(Uint8Array | null)[]> {
  const photoKeys = page.flatMap((piece) => piece.photoKeys);
  const ownKeys = await listOwnedPhotoKeys(dependencies.database, ownerId, photoKeys);
  return Promise.all(
    page.map(async (piece) => {
      const key = piece.photoKeys.find((photoKey) => ownKeys.includes(photoKey));
      return key === undefined ? null : readPhotoBytes(dependencies, { key, ownerId }, 'thumbnail');
    }),
  );
}

async function drawPieces(
  dependencies: Dependencies,
  document: ReportDocument,
  ownerId: string,
  page: Piece[],
  today: string,
): Promise<void> {
  const sources = await listSourcesOfPieces(
    dependencies.database,
    page.map((piece) => piece.id),
  );
  const thumbnails = await readOwnThumbnails(dependencies, ownerId, page);
  for (const [index, piece] of page.entries()) {
    const entry = buildReportEntry(
      piece,
      sources.filter((source) => source.pieceId === piece.id),
      today,
    );
    drawEntry(document, entry, thumbnails[index] ?? null);
    // Drawing is synchronous, so other requests run between pieces.
    await setImmediate();
  }
}

/** Yields the PDF as it is drawn, so that memory does not grow with the number of photos. */
export async function* generateInsuranceReport(
  dependencies: Dependencies,
  { user, closets }: ExportScope,
): AsyncGenerator<Buffer> {
  const { database, clock } = dependencies;
  const today = getCalendarDateInTimeZone(clock.now(), user.timeZone);
  const ownedPieces = await database
    .select({ closetId: pieces.closetId, list: pieces.list, estimate: pieces.estimate })
    .from(pieces)
    .where(
      and(
        inArray(
          pieces.closetId,
          closets.map((closet) => closet.id),
        ),
        isOwned,
      ),
    );
  const usedClosetIds = new Set(ownedPieces.map((piece) => piece.closetId));

  const document = createReportDocument(
    `Worthrobe · ${formatDate(today)} · Estimates, not an appraisal`,
  );
  drawSummary(
    document,
    `${user.displayName} · ${user.email}`,
    today,
    computeEstimateTotals(ownedPieces),
  );

  for (const closet of closets.filter(({ id }) => usedClosetIds.has(id))) {
    drawClosetHeading(document, closet.name);
    for await (const page of iteratePiecePages(database, closet.id, PAGE_SIZE, isOwned)) {
      await drawPieces(dependencies, document, user.id, page, today);
      const drawnBytes = document.read() as Buffer | null;
      if (drawnBytes !== null) yield drawnBytes;
    }
  }
  document.end();
  yield* document as AsyncIterable<Buffer>;
}
