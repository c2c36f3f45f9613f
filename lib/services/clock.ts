export interface Clock {
  /** Epoch milliseconds, on the same time line as the timestamps of GPS fixes. */
  getTimeMs(): number;
}
