import { minBy } from 'es-toolkit';
import type { ColorName } from '@/constants/colors';
import { RECORD_DISTANCES_M } from '@/lib/recording/best-efforts';
import { formatDuration, RECORD_LABELS } from '@/lib/runs/format';
import type { PersonalRecord } from '@/lib/runs/records';

/** From the slowest to the fastest. */
export const ZONE_IDS = ['recovery', 'easy', 'steady', 'tempo', 'speed'] as const;

export type ZoneId = (typeof ZONE_IDS)[number];

interface Zone {
  name: string;
  description: string;
  color: ColorName;
  /** The zone's fastest pace, as a multiple of the threshold pace. */
  minPaceRatio: number;
  /** The pace that a workout asks for in the zone, as a multiple of the threshold pace. */
  targetPaceRatio: number;
}

export const ZONES: Record<ZoneId, Zone> = {
  recovery: {
    name: 'Recovery',
    description: 'A very gentle jog or a walk',
    color: 'secondaryText',
    minPaceRatio: 1.29,
    targetPaceRatio: 1.38,
  },
  easy: {
    name: 'Easy',
    description: 'You can hold a conversation',
    color: 'accent',
    minPaceRatio: 1.14,
    targetPaceRatio: 1.22,
  },
  steady: {
    name: 'Steady',
    description: 'You can talk in short sentences',
    color: 'distance',
    minPaceRatio: 1.06,
    targetPaceRatio: 1.1,
  },
  tempo: {
    name: 'Tempo',
    description: 'Comfortably hard, a few words at a time',
    color: 'record',
    minPaceRatio: 0.99,
    targetPaceRatio: 1.02,
  },
  speed: {
    name: 'Speed',
    description: 'Your 5K effort or faster',
    color: 'pace',
    minPaceRatio: 0,
    targetPaceRatio: 0.93,
  },
};

/** In Riegel's formula, race time grows with distance to this power. */
const RIEGEL_EXPONENT = 1.06;
const THRESHOLD_DURATION_S = 3600;

export type Effort = Pick<PersonalRecord, 'distance' | 'timeS'>;

/** Returns the seconds per kilometre that `effort` predicts for a race of one hour. */
export function estimateThresholdPaceS({ distance, timeS }: Effort): number {
  const hourDistanceM =
    RECORD_DISTANCES_M[distance] * (THRESHOLD_DURATION_S / timeS) ** (1 / RIEGEL_EXPONENT);
  return (1000 * THRESHOLD_DURATION_S) / hourDistanceM;
}

/** Returns the strongest of `efforts`. A 1K overstates endurance, so it counts only alone. */
export function findReferenceEffort(efforts: Effort[]): Effort | undefined {
  const longEfforts = efforts.filter(({ distance }) => distance !== '1k');
  return minBy(longEfforts, estimateThresholdPaceS) ?? efforts[0];
}

/** Returns `5K record of 25:00`. */
export function formatEffort({ distance, timeS }: Effort): string {
  return `${RECORD_LABELS[distance]} record of ${formatDuration(timeS)}`;
}

export function getZoneId(paceS: number, thresholdPaceS: number): ZoneId {
  return ZONE_IDS.find((zoneId) => paceS >= ZONES[zoneId].minPaceRatio * thresholdPaceS) ?? 'speed';
}
