import { memoize } from 'es-toolkit';
import { formatCalendarDate, getCalendarDate } from './calendar-dates';

const getClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit', timeZone }),
);

/** Returns the time of day that clocks in `timeZone` showed at the ISO `timestamp`. */
export function formatClockTime(timestamp: string, timeZone: string): string {
  return getClockFormat(timeZone).format(new Date(timestamp));
}

/** Returns the date of the ISO `timestamp` in the phone's time zone. */
export function formatDate(timestamp: string): string {
  return formatCalendarDate(getCalendarDate(new Date(timestamp)), 'medium');
}

/** Returns `5 min ago` or the like for the past week, and the date for anything older. */
export function formatTimeAgo(timestamp: string, nowMs = Date.now()): string {
  const minutes = Math.floor((nowMs - Date.parse(timestamp)) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return 'Just now';
  if (hours < 1) return `${minutes} min ago`;
  if (days < 1) return `${hours} h ago`;
  if (days < 7) return `${days} d ago`;
  return formatDate(timestamp);
}
