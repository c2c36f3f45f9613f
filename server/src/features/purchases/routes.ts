import { mediaAccess, sessionAccess } from '../../http/access.js';
import { returnDownload, returnFile, returnJson } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { renditionParamsSchema } from '../photos/schemas.js';
import { purchasedEventListSchema, purchaseListSchema } from './schemas.js';
import {
  getPurchaseDownload,
  getPurchaseRenditionPath,
  listEventPurchases,
  listPurchasedEvents,
} from './service.js';

export const purchaseRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/purchased-events',
    operationId: 'listPurchasedEvents',
    summary: 'List the events in which the caller owns photos',
    access: sessionAccess,
    response: returnJson(purchasedEventListSchema),
    handleRequest: async ({ context, user }) => ({
      items: await listPurchasedEvents(context, user),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/events/:id/purchases',
    operationId: 'listEventPurchases',
    summary: 'List every photo that the caller owns in an event, in race order',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnJson(purchaseListSchema),
    handleRequest: async ({ context, user, params }) => ({
      items: await listEventPurchases(context, user, params.id),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/purchases/:id/original',
    operationId: 'getPurchaseOriginal',
    summary: 'Download a purchased photo at full resolution, without private metadata',
    access: mediaAccess,
    params: idParamsSchema,
    response: returnDownload('image/*'),
    handleRequest: ({ context, user, params }) => getPurchaseDownload(context, user, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/purchases/:id/renditions/:rendition',
    operationId: 'getPurchaseRendition',
    summary: 'Get a reduced copy of a purchased photo without the watermark',
    access: mediaAccess,
    params: renditionParamsSchema,
    response: returnFile('image/jpeg'),
    handleRequest: ({ context, user, params }) =>
      getPurchaseRenditionPath(context, user, params.id, params.rendition),
  }),
];
