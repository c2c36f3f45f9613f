import { z } from 'zod';
import { devicePlatform, notificationType } from '../../db/schema/notifications.js';
import { idSchema, opaqueValueSchema } from '../../http/validation.js';

export const notificationSchema = z
  .object({
    id: z.uuid(),
    type: z.enum(notificationType.enumValues).meta({ id: 'NotificationType' }),
    title: z.string(),
    body: z.string(),
    path: z.string().describe('The app route that the notification opens'),
    isRead: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'InboxNotification' });

export const unreadCountSchema = z.object({ unreadCount: z.int() });

export const notificationIdsSchema = z.object({
  ids: z.array(idSchema).max(200).optional().describe('Omit to select every notification'),
});

export const pushDeviceSchema = z
  .object({ token: opaqueValueSchema.max(1024), platform: z.enum(devicePlatform.enumValues) })
  .meta({ id: 'PushDevice' });

/** Orders, withdrawals and reviews answer the user's own requests, and cannot be muted. */
export const notificationPreferencesSchema = z
  .object({ bibAlert: z.boolean(), follow: z.boolean(), comment: z.boolean(), sale: z.boolean() })
  .meta({ id: 'NotificationPreferences' });

export type NotificationPreferences = z.output<typeof notificationPreferencesSchema>;
export type InboxNotification = z.output<typeof notificationSchema>;
export type UnreadCount = z.output<typeof unreadCountSchema>;
