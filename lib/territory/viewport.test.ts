import fc from 'fast-check';
import { fitRegion, getPaddedRegion, panViewport, zoomViewport } from './viewport';

const REGION = { south: 38.7, north: 38.72, west: -9.2, east: -9.1 };

function createDouble(min, max) {
  return fc.double({ min, max, noNaN: true });
}

it('fits a whole region on a map of any proportions', () => {
  fc.assert(
    fc.property(createDouble(0.3, 3), (aspectRatio) => {
      const { latDelta, lngDelta } = fitRegion(REGION, aspectRatio);

      expect(latDelta).toBeGreaterThan(REGION.north - REGION.south);
      expect(lngDelta).toBeGreaterThan(REGION.east - REGION.west);
    }),
    { seed: 1 },
  );
});

it('requests valid coordinates after any zoom and drag', () => {
  fc.assert(
    fc.property(
      createDouble(1e-6, 100),
      createDouble(-9, 9),
      createDouble(-9, 9),
      (scale, xFraction, yFraction) => {
        const viewport = panViewport(
          zoomViewport(fitRegion(REGION, 1), scale),
          xFraction,
          yFraction,
        );

        const { south, north, west, east } = getPaddedRegion(viewport);

        expect(Math.max(Math.abs(south), Math.abs(north))).toBeLessThanOrEqual(90);
        expect(Math.max(Math.abs(west), Math.abs(east))).toBeLessThanOrEqual(180);
      },
    ),
    { seed: 1 },
  );
});

it('wraps a region across the antimeridian', () => {
  expect(getPaddedRegion({ lat: 0, lng: 179, latDelta: 8, lngDelta: 8 })).toMatchObject({
    west: 174,
    east: -176,
  });
});
