import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { mutedNotificationTypes } from '../../db/schema/notifications.js';
import type { UserRow } from '../../db/schema/users.js';
import { notificationPreferencesSchema, type NotificationPreferences } from './schemas.js';

export async function getNotificationPreferences(
  context: AppContext,
  user: UserRow,
): Promise<NotificationPreferences> {
  const rows = await context.database
    .select()
    .from(mutedNotificationTypes)
    .where(eq(mutedNotificationTypes.userId, user.id));
  const isEnabled = (type: keyof NotificationPreferences): boolean =>
    rows.every((row) => row.type !== type);
  return {
    bibAlert: isEnabled('bibAlert'),
    follow: isEnabled('follow'),
    comment: isEnabled('comment'),
    sale: isEnabled('sale'),
  };
}

export async function updateNotificationPreferences(
  context: AppContext,
  user: UserRow,
  changes: Partial<NotificationPreferences>,
): Promise<NotificationPreferences> {
  for (const type of notificationPreferencesSchema.keyof().options) {
    if (changes[type] === true) {
      await context.database
        .delete(mutedNotificationTypes)
        .where(
          and(eq(mutedNotificationTypes.userId, user.id), eq(mutedNotificationTypes.type, type)),
        );
    } else if (changes[type] === false) {
      await context.database
        .insert(mutedNotificationTypes)
        .values({ userId: user.id, type })
        .onConflictDoNothing();
    }
  }
  return getNotificationPreferences(context, user);
}
