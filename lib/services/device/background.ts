import { noop } from 'es-toolkit';
import { AppState, Platform } from 'react-native';
import { startJavaScriptTimer } from '@/lib/background/timers';
import { cameraTether } from '@/modules/camera-tether';
import type { BackgroundService } from '../background';

function createAndroidBackground(): BackgroundService {
  const callbacks = new Map<number, () => void>();
  let lastTimerId = 0;
  cameraTether.addListener('onTimer', ({ timerId }) => {
    const callback = callbacks.get(timerId);
    callbacks.delete(timerId);
    callback?.();
  });

  return {
    startTimer(callback, delayMs) {
      const timerId = ++lastTimerId;
      callbacks.set(timerId, callback);
      cameraTether.startTimer(timerId, delayMs);
      return () => {
        if (callbacks.delete(timerId)) cameraTether.cancelTimer(timerId);
      };
    },
    watchSuspension: () => noop,
  };
}

/** JavaScript's timers run for as long as iOS runs the app. */
const iosBackground: BackgroundService = {
  startTimer: startJavaScriptTimer,

  watchSuspension(listener) {
    listener(AppState.currentState === 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'background'),
    );
    return () => subscription.remove();
  },
};

export const deviceBackground =
  Platform.OS === 'android' ? createAndroidBackground() : iosBackground;
