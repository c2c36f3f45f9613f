import type { TrackPoint } from '@/lib/recording/track';

export type LocationProblem = 'denied' | 'approximate' | 'servicesOff';
export type LocationAccess = 'granted' | LocationProblem;

export interface FixBatch {
  fixes: TrackPoint[];
  isAppInBackground: boolean;
}

export interface LocationService {
  /** Never prompts. */
  getAccess(): Promise<LocationAccess>;
  /** Prompts for foreground permission if the system still allows a prompt. */
  requestAccess(): Promise<LocationAccess>;
  /** Sets the receiver of all fixes. Call it at module scope: it also runs without any screen. */
  defineTask(handleBatch: (batch: FixBatch) => Promise<void>): void;
  /** Android allows this only while the app is in the foreground. */
  startUpdates(): Promise<void>;
  /** Does nothing if updates are not running. */
  stopUpdates(): Promise<void>;
}
