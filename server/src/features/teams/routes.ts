import { sessionAccess } from '../../http/access.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { raceEventSchema } from '../events/schemas.js';
import { joinRequestSchema, memberParamsSchema, teamSchema } from './schemas.js';
import { getTeam, joinEvent, removeMember } from './service.js';

export const teamRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/events/:id/team',
    operationId: 'getTeam',
    summary: 'List an event’s photographers, with the join code for its owner',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnJson(teamSchema),
    handleRequest: ({ context, user, params }) => getTeam(context, user, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/me/events',
    operationId: 'joinEvent',
    summary: 'Join an event as a photographer by its code',
    access: sessionAccess,
    body: acceptJson(joinRequestSchema),
    response: returnJson(raceEventSchema),
    handleRequest: ({ context, user, body }) => joinEvent(context, user, body.code),
  }),
  defineRoute({
    method: 'delete',
    path: '/events/:id/team/:userId',
    operationId: 'removeTeamMember',
    summary: 'Leave an event, or as its owner remove a photographer and replace the join code',
    access: sessionAccess,
    params: memberParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) =>
      removeMember(context, user, params.id, params.userId),
  }),
];
