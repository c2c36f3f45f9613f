export interface PushDevice {
  /** The APNs or FCM token of one installation of the app. */
  token: string;
  platform: 'ios' | 'android';
}

export interface PushRecipient {
  userId: string;
  /** The devices on which the user is signed in; never empty. */
  devices: PushDevice[];
}

export interface PushPayload {
  /** Identical in every retry of one push: use it as the provider's collapse or idempotency key. */
  notificationId: string;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  path: string;
}

export interface PushService {
  /** Announces a device to a provider that requires it. The server itself stores the tokens. */
  registerToken(device: PushDevice): Promise<void>;
  /** A rejection is retried with backoff. */
  sendNotification(recipient: PushRecipient, payload: PushPayload): Promise<void>;
}
