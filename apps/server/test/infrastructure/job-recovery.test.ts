import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { defineJob, enqueueJob, handleJob } from '../../src/infrastructure/job-queue';
import { recordHeartbeat, unlockJobsOfDeadWorkers } from '../../src/infrastructure/job-recovery';
import { startJobWorker } from '../../src/infrastructure/job-worker';
import { jobWorkerHeartbeats } from '../../src/infrastructure/tables';
import { startTestServer } from '../support/test-server';

const { dependencies } = await startTestServer();
const { database } = dependencies;

const job = defineJob({ name: 'test_job', payloadSchema: z.object({}) });
const WORKER_ID = 'pool-other';

/** Leaves a job as a worker does that took it `ageSeconds` ago and has not finished it. */
async function addLockedJob(ageSeconds: number): Promise<void> {
  await enqueueJob(database, job, {});
  await database.execute(sql`
    update graphile_worker._private_jobs
    set locked_by = ${WORKER_ID}, locked_at = now() - make_interval(secs => ${ageSeconds})`);
}

async function addHeartbeat(ageSeconds: number): Promise<void> {
  const lastSeenAt = sql`now() - make_interval(secs => ${ageSeconds})`;
  await database.insert(jobWorkerHeartbeats).values({ workerId: WORKER_ID, lastSeenAt });
}

async function listLockHolders(): Promise<unknown[]> {
  const { rows } = await database.execute(sql`select locked_by from graphile_worker.jobs`);
  return rows.map((row) => row.locked_by);
}

beforeEach(async () => {
  await database.execute(sql`delete from graphile_worker._private_jobs`);
  await database.delete(jobWorkerHeartbeats);
});

describe('unlockJobsOfDeadWorkers', () => {
  it('unlocks the job of a worker whose heartbeat has stopped', async () => {
    await addLockedJob(70);
    await addHeartbeat(60);

    await unlockJobsOfDeadWorkers(database);

    expect(await listLockHolders()).toEqual([null]);
  });

  it('keeps the lock on a long job of a worker whose heartbeat continues', async () => {
    await addLockedJob(3600);
    await addHeartbeat(60);
    await recordHeartbeat(database, WORKER_ID);

    await unlockJobsOfDeadWorkers(database);

    expect(await listLockHolders()).toEqual([WORKER_ID]);
  });

  it('keeps the lock of a new worker that has no heartbeat yet', async () => {
    await addLockedJob(1);

    await unlockJobsOfDeadWorkers(database);

    expect(await listLockHolders()).toEqual([WORKER_ID]);
  });
});

describe('a job worker', () => {
  async function startWorker(runJob: () => Promise<void>): Promise<void> {
    const worker = await startJobWorker(dependencies, [handleJob(job, runJob)]);
    onTestFinished(() => worker.stop());
  }

  it('runs the job of a killed process', async () => {
    await addLockedJob(70);
    await addHeartbeat(60);
    const runJob = vi.fn(() => Promise.resolve());

    await startWorker(runJob);

    await expect.poll(() => runJob.mock.calls.length, { timeout: 20_000 }).toBe(1);
  });

  it('records its heartbeat under the id that locks its jobs', async () => {
    await enqueueJob(database, job, {});
    let lockHolders: unknown[] = [];

    await startWorker(async () => void (lockHolders = await listLockHolders()));

    await vi.waitUntil(() => lockHolders.length > 0, { timeout: 20_000 });
    await expect
      .poll(() => database.select().from(jobWorkerHeartbeats))
      .toMatchObject([{ workerId: lockHolders[0] }]);
  });
});
