import * as openid from 'openid-client';
import type { IdentityProviderConfig } from '../config.js';

/** The values that bind a provider's response to the request that this server sent. */
export interface AuthorizationChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface IdentityProvider {
  id: string;
  name: string;
  buildAuthorizationUrl(redirectUri: string, checks: AuthorizationChecks): Promise<URL>;
  /** Redeems the code in `callbackUrl` and returns the validated ID token's claims. */
  fetchClaims(callbackUrl: URL, checks: AuthorizationChecks): Promise<unknown>;
}

/** An OpenID Connect client. Discovery runs at first use and is repeated only after a failure. */
export function createIdentityProvider(
  config: IdentityProviderConfig,
  discoveryOptions?: openid.DiscoveryRequestOptions,
): IdentityProvider {
  let client: openid.Configuration | undefined;

  async function getClient(): Promise<openid.Configuration> {
    const { issuer, clientId, clientSecret } = config;
    client ??= await openid.discovery(
      new URL(issuer),
      clientId,
      clientSecret,
      undefined,
      discoveryOptions,
    );
    return client;
  }

  return {
    id: config.id,
    name: config.name,

    async buildAuthorizationUrl(redirectUri, checks) {
      return openid.buildAuthorizationUrl(await getClient(), {
        redirect_uri: redirectUri,
        scope: 'openid email',
        response_mode: config.responseMode,
        state: checks.state,
        nonce: checks.nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(checks.codeVerifier),
        code_challenge_method: 'S256',
      });
    },

    async fetchClaims(callbackUrl, checks) {
      const tokens = await openid.authorizationCodeGrant(await getClient(), callbackUrl, {
        expectedState: checks.state,
        expectedNonce: checks.nonce,
        pkceCodeVerifier: checks.codeVerifier,
      });
      return tokens.claims();
    },
  };
}
