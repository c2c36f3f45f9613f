import { formatCount } from '@/lib/format/counts';
import { RECORD_DISTANCES_M, type RecordDistance } from '@/lib/recording/best-efforts';
import { DISTANCE_TOLERANCE_M } from '@/lib/recording/track';
import { formatLocalDate, type LocalDateTime } from './calendar';
import { ELEVATION_UNITS, UNIT_DISTANCES_M, type Units } from './units';

/** A formatted number and its unit, which a screen can draw in different sizes. */
export interface Measure {
  value: string;
  unit: string;
}

const PACE_PLACEHOLDER = '–:––';
/** A slower pace, per kilometre or mile, describes standing rather than moving. */
const MAX_PACE_S = 3599;

export const RECORD_LABELS: Record<RecordDistance, string> = {
  '1k': '1K',
  '5k': '5K',
  '10k': '10K',
  '21k': 'Half marathon',
  '42k': 'Marathon',
};

export function joinMeasure({ value, unit }: Measure): string {
  return `${value} ${unit}`;
}

/** Rounds before dividing, so that 299.6 s is 5:00 and never 4:60. */
function divideDuration(durationS: number): Record<'hour' | 'minute' | 'second', number> {
  const totalS = Math.round(durationS);
  return {
    hour: Math.floor(totalS / 3600),
    minute: Math.floor(totalS / 60) % 60,
    second: totalS % 60,
  };
}

export function formatDuration(durationS: number): string {
  const { hour, minute, second } = divideDuration(durationS);
  const [first, ...rest] = hour > 0 ? [hour, minute, second] : [minute, second];
  return [first, ...rest.map((part) => String(part).padStart(2, '0'))].join(':');
}

/** Returns `3 h 20 min`, for a total in which seconds do not matter. */
export function formatHours(durationS: number): string {
  const { hour, minute } = divideDuration(60 * Math.round(durationS / 60));
  return hour > 0 ? `${hour} h ${minute} min` : `${minute} min`;
}

/** For speech, which reads "5:00" as a time of day. */
export function formatSpokenDuration(durationS: number): string {
  const parts = Object.entries(divideDuration(durationS)).filter(([, count]) => count > 0);
  return parts.map(([noun, count]) => formatCount(count, noun)).join(' ') || '0 seconds';
}

/** Rounds down, as a watch does: 5.00 appears only once the fifth split is complete. */
export function formatDistance(distanceM: number, units: Units, decimalCount = 2): Measure {
  const scale = 10 ** decimalCount;
  const distance = (distanceM + DISTANCE_TOLERANCE_M) / UNIT_DISTANCES_M[units];
  return { value: (Math.floor(distance * scale) / scale).toFixed(decimalCount), unit: units };
}

export function formatPace(
  { distanceM, durationS }: { distanceM: number; durationS: number },
  units: Units,
): Measure {
  const paceS = (durationS / distanceM) * UNIT_DISTANCES_M[units];
  const value = paceS > 0 && paceS <= MAX_PACE_S ? formatDuration(paceS) : PACE_PLACEHOLDER;
  return { value, unit: `/${units}` };
}

export function formatEffortPace(distance: RecordDistance, timeS: number, units: Units): string {
  return joinMeasure(
    formatPace({ distanceM: RECORD_DISTANCES_M[distance], durationS: timeS }, units),
  );
}

export function formatRunStart({ localDate, localTime }: LocalDateTime): string {
  return `${formatLocalDate(localDate, 'EEEE d MMMM yyyy')} at ${localTime}`;
}

export function formatElevation(elevationM: number | null, units: Units): Measure {
  const { symbol, lengthM } = ELEVATION_UNITS[units];
  const value = elevationM === null ? '–' : String(Math.round(elevationM / lengthM));
  return { value: value.replace('-', '−'), unit: symbol };
}
