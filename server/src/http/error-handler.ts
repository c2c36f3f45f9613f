import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError } from './api-error.js';
import { REQUEST_ID_HEADER } from './request-logger.js';

/**
 * The errors that Express and its body parsers raise for a malformed request. `expose` tells them
 * from a provider SDK's errors, which can have a 4xx `status` too but are not the caller's fault.
 */
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  expose: z.boolean(),
  limit: z.number().optional(),
});

function convertToApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError('invalid_request', 'The path is malformed');
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return null;
  switch (clientError.status) {
    case 404:
      return new ApiError('not_found', 'The file does not exist');
    case 413:
      return new ApiError('payload_too_large', `The body exceeds ${clientError.limit} bytes`);
    case 415:
      return new ApiError('unsupported_media_type', 'The charset or encoding is not supported');
    default:
      return new ApiError('invalid_request', 'A header or the body is malformed');
  }
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    response.set('Cache-Control', 'no-store').type('json');

    const apiError = convertToApiError(error);
    if (apiError) {
      const { status, headers, code, message } = apiError;
      response.status(status).set(headers).json({ code, message });
      return;
    }

    const requestId = response.get(REQUEST_ID_HEADER);
    logger.error({ err: error, requestId }, 'Request failed');
    response.status(500).json({ code: 'internal_error', message: 'Internal error', requestId });
  };
}
