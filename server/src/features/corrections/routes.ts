import { sessionAccess } from '../../http/access.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { photoSchema } from '../photos/schemas.js';
import { newRemovalRequestSchema, photoChangesSchema } from './schemas.js';
import { correctPhoto, deletePhoto, requestPhotoRemoval } from './service.js';

export const correctionRoutes: Route[] = [
  defineRoute({
    method: 'patch',
    path: '/photos/:id',
    operationId: 'correctPhoto',
    summary: 'Edit the bibs of, hide or unhide the caller’s photo; an event’s owner may hide any',
    access: sessionAccess,
    params: idParamsSchema,
    body: acceptJson(photoChangesSchema),
    response: returnJson(photoSchema),
    handleRequest: ({ context, user, params, body }) =>
      correctPhoto(context, user, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/photos/:id',
    operationId: 'deletePhoto',
    summary: 'Delete a photo that the caller took',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => deletePhoto(context, user, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/photos/:id/removal-requests',
    operationId: 'requestPhotoRemoval',
    summary: 'Hide a photo from the caller and queue it for review',
    access: sessionAccess,
    params: idParamsSchema,
    body: acceptJson(newRemovalRequestSchema),
    response: returnNoContent(),
    handleRequest: ({ context, user, params, body }) =>
      requestPhotoRemoval(context, user, params.id, body.reason),
  }),
];
