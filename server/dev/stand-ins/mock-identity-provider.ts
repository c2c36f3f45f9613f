import { OAuth2Server, type MutableToken } from 'oauth2-mock-server';
import { allowInsecureRequests } from 'openid-client';
import {
  createIdentityProvider,
  type IdentityProvider,
} from '../../src/adapters/identity-provider.js';

/** An OpenID Connect provider on loopback that signs everyone in with `claims`. */
export class MockIdentityServer {
  claims: Record<string, unknown> = { email: 'social@splitframe.test', email_verified: true };

  private readonly server = new OAuth2Server();

  async start(): Promise<void> {
    await this.server.issuer.keys.generate('RS256');
    this.server.service.on('beforeTokenSigning', (token: MutableToken) => {
      Object.assign(token.payload, this.claims);
    });
    await this.server.start(0, '127.0.0.1');
    this.server.issuer.url = this.getIssuerUrl();
  }

  async stop(): Promise<void> {
    await this.server.stop();
  }

  /** The production client, pointed at this server. */
  createProvider(id: string, name: string): IdentityProvider {
    const credentials = { clientId: 'splitframe', clientSecret: 'secret' };
    return createIdentityProvider(
      { id, name, issuer: this.getIssuerUrl(), responseMode: 'query', ...credentials },
      { execute: [allowInsecureRequests] },
    );
  }

  private getIssuerUrl(): string {
    return `http://127.0.0.1:${this.server.address().port}`;
  }
}
