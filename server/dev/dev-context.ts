import { build as createPrettyStream } from 'pino-pretty';
import { createContext, type AppContext } from '../src/context.js';
import { createLogger } from '../src/logger.js';
import { loadDevConfig } from './config.js';
import { MemoryMailer } from './stand-ins/memory-mailer.js';
import { MemoryPushService } from './stand-ins/memory-push-service.js';
import type { MockIdentityServer } from './stand-ins/mock-identity-provider.js';
import { createDevVision } from './vision.js';

/** The context with its stand-ins under their own types, which the dev routes control. */
export interface DevContext extends AppContext {
  mailer: MemoryMailer;
  pushService: MemoryPushService;
}

export function createDevContext(identityServer: MockIdentityServer): DevContext {
  const config = loadDevConfig();
  const logger = createLogger(config.LOG_LEVEL, createPrettyStream({ sync: true }));
  const adapters = {
    mailer: new MemoryMailer(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`)),
    pushService: new MemoryPushService(),
    identityProviders: [
      identityServer.createProvider('apple', 'Apple'),
      identityServer.createProvider('google', 'Google'),
    ],
    vision: createDevVision(config.WORKER_CONCURRENCY),
  };
  return { ...createContext(config, logger, adapters), ...adapters };
}
