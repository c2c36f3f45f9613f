import type { PaymentService } from '../../adapters/payment-service.js';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/api-error.js';

export function requirePaymentService({ paymentService }: AppContext): PaymentService {
  if (!paymentService)
    throw new ApiError('payments_unavailable', 'No PaymentService is configured');
  return paymentService;
}
