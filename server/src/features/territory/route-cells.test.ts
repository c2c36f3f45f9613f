import { encode } from '@googlemaps/polyline-codec';
import fc from 'fast-check';
import { areNeighborCells } from 'h3-js';
import { expect, it } from 'vitest';
import { listRouteCells } from './route-cells.js';

const START = { lat: 38.7, lng: -9.14 };
const FINISH = { lat: 38.72, lng: -9.14 };

it('covers any straight leg with a chain of neighbouring cells', () => {
  const createDegrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(
      createDegrees(70),
      createDegrees(179),
      createDegrees(0.02),
      createDegrees(0.02),
      (lat, lng, latDelta, lngDelta) => {
        const polyline = encode([
          { lat, lng },
          { lat: lat + latDelta, lng: lng + lngDelta },
        ]);

        const cells = listRouteCells({ polylines: [polyline], distanceM: 5000 });

        expect(cells.slice(1).every((cell, index) => areNeighborCells(cell, cells[index]!))).toBe(
          true,
        );
      },
    ),
    { seed: 1 },
  );
});

it('adds no cell across a pause', () => {
  const polylines = [encode([START]), encode([FINISH])];

  expect(listRouteCells({ polylines, distanceM: 5000 })).toHaveLength(2);
});

it('adds no cell along a jump that is longer than the run', () => {
  expect(listRouteCells({ polylines: [encode([START, FINISH])], distanceM: 100 })).toHaveLength(2);
});

it('crosses the antimeridian the short way', () => {
  const polyline = encode([
    { lat: -16.8, lng: 179.999 },
    { lat: -16.8, lng: -179.999 },
  ]);

  expect(listRouteCells({ polylines: [polyline], distanceM: 220 }).length).toBeLessThan(5);
});
