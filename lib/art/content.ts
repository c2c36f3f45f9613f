import { chunk, sumBy } from 'es-toolkit';
import { RECORD_DISTANCES } from '@/lib/recording/best-efforts';
import type { Route } from '@/lib/recording/track';
import { formatLocalDate } from '@/lib/runs/calendar';
import {
  formatDistance,
  formatDuration,
  formatElevation,
  formatPace,
  RECORD_LABELS,
  type Measure,
} from '@/lib/runs/format';
import type { NewRecord } from '@/lib/runs/records';
import { decodeRoute } from '@/lib/runs/route';
import type { Run } from '@/lib/runs/run-repository';
import { UNIT_DISTANCES_M, type Units } from '@/lib/runs/units';
import type { ArtDesign } from './design';
import { hideRouteEnds } from './route-privacy';

const MAX_SPLIT_ROW_COUNT = 11;

export interface ArtStat extends Measure {
  label: string;
}

export interface SplitRow {
  /** The distance at the end of the row. */
  label: string;
  pace: string;
  speedMps: number;
}

export interface Achievement {
  heading: string;
  distanceLabel: string;
  time: string;
  note: string | null;
}

/** What a template draws, formatted in the user's units. */
export interface ArtContent {
  title: string;
  date: string;
  runnerName: string;
  units: Units;
  accent: string;
  hasPhoto: boolean;
  /** Empty if the route is switched off or lies wholly near its start and finish. */
  route: Route;
  /** The figures that are switched on, most prominent first. */
  stats: ArtStat[];
  splits: SplitRow[];
  climb: Measure;
  elevationProfileM: number[];
  achievement: Achievement | null;
}

function listStats(run: Run, design: ArtDesign, units: Units): ArtStat[] {
  const time =
    design.time === 'elapsed'
      ? { label: 'Elapsed', value: formatDuration(run.elapsedS), unit: '' }
      : { label: 'Time', value: formatDuration(run.durationS), unit: '' };
  return [
    design.showsDistance && { label: 'Distance', ...formatDistance(run.distanceM, units) },
    design.time !== null && time,
    design.showsPace && { label: 'Pace', ...formatPace(run, units) },
  ].filter((stat) => stat !== false);
}

/** A long run's splits are merged in twos or in multiples of five, so that they fit the canvas. */
function listSplitRows(run: Run, units: Units): SplitRow[] {
  const { splits: wholeSplits, partialSplit } = run.splitTables[units];
  const splits = partialSplit ? [...wholeSplits, partialSplit] : wholeSplits;
  const minGroupSize = Math.max(1, Math.ceil(splits.length / MAX_SPLIT_ROW_COUNT));
  const groupSize = minGroupSize <= 2 ? minGroupSize : 5 * Math.ceil(minGroupSize / 5);

  return chunk(splits, groupSize).map((group, index) => {
    const distanceM = sumBy(group, (split) => split.distanceM);
    const durationS =
      sumBy(group, (split) => split.paceS * split.distanceM) / UNIT_DISTANCES_M[units];
    const splitCount = index * groupSize + group.length;
    return {
      label:
        splitCount > wholeSplits.length
          ? formatDistance(run.distanceM, units).value
          : String(splitCount),
      pace: formatPace({ distanceM, durationS }, units).value,
      speedMps: distanceM / durationS,
    };
  });
}

/** Returns the longest record that `run` set, or else its best effort over the longest distance. */
function findAchievement(run: Run, newRecords: NewRecord[]): Achievement | null {
  const record = newRecords.at(-1);
  const distance =
    record?.distance ?? RECORD_DISTANCES.filter((key) => run.bestEffortsS[key]).at(-1);
  const timeS = distance && run.bestEffortsS[distance];
  if (!distance || !timeS) return null;
  return {
    heading: record ? 'Personal record' : 'Best effort',
    distanceLabel: RECORD_LABELS[distance],
    time: formatDuration(timeS),
    note: record?.marginS ? `${formatDuration(record.marginS)} faster` : null,
  };
}

function selectRoute(polylines: string[], { showsRoute, showsWholeRoute }: ArtDesign): Route {
  if (!showsRoute) return [];
  const route = decodeRoute(polylines);
  return showsWholeRoute ? route : hideRouteEnds(route);
}

export function buildArtContent(
  run: Run,
  design: ArtDesign,
  { units, runnerName, newRecords }: { units: Units; runnerName: string; newRecords: NewRecord[] },
): ArtContent {
  return {
    title: run.title,
    date: formatLocalDate(run.localDate, 'd MMMM yyyy'),
    runnerName,
    units,
    accent: design.accent,
    hasPhoto: design.photo !== null,
    route: selectRoute(run.polylines, design),
    stats: listStats(run, design, units),
    splits: listSplitRows(run, units).map((row) => (design.showsPace ? row : { ...row, pace: '' })),
    climb: formatElevation(run.elevGainM, units),
    elevationProfileM: run.elevationProfileM,
    achievement: design.time ? findAchievement(run, newRecords) : null,
  };
}
