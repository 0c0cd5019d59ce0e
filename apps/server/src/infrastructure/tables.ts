import { integer, pgTable, text, varchar } from 'drizzle-orm/pg-core';
import { bigintColumn, timestampColumn } from './columns';

/** rate-limiter-flexible defines the names and the order of these columns. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigintColumn(),
});

export const jobWorkerHeartbeats = pgTable('job_worker_heartbeats', {
  /** The `locked_by` of the jobs that the worker runs. */
  workerId: text().primaryKey(),
  lastSeenAt: timestampColumn().notNull(),
});
