import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../infrastructure/columns';
import { users } from '../users/tables';

export const photos = pgTable(
  'photos',
  {
    key: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The stored size of all variants. */
    sizeBytes: integer().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
export type PhotoRow = typeof photos.$inferSelect;
