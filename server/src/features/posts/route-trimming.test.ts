import polylineCodec from '@googlemaps/polyline-codec';
import { range, windowed } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { trimRoute } from './route-trimming.js';

const CONFIG = { URL_SIGNING_KEY: Buffer.alloc(32, 1) };
const LISBON = [38.7, -9.1];
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = 6_371_000 * RADIANS_PER_DEGREE;

/** Trims `paths` of [east, north] metres from `origin`, and returns the result in the same form. */
function trimPaths(paths, { origin = LISBON, userId = 'user' } = {}) {
  const metersPerLongitude = METERS_PER_DEGREE * Math.cos(origin[0] * RADIANS_PER_DEGREE);
  const wrapDegrees = (degrees) => ((degrees + 540) % 360) - 180;
  const polylines = paths.map((path) =>
    polylineCodec.encode(
      path.map(([x, y]) => [
        origin[0] + y / METERS_PER_DEGREE,
        wrapDegrees(origin[1] + x / metersPerLongitude),
      ]),
    ),
  );
  return trimRoute(CONFIG, userId, polylines).map((polyline) =>
    polylineCodec
      .decode(polyline)
      .map(([lat, lng]) => [
        wrapDegrees(lng - origin[1]) * metersPerLongitude,
        (lat - origin[0]) * METERS_PER_DEGREE,
      ]),
  );
}

/** The distance from a point to the nearest segment of `paths`. */
function measureClearanceM(paths, [x, y]) {
  const distancesM = paths
    .flatMap((path) => windowed(path, 2))
    .map(([[x0, y0], [x1, y1]]) => {
      const [dx, dy] = [x1 - x0, y1 - y0];
      const fraction = Math.min(
        1,
        Math.max(0, ((x - x0) * dx + (y - y0) * dy) / (dx * dx + dy * dy || 1)),
      );
      return Math.hypot(x0 + fraction * dx - x, y0 + fraction * dy - y);
    });
  return Math.min(...distancesM);
}

const coordinateArbitrary = fc.integer({ min: -1500, max: 1500 });
const pathsArbitrary = fc.array(
  fc.array(fc.tuple(coordinateArbitrary, coordinateArbitrary), { minLength: 2 }),
  { minLength: 1, maxLength: 3 },
);
const optionsArbitrary = fc.record({
  origin: fc.constantFrom(LISBON, [0, 0], [69.65, 18.96], [-16.8, 179.999]),
  userId: fc.uuid(),
});
const STRAIGHT_PATH = [
  [0, 0],
  [0, 3000],
];

it('draws nothing within 300 m of the start or the finish', () => {
  fc.assert(
    fc.property(pathsArbitrary, optionsArbitrary, (paths, options) => {
      const trimmedPaths = trimPaths(paths, options);

      expect(measureClearanceM(trimmedPaths, paths[0][0])).toBeGreaterThan(300);
      expect(measureClearanceM(trimmedPaths, paths.at(-1).at(-1))).toBeGreaterThan(300);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('keeps every point more than 505 m from both', () => {
  fc.assert(
    fc.property(pathsArbitrary, optionsArbitrary, (paths, options) => {
      const points = paths.flat();
      const isDistant = ([x, y]) =>
        [points[0], points.at(-1)].every(([endX, endY]) => Math.hypot(x - endX, y - endY) > 505);

      const trimmedPaths = trimPaths(paths, options);

      for (const point of points.filter(isDistant))
        expect(measureClearanceM(trimmedPaths, point)).toBeLessThan(1);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('splits a segment that passes the start in the middle of a run', () => {
  const path = [
    [0, 0],
    [-2000, 50],
    [2000, 50],
    [2000, 3000],
  ];

  expect(trimPaths([path])).toHaveLength(2);
});

it('cuts a straight route at a distance that differs between users', () => {
  const cutDistancesM = range(100).map(
    (index) => trimPaths([STRAIGHT_PATH], { userId: `user-${index}` })[0][0][1],
  );

  expect(Math.max(...cutDistancesM) - Math.min(...cutDistancesM)).toBeGreaterThan(150);
});

it('uses the same offset for one user’s runs that start a few metres apart', () => {
  const [[[, firstCutM]]] = trimPaths([STRAIGHT_PATH]);
  const [[[, secondCutM]]] = trimPaths([
    [
      [0, 5],
      [0, 4000],
    ],
  ]);

  expect(secondCutM - firstCutM).toBeCloseTo(5, -0.5);
});

it.each([
  ['no route', []],
  ['one point', [[[0, 0]]]],
  [
    'a repeated point',
    [
      [
        [0, 0],
        [0, 0],
      ],
    ],
  ],
  [
    'laps of a track',
    [
      [
        [0, 0],
        [150, 0],
        [150, 70],
        [0, 70],
        [0, 0],
      ],
    ],
  ],
])('returns nothing for %s', (_name, paths) => {
  expect(trimPaths(paths)).toEqual([]);
});
