import { clamp, flatten, range, round, sumBy } from 'es-toolkit';
import { createInterpolator } from './interpolation';
import type { RouteSample } from './track';

export interface ElevationSample {
  movingS: number;
  distanceM: number;
  altM: number;
}

/** The filter for a barometer's clean altitudes, and for a phone's GPS altitudes. */
const CLEAN_FILTER = { noiseM: 0.3, windowS: 10, hysteresisM: 3 };
const NOISY_FILTER = { noiseM: 0.7, windowS: 60, hysteresisM: 8 };
const PROFILE_POINT_COUNT = 120;

/** Returns the centred moving average of the altitude over `windowS` seconds. */
function smoothAltitudes(samples: ElevationSample[], windowS: number): ElevationSample[] {
  const smoothed: ElevationSample[] = [];
  let startIndex = 0;
  let endIndex = 0;
  let sumM = 0;
  for (const { movingS, distanceM } of samples) {
    while (endIndex < samples.length && samples[endIndex]!.movingS <= movingS + windowS / 2) {
      sumM += samples[endIndex++]!.altM;
    }
    while (samples[startIndex]!.movingS < movingS - windowS / 2) {
      sumM -= samples[startIndex++]!.altM;
    }
    smoothed.push({ movingS, distanceM, altM: sumM / (endIndex - startIndex) });
  }
  return smoothed;
}

/** Terrain is smooth over a few seconds, so the mean deviation from a short average is noise. */
function measureNoiseM(samples: ElevationSample[]): number {
  const smoothed = smoothAltitudes(samples, CLEAN_FILTER.windowS);
  const deviationM = sumBy(samples, ({ altM }, index) =>
    Math.abs(altM - (smoothed[index]?.altM ?? altM)),
  );
  return deviationM / Math.max(1, samples.length);
}

/** Sums every climb from a valley to a peak. A reversal under `hysteresisM` is neither. */
function sumAscentM(samples: ElevationSample[], hysteresisM: number): number {
  let ascentM = 0;
  let isClimbing = false;
  let extremeM = Infinity;
  for (const { altM } of samples) {
    const changeM = altM - extremeM;
    if (changeM >= (isClimbing ? 0 : hysteresisM)) {
      ascentM += changeM;
      isClimbing = true;
      extremeM = altM;
    } else if (-changeM >= (isClimbing ? hysteresisM : 0)) {
      isClimbing = false;
      extremeM = altM;
    }
  }
  return ascentM;
}

function hasAltitude(sample: RouteSample): sample is RouteSample & ElevationSample {
  return typeof sample.altM === 'number';
}

/** Filters the altitudes as strongly as their noise requires. Height gained in a pause is left out. */
export function computeElevation(segments: RouteSample[][]): {
  ascentM: number;
  elevations: ElevationSample[];
} {
  const rawSegments = segments.map((samples) => samples.filter(hasAltitude));
  const noiseM = measureNoiseM(flatten(rawSegments));
  const weight = clamp(
    (noiseM - CLEAN_FILTER.noiseM) / (NOISY_FILTER.noiseM - CLEAN_FILTER.noiseM),
    0,
    1,
  );
  const blendSetting = (name: 'windowS' | 'hysteresisM'): number =>
    CLEAN_FILTER[name] + weight * (NOISY_FILTER[name] - CLEAN_FILTER[name]);

  const smoothed = rawSegments.map((samples) => smoothAltitudes(samples, blendSetting('windowS')));
  return {
    ascentM: sumBy(smoothed, (samples) => sumAscentM(samples, blendSetting('hysteresisM'))),
    elevations: flatten(smoothed),
  };
}

export function createAltitudeInterpolator(
  elevations: ElevationSample[],
): (distanceM: number) => number {
  return createInterpolator(
    elevations.map(({ distanceM }) => distanceM),
    elevations.map(({ altM }) => altM),
  );
}

/** Returns altitudes at equal distances from the start to `distanceM`, or none without data. */
export function buildElevationProfile(elevations: ElevationSample[], distanceM: number): number[] {
  if (elevations.length === 0 || distanceM === 0) return [];
  const getAltitudeM = createAltitudeInterpolator(elevations);
  return range(PROFILE_POINT_COUNT).map((index) =>
    round(getAltitudeM((distanceM * index) / (PROFILE_POINT_COUNT - 1)), 1),
  );
}
