import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { MockIdentityServer } from '../dev/stand-ins/mock-identity-provider.js';
import { createEmail, createRunner } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const identityServer = new MockIdentityServer();
await identityServer.start();
const server = await startTestServer({
  identityProviders: [identityServer.createProvider('mock', 'Mock')],
});
const codeVerifier = randomPKCECodeVerifier();

afterAll(() => identityServer.stop());

beforeEach(() => {
  identityServer.claims = { email: createEmail(), email_verified: true };
});

async function startAuthorization(overrides = {}) {
  return server.api.get('/auth/providers/mock/authorize').query({
    redirect_uri: 'splitframe://auth-callback',
    state: 'app-state',
    code_challenge: await calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
    ...overrides,
  });
}

async function followRedirect(url) {
  const response = await fetch(url, { redirect: 'manual' });
  return new URL(response.headers.get('location'));
}

async function getCallbackUrl() {
  return followRedirect((await startAuthorization()).headers.location);
}

async function getAppResponse() {
  const appUrl = await followRedirect(await getCallbackUrl());
  return Object.fromEntries(appUrl.searchParams);
}

function exchangeCode(code, verifier = codeVerifier) {
  return server.api.post('/auth/exchange').send({ code, codeVerifier: verifier });
}

it('lists providers without their credentials', async () => {
  const response = await server.api.get('/auth/providers');

  expect(response.body.items).toEqual([{ id: 'mock', name: 'Mock' }]);
});

it('sends PKCE, state and a nonce to the provider', async () => {
  const response = await startAuthorization();

  expect(Object.fromEntries(new URL(response.headers.location).searchParams)).toMatchObject({
    code_challenge_method: 'S256',
    code_challenge: expect.any(String),
    state: expect.not.stringMatching('app-state'),
    nonce: expect.any(String),
  });
});

it('returns only a code and the app’s state to the app', async () => {
  expect(await getAppResponse()).toEqual({ code: expect.any(String), state: 'app-state' });
});

it('signs in to the account that has the verified address', async () => {
  const runner = await createRunner(server);
  identityServer.claims.email = runner.email.toUpperCase();

  const response = await exchangeCode((await getAppResponse()).code);

  expect(response.body.user.id).toBe(runner.id);
});

it('accepts a callback posted as a form', async () => {
  const callbackUrl = await getCallbackUrl();

  const response = await server.api
    .post(callbackUrl.pathname)
    .type('form')
    .send(callbackUrl.searchParams.toString());

  expect(response.headers.location).toMatch(/^splitframe:\/\/auth-callback\?code=/);
});

it.each([false, 'false', undefined])('refuses email_verified: %s', async (isVerified) => {
  identityServer.claims.email_verified = isVerified;

  expect(await getAppResponse()).toEqual({ error: 'email_not_verified', state: 'app-state' });
});

it('refuses an ID token with another nonce', async () => {
  identityServer.claims.nonce = 'another-nonce';

  expect((await getAppResponse()).error).toBe('server_error');
});

it('refuses a redirect URI that is not configured', async () => {
  const response = await startAuthorization({ redirect_uri: 'another-app://callback' });

  expect(response.status).toBe(400);
});

it('refuses a repeated callback', async () => {
  const callbackUrl = await getCallbackUrl();
  await followRedirect(callbackUrl);

  expect((await fetch(callbackUrl, { redirect: 'manual' })).status).toBe(400);
});

it('accepts an exchange code once', async () => {
  const { code } = await getAppResponse();
  await exchangeCode(code).expect(200);

  expect((await exchangeCode(code)).body.code).toBe('invalid_code');
});

it('refuses an exchange code with another verifier', async () => {
  const { code } = await getAppResponse();

  expect((await exchangeCode(code, randomPKCECodeVerifier())).body.code).toBe('invalid_code');
});
