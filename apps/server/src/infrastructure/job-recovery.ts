import { lt, sql } from 'drizzle-orm';
import type { Executor } from './database';
import { jobWorkerHeartbeats } from './tables';

export const HEARTBEAT_INTERVAL_MS = 10_000;

/** A worker with no heartbeat after this time counts as dead. The database's clock decides. */
const HEARTBEAT_CUTOFF = sql`now() - interval '45 seconds'`;

export async function recordHeartbeat(executor: Executor, workerId: string): Promise<void> {
  const lastSeenAt = sql`now()`;
  await executor
    .insert(jobWorkerHeartbeats)
    .values({ workerId, lastSeenAt })
    .onConflictDoUpdate({ target: jobWorkerHeartbeats.workerId, set: { lastSeenAt } });
}

/** The queue itself would keep the jobs of a killed process locked for four hours. */
export async function unlockJobsOfDeadWorkers(executor: Executor): Promise<void> {
  await executor
    .delete(jobWorkerHeartbeats)
    .where(lt(jobWorkerHeartbeats.lastSeenAt, HEARTBEAT_CUTOFF));
  // A new worker can lock a job before its first heartbeat, so a recent lock counts as one.
  await executor.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by)) from (
      select locked_by from graphile_worker.jobs
      where locked_by not in (select worker_id from ${jobWorkerHeartbeats})
      group by locked_by having max(locked_at) < ${HEARTBEAT_CUTOFF}
    ) as dead_workers having count(*) > 0`);
}
