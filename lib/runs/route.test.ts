import fc from 'fast-check';
import { getDistanceM, unprojectPoint } from '@/lib/recording/geometry';
import { createSteadyFixes } from '@/test/support/tracks';
import { decodeRoute, encodeRoute, fitRoute } from './route';

fc.configureGlobal({ seed: 1 });

const FRAME = { width: 300, height: 200, padding: 20 };

const coordinateArbitrary = fc.integer({ min: -20_000, max: 20_000 });
const routeArbitrary = fc
  .tuple(
    fc.record({ lat: fc.integer({ min: -70, max: 70 }), lng: fc.integer({ min: -180, max: 180 }) }),
    fc.array(
      fc.array(fc.record({ x: coordinateArbitrary, y: coordinateArbitrary }), { minLength: 1 }),
    ),
  )
  .map(([origin, segments]) =>
    segments.map((points) => points.map((point) => unprojectPoint(origin, point))),
  );

it('keeps both ends of every segment through encoding', () => {
  fc.assert(
    fc.property(routeArbitrary, (route) => {
      const decodedRoute = decodeRoute(encodeRoute(route));

      route.forEach((positions, index) => {
        expect(getDistanceM(positions[0], decodedRoute[index][0])).toBeLessThan(1);
        expect(getDistanceM(positions.at(-1), decodedRoute[index].at(-1))).toBeLessThan(1);
      });
    }),
  );
});

it('encodes a straight run as two positions', () => {
  expect(decodeRoute(encodeRoute([createSteadyFixes(0, 600)]))[0]).toHaveLength(2);
});

it('fits any route inside the padding', () => {
  fc.assert(
    fc.property(routeArbitrary, (route) => {
      for (const { x, y } of fitRoute(route, FRAME).flat()) {
        expect(Math.abs(x - 150)).toBeLessThan(130.001);
        expect(Math.abs(y - 100)).toBeLessThan(80.001);
      }
    }),
  );
});

it('draws a degree of longitude at 60° north half as long as a degree of latitude', () => {
  const [[start, end]] = fitRoute(
    [
      [
        { lat: 60, lng: 10 },
        { lat: 60.01, lng: 10.01 },
      ],
    ],
    FRAME,
  );

  expect((end.x - start.x) / (start.y - end.y)).toBeCloseTo(0.5);
});
