import { createIdentityProvider } from './adapters/identity-provider.js';
import { createSmtpMailer } from './adapters/mailer.js';
import { configSchema, parseEnvironment } from './config.js';
import { createContext, type AppContext } from './context.js';
import { createLogger } from './logger.js';

/** Chooses the adapters of every production entry point. */
export function createProductionContext(): AppContext {
  const config = parseEnvironment(configSchema, process.env);
  return createContext(config, createLogger(config.LOG_LEVEL), {
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    identityProviders: config.OIDC_PROVIDERS.map((provider) => createIdentityProvider(provider)),
  });
}
