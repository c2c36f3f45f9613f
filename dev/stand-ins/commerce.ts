import { create } from 'zustand';
import { showSuccessBanner } from '@/lib/feedback/banners';
import type { PaymentRequest, PaymentSheet, SubscriptionStore } from '@/lib/services/commerce';
import { postDevJson } from '../dev-api';

export interface TestPayment {
  outcome: 'succeeded' | 'declined';
  confirmationDelayMs: number;
}

interface OpenPaymentSheet {
  request: PaymentRequest;
  /** Null cancels. */
  closeSheet: (payment: TestPayment | null) => void;
}

/** `TestPaymentSheet` draws this state. */
export const usePaymentSheetStore = create<{ sheet: OpenPaymentSheet | null }>(() => ({
  sheet: null,
}));

export function createTestPaymentSheet(apiUrl: string): PaymentSheet {
  return {
    async presentSheet(request) {
      const payment = await new Promise<TestPayment | null>((closeSheet) =>
        usePaymentSheetStore.setState({ sheet: { request, closeSheet } }),
      );
      usePaymentSheetStore.setState({ sheet: null });
      if (!payment) return 'cancelled';
      await postDevJson(`${apiUrl}/dev/payments`, {
        ...payment,
        clientSecret: request.clientSecret,
      });
      return 'submitted';
    },
  };
}

/** The one receipt that the dev server's billing stand-in accepts. */
const TEST_RECEIPT = 'test-receipt';

export const testSubscriptionStore: SubscriptionStore = {
  presentPurchase: async () => TEST_RECEIPT,
  getRestoreReceipt: async () => TEST_RECEIPT,
  openManagement: async () => showSuccessBanner('The store opens here. Use the Dev panel instead.'),
};
