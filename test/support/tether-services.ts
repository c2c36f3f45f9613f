import { SimulatedCamera } from '@/dev/camera-simulator/simulated-camera';
import { SimulatedLink } from '@/dev/camera-simulator/simulated-link';
import { startJavaScriptTimer } from '@/lib/background/timers';

/** `setSuspended` acts as iOS does when the app leaves and enters the foreground. */
export function createFakeBackground() {
  const listeners = new Set();
  return {
    startTimer: startJavaScriptTimer,
    setSuspended: (isSuspended) => listeners.forEach((listener) => listener(isSuspended)),
    watchSuspension(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** `displayed` is what the lock screen would show. */
function createFakeLiveProgress() {
  const service = {
    displayed: null,
    startProgress: async (progress) => void (service.displayed = { ...progress, isOngoing: true }),
    updateProgress: async (progress) => void Object.assign(service.displayed, progress),
    endProgress: async (progress) => void (service.displayed = { ...progress, isOngoing: false }),
  };
  return service;
}

/** The fakes behind tethering and uploads. `cameraLink.camera` is the simulated camera. */
export function createTetherServices() {
  return {
    background: createFakeBackground(),
    cameraLink: new SimulatedLink(new SimulatedCamera('canon')),
    images: { reduceImage: async () => null },
    liveProgress: createFakeLiveProgress(),
  };
}
