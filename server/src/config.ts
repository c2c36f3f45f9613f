import { z } from 'zod';

const keySchema = z
  .hex()
  .length(64, 'Expected 32 bytes in hex; generate them with `openssl rand -hex 32`')
  .transform((hex) => Buffer.from(hex, 'hex'));

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Expected JSON');
    return z.NEVER;
  }
});

const identityProviderSchema = z.object({
  id: z.string().regex(/^[a-z0-9-]+$/),
  name: z.string().min(1),
  issuer: z.url(),
  clientId: z.string().min(1),
  clientSecret: z.string().min(1),
  responseMode: z.enum(['query', 'form_post']).default('query'),
});

export const databaseConfigSchema = z.object({ DATABASE_URL: z.string().min(1) });

export const configSchema = databaseConfigSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: z.url().transform((url) => url.replace(/\/+$/, '')),
  MEDIA_DIRECTORY: z.string().min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  URL_SIGNING_KEY: keySchema,
  PAYOUT_ENCRYPTION_KEY: keySchema,
  OIDC_PROVIDERS: jsonTextSchema.pipe(z.array(identityProviderSchema)).default([]),
  APP_REDIRECT_URIS: jsonTextSchema.pipe(z.array(z.url())).default(['splitframe://auth-callback']),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  WORKER_CONCURRENCY: z.coerce.number().int().min(1).default(2),
  INFERENCE_PROCESS_COUNT: z.coerce.number().int().min(1).default(1),
  FACE_CACHE_MB: z.coerce.number().int().min(5).default(400),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.output<typeof configSchema>;
export type IdentityProviderConfig = z.output<typeof identityProviderSchema>;

/** Parses `environment`, or throws an error that names each missing or invalid variable. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
