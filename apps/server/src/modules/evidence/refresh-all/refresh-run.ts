import { randomUUID } from 'node:crypto';
import { idSchema, type ClosetRefresh, type User } from '@worthrobe/contract';
import { and, eq, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../../http/api-error';
import type { Executor } from '../../../infrastructure/database';
import type { Dependencies } from '../../../infrastructure/dependencies';
import { defineJob, enqueueJob } from '../../../infrastructure/job-queue';
import { writeDailySnapshot } from '../../history/snapshots';
import { pieces } from '../../pieces/tables';
import { getCalendarDateInTimeZone } from '../../users/time-zones';
import { PIECES_PER_TRANSACTION } from '../research';
import { researchBatch } from './batch-research';
import { closetRefreshes } from './tables';

/** A crashed worker keeps its job locked for hours, so the owner is told to start again. */
const STALL_TIMEOUT_MS = 120_000;

const batchPayloadSchema = z.object({
  ownerId: idSchema,
  closetId: idSchema,
  runId: idSchema,
  completedCount: z.int(),
  priority: z.int(),
});

/** One job per batch, so that a large closet does not keep other users' jobs waiting. */
export const refreshBatchJob = defineJob({
  name: 'refresh_closet_batch',
  payloadSchema: batchPayloadSchema,
});

/** Ordered by name, so that the pieces of one product share a batch, and with it their research. */
async function listUnsoldPieceIds(executor: Executor, closetId: string): Promise<string[]> {
  const rows = await executor
    .select({ id: pieces.id })
    .from(pieces)
    .where(and(eq(pieces.closetId, closetId), ne(pieces.list, 'sold')))
    .orderBy(pieces.name);
  return rows.map((row) => row.id);
}

export function startClosetRefresh(
  { database, clock }: Dependencies,
  owner: Pick<User, 'id' | 'timeZone'>,
  closetId: string,
  priority = 0,
): Promise<ClosetRefresh> {
  return database.transaction(async (transaction) => {
    const pieceIds = await listUnsoldPieceIds(transaction, closetId);
    const run = {
      closetId,
      runId: randomUUID(),
      startDate: getCalendarDateInTimeZone(clock.now(), owner.timeZone),
      status: 'running' as const,
      completedCount: 0,
      totalCount: pieceIds.length,
      pieceIds,
      updatedAt: clock.now(),
    };
    await transaction
      .insert(closetRefreshes)
      .values(run)
      .onConflictDoUpdate({ target: closetRefreshes.closetId, set: run });

    const { runId, completedCount } = run;
    const payload = { ownerId: owner.id, closetId, runId, completedCount, priority };
    await enqueueJob(transaction, refreshBatchJob, payload, { priority });
    return run;
  });
}

export async function refreshBatch(
  dependencies: Dependencies,
  payload: z.infer<typeof batchPayloadSchema>,
): Promise<void> {
  const { database, clock } = dependencies;
  const { ownerId, closetId, runId, priority } = payload;
  const isActiveRun = and(
    eq(closetRefreshes.closetId, closetId),
    eq(closetRefreshes.runId, runId),
    eq(closetRefreshes.status, 'running'),
  );
  const startIndex = payload.completedCount;
  const [run] = await database
    .select({
      pieceCount: sql<number>`cardinality(${closetRefreshes.pieceIds})`,
      // A slice in SQL starts at 1 and includes its end.
      nextPieceIds: sql<
        string[]
      >`${closetRefreshes.pieceIds}[${startIndex + 1}:${startIndex + PIECES_PER_TRANSACTION}]`,
    })
    .from(closetRefreshes)
    .where(isActiveRun);
  if (run === undefined) return;

  const completedCount =
    startIndex + (await researchBatch(dependencies, ownerId, run.nextPieceIds));
  const isLastBatch = completedCount >= run.pieceCount;
  if (isLastBatch) await writeDailySnapshot(database, closetId, clock.now());

  await database.transaction(async (transaction) => {
    await transaction
      .update(closetRefreshes)
      .set({ status: isLastBatch ? 'finished' : 'running', completedCount, updatedAt: clock.now() })
      .where(isActiveRun);
    if (isLastBatch) return;
    await enqueueJob(transaction, refreshBatchJob, { ...payload, completedCount }, { priority });
  });
}

export async function getClosetRefresh(
  { database, clock }: Dependencies,
  closetId: string,
): Promise<ClosetRefresh> {
  const { status, completedCount, totalCount, updatedAt } = closetRefreshes;
  const [run] = await database
    .select({ status, completedCount, totalCount, updatedAt })
    .from(closetRefreshes)
    .where(eq(closetRefreshes.closetId, closetId));
  if (run === undefined) throw new ApiError('not_found', `closetId ${closetId} has no refresh`);

  const idleMs = clock.now().getTime() - run.updatedAt.getTime();
  return {
    status: run.status === 'running' && idleMs > STALL_TIMEOUT_MS ? 'stalled' : run.status,
    completedCount: run.completedCount,
    totalCount: run.totalCount,
  };
}

export async function cancelClosetRefresh(
  { database, clock }: Dependencies,
  closetId: string,
): Promise<void> {
  await database
    .update(closetRefreshes)
    .set({ status: 'cancelled', updatedAt: clock.now() })
    .where(and(eq(closetRefreshes.closetId, closetId), eq(closetRefreshes.status, 'running')));
}
