import { capitalize } from 'es-toolkit';
import { mediaAccess, sessionAccess } from '../../http/access.js';
import { createPageSchema } from '../../http/pagination.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnFile, returnJson } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { RENDITIONS } from './files.js';
import { getGalleryRenditionPath, getPublicRenditionPath } from './renditions.js';
import {
  galleryQuerySchema,
  photoIdsSchema,
  photoListSchema,
  photoSchema,
  renditionParamsSchema,
} from './schemas.js';
import { getPhoto, listGalleryPhotos, listPhotos } from './service.js';

export const photoRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/events/:id/gallery',
    operationId: 'listGalleryPhotos',
    summary: 'List the photos of an event that the caller photographs, newest first',
    access: sessionAccess,
    params: idParamsSchema,
    query: galleryQuerySchema,
    response: returnJson(createPageSchema(photoSchema)),
    handleRequest: ({ context, user, params, query }) =>
      listGalleryPhotos(context, user, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/photos/statuses',
    operationId: 'listPhotoStatuses',
    summary: 'Get several photos; unknown and deleted ones are omitted',
    access: sessionAccess,
    body: acceptJson(photoIdsSchema),
    response: returnJson(photoListSchema),
    handleRequest: async ({ context, user, body }) => ({
      items: await listPhotos(context, user, body.ids),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/photos/:id',
    operationId: 'getPhoto',
    summary: 'Get a photo',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnJson(photoSchema),
    handleRequest: ({ context, user, params }) => getPhoto(context, user, params.id),
  }),
  ...RENDITIONS.map((rendition) =>
    defineRoute({
      method: 'get',
      path: `/photos/:id/${rendition}`,
      operationId: `getPhoto${capitalize(rendition)}`,
      summary: `Get the watermarked ${rendition} of a photo on sale`,
      access: mediaAccess,
      params: idParamsSchema,
      response: returnFile('image/jpeg'),
      handleRequest: ({ context, user, params }) =>
        getPublicRenditionPath(context, user, params.id, rendition),
    }),
  ),
  defineRoute({
    method: 'get',
    path: '/photos/:id/gallery/:rendition',
    operationId: 'getGalleryRendition',
    summary: 'Get a watermarked copy as a photographer of the event, also of a hidden photo',
    access: mediaAccess,
    params: renditionParamsSchema,
    response: returnFile('image/jpeg'),
    handleRequest: ({ context, user, params }) =>
      getGalleryRenditionPath(context, user, params.id, params.rendition),
  }),
];
