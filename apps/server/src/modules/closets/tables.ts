import type { Visibility } from '@worthrobe/contract';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../infrastructure/columns';
import { users } from '../users/tables';

export const closets = pgTable(
  'closets',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    visibility: text().$type<Visibility>().notNull().default('private'),
    showPnlPublic: boolean().notNull().default(false),
    /** Set while a moderator hides the closet. */
    hiddenReason: text(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
export type ClosetRow = typeof closets.$inferSelect;
