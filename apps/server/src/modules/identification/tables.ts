import { deserialize, serialize } from 'node:v8';
import { sql } from 'drizzle-orm';
import { bit, check, customType, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  type AppearanceDescriptor,
  type Fingerprint,
  type PhotoReading,
  SIGNATURE_BIT_COUNT,
} from '../../analysis/image-recognition';
import { timestampColumn } from '../../infrastructure/columns';
import { listings } from '../market-index/tables';
import { photos } from '../media/tables';
import { users } from '../users/tables';

export interface ImageMatches {
  colors: string[];
  duplicateListingIds: string[];
  /** Photos of the same user. */
  duplicatePhotoKeys: string[];
  /** The most alike first. */
  similarListings: { listingId: string; score: number; isClose: boolean }[];
}

export type PhotoAnalysis = PhotoReading & ImageMatches;

/** Typed arrays in the structured clone format, which later versions of Node keep reading. */
const serializedColumn = customType<{ data: unknown; driverData: Buffer }>({
  dataType: () => 'bytea',
  toDriver: (value) => serialize(value),
  fromDriver: (bytes): unknown => deserialize(bytes),
});

export const photoAnalyses = pgTable('photo_analyses', {
  photoKey: uuid()
    .primaryKey()
    .references(() => photos.key, { onDelete: 'cascade' }),
  /** Until then one process is analyzing the photo; afterwards another may take over. */
  leaseExpiresAt: timestampColumn().notNull(),
  analysis: jsonb().$type<PhotoAnalysis>(),
});

/** The image of a listing, which any user's photo may match, or a photo, for its owner alone. */
export const indexedImages = pgTable(
  'indexed_images',
  {
    id: uuid().primaryKey().defaultRandom(),
    listingId: uuid()
      .unique()
      .references(() => listings.id, { onDelete: 'cascade' }),
    imageUrl: text(),
    photoKey: uuid()
      .unique()
      .references(() => photos.key, { onDelete: 'cascade' }),
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    signature: bit({ dimensions: SIGNATURE_BIT_COUNT }).notNull(),
    wholeDescriptor: serializedColumn().$type<AppearanceDescriptor>().notNull(),
    descriptor: serializedColumn().$type<AppearanceDescriptor>().notNull(),
    fingerprint: serializedColumn().$type<Fingerprint>().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    check(
      'indexed_images_has_one_source',
      sql`(${table.listingId} is null) = (${table.ownerId} is not null)`,
    ),
  ],
);
