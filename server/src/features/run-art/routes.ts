import { mediaAccess, sessionAccess } from '../../http/access.js';
import { acceptImage } from '../../http/request-bodies.js';
import { returnFile, returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { MAX_USER_IMAGE_BYTES } from '../../media/user-images.js';
import { runArtFieldsSchema, runArtListSchema } from './schemas.js';
import { deleteRunArt, getRunArtImagePath, listRunArt, saveRunArt } from './service.js';

export const runArtRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/runs/:id/art',
    operationId: 'listRunArt',
    summary: 'List the art of one of the caller’s runs, newest first',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnJson(runArtListSchema),
    handleRequest: ({ context, user, params }) => listRunArt(context, user, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/run-art/:id',
    operationId: 'saveRunArt',
    summary: 'Store a run’s art under an id made by the client',
    access: sessionAccess,
    params: idParamsSchema,
    query: runArtFieldsSchema,
    body: acceptImage({ limitBytes: MAX_USER_IMAGE_BYTES }),
    response: returnNoContent(),
    handleRequest: ({ context, user, params, query, body }) =>
      saveRunArt(context, user, params.id, query, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/run-art/:id',
    operationId: 'deleteRunArt',
    summary: 'Delete a run’s art',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => deleteRunArt(context, user, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/run-art/:id/image',
    operationId: 'getRunArtImage',
    summary: 'Get the image of a run’s art',
    access: mediaAccess,
    params: idParamsSchema,
    response: returnFile('image/jpeg'),
    handleRequest: ({ context, user, params }) => getRunArtImagePath(context, user, params.id),
  }),
];
