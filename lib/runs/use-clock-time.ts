import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/RuntimeContext';
import { getLocalDateTime } from './calendar';

const DATE_REFRESH_INTERVAL_MS = 30_000;

/** Returns the time in epoch milliseconds, and renders again every `intervalMs`. */
export function useClockTime(intervalMs: number): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return nowMs;
}

/** Returns the phone's local date, and follows it past midnight. */
export function useToday(): string {
  return getLocalDateTime(useClockTime(DATE_REFRESH_INTERVAL_MS)).localDate;
}
