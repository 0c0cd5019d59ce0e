import type { EndpointResponse, Endpoints, User, ValidatedRequest } from '@worthrobe/contract';
import { CATEGORY_LABELS, toPublicPiece } from '@worthrobe/valuation';
import { and, count, eq, gte, lt, not, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database';
import { closets } from '../closets/tables';
import { isOlderThan, parsePosition, toPage, type Position } from '../pieces/pagination';
import { toPiece } from '../pieces/queries';
import { splitSearchWords } from '../pieces/search-words';
import { pieces } from '../pieces/tables';
import { GROUP_KEY, selectNewestRows, type FeedRow } from './feed-rows';
import { isPieceMatch, selectMatchingRows } from './feed-search';
import { IS_PIECE_LISTED, isClosetVisibleTo } from './visibility';

const PAGE_SIZE = 24;
/** Keeps a bulk import from flooding the feed. The closet's own page lists every piece. */
export const MAX_FEED_PIECES_PER_CLOSET_PER_DAY = 6;

type FeedEndpoint = Endpoints['listFeedPieces'];
type FeedQuery = ValidatedRequest<FeedEndpoint>['query'];

/** For the groups of the position's day, how many pieces the earlier pages covered. */
async function countCoveredPieces(
  executor: Executor,
  filter: SQL | undefined,
  position: Position | undefined,
): Promise<Map<string, number>> {
  if (position === undefined) return new Map();
  const endOfDay = new Date(new Date(position.createdAt).setUTCHours(24, 0, 0, 0));
  // The index cannot take its lower bound from the negated row comparison.
  const isLaterThatDay = and(
    gte(pieces.createdAt, position.createdAt),
    lt(pieces.createdAt, endOfDay),
  );
  const groups = await executor
    .select({ groupKey: GROUP_KEY, pieceCount: count() })
    .from(pieces)
    .innerJoin(closets, eq(closets.id, pieces.closetId))
    .where(and(filter, not(isOlderThan(position)), isLaterThatDay))
    .groupBy(GROUP_KEY);
  return new Map(groups.map((group) => [group.groupKey, group.pieceCount]));
}

/**
 * Reads batches, and leaves a group out of the next batch once it is full. Ranking in SQL would
 * need a subquery for each row, which is quadratic in the size of an import.
 */
async function collectRows(
  executor: Executor,
  filter: SQL | undefined,
  words: string[] | null,
  start: Position | undefined,
): Promise<FeedRow[]> {
  const isMatch = words ? isPieceMatch(words) : undefined;
  const pieceCountsByGroup = await countCoveredPieces(executor, and(filter, isMatch), start);
  const rows: FeedRow[] = [];
  let position = start;
  let batch: FeedRow[];
  do {
    const fullGroupKeys = [...pieceCountsByGroup]
      .filter(([, pieceCount]) => pieceCount >= MAX_FEED_PIECES_PER_CLOSET_PER_DAY)
      .map(([groupKey]) => groupKey);
    const isGroupOpen = sql`${GROUP_KEY} <> all(${sql.param(fullGroupKeys)}::text[])`;
    const query = { filter: and(filter, isGroupOpen), position, limit: PAGE_SIZE + 1 };
    batch = words
      ? await selectMatchingRows(executor, words, query)
      : await selectNewestRows(executor, query);

    for (const row of batch) {
      const pieceCount = (pieceCountsByGroup.get(row.groupKey) ?? 0) + 1;
      pieceCountsByGroup.set(row.groupKey, pieceCount);
      if (pieceCount <= MAX_FEED_PIECES_PER_CLOSET_PER_DAY) rows.push(row);
    }
    position = batch.at(-1);
  } while (batch.length > PAGE_SIZE && rows.length <= PAGE_SIZE);
  return rows;
}

export async function listFeedPieces(
  executor: Executor,
  viewer: User,
  { search, category, cursor }: FeedQuery,
): Promise<EndpointResponse<FeedEndpoint>> {
  const filter = and(
    isClosetVisibleTo(viewer),
    IS_PIECE_LISTED,
    category ? eq(pieces.category, category) : undefined,
  );
  // The category's label is among a piece's words, which lets the word index find a rare category.
  const text = [search, category && CATEGORY_LABELS[category]].filter(Boolean).join(' ');
  const words = text === '' ? null : splitSearchWords(text);
  const page = toPage(await collectRows(executor, filter, words, parsePosition(cursor)), PAGE_SIZE);
  return {
    pieces: page.rows.map((row) => ({
      ...toPublicPiece(toPiece(row), row.showPnlPublic),
      ownerDisplayName: row.ownerDisplayName,
    })),
    nextCursor: page.nextCursor,
  };
}
