import { differenceInCalendarDays, parseISO } from 'date-fns';
import { sortBy } from 'es-toolkit';
import { useEffect } from 'react';
import type { PagedQuery } from '@/lib/api/types';
import { usePhotographerEvents, type RaceEvent } from '@/lib/events/queries';

function countDaysFromToday({ date }: RaceEvent): number {
  return Math.abs(differenceInCalendarDays(parseISO(date), new Date()));
}

/** Every event that takes the user's uploads, the one nearest to today first. */
export function useOpenEvents(): {
  query: PagedQuery<RaceEvent>;
  openEvents: RaceEvent[] | undefined;
} {
  const query = usePhotographerEvents();
  const { data: events, hasNextPage, isFetching, isError, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const openEvents = events?.filter((event) => event.status === 'open');
  return { query, openEvents: openEvents && sortBy(openEvents, [countDaysFromToday]) };
}
