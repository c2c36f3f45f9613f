import type { Response } from 'express';
import type { z } from 'zod';
import type { ZodOpenApiResponsesObject } from 'zod-openapi';

/** How a route sends its handler's result, and how OpenAPI describes that response. */
export interface RouteResponse<Result> {
  responses: ZodOpenApiResponsesObject;
  sendResult(response: Response, result: Result): void | Promise<void>;
}

const MEDIA_CACHE_CONTROL = 'private, max-age=86400';

/** MEDIA_DIRECTORY may lie below a dot directory, which Express refuses by default. */
const SEND_FILE_OPTIONS = { dotfiles: 'allow' } as const;

export function returnJson<Result>(
  schema: z.ZodType<Result>,
  { status = 200 } = {},
): RouteResponse<Result> {
  return {
    responses: {
      [status]: { description: 'Success', content: { 'application/json': { schema } } },
    },
    sendResult(response, result) {
      response.status(status).set('Cache-Control', 'no-store').json(result);
    },
  };
}

export function returnNoContent(): RouteResponse<void> {
  return {
    responses: { 204: { description: 'Success' } },
    sendResult(response) {
      response.status(204).end();
    },
  };
}

export function returnHtml(): RouteResponse<string> {
  return {
    responses: {
      200: { description: 'The page', content: { 'text/html': { schema: { type: 'string' } } } },
    },
    sendResult(response, html) {
      response.type('html').send(html);
    },
  };
}

/** The handler returns the URL to redirect to. */
export function returnRedirect(): RouteResponse<URL> {
  return {
    responses: { 303: { description: 'Redirect' } },
    sendResult(response, url) {
      response.set('Cache-Control', 'no-store').redirect(303, url.href);
    },
  };
}

/** The handler returns the file's absolute path, from `MediaStore.getPath`. */
export function returnFile(mediaType: string): RouteResponse<string> {
  return {
    responses: {
      200: {
        description: 'The file',
        content: { [mediaType]: { schema: { type: 'string', format: 'binary' } } },
      },
    },
    sendResult(response, filePath) {
      response.type(mediaType).set('Cache-Control', MEDIA_CACHE_CONTROL);
      response.sendFile(filePath, SEND_FILE_OPTIONS);
    },
  };
}

/** The handler returns media that it has just rendered. */
export function returnBytes(mediaType: string): RouteResponse<Buffer> {
  return {
    responses: returnFile(mediaType).responses,
    sendResult(response, bytes) {
      response.type(mediaType).set('Cache-Control', MEDIA_CACHE_CONTROL).send(bytes);
    },
  };
}

export interface Download {
  filePath: string;
  /** Its extension sets the response's Content-Type. */
  filename: string;
}

export function returnDownload(mediaRange: string): RouteResponse<Download> {
  return {
    responses: returnFile(mediaRange).responses,
    sendResult(response, { filePath, filename }) {
      response.attachment(filename).set('Cache-Control', 'no-store');
      response.sendFile(filePath, SEND_FILE_OPTIONS);
    },
  };
}
