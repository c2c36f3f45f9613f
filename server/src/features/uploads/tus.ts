import { FileStore } from '@tus/file-store';
import { MemoryLocker, Server } from '@tus/server';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { PhotoRow } from '../../db/schema/photos.js';
import { ApiError, type ErrorCode } from '../../http/api-error.js';
import type { RequestBody } from '../../http/request-bodies.js';
import type { RouteResponse } from '../../http/responses.js';
import { getOriginalsDirectoryKey } from '../photos/files.js';
import { CHUNK_MEDIA_TYPE } from './schemas.js';
import { finishUpload } from './service.js';

const TUS_ERROR_CODES: Partial<Record<number, ErrorCode>> = {
  400: 'invalid_request',
  404: 'not_found',
  409: 'upload_offset_mismatch',
  410: 'not_found',
  413: 'payload_too_large',
  501: 'invalid_request',
};

const tusErrorSchema = z.object({ status_code: z.int(), body: z.string().trim() });

/**
 * Ends a stalled request when its retry reaches the same process. No lock spans processes: the
 * file store writes at explicit offsets, so two requests for one upload write identical bytes.
 */
const locker = new MemoryLocker();

/** Rethrows `error` for the error middleware, so that tus errors have the API's format. */
function rethrowTusError(error: unknown): never {
  const { data: tusError } = tusErrorSchema.safeParse(error);
  const code = tusError && TUS_ERROR_CODES[tusError.status_code];
  throw code ? new ApiError(code, tusError.body) : error;
}

/** Returns a tus server for one request to the upload of `photo`, after the access check. */
export async function createTusServer(context: AppContext, photo: PhotoRow): Promise<Server> {
  // FileStore would report a failure to create the directory as an uncaught exception.
  const directory = await context.mediaStore.createDirectory(
    getOriginalsDirectoryKey(photo.eventId),
  );
  return new Server({
    path: '/uploads',
    datastore: new FileStore({ directory }),
    locker,
    namingFunction: () => photo.id,
    getFileIdFromRequest: () => photo.id,
    generateUrl: (_request, { path, id }) => `${context.config.PUBLIC_URL}${path}/${id}`,
    onResponseError: (_request, error) => rethrowTusError(error),
    async onUploadFinish() {
      await finishUpload(context, photo);
      return {};
    },
  });
}

/**
 * A client takes a full offset as success. If the request with the last byte failed before
 * `finishUpload` committed, this finishes the upload before that offset is reported.
 */
export async function finishUploadIfComplete(
  context: AppContext,
  photo: PhotoRow,
  tusServer: Server,
): Promise<void> {
  const { offset, size } = await tusServer.datastore.getUpload(photo.id).catch(rethrowTusError);
  if (offset === size) await finishUpload(context, photo);
}

/** Leaves the body unread, for the tus server to stream to disk. */
export function acceptChunk(): RequestBody<void> {
  return {
    content: { [CHUNK_MEDIA_TYPE]: { schema: { type: 'string', format: 'binary' } } },
    readBody(request) {
      if (request.get('Content-Type') === CHUNK_MEDIA_TYPE) return Promise.resolve();
      throw new ApiError('unsupported_media_type', `Expected a body of type ${CHUNK_MEDIA_TYPE}`);
    },
  };
}

/** The handler returns the result of `createTusServer`, which responds with `headerNames`. */
export function returnTusResponse(status: number, headerNames: string[]): RouteResponse<Server> {
  const headers = z.object(Object.fromEntries(headerNames.map((name) => [name, z.string()])));
  return {
    responses: { [status]: { description: 'Success', headers } },
    sendResult: (response, tusServer) => tusServer.handle(response.req, response),
  };
}
