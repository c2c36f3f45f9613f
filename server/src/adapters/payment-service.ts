import type { RawRequest } from '../http/request-bodies.js';

export interface Payment {
  paymentId: string;
  /** What the app's `PaymentSheet` needs to collect this payment. */
  clientSecret: string;
}

export interface PaymentConfirmation {
  paymentId: string;
  /** `declined` is final: the provider must accept no further attempt on this payment. */
  outcome: 'succeeded' | 'declined';
  occurredAt: Date;
}

export interface PaymentRefund {
  paymentId: string;
  amountCents: number;
  /** Identical in every retry of one refund. */
  idempotencyKey: string;
}

export interface PaymentService {
  /** Returns the same payment for every call with one `orderId`. */
  createPayment(order: {
    orderId: string;
    amountCents: number;
    currency: string;
  }): Promise<Payment>;
  /** Returns false if the payment has succeeded or is being processed. */
  cancelPayment(paymentId: string): Promise<boolean>;
  /** A rejection is retried with backoff. */
  refundPayment(refund: PaymentRefund): Promise<void>;
  /** Rejects unless the provider signed `webhook`. Returns null for an unrelated event. */
  verifyWebhook(webhook: RawRequest): Promise<PaymentConfirmation | null>;
}
