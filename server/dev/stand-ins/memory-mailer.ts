import type { Mailer, MailMessage } from '../../src/adapters/mailer.js';

/** Keeps messages in memory instead of sending them. */
export class MemoryMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  constructor(private readonly onMessage?: (message: MailMessage) => void) {}

  sendMail(message: MailMessage): Promise<void> {
    this.messages.push(message);
    this.onMessage?.(message);
    return Promise.resolve();
  }

  findLatestCode(email: string): string | undefined {
    return this.messages.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
  }
}
