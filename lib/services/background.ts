export interface BackgroundService {
  /** Like `setTimeout`, which Android stops in the background. The returned function cancels it. */
  startTimer(callback: () => void, delayMs: number): () => void;
  /**
   * Reports true when the system is about to suspend the app, and false when the app is back, until
   * the returned function is called. Android does not suspend an app that shows live progress.
   */
  watchSuspension(listener: (isSuspended: boolean) => void): () => void;
}
