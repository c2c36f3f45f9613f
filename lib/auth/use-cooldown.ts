import { useEffect, useState } from 'react';

/** Counts down from `durationS` by the clock, so time spent in the mail app counts too. */
export function useCooldown(durationS: number): {
  remainingS: number;
  restartCooldown: () => void;
} {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startedAtMs);
  const elapsedS = Math.floor(Math.max(0, nowMs - startedAtMs) / 1000);
  const isRunning = elapsedS < durationS;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return {
    remainingS: isRunning ? durationS - elapsedS : 0,
    restartCooldown: () => setStartedAtMs(Date.now()),
  };
}
