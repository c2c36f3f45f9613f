import { expect, it } from 'vitest';
import { computeCrowdBias, getFaceThresholds } from './matching-rules.js';

it.each([
  [0, 0.45],
  [2000, 0.45],
  [400_000, 0.554],
])('sets the threshold for %i faces to %f', (faceCount, expected) => {
  expect(getFaceThresholds(faceCount).match).toBeCloseTo(expected);
});

it('discounts a face that resembles many strangers', () => {
  expect(computeCrowdBias(Array(100).fill(0.4), 2000)).toBeCloseTo(0.166);
});

it('does not take the runner’s own photos for strangers', () => {
  const cosines = [...Array(100).fill(0.7), ...Array(100).fill(0.23)];

  expect(computeCrowdBias(cosines, 2000)).toBeCloseTo(0);
});

it('has no bias in an event of one person', () => {
  expect(computeCrowdBias([0.7, 0.6], 2)).toBe(0);
});
