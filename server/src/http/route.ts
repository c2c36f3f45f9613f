import type { RequestHandler } from 'express';
import type { z } from 'zod';
import type { ZodOpenApiOperationObject } from 'zod-openapi';
import type { AppContext } from '../context.js';
import type { AccessPolicy } from './access.js';
import { errorResponseSchema } from './api-error.js';
import type { RequestBody } from './request-bodies.js';
import type { RouteResponse } from './responses.js';
import { parseRequestPart } from './validation.js';

type HttpMethod = 'get' | 'head' | 'post' | 'put' | 'patch' | 'delete';

interface HandlerInput<Params, Query, Headers, Body> {
  context: AppContext;
  params: Params;
  query: Query;
  headers: Headers;
  body: Body;
  ipAddress: string;
}

interface RouteDefinition<Caller, Params, Query, Headers, Body, Result> {
  method: HttpMethod;
  /** An Express path, such as `/events/:id`. */
  path: string;
  operationId: string;
  summary: string;
  access: AccessPolicy<Caller>;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  /** Keys are header names in lower case. */
  headers?: z.ZodObject & z.ZodType<Headers>;
  body?: RequestBody<Body>;
  response: RouteResponse<Result>;
  handleRequest(
    input: HandlerInput<Params, Query, Headers, Body> & Caller,
  ): NoInfer<Result> | Promise<NoInfer<Result>>;
}

export interface Route {
  method: HttpMethod;
  path: string;
  operation: ZodOpenApiOperationObject;
  createHandler(context: AppContext): RequestHandler;
}

const ERROR_RESPONSE = {
  description: 'Error',
  content: { 'application/json': { schema: errorResponseSchema } },
};

/** Derives a route's validation, handler types and OpenAPI operation from one definition. */
export function defineRoute<
  Caller,
  Result,
  Params = undefined,
  Query = undefined,
  Headers = undefined,
  Body = undefined,
>(definition: RouteDefinition<Caller, Params, Query, Headers, Body, Result>): Route {
  const { method, path, operationId, summary, access, params, query, headers, body } = definition;

  const operation: ZodOpenApiOperationObject = {
    operationId,
    summary,
    security: access.security,
    requestParams: {
      ...(params && { path: params }),
      ...(query && { query }),
      ...(headers && { header: headers }),
    },
    requestBody: body && { required: true, content: body.content },
    responses: { ...definition.response.responses, default: ERROR_RESPONSE },
  };

  function createHandler(context: AppContext): RequestHandler {
    return async (request, response) => {
      // The caller is identified first, so that an anonymous request's body is never buffered.
      const caller = await access.identifyCaller(context, request);
      const result = await definition.handleRequest({
        ...caller,
        context,
        params: (params && parseRequestPart(params, request.params, 'path')) as Params,
        query: (query && parseRequestPart(query, request.query, 'query')) as Query,
        headers: (headers && parseRequestPart(headers, request.headers, 'header')) as Headers,
        body: (await body?.readBody(request, response)) as Body,
        ipAddress: request.ip ?? '',
      });
      await definition.response.sendResult(response, result);
    };
  }

  return { method, path, operation, createHandler };
}
