import type {
  Category,
  Condition,
  Estimate,
  PieceList,
  PieceStatus,
  Sale,
  UsdValue,
} from '@worthrobe/contract';
import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { bigintColumn, timestampColumn } from '../../infrastructure/columns';
import { closets } from '../closets/tables';
import { users } from '../users/tables';

export const pieces = pgTable(
  'pieces',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    closetId: uuid()
      .notNull()
      .references(() => closets.id, { onDelete: 'cascade' }),
    list: text().$type<PieceList>().notNull(),
    status: text().$type<PieceStatus>().notNull(),
    name: text().notNull(),
    brand: text(),
    model: text(),
    colorway: text(),
    styleCode: text(),
    barcode: text(),
    serialNumber: text(),
    category: text().$type<Category>().notNull(),
    size: text(),
    condition: text().$type<Condition>().notNull(),
    purchasePriceCents: bigintColumn(),
    currency: text().notNull(),
    purchaseDate: date(),
    paidUsd: jsonb().$type<UsdValue>(),
    notes: text().notNull(),
    photoKeys: uuid().array().notNull(),
    sourceUrl: text(),
    estimate: jsonb().$type<Estimate>(),
    sale: jsonb().$type<Sale>(),
    /** No foreign key: deleting an original would lock other users' rows, and could deadlock. */
    savedFromPieceId: uuid(),
    /** The key in `photoKeys` that belongs to the original of a saved copy. */
    savedPhotoKey: uuid(),
    /** The owner's change counter at the last write to the piece, its sources or its estimate. */
    changeCounter: bigintColumn().notNull(),
    createdAt: timestampColumn().notNull(),
    updatedAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.changeCounter, table.id),
    index().on(table.closetId, table.createdAt, table.id),
    index().on(table.createdAt, table.id),
    index().using('gin', table.photoKeys),
    uniqueIndex()
      .on(table.savedFromPieceId, table.ownerId)
      .where(sql`${table.savedFromPieceId} is not null`),
    check('pieces_sold_has_sale', sql`(${table.list} = 'sold') = (${table.sale} is not null)`),
  ],
);
export type PieceRow = typeof pieces.$inferSelect;

/** What the search index holds for a piece. The migration `search_entries` defines the functions. */
export function toSearchKeys(words: AnyPgColumn): SQL {
  return sql`(list_word_prefixes(${words}) || list_prefix_pairs(${words}))`;
}

/** For Discover's search. Apart from `pieces`, so that a new estimate does not rewrite its index. */
export const searchEntries = pgTable(
  'search_entries',
  {
    pieceId: uuid()
      .primaryKey()
      .references(() => pieces.id, { onDelete: 'cascade' }),
    /** The piece's `createdAt`. */
    createdAt: timestampColumn().notNull(),
    /** The normalized words of the piece's public identity fields. */
    words: text().array().notNull(),
  },
  (table) => [
    index().on(table.createdAt, table.pieceId),
    // Every lookup reads the whole pending list, whose default limit is 4,096 kB.
    index('search_entries_keys_index')
      .using('gin', toSearchKeys(table.words))
      .with({ gin_pending_list_limit: 256 }),
  ],
);

export const pieceTombstones = pgTable(
  'piece_tombstones',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    pieceId: uuid().notNull(),
    changeCounter: bigintColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.pieceId] }),
    index().on(table.ownerId, table.changeCounter, table.pieceId),
  ],
);
