import { mediaAccess, sessionAccess } from '../../http/access.js';
import { acceptBytes, acceptJson } from '../../http/request-bodies.js';
import { returnBytes, returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import {
  presetChangesSchema,
  presetImportQuerySchema,
  presetListSchema,
  presetSchema,
  previewParamsSchema,
} from './schemas.js';
import { importPreset, listPresets, updatePreset } from './service.js';
import { renderPresetPreview } from './styling.js';

/** A 65-point .cube file has about 8 MB. */
const MAX_PRESET_FILE_BYTES = 12_000_000;

export const presetRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/presets',
    operationId: 'listPresets',
    summary: 'List the caller’s presets (Pro)',
    access: sessionAccess,
    response: returnJson(presetListSchema),
    handleRequest: async ({ context, user }) => ({ items: await listPresets(context, user) }),
  }),
  defineRoute({
    method: 'post',
    path: '/presets',
    operationId: 'importPreset',
    summary: 'Import an .xmp, .lrtemplate or .cube file (Pro)',
    access: sessionAccess,
    query: presetImportQuerySchema,
    body: acceptBytes(['application/octet-stream'], { limitBytes: MAX_PRESET_FILE_BYTES }),
    response: returnJson(presetSchema, { status: 201 }),
    handleRequest: ({ context, user, query, body }) =>
      importPreset(context, user, query.filename, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/presets/:id',
    operationId: 'renamePreset',
    summary: 'Rename a preset',
    access: sessionAccess,
    params: idParamsSchema,
    body: acceptJson(presetChangesSchema),
    response: returnNoContent(),
    handleRequest: ({ context, user, params, body }) =>
      updatePreset(context, user, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/presets/:id',
    operationId: 'deletePreset',
    summary: 'Delete a preset; photos that have its style keep it',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) =>
      updatePreset(context, user, params.id, { deletedAt: new Date() }),
  }),
  defineRoute({
    method: 'get',
    path: '/presets/:id/previews/:photoId/:version',
    operationId: 'getPresetPreview',
    summary: 'Get one of the caller’s own photos before or after a preset (Pro)',
    access: mediaAccess,
    params: previewParamsSchema,
    response: returnBytes('image/jpeg'),
    handleRequest: ({ context, user, params }) => renderPresetPreview(context, user, params),
  }),
];
