import { getCalendars, getLocales } from 'expo-localization';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { getCalendarDate } from '@/lib/format/calendar-dates';
import { formatAmountInput, parseAmountCents } from '@/lib/format/money';
import type { LocalImage } from '@/lib/services/files';
import type { RaceEvent } from './queries';

const MIN_PRICE_CENTS = 100;
const MAX_PRICE_CENTS = 50_000;
const PRICE_MESSAGE = `Enter a price from ${formatAmountInput(MIN_PRICE_CENTS)} to ${formatAmountInput(MAX_PRICE_CENTS)}.`;

export const eventFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(3, 'Use at least 3 characters.')
    .max(80, 'Use 80 characters or fewer.'),
  city: z.string().trim().min(1, 'Enter the city.').max(80, 'Use 80 characters or fewer.'),
  date: z.string(),
  timeZone: z.string(),
  currency: z.string().min(1, 'Choose a currency.'),
  pricePerPhotoCents: z
    .string()
    .transform(parseAmountCents)
    .pipe(
      z
        .number(PRICE_MESSAGE)
        .min(MIN_PRICE_CENTS, PRICE_MESSAGE)
        .max(MAX_PRICE_CENTS, PRICE_MESSAGE),
    ),
  status: z.enum(['draft', 'open', 'closed']),
  newCover: z.custom<LocalImage>().nullable(),
});

type EventFormInput = z.input<typeof eventFormSchema>;
export type EventFormOutput = z.output<typeof eventFormSchema>;
export type EventFormControl = Control<EventFormInput, unknown, EventFormOutput>;

/** Starts from today and the phone's time zone, and from its currency if events can use that. */
export function getNewEventValues(supportedCurrencies: string[]): EventFormInput {
  const localCurrency = getLocales()[0].currencyCode;
  return {
    name: '',
    city: '',
    date: getCalendarDate(),
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
    currency: supportedCurrencies.find((currency) => currency === localCurrency) ?? '',
    pricePerPhotoCents: '',
    status: 'open',
    newCover: null,
  };
}

export function getEventValues(event: RaceEvent): EventFormInput {
  const { name, city, date, timeZone, currency, status } = event;
  const pricePerPhotoCents = formatAmountInput(event.pricePerPhotoCents);
  return { name, city, date, timeZone, currency, status, pricePerPhotoCents, newCover: null };
}
