import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../columns.js';
import { clubs } from './clubs.js';
import { reviewStatus } from './photos.js';
import { runs } from './runs.js';
import { users } from './users.js';

export const reportReason = pgEnum('report_reason', [
  'spam',
  'harassment',
  'inappropriate',
  'privacy',
  'other',
]);

export const posts = pgTable(
  'posts',
  {
    ...idColumn,
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** A post outlives its club, on its author's profile. */
    clubId: uuid().references(() => clubs.id, { onDelete: 'set null' }),
    text: text().notNull(),
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.authorId, table.createdAt, table.id),
    index()
      .on(table.clubId, table.createdAt, table.id)
      .where(sql`${table.clubId} is not null`),
  ],
);

export const postRuns = pgTable(
  'post_runs',
  {
    postId: uuid()
      .primaryKey()
      .references(() => posts.id, { onDelete: 'cascade' }),
    runId: uuid()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    /** An output of `trimRoute`: the only form of a route that other users receive. */
    trimmedPolylines: text().array().notNull(),
  },
  (table) => [index().on(table.runId)],
);

export const postImages = pgTable(
  'post_images',
  {
    ...idColumn,
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null from the upload until the post is saved. */
    postId: uuid().references(() => posts.id, { onDelete: 'cascade' }),
    position: integer().notNull().default(0),
    width: integer().notNull(),
    height: integer().notNull(),
    ...createdAtColumn,
  },
  (table) => [index().on(table.postId), index().on(table.ownerId)],
);

export const postLikes = pgTable(
  'post_likes',
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.userId)],
);

export const comments = pgTable(
  'comments',
  {
    ...idColumn,
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    ...createdAtColumn,
  },
  (table) => [index().on(table.postId, table.createdAt, table.id), index().on(table.authorId)],
);

/** A dismissed report remains, and keeps its content hidden from the reporter. */
export const reports = pgTable(
  'reports',
  {
    ...idColumn,
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    postId: uuid().references(() => posts.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    reason: reportReason().notNull(),
    status: reviewStatus().notNull().default('pending'),
    ...createdAtColumn,
  },
  (table) => [
    uniqueIndex().on(table.postId, table.reporterId),
    uniqueIndex().on(table.commentId, table.reporterId),
    index().on(table.reporterId),
    check('reports_one_target', sql`num_nonnulls(${table.postId}, ${table.commentId}) = 1`),
  ],
);

export type PostRow = typeof posts.$inferSelect;
export type PostImageRow = typeof postImages.$inferSelect;
export type ReportRow = typeof reports.$inferSelect;
