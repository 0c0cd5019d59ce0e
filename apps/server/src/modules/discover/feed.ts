import type { EndpointResponse, Endpoints, User, ValidatedRequest } from '@worthrobe/contract';
import { CATEGORY_LABELS, toPublicPiece } from '@worthrobe/valuation';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  lt,
  not,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database';
import { closets } from '../closets/tables';
import {
  isOlderThan,
  NEWEST_FIRST,
  parsePosition,
  toPage,
  type Position,
} from '../pieces/pagination';
import { toPiece } from '../pieces/queries';
import { splitSearchWords } from '../pieces/search-words';
import { pieces, type PieceRow } from '../pieces/tables';
import { users } from '../users/tables';
import { IS_PIECE_LISTED, isClosetVisibleTo } from './visibility';

const PAGE_SIZE = 24;
/** Keeps a bulk import from flooding the feed. The closet's own page lists every piece. */
export const MAX_FEED_PIECES_PER_CLOSET_PER_DAY = 6;

const RECENT_PIECE_COUNT = 5000;
/** The order NEWEST_FIRST, in a form that the date index cannot serve. */
const UNINDEXED_NEWEST_FIRST = [desc(sql`${pieces.createdAt} + interval '0'`), desc(pieces.id)];

type FeedEndpoint = Endpoints['listFeedPieces'];
type FeedQuery = ValidatedRequest<FeedEndpoint>['query'];
type FeedRow = PieceRow & { groupKey: string; showPnlPublic: boolean; ownerDisplayName: string };

/** A group is the pieces that one closet gained in one UTC day. */
const GROUP_KEY = sql<string>`${pieces.closetId}::text || (${pieces.createdAt} at time zone 'UTC')::date`;

/** Every search word must begin a word of the piece. */
function matchesSearch(search: string, searchWords: Column = pieces.searchWords): SQL {
  const prefixes = splitSearchWords(search).map((word) => `'${word}':*`);
  return sql`array_to_tsvector(${searchWords}) @@ ${prefixes.join(' & ')}::tsquery`;
}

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

function selectNewestRows(
  executor: Executor,
  filter: SQL | undefined,
  order = NEWEST_FIRST,
): Promise<FeedRow[]> {
  return executor
    .select({
      ...getTableColumns(pieces),
      groupKey: GROUP_KEY,
      showPnlPublic: closets.showPnlPublic,
      ownerDisplayName: users.displayName,
    })
    .from(pieces)
    .innerJoin(closets, eq(closets.id, pieces.closetId))
    .innerJoin(users, eq(users.id, pieces.ownerId))
    .where(filter)
    .orderBy(...order)
    .limit(PAGE_SIZE + 1);
}

/**
 * The planner takes words as independent, so for two common words that no piece combines it would
 * walk the whole date index. Only recent pieces are read that way; the word index finds the others.
 */
async function selectBatch(
  executor: Executor,
  filter: SQL | undefined,
  search: string,
): Promise<FeedRow[]> {
  if (search === '') return selectNewestRows(executor, filter);

  const recent = executor
    .select({ id: pieces.id, createdAt: pieces.createdAt, searchWords: pieces.searchWords })
    .from(pieces)
    .innerJoin(closets, eq(closets.id, pieces.closetId))
    .where(filter)
    .orderBy(...NEWEST_FIRST)
    .limit(RECENT_PIECE_COUNT)
    .as('recent');
  const recentMatches = await executor
    .select({ id: recent.id })
    .from(recent)
    .where(matchesSearch(search, recent.searchWords))
    .orderBy(desc(recent.createdAt), desc(recent.id))
    .limit(PAGE_SIZE + 1);
  const recentIds = recentMatches.map((match) => match.id);
  const isMatch =
    recentIds.length > PAGE_SIZE ? inArray(pieces.id, recentIds) : matchesSearch(search);
  return selectNewestRows(executor, and(filter, isMatch), UNINDEXED_NEWEST_FIRST);
}

/**
 * Reads batches, and leaves a group out of the next batch once it is full. Ranking in SQL would
 * need a subquery for each row, which is quadratic in the size of an import.
 */
async function collectRows(
  executor: Executor,
  filter: SQL | undefined,
  search: string,
  start: Position | undefined,
): Promise<FeedRow[]> {
  const isMatch = search === '' ? undefined : matchesSearch(search);
  const pieceCountsByGroup = await countCoveredPieces(executor, and(filter, isMatch), start);
  const rows: FeedRow[] = [];
  let position = start;
  let batch: FeedRow[];
  do {
    const fullGroupKeys = [...pieceCountsByGroup]
      .filter(([, pieceCount]) => pieceCount >= MAX_FEED_PIECES_PER_CLOSET_PER_DAY)
      .map(([groupKey]) => groupKey);
    const isGroupOpen = sql`${GROUP_KEY} <> all(${sql.param(fullGroupKeys)}::text[])`;
    batch = await selectBatch(
      executor,
      and(filter, position && isOlderThan(position), isGroupOpen),
      search,
    );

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
  const words = [search, category && CATEGORY_LABELS[category]].filter(Boolean).join(' ');
  const page = toPage(await collectRows(executor, filter, words, parsePosition(cursor)), PAGE_SIZE);
  return {
    pieces: page.rows.map((row) => ({
      ...toPublicPiece(toPiece(row), row.showPnlPublic),
      ownerDisplayName: row.ownerDisplayName,
    })),
    nextCursor: page.nextCursor,
  };
}
