import { sumBy } from 'es-toolkit';
import { ApiError } from '../../http/api-error.js';
import { recordDistanceSchema, type RunUpload } from './schemas.js';

/** The app drops fixes above this speed, so no recording exceeds it. */
const MAX_SPEED_MPS = 12;
/** 55 hours of fixes take 400,000 characters before the app simplifies them. */
const MAX_ROUTE_CHARACTER_COUNT = 500_000;
const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;
/** In metres or seconds. */
const ROUNDING_TOLERANCE = 1;

const RECORD_DISTANCES_M = {
  '1k': 1000,
  '5k': 5000,
  '10k': 10_000,
  '21k': 21_097.5,
  '42k': 42_195,
};

function assertAtMost(value: number, limit: number, message: string): void {
  if (value > limit + ROUNDING_TOLERANCE) throw new ApiError('impossible_run', message);
}

/** Throws `impossible_run` if the summary contradicts itself or what a runner can do. */
export function assertPlausibleRun(run: RunUpload): void {
  const { distanceM, durationS, elapsedS } = run;
  const startedAtMs = Date.parse(run.startedAt);
  assertAtMost(startedAtMs, Date.now() + MAX_CLOCK_SKEW_MS, 'startedAt is in the future');
  assertAtMost(
    Math.abs(Date.parse(`${run.localDate}T${run.localTime}Z`) - startedAtMs),
    MAX_CLOCK_SKEW_MS,
    'localDate and localTime are more than a day from startedAt',
  );
  assertAtMost(durationS, elapsedS, `durationS ${durationS} exceeds elapsedS ${elapsedS}`);
  assertAtMost(
    Math.max(distanceM, run.elevGainM),
    MAX_SPEED_MPS * durationS,
    `distanceM or elevGainM in durationS ${durationS} exceeds ${MAX_SPEED_MPS} m/s`,
  );

  assertAtMost(
    sumBy(run.polylines, ({ length }) => length),
    MAX_ROUTE_CHARACTER_COUNT,
    `polylines exceed ${MAX_ROUTE_CHARACTER_COUNT} characters`,
  );

  for (const [units, { splits }] of Object.entries(run.splitTables)) {
    const splitsM = sumBy(splits, (split) => Math.floor(split.distanceM));
    assertAtMost(splitsM, distanceM, `splitTables.${units} is longer than distanceM ${distanceM}`);
  }

  for (const distance of recordDistanceSchema.options) {
    const timeS = run.bestEffortsS[distance];
    if (timeS === undefined) continue;
    const effortM = RECORD_DISTANCES_M[distance];
    const field = `bestEffortsS.${distance}`;
    assertAtMost(effortM, distanceM, `${field} is longer than distanceM ${distanceM}`);
    assertAtMost(timeS, elapsedS, `${field} exceeds elapsedS ${elapsedS}`);
    assertAtMost(effortM, MAX_SPEED_MPS * timeS, `${field} exceeds ${MAX_SPEED_MPS} m/s`);
  }
}
