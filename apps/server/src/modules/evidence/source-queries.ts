import type { Source } from '@worthrobe/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import { definePreparedQuery, type Executor } from '../../infrastructure/database';
import { pieces, type PieceRow } from '../pieces/tables';
import { researchStates, sources, type ResearchState, type SourceRow } from './tables';

export function getDomain(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

export function toSource(row: SourceRow): Source {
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

const getSourcesQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(sources)
    .where(sql`${sources.pieceId} = any(${sql.placeholder('pieceIds')})`)
    .orderBy(sources.createdAt, sources.id)
    .prepare('select_sources'),
);

export function listSourceRows(
  executor: Executor,
  pieceIds: readonly string[],
): Promise<SourceRow[]> {
  return getSourcesQuery(executor).execute({ pieceIds });
}

export async function listSourcesOfPieces(
  executor: Executor,
  pieceIds: readonly string[],
): Promise<Source[]> {
  return (await listSourceRows(executor, pieceIds)).map(toSource);
}

export interface PieceSource {
  source: SourceRow;
  piece: PieceRow;
}

export async function findPieceSource(
  executor: Executor,
  sourceId: string,
): Promise<PieceSource | null> {
  const [row] = await executor
    .select({ source: sources, piece: pieces })
    .from(sources)
    .innerJoin(pieces, eq(pieces.id, sources.pieceId))
    .where(eq(sources.id, sourceId));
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
