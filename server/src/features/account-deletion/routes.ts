import { sessionAccess } from '../../http/access.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { accountDeletionSchema } from './schemas.js';
import { deleteAccount } from './service.js';

export const accountDeletionRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/me/deletion',
    operationId: 'deleteAccount',
    summary: 'Delete the caller’s account; a positive balance requires a destination',
    access: sessionAccess,
    body: acceptJson(accountDeletionSchema),
    response: returnNoContent(),
    handleRequest: ({ context, user, body }) => deleteAccount(context, user, body),
  }),
];
