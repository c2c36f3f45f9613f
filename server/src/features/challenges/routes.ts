import { sessionAccess } from '../../http/access.js';
import { returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { monthQuerySchema } from '../../http/validation.js';
import { challengeListSchema, challengeParamsSchema } from './schemas.js';
import { joinChallenge, leaveChallenge, listChallenges } from './service.js';

export const challengeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/challenges',
    operationId: 'listChallenges',
    summary: 'List the challenges of a month, and the caller’s badges',
    access: sessionAccess,
    query: monthQuerySchema,
    response: returnJson(challengeListSchema),
    handleRequest: ({ context, user, query }) => listChallenges(context, user, query.month),
  }),
  defineRoute({
    method: 'put',
    path: '/challenges/:month/:kind/entry',
    operationId: 'joinChallenge',
    summary: 'Join a challenge of the current month',
    access: sessionAccess,
    params: challengeParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => joinChallenge(context, user, params),
  }),
  defineRoute({
    method: 'delete',
    path: '/challenges/:month/:kind/entry',
    operationId: 'leaveChallenge',
    summary: 'Leave a challenge',
    access: sessionAccess,
    params: challengeParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => leaveChallenge(context, user, params),
  }),
];
