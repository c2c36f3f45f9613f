import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { program } from 'commander';
import { median, round, sum } from 'es-toolkit';
import { RECORD_DISTANCES, type BestEfforts } from '@/lib/recording/best-efforts';
import { createInterpolator } from '@/lib/recording/interpolation';
import { computeRunSummary } from '@/lib/recording/run-summary';
import type { DistanceSample, Track } from '@/lib/recording/track';

/** The totals of the device that recorded a track. */
interface Reference {
  distanceM?: number | null;
  ascentM?: number | null;
  movingS?: number | null;
  kmSplitsS?: number[] | null;
  bestEffortsS?: BestEfforts | null;
}

/** Each list of errors is empty where the reference lacks the measure. */
interface Evaluation {
  name: string;
  distanceM: number;
  ascentM: number;
  distanceErrors: number[];
  movingTimeErrors: number[];
  ascentErrors: number[];
  bestEffortErrors: number[];
  splitErrorsS: number[];
  alignedSplitErrorsS: number[];
}

/** Below this ascent, a relative error says little. */
const MIN_REFERENCE_ASCENT_M = 50;

function listPercentErrors(actual?: number, expected?: number | null): number[] {
  return actual !== undefined && expected ? [round((100 * (actual - expected)) / expected, 2)] : [];
}

/**
 * Returns the error of the pace between the start and end times of each of `expectedSplitsS`.
 * Splits of the same number cover different ground once the two distance totals have drifted apart.
 */
function listAlignedSplitErrorsS(samples: DistanceSample[], expectedSplitsS: number[]): number[] {
  const getDistanceM = createInterpolator(
    samples.map(({ movingS }) => movingS),
    samples.map(({ distanceM }) => distanceM),
  );
  return expectedSplitsS.map((expectedS, index) => {
    const startS = sum(expectedSplitsS.slice(0, index));
    const startM = getDistanceM(startS);
    return (1000 * expectedS) / (getDistanceM(startS + expectedS) - startM) - expectedS;
  });
}

function evaluateTrack(filePath: string): Evaluation {
  const track = JSON.parse(readFileSync(filePath, 'utf8')) as Track & { reference?: Reference };
  const reference = track.reference ?? {};
  const summary = computeRunSummary(track);
  // The device's splits are on timer time, which runs on while the runner stands.
  const { splits, route } = computeRunSummary(track, { isAutopauseEnabled: false });
  const isHilly = (reference.ascentM ?? 0) >= MIN_REFERENCE_ASCENT_M;
  return {
    name: path.basename(filePath, '.json'),
    distanceM: Math.round(summary.distanceM),
    ascentM: Math.round(summary.elevGainM),
    distanceErrors: listPercentErrors(summary.distanceM, reference.distanceM),
    movingTimeErrors: listPercentErrors(summary.durationS, reference.movingS),
    ascentErrors: isHilly ? listPercentErrors(summary.elevGainM, reference.ascentM) : [],
    bestEffortErrors: RECORD_DISTANCES.flatMap((distance) =>
      listPercentErrors(summary.bestEffortsS[distance], reference.bestEffortsS?.[distance]),
    ),
    splitErrorsS: splits.flatMap(({ paceS }, index) => {
      const expectedS = reference.kmSplitsS?.[index];
      return expectedS ? [paceS - expectedS] : [];
    }),
    alignedSplitErrorsS: listAlignedSplitErrorsS(route.flat(), reference.kmSplitsS ?? []),
  };
}

function printErrors(label: string, unit: string, errors: number[]): void {
  if (errors.length === 0) return console.log(`${label}: no reference`);
  const sizes = errors.map(Math.abs);
  const [medianError, worstError] = [median(sizes), Math.max(...sizes)].map((size) =>
    size.toFixed(2),
  );
  console.log(
    `${label}: median ${medianError}${unit}, worst ${worstError}${unit} (n = ${sizes.length})`,
  );
}

function evaluateDirectory(directory: string): void {
  const evaluations = readdirSync(directory)
    .filter((filename) => filename.endsWith('.json'))
    .map((filename) => evaluateTrack(path.join(directory, filename)));
  if (evaluations.length === 0) program.error(`${directory} contains no .json track`);

  console.table(
    evaluations.map((evaluation) => ({
      track: evaluation.name,
      'distance m': evaluation.distanceM,
      'distance %': evaluation.distanceErrors.join(),
      'moving time %': evaluation.movingTimeErrors.join(),
      'ascent m': evaluation.ascentM,
      'ascent %': evaluation.ascentErrors.join(),
      'best efforts %': evaluation.bestEffortErrors.join(' '),
    })),
  );
  const bestEffortErrors = evaluations.flatMap((evaluation) => evaluation.bestEffortErrors);
  printErrors(
    'Distance error',
    '%',
    evaluations.flatMap(({ distanceErrors }) => distanceErrors),
  );
  printErrors(
    'Moving time error',
    '%',
    evaluations.flatMap(({ movingTimeErrors }) => movingTimeErrors),
  );
  printErrors(
    'Kilometre split error',
    ' s',
    evaluations.flatMap(({ splitErrorsS }) => splitErrorsS),
  );
  printErrors(
    'Kilometre split error over the same ground',
    ' s',
    evaluations.flatMap(({ alignedSplitErrorsS }) => alignedSplitErrorsS),
  );
  printErrors(
    `Ascent error from ${MIN_REFERENCE_ASCENT_M} m`,
    '%',
    evaluations.flatMap(({ ascentErrors }) => ascentErrors),
  );
  printErrors('Best effort error', '%', bestEffortErrors);
  console.log(
    `Best efforts are at most ${-Math.min(0, ...bestEffortErrors)}% faster than the device's`,
  );
}

program
  .description('Compares run summaries with the totals of the devices that recorded the tracks')
  .argument('<directory>', 'a directory of JSON tracks')
  .action(evaluateDirectory)
  .parse();
