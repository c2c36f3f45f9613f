import { create } from 'zustand';
import type { LocationAccess } from '@/lib/services/location';
import type { CameraFault, ImageQuality } from './camera-simulator/simulated-camera';
import type { CameraBrand } from './camera-simulator/vendors';

/** The behaviour of the stand-ins, set in the dev panel or by a Playwright flow. */
export interface DevControls {
  /** Hides everything that dev/ draws, for screenshots. */
  isDevUiHidden: boolean;

  isAirplaneMode: boolean;
  isNotificationsDenied: boolean;

  tetherBrand: CameraBrand;
  tetherQuality: ImageQuality;
  tetherFault: CameraFault;
  isCameraUnplugged: boolean;
  isUploadSlow: boolean;
  /** The phone has a network that does not reach the internet, as on some cameras' Wi-Fi. */
  isRouteLost: boolean;
  isPhoneFull: boolean;
  isAppSuspended: boolean;
  isGalleryDenied: boolean;

  locationAccess: LocationAccess;
  /** The name of a generated run, or the URI of a track file. */
  replaySource: string;
  isReplayFast: boolean;
  /** The second of the run from which a fast replay goes on in real time. */
  fastReplayLimitS: number | null;
  isGpsLost: boolean;

  isCameraDenied: boolean;
  /** `webcam`, the name of a drawn portrait, or the URI of a picked file. */
  cameraSource: string;
}

export const useDevControls = create<DevControls>(() => ({
  isDevUiHidden: false,

  isAirplaneMode: false,
  isNotificationsDenied: false,

  tetherBrand: 'canon',
  tetherQuality: 'RAW+JPEG',
  tetherFault: 'none',
  isCameraUnplugged: false,
  isUploadSlow: false,
  isRouteLost: false,
  isPhoneFull: false,
  isAppSuspended: false,
  isGalleryDenied: false,

  locationAccess: 'granted',
  replaySource: '5.2 km at 5:00/km',
  isReplayFast: true,
  fastReplayLimitS: null,
  isGpsLost: false,

  isCameraDenied: false,
  cameraSource: 'runner',
}));

export const { getState: getDevControls, setState: setDevControls } = useDevControls;

const STORAGE_KEY = 'dev-controls';

/** Keeps the controls across reloads, and exposes `setDevControls` to Playwright. */
export function connectControlsToBrowser(): void {
  setDevControls(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<DevControls>);
  useDevControls.subscribe((controls) =>
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(controls)),
  );
  Object.assign(window, { setDevControls });
}
