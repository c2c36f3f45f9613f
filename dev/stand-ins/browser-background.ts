import { startJavaScriptTimer } from '@/lib/background/timers';
import type { BackgroundService } from '@/lib/services/background';
import { useDevControls } from '../controls';

export const browserBackground: BackgroundService = {
  startTimer: startJavaScriptTimer,
  watchSuspension: (listener) =>
    useDevControls.subscribe(({ isAppSuspended }) => listener(isAppSuspended)),
};
