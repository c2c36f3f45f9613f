import { and, eq, exists, sql, type SQL } from 'drizzle-orm';
import { getSingleRow, type QueryExecutor } from '../../db/database.js';
import { eventPhotographers, events, type EventRow } from '../../db/schema/events.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import type { RaceEvent } from './schemas.js';

type Membership = RaceEvent['membership'];

export interface EventWithMembership {
  event: EventRow;
  membership: Membership;
}

export function assertPhotographerRole(user: UserRow): void {
  if (!user.roles.includes('photographer')) {
    throw new ApiError('photographer_role_required', 'The caller lacks the photographer role');
  }
}

/** The relation of `user` to the `events` row of the enclosing query. */
export function selectMembership(executor: QueryExecutor, user: UserRow): SQL<Membership> {
  const photographerRow = executor
    .select()
    .from(eventPhotographers)
    .where(and(eq(eventPhotographers.eventId, events.id), eq(eventPhotographers.userId, user.id)));
  return sql<Membership>`
    case
      when ${eq(events.ownerId, user.id)} then 'owner'
      when ${exists(photographerRow)} then 'photographer'
      else 'none'
    end
  `;
}

/** A draft exists only for its photographers: everyone else gets `not_found`. */
export async function requireVisibleEvent(
  executor: QueryExecutor,
  user: UserRow,
  eventId: string,
): Promise<EventWithMembership> {
  const [row] = await executor
    .select({ event: events, membership: selectMembership(executor, user) })
    .from(events)
    .where(eq(events.id, eventId));
  if (!row || (row.event.status === 'draft' && row.membership === 'none')) {
    throw new ApiError('not_found', `Event ${eventId} does not exist`);
  }
  return row;
}

export async function requireEventPhotographer(
  executor: QueryExecutor,
  user: UserRow,
  eventId: string,
): Promise<EventWithMembership> {
  const row = await requireVisibleEvent(executor, user, eventId);
  if (row.membership === 'none') {
    throw new ApiError('forbidden', `The caller is not a photographer of event ${eventId}`);
  }
  return row;
}

/** Every transaction that changes an event or one of its photos takes this lock first. */
export async function lockEvent(transaction: QueryExecutor, eventId: string): Promise<EventRow> {
  return getSingleRow(
    await transaction.select().from(events).where(eq(events.id, eventId)).for('no key update'),
  );
}

/** Locks an event that `user` owns and that is not closed, until `transaction` ends. */
export async function lockEditableEvent(
  transaction: QueryExecutor,
  user: UserRow,
  eventId: string,
): Promise<EventRow> {
  const { membership } = await requireVisibleEvent(transaction, user, eventId);
  if (membership !== 'owner') {
    throw new ApiError('forbidden', `The caller does not own event ${eventId}`);
  }
  const event = await lockEvent(transaction, eventId);
  if (event.status === 'closed') throw new ApiError('event_closed', `Event ${eventId} is closed`);
  return event;
}
