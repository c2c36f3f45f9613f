import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/RuntimeContext';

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
