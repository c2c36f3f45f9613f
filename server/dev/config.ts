import { fileURLToPath } from 'node:url';
import { configSchema, parseEnvironment, type Config } from '../src/config.js';
import { getDevDatabaseUrl } from './databases.js';

/** The browser preview's origin. Playwright serves the preview on a port of its own. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? 'http://localhost:8081';

/** Development defaults, each overridable by its environment variable. */
export function loadDevConfig(): Config {
  const port = process.env.PORT ?? '4000';
  const databaseUrl = getDevDatabaseUrl();
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  return parseEnvironment(configSchema, {
    DATABASE_URL: databaseUrl,
    // A phone on the same network must reach the API.
    HOST: '0.0.0.0',
    PORT: port,
    PUBLIC_URL: `http://localhost:${port}`,
    MEDIA_DIRECTORY: fileURLToPath(new URL(`../.data/${databaseName}`, import.meta.url)),
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Splitframe <hello@splitframe.test>',
    URL_SIGNING_KEY: '11'.repeat(32),
    PAYOUT_ENCRYPTION_KEY: '22'.repeat(32),
    APP_REDIRECT_URIS: JSON.stringify([
      'splitframe://auth-callback',
      `${PREVIEW_URL}/auth-callback`,
    ]),
    LOG_LEVEL: 'warn',
    ...process.env,
  });
}
