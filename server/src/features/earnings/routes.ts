import { sessionAccess } from '../../http/access.js';
import { createPageSchema } from '../../http/pagination.js';
import { returnJson } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import {
  balanceListSchema,
  dayTotalListSchema,
  dayTotalQuerySchema,
  eventTotalListSchema,
  saleQuerySchema,
  saleSchema,
} from './schemas.js';
import { listBalances, listDayTotals, listEventTotals, listSales } from './service.js';

export const earningsRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/earnings/balances',
    operationId: 'listBalances',
    summary: 'List the caller’s available and pending balance in each currency',
    access: sessionAccess,
    response: returnJson(balanceListSchema),
    handleRequest: async ({ context, user }) => ({ items: await listBalances(context, user) }),
  }),
  defineRoute({
    method: 'get',
    path: '/earnings/days',
    operationId: 'listDayTotals',
    summary: 'List the caller’s earnings on each of the last 30 days',
    access: sessionAccess,
    query: dayTotalQuerySchema,
    response: returnJson(dayTotalListSchema),
    handleRequest: async ({ context, user, query }) => ({
      items: await listDayTotals(context, user, query),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/earnings/events',
    operationId: 'listEventTotals',
    summary: 'List the caller’s earnings from each event',
    access: sessionAccess,
    response: returnJson(eventTotalListSchema),
    handleRequest: async ({ context, user }) => ({ items: await listEventTotals(context, user) }),
  }),
  defineRoute({
    method: 'get',
    path: '/earnings/sales',
    operationId: 'listSales',
    summary: 'List the caller’s sales in one currency, newest first',
    access: sessionAccess,
    query: saleQuerySchema,
    response: returnJson(createPageSchema(saleSchema)),
    handleRequest: ({ context, user, query }) => listSales(context, user, query),
  }),
];
