import type { Piece } from '@worthrobe/contract';
import { computeEstimateTotals, formatDate } from '@worthrobe/valuation';
import { and, eq, inArray } from 'drizzle-orm';
import type { Dependencies } from '../../infrastructure/dependencies';
import { listSourcesOfPieces } from '../evidence/source-queries';
import { findPhoto } from '../media/queries';
import { readPhotoBytes } from '../media/service';
import { pieces } from '../pieces/tables';
import { getCalendarDateInTimeZone } from '../users/time-zones';
import { iteratePiecePages, type ExportScope } from './export-scope';
import { createReportDocument, type ReportDocument } from './report-document';
import { buildReportEntry } from './report-entry';
import { drawClosetHeading, drawEntry, drawSummary } from './report-sections';

/** Small, because drawing a page of pieces blocks the event loop. */
const PAGE_SIZE = 20;

const isOwned = eq(pieces.list, 'owned');

/** A saved copy can name another collector's photo, which proves nothing about this piece. */
async function readOwnThumbnail(
  dependencies: Dependencies,
  ownerId: string,
  piece: Piece,
): Promise<Uint8Array | null> {
  for (const photoKey of piece.photoKeys) {
    const photo = await findPhoto(dependencies.database, photoKey);
    if (photo?.ownerId === ownerId) return readPhotoBytes(dependencies, photo, 'thumbnail');
  }
  return null;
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
  for (const piece of page) {
    const entry = buildReportEntry(
      piece,
      sources.filter((source) => source.pieceId === piece.id),
      today,
    );
    drawEntry(document, entry, await readOwnThumbnail(dependencies, ownerId, piece));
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
