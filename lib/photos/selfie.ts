import { ONE_FACE_MESSAGE } from '@/lib/api/error-messages';
import { UserFacingError } from '@/lib/api/errors';
import { resizeImage } from '@/lib/images/resize-image';
import type { AppServices } from '@/lib/services/app-services';
import type { CameraHandle } from '@/lib/services/camera';

const SELFIE_LONG_SIDE_PX = 960;

/** A face narrower than this fraction of the widest one belongs to the background. */
const BACKGROUND_WIDTH_RATIO = 0.5;

function countForegroundFaces(faceWidths: number[]): number {
  const minWidth = Math.max(...faceWidths) * BACKGROUND_WIDTH_RATIO;
  return faceWidths.filter((width) => width >= minWidth).length;
}

/** Returns the JPEG bytes of a selfie with exactly one face. Its files are deleted in every case. */
export async function captureSelfie(
  camera: CameraHandle,
  { files, faceDetector }: Pick<AppServices, 'files' | 'faceDetector'>,
): Promise<Uint8Array<ArrayBuffer>> {
  const capture = await camera.takePhoto();
  const selfie = await resizeImage(capture, SELFIE_LONG_SIDE_PX).finally(() =>
    files.deleteFile(capture.uri),
  );
  try {
    const faceWidths = await faceDetector.detectFaceWidths(selfie.uri);
    if (countForegroundFaces(faceWidths) !== 1) throw new UserFacingError(ONE_FACE_MESSAGE);
    return await files.readBytes(selfie.uri);
  } finally {
    await files.deleteFile(selfie.uri);
  }
}
