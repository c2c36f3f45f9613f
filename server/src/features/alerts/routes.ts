import { sessionAccess } from '../../http/access.js';
import { createPageSchema } from '../../http/pagination.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { alertChangesSchema, alertQuerySchema, bibAlertSchema, newAlertSchema } from './schemas.js';
import { createAlert, deleteAlert, listAlerts, updateAlert } from './service.js';

export const alertRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/alerts',
    operationId: 'listAlerts',
    summary: 'List the caller’s bib alerts, newest first',
    access: sessionAccess,
    query: alertQuerySchema,
    response: returnJson(createPageSchema(bibAlertSchema)),
    handleRequest: ({ context, user, query }) => listAlerts(context, user, query),
  }),
  defineRoute({
    method: 'post',
    path: '/alerts',
    operationId: 'createAlert',
    summary: 'Create an alert for new photos of a bib, or resume the existing one',
    access: sessionAccess,
    body: acceptJson(newAlertSchema),
    response: returnJson(bibAlertSchema, { status: 201 }),
    handleRequest: ({ context, user, body }) => createAlert(context, user, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/alerts/:id',
    operationId: 'updateAlert',
    summary: 'Pause or resume an alert',
    access: sessionAccess,
    params: idParamsSchema,
    body: acceptJson(alertChangesSchema),
    response: returnJson(bibAlertSchema),
    handleRequest: ({ context, user, params, body }) => updateAlert(context, user, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/alerts/:id',
    operationId: 'deleteAlert',
    summary: 'Delete an alert',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => deleteAlert(context, user, params.id),
  }),
];
