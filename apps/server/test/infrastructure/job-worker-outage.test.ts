import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { getLocalDatabaseUrl } from '../../dev/local-database';
import { defineJob, enqueueJob, handleJob } from '../../src/infrastructure/job-queue';
import { startJobWorker } from '../../src/infrastructure/job-worker';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const databaseName = new URL(server.dependencies.config.DATABASE_URL).pathname.slice(1);

/** Ends every connection to this file's own database, and refuses new ones for a second. */
async function interruptDatabase(onInterrupted: () => void): Promise<void> {
  const client = new pg.Client(getLocalDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`alter database ${databaseName} allow_connections false`);
  await client.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
    databaseName,
  ]);
  onInterrupted();
  await setTimeout(1000);
  await client.query(`alter database ${databaseName} allow_connections true`);
  await client.end();
}

/** Runs a job whose first attempt ends during an outage. Returns a counter of attempts. */
async function startInterruptedJob(name: string, outcome: 'fails' | 'succeeds') {
  const job = defineJob({ name, payloadSchema: z.object({}) });
  const attempts = { count: 0, outage: Promise.resolve() };
  const handler = handleJob(job, async () => {
    attempts.count += 1;
    if (attempts.count > 1) return;
    await new Promise<void>((resolve) => (attempts.outage = interruptDatabase(resolve)));
    if (outcome === 'fails') throw new Error('The connection was lost');
  });
  const worker = await startJobWorker(server.dependencies, [handler]);
  onTestFinished(() => worker.stop());
  await enqueueJob(server.dependencies.database, job, {});
  await expect.poll(() => attempts.count, { timeout: 30_000 }).toBeGreaterThan(0);
  await attempts.outage;
  return { job, attempts };
}

describe('the job worker after a database outage', () => {
  it('retries the job that failed during it', async () => {
    const { attempts } = await startInterruptedJob('fail_during_outage', 'fails');

    await expect.poll(() => attempts.count, { timeout: 30_000 }).toBe(2);
  });

  it('runs new jobs when a result could not be recorded', async () => {
    const { job, attempts } = await startInterruptedJob('succeed_during_outage', 'succeeds');
    await enqueueJob(server.dependencies.database, job, {});

    await expect.poll(() => attempts.count, { timeout: 30_000 }).toBeGreaterThan(1);
  });
});
