import polylineCodec, { type LatLngTuple } from '@googlemaps/polyline-codec';
import { range, sumBy } from 'es-toolkit';
import type { DateTime } from 'luxon';
import type { RunUpload } from '../../src/features/runs/schemas.js';
import { SeededRandom } from '../scenes/random.js';

export interface SampleRun extends Pick<RunUpload, 'title' | 'distanceM' | 'elevGainM'> {
  paceSPerKm: number;
}

const CENTER = { lat: 38.73, lng: -9.16 };
const METERS_PER_DEGREE = { lat: 111_195, lng: 86_740 };
const POINT_COUNT = 46;
const BEND_FREQUENCIES = [2, 3, 5, 8, 13, 21];

/** Returns an irregular loop of roughly `distanceM`. */
function generateLoop({ title, distanceM }: SampleRun): LatLngTuple[] {
  const random = new SeededRandom(title);
  const bends = BEND_FREQUENCIES.map((frequency) => ({
    frequency,
    phase: random.getNumber(0, 2 * Math.PI),
  }));
  return range(POINT_COUNT + 1).map((index) => {
    const angle = (2 * Math.PI * index) / POINT_COUNT;
    const variation = sumBy(
      bends,
      ({ frequency, phase }) => Math.sin(frequency * angle + phase) / frequency,
    );
    const radiusM = (distanceM / 10) * (1 + 0.5 * variation);
    return [
      CENTER.lat + (0.8 * radiusM * Math.sin(angle)) / METERS_PER_DEGREE.lat,
      CENTER.lng + (1.5 * radiusM * Math.cos(angle)) / METERS_PER_DEGREE.lng,
    ];
  });
}

/** Returns a run with only what a post shows: its totals and its route. */
export function buildSampleRun(sample: SampleRun, finishedAt: DateTime): RunUpload {
  const { paceSPerKm, ...totals } = sample;
  const durationS = (totals.distanceM / 1000) * paceSPerKm;
  const startedAt = finishedAt.minus({ seconds: durationS }).toUTC();
  const emptySplitTable = { splits: [], partialSplit: null };
  return {
    ...totals,
    notes: '',
    source: 'free',
    startedAt: startedAt.toJSDate().toISOString(),
    timeZone: 'UTC',
    localDate: startedAt.toFormat('yyyy-MM-dd'),
    localTime: startedAt.toFormat('HH:mm'),
    durationS,
    elapsedS: durationS,
    polylines: [polylineCodec.encode(generateLoop(sample))],
    splitTables: { km: emptySplitTable, mi: emptySplitTable },
    bestEffortsS: {},
    elevationProfileM: [],
    points: [],
    pauses: [],
  };
}
