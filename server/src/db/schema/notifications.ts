import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, TIMESTAMP_OPTIONS } from '../columns.js';
import { sessions } from './auth.js';
import { comments } from './posts.js';
import { users } from './users.js';

export const notificationType = pgEnum('notification_type', [
  'bibAlert',
  'order',
  'sale',
  'withdrawal',
  'review',
  'follow',
  'comment',
  'ownership',
]);
export const devicePlatform = pgEnum('device_platform', ['ios', 'android']);

export const notifications = pgTable(
  'notifications',
  {
    ...idColumn,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: notificationType().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** The app route that the notification opens. */
    path: text().notNull(),
    /** The user whom the text names and the comment that it quotes. It is deleted with either. */
    actorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    readAt: timestamp(TIMESTAMP_OPTIONS),
    pushedAt: timestamp(TIMESTAMP_OPTIONS),
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.actorId, table.userId),
    index().on(table.commentId),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`${table.readAt} is null`),
  ],
);

export const mutedNotificationTypes = pgTable(
  'muted_notification_types',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: notificationType().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.type] })],
);

/** A token belongs to a session, so sign-out and session expiry remove it. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    platform: devicePlatform().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.sessionId)],
);

export type NotificationRow = typeof notifications.$inferSelect;
