import {
  formatDistance,
  formatDuration,
  formatElevation,
  formatPace,
  formatSpokenDuration,
  joinMeasure,
} from './format';

it.each([
  [0, '0:00'],
  [299.6, '5:00'],
  [1499.9999999, '25:00'],
  [3599.6, '1:00:00'],
  [36_065, '10:01:05'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it.each([
  [0, '0 seconds'],
  [300, '5 minutes'],
  [3662, '1 hour 1 minute 2 seconds'],
])('speaks %d s as %s', (durationS, expected) => {
  expect(formatSpokenDuration(durationS)).toBe(expected);
});

it.each([
  [5199.99, 'km', '5.20 km'],
  [4998, 'km', '4.99 km'],
  [5200, 'mi', '3.23 mi'],
])('formats a distance of %d m in %s as %s', (distanceM, units, expected) => {
  expect(joinMeasure(formatDistance(distanceM, units))).toBe(expected);
});

it.each([
  ['km', '5:00 /km'],
  ['mi', '8:03 /mi'],
])('formats a pace in %s', (units, expected) => {
  expect(joinMeasure(formatPace({ distanceM: 5200, durationS: 1560 }, units))).toBe(expected);
});

it.each([0, 60])('shows a placeholder pace for zero distance in %d s', (durationS) => {
  expect(formatPace({ distanceM: 0, durationS }, 'km').value).toBe('–:––');
});

it.each([
  [100, 'mi', '328 ft'],
  [-0.2, 'km', '0 m'],
  [-12, 'km', '−12 m'],
  [null, 'km', '– m'],
])('formats an elevation of %s m in %s as %s', (elevationM, units, expected) => {
  expect(joinMeasure(formatElevation(elevationM, units))).toBe(expected);
});
