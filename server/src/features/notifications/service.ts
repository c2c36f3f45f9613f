import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { getSingleRow, type QueryExecutor } from '../../db/database.js';
import { getCreationSortKey, isOlderThanCursor, orderNewestFirst } from '../../db/newest-first.js';
import {
  mutedNotificationTypes,
  notifications,
  type NotificationRow,
} from '../../db/schema/notifications.js';
import type { UserRow } from '../../db/schema/users.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import { enqueueJob } from '../../jobs/job.js';
import { sendPushJob } from './push.js';
import type { InboxNotification, UnreadCount } from './schemas.js';

/**
 * Adds `content` to the user's inbox and pushes it, if and when `transaction` commits. Does nothing
 * if the user has muted its type.
 */
export async function notifyUser(
  transaction: QueryExecutor,
  userId: string,
  content: Pick<NotificationRow, 'type' | 'title' | 'body' | 'path'> &
    Partial<Pick<NotificationRow, 'actorId' | 'commentId'>>,
): Promise<void> {
  const isMuted = and(
    eq(mutedNotificationTypes.userId, userId),
    eq(mutedNotificationTypes.type, content.type),
  );
  if ((await transaction.$count(mutedNotificationTypes, isMuted)) > 0) return;
  const rows = await transaction
    .insert(notifications)
    .values({ ...content, userId })
    .returning({ notificationId: notifications.id });
  await enqueueJob(transaction, sendPushJob, getSingleRow(rows));
}

function mapNotification(notification: NotificationRow): InboxNotification {
  const { id, type, title, body, path, readAt, createdAt } = notification;
  return {
    id,
    type,
    title,
    body,
    path,
    isRead: readAt !== null,
    createdAt: createdAt.toISOString(),
  };
}

function isUnreadBy(user: UserRow): SQL | undefined {
  return and(eq(notifications.userId, user.id), isNull(notifications.readAt));
}

export async function listNotifications(
  context: AppContext,
  user: UserRow,
  { cursor, limit }: PageQuery,
): Promise<Page<InboxNotification>> {
  const rows = await context.database
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, user.id), isOlderThanCursor(notifications, cursor)))
    .orderBy(...orderNewestFirst(notifications))
    .limit(limit + 1);
  return buildPage(rows, { limit, getSortKey: getCreationSortKey, mapRow: mapNotification });
}

export async function getUnreadCount(context: AppContext, user: UserRow): Promise<UnreadCount> {
  return { unreadCount: await context.database.$count(notifications, isUnreadBy(user)) };
}

/** Marks every notification of `user` as read if `notificationIds` is undefined. */
export async function markNotificationsRead(
  context: AppContext,
  user: UserRow,
  notificationIds: string[] | undefined,
): Promise<UnreadCount> {
  await context.database
    .update(notifications)
    .set({ readAt: new Date() })
    .where(and(isUnreadBy(user), notificationIds && inArray(notifications.id, notificationIds)));
  return getUnreadCount(context, user);
}
