import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../users/tables';

/** The receipt that a purchased membership depends on. A granted membership has no row. */
export const membershipReceipts = pgTable('membership_receipts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  receipt: text().notNull(),
});
