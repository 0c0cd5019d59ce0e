import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../infrastructure/columns';
import { users } from '../users/tables';

/** One live code for each address. Both are stored as keyed hashes. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestampColumn().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The number of rotations so far. The refresh token derives from it and is not stored. */
    generation: integer().notNull().default(0),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The sessions of deleted accounts, so that a phone can tell a deletion from an expired session. */
export const deletedSessions = pgTable('deleted_sessions', {
  id: uuid().primaryKey(),
  expiresAt: timestampColumn().notNull(),
});
