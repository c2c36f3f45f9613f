import { sessionAccess } from '../../http/access.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { goalFieldsSchema, goalListSchema, goalParamsSchema } from './schemas.js';
import { listGoals, saveGoal } from './service.js';

export const goalRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/goals',
    operationId: 'listGoals',
    summary: 'List each change of the caller’s weekly goal, oldest first',
    access: sessionAccess,
    response: returnJson(goalListSchema),
    handleRequest: ({ context, user }) => listGoals(context, user),
  }),
  defineRoute({
    method: 'put',
    path: '/goals/:weekStart',
    operationId: 'saveGoal',
    summary: 'Set or end the weekly goal from one week on',
    access: sessionAccess,
    params: goalParamsSchema,
    body: acceptJson(goalFieldsSchema),
    response: returnNoContent(),
    handleRequest: ({ context, user, params, body }) =>
      saveGoal(context, user, { ...params, ...body }),
  }),
];
