import { sessionAccess } from '../../http/access.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnJson } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { userChangesSchema, userSchema } from './schemas.js';
import { getUser, updateUser } from './service.js';

export const userRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user',
    access: sessionAccess,
    response: returnJson(userSchema),
    handleRequest: ({ context, user }) => getUser(context, user),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateCurrentUser',
    summary: 'Change the signed-in user’s name, roles or units',
    access: sessionAccess,
    body: acceptJson(userChangesSchema),
    response: returnJson(userSchema),
    handleRequest: ({ context, user, body }) => updateUser(context, user, body),
  }),
];
