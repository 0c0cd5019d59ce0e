import { endpoints, isMemberOnlyCard, type ShareCard } from '@worthrobe/contract';
import { defineRoute, type RouteContext } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import { getFirstRow } from '../../infrastructure/database';
import type { RateLimit } from '../../infrastructure/rate-limiter';
import { getOwnedCloset } from '../closets/queries';
import { assertMember } from '../membership/access';
import { getOwnedPiece } from '../pieces/queries';
import { shareCards } from './tables';

const RATE_LIMIT: RateLimit = { name: 'share_card', maxCount: 100, windowSeconds: 3600 };

async function createShareCard({
  dependencies: { database, clock },
  user,
  body,
}: RouteContext<typeof endpoints.createShareCard>): Promise<ShareCard> {
  const getOwnedTarget = body.scope === 'piece' ? getOwnedPiece : getOwnedCloset;
  await getOwnedTarget(database, user.id, body.targetId);
  if (isMemberOnlyCard(body)) assertMember(user);

  const values = { ...body, ownerId: user.id, createdAt: clock.now() };
  const row = getFirstRow(await database.insert(shareCards).values(values).returning());
  return { ...body, id: row.id, createdAt: row.createdAt.toISOString() };
}

export const shareCardsModule: ServerModule = {
  routes: [defineRoute(endpoints.createShareCard, createShareCard, { rateLimit: RATE_LIMIT })],
};
