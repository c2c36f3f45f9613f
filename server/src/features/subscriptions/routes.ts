import { sessionAccess } from '../../http/access.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnJson } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import {
  planListSchema,
  planPurchaseSchema,
  restoreRequestSchema,
  subscriptionSchema,
} from './schemas.js';
import { listPlans, purchasePlan, restorePurchases } from './service.js';

export const subscriptionRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/subscription/plans',
    operationId: 'listPlans',
    summary: 'List the Pro plans, and whether the caller has used the trial',
    access: sessionAccess,
    response: returnJson(planListSchema),
    handleRequest: ({ context, user }) => listPlans(context, user.id),
  }),
  defineRoute({
    method: 'post',
    path: '/subscription/purchase',
    operationId: 'purchasePlan',
    summary: 'Have the billing provider verify a purchase, and grant Pro',
    access: sessionAccess,
    body: acceptJson(planPurchaseSchema),
    response: returnJson(subscriptionSchema),
    handleRequest: ({ context, user, body }) => purchasePlan(context, user.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/subscription/restore',
    operationId: 'restorePurchases',
    summary: 'Restore the subscription that the billing provider has for the caller',
    access: sessionAccess,
    body: acceptJson(restoreRequestSchema),
    response: returnJson(subscriptionSchema),
    handleRequest: ({ context, user, body }) => restorePurchases(context, user.id, body.receipt),
  }),
];
