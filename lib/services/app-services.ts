import type { BackgroundService } from './background';
import type { CameraService, FaceDetector } from './camera';
import type { CameraLinkService } from './camera-link';
import type { Clock } from './clock';
import type { PaymentSheet, SubscriptionStore } from './commerce';
import type { FileService, Gallery, ImageService, PhotoLibrary } from './files';
import type { KeepAwakeService } from './keep-awake';
import type { LiveProgressService } from './live-progress';
import type { LocationService } from './location';
import type { MapService } from './maps';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { SpeechService } from './speech';
import type { KeyValueStorage, SqliteService } from './storage';
import type { SystemService } from './system';

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface AppServices {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
  background: BackgroundService;
  camera: CameraService;
  cameraLink: CameraLinkService;
  clock: Clock;
  deviceStorage: KeyValueStorage;
  faceDetector: FaceDetector;
  files: FileService;
  gallery: Gallery;
  images: ImageService;
  keepAwake: KeepAwakeService;
  liveProgress: LiveProgressService;
  location: LocationService;
  /** Null in a build without a Google Maps key. */
  maps: MapService | null;
  network: NetworkService;
  notifications: NotificationService;
  /** Without one, checkout explains that payments are unavailable. */
  paymentSheet?: PaymentSheet;
  photoLibrary: PhotoLibrary;
  secureStorage: KeyValueStorage;
  speech: SpeechService;
  sqlite: SqliteService;
  /** Without one, the paywall explains that subscriptions are unavailable. */
  subscriptionStore?: SubscriptionStore;
  system: SystemService;
}
