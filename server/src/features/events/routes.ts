import { mediaAccess, sessionAccess } from '../../http/access.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { acceptImage, acceptJson } from '../../http/request-bodies.js';
import { returnFile, returnJson } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { MAX_USER_IMAGE_BYTES } from '../../media/user-images.js';
import { getCoverPath, setEventCover } from './covers.js';
import { SUPPORTED_CURRENCIES } from './currencies.js';
import { listEventCities, listPhotographerEvents, searchEvents } from './lists.js';
import {
  cityListSchema,
  coverParamsSchema,
  currencyListSchema,
  eventChangesSchema,
  eventSearchQuerySchema,
  newEventSchema,
  raceEventSchema,
} from './schemas.js';
import { createEvent, getEvent, updateEvent } from './service.js';

export const eventRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/events',
    operationId: 'searchEvents',
    summary: 'Search published events by name, city and date, ignoring case and accents',
    access: sessionAccess,
    query: eventSearchQuerySchema,
    response: returnJson(createPageSchema(raceEventSchema)),
    handleRequest: ({ context, user, query }) => searchEvents(context, user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/event-cities',
    operationId: 'listEventCities',
    summary: 'List the cities with the most published events',
    access: sessionAccess,
    response: returnJson(cityListSchema),
    handleRequest: async ({ context }) => ({ items: await listEventCities(context) }),
  }),
  defineRoute({
    method: 'get',
    path: '/currencies',
    operationId: 'listCurrencies',
    summary: 'List the currencies that an event can use',
    access: sessionAccess,
    response: returnJson(currencyListSchema),
    handleRequest: () => ({ items: SUPPORTED_CURRENCIES }),
  }),
  defineRoute({
    method: 'get',
    path: '/me/events',
    operationId: 'listPhotographerEvents',
    summary: 'List the events that the caller photographs, drafts included',
    access: sessionAccess,
    query: pageQuerySchema,
    response: returnJson(createPageSchema(raceEventSchema)),
    handleRequest: ({ context, user, query }) => listPhotographerEvents(context, user, query),
  }),
  defineRoute({
    method: 'post',
    path: '/events',
    operationId: 'createEvent',
    summary: 'Create an event',
    access: sessionAccess,
    body: acceptJson(newEventSchema),
    response: returnJson(raceEventSchema, { status: 201 }),
    handleRequest: ({ context, user, body }) => createEvent(context, user, body),
  }),
  defineRoute({
    method: 'get',
    path: '/events/:id',
    operationId: 'getEvent',
    summary: 'Get an event',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnJson(raceEventSchema),
    handleRequest: ({ context, user, params }) => getEvent(context, user, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/events/:id',
    operationId: 'updateEvent',
    summary: 'Edit, open or close an event that the caller owns',
    access: sessionAccess,
    params: idParamsSchema,
    body: acceptJson(eventChangesSchema),
    response: returnJson(raceEventSchema),
    handleRequest: ({ context, user, params, body }) => updateEvent(context, user, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/events/:id/cover',
    operationId: 'setEventCover',
    summary: 'Replace the cover of an event that the caller owns',
    access: sessionAccess,
    params: idParamsSchema,
    body: acceptImage({ limitBytes: MAX_USER_IMAGE_BYTES }),
    response: returnJson(raceEventSchema),
    handleRequest: ({ context, user, params, body }) =>
      setEventCover(context, user, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/events/:id/covers/:coverId',
    operationId: 'getEventCover',
    summary: 'Get an event’s cover',
    access: mediaAccess,
    params: coverParamsSchema,
    response: returnFile('image/jpeg'),
    handleRequest: ({ context, user, params }) =>
      getCoverPath(context, user, params.id, params.coverId),
  }),
];
