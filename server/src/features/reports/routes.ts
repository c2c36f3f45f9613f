import { sessionAccess } from '../../http/access.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { newReportSchema } from './schemas.js';
import { reportContent } from './service.js';

export const reportRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/reports',
    operationId: 'reportContent',
    summary: 'Hide a post or comment from the caller and queue it for review',
    access: sessionAccess,
    body: acceptJson(newReportSchema),
    response: returnNoContent(),
    handleRequest: ({ context, user, body }) => reportContent(context, user, body),
  }),
];
