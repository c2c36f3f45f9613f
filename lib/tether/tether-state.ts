import type { TetherSetup } from '@/lib/database/schema/tether';
import type { ConnectionFailure } from '@/lib/ptp/errors';
import type { UnsupportedFormat } from './formats';

export type CameraProblem = ConnectionFailure | 'transferRefused' | 'noCard' | 'noResponse';

/** `earlier` frames predate the camera's first session at the event. */
export type ExistingGroup = 'earlier' | 'betweenSessions';

export interface CameraState {
  model: string;
  batteryPercent: number | null;
  /** False if frames shot while disconnected cannot be found afterwards. */
  canListCard: boolean;
  isReadingCard: boolean;
  /** The JPEGs on the card that predate the baseline. */
  existingFrameCounts: Record<ExistingGroup, number>;
  unreadableFrameCount: number;
  unsupportedFormat: UnsupportedFormat | null;
  /** The latest frame may not have been written to the card. */
  isCardBypassed: boolean;
  isPhoneFull: boolean;
}

export interface TetherState {
  /** `blocked` waits for the user. `searching` and `disconnected` keep trying. */
  status: 'idle' | 'searching' | 'pairing' | 'connected' | 'disconnected' | 'blocked';
  /** The current session's set-up, or the last one's while idle. */
  setup: TetherSetup | null;
  problem: CameraProblem | null;
  /** The last camera that connected during this session. */
  camera: CameraState | null;
}

export function createCameraState(model: string, canListCard: boolean): CameraState {
  return {
    model,
    batteryPercent: null,
    canListCard,
    isReadingCard: false,
    existingFrameCounts: { earlier: 0, betweenSessions: 0 },
    unreadableFrameCount: 0,
    unsupportedFormat: null,
    isCardBypassed: false,
    isPhoneFull: false,
  };
}
