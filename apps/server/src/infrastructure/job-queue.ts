import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Executor } from './database';
import type { Dependencies } from './dependencies';

export interface Job<Payload> {
  name: string;
  /** Ids only. Account deletion removes the jobs whose `ownerId` is the deleted user. */
  payloadSchema: z.ZodType<Payload>;
  maxAttempts?: number;
}

export interface JobHandler {
  jobName: string;
  /** A cron pattern in UTC, for a job that runs on a schedule. */
  schedule?: string;
  run(dependencies: Dependencies, payload: unknown): Promise<void>;
}

export interface EnqueueOptions {
  /** A waiting job with the same key is replaced. */
  jobKey?: string;
  runAt?: Date;
  /** Lower runs first; the default is 0. */
  priority?: number;
}

/** For work that nobody waits for. */
export const BACKGROUND_PRIORITY = 10;

const DEFAULT_MAX_ATTEMPTS = 8;

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

export function handleJob<Payload>(
  job: Job<Payload>,
  handler: (dependencies: Dependencies, payload: Payload) => Promise<void>,
): JobHandler {
  return {
    jobName: job.name,
    run: (dependencies, payload) => handler(dependencies, job.payloadSchema.parse(payload)),
  };
}

export function scheduleJob(
  jobName: string,
  schedule: string,
  handler: (dependencies: Dependencies) => Promise<void>,
): JobHandler {
  return { jobName, schedule, run: handler };
}

/** Given a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  await executor.execute(sql`
    select 1 from graphile_worker.add_job(
      identifier => ${job.name},
      payload => ${JSON.stringify(payload)}::json,
      run_at => ${options.runAt?.toISOString() ?? null}::timestamptz,
      max_attempts => ${job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS},
      job_key => ${options.jobKey ?? null},
      priority => ${options.priority ?? 0}
    )`);
}

/** The queue's public interface cannot select jobs by payload, so this uses its table. */
export async function deleteJobsOfOwner(executor: Executor, ownerId: string): Promise<void> {
  await executor.execute(
    sql`delete from graphile_worker._private_jobs where payload->>'ownerId' = ${ownerId}`,
  );
}
