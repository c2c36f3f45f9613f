/**
 * Two chained authorization code flows, each with PKCE and state: the app is a client of this
 * server, and this server is an OpenID Connect client of the provider.
 */
import { and, eq, gt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { IdentityProvider } from '../../adapters/identity-provider.js';
import type { AppContext } from '../../context.js';
import {
  authorizationRequests,
  exchangeCodes,
  type AuthorizationRequestRow,
} from '../../db/schema/auth.js';
import { users } from '../../db/schema/users.js';
import { getSingleRow } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import { enforceRateLimit } from '../../security/rate-limit.js';
import { generateToken, hashToken } from '../../security/tokens.js';
import type { SignInResult } from '../auth/schemas.js';
import { SIGN_IN_LIMIT_PER_IP } from '../auth/service.js';
import { createSession } from '../auth/sessions.js';
import { findOrCreateUser } from '../users/service.js';
import {
  verifiedClaimsSchema,
  type AuthorizationQuery,
  type CodeExchange,
  type ProviderResponse,
} from './schemas.js';

const AUTHORIZATION_LIFETIME = { minutes: 10 };
const EXCHANGE_CODE_LIFETIME = { minutes: 2 };

type AppResponse =
  { code: string } | { error: 'access_denied' | 'email_not_verified' | 'server_error' };

function requireProvider(context: AppContext, providerId: string): IdentityProvider {
  const provider = context.identityProviders.find(({ id }) => id === providerId);
  if (!provider) throw new ApiError('not_found', `Provider ${providerId} is not configured`);
  return provider;
}

function buildCallbackUrl(context: AppContext, providerId: string): URL {
  return new URL(`${context.config.PUBLIC_URL}/auth/providers/${providerId}/callback`);
}

function buildAppRedirect(request: AuthorizationRequestRow, response: AppResponse): URL {
  const url = new URL(request.appRedirectUri);
  url.search = new URLSearchParams({ ...response, state: request.appState }).toString();
  return url;
}

/** Returns the URL of the provider's sign-in page. */
export async function startAuthorization(
  context: AppContext,
  providerId: string,
  query: AuthorizationQuery,
  ipAddress: string,
): Promise<URL> {
  const provider = requireProvider(context, providerId);
  if (!context.config.APP_REDIRECT_URIS.includes(query.redirect_uri)) {
    throw new ApiError('invalid_request', 'query.redirect_uri: Not listed in APP_REDIRECT_URIS');
  }
  await enforceRateLimit(context, SIGN_IN_LIMIT_PER_IP, ipAddress);

  const request: AuthorizationRequestRow = {
    providerId,
    state: generateToken(),
    nonce: generateToken(),
    codeVerifier: generateToken(),
    appState: query.state,
    appCodeChallenge: query.code_challenge,
    appRedirectUri: query.redirect_uri,
    expiresAt: DateTime.utc().plus(AUTHORIZATION_LIFETIME).toJSDate(),
  };
  await context.database.insert(authorizationRequests).values(request);
  try {
    return await provider.buildAuthorizationUrl(
      buildCallbackUrl(context, providerId).href,
      request,
    );
  } catch (error) {
    context.logger.error({ err: error, providerId }, 'OpenID Connect discovery failed');
    return buildAppRedirect(request, { error: 'server_error' });
  }
}

async function consumeAuthorizationRequest(
  context: AppContext,
  providerId: string,
  state: string,
): Promise<AuthorizationRequestRow> {
  const [request] = await context.database
    .delete(authorizationRequests)
    .where(
      and(
        eq(authorizationRequests.state, state),
        eq(authorizationRequests.providerId, providerId),
        gt(authorizationRequests.expiresAt, new Date()),
      ),
    )
    .returning();
  if (!request) throw new ApiError('invalid_request', 'state: Unknown, already used or expired');
  return request;
}

async function createExchangeCode(
  context: AppContext,
  userId: string,
  appCodeChallenge: string,
): Promise<string> {
  const code = generateToken();
  await context.database.insert(exchangeCodes).values({
    codeHash: hashToken(code),
    userId,
    appCodeChallenge,
    expiresAt: DateTime.utc().plus(EXCHANGE_CODE_LIFETIME).toJSDate(),
  });
  return code;
}

/** Handles the provider's callback and returns the URL that leads back to the app. */
export async function completeAuthorization(
  context: AppContext,
  providerId: string,
  response: ProviderResponse,
): Promise<URL> {
  const provider = requireProvider(context, providerId);
  const request = await consumeAuthorizationRequest(context, providerId, response.state);
  if (response.error) return buildAppRedirect(request, { error: 'access_denied' });

  const callbackUrl = buildCallbackUrl(context, providerId);
  callbackUrl.search = new URLSearchParams(response).toString();
  let claims: unknown;
  try {
    claims = await provider.fetchClaims(callbackUrl, request);
  } catch (error) {
    context.logger.error({ err: error, providerId }, 'OpenID Connect code grant failed');
    return buildAppRedirect(request, { error: 'server_error' });
  }

  const verifiedEmail = verifiedClaimsSchema.safeParse(claims).data?.email;
  if (!verifiedEmail) return buildAppRedirect(request, { error: 'email_not_verified' });

  const user = await findOrCreateUser(context, verifiedEmail);
  const code = await createExchangeCode(context, user.id, request.appCodeChallenge);
  return buildAppRedirect(request, { code });
}

export async function redeemExchangeCode(
  context: AppContext,
  { code, codeVerifier }: CodeExchange,
): Promise<SignInResult> {
  const [exchangeCode] = await context.database
    .delete(exchangeCodes)
    .where(
      and(
        eq(exchangeCodes.codeHash, hashToken(code)),
        // PKCE's S256 challenge is the verifier's SHA-256 in base64url.
        eq(exchangeCodes.appCodeChallenge, hashToken(codeVerifier)),
        gt(exchangeCodes.expiresAt, new Date()),
      ),
    )
    .returning();
  if (!exchangeCode) throw new ApiError('invalid_code', 'code or codeVerifier is wrong or expired');

  const userRows = await context.database
    .select()
    .from(users)
    .where(eq(users.id, exchangeCode.userId));
  return createSession(context, getSingleRow(userRows));
}
