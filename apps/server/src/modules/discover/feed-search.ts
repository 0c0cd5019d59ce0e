import { and, count, desc, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { getFirstRow, type Executor } from '../../infrastructure/database';
import { closets } from '../closets/tables';
import { isOlderThan } from '../pieces/pagination';
import { pieces, searchEntries, toSearchKeys } from '../pieces/tables';
import { selectNewestRows, type FeedRow, type FeedRowQuery } from './feed-rows';

export const FIRST_SCAN_LIMIT = 2000;
/** Reading an entry through the index costs about as much as scanning this many by date. */
const LOOKUP_COST_RATIO = 4;
const LIMIT_GROWTH_FACTOR = 4;

const ENTRY_POSITION = { createdAt: searchEntries.createdAt, id: searchEntries.pieceId };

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

async function countIndexMatches(
  executor: Executor,
  words: readonly string[],
  maxCount: number,
): Promise<number> {
  const matches = executor
    .select({ pieceId: searchEntries.pieceId })
    .from(searchEntries)
    .where(hasKeysOfWords(words))
    .limit(maxCount)
    .as('matches');
  return getFirstRow(await executor.select({ matchCount: count() }).from(matches)).matchCount;
}

/** Of the newest `entryLimit` entries that meet `entryFilter`, the ids of the pieces that match. */
async function selectMatchingIds(
  executor: Executor,
  words: readonly string[],
  { filter, position, limit }: FeedRowQuery,
  { entryFilter, entryLimit }: { entryFilter?: SQL; entryLimit: number },
): Promise<string[]> {
  const entries = executor
    .select()
    .from(searchEntries)
    .where(and(entryFilter, position && isOlderThan(position, ENTRY_POSITION)))
    .orderBy(desc(searchEntries.createdAt), desc(searchEntries.pieceId))
    .limit(entryLimit)
    .as('entries');
  // The limit keeps this a lookup for each match, so that it stops at a full page.
  const visiblePiece = executor
    .select({ id: pieces.id })
    .from(pieces)
    .innerJoin(closets, eq(closets.id, pieces.closetId))
    .where(and(eq(pieces.id, entries.pieceId), filter))
    .limit(1)
    .as('visible_piece');
  const rows = await executor
    .select({ id: visiblePiece.id })
    .from(entries)
    .crossJoinLateral(visiblePiece)
    .where(matchesWords(entries.words, words))
    .orderBy(desc(entries.createdAt), desc(entries.pieceId))
    .limit(limit);
  return rows.map((row) => row.id);
}

/**
 * A scan by date soon fills a page when many pieces match, and the index is cheap when few do.
 * The planner cannot tell which holds, so the two take turns, with limits that grow.
 */
async function findMatchingIds(
  executor: Executor,
  words: readonly string[],
  query: FeedRowQuery,
): Promise<string[]> {
  for (let scanLimit = FIRST_SCAN_LIMIT; ; scanLimit *= LIMIT_GROWTH_FACTOR) {
    const recentIds = await selectMatchingIds(executor, words, query, { entryLimit: scanLimit });
    if (recentIds.length === query.limit) return recentIds;

    const lookupLimit = scanLimit / LOOKUP_COST_RATIO;
    const matchCount = await countIndexMatches(executor, words, lookupLimit);
    if (matchCount === 0) return [];
    if (matchCount < lookupLimit) {
      const entryFilter = hasKeysOfWords(words);
      return selectMatchingIds(executor, words, query, { entryFilter, entryLimit: scanLimit });
    }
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
