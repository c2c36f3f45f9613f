import { publicAccess, sessionAccess } from '../../http/access.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { accountDeletionSchema, deletionStatusSchema } from './schemas.js';
import { deleteAccount, getDeletionStatus } from './service.js';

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
  defineRoute({
    method: 'get',
    path: '/people/:id/deletion',
    operationId: 'getDeletionStatus',
    summary: 'Tell a signed-out phone whether an account that it stores has been deleted',
    access: publicAccess,
    params: idParamsSchema,
    response: returnJson(deletionStatusSchema),
    handleRequest: ({ context, params }) => getDeletionStatus(context, params.id),
  }),
];
