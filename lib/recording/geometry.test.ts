import fc from 'fast-check';
import { getDistanceM, projectPosition, unprojectPoint } from './geometry';

fc.configureGlobal({ seed: 1 });

const positionArbitrary = fc.record({
  lat: fc.double({ min: -75, max: 75, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});
const offsetArbitrary = fc.record({
  x: fc.integer({ min: -2000, max: 2000 }),
  y: fc.integer({ min: -2000, max: 2000 }),
});

it('measures a degree of latitude as 111.195 km', () => {
  expect(getDistanceM({ lat: 10, lng: 5 }, { lat: 11, lng: 5 })).toBeCloseTo(111_195, 0);
});

it('measures the short way across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111.2, 1);
});

it('measures the same distance in both directions', () => {
  fc.assert(
    fc.property(positionArbitrary, positionArbitrary, (from, to) => {
      expect(getDistanceM(from, to)).toBeCloseTo(getDistanceM(to, from), 3);
    }),
  );
});

it('projects an unprojected point back to itself', () => {
  fc.assert(
    fc.property(positionArbitrary, offsetArbitrary, (origin, offset) => {
      const { x, y } = projectPosition(origin, unprojectPoint(origin, offset));

      expect(Math.hypot(x - offset.x, y - offset.y)).toBeLessThan(0.001);
    }),
  );
});

it('keeps distances within 0.1% in the projection', () => {
  fc.assert(
    fc.property(positionArbitrary, offsetArbitrary, (origin, offset) => {
      const expectedM = Math.hypot(offset.x, offset.y);

      const errorM = Math.abs(getDistanceM(origin, unprojectPoint(origin, offset)) - expectedM);

      expect(errorM).toBeLessThan(0.001 * expectedM + 0.001);
    }),
  );
});
