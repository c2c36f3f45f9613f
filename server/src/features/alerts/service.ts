import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { getSingleRow } from '../../db/database.js';
import { getCreationSortKey, isOlderThanCursor, orderNewestFirst } from '../../db/newest-first.js';
import { bibAlerts, type BibAlertRow } from '../../db/schema/alerts.js';
import { events, type EventRow } from '../../db/schema/events.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { enqueueJob } from '../../jobs/job.js';
import { requireVisibleEvent } from '../events/access.js';
import { lockUser } from '../users/locks.js';
import { notifyAlertMatchesJob } from './matches.js';
import type { AlertChanges, AlertQuery, BibAlert, NewAlert } from './schemas.js';

const MAX_ALERTS_PER_USER = 100;

function mapAlert(alert: BibAlertRow, event: EventRow): BibAlert {
  return {
    id: alert.id,
    eventId: event.id,
    eventName: event.name,
    eventDate: event.date,
    bib: alert.bib,
    isActive: alert.isActive,
    lastNotifiedAt: alert.lastNotifiedAt?.toISOString() ?? null,
  };
}

function isOwnAlert(user: UserRow, alertId: string): SQL | undefined {
  return and(eq(bibAlerts.id, alertId), eq(bibAlerts.userId, user.id));
}

/** Creating an alert that `user` already has resumes it. */
export function createAlert(
  context: AppContext,
  user: UserRow,
  newAlert: NewAlert,
): Promise<BibAlert> {
  return context.database.transaction(async (transaction) => {
    const { event } = await requireVisibleEvent(transaction, user, newAlert.eventId);
    // The lock keeps concurrent requests from exceeding MAX_ALERTS_PER_USER together.
    await lockUser(transaction, user.id);
    const rows = await transaction
      .insert(bibAlerts)
      .values({ ...newAlert, userId: user.id })
      .onConflictDoUpdate({
        target: [bibAlerts.eventId, bibAlerts.bib, bibAlerts.userId],
        set: { isActive: true },
      })
      .returning();
    const alertCount = await transaction.$count(bibAlerts, eq(bibAlerts.userId, user.id));
    if (alertCount > MAX_ALERTS_PER_USER) {
      throw new ApiError('too_many_alerts', `A user has at most ${MAX_ALERTS_PER_USER} alerts`);
    }
    const alert = getSingleRow(rows);
    await enqueueJob(transaction, notifyAlertMatchesJob, { alertId: alert.id });
    return mapAlert(alert, event);
  });
}

export async function listAlerts(
  context: AppContext,
  user: UserRow,
  { eventId, cursor, limit }: AlertQuery,
): Promise<Page<BibAlert>> {
  const rows = await context.database
    .select({ alert: bibAlerts, event: events })
    .from(bibAlerts)
    .innerJoin(events, eq(events.id, bibAlerts.eventId))
    .where(
      and(
        eq(bibAlerts.userId, user.id),
        eventId ? eq(bibAlerts.eventId, eventId) : undefined,
        isOlderThanCursor(bibAlerts, cursor),
      ),
    )
    .orderBy(...orderNewestFirst(bibAlerts))
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: ({ alert }) => getCreationSortKey(alert),
    mapRow: ({ alert, event }) => mapAlert(alert, event),
  });
}

/** Resuming an alert sends the matches that were waiting when it was paused. */
export function updateAlert(
  context: AppContext,
  user: UserRow,
  alertId: string,
  changes: AlertChanges,
): Promise<BibAlert> {
  return context.database.transaction(async (transaction) => {
    const [alert] = await transaction
      .update(bibAlerts)
      .set(changes)
      .where(isOwnAlert(user, alertId))
      .returning();
    if (!alert) throw new ApiError('not_found', `Alert ${alertId} does not exist`);
    if (alert.isActive) await enqueueJob(transaction, notifyAlertMatchesJob, { alertId });
    const eventRows = await transaction.select().from(events).where(eq(events.id, alert.eventId));
    return mapAlert(alert, getSingleRow(eventRows));
  });
}

export async function deleteAlert(
  context: AppContext,
  user: UserRow,
  alertId: string,
): Promise<void> {
  await context.database.delete(bibAlerts).where(isOwnAlert(user, alertId));
}
