import type { PendingSource, SourceQueue } from '@worthrobe/contract';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database';
import { toSource, type PieceSource } from '../evidence/source-queries';
import { researchStates, sources } from '../evidence/tables';
import { pieces } from '../pieces/tables';

const MAX_LISTED_SOURCE_COUNT = 100;

function toPendingSource({ source, piece }: PieceSource): PendingSource {
  const { name, brand, model, colorway, styleCode, category, size, condition } = piece;
  return {
    ...toSource(source),
    revision: source.revision,
    piece: { name, brand, model, colorway, styleCode, category, size, condition },
    submitted: source.submitted,
    extracted: source.extracted,
    submittedAt: source.createdAt.toISOString(),
  };
}

export function countPendingSources(executor: Executor): Promise<number> {
  return executor.$count(sources, eq(sources.status, 'pending'));
}

/** Products with a priced source come first: an import can leave thousands of unread links. */
export async function listSourceQueue(executor: Executor): Promise<SourceQueue> {
  const productKey = sql<string>`coalesce(${researchStates.productKeys}[1], ${pieces.id}::text)`;
  const rows = await executor
    .select({ source: sources, piece: pieces, productKey })
    .from(sources)
    .innerJoin(pieces, eq(pieces.id, sources.pieceId))
    .leftJoin(researchStates, eq(researchStates.pieceId, pieces.id))
    .where(eq(sources.status, 'pending'))
    .orderBy(
      sql`bool_and(${sources.priceCents} is null) over (partition by ${productKey})`,
      sql`min(${sources.createdAt}) over (partition by ${productKey})`,
      productKey,
      sources.createdAt,
      sources.id,
    )
    .limit(MAX_LISTED_SOURCE_COUNT);

  const groups: SourceQueue['groups'] = [];
  for (const row of rows) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.productKey === row.productKey) lastGroup.sources.push(toPendingSource(row));
    else groups.push({ productKey: row.productKey, sources: [toPendingSource(row)] });
  }
  return { groups, pendingCount: await countPendingSources(executor) };
}
