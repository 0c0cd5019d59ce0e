import { randomUUID } from 'node:crypto';
import { idSchema, type ClosetRefresh, type User } from '@worthrobe/contract';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../../http/api-error';
import type { Dependencies } from '../../../infrastructure/dependencies';
import { defineJob, enqueueJob } from '../../../infrastructure/job-queue';
import { writeDailySnapshot } from '../../history/snapshots';
import { isAfterCursor, NEWEST_FIRST, toPage } from '../../pieces/pagination';
import { pieces } from '../../pieces/tables';
import { getCalendarDateInTimeZone } from '../../users/time-zones';
import { researchPieceWithFetches } from '../research';
import { closetRefreshes } from './tables';

/** The pieces of a batch fetch their pages concurrently. */
const BATCH_SIZE = 4;
/** A crashed worker keeps its job locked for hours, so the owner is told to start again. */
const STALL_TIMEOUT_MS = 120_000;

const batchPayloadSchema = z.object({
  ownerId: idSchema,
  closetId: idSchema,
  runId: idSchema,
  cursor: z.string().optional(),
  completedCount: z.int(),
  priority: z.int(),
});

/** One job per batch, so that a large closet does not keep other users' jobs waiting. */
export const refreshBatchJob = defineJob({
  name: 'refresh_closet_batch',
  payloadSchema: batchPayloadSchema,
});

function isUnsoldPieceOf(closetId: string): SQL | undefined {
  return and(eq(pieces.closetId, closetId), ne(pieces.list, 'sold'));
}

export function startClosetRefresh(
  { database, clock }: Dependencies,
  owner: Pick<User, 'id' | 'timeZone'>,
  closetId: string,
  priority = 0,
): Promise<ClosetRefresh> {
  return database.transaction(async (transaction) => {
    const run = {
      closetId,
      runId: randomUUID(),
      startDate: getCalendarDateInTimeZone(clock.now(), owner.timeZone),
      status: 'running' as const,
      completedCount: 0,
      totalCount: await transaction.$count(pieces, isUnsoldPieceOf(closetId)),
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
  const { database, clock, logger } = dependencies;
  const { ownerId, closetId, runId, cursor, priority } = payload;
  const isActiveRun = and(
    eq(closetRefreshes.closetId, closetId),
    eq(closetRefreshes.runId, runId),
    eq(closetRefreshes.status, 'running'),
  );
  if ((await database.$count(closetRefreshes, isActiveRun)) === 0) return;

  const rows = await database
    .select({ id: pieces.id, createdAt: pieces.createdAt })
    .from(pieces)
    .where(and(isUnsoldPieceOf(closetId), isAfterCursor(cursor)))
    .orderBy(...NEWEST_FIRST)
    .limit(BATCH_SIZE + 1);
  const { rows: batch, nextCursor } = toPage(rows, BATCH_SIZE);
  await Promise.all(
    batch.map(({ id: pieceId }) =>
      // A piece that fails keeps its previous estimate, and must not cost the closet its snapshot.
      researchPieceWithFetches(dependencies, { ownerId, pieceId }).catch((error: unknown) => {
        logger.error({ error, pieceId }, 'Research failed during a closet refresh');
      }),
    ),
  );

  const isLastBatch = nextCursor === null;
  if (isLastBatch) await writeDailySnapshot(database, closetId, clock.now());

  const completedCount = payload.completedCount + batch.length;
  await database.transaction(async (transaction) => {
    await transaction
      .update(closetRefreshes)
      .set({ status: isLastBatch ? 'finished' : 'running', completedCount, updatedAt: clock.now() })
      .where(isActiveRun);
    if (isLastBatch) return;
    const nextPayload = { ...payload, cursor: nextCursor, completedCount };
    await enqueueJob(transaction, refreshBatchJob, nextPayload, { priority });
  });
}

export async function getClosetRefresh(
  { database, clock }: Dependencies,
  closetId: string,
): Promise<ClosetRefresh> {
  const [run] = await database
    .select()
    .from(closetRefreshes)
    .where(eq(closetRefreshes.closetId, closetId));
  if (run === undefined) throw new ApiError('not_found', `closetId ${closetId} has no refresh`);

  const idleMs = clock.now().getTime() - run.updatedAt.getTime();
  return {
    status: run.status === 'running' && idleMs > STALL_TIMEOUT_MS ? 'stalled' : run.status,
    completedCount: run.completedCount,
    // Pieces can be added during the run.
    totalCount: Math.max(run.totalCount, run.completedCount),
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
