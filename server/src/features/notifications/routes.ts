import { sessionAccess } from '../../http/access.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { getNotificationPreferences, updateNotificationPreferences } from './preferences.js';
import { registerPushDevice } from './push.js';
import {
  notificationIdsSchema,
  notificationPreferencesSchema,
  notificationSchema,
  pushDeviceSchema,
  unreadCountSchema,
} from './schemas.js';
import { getUnreadCount, listNotifications, markNotificationsRead } from './service.js';

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: 'List the caller’s inbox, newest first',
    access: sessionAccess,
    query: pageQuerySchema,
    response: returnJson(createPageSchema(notificationSchema)),
    handleRequest: ({ context, user, query }) => listNotifications(context, user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    operationId: 'getUnreadCount',
    summary: 'Count the caller’s unread notifications',
    access: sessionAccess,
    response: returnJson(unreadCountSchema),
    handleRequest: ({ context, user }) => getUnreadCount(context, user),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markNotificationsRead',
    summary: 'Mark some or all of the caller’s notifications as read',
    access: sessionAccess,
    body: acceptJson(notificationIdsSchema),
    response: returnJson(unreadCountSchema),
    handleRequest: ({ context, user, body }) => markNotificationsRead(context, user, body.ids),
  }),
  defineRoute({
    method: 'put',
    path: '/me/push-token',
    operationId: 'registerPushToken',
    summary: 'Send pushes to this device until the session ends',
    access: sessionAccess,
    body: acceptJson(pushDeviceSchema),
    response: returnNoContent(),
    handleRequest: ({ context, sessionId, body }) => registerPushDevice(context, sessionId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/notification-preferences',
    operationId: 'getNotificationPreferences',
    summary: 'Get which types of notification the caller receives',
    access: sessionAccess,
    response: returnJson(notificationPreferencesSchema),
    handleRequest: ({ context, user }) => getNotificationPreferences(context, user),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notification-preferences',
    operationId: 'updateNotificationPreferences',
    summary: 'Turn types of notification on or off, in the inbox and as pushes',
    access: sessionAccess,
    body: acceptJson(notificationPreferencesSchema.partial()),
    response: returnJson(notificationPreferencesSchema),
    handleRequest: ({ context, user, body }) => updateNotificationPreferences(context, user, body),
  }),
];
