import { nameSearchQuerySchema } from '../../db/by-name.js';
import { sessionAccess } from '../../http/access.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { personSchema } from '../people/schemas.js';
import { getClub, listClubMembers, listJoinedClubs, searchClubs } from './lists.js';
import { clubFieldsSchema, clubSchema } from './schemas.js';
import { createClub, deleteClub, joinClub, leaveClub, updateClub } from './service.js';

export const clubRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/clubs',
    operationId: 'searchClubs',
    summary: 'Search clubs by name, ignoring case and accents',
    access: sessionAccess,
    query: nameSearchQuerySchema,
    response: returnJson(createPageSchema(clubSchema)),
    handleRequest: ({ context, user, query }) => searchClubs(context, user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/clubs',
    operationId: 'listJoinedClubs',
    summary: 'List the clubs that the caller has joined',
    access: sessionAccess,
    query: pageQuerySchema,
    response: returnJson(createPageSchema(clubSchema)),
    handleRequest: ({ context, user, query }) => listJoinedClubs(context, user, query),
  }),
  defineRoute({
    method: 'post',
    path: '/clubs',
    operationId: 'createClub',
    summary: 'Create a club that the caller owns',
    access: sessionAccess,
    body: acceptJson(clubFieldsSchema),
    response: returnJson(clubSchema, { status: 201 }),
    handleRequest: ({ context, user, body }) => createClub(context, user, body),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id',
    operationId: 'getClub',
    summary: 'Get a club',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnJson(clubSchema),
    handleRequest: ({ context, user, params }) => getClub(context, user, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/clubs/:id',
    operationId: 'updateClub',
    summary: 'Change a club that the caller owns',
    access: sessionAccess,
    params: idParamsSchema,
    body: acceptJson(clubFieldsSchema),
    response: returnJson(clubSchema),
    handleRequest: ({ context, user, params, body }) => updateClub(context, user, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/clubs/:id',
    operationId: 'deleteClub',
    summary: 'Delete a club that the caller owns; its posts stay with their authors',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => deleteClub(context, user, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/members',
    operationId: 'listClubMembers',
    summary: 'List a club’s members, newest first',
    access: sessionAccess,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: returnJson(createPageSchema(personSchema)),
    handleRequest: ({ context, user, params, query }) =>
      listClubMembers(context, user, params.id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/clubs/:id/membership',
    operationId: 'joinClub',
    summary: 'Join a club',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => joinClub(context, user, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/clubs/:id/membership',
    operationId: 'leaveClub',
    summary: 'Leave a club',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => leaveClub(context, user, params.id),
  }),
];
