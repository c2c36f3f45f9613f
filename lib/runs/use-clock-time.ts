import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/RuntimeContext';
import { getLocalDateTime } from './calendar';
import { subscribeInForeground } from './subscribe-in-foreground';

const DATE_REFRESH_INTERVAL_MS = 30_000;

function startTimer(listener: () => void, intervalMs: number): () => void {
  const timer = setInterval(listener, intervalMs);
  return () => clearInterval(timer);
}

/** Returns the time in epoch milliseconds. In the foreground it renders again every `intervalMs`. */
export function useClockTime(intervalMs: number): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());

  useEffect(
    () =>
      subscribeInForeground(
        (listener) => startTimer(listener, intervalMs),
        () => setNowMs(clock.getTimeMs()),
      ),
    [clock, intervalMs],
  );

  return nowMs;
}

/** Returns the phone's local date, and follows it past midnight. */
export function useToday(): string {
  return getLocalDateTime(useClockTime(DATE_REFRESH_INTERVAL_MS)).localDate;
}
