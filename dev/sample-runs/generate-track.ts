import createRandom from 'alea';
import { projectPosition, unprojectPoint } from '@/lib/recording/geometry';
import { DISTANCE_TOLERANCE_M, type Position, type TrackPoint } from '@/lib/recording/track';
import { generateStreetLoop } from './street-loop';

const HOME: Position = { lat: 38.7369, lng: -9.1527 };
const ACCURACY_M = 3;

export interface TrackPlan {
  seed: string;
  distanceM: number;
  /** Seconds per kilometre on level ground. */
  paceS: number;
  /** Holds `paceS` exactly, whatever the gradient. */
  isSteady?: boolean;
  fixIntervalS?: number;
}

function getTerrainAltitudeM(position: Position): number {
  const { x, y } = projectPosition(HOME, position);
  return 74 + 22 * Math.sin(x / 640 + 0.6) + 16 * Math.sin(y / 410) + 5 * Math.sin((x + y) / 170);
}

/** Returns the fixes of a run round a street loop, with `t` counted from 0. */
export function generateTrack({
  seed,
  distanceM,
  paceS,
  isSteady,
  fixIntervalS = 1,
}: TrackPlan): TrackPoint[] {
  const getRandom = createRandom(seed);
  const corners = generateStreetLoop(distanceM, getRandom).map((corner) =>
    unprojectPoint(HOME, corner),
  );
  const effortPhase = 2 * Math.PI * getRandom();

  let fix = { ...HOME, t: 0, altM: getTerrainAltitudeM(HOME), accM: ACCURACY_M, speedMps: 0 };
  const fixes = [fix];
  let cornerIndex = 1;
  let coveredM = 0;
  let gradient = 0;
  while (coveredM < distanceM - DISTANCE_TOLERANCE_M) {
    const effort = isSteady ? 1 : 1 + 0.04 * Math.sin(coveredM / 900 + effortPhase) - 2 * gradient;
    const speedMps = (1000 / paceS) * effort;
    const stepM = speedMps * fixIntervalS;
    const { x, y } = projectPosition(fix, corners[cornerIndex % corners.length] ?? HOME);
    const cornerDistanceM = Math.hypot(x, y);
    if (cornerDistanceM < stepM) {
      cornerIndex += 1;
      continue;
    }
    const position = unprojectPoint(fix, {
      x: (x * stepM) / cornerDistanceM,
      y: (y * stepM) / cornerDistanceM,
    });
    const altM = getTerrainAltitudeM(position);
    gradient = (altM - fix.altM) / stepM;
    coveredM += stepM;
    fix = { ...fix, ...position, t: fix.t + fixIntervalS * 1000, altM, speedMps };
    fixes.push(fix);
  }
  return fixes;
}
