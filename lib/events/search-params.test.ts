import { buildSearchParams, NO_EVENT_FILTERS } from './search-params';

const TODAY = '2026-10-04';

it.each([
  ['past events by default', ' ', {}, { dateTo: TODAY }],
  ['any date for a name', ' half ', {}, { q: 'half' }],
  ['any date for a city', '', { city: 'Oslo' }, { city: 'Oslo' }],
  [
    'upcoming events, the soonest first',
    '',
    { isUpcoming: true },
    { dateFrom: TODAY, order: 'asc' },
  ],
  ['one date', '', { date: '2026-05-03' }, { dateFrom: '2026-05-03', dateTo: '2026-05-03' }],
])('searches %s', (_description, searchText, filters, expectedParams) => {
  expect(buildSearchParams(searchText, { ...NO_EVENT_FILTERS, ...filters }, TODAY)).toEqual(
    expectedParams,
  );
});
