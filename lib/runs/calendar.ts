import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  format,
  parseISO,
  startOfISOWeek,
} from 'date-fns';

const DATE_PATTERN = 'yyyy-MM-dd';

export type Period = 'week' | 'month';

/** A wall-clock reading: `2025-03-10` and `00:30`. */
export interface LocalDateTime {
  localDate: string;
  localTime: string;
}

/**
 * A run stores this reading of its start, so its week and month never move when the phone changes
 * zone. `utcOffsetMinutes` defaults to the phone's. No zone is looked up by name, because Hermes
 * needs a set of `Intl` polyfills for that.
 */
export function getLocalDateTime(
  timeMs: number,
  utcOffsetMinutes = -new Date(timeMs).getTimezoneOffset(),
): LocalDateTime {
  const isoText = new Date(timeMs + utcOffsetMinutes * 60_000).toISOString();
  return { localDate: isoText.slice(0, 10), localTime: isoText.slice(11, 16) };
}

/** `localDate` may also be a month. `pattern` is a date-fns pattern. */
export function formatLocalDate(localDate: string, pattern: string): string {
  return format(parseISO(localDate), pattern);
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return format(addDays(parseISO(localDate), dayCount), DATE_PATTERN);
}

/** Returns the Monday on or before `localDate`. */
export function getWeekStart(localDate: string): string {
  return format(startOfISOWeek(parseISO(localDate)), DATE_PATTERN);
}

/** Returns the month as `2025-03`. */
export function getMonth(localDate: string): string {
  return localDate.slice(0, 7);
}

/** Returns the first day of the week or month that is `offset` periods after that of `localDate`. */
export function getPeriodStart(localDate: string, period: Period, offset: number): string {
  if (period === 'week') return addLocalDays(getWeekStart(localDate), 7 * offset);
  return format(addMonths(parseISO(getMonth(localDate)), offset), DATE_PATTERN);
}

/** Counts the days from `localDate` to the end of its week or month, both included. */
export function countDaysLeft(localDate: string, period: Period): number {
  return differenceInCalendarDays(
    parseISO(getPeriodStart(localDate, period, 1)),
    parseISO(localDate),
  );
}
