/** A calendar date is `YYYY-MM-DD` text, and reads the same in every time zone. */
import { formatISO } from 'date-fns/formatISO';

function createFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
}

const FORMATS = {
  full: createFormat({ weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' }),
  medium: createFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
  dayAndMonth: createFormat({ day: 'numeric', month: 'short' }),
  monthAndYear: createFormat({ month: 'long', year: 'numeric' }),
  month: createFormat({ month: 'short' }),
  day: createFormat({ day: 'numeric' }),
  weekdayInitial: createFormat({ weekday: 'narrow' }),
};

export function formatCalendarDate(calendarDate: string, style: keyof typeof FORMATS): string {
  return FORMATS[style].format(new Date(calendarDate));
}

/** Returns the calendar date of `date` in the phone's time zone. */
export function getCalendarDate(date = new Date()): string {
  return formatISO(date, { representation: 'date' });
}
