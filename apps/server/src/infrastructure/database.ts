import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import pg from 'pg';
import type { Logger } from './logger';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The database or a transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

const CONNECTION_TIMEOUT_MS = 8000;
const MIGRATION_LOCK_ID = 7_148_240;

export function connectDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners, a lost connection ends the process.
  const logConnectionError = (error: Error): void => {
    logger.warn({ error }, 'Database connection failed');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (level === 'error' || level === 'warning') logger.warn(message);
  });
}

/** Safe to call from several processes at once. */
export async function migrateDatabase(database: Database, logger: Logger): Promise<void> {
  const lockClient = await database.$client.connect();
  try {
    await lockClient.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client, logger: createWorkerLogger(logger) });
  } finally {
    // Closing the connection releases the lock.
    lockClient.release(true);
  }
}

/**
 * For a frequent statement: Drizzle then builds it once for each executor, and PostgreSQL plans it
 * once for each connection. Both cost more than running a lookup by key.
 */
export function definePreparedQuery<Query>(
  prepare: (executor: Executor) => Query,
): (executor: Executor) => Query {
  const queriesByExecutor = new WeakMap<Executor, Query>();
  return (executor) => {
    const query = queriesByExecutor.get(executor) ?? prepare(executor);
    queriesByExecutor.set(executor, query);
    return query;
  };
}

/** For a statement that always returns a row, such as an insert or an aggregate. */
export function getFirstRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** Splits a bulk write, because a statement takes at most 65,535 parameters. */
export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}
