import { sessionAccess } from '../../http/access.js';
import { createPageSchema } from '../../http/pagination.js';
import { acceptImage } from '../../http/request-bodies.js';
import { returnJson } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { MAX_USER_IMAGE_BYTES } from '../../media/user-images.js';
import { searchByBib } from './bib-search.js';
import { bibSearchQuerySchema, photoMatchListSchema, photoMatchSchema } from './schemas.js';
import { searchBySelfie } from './selfie-search.js';

export const searchRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/events/:id/photos',
    operationId: 'searchPhotosByBib',
    summary: 'Find a bib’s photos in one event: matches, then suggestions, each in race order',
    access: sessionAccess,
    params: idParamsSchema,
    query: bibSearchQuerySchema,
    response: returnJson(createPageSchema(photoMatchSchema)),
    handleRequest: ({ context, user, params, query }) =>
      searchByBib(context, user, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/events/:id/search/selfie',
    operationId: 'searchPhotosBySelfie',
    summary: 'Find a person’s photos in one event. The selfie is not kept',
    access: sessionAccess,
    params: idParamsSchema,
    body: acceptImage({ limitBytes: MAX_USER_IMAGE_BYTES }),
    response: returnJson(photoMatchListSchema),
    handleRequest: async ({ context, user, params, body }) => ({
      items: await searchBySelfie(context, user, params.id, body),
    }),
  }),
];
