import type { Request } from 'express';
import type { AppContext } from '../context.js';
import type { UserRow } from '../db/schema/users.js';
import { findSession, type Session } from '../features/auth/sessions.js';
import { hasValidSignature } from '../media/signed-urls.js';
import { ApiError } from './api-error.js';

/** Who may call a route. The fields of `Caller` are passed to the route's handler. */
export interface AccessPolicy<Caller> {
  /** OpenAPI security requirements. */
  security: Record<string, string[]>[];
  identifyCaller(context: AppContext, request: Request): Promise<Caller>;
}

async function requireSession(context: AppContext, request: Request): Promise<Session> {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const session = token ? await findSession(context, token) : null;
  if (!session) {
    throw new ApiError('unauthenticated', 'The bearer token is missing, unknown or expired', {
      'WWW-Authenticate': 'Bearer',
    });
  }
  return session;
}

export const publicAccess: AccessPolicy<object> = {
  security: [],
  identifyCaller: () => Promise.resolve({}),
};

export const sessionAccess: AccessPolicy<Session> = {
  security: [{ session: [] }],
  identifyCaller: requireSession,
};

/**
 * Accepts a URL from `signMediaUrl` or a session. `user` is null for a signed URL, whose holder's
 * access was checked when the URL was issued.
 */
export const mediaAccess: AccessPolicy<{ user: UserRow | null }> = {
  security: [{ session: [] }, { signedUrl: [] }],
  async identifyCaller(context, request) {
    if (request.query.signature === undefined) return requireSession(context, request);
    if (hasValidSignature(context.config, request.path, request.query)) return { user: null };
    throw new ApiError('invalid_signature', 'The URL signature is invalid or has expired');
  },
};
