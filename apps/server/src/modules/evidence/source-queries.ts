import type { Source } from '@worthrobe/contract';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import { definePreparedQuery, type Executor } from '../../infrastructure/database';
import { pieces, type PieceRow } from '../pieces/tables';
import { researchStates, sources, type ResearchState, type SourceRow } from './tables';

export function getDomain(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

/** The other columns are the server's own, and include the largest. */
const {
  urlHash,
  createdAt,
  isPieceLink,
  listingId,
  submitted,
  extracted,
  redirectUrl,
  isBestOffer,
  approval,
  revision,
  matchedProduct,
  ...SOURCE_COLUMNS
} = getTableColumns(sources);

export function toSource(row: Pick<SourceRow, keyof typeof SOURCE_COLUMNS>): Source {
  return {
    id: row.id,
    pieceId: row.pieceId,
    url: row.url,
    domain: getDomain(row.url),
    title: row.title,
    priceCents: row.priceCents,
    currency: row.currency,
    priceUsdCents: row.priceUsdCents,
    exchangeRate: row.exchangeRate,
    priceType: row.priceType,
    priceConfirmed: row.priceConfirmed,
    priceDate: row.priceDate,
    match: row.match,
    matchReason: row.matchReason,
    size: row.size,
    isOtherSize: row.isOtherSize,
    condition: row.condition,
    origin: row.origin,
    status: row.status,
    rejectionReason: row.rejectionReason,
    extractionErrorCode: row.extractionErrorCode,
    observedAt: row.observedAt.toISOString(),
  };
}

const IS_SOURCE_OF_PIECES = sql`${sources.pieceId} = any(${sql.placeholder('pieceIds')})`;
const OLDEST_FIRST = [sources.createdAt, sources.id];

const getSourceRowsQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(sources)
    .where(IS_SOURCE_OF_PIECES)
    .orderBy(...OLDEST_FIRST)
    .prepare('select_source_rows'),
);

export function listSourceRows(
  executor: Executor,
  pieceIds: readonly string[],
): Promise<SourceRow[]> {
  return getSourceRowsQuery(executor).execute({ pieceIds });
}

const getSourcesQuery = definePreparedQuery((executor) =>
  executor
    .select(SOURCE_COLUMNS)
    .from(sources)
    .where(IS_SOURCE_OF_PIECES)
    .orderBy(...OLDEST_FIRST)
    .prepare('select_sources'),
);

export async function listSourcesOfPieces(
  executor: Executor,
  pieceIds: readonly string[],
): Promise<Source[]> {
  return (await getSourcesQuery(executor).execute({ pieceIds })).map(toSource);
}

export interface PieceSource {
  source: SourceRow;
  piece: PieceRow;
}

const getPieceSourceQuery = definePreparedQuery((executor) =>
  executor
    .select({ source: sources, piece: pieces })
    .from(sources)
    .innerJoin(pieces, eq(pieces.id, sources.pieceId))
    .where(eq(sources.id, sql.placeholder('sourceId')))
    .prepare('select_piece_source'),
);

export async function findPieceSource(
  executor: Executor,
  sourceId: string,
): Promise<PieceSource | null> {
  const [row] = await getPieceSourceQuery(executor).execute({ sourceId });
  return row ?? null;
}

/** Another user's source is `not_found` too, which does not reveal that it exists. */
export async function getOwnedSource(
  executor: Executor,
  ownerId: string,
  sourceId: string,
): Promise<PieceSource> {
  const found = await findPieceSource(executor, sourceId);
  if (found?.piece.ownerId === ownerId) return found;
  throw new ApiError('not_found', `sourceId ${sourceId} does not exist`);
}

export function listOwnedPieces(
  executor: Executor,
  ownerId: string,
  pieceIds: readonly string[],
): Promise<PieceRow[]> {
  return executor
    .select()
    .from(pieces)
    .where(and(eq(pieces.ownerId, ownerId), inArray(pieces.id, pieceIds)));
}

export async function updateSourceRow(
  executor: Executor,
  sourceId: string,
  columns: Partial<SourceRow>,
): Promise<void> {
  await executor.update(sources).set(columns).where(eq(sources.id, sourceId));
}

const getResearchStatesQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(researchStates)
    .where(sql`${researchStates.pieceId} = any(${sql.placeholder('pieceIds')})`)
    .prepare('select_research_states'),
);

/** By piece id. A piece that was never researched has none. */
export async function listResearchStates(
  executor: Executor,
  pieceIds: readonly string[],
): Promise<Map<string, ResearchState>> {
  if (pieceIds.length === 0) return new Map();
  const rows = await getResearchStatesQuery(executor).execute({ pieceIds });
  return new Map(rows.map((row) => [row.pieceId, row]));
}

export async function findResearchState(
  executor: Executor,
  pieceId: string,
): Promise<ResearchState | null> {
  return (await listResearchStates(executor, [pieceId])).get(pieceId) ?? null;
}

export async function saveResearchState(
  executor: Executor,
  pieceId: string,
  columns: Partial<ResearchState>,
): Promise<void> {
  await executor
    .insert(researchStates)
    .values({ ...columns, pieceId })
    .onConflictDoUpdate({ target: researchStates.pieceId, set: columns });
}
