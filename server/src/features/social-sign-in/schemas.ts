import { z } from 'zod';
import { opaqueValueSchema } from '../../http/validation.js';
import { emailSchema } from '../users/schemas.js';

export const providerListSchema = z.object({
  items: z.array(z.object({ id: z.string(), name: z.string() }).meta({ id: 'IdentityProvider' })),
});

export const providerParamsSchema = z.object({ providerId: opaqueValueSchema });

/** The OAuth 2.0 authorization request that expo-auth-session sends, hence the snake case. */
export const authorizationQuerySchema = z.object({
  redirect_uri: opaqueValueSchema,
  state: opaqueValueSchema,
  code_challenge: z.base64url().length(43),
  code_challenge_method: z.literal('S256'),
});

export const providerResponseSchema = z.object({
  state: opaqueValueSchema,
  code: opaqueValueSchema.optional(),
  iss: opaqueValueSchema.optional(),
  error: opaqueValueSchema.optional(),
});

/** Sign in with Apple sends `email_verified` as a string. */
export const verifiedClaimsSchema = z.object({
  email: emailSchema,
  email_verified: z.literal([true, 'true']),
});

export const codeExchangeSchema = z.object({
  code: opaqueValueSchema,
  codeVerifier: opaqueValueSchema,
});

export type AuthorizationQuery = z.output<typeof authorizationQuerySchema>;
export type ProviderResponse = z.output<typeof providerResponseSchema>;
export type CodeExchange = z.output<typeof codeExchangeSchema>;
