import type { BackgroundService } from '@/lib/services/background';

export type Timers = Pick<BackgroundService, 'startTimer'>;

export function waitForDelay(timers: Timers, delayMs: number): Promise<void> {
  return new Promise((resolve) => timers.startTimer(resolve, delayMs));
}

/** Settles as `promise` does, or rejects after `timeoutMs`. */
export function enforceTimeout<Result>(
  timers: Timers,
  timeoutMs: number,
  promise: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = timers.startTimer(
      () => reject(new Error(`No result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(cancelTimer);
  });
}

/** `BackgroundService.startTimer` wherever JavaScript's own timers keep running. */
export function startJavaScriptTimer(callback: () => void, delayMs: number): () => void {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}
