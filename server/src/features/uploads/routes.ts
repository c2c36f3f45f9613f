import { sessionAccess } from '../../http/access.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { chunkHeadersSchema, creationHeadersSchema, tusHeadersSchema } from './schemas.js';
import { createUpload, requireUpload } from './service.js';
import { acceptChunk, createTusServer, finishUploadIfComplete, returnTusResponse } from './tus.js';

export const uploadRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/events/:id/photos',
    operationId: 'createUpload',
    summary: 'Start a tus 1.0 upload; the last segment of Location is the photo id',
    access: sessionAccess,
    params: idParamsSchema,
    headers: creationHeadersSchema,
    response: returnTusResponse(201, ['Location']),
    async handleRequest({ context, user, params, headers }) {
      const photo = await createUpload(context, user, params.id, {
        ...headers['upload-metadata'],
        sizeBytes: headers['upload-length'],
      });
      return createTusServer(context, photo);
    },
  }),
  defineRoute({
    method: 'head',
    path: '/uploads/:id',
    operationId: 'getUploadOffset',
    summary: 'Get the number of bytes received',
    access: sessionAccess,
    params: idParamsSchema,
    headers: tusHeadersSchema,
    response: returnTusResponse(200, ['Upload-Offset', 'Upload-Length']),
    async handleRequest({ context, user, params }) {
      const photo = await requireUpload(context, user, params.id);
      const tusServer = await createTusServer(context, photo);
      await finishUploadIfComplete(context, photo, tusServer);
      return tusServer;
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/uploads/:id',
    operationId: 'appendUploadChunk',
    summary: 'Append bytes at Upload-Offset; the last byte starts processing',
    access: sessionAccess,
    params: idParamsSchema,
    headers: chunkHeadersSchema,
    body: acceptChunk(),
    response: returnTusResponse(204, ['Upload-Offset']),
    handleRequest: async ({ context, user, params }) =>
      createTusServer(context, await requireUpload(context, user, params.id)),
  }),
];
