import { sql } from 'drizzle-orm';
import {
  bigserial,
  customType,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { events } from './events.js';
import { photos } from './photos.js';

const int8Vector = customType<{ data: Int8Array; driverData: Buffer }>({
  dataType: () => 'bytea',
  toDriver: (vector) => Buffer.from(vector),
  fromDriver: (bytes) => new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length),
});

/** The faces in an event's photos. Write only while holding the event's row lock. */
export const faces = pgTable(
  'faces',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    /** Counts from 0 within the event, and is the face's position in the cache. */
    faceIndex: integer().notNull(),
    /** Rises with each change of `embedding`, so a cache loads only the rows above its own. */
    revision: bigserial({ mode: 'number' }),
    photoId: uuid()
      .notNull()
      .references(() => photos.id, { onDelete: 'cascade' }),
    modelId: text().notNull(),
    /** Null once the photo is deleted. The row remains so that every cache learns of it. */
    embedding: int8Vector(),
    /** The bib that this person wears in the photo, if it is known. */
    bib: text(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.faceIndex] }),
    index().on(table.eventId, table.revision),
    index()
      .on(table.eventId, table.bib)
      .where(sql`${table.bib} is not null`),
    index().on(table.photoId),
  ],
);

/** Pairs of very similar faces of one event, which spare a bib search from comparing any. */
export const faceLinks = pgTable(
  'face_links',
  {
    eventId: uuid().notNull(),
    laterFaceIndex: integer().notNull(),
    earlierFaceIndex: integer().notNull(),
    similarity: real().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.laterFaceIndex, table.earlierFaceIndex] }),
    index().on(table.eventId, table.earlierFaceIndex),
    foreignKey({
      name: 'face_links_later_face_fk',
      columns: [table.eventId, table.laterFaceIndex],
      foreignColumns: [faces.eventId, faces.faceIndex],
    }).onDelete('cascade'),
    foreignKey({
      name: 'face_links_earlier_face_fk',
      columns: [table.eventId, table.earlierFaceIndex],
      foreignColumns: [faces.eventId, faces.faceIndex],
    }).onDelete('cascade'),
  ],
);
