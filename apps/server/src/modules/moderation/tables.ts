import type { AuditAction } from '@worthrobe/contract';
import { bigserial, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../infrastructure/columns';
import { sources } from '../evidence/tables';
import { users } from '../users/tables';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigserial({ mode: 'number' }).notNull().unique(),
    action: text().$type<AuditAction>().notNull(),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The account whose role changed or whose closet was decided on. */
    targetUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    sourceId: uuid().references(() => sources.id, { onDelete: 'set null' }),
    /** Set for a decision on a source. It can be undone while the source has this revision. */
    sourceRevision: integer(),
    /** Outlives the accounts involved, so it holds no personal data. */
    summary: text().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.sourceId),
    index().on(table.moderatorId),
    index().on(table.targetUserId),
  ],
);

/** The UTC day of the last queue e-mail to each moderator. */
export const queueReminders = pgTable('queue_reminders', {
  moderatorId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  sentDate: date().notNull(),
});
