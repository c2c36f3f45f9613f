import { z } from 'zod';
import { users } from '../../db/schema/users.js';
import { publicAccess } from '../../http/access.js';
import { ApiError } from '../../http/api-error.js';
import { returnJson } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';

export const healthRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Report whether the API can serve requests',
    access: publicAccess,
    response: returnJson(z.object({ status: z.string() })),
    async handleRequest({ context }) {
      try {
        await context.database.select().from(users).limit(0);
      } catch (error) {
        context.logger.warn({ err: error }, 'Health check failed');
        throw new ApiError('service_unavailable', 'The database is unreachable or not migrated');
      }
      return { status: 'ok' };
    },
  }),
];
