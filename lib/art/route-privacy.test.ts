import { range, windowed } from 'es-toolkit';
import fc from 'fast-check';
import { getDistanceM, projectPosition, unprojectPoint } from '@/lib/recording/geometry';
import { hideRouteEnds, PRIVATE_RADIUS_M } from './route-privacy';

const ORIGIN = { lat: 60, lng: 10 };

function createPath(...points) {
  return points.map(([x, y]) => unprojectPoint(ORIGIN, { x, y }));
}

function sampleEdges(positions) {
  return windowed(positions, 2).flatMap(([from, to]) =>
    range(101).map((percent) => ({
      lat: from.lat + ((to.lat - from.lat) * percent) / 100,
      lng: from.lng + ((to.lng - from.lng) * percent) / 100,
    })),
  );
}

it('draws nothing within 300 m of the start or finish', () => {
  const coordinateM = fc.integer({ min: -1200, max: 1200 });
  fc.assert(
    fc.property(fc.array(fc.tuple(coordinateM, coordinateM), { minLength: 2 }), (points) => {
      const path = createPath(...points);

      const drawnPositions = hideRouteEnds([path]).flatMap(sampleEdges);

      const exposedPositions = drawnPositions.filter((position) =>
        [path[0], path.at(-1)].some((end) => getDistanceM(end, position) < PRIVATE_RADIUS_M),
      );
      expect(exposedPositions).toEqual([]);
    }),
    { seed: 1 },
  );
});

it('keeps the middle of a straight run that has only two points', () => {
  const [part] = hideRouteEnds([createPath([0, 0], [0, 2000])]);

  expect(part.map((position) => Math.round(projectPosition(ORIGIN, position).y / 100))).toEqual([
    3, 17,
  ]);
});

it('leaves a gap where the route passes its start again', () => {
  expect(hideRouteEnds([createPath([0, 0], [0, 1000], [0, -1000], [0, 0])])).toHaveLength(2);
});

it('hides the whole of a 400 m lap', () => {
  expect(hideRouteEnds([createPath([0, 0], [130, 0], [130, 70], [0, 70], [0, 0])])).toEqual([]);
});
