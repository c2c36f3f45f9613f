import { sessionAccess } from '../../http/access.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { commentFieldsSchema, commentSchema } from './schemas.js';
import { deleteComment, listComments, saveComment } from './service.js';

export const commentRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/posts/:id/comments',
    operationId: 'listComments',
    summary: 'List a post’s comments, newest first',
    access: sessionAccess,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: returnJson(createPageSchema(commentSchema)),
    handleRequest: ({ context, user, params, query }) =>
      listComments(context, user, params.id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/comments/:id',
    operationId: 'saveComment',
    summary: 'Comment on a post under an id made by the client',
    access: sessionAccess,
    params: idParamsSchema,
    body: acceptJson(commentFieldsSchema),
    response: returnNoContent(),
    handleRequest: ({ context, user, params, body }) => saveComment(context, user, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/comments/:id',
    operationId: 'deleteComment',
    summary: 'Delete a comment by the caller, or on one of the caller’s posts',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => deleteComment(context, user, params.id),
  }),
];
