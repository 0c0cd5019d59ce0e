import type { ClosetRefresh } from '@worthrobe/contract';
import { date, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../../infrastructure/columns';
import { closets } from '../../closets/tables';

/** The latest "Refresh all" of each closet. */
export const closetRefreshes = pgTable('closet_refreshes', {
  closetId: uuid()
    .primaryKey()
    .references(() => closets.id, { onDelete: 'cascade' }),
  /** A new run replaces the previous one, whose jobs then stop. */
  runId: uuid().notNull(),
  /** In the owner's time zone. */
  startDate: date().notNull(),
  status: text().$type<Exclude<ClosetRefresh['status'], 'stalled'>>().notNull(),
  /** The unsold pieces when the run started, in the order of their research. */
  pieceIds: uuid().array().notNull().default([]),
  completedCount: integer().notNull(),
  totalCount: integer().notNull(),
  updatedAt: timestampColumn().notNull(),
});
