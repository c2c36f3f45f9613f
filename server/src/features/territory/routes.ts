import { sessionAccess } from '../../http/access.js';
import { returnJson } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { monthQuerySchema } from '../../http/validation.js';
import { regionQuerySchema, territorySchema, territoryShapeListSchema } from './schemas.js';
import { getTerritory, listTerritoryShapes } from './service.js';

export const territoryRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/territory',
    operationId: 'getTerritory',
    summary: 'Total the cells that the caller has covered: in the last 30 days, or ever with Pro',
    access: sessionAccess,
    query: monthQuerySchema,
    response: returnJson(territorySchema),
    handleRequest: ({ context, user, query }) => getTerritory(context, user, query.month),
  }),
  defineRoute({
    method: 'get',
    path: '/territory/shapes',
    operationId: 'listTerritoryShapes',
    summary: 'List a bounded number of polygons for the caller’s cells in a region',
    access: sessionAccess,
    query: regionQuerySchema.safeExtend(monthQuerySchema.shape),
    response: returnJson(territoryShapeListSchema),
    handleRequest: ({ context, user, query }) => listTerritoryShapes(context, user, query),
  }),
];
