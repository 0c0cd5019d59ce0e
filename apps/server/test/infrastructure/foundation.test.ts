import { readMigrationFiles } from 'drizzle-orm/migrator';
import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { parseConfig } from '../../src/infrastructure/config';
import {
  connectDatabase,
  migrateDatabase,
  MIGRATIONS_DIRECTORY,
} from '../../src/infrastructure/database';
import { defineJob, enqueueJob, handleJob } from '../../src/infrastructure/job-queue';
import { createRunnerOptions } from '../../src/infrastructure/job-worker';
import { serializeError } from '../../src/infrastructure/logger';
import { createTemporaryEnvironment } from '../support/temporary-environment';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { database, logger } = server.dependencies;

const SENTINEL = 'private-sentinel';

function runFailingQuery(): Promise<unknown> {
  return database.execute(sql`select ${SENTINEL}::uuid`);
}

describe('parseConfig', () => {
  const environment = {
    DATABASE_URL: 'postgres://db.example/worthrobe',
    TOKEN_SECRET: 'x'.repeat(32),
    SMTP_URL: 'smtps://mail.example',
    MAIL_FROM: 'sign-in@example.com',
    STORAGE_DIRECTORY: 'photos',
  };

  it.each(Object.keys(environment))('has no default for %s', (name) => {
    expect(() => parseConfig({ ...environment, [name]: '' })).toThrow(name);
  });

  it.each([
    ['TOKEN_SECRET', 'short'],
    ['PORT', 'http'],
    ['TERMS_URL', 'javascript:alert(1)'],
    ['S3_BUCKET', 'beside-a-directory'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parseConfig({ ...environment, [name]: value })).toThrow(name);
  });

  it('defaults to free accounts, loopback and no trusted proxy', () => {
    expect(parseConfig(environment)).toMatchObject({
      DEFAULT_MEMBERSHIP: 'free',
      HOST: '127.0.0.1',
      TRUSTED_PROXY_COUNT: 0,
    });
  });
});

describe('migrations', () => {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });

  it('have increasing timestamps, because Drizzle skips an earlier one', () => {
    const timestamps = migrations.map((migration) => migration.folderMillis);

    expect(timestamps).toEqual([...new Set(timestamps)].sort((left, right) => left - right));
  });

  it('apply once when processes start together', async ({ onTestFinished }) => {
    const environment = await createTemporaryEnvironment();
    const newDatabase = connectDatabase(environment.variables.DATABASE_URL!, 8, logger);
    onTestFinished(() => newDatabase.$client.end().then(() => environment.remove()));

    await Promise.all([1, 2, 3].map(() => migrateDatabase(newDatabase, logger)));

    expect(await newDatabase.$count(sql`drizzle.__drizzle_migrations`)).toBe(migrations.length);
  });
});

describe('serializeError', () => {
  it("drops a failed query's parameters", async () => {
    const error = await runFailingQuery().catch(serializeError);

    expect(JSON.stringify(error)).not.toContain(SENTINEL);
  });

  it("keeps a failed query's SQLSTATE", async () => {
    expect(await runFailingQuery().catch(serializeError)).toHaveProperty(
      'cause.errorCode',
      '22P02',
    );
  });

  it.each(['550 <name@example.com> rejected', 'GET https://example.com/name failed'])(
    'redacts the address in "%s"',
    (message) => {
      expect(JSON.stringify(serializeError(new Error(message)))).not.toContain('example.com');
    },
  );
});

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
