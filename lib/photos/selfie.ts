import { ONE_FACE_MESSAGE } from '@/lib/api/error-messages';
import { UserFacingError } from '@/lib/api/errors';
import { resizeImage } from '@/lib/images/resize-image';
import type { AppServices } from '@/lib/services/app-services';
import type { CameraHandle } from '@/lib/services/camera';
import type { LocalImage } from '@/lib/services/files';

type SelfieServices = Pick<AppServices, 'deviceStorage' | 'faceDetector' | 'files'>;

const SELFIE_LONG_SIDE_PX = 960;
const SELFIE_URIS_KEY = 'selfie-uris';

/** A face narrower than this fraction of the widest one belongs to the background. */
const BACKGROUND_WIDTH_RATIO = 0.5;

function countForegroundFaces(faceWidths: number[]): number {
  const minWidth = Math.max(...faceWidths) * BACKGROUND_WIDTH_RATIO;
  return faceWidths.filter((width) => width >= minWidth).length;
}

async function deleteSelfieFiles(
  { deviceStorage, files }: SelfieServices,
  uris: string[],
): Promise<void> {
  await Promise.all(uris.map((uri) => files.deleteFile(uri)));
  await deviceStorage.removeItem(SELFIE_URIS_KEY);
}

/** Deletes the files of a `captureSelfie` call during which the app was killed. */
export async function deleteLeftoverSelfies(services: SelfieServices): Promise<void> {
  const storedUris = await services.deviceStorage.getItem(SELFIE_URIS_KEY);
  if (storedUris) await deleteSelfieFiles(services, JSON.parse(storedUris) as string[]);
}

/** Returns the JPEG bytes of a selfie with exactly one face. Its files are deleted in every case. */
export async function captureSelfie(
  camera: CameraHandle,
  services: SelfieServices,
): Promise<Uint8Array<ArrayBuffer>> {
  const uris: string[] = [];

  function recordUri({ uri }: LocalImage): Promise<void> {
    uris.push(uri);
    return services.deviceStorage.setItem(SELFIE_URIS_KEY, JSON.stringify(uris));
  }

  try {
    const capture = await camera.takePhoto();
    await recordUri(capture);
    const selfie = await resizeImage(capture, SELFIE_LONG_SIDE_PX);
    await recordUri(selfie);
    const faceWidths = await services.faceDetector.detectFaceWidths(selfie.uri);
    if (countForegroundFaces(faceWidths) !== 1) throw new UserFacingError(ONE_FACE_MESSAGE);
    return await services.files.readBytes(selfie.uri);
  } finally {
    await deleteSelfieFiles(services, uris);
  }
}
