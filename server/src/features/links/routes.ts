import { publicAccess } from '../../http/access.js';
import { returnHtml } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { renderEventPage } from './service.js';

export const linkRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/links/events/:id',
    operationId: 'getEventLinkPage',
    summary: 'Get the web page of a shared event link, which opens the event in the app',
    access: publicAccess,
    params: idParamsSchema,
    response: returnHtml(),
    handleRequest: ({ context, params }) => renderEventPage(context, params.id),
  }),
];
