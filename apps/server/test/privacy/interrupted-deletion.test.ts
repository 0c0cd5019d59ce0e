import { readdir } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { makeWorkerUtils } from 'graphile-worker';
import { describe, expect, it, vi } from 'vitest';
import { createWorkerLogger } from '../../src/infrastructure/database';
import { storePhoto } from '../support/public-closet';
import type { TestAccount } from '../support/test-account';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { config, database, logger, storage } = server.dependencies;

async function createAccountWithPhoto(): Promise<TestAccount> {
  const account = await server.createAccount();
  await account.createPiece({ photoKeys: [await storePhoto(server, account)] });
  await server.runJobs();
  return account;
}

async function listStoredFiles({ user }: TestAccount): Promise<string[]> {
  const paths = await readdir(config.STORAGE_DIRECTORY!, { recursive: true });
  return paths.filter((path) => path.includes(user.id) && path.endsWith('.jpg'));
}

/**
 * Blocks the deletion at its last statement, after it has deleted every row, and then ends its
 * connection. To PostgreSQL that is the same as a server process that stops.
 */
async function interruptDeletionBeforeCommit(account: TestAccount): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table graphile_worker._private_tasks in exclusive mode`);
    const response = account.send('deleteAccount');
    await vi.waitFor(
      async () => {
        const { rowCount } = await database.execute(sql`
          select pg_terminate_backend(pid) from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock' and query like '%add_job%'`);
        expect(rowCount).toBe(1);
      },
      { timeout: 20_000 },
    );
    await response;
  });
}

/** Runs the job with a storage that fails after one file, then makes the job's retry due. */
async function interruptFileRemoval(account: TestAccount): Promise<void> {
  const [firstFile] = await listStoredFiles(account);
  vi.spyOn(storage, 'deleteAll').mockImplementationOnce(async () => {
    await storage.delete(firstFile!);
    throw new Error('The storage connection was lost');
  });
  await expect(server.runJobs()).rejects.toThrow('The storage connection was lost');

  const { rows } = await database.execute<{ id: string }>(sql`select id from graphile_worker.jobs`);
  const queue = await makeWorkerUtils({
    pgPool: database.$client,
    logger: createWorkerLogger(logger),
  });
  await queue.rescheduleJobs(
    rows.map(({ id }) => id),
    { runAt: new Date(0) },
  );
  await queue.release();
}

describe('an account deletion that stops before its commit', () => {
  it('leaves the account whole', async () => {
    const account = await createAccountWithPhoto();
    const expected = await account.call('pullChanges', { query: {} });

    await interruptDeletionBeforeCommit(account);

    expect(await account.call('pullChanges', { query: {} })).toEqual(expected);
  });

  it('completes when it is repeated', async () => {
    const account = await createAccountWithPhoto();
    await interruptDeletionBeforeCommit(account);

    await account.call('deleteAccount');
    await server.runJobs();

    expect(await listStoredFiles(account)).toEqual([]);
  });
});

describe('an account deletion that stops after its commit', () => {
  it('removes the remaining files with no further request', async () => {
    const account = await createAccountWithPhoto();
    await account.call('deleteAccount');
    await interruptFileRemoval(account);
    const remainingFiles = await listStoredFiles(account);

    await server.runJobs();

    expect(remainingFiles).toHaveLength(1);
    expect(await listStoredFiles(account)).toEqual([]);
  });
});
