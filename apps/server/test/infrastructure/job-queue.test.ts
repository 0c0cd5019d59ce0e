import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { defineJob, enqueueJob, handleJob } from '../../src/infrastructure/job-queue';
import { createRunnerOptions } from '../../src/infrastructure/job-worker';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { database } = server.dependencies;

const SENTINEL = 'private-sentinel';

function runFailingQuery(): Promise<unknown> {
  return database.execute(sql`select ${SENTINEL}::uuid`);
}

describe('the job queue', () => {
  const job = defineJob({ name: 'test_job', payloadSchema: z.object({ index: z.int() }) });

  async function runTestJobs(handler: (index: number) => unknown): Promise<void> {
    const jobHandler = handleJob(job, async (_, { index }) => void (await handler(index)));
    await runOnce(createRunnerOptions(server.dependencies, [jobHandler]));
  }

  it('runs only the jobs of committed transactions', async () => {
    await database.transaction((transaction) => enqueueJob(transaction, job, { index: 1 }));
    const rolledBack = database.transaction(async (transaction) => {
      await enqueueJob(transaction, job, { index: 2 });
      transaction.rollback();
    });
    await rolledBack.catch(() => undefined);

    const handledIndexes: number[] = [];
    await runTestJobs((index) => handledIndexes.push(index));

    expect(handledIndexes).toEqual([1]);
  });

  it('keeps a failed job for a retry, without the values of its failed query', async () => {
    await enqueueJob(database, job, { index: 3 });

    await runTestJobs(runFailingQuery);

    const { rows } = await database.execute(sql`select last_error from graphile_worker.jobs`);
    expect(rows).toEqual([{ last_error: expect.not.stringContaining(SENTINEL) }]);
  });
});
