import { addLocalDays, getLocalDateTime, getMonth, getWeekStart } from './calendar';

function getLocalDate(utcTime, utcOffsetHours) {
  return getLocalDateTime(Date.parse(utcTime), utcOffsetHours * 60).localDate;
}

it('puts Monday 06:00 in Brisbane in the new week', () => {
  expect(getWeekStart(getLocalDate('2025-03-09T20:00Z', 10))).toBe('2025-03-10');
});

it('puts 1 January 00:00 in Paris in January', () => {
  expect(getMonth(getLocalDate('2024-12-31T23:00Z', 1))).toBe('2025-01');
});

it('puts 00:30 in New York after the clock change in the week of 10 March', () => {
  expect(getWeekStart(getLocalDate('2025-03-10T04:30Z', -4))).toBe('2025-03-10');
});

it('keeps Sunday 23:30 in New York in the old week', () => {
  expect(getWeekStart(getLocalDate('2025-03-10T03:30Z', -4))).toBe('2025-03-03');
});

it('reads the wall clock of the phone by default', () => {
  expect(getLocalDateTime(new Date(2025, 6, 1, 0, 30).getTime())).toEqual({
    localDate: '2025-07-01',
    localTime: '00:30',
  });
});

it('adds days across the end of a year', () => {
  expect(addLocalDays('2024-12-30', 6)).toBe('2025-01-05');
});
