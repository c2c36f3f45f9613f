import { sessionAccess } from '../../http/access.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnJson } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { newWithdrawalSchema, withdrawalSchema } from './schemas.js';
import { listWithdrawals, requestWithdrawal } from './service.js';

export const withdrawalRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/withdrawals',
    operationId: 'listWithdrawals',
    summary: 'List the caller’s withdrawals, newest first',
    access: sessionAccess,
    query: pageQuerySchema,
    response: returnJson(createPageSchema(withdrawalSchema)),
    handleRequest: ({ context, user, query }) => listWithdrawals(context, user, query),
  }),
  defineRoute({
    method: 'post',
    path: '/withdrawals',
    operationId: 'requestWithdrawal',
    summary: 'Request a withdrawal from the available balance',
    access: sessionAccess,
    body: acceptJson(newWithdrawalSchema),
    response: returnJson(withdrawalSchema, { status: 201 }),
    handleRequest: ({ context, user, body }) => requestWithdrawal(context, user, body),
  }),
];
