import { pick } from 'es-toolkit';
import type { Recording } from '@/lib/database/schema/runs';
import { encodeRoute } from '@/lib/runs/route';
import type { Run } from '@/lib/runs/run-repository';
import { UNIT_DISTANCES_M } from '@/lib/runs/units';
import { analyzeTrack } from './run-summary';
import type { TrackPoint } from './track';

function getDefaultTitle(localTime: string): string {
  if (localTime < '04:00' || localTime >= '21:00') return 'Night run';
  if (localTime < '12:00') return 'Morning run';
  return localTime < '17:00' ? 'Afternoon run' : 'Evening run';
}

/** Keeps the splits of both units, so that the run needs no track when the user's units change. */
export function buildRun(recording: Recording, finishedAtMs: number, points: TrackPoint[]): Run {
  const { pauses, startedAtMs, isAutopauseEnabled } = recording;
  const track = { points, pauses, startedAtMs, finishedAtMs };
  const { metrics, route, computeSplitTable } = analyzeTrack(track, isAutopauseEnabled);
  return {
    ...pick(recording, ['id', 'source', 'timeZone', 'localDate', 'localTime']),
    ...metrics,
    title: recording.workout?.name ?? getDefaultTitle(recording.localTime),
    notes: '',
    startedAt: new Date(startedAtMs).toISOString(),
    polylines: encodeRoute(route),
    splitTables: {
      km: computeSplitTable(UNIT_DISTANCES_M.km),
      mi: computeSplitTable(UNIT_DISTANCES_M.mi),
    },
  };
}
