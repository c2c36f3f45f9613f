import type { operations } from '@/lib/api/schema';

export type EventSearchParams = NonNullable<operations['searchEvents']['parameters']['query']>;

export interface EventFilters {
  city: string | null;
  /** One calendar date. It excludes `isUpcoming`. */
  date: string | null;
  isUpcoming: boolean;
}

export const NO_EVENT_FILTERS: EventFilters = { city: null, date: null, isUpcoming: false };

export function buildSearchParams(
  searchText: string,
  { city, date, isUpcoming }: EventFilters,
  today: string,
): EventSearchParams {
  const params = { q: searchText.trim() || undefined, city: city ?? undefined };
  if (date) return { ...params, dateFrom: date, dateTo: date };
  if (isUpcoming) return { ...params, dateFrom: today, order: 'asc' };
  if (params.q || params.city) return params;
  // With no filter, the list starts at the latest race that can have photos.
  return { dateTo: today };
}
