import type { PendingSource, SourceQueue } from '@worthrobe/contract';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database';
import { toSource, type PieceSource } from '../evidence/source-queries';
import { researchStates, sources } from '../evidence/tables';
import { pieces } from '../pieces/tables';

const MAX_LISTED_SOURCE_COUNT = 100;
const QUEUE_ORDER = [sql`is_unpriced, waiting_since, product_key`, sources.createdAt, sources.id];

function toPendingSource({ source, piece }: PieceSource): PendingSource {
  const { name, brand, model, colorway, styleCode, category, size, condition } = piece;
  return {
    ...toSource(source),
    revision: source.revision,
    piece: { name, brand, model, colorway, styleCode, category, size, condition },
    submitted: source.submitted,
    extracted: source.extracted,
    isBestOffer: source.isBestOffer,
    submittedAt: source.createdAt.toISOString(),
  };
}

export function countPendingSources(executor: Executor): Promise<number> {
  return executor.$count(sources, eq(sources.status, 'pending'));
}

/** Products with a priced source come first: an import can leave thousands of unread links. */
export async function listSourceQueue(executor: Executor): Promise<SourceQueue> {
  const productKey = sql<string>`coalesce(${researchStates.productKeys}[1], ${sources.pieceId}::text)`;
  const productWindow = sql`over (partition by ${productKey})`;
  // Only narrow rows are ranked, so that pieces are read for the listed sources alone.
  const queue = executor
    .select({
      sourceId: sources.id,
      productKey: productKey.as('product_key'),
      isUnpriced: sql`bool_and(${sources.priceCents} is null) ${productWindow}`.as('is_unpriced'),
      waitingSince: sql`min(${sources.createdAt}) ${productWindow}`.as('waiting_since'),
    })
    .from(sources)
    .leftJoin(researchStates, eq(researchStates.pieceId, sources.pieceId))
    .where(eq(sources.status, 'pending'))
    .orderBy(...QUEUE_ORDER)
    .limit(MAX_LISTED_SOURCE_COUNT)
    .as('queue');
  const rows = await executor
    .select({ source: sources, piece: pieces, productKey: queue.productKey })
    .from(queue)
    .innerJoin(sources, eq(sources.id, queue.sourceId))
    .innerJoin(pieces, eq(pieces.id, sources.pieceId))
    .orderBy(...QUEUE_ORDER);

  const groups: SourceQueue['groups'] = [];
  for (const row of rows) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.productKey === row.productKey) lastGroup.sources.push(toPendingSource(row));
    else groups.push({ productKey: row.productKey, sources: [toPendingSource(row)] });
  }
  return { groups, pendingCount: await countPendingSources(executor) };
}
