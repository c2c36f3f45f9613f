import { and, eq, inArray, not } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../../db/database.js';
import { alertMatches, bibAlerts, type BibAlertRow } from '../../db/schema/alerts.js';
import { events } from '../../db/schema/events.js';
import { photoBibs, photos } from '../../db/schema/photos.js';
import { enqueueJob, type Job } from '../../jobs/job.js';
import { NOTIFICATION_JOB_PRIORITY } from '../notifications/push.js';
import { notifyUser } from '../notifications/service.js';
import { isPhotoEventPublished, isPhotoVisibleTo } from '../photos/visibility.js';

/** An alert notifies at most once in this interval. */
const BATCH_INTERVAL_MS = 10 * 60 * 1000;

/** Marks the waiting matches that the alert's user can find by bib now, and returns their count. */
async function claimWaitingMatches(
  transaction: QueryExecutor,
  alert: BibAlertRow,
): Promise<number> {
  const findablePhotoIds = transaction
    .select({ id: photos.id })
    .from(photoBibs)
    .innerJoin(photos, eq(photos.id, photoBibs.photoId))
    .where(
      and(
        eq(photoBibs.eventId, alert.eventId),
        eq(photoBibs.bib, alert.bib),
        isPhotoVisibleTo({ id: alert.userId }),
        isPhotoEventPublished(),
      ),
    );
  const matches = await transaction
    .update(alertMatches)
    .set({ isNotified: true })
    .where(
      and(
        eq(alertMatches.alertId, alert.id),
        not(alertMatches.isNotified),
        inArray(alertMatches.photoId, findablePhotoIds),
      ),
    )
    .returning();
  return matches.length;
}

async function notifyAlertMatches(transaction: QueryExecutor, alertId: string): Promise<void> {
  const [row] = await transaction
    .select({ alert: bibAlerts, eventName: events.name })
    .from(bibAlerts)
    .innerJoin(events, eq(events.id, bibAlerts.eventId))
    .where(eq(bibAlerts.id, alertId))
    .for('no key update', { of: bibAlerts });
  if (!row?.alert.isActive) return;
  const { alert, eventName } = row;

  const now = new Date();
  const intervalEnd = new Date((alert.lastNotifiedAt?.getTime() ?? 0) + BATCH_INTERVAL_MS);
  if (now < intervalEnd) {
    const options = { runAt: intervalEnd, jobKey: `alert:${alertId}:${intervalEnd.getTime()}` };
    return enqueueJob(transaction, notifyAlertMatchesJob, { alertId }, options);
  }

  const photoCount = await claimWaitingMatches(transaction, alert);
  if (photoCount === 0) return;
  await transaction.update(bibAlerts).set({ lastNotifiedAt: now }).where(eq(bibAlerts.id, alertId));
  await notifyUser(transaction, alert.userId, {
    type: 'bibAlert',
    title: `${photoCount} new ${photoCount === 1 ? 'photo' : 'photos'} of bib ${alert.bib}`,
    body: eventName,
    path: `/events/${alert.eventId}/results?bib=${alert.bib}`,
  });
}

export const notifyAlertMatchesJob: Job<{ alertId: string }> = {
  name: 'notify_alert_matches',
  payloadSchema: z.object({ alertId: z.uuid() }),
  priority: NOTIFICATION_JOB_PRIORITY,
  runJob: ({ database }, { alertId }) =>
    database.transaction((transaction) => notifyAlertMatches(transaction, alertId)),
};

/** Call this in the transaction that puts a photo on sale, unhides it or changes its bibs. */
export async function recordAlertMatches(
  transaction: QueryExecutor,
  photoId: string,
): Promise<void> {
  const matches = await transaction
    .select({ alertId: bibAlerts.id, photoId: photoBibs.photoId })
    .from(photoBibs)
    .innerJoin(
      bibAlerts,
      and(eq(bibAlerts.eventId, photoBibs.eventId), eq(bibAlerts.bib, photoBibs.bib)),
    )
    .where(and(eq(photoBibs.photoId, photoId), bibAlerts.isActive))
    .for('key share', { of: bibAlerts });
  for (const match of matches) {
    await transaction.insert(alertMatches).values(match).onConflictDoNothing();
    // No job key: a job that starts before `transaction` commits must not absorb this one.
    await enqueueJob(transaction, notifyAlertMatchesJob, { alertId: match.alertId });
  }
}
