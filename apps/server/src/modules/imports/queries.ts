import type { PieceImport } from '@worthrobe/contract';
import { and, count, desc, eq, min, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database';
import { pieces } from '../pieces/tables';
import { importBatches } from './tables';

const MAX_LISTED_IMPORT_COUNT = 20;

const isPieceOfBatch = sql`${pieces.id} = any(${importBatches.pieceIds})`;

export function isBatchOfImport(ownerId: string, importId: string): SQL | undefined {
  return and(eq(importBatches.ownerId, ownerId), eq(importBatches.importId, importId));
}

/** A batch whose pieces have all been deleted no longer counts. */
export async function hasBatchWithHash(
  executor: Executor,
  ownerId: string,
  contentHash: string,
): Promise<boolean> {
  const rows = await executor
    .select({ id: pieces.id })
    .from(importBatches)
    .innerJoin(pieces, isPieceOfBatch)
    .where(and(eq(importBatches.ownerId, ownerId), eq(importBatches.contentHash, contentHash)))
    .limit(1);
  return rows.length > 0;
}

export async function listImports(executor: Executor, ownerId: string): Promise<PieceImport[]> {
  const startedAt = min(importBatches.createdAt).mapWith((timestamp: string) =>
    new Date(timestamp).toISOString(),
  );
  return executor
    .select({
      id: importBatches.importId,
      fileName: importBatches.fileName,
      pieceCount: count(),
      createdAt: startedAt,
    })
    .from(importBatches)
    .innerJoin(pieces, isPieceOfBatch)
    .where(eq(importBatches.ownerId, ownerId))
    .groupBy(importBatches.importId, importBatches.fileName)
    .orderBy(desc(startedAt))
    .limit(MAX_LISTED_IMPORT_COUNT);
}
