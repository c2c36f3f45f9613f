import { and, eq, gt, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { PushDevice } from '../../adapters/push-service.js';
import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { sessions } from '../../db/schema/auth.js';
import { notifications, pushTokens } from '../../db/schema/notifications.js';
import type { Job } from '../../jobs/job.js';

/** Jobs that notify a user run ahead of a backlog of photos. */
export const NOTIFICATION_JOB_PRIORITY = -10;

/** Replaces the session's token, and takes `device` over from any earlier session on it. */
export async function registerPushDevice(
  context: AppContext,
  sessionId: string,
  device: PushDevice,
): Promise<void> {
  await context.pushService?.registerToken(device);
  await context.database.transaction(async (transaction) => {
    await transaction.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
    await transaction
      .insert(pushTokens)
      .values({ ...device, sessionId })
      .onConflictDoUpdate({ target: pushTokens.token, set: { ...device, sessionId } });
  });
}

function listPushDevices(executor: QueryExecutor, userId: string): Promise<PushDevice[]> {
  return executor
    .select({ token: pushTokens.token, platform: pushTokens.platform })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, new Date())));
}

export const sendPushJob: Job<{ notificationId: string }> = {
  name: 'send_push',
  payloadSchema: z.object({ notificationId: z.uuid() }),
  priority: NOTIFICATION_JOB_PRIORITY,
  maxAttempts: 10,
  async runJob({ database, pushService }, { notificationId }) {
    if (!pushService) return;
    // `pushedAt` commits only after the send, and its row lock excludes a second worker meanwhile.
    await database.transaction(async (transaction) => {
      const [notification] = await transaction
        .update(notifications)
        .set({ pushedAt: new Date() })
        .where(and(eq(notifications.id, notificationId), isNull(notifications.pushedAt)))
        .returning();
      if (!notification) return;
      const { userId, title, body, path } = notification;
      const devices = await listPushDevices(transaction, userId);
      if (devices.length === 0) return;
      await pushService.sendNotification(
        { userId, devices },
        { notificationId, title, body, path },
      );
    });
  },
};
