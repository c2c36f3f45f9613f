import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { sortBy } from 'es-toolkit';
import { useAccount, useUser } from '@/contexts/AccountContext';
import { readData, type ApiClient } from '@/lib/api/client';
import { LOCAL_QUERY_OPTIONS } from '@/lib/api/query-client';
import type { LocalDatabase } from '@/lib/database/database';
import { openEvents, type OpenEvent } from '@/lib/database/schema/tether';
import { eventKeys } from '@/lib/events/queries';

const PAGE_SIZE = 100;

async function fetchOpenEvents(api: ApiClient, cursor?: string): Promise<OpenEvent[]> {
  const { items, nextCursor } = await readData(
    api.GET('/me/events', { params: { query: { cursor, limit: PAGE_SIZE } } }),
  );
  const events = items
    .filter(({ status }) => status === 'open')
    .map(({ id, name, city, date }) => ({ id, name, city, date }));
  return nextCursor ? [...events, ...(await fetchOpenEvents(api, nextCursor))] : events;
}

function storeOpenEvents(database: LocalDatabase, events: OpenEvent[]): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.delete(openEvents);
    if (events.length > 0) await transaction.insert(openEvents).values(events);
  });
}

function sortByDaysFromToday(events: OpenEvent[]): OpenEvent[] {
  return sortBy(events, [
    ({ date }) => Math.abs(differenceInCalendarDays(parseISO(date), new Date())),
  ]);
}

/** Fetches a photographer's open events, and stores them on the phone. */
export function useOpenEventSync(): UseQueryResult<OpenEvent[]> {
  const { api, database } = useAccount();
  return useQuery({
    queryKey: eventKeys.openList,
    async queryFn() {
      const events = await fetchOpenEvents(api);
      await storeOpenEvents(database, events);
      return events;
    },
    enabled: useUser().roles.includes('photographer'),
  });
}

/**
 * Every event that takes the user's uploads, the one nearest to today first. Until the server has
 * answered `query`, `events` is the stored list, or undefined if that is empty.
 */
export function useOpenEvents(): {
  query: UseQueryResult<OpenEvent[]>;
  events: OpenEvent[] | undefined;
} {
  const { database } = useAccount();
  const query = useOpenEventSync();
  const { data: storedEvents } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: eventKeys.storedOpenList,
    queryFn: () => database.select().from(openEvents).all(),
  });
  const events = query.data ?? (storedEvents?.length ? storedEvents : undefined);
  return { query, events: events && sortByDaysFromToday(events) };
}
