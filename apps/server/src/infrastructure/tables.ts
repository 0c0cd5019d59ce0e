import { integer, pgTable, varchar } from 'drizzle-orm/pg-core';
import { bigintColumn } from './columns';

/** rate-limiter-flexible defines the names and the order of these columns. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigintColumn(),
});
