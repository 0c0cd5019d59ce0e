import {
  and,
  count,
  desc,
  eq,
  inArray,
  sql,
  type Column,
  type SQL,
  type SQLWrapper,
  type Subquery,
} from 'drizzle-orm';
import { getFirstRow, type Executor } from '../../infrastructure/database';
import { closets } from '../closets/tables';
import { isOlderThan } from '../pieces/pagination';
import { pieces, searchEntries, toSearchKeys } from '../pieces/tables';
import { selectNewestRows, type FeedRow, type FeedRowQuery } from './feed-rows';

export const FIRST_SCAN_LIMIT = 2000;
export const LIMIT_GROWTH_FACTOR = 3;

type EntryColumns = Record<'pieceId' | 'createdAt', Column>;

function isOlderEntry(
  { pieceId, createdAt }: EntryColumns,
  { position }: FeedRowQuery,
): SQL | undefined {
  return position && isOlderThan(position, { id: pieceId, createdAt });
}

function listNewestFirstOrder({ pieceId, createdAt }: EntryColumns): SQL[] {
  return [desc(createdAt), desc(pieceId)];
}

/** Every one of `words` must begin a word of the entry. */
function matchesWords(entryWords: SQLWrapper, words: readonly string[]): SQL {
  const prefixes = words.map((word) => `'${word}':*`);
  return sql`array_to_tsvector(${entryWords}) @@ ${prefixes.join(' & ')}::tsquery`;
}

/**
 * The same condition, for the index. The pairs add nothing to it, but let the index rule out two
 * common words that no piece combines without reading the entries of either. The subquery hides
 * the keys from the planner, which might otherwise compute the keys of every row.
 */
function hasKeysOfWords(words: readonly string[]): SQL {
  const wordArray = sql`${sql.param(words)}::text[]`;
  return sql`${toSearchKeys(searchEntries.words)} @> (select ${wordArray} || list_prefix_pairs(${wordArray}))`;
}

/** A condition for a row of `pieces`. */
export function isPieceMatch(words: readonly string[]): SQL {
  const entryWords = sql`(select ${searchEntries.words} from ${searchEntries} where ${searchEntries.pieceId} = ${pieces.id})`;
  return matchesWords(entryWords, words);
}

/** Of `entries`, which are sorted newest first, the first whose pieces meet the query's filter. */
function selectVisibleIds(
  executor: Executor,
  entries: Subquery & EntryColumns,
  { filter, limit }: FeedRowQuery,
  entryFilter?: SQL,
): SQLWrapper & PromiseLike<{ id: string }[]> {
  // The limit keeps this a lookup for each entry, so that the search stops at a full page.
  const visiblePiece = executor
    .select({ id: pieces.id })
    .from(pieces)
    .innerJoin(closets, eq(closets.id, pieces.closetId))
    .where(and(eq(pieces.id, entries.pieceId), filter))
    .limit(1)
    .as('visible_piece');
  return executor
    .select({ id: visiblePiece.id })
    .from(entries)
    .crossJoinLateral(visiblePiece)
    .where(entryFilter)
    .orderBy(...listNewestFirstOrder(entries))
    .limit(limit);
}

/** The matches among the newest `entryLimit` entries. */
async function scanByDate(
  executor: Executor,
  words: readonly string[],
  query: FeedRowQuery,
  entryLimit: number,
): Promise<string[]> {
  const entries = executor
    .select()
    .from(searchEntries)
    .where(isOlderEntry(searchEntries, query))
    .orderBy(...listNewestFirstOrder(searchEntries))
    .limit(entryLimit)
    .as('entries');
  const rows = await selectVisibleIds(executor, entries, query, matchesWords(entries.words, words));
  return rows.map((row) => row.id);
}

/** The newest matches, or null when the index has `entryLimit` of them or more. */
async function lookUpInIndex(
  executor: Executor,
  words: readonly string[],
  query: FeedRowQuery,
  entryLimit: number,
): Promise<string[] | null> {
  const matches = executor
    .$with('matches')
    .as(
      executor
        .select({ pieceId: searchEntries.pieceId, createdAt: searchEntries.createdAt })
        .from(searchEntries)
        .where(hasKeysOfWords(words))
        .limit(entryLimit),
    );
  const entries = executor
    .select()
    .from(matches)
    .where(isOlderEntry(matches, query))
    .orderBy(...listNewestFirstOrder(matches))
    .as('entries');
  const { matchCount, pieceIds } = getFirstRow(
    await executor
      .with(matches)
      .select({
        matchCount: count(),
        pieceIds: sql<string[]>`array${selectVisibleIds(executor, entries, query)}`,
      })
      .from(matches),
  );
  return matchCount < entryLimit ? pieceIds : null;
}

/**
 * A scan by date soon fills a page when many pieces match, and the index is cheap when few do.
 * The planner cannot tell which holds, so the two take turns, with a limit that grows.
 */
async function findMatchingIds(
  executor: Executor,
  words: readonly string[],
  query: FeedRowQuery,
): Promise<string[]> {
  for (let scanLimit = FIRST_SCAN_LIMIT; ; scanLimit *= LIMIT_GROWTH_FACTOR) {
    const recentIds = await scanByDate(executor, words, query, scanLimit);
    if (recentIds.length === query.limit) return recentIds;

    // A longer scan is expected to fill the page. Once that has failed, the index goes first.
    const isNextScanPromising = recentIds.length * LIMIT_GROWTH_FACTOR >= query.limit;
    if (isNextScanPromising && scanLimit === FIRST_SCAN_LIMIT) continue;

    const indexIds = await lookUpInIndex(executor, words, query, scanLimit * LIMIT_GROWTH_FACTOR);
    if (indexIds !== null) return indexIds;
  }
}

/** Like `selectNewestRows`, for the pieces that match all of `words`. */
export async function selectMatchingRows(
  executor: Executor,
  words: readonly string[],
  query: FeedRowQuery,
): Promise<FeedRow[]> {
  const pieceIds = words.length === 0 ? [] : await findMatchingIds(executor, words, query);
  if (pieceIds.length === 0) return [];
  return selectNewestRows(executor, {
    ...query,
    filter: and(query.filter, inArray(pieces.id, pieceIds)),
  });
}
