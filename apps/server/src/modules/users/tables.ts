import type { Appearance, Membership, Role } from '@worthrobe/contract';
import { index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bigintColumn, timestampColumn } from '../../infrastructure/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  authSubject: uuid().notNull().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  role: text().$type<Role>().notNull().default('collector'),
  membership: text().$type<Membership>().notNull(),
  appearance: text().$type<Appearance>().notNull().default('system'),
  timeZone: text().notNull(),
  /** Incremented first in every write to the user's synced data; the sync cursor follows it. */
  changeCounter: bigintColumn().notNull().default(1),
  /** Updated at sign-in and at each token refresh. */
  lastActiveAt: timestampColumn().notNull(),
  createdAt: timestampColumn().notNull(),
});
export type UserRow = typeof users.$inferSelect;

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    requestHash: text().notNull(),
    response: json().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] }), index().on(table.createdAt)],
);
