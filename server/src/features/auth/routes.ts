import { publicAccess, sessionAccess } from '../../http/access.js';
import { acceptJson } from '../../http/request-bodies.js';
import { returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { codeRequestSchema, codeVerificationSchema, signInResultSchema } from './schemas.js';
import { requestSignInCode, verifySignInCode } from './service.js';
import { deleteSession } from './sessions.js';

export const authRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/request-code',
    operationId: 'requestSignInCode',
    summary: 'Email a one-time sign-in code',
    access: publicAccess,
    body: acceptJson(codeRequestSchema),
    response: returnNoContent(),
    handleRequest: ({ context, body, ipAddress }) =>
      requestSignInCode(context, body.email, ipAddress),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchange an emailed code for a session, creating the account if it is new',
    access: publicAccess,
    body: acceptJson(codeVerificationSchema),
    response: returnJson(signInResultSchema),
    handleRequest: ({ context, body, ipAddress }) => verifySignInCode(context, body, ipAddress),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'End the current session',
    access: sessionAccess,
    response: returnNoContent(),
    handleRequest: ({ context, sessionId }) => deleteSession(context, sessionId),
  }),
];
