import type { CameraService, FaceDetector } from './camera';
import type { FileService, PhotoLibrary } from './files';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { KeyValueStorage, SqliteService } from './storage';
import type { SystemService } from './system';

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface AppServices {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
  camera: CameraService;
  deviceStorage: KeyValueStorage;
  faceDetector: FaceDetector;
  files: FileService;
  network: NetworkService;
  notifications: NotificationService;
  photoLibrary: PhotoLibrary;
  secureStorage: KeyValueStorage;
  sqlite: SqliteService;
  system: SystemService;
}
