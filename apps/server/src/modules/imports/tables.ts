import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../infrastructure/columns';
import { users } from '../users/tables';

export const importBatches = pgTable(
  'import_batches',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    importId: uuid().notNull(),
    batchIndex: integer().notNull(),
    fileName: text().notNull(),
    /** Equal for the same rows of the same file, whatever the file's name or format. */
    contentHash: text().notNull(),
    /** May name pieces that the owner has deleted since. */
    pieceIds: uuid().array().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.importId, table.batchIndex] }),
    index().on(table.ownerId, table.contentHash),
  ],
);
