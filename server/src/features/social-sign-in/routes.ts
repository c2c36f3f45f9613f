import { publicAccess } from '../../http/access.js';
import { acceptForm, acceptJson } from '../../http/request-bodies.js';
import { returnJson, returnRedirect } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { signInResultSchema } from '../auth/schemas.js';
import {
  authorizationQuerySchema,
  codeExchangeSchema,
  providerListSchema,
  providerParamsSchema,
  providerResponseSchema,
} from './schemas.js';
import { completeAuthorization, redeemExchangeCode, startAuthorization } from './service.js';

export const socialSignInRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/auth/providers',
    operationId: 'listIdentityProviders',
    summary: 'List the configured social sign-in providers',
    access: publicAccess,
    response: returnJson(providerListSchema),
    handleRequest: ({ context }) => ({
      items: context.identityProviders.map(({ id, name }) => ({ id, name })),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/auth/providers/:providerId/authorize',
    operationId: 'startAuthorization',
    summary: 'Redirect the browser to the provider’s sign-in page',
    access: publicAccess,
    params: providerParamsSchema,
    query: authorizationQuerySchema,
    response: returnRedirect(),
    handleRequest: ({ context, params, query, ipAddress }) =>
      startAuthorization(context, params.providerId, query, ipAddress),
  }),
  defineRoute({
    method: 'get',
    path: '/auth/providers/:providerId/callback',
    operationId: 'completeAuthorization',
    summary: 'Receive the provider’s response and redirect to the app with a one-time code',
    access: publicAccess,
    params: providerParamsSchema,
    query: providerResponseSchema,
    response: returnRedirect(),
    handleRequest: ({ context, params, query }) =>
      completeAuthorization(context, params.providerId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/providers/:providerId/callback',
    operationId: 'completeFormPostAuthorization',
    summary: 'Receive the response of a provider that uses response_mode=form_post',
    access: publicAccess,
    params: providerParamsSchema,
    body: acceptForm(providerResponseSchema),
    response: returnRedirect(),
    handleRequest: ({ context, params, body }) =>
      completeAuthorization(context, params.providerId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/exchange',
    operationId: 'redeemExchangeCode',
    summary: 'Exchange the one-time code of a social sign-in for a session',
    access: publicAccess,
    body: acceptJson(codeExchangeSchema),
    response: returnJson(signInResultSchema),
    handleRequest: ({ context, body }) => redeemExchangeCode(context, body),
  }),
];
