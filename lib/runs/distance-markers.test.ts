import { getDistanceM } from '@/lib/recording/geometry';
import { createFix } from '@/test/support/tracks';
import { listDistanceMarkers } from './distance-markers';

function createSegment(startM, endM) {
  return [createFix(0, startM), createFix(0, endM)];
}

it.each([
  [0, []],
  [5.1, ['1', '2', '3', '4']],
  [42.2, ['10', '20', '30', '40']],
])('marks a run of %d km at %j', (distanceKm, expected) => {
  const markers = listDistanceMarkers([createSegment(0, 1000 * distanceKm)], distanceKm);

  expect(markers.map(({ label }) => label)).toEqual(expected);
});

it('skips the ground covered during a pause', () => {
  const [marker] = listDistanceMarkers([createSegment(0, 600), createSegment(1000, 1900)], 1.5);

  expect(getDistanceM(marker, createFix(0, 1400))).toBeCloseTo(0);
});
