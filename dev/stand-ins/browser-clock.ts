import type { Clock } from '@/lib/services/clock';

/** Stored, so that time does not run backwards after a reload. */
const OFFSET_KEY = 'clock-offset-ms';

function getOffsetMs(): number {
  return Number(localStorage.getItem(OFFSET_KEY));
}

export function advanceClock(durationMs: number): void {
  localStorage.setItem(OFFSET_KEY, String(getOffsetMs() + Math.round(durationMs)));
}

/** Real time, plus whatever fast replays have skipped. */
export const browserClock: Clock = { getTimeMs: () => Date.now() + getOffsetMs() };
