import { randomInt, range } from 'es-toolkit';
import type { CameraLinkService } from '@/lib/services/camera-link';
import { SimulatedCamera } from '../camera-simulator/simulated-camera';
import { SimulatedLink } from '../camera-simulator/simulated-link';
import { getDevControls, useDevControls, type DevControls } from '../controls';

export const SIMULATED_BIB = '77';

const link = new SimulatedLink(new SimulatedCamera('canon'));

function applyControls({
  tetherBrand,
  tetherQuality,
  tetherFault,
  isCameraUnplugged,
  isAppSuspended,
}: DevControls): void {
  if (tetherBrand !== link.camera.brand) link.closeConnections();
  link.camera.brand = tetherBrand;
  link.camera.imageQuality = tetherQuality;
  link.camera.fault = tetherFault;
  // iOS cuts a suspended app off from the camera.
  link.setPluggedIn(!isCameraUnplugged && !isAppSuspended);
}

/** Fires a burst of race photos, which the dev server draws. */
export async function shootFrames(apiUrl: string, frameCount: number): Promise<void> {
  const jpegs = await Promise.all(
    range(frameCount).map(async () => {
      const response = await fetch(
        `${apiUrl}/dev/scenes/${randomInt(1e9)}.jpg?bib=${SIMULATED_BIB}`,
      );
      return new Uint8Array(await response.arrayBuffer());
    }),
  );
  for (const jpeg of jpegs) link.camera.shootFrame(jpeg);
}

/** Returns the link to a camera that follows the dev controls, and exposes it to Playwright. */
export function connectSimulatedCamera(apiUrl: string): CameraLinkService {
  applyControls(getDevControls());
  useDevControls.subscribe(applyControls);
  Object.assign(window, {
    simulatedCamera: link.camera,
    shootFrames: (frameCount: number) => shootFrames(apiUrl, frameCount),
  });
  return link;
}
