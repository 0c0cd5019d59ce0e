import type { EndpointResponse, Endpoints, User, ValidatedRequest } from '@worthrobe/contract';
import { toPublicPiece } from '@worthrobe/valuation';
import { and, eq, getTableColumns, notExists, sql, type SQL } from 'drizzle-orm';
import { alias, type AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../../infrastructure/database';
import { closets } from '../closets/tables';
import { isAfterCursor, NEWEST_FIRST, toPage } from '../pieces/pagination';
import { toPiece } from '../pieces/queries';
import { splitSearchWords } from '../pieces/search-words';
import { pieces } from '../pieces/tables';
import { users } from '../users/tables';
import { isClosetVisibleTo, isPieceListed } from './visibility';

export const FEED_PAGE_SIZE = 24;
/** Keeps a bulk import from flooding the feed. The closet's own page lists every piece. */
export const MAX_FEED_PIECES_PER_CLOSET_PER_DAY = 6;

type FeedQuery = ValidatedRequest<Endpoints['listFeedPieces']>['query'];

/** Every search word must begin a word of the piece. */
function matchesQuery(
  table: Record<'list' | 'status' | 'category' | 'searchWords', AnyPgColumn>,
  { search = '', category }: FeedQuery,
): SQL | undefined {
  const prefixQuery = splitSearchWords(search)
    .map((word) => `'${word}':*`)
    .join(' & ');
  return and(
    isPieceListed(table),
    category === undefined ? undefined : eq(table.category, category),
    search === ''
      ? undefined
      : sql`array_to_tsvector(${table.searchWords}) @@ ${prefixQuery}::tsquery`,
  );
}

/** True for the closet's newest matching pieces of each UTC day. */
function isWithinDailyLimit(executor: Executor, query: FeedQuery): SQL {
  const newer = alias(pieces, 'newer');
  return notExists(
    executor
      .select({ id: newer.id })
      .from(newer)
      .where(
        and(
          eq(newer.closetId, pieces.closetId),
          sql`(${newer.createdAt}, ${newer.id}) > (${pieces.createdAt}, ${pieces.id})`,
          sql`${newer.createdAt} < date_trunc('day', ${pieces.createdAt}, 'UTC') + interval '24 hours'`,
          matchesQuery(newer, query),
        ),
      )
      .orderBy(newer.createdAt, newer.id)
      .offset(MAX_FEED_PIECES_PER_CLOSET_PER_DAY - 1),
  );
}

export async function listFeedPieces(
  executor: Executor,
  viewer: User,
  query: FeedQuery,
): Promise<EndpointResponse<Endpoints['listFeedPieces']>> {
  const rows = await executor
    .select({
      ...getTableColumns(pieces),
      showPnlPublic: closets.showPnlPublic,
      ownerDisplayName: users.displayName,
    })
    .from(pieces)
    .innerJoin(closets, eq(closets.id, pieces.closetId))
    .innerJoin(users, eq(users.id, pieces.ownerId))
    .where(
      and(
        isClosetVisibleTo(viewer),
        matchesQuery(pieces, query),
        isAfterCursor(query.cursor),
        isWithinDailyLimit(executor, query),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(FEED_PAGE_SIZE + 1);

  const page = toPage(rows, FEED_PAGE_SIZE);
  return {
    pieces: page.rows.map((row) => ({
      ...toPublicPiece(toPiece(row), row.showPnlPublic),
      ownerDisplayName: row.ownerDisplayName,
    })),
    nextCursor: page.nextCursor,
  };
}
