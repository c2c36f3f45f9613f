import { sessionAccess } from '../../http/access.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import {
  workoutStartFieldsSchema,
  workoutStartListSchema,
  workoutStartQuerySchema,
} from './schemas.js';
import { listWorkoutStarts, saveWorkoutStart } from './service.js';

export const workoutRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/workout-starts',
    operationId: 'listWorkoutStarts',
    summary: 'List the guided workouts that the caller started on or after a date',
    access: sessionAccess,
    query: workoutStartQuerySchema,
    response: returnJson(workoutStartListSchema),
    handleRequest: ({ context, user, query }) => listWorkoutStarts(context, user, query.fromDate),
  }),
  defineRoute({
    method: 'put',
    path: '/workout-starts/:id',
    operationId: 'saveWorkoutStart',
    summary: 'Count the start of a guided workout under an id made by the client',
    access: sessionAccess,
    params: idParamsSchema,
    body: acceptJson(workoutStartFieldsSchema),
    response: returnNoContent(),
    handleRequest: ({ context, user, params, body }) =>
      saveWorkoutStart(context, user, { ...params, ...body }),
  }),
];
