import type { IncomingHttpHeaders } from 'node:http';
import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import type { ZodOpenApiContentObject } from 'zod-openapi';
import { ApiError } from './api-error.js';
import { parseRequestPart } from './validation.js';

/** How a route reads its body, and how OpenAPI describes that body. */
export interface RequestBody<Body> {
  content: ZodOpenApiContentObject;
  readBody(request: Request, response: Response): Promise<Body>;
}

const DEFAULT_LIMIT_BYTES = 100_000;
const IMAGE_MEDIA_TYPES = ['image/jpeg', 'image/png'];

export function acceptJson<Body>(
  schema: z.ZodType<Body>,
  { limitBytes = DEFAULT_LIMIT_BYTES } = {},
): RequestBody<Body> {
  const parseJson = promisify(express.json({ limit: limitBytes }));
  return {
    content: { 'application/json': { schema } },
    async readBody(request, response) {
      await parseJson(request, response);
      return parseRequestPart(schema, request.body, 'body');
    },
  };
}

export function acceptForm<Body>(schema: z.ZodType<Body>): RequestBody<Body> {
  const parseForm = promisify(express.urlencoded({ limit: DEFAULT_LIMIT_BYTES }));
  return {
    content: { 'application/x-www-form-urlencoded': { schema } },
    async readBody(request, response) {
      await parseForm(request, response);
      return parseRequestPart(schema, request.body, 'body');
    },
  };
}

/** Reads a raw body into memory. Nothing is written to disk. */
export function acceptBytes(
  mediaTypes: string[],
  { limitBytes }: { limitBytes: number },
): RequestBody<Buffer> {
  const parseBytes = promisify(express.raw({ type: mediaTypes, limit: limitBytes }));
  return {
    content: Object.fromEntries(
      mediaTypes.map((type) => [type, { schema: { type: 'string', format: 'binary' } }]),
    ),
    async readBody(request, response) {
      await parseBytes(request, response);
      if (Buffer.isBuffer(request.body)) return request.body;
      throw new ApiError(
        'unsupported_media_type',
        `Expected a body of type ${mediaTypes.join(' or ')}`,
      );
    },
  };
}

export function acceptImage(options: { limitBytes: number }): RequestBody<Buffer> {
  return acceptBytes(IMAGE_MEDIA_TYPES, options);
}

export interface RawRequest {
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** Reads the headers and the unparsed bytes, over which a webhook's signature is computed. */
export function acceptRawRequest(): RequestBody<RawRequest> {
  const parseBytes = promisify(express.raw({ type: '*/*', limit: DEFAULT_LIMIT_BYTES }));
  return {
    content: { '*/*': { schema: { type: 'string', format: 'binary' } } },
    async readBody(request, response) {
      await parseBytes(request, response);
      if (Buffer.isBuffer(request.body)) return { headers: request.headers, body: request.body };
      throw new ApiError('invalid_request', 'Expected a body with a Content-Type');
    },
  };
}
