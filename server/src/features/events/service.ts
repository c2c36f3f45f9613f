import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { getSingleRow } from '../../db/database.js';
import { eventPhotographers, events, type EventRow } from '../../db/schema/events.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { signMediaUrl } from '../../media/signed-urls.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { normalizeSearchText } from '../../text/search-text.js';
import {
  assertPhotographerRole,
  lockEditableEvent,
  requireVisibleEvent,
  type EventWithMembership,
} from './access.js';
import type { EventChanges, NewEvent, RaceEvent } from './schemas.js';

const CREATION_LIMIT_PER_USER: RateLimit = {
  name: 'create-event',
  maxRequestCount: 60,
  windowS: 60 * 60,
};

export function mapEvent(
  context: AppContext,
  { event, membership }: EventWithMembership,
): RaceEvent {
  return {
    id: event.id,
    name: event.name,
    date: event.date,
    city: event.city,
    timeZone: event.timeZone,
    pricePerPhotoCents: event.pricePerPhotoCents,
    currency: event.currency,
    isCurrencyLocked: event.firstSaleAt !== null,
    status: event.status,
    coverUrl:
      event.coverId && signMediaUrl(context.config, `/events/${event.id}/covers/${event.coverId}`),
    photoCount: event.photoCount,
    membership,
  };
}

function buildSearchColumns({
  name,
  city,
}: Pick<EventRow, 'name' | 'city'>): Pick<EventRow, 'normalizedName' | 'normalizedCity'> {
  return { normalizedName: normalizeSearchText(name), normalizedCity: normalizeSearchText(city) };
}

export async function getEvent(
  context: AppContext,
  user: UserRow,
  eventId: string,
): Promise<RaceEvent> {
  return mapEvent(context, await requireVisibleEvent(context.database, user, eventId));
}

export async function createEvent(
  context: AppContext,
  user: UserRow,
  newEvent: NewEvent,
): Promise<RaceEvent> {
  assertPhotographerRole(user);
  await enforceRateLimit(context, CREATION_LIMIT_PER_USER, user.id);

  return context.database.transaction(async (transaction) => {
    const event = getSingleRow(
      await transaction
        .insert(events)
        .values({ ...newEvent, ...buildSearchColumns(newEvent), ownerId: user.id })
        .returning(),
    );
    await transaction.insert(eventPhotographers).values({ eventId: event.id, userId: user.id });
    return mapEvent(context, { event, membership: 'owner' });
  });
}

export function updateEvent(
  context: AppContext,
  user: UserRow,
  eventId: string,
  changes: EventChanges,
): Promise<RaceEvent> {
  return context.database.transaction(async (transaction) => {
    const event = await lockEditableEvent(transaction, user, eventId);
    if (event.firstSaleAt && changes.currency && changes.currency !== event.currency) {
      throw new ApiError('currency_locked', `Event ${eventId} has sales in ${event.currency}`);
    }
    const rows = await transaction
      .update(events)
      .set({ ...changes, ...buildSearchColumns({ ...event, ...changes }) })
      .where(eq(events.id, eventId))
      .returning();
    return mapEvent(context, { event: getSingleRow(rows), membership: 'owner' });
  });
}
