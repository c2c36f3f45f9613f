import { formatClockTime, formatTimeAgo } from './times';

it('shows a clock time in the given time zone', () => {
  expect(formatClockTime('2026-07-01T00:30:00Z', 'Australia/Brisbane')).toMatch(/^10.30/);
});

it.each([
  [-5, 'Just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [3 * 24 * 60, '3 d ago'],
])('describes an age of %i minutes as %j', (ageMinutes, expectedText) => {
  expect(formatTimeAgo(new Date(0).toISOString(), ageMinutes * 60_000)).toBe(expectedText);
});
