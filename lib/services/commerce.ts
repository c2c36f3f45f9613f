import type { Schemas } from '@/lib/api/types';

export interface PaymentRequest {
  /** From the server's `PaymentService`. */
  clientSecret: string;
  totalCents: number;
  currency: string;
}

export interface PaymentSheet {
  /** `submitted` does not mean paid: only the provider's confirmation to the server does. */
  presentSheet(request: PaymentRequest): Promise<'submitted' | 'cancelled'>;
}

export interface PlanRequest {
  plan: Schemas['Plan'];
  withTrial: boolean;
  /** Binds the store's purchase to this account. */
  userId: string;
}

/** The store's own screens. The server's `BillingService` verifies each receipt. */
export interface SubscriptionStore {
  /** Returns a receipt, or null if the user cancels. */
  presentPurchase(request: PlanRequest): Promise<string | null>;
  /** Returns a receipt for the purchases that the store account has made before. */
  getRestoreReceipt(): Promise<string>;
  /** Opens the place where a subscription is changed or cancelled. */
  openManagement(): Promise<void>;
}
