import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The upload queue: one row for each photo on its way to an event. */
export const uploads = sqliteTable(
  'uploads',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    eventId: text().notNull(),
    filename: text().notNull(),
    /** The key of the local copy in `FileService`. */
    fileKey: text().notNull(),
    sizeBytes: integer().notNull(),
    sentBytes: integer().notNull().default(0),
    /** The server's offset at the start of the latest attempt. */
    confirmedBytes: integer().notNull().default(0),
    /** Frames from a tethered camera wait while that camera is disconnected. */
    isFromCamera: integer({ mode: 'boolean' }).notNull().default(false),
    /** The frame may not be on the camera's card, so it is never reduced, and kept if it fails. */
    isOnlyCopy: integer({ mode: 'boolean' }).notNull().default(false),
    /** The Style preset that was selected when the frame was copied. */
    presetId: text(),
    status: text({ enum: ['queued', 'uploading', 'processing', 'onSale', 'failed'] })
      .notNull()
      .default('queued'),
    /** The server's id, set once the upload has been created there. */
    photoId: text(),
    failureCount: integer().notNull().default(0),
    /** Epoch milliseconds before which a queued row is not attempted. */
    nextAttemptAtMs: integer().notNull().default(0),
    /** For a failed row: the cause in the user's words, and whether Retry can help. */
    failureMessage: text(),
    isRetryable: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('uploads_status_index').on(table.status, table.id),
    index('uploads_event_index').on(table.eventId, table.status),
    index('uploads_event_order_index').on(table.eventId, table.id),
  ],
);

export type UploadRow = typeof uploads.$inferSelect;
