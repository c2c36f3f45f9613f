import type { Schemas } from '@/lib/api/types';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationListeners {
  /** A push arrived while the app was open. */
  onReceived(): void;
  /** The user tapped a push, possibly launching the app. `data` is the push's custom payload. */
  onOpened(data: unknown): void;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Prompts only if the user has not decided yet. */
  requestPermission(): Promise<NotificationPermission>;
  getPushDevice(): Promise<Schemas['PushDevice']>;
  /** Listens until the returned function is called. */
  watchNotifications(listeners: NotificationListeners): () => void;
}
