import { setTimeout as delay } from 'node:timers/promises';
import { json, Router } from 'express';
import { z } from 'zod';
import { subscriptionStatus } from '../../src/db/schema/subscriptions.js';
import { sessionAccess } from '../../src/http/access.js';
import type { DevContext } from '../dev-context.js';
import { sellPhotos, setSubscriptionStatus } from '../seed/sales.js';

const paymentSchema = z.object({
  clientSecret: z.string(),
  outcome: z.enum(['succeeded', 'declined']),
  confirmationDelayMs: z.int().min(0),
});

const subscriptionSchema = z.object({ status: z.enum(subscriptionStatus.enumValues) });

const saleSchema = z.object({ photoIds: z.array(z.uuid()), daysAgo: z.number().default(0) });

/** Controls the payment and billing stand-ins. */
export function createCommerceRouter(context: DevContext): Router {
  const { paymentService, logger } = context;
  const router = Router();

  router.post('/payments', json(), (request, response) => {
    const { clientSecret, outcome, confirmationDelayMs } = paymentSchema.parse(request.body);
    const apiUrl = `http://127.0.0.1:${request.socket.localPort}`;
    const confirmation = paymentService.submitPayment(clientSecret, outcome);
    if (confirmation) {
      delay(confirmationDelayMs)
        .then(() => paymentService.sendWebhook(apiUrl, confirmation))
        .catch((error: unknown) => logger.error({ err: error }, 'Sending the webhook failed'));
    }
    response.json({});
  });

  router.post('/subscription', json(), async (request, response) => {
    const { user } = await sessionAccess.identifyCaller(context, request);
    await setSubscriptionStatus(context, user, subscriptionSchema.parse(request.body).status);
    response.json({});
  });

  router.post('/purchases', json(), async (request, response) => {
    const { user } = await sessionAccess.identifyCaller(context, request);
    const { photoIds, daysAgo } = saleSchema.parse(request.body);
    await sellPhotos(context, user, photoIds, daysAgo);
    response.json({});
  });

  return router;
}
