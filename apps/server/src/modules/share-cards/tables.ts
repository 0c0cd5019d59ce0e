import type { ShareCard } from '@worthrobe/contract';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../infrastructure/columns';
import { users } from '../users/tables';

export const shareCards = pgTable(
  'share_cards',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    scope: text().$type<ShareCard['scope']>().notNull(),
    targetId: uuid().notNull(),
    style: text().$type<ShareCard['style']>().notNull(),
    background: text().$type<ShareCard['background']>().notNull(),
    unit: text().$type<ShareCard['unit']>().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
