import { endpoints } from '@worthrobe/contract';
import { eq } from 'drizzle-orm';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import { handleJob, scheduleJob } from '../../infrastructure/job-queue';
import { getOwnedCloset } from '../closets/queries';
import { deleteCloset } from '../closets/service';
import { defineWriteRoute } from '../users/write-route';
import { deleteAbandonedPhotos } from './abandoned-photos';
import { createPiece } from './creation';
import { deletePieces, detachSavedCopies } from './deletion';
import { detachSavedCopiesJob } from './jobs';
import { listPiecePage } from './pagination';
import { getOwnedPiece, getWritablePiece, toPiece } from './queries';
import { deleteSale, saveSale } from './sales';
import { pieces } from './tables';
import { updatePiece } from './update';

const PAGE_SIZE = 100;

export const piecesModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listPieces, async ({ dependencies, user, params, query }) => {
      const closet = await getOwnedCloset(dependencies.database, user.id, params.closetId);
      const page = { cursor: query.cursor, pageSize: PAGE_SIZE };
      return listPiecePage(dependencies.database, eq(pieces.closetId, closet.id), page);
    }),
    defineRoute(endpoints.getPiece, async ({ dependencies, user, params }) =>
      toPiece(await getOwnedPiece(dependencies.database, user.id, params.pieceId)),
    ),
    defineWriteRoute(endpoints.createPiece, ({ write, body }) => createPiece(write, body)),
    defineWriteRoute(endpoints.updatePiece, ({ write, params, body }) =>
      updatePiece(write, params.pieceId, body),
    ),
    defineWriteRoute(endpoints.deletePiece, async ({ write, params }) => {
      const piece = await getWritablePiece(write, params.pieceId);
      await deletePieces(write, eq(pieces.id, piece.id));
      return {};
    }),
    defineWriteRoute(endpoints.saveSale, ({ write, params, body }) =>
      saveSale(write, params.pieceId, body),
    ),
    defineWriteRoute(endpoints.deleteSale, ({ write, params }) =>
      deleteSale(write, params.pieceId),
    ),
    // Here and not in closets, because the closet's pieces need tombstones.
    defineWriteRoute(endpoints.deleteCloset, async ({ write, params }) => {
      const closet = await getOwnedCloset(write.transaction, write.user.id, params.closetId);
      await deletePieces(write, eq(pieces.closetId, closet.id));
      await deleteCloset(write, closet.id);
      return {};
    }),
  ],
  jobs: [
    handleJob(detachSavedCopiesJob, detachSavedCopies),
    scheduleJob('delete_abandoned_photos', '40 3 * * *', deleteAbandonedPhotos),
  ],
};
