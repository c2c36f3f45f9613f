import type { PushPayload, PushRecipient, PushService } from '../../src/adapters/push-service.js';

type RecordedPush = PushRecipient & PushPayload;

/** Keeps pushes in memory instead of sending them. */
export class MemoryPushService implements PushService {
  private readonly pushes: RecordedPush[] = [];

  registerToken(): Promise<void> {
    return Promise.resolve();
  }

  sendNotification(recipient: PushRecipient, payload: PushPayload): Promise<void> {
    this.pushes.push({ ...recipient, ...payload });
    return Promise.resolve();
  }

  /** Returns the pushes to `userId`, oldest first. */
  listPushes(userId: string): RecordedPush[] {
    return this.pushes.filter((push) => push.userId === userId);
  }
}
