import { nameSearchQuerySchema } from '../../db/by-name.js';
import { sessionAccess } from '../../http/access.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { listBlockedPeople, listFollows, searchPeople } from './lists.js';
import { personSchema, publicProfileSchema } from './schemas.js';
import {
  blockPerson,
  followPerson,
  getPublicProfile,
  unblockPerson,
  unfollowPerson,
} from './service.js';

export const peopleRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/people',
    operationId: 'searchPeople',
    summary: 'Search people by name, ignoring case and accents, or list those who have posted',
    access: sessionAccess,
    query: nameSearchQuerySchema,
    response: returnJson(createPageSchema(personSchema)),
    handleRequest: ({ context, user, query }) => searchPeople(context, user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/people/:id',
    operationId: 'getPublicProfile',
    summary: 'Get a person’s public profile',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnJson(publicProfileSchema),
    handleRequest: ({ context, user, params }) => getPublicProfile(context, user, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/people/:id/followers',
    operationId: 'listFollowers',
    summary: 'List a person’s followers, newest first',
    access: sessionAccess,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: returnJson(createPageSchema(personSchema)),
    handleRequest: ({ context, user, params, query }) =>
      listFollows(context, user, params.id, 'followers', query),
  }),
  defineRoute({
    method: 'get',
    path: '/people/:id/following',
    operationId: 'listFollowing',
    summary: 'List the people whom a person follows, newest first',
    access: sessionAccess,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: returnJson(createPageSchema(personSchema)),
    handleRequest: ({ context, user, params, query }) =>
      listFollows(context, user, params.id, 'following', query),
  }),
  defineRoute({
    method: 'put',
    path: '/people/:id/follow',
    operationId: 'followPerson',
    summary: 'Follow a person',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => followPerson(context, user, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/people/:id/follow',
    operationId: 'unfollowPerson',
    summary: 'Stop following a person',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => unfollowPerson(context, user, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/people/:id/block',
    operationId: 'blockPerson',
    summary: 'Hide the caller and a person from each other',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => blockPerson(context, user, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/people/:id/block',
    operationId: 'unblockPerson',
    summary: 'Remove the caller’s block of a person',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => unblockPerson(context, user, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/blocks',
    operationId: 'listBlockedPeople',
    summary: 'List the people whom the caller has blocked',
    access: sessionAccess,
    query: pageQuerySchema,
    response: returnJson(createPageSchema(personSchema)),
    handleRequest: ({ context, user, query }) => listBlockedPeople(context, user, query),
  }),
];
