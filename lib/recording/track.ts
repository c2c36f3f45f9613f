export interface Position {
  lat: number;
  lng: number;
}

/** One GPS fix. */
export interface TrackPoint extends Position {
  /** The fix's own timestamp, in epoch milliseconds. */
  t: number;
  altM: number | null;
  accM: number | null;
  /** The receiver's Doppler speed. Zero, a negative value and null all mean unknown. */
  speedMps: number | null;
}

/** A manual pause, in epoch milliseconds. */
export type Pause = [startMs: number, endMs: number];

export interface Track {
  points: TrackPoint[];
  pauses: Pause[];
  /** Defaults to the time of the first point. */
  startedAtMs?: number;
  /** Defaults to the time of the last point. */
  finishedAtMs?: number;
}

/** One list of positions for each stretch between manual pauses. */
export type Route = Position[][];

/** Cumulative totals at the epoch time `t`. Between two samples they change linearly. */
export interface DistanceSample {
  t: number;
  distanceM: number;
  /** Time without manual pauses and autopauses. */
  movingS: number;
}

export interface RouteSample extends DistanceSample, Position {
  altM: number | null;
}

/** A run that is short of a distance by no more than this rounding error has covered it. */
export const DISTANCE_TOLERANCE_M = 0.1;
