import { endpoints } from '@worthrobe/contract';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import { createPhotoResponse } from '../media/service';
import { defineWriteRoute } from '../users/write-route';
import { listFeedPieces } from './feed';
import { getVisiblePhoto } from './photo-access';
import { getPublicCloset, listPublicPieces } from './public-closets';
import { blockCollector, deleteBlock, listBlocks, reportCloset } from './reports-and-blocks';
import { saveToWishlist } from './saved-copies';

const BROWSING_RATE_LIMIT = { name: 'discover_requests', maxCount: 240, windowSeconds: 60 };
const REPORT_RATE_LIMIT = { name: 'reports', maxCount: 20, windowSeconds: 60 * 60 };
const BLOCK_RATE_LIMIT = { name: 'blocks', maxCount: 100, windowSeconds: 24 * 60 * 60 };

export const discoverModule: ServerModule = {
  routes: [
    defineRoute(
      endpoints.listFeedPieces,
      ({ dependencies, user, query }) => listFeedPieces(dependencies.database, user, query),
      { rateLimit: BROWSING_RATE_LIMIT },
    ),
    defineRoute(
      endpoints.getPublicCloset,
      ({ dependencies, user, params }) =>
        getPublicCloset(dependencies.database, user, params.closetId),
      { rateLimit: BROWSING_RATE_LIMIT },
    ),
    defineRoute(endpoints.listPublicPieces, ({ dependencies, user, params, query }) =>
      listPublicPieces(dependencies.database, user, { ...params, ...query }),
    ),
    // Here and not in media, because a public closet decides who else may see a photo.
    defineRoute(endpoints.getPhoto, async ({ dependencies, user, params }) => {
      const photo = await getVisiblePhoto(dependencies.database, user, params.photoKey);
      return createPhotoResponse(dependencies, photo, params.variant);
    }),
    defineWriteRoute(endpoints.saveToWishlist, ({ write, params, body }) =>
      saveToWishlist(write, params.pieceId, body.closetId),
    ),
    defineRoute(
      endpoints.reportCloset,
      async ({ dependencies, user, params, body }) => {
        await reportCloset(dependencies, user, { ...params, ...body });
        return {};
      },
      { rateLimit: REPORT_RATE_LIMIT },
    ),
    defineRoute(
      endpoints.blockCollector,
      async ({ dependencies, user, body }) => {
        await blockCollector(dependencies, user, body.closetId);
        return {};
      },
      { rateLimit: BLOCK_RATE_LIMIT },
    ),
    defineRoute(endpoints.listBlocks, async ({ dependencies, user }) => ({
      blocks: await listBlocks(dependencies.database, user.id),
    })),
    defineRoute(endpoints.unblockCollector, async ({ dependencies, user, params }) => {
      await deleteBlock(dependencies.database, user.id, params.blockId);
      return {};
    }),
  ],
};
