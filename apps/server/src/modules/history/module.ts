import { endpoints } from '@worthrobe/contract';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import { getOwnedCloset } from '../closets/queries';
import { getOwnedPiece } from '../pieces/queries';
import { getCalendarDateInTimeZone } from '../users/time-zones';
import { getClosetHistory, listPieceValues } from './queries';

export const historyModule: ServerModule = {
  routes: [
    defineRoute(endpoints.getClosetHistory, async ({ dependencies, user, params }) => {
      const { database, clock } = dependencies;
      const closet = await getOwnedCloset(database, user.id, params.closetId);
      const today = getCalendarDateInTimeZone(clock.now(), user.timeZone);
      return getClosetHistory(database, closet.id, today);
    }),
    defineRoute(endpoints.getPieceHistory, async ({ dependencies: { database }, user, params }) => {
      const values = await listPieceValues(database, user.id, params.pieceId);
      // Values prove that the piece is the caller's; without any, it may not exist.
      if (values.length === 0) await getOwnedPiece(database, user.id, params.pieceId);
      return { values };
    }),
  ],
};
