import { and, asc, count, desc, eq, gte, inArray, lte, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { eventPhotographers, events } from '../../db/schema/events.js';
import type { UserRow } from '../../db/schema/users.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { calendarDateSchema, idSchema } from '../../http/validation.js';
import { containsAllWords, normalizeSearchText } from '../../text/search-text.js';
import { selectMembership } from './access.js';
import type { EventSearchQuery, RaceEvent } from './schemas.js';
import { mapEvent } from './service.js';

const MAX_CITY_COUNT = 12;

const sortKeySchema = z.object({ date: calendarDateSchema, id: idSchema });

const ORDERINGS = {
  asc: { sortBy: asc, afterOperator: sql`>` },
  desc: { sortBy: desc, afterOperator: sql`<` },
};

async function listEvents(
  context: AppContext,
  user: UserRow,
  filter: SQL | undefined,
  { cursor, limit, order }: PageQuery & Pick<EventSearchQuery, 'order'>,
): Promise<Page<RaceEvent>> {
  const { sortBy, afterOperator } = ORDERINGS[order];
  const after = decodeCursor(cursor, sortKeySchema);
  const rows = await context.database
    .select({ event: events, membership: selectMembership(context.database, user) })
    .from(events)
    .where(
      and(
        filter,
        after && sql`(${events.date}, ${events.id}) ${afterOperator} (${after.date}, ${after.id})`,
      ),
    )
    .orderBy(sortBy(events.date), sortBy(events.id))
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: ({ event }) => ({ date: event.date, id: event.id }),
    mapRow: (row) => mapEvent(context, row),
  });
}

export function searchEvents(
  context: AppContext,
  user: UserRow,
  query: EventSearchQuery,
): Promise<Page<RaceEvent>> {
  const nameAndCity = sql`${events.normalizedName} || ' ' || ${events.normalizedCity}`;
  const filter = and(
    ne(events.status, 'draft'),
    query.q ? containsAllWords(nameAndCity, query.q) : undefined,
    query.city ? eq(events.normalizedCity, normalizeSearchText(query.city)) : undefined,
    query.dateFrom ? gte(events.date, query.dateFrom) : undefined,
    query.dateTo ? lte(events.date, query.dateTo) : undefined,
  );
  return listEvents(context, user, filter, query);
}

export function listPhotographerEvents(
  context: AppContext,
  user: UserRow,
  query: PageQuery,
): Promise<Page<RaceEvent>> {
  const joinedEventIds = context.database
    .select({ id: eventPhotographers.eventId })
    .from(eventPhotographers)
    .where(eq(eventPhotographers.userId, user.id));
  return listEvents(context, user, inArray(events.id, joinedEventIds), { ...query, order: 'desc' });
}

/** Returns the cities with the most published events, each in its most common spelling. */
export async function listEventCities(context: AppContext): Promise<string[]> {
  const rows = await context.database
    .select({ city: sql<string>`mode() within group (order by ${events.city})` })
    .from(events)
    .where(ne(events.status, 'draft'))
    .groupBy(events.normalizedCity)
    .orderBy(desc(count()), events.normalizedCity)
    .limit(MAX_CITY_COUNT);
  return rows.map(({ city }) => city);
}
