import type { NotificationPermission, NotificationService } from '@/lib/services/notifications';
import { getDevControls } from '../controls';

/** Set by the first permission request, which stands for the system's prompt. */
const TOKEN_KEY = 'push-token';

async function getPermission(): Promise<NotificationPermission> {
  if (getDevControls().isNotificationsDenied) return 'denied';
  return localStorage.getItem(TOKEN_KEY) ? 'granted' : 'undetermined';
}

/** Registers a token with the dev server, which records pushes. None reaches the browser. */
export const browserNotifications: NotificationService = {
  getPermission,

  requestPermission() {
    localStorage.setItem(TOKEN_KEY, localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID());
    return getPermission();
  },

  getPushDevice: async () => ({ token: localStorage.getItem(TOKEN_KEY) ?? '', platform: 'ios' }),

  watchNotifications: () => () => {},
};
