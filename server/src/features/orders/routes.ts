import { publicAccess, sessionAccess } from '../../http/access.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { acceptJson, acceptRawRequest } from '../../http/request-bodies.js';
import { returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { startCheckout } from './checkout.js';
import { handlePaymentWebhook } from './fulfilment.js';
import { quotePhotos } from './quotes.js';
import {
  checkoutSchema,
  newOrderSchema,
  orderSchema,
  quoteRequestSchema,
  quoteSchema,
} from './schemas.js';
import { cancelOwnOrder, getOrder, listOrders } from './service.js';

export const orderRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/quotes',
    operationId: 'quotePhotos',
    summary: 'Get the current prices of a cart’s photos',
    access: sessionAccess,
    body: acceptJson(quoteRequestSchema),
    response: returnJson(quoteSchema),
    handleRequest: ({ context, user, body }) =>
      quotePhotos(context, context.database, user, body.photoIds),
  }),
  defineRoute({
    method: 'post',
    path: '/orders',
    operationId: 'startCheckout',
    summary: 'Create a pending order in one currency, and its payment',
    access: sessionAccess,
    body: acceptJson(newOrderSchema),
    response: returnJson(checkoutSchema, { status: 201 }),
    handleRequest: ({ context, user, body }) => startCheckout(context, user, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orders',
    operationId: 'listOrders',
    summary: 'List the caller’s pending, paid and refunded orders, newest first',
    access: sessionAccess,
    query: pageQuerySchema,
    response: returnJson(createPageSchema(orderSchema)),
    handleRequest: ({ context, user, query }) => listOrders(context, user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id',
    operationId: 'getOrder',
    summary: 'Get one of the caller’s orders',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnJson(orderSchema),
    handleRequest: ({ context, user, params }) => getOrder(context, user, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/cancel',
    operationId: 'cancelOrder',
    summary: 'Cancel a pending order, unless its payment is being processed',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => cancelOwnOrder(context, user, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/payments/webhook',
    operationId: 'receivePaymentWebhook',
    summary: 'Receive the payment provider’s signed confirmation',
    access: publicAccess,
    body: acceptRawRequest(),
    response: returnNoContent(),
    handleRequest: ({ context, body }) => handlePaymentWebhook(context, body),
  }),
];
