import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../infrastructure/columns';
import { closets } from '../closets/tables';
import { users } from '../users/tables';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    closetId: uuid()
      .notNull()
      .references(() => closets.id, { onDelete: 'cascade' }),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: text().notNull(),
    status: text().$type<'open' | 'resolved'>().notNull().default('open'),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.closetId, table.reporterId)
      .where(sql`${table.status} = 'open'`),
    index().on(table.closetId),
    index().on(table.reporterId),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [uniqueIndex().on(table.blockerId, table.blockedId), index().on(table.blockedId)],
);
