import { sessionAccess } from '../../http/access.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { listRunChanges } from './changes.js';
import {
  MAX_UPLOAD_BYTES,
  runChangePageSchema,
  runTextSchema,
  runUploadSchema,
} from './schemas.js';
import { deleteRun, saveRun, updateRunText } from './service.js';

export const runRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/runs/changes',
    operationId: 'listRunChanges',
    summary: 'List the caller’s saved, edited and deleted runs, oldest change first',
    access: sessionAccess,
    query: pageQuerySchema,
    response: returnJson(runChangePageSchema),
    handleRequest: ({ context, user, query }) => listRunChanges(context, user, query),
  }),
  defineRoute({
    method: 'put',
    path: '/runs/:id',
    operationId: 'saveRun',
    summary: 'Store a run and its track under an id made by the client',
    access: sessionAccess,
    params: idParamsSchema,
    body: acceptJson(runUploadSchema, { limitBytes: MAX_UPLOAD_BYTES }),
    response: returnNoContent(),
    handleRequest: ({ context, user, params, body }) => saveRun(context, user, params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/runs/:id',
    operationId: 'updateRunText',
    summary: 'Change a run’s title and notes',
    access: sessionAccess,
    params: idParamsSchema,
    body: acceptJson(runTextSchema),
    response: returnNoContent(),
    handleRequest: ({ context, user, params, body }) =>
      updateRunText(context, user, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/runs/:id',
    operationId: 'deleteRun',
    summary: 'Delete a run on every device',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => deleteRun(context, user, params.id),
  }),
];
