import { fileURLToPath } from 'node:url';
import { createIdentityProvider } from './adapters/identity-provider.js';
import { createSmtpMailer } from './adapters/mailer.js';
import { configSchema, parseEnvironment } from './config.js';
import { createContext, type AppContext } from './context.js';
import { createLogger } from './logger.js';
import { createVision } from './vision/vision.js';

/** `npm run build` copies the face models here. */
const FACE_MODEL_DIRECTORY = fileURLToPath(new URL('./face-models', import.meta.url));

/** Chooses the adapters of every production entry point. */
export function createProductionContext(): AppContext {
  const config = parseEnvironment(configSchema, process.env);
  return createContext(config, createLogger(config.LOG_LEVEL), {
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    identityProviders: config.OIDC_PROVIDERS.map((provider) => createIdentityProvider(provider)),
    vision: createVision({
      faceModelDirectory: FACE_MODEL_DIRECTORY,
      maxProcessCount: config.INFERENCE_PROCESS_COUNT,
    }),
  });
}
