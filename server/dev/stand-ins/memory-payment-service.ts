import { createHmac, randomBytes } from 'node:crypto';
import { z } from 'zod';
import type {
  Payment,
  PaymentConfirmation,
  PaymentRefund,
  PaymentService,
} from '../../src/adapters/payment-service.js';
import type { RawRequest } from '../../src/http/request-bodies.js';

interface StoredPayment extends Payment {
  amountCents: number;
  status: 'open' | 'cancelled' | PaymentConfirmation['outcome'];
}

const SIGNATURE_HEADER = 'x-payment-signature';

const confirmationSchema = z.object({
  paymentId: z.string(),
  outcome: z.enum(['succeeded', 'declined']),
  occurredAt: z.coerce.date(),
});

/** A payment provider in memory. Like a real one, it charges a payment at most once. */
export class MemoryPaymentService implements PaymentService {
  /** By payment id, which is also the client secret. */
  readonly payments = new Map<string, StoredPayment>();
  /** By idempotency key. */
  readonly refunds = new Map<string, PaymentRefund>();

  constructor(private readonly signingKey: Buffer = randomBytes(32)) {}

  createPayment({
    orderId,
    amountCents,
  }: {
    orderId: string;
    amountCents: number;
  }): Promise<Payment> {
    const payment = { paymentId: `payment-${orderId}`, clientSecret: `payment-${orderId}` };
    if (!this.payments.has(payment.paymentId)) {
      this.payments.set(payment.paymentId, { ...payment, amountCents, status: 'open' });
    }
    return Promise.resolve(payment);
  }

  cancelPayment(paymentId: string): Promise<boolean> {
    const payment = this.payments.get(paymentId);
    if (payment?.status === 'open') payment.status = 'cancelled';
    return Promise.resolve(payment?.status !== 'succeeded');
  }

  refundPayment(refund: PaymentRefund): Promise<void> {
    this.refunds.set(refund.idempotencyKey, refund);
    return Promise.resolve();
  }

  verifyWebhook({ headers, body }: RawRequest): Promise<PaymentConfirmation> {
    if (headers[SIGNATURE_HEADER] !== this.signBody(body)) {
      return Promise.reject(new Error(`${SIGNATURE_HEADER} does not match the body`));
    }
    return confirmationSchema.parseAsync(JSON.parse(body.toString()));
  }

  /** What the buyer does in the payment sheet. Returns null if the payment is no longer open. */
  submitPayment(
    clientSecret: string,
    outcome: PaymentConfirmation['outcome'],
    occurredAt = new Date(),
  ): PaymentConfirmation | null {
    const payment = this.payments.get(clientSecret);
    if (payment?.status !== 'open') return null;
    payment.status = outcome;
    return { paymentId: payment.paymentId, outcome, occurredAt };
  }

  buildWebhook(confirmation: PaymentConfirmation): { headers: Record<string, string>; body: Blob } {
    const text = JSON.stringify(confirmation);
    const headers = { 'Content-Type': 'application/json', [SIGNATURE_HEADER]: this.signBody(text) };
    return { headers, body: new Blob([text]) };
  }

  sendWebhook(apiUrl: string, confirmation: PaymentConfirmation): Promise<Response> {
    return fetch(`${apiUrl}/payments/webhook`, {
      method: 'POST',
      ...this.buildWebhook(confirmation),
    });
  }

  private signBody(body: string | Buffer): string {
    return createHmac('sha256', this.signingKey).update(body).digest('hex');
  }
}
