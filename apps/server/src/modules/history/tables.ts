import type { Confidence } from '@worthrobe/contract';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigintColumn } from '../../infrastructure/columns';
import { closets } from '../closets/tables';

export const valueSnapshots = pgTable(
  'value_snapshots',
  {
    id: uuid().primaryKey().defaultRandom(),
    closetId: uuid()
      .notNull()
      .references(() => closets.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    totalEstimateCents: bigintColumn(),
    totalPaidCents: bigintColumn(),
    isPaidApproximate: boolean().notNull(),
    pieceCount: integer().notNull(),
    valuedCount: integer().notNull(),
    limitedCount: integer().notNull(),
    unconfirmedCount: integer().notNull(),
  },
  (table) => [unique().on(table.closetId, table.date)],
);

/**
 * A piece's value in every snapshot from `startDate` until, and not including, `endDate`. Most
 * values stay the same for weeks, so this is far smaller than one row per piece and day.
 */
export const pieceValuePeriods = pgTable(
  'piece_value_periods',
  {
    closetId: uuid()
      .notNull()
      .references(() => closets.id, { onDelete: 'cascade' }),
    /** Not a foreign key: a deleted piece still explains past changes of the total. */
    pieceId: uuid().notNull(),
    startDate: date().notNull(),
    /** Null while the latest snapshot has this value. */
    endDate: date(),
    estimateCents: bigintColumn().notNull(),
    /** Set exactly when the piece is part of the closet's totals. */
    paidCents: bigintColumn(),
    isPaidApproximate: boolean().notNull(),
    confidence: text().$type<Confidence>().notNull(),
    hasUnconfirmedPrice: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.pieceId, table.closetId, table.startDate] }),
    index().on(table.closetId, table.endDate),
  ],
);
export type PieceValuePeriodRow = typeof pieceValuePeriods.$inferSelect;
