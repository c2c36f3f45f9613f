import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, TIMESTAMP_OPTIONS } from '../columns.js';
import { events } from './events.js';
import { users } from './users.js';

export const photoStatus = pgEnum('photo_status', [
  'uploading',
  'processing',
  'onSale',
  'failed',
  'duplicate',
]);

export const photoFailureReason = pgEnum('photo_failure_reason', [
  'truncated',
  'notAnImage',
  'heic',
  'tooManyPixels',
  'processingError',
]);

export const bibSource = pgEnum('bib_source', ['read', 'typed']);

export const reviewStatus = pgEnum('review_status', ['pending', 'upheld', 'dismissed']);

/** A photo that has been on sale keeps its row when it is deleted, since purchases refer to it. */
export const photos = pgTable(
  'photos',
  {
    ...idColumn,
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    photographerId: uuid()
      .notNull()
      .references(() => users.id),
    filename: text().notNull(),
    status: photoStatus().notNull(),
    failureReason: photoFailureReason(),
    /** SHA-256 of the uploaded bytes in hex, set when the upload finishes. */
    contentHash: text(),
    /** The first copy of the same bytes in this event, if `status` is `duplicate`. */
    duplicateOfPhotoId: uuid().references((): AnyPgColumn => photos.id),
    /** The preset requested at upload. It has no foreign key, since presets are purged. */
    presetId: uuid(),
    /** Processing has written a styled copy, from which previews and downloads come. */
    isStyled: boolean().notNull().default(false),
    /** The upright original's size in pixels; 0 until processing sets it. */
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
    /** In base64; empty until processing sets it. */
    thumbhash: text().notNull().default(''),
    /** The EXIF capture time, or the start of the upload for a file without one. */
    takenAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
    uploadedAt: timestamp(TIMESTAMP_OPTIONS),
    /** The user who hid the photo; null while it is shown. */
    hiddenById: uuid().references(() => users.id),
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.eventId, table.createdAt, table.id),
    index().on(table.photographerId, table.createdAt),
    index()
      .on(table.duplicateOfPhotoId)
      .where(sql`${table.duplicateOfPhotoId} is not null`),
    index()
      .on(table.hiddenById)
      .where(sql`${table.hiddenById} is not null`),
    index('photos_on_sale_index')
      .on(table.eventId, table.photographerId)
      .where(
        sql`${table.status} = 'onSale' and ${table.hiddenById} is null and ${table.deletedAt} is null`,
      ),
    index('photos_unfinished_index')
      .on(table.createdAt)
      .where(sql`${table.status} in ('uploading', 'processing')`),
    index('photos_hidden_or_failed_index')
      .on(table.eventId, table.createdAt, table.id)
      .where(sql`${table.hiddenById} is not null or ${table.status} = 'failed'`),
    uniqueIndex('photos_first_copy_index')
      .on(table.eventId, table.contentHash)
      .where(sql`${table.status} in ('processing', 'onSale') and ${table.deletedAt} is null`),
  ],
);

/** The primary key leads with event and bib, so a search reads only its own matches. */
export const photoBibs = pgTable(
  'photo_bibs',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    /** An output of `bibSchema`. */
    bib: text().notNull(),
    photoId: uuid()
      .notNull()
      .references(() => photos.id, { onDelete: 'cascade' }),
    source: bibSource().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.bib, table.photoId] }),
    index().on(table.photoId),
  ],
);

/** The photo stays hidden from the requester whatever the review decides. */
export const removalRequests = pgTable(
  'removal_requests',
  {
    ...idColumn,
    photoId: uuid()
      .notNull()
      .references(() => photos.id, { onDelete: 'cascade' }),
    requesterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: text().notNull(),
    status: reviewStatus().notNull().default('pending'),
    ...createdAtColumn,
  },
  (table) => [
    uniqueIndex().on(table.requesterId, table.photoId),
    index().on(table.photoId),
    index().on(table.status, table.createdAt),
  ],
);

export type PhotoRow = typeof photos.$inferSelect;
